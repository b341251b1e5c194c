import { randomUUID } from 'node:crypto';

import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@core/collections';
import { FailureError } from '@core/failure';
import { cleanText, truncateText } from '@core/text';
import { hasExpiredLease, previewEntrySchema, type ImportSummary, type PreviewEntry } from '@domain/capture/import-job';
import { buildMediaPath, MAX_BULK_FILE_BYTES, TEMPORARY_MEDIA_LIFETIME_MS } from '@domain/media/media-path';
import type { CallRequest } from '@domain/server/server-api';

import {
  getJobCollection,
  listStoredEntries,
  PREVIEW_PAGE_SIZE,
  RELEASED_LEASE,
  requireJob,
  scheduleRun,
  storedJobSchema,
  writePreviewPage,
  type StoredEntry,
  type StoredJob,
} from './job-store';
import { openMedia, removeMedia } from '../../media/server-media';
import type { Membership } from '../../platform/access';

/** A job that nothing has written for this long no longer blocks a new one. */
const ABANDONMENT_TIMEOUT_MS = 60 * 60 * 1000;
const MAX_FILE_NAME_LENGTH = 200;

export interface JobAddress {
  householdId: string;
  jobId: string;
}

function isJobActive(job: StoredJob): boolean {
  return job.status !== 'done' && job.status !== 'failed' && Date.now() - job.updated_at < ABANDONMENT_TIMEOUT_MS;
}

/** Counts the entries that are skipped from the start. The import adds the selected ones as it processes them. */
function summarizeSkippedEntries(entries: StoredEntry[]): ImportSummary {
  const countSkipped = (status: StoredEntry['status']) =>
    entries.filter((entry) => entry.status === status && !entry.is_selected).length;
  return {
    imported_count: 0,
    duplicate_count: countSkipped('duplicate'),
    unreadable_count: countSkipped('unreadable'),
    unselected_count: countSkipped('new'),
  };
}

export async function closeJob(firestore: Firestore, { householdId, jobId }: JobAddress): Promise<void> {
  const jobReference = getJobCollection(firestore, householdId).doc(jobId);
  // `recursiveDelete` removes the job last. Deleting it first stops a live run from adding documents meanwhile.
  await jobReference.delete();
  await Promise.all([
    firestore.recursiveDelete(jobReference),
    removeMedia(firestore, buildMediaPath({ householdId, kind: 'bulk', id: jobId })),
  ]);
}

/** Creates the household's only job, in place of a finished or abandoned one, and returns its id. */
export async function createJob(
  firestore: Firestore,
  { householdId, userId }: Membership,
  file: CallRequest<'createBulkJob'>,
): Promise<string> {
  if (file.file_size > MAX_BULK_FILE_BYTES) {
    throw new FailureError('file_too_large', `file_size ${file.file_size} exceeds ${MAX_BULK_FILE_BYTES}`);
  }
  if (file.file_size === 0) throw new FailureError('unknown_format', 'file_size is 0');

  const jobs = getJobCollection(firestore, householdId);
  const nowMs = Date.now();
  const job: StoredJob = {
    ...RELEASED_LEASE,
    job_id: randomUUID(),
    household_id: householdId,
    created_by: userId,
    kind: 'bulk',
    status: 'queued',
    total: 0,
    done: 0,
    error: null,
    file_name: truncateText(cleanText(file.file_name), MAX_FILE_NAME_LENGTH),
    file_size: file.file_size,
    cursor: 0,
    summary: summarizeSkippedEntries([]),
    created_at: nowMs,
    updated_at: nowMs,
    expires_at: Timestamp.fromMillis(nowMs + TEMPORARY_MEDIA_LIFETIME_MS),
  };

  const replacedJobIds = await firestore.runTransaction(async (transaction) => {
    const { docs: existingJobs } = await transaction.get(jobs);
    if (existingJobs.some((snapshot) => isJobActive(storedJobSchema.parse(snapshot.data())))) {
      throw new FailureError('import_in_progress', `Household ${householdId} has an active import job`);
    }
    for (const snapshot of existingJobs) transaction.delete(snapshot.ref);
    transaction.create(jobs.doc(job.job_id), job);
    return existingJobs.map(({ id }) => id);
  });
  for (const jobId of replacedJobIds) await closeJob(firestore, { householdId, jobId });
  return job.job_id;
}

/** Starts parsing a queued job, or resumes a job whose run has died. Throws `not_found` until the upload is complete. */
export async function startOrResumeJob(firestore: Firestore, { householdId, jobId }: JobAddress): Promise<void> {
  const jobReference = getJobCollection(firestore, householdId).doc(jobId);
  await firestore.runTransaction(async (transaction) => {
    const job = await requireJob(transaction, jobReference);
    if (job.status === 'queued') {
      await openMedia(firestore, buildMediaPath({ householdId, kind: 'bulk', id: jobId }));
      scheduleRun(transaction, jobReference, { ...job, status: 'processing' });
    } else if (hasExpiredLease(job, Date.now())) {
      scheduleRun(transaction, jobReference, job);
    }
  });
}

export async function listPreviewEntries(
  firestore: Firestore,
  { householdId, jobId }: JobAddress,
): Promise<PreviewEntry[]> {
  const jobReference = getJobCollection(firestore, householdId).doc(jobId);
  const status: unknown = (await jobReference.get()).get('status');
  if (status !== 'preview' && status !== 'importing' && status !== 'done') {
    throw new FailureError('not_found', `Job ${jobId} has no preview in status ${status}`);
  }
  return (await listStoredEntries(jobReference)).map((entry) => previewEntrySchema.parse(entry));
}

export async function startImport(
  firestore: Firestore,
  { householdId, jobId }: JobAddress,
  selectedIndexes: Set<number>,
): Promise<void> {
  const jobReference = getJobCollection(firestore, householdId).doc(jobId);
  await firestore.runTransaction(async (transaction) => {
    const job = await requireJob(transaction, jobReference);
    if (job.status === 'importing' || job.status === 'done') return;
    if (job.status !== 'preview')
      throw new FailureError('not_found', `Job ${jobId} has no preview in status ${job.status}`);

    const storedEntries = await listStoredEntries(jobReference);
    const entries = storedEntries.map((entry) => ({ ...entry, is_selected: selectedIndexes.has(entry.index) }));
    const total = entries.filter(({ is_selected, status }) => is_selected && status !== 'unreadable').length;
    if (total !== selectedIndexes.size) {
      throw new FailureError('invalid_input', 'selected_indexes names an unreadable or unknown entry');
    }

    for (const page of splitIntoChunks(entries, PREVIEW_PAGE_SIZE))
      writePreviewPage(transaction, jobReference, job, page);
    const summary = summarizeSkippedEntries(entries);
    scheduleRun(transaction, jobReference, { ...job, status: 'importing', total, done: 0, summary });
  });
}
