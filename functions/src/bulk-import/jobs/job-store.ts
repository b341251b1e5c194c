import {
  Timestamp,
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { FailureError } from '@core/failure';
import { importJobSchema, previewEntrySchema } from '@domain/capture/import-job';

/** Long enough for the trigger of a new run to be delivered to an instance that has yet to start. */
export const LEASE_DURATION_MS = 60_000;
/** At this size a page stays far below Firestore's document limit, whatever the titles are. */
export const PREVIEW_PAGE_SIZE = 50;
/** A job fails when this many consecutive runs end without progress, so that a file cannot crash instances forever. */
export const MAX_ATTEMPT_COUNT = 5;

export const storedJobSchema = importJobSchema.extend({
  /** The only run that may write the job. */
  run_id: z.string().nullable(),
  /** The number of runs scheduled since the job last made progress. */
  attempt_count: z.number(),
  updated_at: z.number(),
  expires_at: z.custom<Timestamp>((value) => value instanceof Timestamp),
});
export type StoredJob = z.infer<typeof storedJobSchema>;

const storedEntrySchema = previewEntrySchema.extend({
  member_index: z.number(),
  duplicate_keys: z.array(z.string()),
  is_selected: z.boolean(),
});
export type StoredEntry = z.infer<typeof storedEntrySchema>;

/** The changes that end a phase: no run owns the job any more. */
export const RELEASED_LEASE = { run_id: null, lease_expires_at: null, attempt_count: 0 };

export function getJobCollection(firestore: Firestore, householdId: string): CollectionReference {
  return firestore.collection(`households/${householdId}/import_jobs`);
}

export async function findJob(transaction: Transaction, jobReference: DocumentReference): Promise<StoredJob | null> {
  const snapshot = await transaction.get(jobReference);
  return snapshot.exists ? storedJobSchema.parse(snapshot.data()) : null;
}

export async function requireJob(transaction: Transaction, jobReference: DocumentReference): Promise<StoredJob> {
  const job = await findJob(transaction, jobReference);
  if (!job) throw new FailureError('not_found', `No import job at ${jobReference.path}`);
  return job;
}

export function updateJob(
  transaction: Transaction,
  jobReference: DocumentReference,
  changes: Partial<StoredJob>,
): void {
  transaction.update(jobReference, { ...changes, updated_at: Date.now() });
}

/** Stores `job` and hands it to a new run, whose document triggers `runBulkJob`. Any earlier run loses the job. */
export function scheduleRun(transaction: Transaction, jobReference: DocumentReference, job: StoredJob): void {
  const runReference = jobReference.collection('import_runs').doc();
  transaction.create(runReference, { household_id: job.household_id, expires_at: job.expires_at });
  updateJob(transaction, jobReference, {
    ...job,
    run_id: runReference.id,
    lease_expires_at: Date.now() + LEASE_DURATION_MS,
    attempt_count: job.attempt_count + 1,
  });
}

/** Writes one page. Its first entry must have an index that is a multiple of `PREVIEW_PAGE_SIZE`. */
export function writePreviewPage(
  transaction: Transaction,
  jobReference: DocumentReference,
  job: StoredJob,
  entries: StoredEntry[],
): void {
  const pageIndex = (entries[0]?.index ?? 0) / PREVIEW_PAGE_SIZE;
  const page = { household_id: job.household_id, entries, expires_at: job.expires_at };
  transaction.set(jobReference.collection('preview_pages').doc(String(pageIndex)), page);
}

export async function listStoredEntries(jobReference: DocumentReference): Promise<StoredEntry[]> {
  const { docs: pages } = await jobReference.collection('preview_pages').get();
  const entries = pages.flatMap((page) => z.array(storedEntrySchema).parse(page.get('entries')));
  return entries.sort((first, second) => first.index - second.index);
}
