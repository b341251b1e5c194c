import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { captureResult } from '@core/result';
import { MAX_BULK_RECIPE_COUNT } from '@domain/capture/import-job';
import { MAX_DOCUMENT_BYTES, MAX_NESTING_DEPTH } from '@functions/bulk-import/reading/limits';

import { readEntries, readOnlyRecipe, readSourceEntries } from './read-file';
import { buildPaprikaExport, buildPhoto, buildZip, generateRecipes } from '../../support/build-export-file';

const RECIPE = {
  '@type': 'Recipe',
  name: 'Grießbrei',
  recipeIngredient: ['½ l Milch', '60 g Grieß'],
  recipeInstructions: ['Rühren.'],
};
const MEGABYTE = 1024 * 1024;

/** Overwrites the uncompressed size that the central directory declares for the last entry. */
function setDeclaredSize(zip: Buffer, size: number): Buffer {
  const SIZE_FIELD_OFFSET = 24;
  zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + SIZE_FIELD_OFFSET);
  return zip;
}

function nestInArchives(content: unknown, depth: number): unknown {
  return depth === 0 ? content : buildZip({ inner: nestInArchives(content, depth - 1) });
}

describe.each([
  ['JSON', JSON.stringify([RECIPE], null, 2)],
  [
    'HTML',
    '<html>\n<meta charset="utf-8">\n<div class="recipe-details">\n<h2 itemprop="name">Grießbrei</h2>\n<div itemprop="recipeDirections">\n<p>Gut\nrühren.</p>\n</div></div>',
  ],
])('a %s file that is saved another way', (_kind, text) => {
  test.each([
    ['a byte-order mark', Buffer.from(`\ufeff${text}`)],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['leading blank lines', `\n\n${text}`],
    ['UTF-16 LE', Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['UTF-16 BE', Buffer.from(`\ufeff${text}`, 'utf16le').swap16()],
    ['gzip', gzipSync(text)],
    ['a wrong extension in a zip', buildZip({ 'export.txt': text })],
  ])('gives the same result with %s', async (_variant, content) => {
    expect(await readOnlyRecipe(content)).toEqual(await readOnlyRecipe(text));
  });
});

describe('archives', () => {
  test('an export that is zipped again on a Mac gives the same result', async () => {
    const file = buildPaprikaExport(generateRecipes(1, { photo: await buildPhoto(24, 8) }));
    const macArchive = buildZip({
      'Export/': '',
      'Export/.DS_Store': 'Bud1',
      'Export/All.paprikarecipes': file,
      'Export/._Soup.paprikarecipe': 'attributes',
      '__MACOSX/Export/._Soup.paprikarecipe': 'attributes',
    });

    expect(await readOnlyRecipe(macArchive)).toEqual(await readOnlyRecipe(file));
  });

  test.each([
    ['decomposed accents', 'Bilder/Grießklöße.jpg'.normalize('NFD')],
    ['backslashes', 'Bilder\\Grießklöße.jpg'],
  ])('a photo is found under a name with %s', async (_kind, name) => {
    const file = buildZip({ 'a.json': { ...RECIPE, image: 'Bilder/Grießklöße.jpg' }, [name]: await buildPhoto(24, 8) });

    expect((await readOnlyRecipe(file)).photoWidth).toBe(24);
  });

  test.each(['../../a.json', '/a.json', 'constructor'])('the entry name %p is only a name', async (name) => {
    expect((await readOnlyRecipe(buildZip({ [name]: RECIPE }))).title).toBe('Grießbrei');
  });

  test('a storage error is not mistaken for a damaged entry', async () => {
    const file = buildPaprikaExport(generateRecipes(2));
    const secondEntryOffset = file.lastIndexOf('PK\x03\x04');
    async function readRange(start: number, end: number): Promise<Buffer> {
      if (start === secondEntryOffset) throw new Error('UNAVAILABLE');
      return file.subarray(start, end);
    }

    await expect(readSourceEntries({ size: file.length, readRange })).rejects.toMatchObject({
      code: 'storage_read_failed',
    });
  });
});

describe('one bad entry', () => {
  test.each([
    ['truncated gzip', gzipSync(JSON.stringify(RECIPE)).subarray(0, 40), 'b.crumb', 'damaged'],
    ['truncated JSON', JSON.stringify(RECIPE).slice(0, 40), 'b.crumb', 'damaged'],
    ['a truncated zip', buildZip({ 'recipe.json': RECIPE }).subarray(0, 40), 'b.crumb', 'damaged'],
    ['no bytes', '', 'b.crumb', 'damaged'],
    ['no title', { ...RECIPE, name: ' ' }, 'b.crumb', 'no_title'],
    ['no ingredient or step', { '@type': 'Recipe', name: 'Idea' }, 'Idea', 'no_content'],
    ['201 ingredients', { ...RECIPE, recipeIngredient: Array(201).fill('1 egg') }, 'Grießbrei', 'too_large'],
    [
      'more text than a document holds',
      { ...RECIPE, recipeInstructions: Array(150).fill('Stir. '.repeat(1500)) },
      'Grießbrei',
      'too_large',
    ],
  ])('with %s is listed between the others', async (_fault, content, title, reason) => {
    const entries = await readEntries(buildZip({ 'a.json': RECIPE, 'b.crumb': content, 'c.json': RECIPE }));

    expect(entries).toMatchObject([{ reason: null }, { index: 1, title, reason }, { reason: null }]);
  });

  test('with a changed byte is listed as damaged', async () => {
    const file = buildZip({ 'Brei/recipe.json': RECIPE, 'b.json': RECIPE }, { isCompressed: false });
    file.write('9', file.indexOf('60 g'));

    expect((await readEntries(file))[0]).toMatchObject({ title: 'Brei', reason: 'damaged' });
  });

  test('that understates its size is listed as damaged', async () => {
    const file = setDeclaredSize(buildZip({ 'a.json': RECIPE, 'b.json': Buffer.alloc(MEGABYTE) }), 100);

    expect((await readEntries(file))[1]).toMatchObject({ reason: 'damaged' });
  });

  test('with a million lines is listed as too large', async () => {
    const entries = await readEntries({ uid: '1', name: 'Omelette', ingredients: '1 egg\n'.repeat(1_000_000) });

    expect(entries).toMatchObject([{ title: 'Omelette', reason: 'too_large' }]);
  });

  test('in a JSON list is listed as damaged', async () => {
    expect(await readEntries([RECIPE, null])).toMatchObject([{ reason: null }, { reason: 'damaged' }]);
  });
});

describe('titles', () => {
  test('a title over 120 characters is shortened', async () => {
    expect((await readOnlyRecipe({ ...RECIPE, name: 'a'.repeat(300) })).title).toBe(`${'a'.repeat(119)}…`);
  });

  test('half of an emoji is replaced, because it cannot be stored', async () => {
    expect((await readOnlyRecipe({ ...RECIPE, name: 'Brei \ud83c' })).title).toBe('Brei \ufffd');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'unknown_format'],
    ['plain text', 'Buy milk', 'unknown_format'],
    ['other JSON', { name: 'package', version: '1.0.0' }, 'unknown_format'],
    ['a page without a recipe', '<html><p>Trains</p></html>', 'unknown_format'],
    ['a zip without recipes', buildZip({ 'notes.txt': 'Buy milk' }), 'unknown_format'],
    ['a truncated zip', buildZip({ 'a.json': RECIPE }).subarray(0, 60), 'archive_damaged'],
    ['truncated JSON', JSON.stringify([RECIPE]).slice(0, -9), 'archive_damaged'],
    ['a zip that declares 3 GB', setDeclaredSize(buildZip({ 'a.json': RECIPE }), 3000 * MEGABYTE), 'archive_too_large'],
    ['a gzip bomb of 3 GB', Buffer.concat(Array(3000).fill(gzipSync(Buffer.alloc(MEGABYTE)))), 'archive_too_large'],
    ['archives nested too deeply', nestInArchives(RECIPE, MAX_NESTING_DEPTH + 1), 'archive_too_deep'],
    ['too many recipes in a list', Array(MAX_BULK_RECIPE_COUNT + 1).fill(RECIPE), 'too_many_recipes'],
    ['too many recipes in a zip', buildPaprikaExport(generateRecipes(MAX_BULK_RECIPE_COUNT + 1)), 'too_many_recipes'],
  ])('%s is refused', async (_file, content, code) => {
    await expect(readEntries(content)).rejects.toMatchObject({ code });
  });

  test('gzip members that are too large only together are refused', async () => {
    const member = gzipSync(Buffer.alloc(10 * MEGABYTE));
    const file = buildZip(Object.fromEntries(Array.from({ length: 100 }, (_, index) => [`${index}.gz`, member])));

    await expect(readEntries(file)).rejects.toMatchObject({ code: 'archive_too_large' });
  });

  test('an oversized JSON file is refused after reading only its start', async () => {
    const readRange = jest.fn(async () => Buffer.from('[{"name":'));

    await expect(readSourceEntries({ size: MAX_DOCUMENT_BYTES + 1, readRange })).rejects.toMatchObject({
      code: 'document_too_large',
    });
    expect(readRange.mock.calls).toEqual([[0, 1024]]);
  });

  test('the deepest allowed nesting is read', async () => {
    expect((await readOnlyRecipe(nestInArchives(RECIPE, MAX_NESTING_DEPTH))).title).toBe('Grießbrei');
  });
});

