/** Executes the runs of a job one by one, so that each test decides where a run stops or dies. */
import { randomUUID } from 'node:crypto';

import { MAX_BULK_RECIPE_COUNT } from '@domain/capture/import-job';
import {
  closeJob,
  createJob,
  listPreviewEntries,
  startImport,
  startOrResumeJob,
  type JobAddress,
} from '@functions/bulk-import/jobs/job-commands';
import { acquireLease, type JobLease } from '@functions/bulk-import/jobs/job-lease';
import { MAX_ATTEMPT_COUNT, storedJobSchema, type StoredJob } from '@functions/bulk-import/jobs/job-store';
import { runJob } from '@functions/bulk-import/jobs/run-job';

import { buildPaprikaExport, buildPhoto, buildZip, encodeContent, generateRecipes } from '../support/build-export-file';
import {
  getBulkFilePath,
  getJobReference,
  getTriggerlessFirestore,
  listStoredRecipes,
  uploadBulkFile,
} from '../support/bulk-import';

jest.mock('firebase-functions/logger');

/** With this time budget a run makes one commit and schedules the next run. */
const ONE_COMMIT_BUDGET_MS = 0;
const RECIPES = generateRecipes(60);
const SORTED_TITLES = RECIPES.map(({ title }) => title).sort();

const firestore = getTriggerlessFirestore();

async function readJob(job: JobAddress): Promise<StoredJob> {
  return storedJobSchema.parse((await getJobReference(job, firestore).get()).data());
}

async function getCurrentRun(job: JobAddress) {
  const { run_id: runId, status } = await readJob(job);
  if (!runId) throw new Error(`The job has no run in status ${status}`);
  return { ...job, runId };
}

async function executeRun(job: JobAddress, timeBudgetMs = Infinity): Promise<StoredJob> {
  await runJob(firestore, await getCurrentRun(job), timeBudgetMs);
  return readJob(job);
}

/** Executes one-commit runs until the phase ends, and returns how many it took. */
async function executeShortRuns(job: JobAddress): Promise<number> {
  let runCount = 1;
  while ((await executeRun(job, ONE_COMMIT_BUDGET_MS)).run_id) runCount += 1;
  return runCount;
}

/** Starts the current run and stops it before its first commit, as a crash or a long pause does. */
async function stallRun(job: JobAddress): Promise<JobLease> {
  const lease = await acquireLease(getJobReference(job, firestore), (await getCurrentRun(job)).runId);
  if (!lease) throw new Error('The current run has already started');
  lease.stopRenewal();
  return lease;
}

async function resumeAfterLeaseExpiry(job: JobAddress): Promise<void> {
  await getJobReference(job, firestore).update({ lease_expires_at: 0 });
  await startOrResumeJob(firestore, job);
}

async function createProcessingJob(file = buildPaprikaExport(RECIPES)): Promise<JobAddress> {
  const membership = { householdId: randomUUID(), userId: 'member' };
  const jobId = await createJob(firestore, membership, { file_name: 'recipes.zip', file_size: file.length });
  const job = { householdId: membership.householdId, jobId };
  await uploadBulkFile(job, file, firestore);
  await startOrResumeJob(firestore, job);
  return job;
}

async function createImportingJob(file?: Buffer): Promise<JobAddress> {
  const job = await createProcessingJob(file);
  await executeRun(job);
  await startImport(firestore, job, new Set(RECIPES.keys()));
  return job;
}

async function listTitles({ householdId }: JobAddress): Promise<string[]> {
  return (await listStoredRecipes(householdId, firestore)).map(({ title }) => title).sort();
}

function listMedia({ householdId }: JobAddress) {
  return firestore.collection(`households/${householdId}/media`).listDocuments();
}

describe.each([
  ['one recipe per member', buildPaprikaExport(RECIPES)],
  [
    'many recipes per member',
    buildZip({ 'a.zip': buildPaprikaExport(RECIPES.slice(0, 30)), 'b.zip': buildPaprikaExport(RECIPES.slice(30)) }),
  ],
])('past the time budget, with %s', (_layout, file) => {
  test('the preview continues in new runs', async () => {
    const job = await createProcessingJob(file);

    expect(await executeShortRuns(job)).toBeGreaterThan(1);

    expect(await listPreviewEntries(firestore, job)).toMatchObject(
      RECIPES.map(({ title }, index) => ({ index, title, status: 'new' })),
    );
  });

  test('the import continues in new runs', async () => {
    const job = await createImportingJob(file);

    expect(await executeShortRuns(job)).toBeGreaterThan(1);

    expect(await listTitles(job)).toEqual(SORTED_TITLES);
  });
});

