import { createTestHousehold, createTestUser, type TestUser } from '../support/accounts';
import { buildPaprikaExport, generateRecipes } from '../support/build-export-file';
import { createUploadedJob, getJobReference, previewJob } from '../support/bulk-import';
import { callFunction, callFunctionUnchecked, getFailureCode } from '../support/call-function';

const CALL_NAMES = ['createBulkJob', 'parseBulk', 'getBulkPreview', 'startBulkImport', 'closeBulkJob'] as const;
const REQUEST = { file_name: 'recipes.zip', file_size: 1000, job_id: 'job', selected_indexes: [0] };

let householdId: string;
let owner: TestUser;

beforeAll(async () => {
  ({ householdId, owner } = await createTestHousehold());
});

test.each(CALL_NAMES)('%s refuses a signed-out caller', async (name) => {
  expect(getFailureCode(await callFunctionUnchecked(null, name, REQUEST))).toBe('unauthenticated');
});

test.each(CALL_NAMES)('%s refuses a user without a household', async (name) => {
  expect(getFailureCode(await callFunctionUnchecked(await createTestUser(), name, REQUEST))).toBe('forbidden');
});

test("a stranger can neither read nor change another household's job", async () => {
  const job = await createUploadedJob(owner, householdId, buildPaprikaExport(generateRecipes(1)));
  await previewJob(owner, job);
  const { owner: stranger } = await createTestHousehold();
  const request = { ...REQUEST, job_id: job.jobId };

  for (const name of ['parseBulk', 'getBulkPreview', 'startBulkImport'] as const) {
    expect(getFailureCode(await callFunctionUnchecked(stranger, name, request))).toBe('not_found');
  }
  await callFunction(stranger, 'closeBulkJob', request);

  expect((await getJobReference(job).get()).get('status')).toBe('preview');
});

test.each([
  ['createBulkJob', { file_name: 'recipes.zip', file_size: -1 }],
  ['parseBulk', { job_id: '../../other/import_jobs/job' }],
  ['getBulkPreview', null],
  ['startBulkImport', { job_id: 'job', selected_indexes: [] }],
  ['startBulkImport', { job_id: 'job', selected_indexes: [0.5] }],
  ['closeBulkJob', { job_id: '' }],
] as const)('%s refuses the request %j', async (name, request) => {
  expect(getFailureCode(await callFunctionUnchecked(owner, name, request))).toBe('invalid_input');
});
