import sharp from 'sharp';

import { unwrapResult } from '@core/result';
import { getThumbnailPath, MAX_BULK_FILE_BYTES } from '@domain/media/media-path';
import { STILL_VISIBLE } from '@domain/sync/remote-format';
import { openMedia } from '@functions/media/server-media';

import { getAdminFirestore } from '../../dev/backend/admin';
import { createTwoMemberHousehold, type TestUser } from '../support/accounts';
import { buildPaprikaExport, buildPhoto, generateRecipes, type ExportRecipe } from '../support/build-export-file';
import {
  createUploadedJob,
  getBulkFilePath,
  getJobReference,
  importEntries,
  importFile,
  listStoredRecipes,
  previewJob,
  waitForJobStatus,
} from '../support/bulk-import';
import { callFunction, getFailureCode } from '../support/call-function';

const FILE_REQUEST = { file_name: 'recipes.zip', file_size: 1000 };
const SOUP: ExportRecipe = { title: 'Leek soup', ingredients: ['2 leeks', '1 l stock'], steps: ['Simmer.'] };
const TOAST: ExportRecipe = { title: 'Toast', ingredients: ['1 slice bread'], steps: ['Toast it.'] };

const firestore = getAdminFirestore();
let householdId: string;
let owner: TestUser;
let member: TestUser;

beforeAll(async () => {
  ({ householdId, owner, member } = await createTwoMemberHousehold());
});

afterEach(async () => {
  for (const name of ['import_jobs', 'recipes', 'media']) {
    await firestore.recursiveDelete(firestore.collection(`households/${householdId}/${name}`));
  }
});

async function previewRecipes(recipes: ExportRecipe[], truncatedIndexes: number[] = []) {
  const job = await createUploadedJob(owner, householdId, buildPaprikaExport(recipes, { truncatedIndexes }));
  return { job, entries: await previewJob(owner, job) };
}

async function listTitles(): Promise<string[]> {
  return (await listStoredRecipes(householdId)).map(({ title }) => title).sort();
}

async function getRecipeSnapshot(title: string) {
  const { docs } = await firestore.collection(`households/${householdId}/recipes`).where('title', '==', title).get();
  if (!docs[0]) throw new Error(`No recipe has the title "${title}"`);
  return docs[0];
}

async function getImageWidth(path: string): Promise<number> {
  const image = await openMedia(firestore, path);
  return (await sharp(await image.readRange(0, image.size)).metadata()).width;
}

describe('createBulkJob', () => {
  test.each([
    [MAX_BULK_FILE_BYTES + 1, 'file_too_large'],
    [0, 'unknown_format'],
  ])('refuses a file of %d bytes with %s', async (fileSize, expectedCode) => {
    const result = await callFunction(owner, 'createBulkJob', { ...FILE_REQUEST, file_size: fileSize });

    expect(getFailureCode(result)).toBe(expectedCode);
  });

  test('gives a job to only one of two members who start at once', async () => {
    const results = await Promise.all([owner, member].map((user) => callFunction(user, 'createBulkJob', FILE_REQUEST)));

    expect(new Set(results.map(getFailureCode))).toEqual(new Set([null, 'import_in_progress']));
  });

  test('replaces an abandoned job and deletes its file', async () => {
    const job = await createUploadedJob(owner, householdId, buildPaprikaExport([SOUP]));
    await getJobReference(job).update({ updated_at: 0 });

    unwrapResult(await callFunction(member, 'createBulkJob', FILE_REQUEST));

    expect((await getJobReference(job).get()).exists).toBe(false);
    expect((await firestore.doc(getBulkFilePath(job)).get()).exists).toBe(false);
  });
});

describe('preview', () => {
  test('parseBulk leaves the job queued until the upload is complete', async () => {
    const { job_id } = unwrapResult(await callFunction(owner, 'createBulkJob', FILE_REQUEST));

    expect(getFailureCode(await callFunction(owner, 'parseBulk', { job_id }))).toBe('not_found');
    expect((await getJobReference({ householdId, jobId: job_id }).get()).get('status')).toBe('queued');
  });

  test('parseBulk by any member resumes a job whose run has died', async () => {
    const job = await createUploadedJob(owner, householdId, buildPaprikaExport([SOUP]));
    await getJobReference(job).update({ status: 'processing', run_id: 'dead-run', lease_expires_at: 0 });

    expect(await previewJob(member, job)).toMatchObject([{ title: 'Leek soup', status: 'new' }]);
  });

  test('a repeated parseBulk changes nothing', async () => {
    const { job, entries } = await previewRecipes([SOUP]);

    expect(await previewJob(owner, job)).toEqual(entries);
  });

  test('a file of no known format fails the job with the cause', async () => {
    const job = await createUploadedJob(owner, householdId, Buffer.from('A letter to a friend'));

    await callFunction(owner, 'parseBulk', { job_id: job.jobId });

    expect(await waitForJobStatus(job, 'failed')).toMatchObject({ error: 'unknown_format', lease_expires_at: null });
  });

  test('one truncated member among twelve is listed as damaged', async () => {
    const { entries } = await previewRecipes(generateRecipes(12), [4]);

    expect(entries).toHaveLength(12);
    expect(entries.filter(({ status }) => status !== 'new')).toEqual([
      {
        index: 4,
        title: 'Recipe 5.paprikarecipe',
        status: 'unreadable',
        matched_title: null,
        unreadable_reason: 'damaged',
      },
    ]);
  });

  test('a file that another member has imported holds only duplicates', async () => {
    await importFile(member, householdId, buildPaprikaExport([SOUP, TOAST]));

    const { entries } = await previewRecipes([SOUP, TOAST]);

    expect(entries.map(({ status }) => status)).toEqual(['duplicate', 'duplicate']);
  });

  test('a recipe with a known source URL names its match', async () => {
    await importFile(owner, householdId, buildPaprikaExport([{ ...SOUP, sourceUrl: 'https://example.com/soup' }]));

    const { entries } = await previewRecipes([{ ...TOAST, sourceUrl: 'http://www.example.com/soup/?utm_source=mail' }]);

    expect(entries).toMatchObject([{ status: 'duplicate', matched_title: 'Leek soup' }]);
  });

  test('a repetition within the file is a duplicate, but a namesake with other ingredients is not', async () => {
    const { entries } = await previewRecipes([SOUP, { ...SOUP, title: 'LEEK SOUP' }, { ...TOAST, title: 'Leek soup' }]);

    expect(entries.map(({ matched_title }) => matched_title)).toEqual([null, 'Leek soup', null]);
  });

  test('a deleted recipe never matches', async () => {
    await importFile(owner, householdId, buildPaprikaExport([SOUP]));
    await (await getRecipeSnapshot('Leek soup')).ref.update({ deleted: true });

    const { entries } = await previewRecipes([SOUP]);

    expect(entries).toMatchObject([{ status: 'new' }]);
  });
});

