import fc from 'fast-check';

import { recipeFieldsSchema } from '@domain/recipes/recipe';
import { recipeDraftSchema } from '@domain/recipes/recipe-draft';

import { readRecipePage } from '../read-recipe-page';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };
const NESTING_DEPTH = 20_000;
const JSON_LD_START = '<script type="application/ld+json">';

// prettier-ignore
const FRAGMENTS = [
  JSON_LD_START, '</script>', '{"@type":"Recipe",', '"recipeIngredient":[', '"', ',', ']', '}', '<h1>', '<h2>', '</h2>',
  '<ul>', '<li>', '</ul>', '<tr>', '<td>', '<p>', '<br>', '<b>', '<div>', '</div>', '<!--', '<', '&#0;', '&#xd800;',
  '<div itemscope itemtype="Recipe">', '<p itemprop="recipeIngredient">', '<p itemprop="constructor __proto__">',
  '<meta charset="x-user-defined">', '<meta charset="iso-2022-kr">', '<meta charset="iso-2022-jp">',
  'Ingredients', 'Zubereitung', 'Nutrition', 'Serves ', 'Prep time: ', 'PT', 'M', ' min', ' kcal', ' kJ', ' g fat',
  '200 g flour', '2 eggs', 'Stir it all together well.', '0', '1/0', '½', '1,5', '1e400', '-', ':', '(', ')', ' ',
];
// prettier-ignore
const PROPERTY_NAMES = [
  'name', 'text', 'url', 'image', 'width', 'value', '@value', 'itemListElement', 'recipeYield', 'prepTime', 'cookTime',
  'totalTime', 'recipeIngredient', 'recipeInstructions', 'nutrition', 'calories', 'fatContent', 'toString', '__proto__',
];

const { servings, prep_min, cook_min } = recipeFieldsSchema.shape;
const validDraftSchema = recipeDraftSchema.extend({ servings: servings.nullable(), prep_min, cook_min }).optional();

function createTextArbitrary(maxLength: number) {
  return fc.array(fc.constantFrom(...FRAGMENTS), { maxLength, size: 'max' }).map((fragments) => fragments.join(''));
}

function expectValidDraftOrNull(page: string | Uint8Array): void {
  const recipe = readRecipePage(Buffer.from(page), { url: 'https://example.com/' });
  expect(validDraftSchema.safeParse(recipe?.draft).error).toBeUndefined();
}

describe('readRecipePage gives a valid draft or null', () => {
  it('for random bytes', () => {
    fc.assert(fc.property(fc.uint8Array({ size: 'large' }), expectValidDraftOrNull), FUZZ_OPTIONS);
  });

  it('for random markup', () => {
    fc.assert(fc.property(createTextArbitrary(60), expectValidDraftOrNull), FUZZ_OPTIONS);
  });

  it('for recipes with random properties', () => {
    const values = [createTextArbitrary(4), fc.double(), fc.integer(), fc.boolean(), fc.constant(null)];
    const page = fc
      .object({ key: fc.constantFrom(...PROPERTY_NAMES), values, maxDepth: 3 })
      .map(
        (properties) => JSON_LD_START + JSON.stringify({ '@type': 'Recipe', recipeIngredient: '1 egg', ...properties }),
      );
    fc.assert(fc.property(page, expectValidDraftOrNull), FUZZ_OPTIONS);
  });

  it.each([
    ['elements', '<div itemprop="recipeIngredient">1 egg'.repeat(NESTING_DEPTH)],
    [
      'lists',
      `${JSON_LD_START}{"@type":"Recipe","recipeIngredient":${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}}`,
    ],
    [
      'objects',
      `${JSON_LD_START}{"@type":"Recipe","recipeInstructions":${'{"item":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}}`,
    ],
    ['unclosed lists', `${JSON_LD_START}{"@type":"Recipe","name":${'['.repeat(NESTING_DEPTH)}}`],
  ])('for deeply nested %s', (_description, page) => {
    expectValidDraftOrNull(page);
  });
});