test('a later run recognizes a duplicate of an entry that an earlier run read', async () => {
  const job = await createProcessingJob(buildPaprikaExport([...RECIPES, ...generateRecipes(1)]));

  await executeShortRuns(job);

  expect((await listPreviewEntries(firestore, job)).at(-1)).toMatchObject({ status: 'duplicate' });
});

test('an import whose run died midway is resumed from its cursor', async () => {
  const job = await createImportingJob();
  expect(await executeRun(job, ONE_COMMIT_BUDGET_MS)).toMatchObject({ status: 'importing', cursor: 20, done: 20 });
  await stallRun(job);

  await resumeAfterLeaseExpiry(job);

  expect(await executeRun(job)).toMatchObject({ status: 'done', done: 60, summary: { imported_count: 60 } });
  expect(await listTitles(job)).toEqual(SORTED_TITLES);
});

test('a repeated run keeps the edits and deletions that members have made since', async () => {
  const job = await createImportingJob();
  await executeRun(job, ONE_COMMIT_BUDGET_MS);
  const [editedRecipe, deletedRecipe] = await firestore
    .collection(`households/${job.householdId}/recipes`)
    .listDocuments();
  await editedRecipe?.update({ title: 'Our soup' });
  await deletedRecipe?.update({ deleted: true });
  await getJobReference(job, firestore).update({ cursor: 0 });

  await executeRun(job);

  expect(await listTitles(job)).toHaveLength(60);
  expect((await editedRecipe?.get())?.get('title')).toBe('Our soup');
  expect((await deletedRecipe?.get())?.get('deleted')).toBe(true);
});

test('a stalled run cannot commit after another run has taken over', async () => {
  const job = await createProcessingJob();
  const stalledLease = await stallRun(job);

  await resumeAfterLeaseExpiry(job);

  await expect(stalledLease.finishPhase({ status: 'preview' })).rejects.toMatchObject({ code: 'cancelled' });
});

test('a job with a live lease is not resumed', async () => {
  const job = await createProcessingJob();
  const run = await getCurrentRun(job);

  await startOrResumeJob(firestore, job);

  expect(await getCurrentRun(job)).toEqual(run);
});

test('a run that was replaced writes nothing', async () => {
  const job = await createImportingJob();
  const replacedRun = await getCurrentRun(job);
  await resumeAfterLeaseExpiry(job);

  await runJob(firestore, replacedRun, Infinity);

  expect(await listTitles(job)).toEqual([]);
});

test('a trigger that is delivered twice starts one run', async () => {
  const job = await createImportingJob();
  const run = await getCurrentRun(job);

  await Promise.all([runJob(firestore, run, Infinity), runJob(firestore, run, Infinity)]);

  expect(await readJob(job)).toMatchObject({ status: 'done', done: 60, summary: { imported_count: 60 } });
});

test('a job whose runs keep dying without progress fails', async () => {
  const job = await createProcessingJob();
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) await resumeAfterLeaseExpiry(job);

  expect(await executeRun(job)).toMatchObject({ status: 'failed', error: 'unexpected' });
});

test('a missing chunk fails the job instead of marking recipes as damaged', async () => {
  const job = await createProcessingJob();
  await firestore.doc(`${getBulkFilePath(job)}/chunks/0`).delete();

  expect(await executeRun(job)).toMatchObject({ status: 'failed', error: 'not_found' });
});

test('cancelling midway keeps the imported recipes with their photos and nothing else', async () => {
  const job = await createImportingJob(buildPaprikaExport(generateRecipes(60, { photo: await buildPhoto(16, 16) })));
  await executeRun(job, ONE_COMMIT_BUDGET_MS);
  const nextRun = await getCurrentRun(job);

  await closeJob(firestore, job);
  await runJob(firestore, nextRun, Infinity);

  expect(await listTitles(job)).toHaveLength(20);
  expect(await listMedia(job)).toHaveLength(2 * 20);
});

test('the file is deleted when the job is done', async () => {
  const job = await createImportingJob();

  await executeRun(job);

  expect(await listMedia(job)).toHaveLength(0);
});

test('the file is deleted when the job fails', async () => {
  const job = await createProcessingJob(Buffer.from('A letter to a friend'));

  await executeRun(job);

  expect(await listMedia(job)).toHaveLength(0);
});

test('the preview holds the maximum number of recipes with the longest titles', async () => {
  const recipe = { '@type': 'Recipe', name: '鍋'.repeat(200), recipeIngredient: ['1 leek'] };
  const job = await createProcessingJob(encodeContent(Array(MAX_BULK_RECIPE_COUNT).fill(recipe)));

  await executeRun(job);

  const entries = await listPreviewEntries(firestore, job);
  expect(entries).toHaveLength(MAX_BULK_RECIPE_COUNT);
  expect(entries.at(-1)?.matched_title).toBe(`${'鍋'.repeat(119)}…`);
});