describe('import', () => {
  test('300 recipes of which 20 exist leave 300 distinct recipes', async () => {
    const recipes = generateRecipes(300);
    await importFile(owner, householdId, buildPaprikaExport(recipes.slice(140, 160)));

    const job = await importFile(owner, householdId, buildPaprikaExport(recipes));

    expect(job).toMatchObject({ total: 280, done: 280, summary: { imported_count: 280, duplicate_count: 20 } });
    expect(await listTitles()).toEqual(recipes.map(({ title }) => title).sort());
  });

  test('the summary accounts for every entry', async () => {
    const { job } = await previewRecipes([SOUP, SOUP, TOAST, TOAST], [3]);

    const { summary } = await importEntries(owner, job, [0]);

    expect(summary).toEqual({ imported_count: 1, duplicate_count: 1, unselected_count: 1, unreadable_count: 1 });
  });

  test('a recipe is stored in the form that devices sync', async () => {
    await importFile(member, householdId, buildPaprikaExport([SOUP]));

    expect((await getRecipeSnapshot('Leek soup')).data()).toMatchObject({
      source_kind: 'bulk',
      ingredients: [
        { quantity: 2, name: 'leeks' },
        { quantity: 1, unit: 'l', name: 'stock' },
      ],
      household_id: householdId,
      created_by: member.userId,
      synced_at: { seconds: expect.any(Number) },
      visible_until: STILL_VISIBLE,
      stamps: { title: { device_id: 'server' } },
    });
  });

  test('a large photo is stored at 1600 px with a thumbnail', async () => {
    await importFile(owner, householdId, buildPaprikaExport([{ ...SOUP, photo: await buildPhoto(2400, 1800) }]));

    const photoPath = (await getRecipeSnapshot('Leek soup')).get('photo_path');
    expect(await getImageWidth(photoPath)).toBe(1600);
    expect(await getImageWidth(getThumbnailPath(photoPath))).toBe(480);
  });

  test('a duplicate that the user selects is imported', async () => {
    await importFile(owner, householdId, buildPaprikaExport([SOUP]));
    const { job } = await previewRecipes([SOUP]);

    await importEntries(owner, job, [0]);

    expect(await listTitles()).toEqual(['Leek soup', 'Leek soup']);
  });

  test('a recipe that reached the collection after the preview is skipped', async () => {
    await importFile(owner, householdId, buildPaprikaExport([TOAST]));
    const { job } = await previewRecipes([{ ...SOUP, sourceUrl: 'https://example.com/soup' }]);
    await (await getRecipeSnapshot('Toast')).ref.update({ source_url: 'https://example.com/soup' });

    const { summary } = await importEntries(owner, job, [0]);

    expect(summary).toMatchObject({ imported_count: 0, duplicate_count: 1 });
    expect(await listTitles()).toEqual(['Toast']);
  });

  test('simultaneous and repeated starts import each recipe once', async () => {
    const { job } = await previewRecipes([SOUP, TOAST]);

    await Promise.all([owner, member].map((user) => importEntries(user, job, [0, 1])));
    const { summary } = await importEntries(owner, job, [0, 1]);

    expect(summary.imported_count).toBe(2);
    expect(await listTitles()).toEqual(['Leek soup', 'Toast']);
  });

  test.each([
    ['unreadable', 1],
    ['unknown', 2],
  ])('a selection with an %s entry is refused', async (_kind, index) => {
    const { job } = await previewRecipes([SOUP, TOAST], [1]);

    const result = await callFunction(owner, 'startBulkImport', { job_id: job.jobId, selected_indexes: [0, index] });

    expect(getFailureCode(result)).toBe('invalid_input');
  });
});

describe('closeBulkJob', () => {
  test('deletes the job, its preview and its file', async () => {
    const { job } = await previewRecipes([SOUP]);

    unwrapResult(await callFunction(member, 'closeBulkJob', { job_id: job.jobId }));

    expect(await getJobReference(job).parent.listDocuments()).toEqual([]);
    expect(await firestore.doc(getBulkFilePath(job)).parent.listDocuments()).toEqual([]);
  });

  test('can be repeated and keeps the imported recipes', async () => {
    const { job_id } = await importFile(owner, householdId, buildPaprikaExport([SOUP]));

    unwrapResult(await callFunction(owner, 'closeBulkJob', { job_id }));
    unwrapResult(await callFunction(owner, 'closeBulkJob', { job_id }));

    expect(await listTitles()).toEqual(['Leek soup']);
  });
});
