import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { unwrapResult } from '@core/result';
import { importJobSchema, type ImportJob, type ImportJobStatus } from '@domain/capture/import-job';
import { buildMediaPath } from '@domain/media/media-path';
import { recipeFieldsSchema, type Recipe } from '@domain/recipes/recipe';
import type { JobAddress } from '@functions/bulk-import/jobs/job-commands';
import { listMediaDocuments } from '@functions/media/server-media';

import type { TestUser } from './accounts';
import { callFunction } from './call-function';
import { getAdminFirestore } from '../../dev/backend/admin';

const TRIGGERLESS_PROJECT_ID = 'demo-korbello-runs';

/** A second project in the Firestore emulator. No function watches it, so the caller executes each run itself. */
export function getTriggerlessFirestore(): Firestore {
  // Points the Admin SDK at the emulator.
  getAdminFirestore();
  const app = getApps().find(({ name }) => name === TRIGGERLESS_PROJECT_ID);
  return getFirestore(app ?? initializeApp({ projectId: TRIGGERLESS_PROJECT_ID }, TRIGGERLESS_PROJECT_ID));
}

export function getJobReference(
  { householdId, jobId }: JobAddress,
  firestore = getAdminFirestore(),
): DocumentReference {
  return firestore.doc(`households/${householdId}/import_jobs/${jobId}`);
}

export function getBulkFilePath({ householdId, jobId }: JobAddress): string {
  return buildMediaPath({ householdId, kind: 'bulk', id: jobId });
}

export async function uploadBulkFile(job: JobAddress, bytes: Buffer, firestore = getAdminFirestore()): Promise<void> {
  const owner = { householdId: job.householdId, userId: 'uploader' };
  for (const { path, data } of listMediaDocuments(getBulkFilePath(job), bytes, owner))
    await firestore.doc(path).set(data);
}

/** Resolves with the job once it has `status`. Rejects if the job fails instead. */
export function waitForJobStatus(address: JobAddress, status: ImportJobStatus): Promise<ImportJob> {
  return new Promise((resolve, reject) => {
    const unsubscribe = getJobReference(address).onSnapshot((snapshot) => {
      const job = importJobSchema.parse(snapshot.data());
      if (job.status !== status && job.status !== 'failed') return;
      unsubscribe();
      if (job.status === status) resolve(job);
      else reject(new Error(`Job ${job.job_id} failed with ${job.error}`));
    }, reject);
  });
}

/** Includes deleted recipes. */
export async function listStoredRecipes(householdId: string, firestore = getAdminFirestore()): Promise<Recipe[]> {
  const { docs } = await firestore.collection(`households/${householdId}/recipes`).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...recipeFieldsSchema.parse(snapshot.data()) }));
}

export async function createUploadedJob(user: TestUser, householdId: string, bytes: Buffer): Promise<JobAddress> {
  const request = { file_name: 'recipes.paprikarecipes', file_size: bytes.length };
  const job = { householdId, jobId: unwrapResult(await callFunction(user, 'createBulkJob', request)).job_id };
  await uploadBulkFile(job, bytes);
  return job;
}

export async function previewJob(user: TestUser, job: JobAddress) {
  unwrapResult(await callFunction(user, 'parseBulk', { job_id: job.jobId }));
  await waitForJobStatus(job, 'preview');
  return unwrapResult(await callFunction(user, 'getBulkPreview', { job_id: job.jobId })).entries;
}

export async function importEntries(user: TestUser, job: JobAddress, indexes: number[]): Promise<ImportJob> {
  unwrapResult(await callFunction(user, 'startBulkImport', { job_id: job.jobId, selected_indexes: indexes }));
  return waitForJobStatus(job, 'done');
}

/** Imports the new recipes of an export file through the functions. */
export async function importFile(user: TestUser, householdId: string, bytes: Buffer): Promise<ImportJob> {
  const job = await createUploadedJob(user, householdId, bytes);
  const newEntries = (await previewJob(user, job)).filter(({ status }) => status === 'new');
  return importEntries(
    user,
    job,
    newEntries.map(({ index }) => index),
  );
}