describe('properties', () => {
  const OPTIONS = { seed: 6, numRuns: 200 };

  test('an archive with any byte changed is read or refused with a named cause', async () => {
    const file = buildZip({ 'a.zip': buildPaprikaExport(generateRecipes(1)), 'b.json': RECIPE });
    const property = fc.asyncProperty(fc.nat(file.length - 1), fc.nat(255), async (offset, byte) => {
      const result = await captureResult(() => readEntries(Buffer.from(file).fill(byte, offset, offset + 1)));

      expect(result).not.toMatchObject({ failure: { code: 'unexpected' } });
    });

    await fc.assert(property, OPTIONS);
  });

  test.each([
    [
      'Paprika',
      { uid: '1', name: 'A', directions: 'Stir.' },
      ['ingredients', 'categories', 'photos', 'servings', 'source_url'],
    ],
    [
      'Mealie',
      { name: 'A', recipe_ingredient: [], recipe_instructions: ['Stir.'] },
      ['recipe_ingredient', 'nutrition', 'settings', 'notes'],
    ],
    ['Crouton', { name: 'A', folderIDs: [], steps: [{ step: 'Stir.' }] }, ['ingredients', 'tags', 'images', 'serves']],
    [
      'Tandoor',
      { name: 'A', working_time: 0, steps: [{ instruction: 'Stir.' }] },
      ['keywords', 'nutrition', 'working_time'],
    ],
    ['schema.org', RECIPE, ['recipeInstructions', 'image', 'comment', 'isBasedOn', 'recipeYield']],
  ])('a %s recipe stays readable with any value in an optional field', async (_format, recipe, keys) => {
    const property = fc.asyncProperty(fc.constantFrom(...keys), fc.jsonValue({ maxDepth: 2 }), async (key, value) => {
      expect(await readEntries({ ...recipe, [key]: value })).toMatchObject([{ reason: null }]);
    });

    await fc.assert(property, OPTIONS);
  });
});
