import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { requireMembership } from '../platform/access';
import { defineCallable, type Caller } from '../platform/define-callable';
import { enforceRateLimit, type RateLimit } from '../platform/rate-limit';
import {
  closeJob,
  createJob,
  listPreviewEntries,
  startImport,
  startOrResumeJob,
  type JobAddress,
} from './jobs/job-commands';

const JOB_RATE_LIMIT: RateLimit = { action: 'createBulkJob', maxCount: 60, windowMs: 60 * 60 * 1000 };
const RUN_TIMEOUT_SECONDS = 540;
/** Leaves two minutes of `RUN_TIMEOUT_SECONDS` to finish a commit and schedule the next run. */
const RUN_TIME_BUDGET_MS = 420_000;

/** The callables only change a job's state. `runBulkJob` does the work, so it goes on when the app is closed. */
export function createBulkImportFunctions({ firestore }: { firestore: Firestore }) {
  /** The job is looked up in the caller's own household, so another household's job is never found. */
  async function resolveJobAddress(jobId: string, caller: Caller): Promise<JobAddress> {
    const { householdId } = await requireMembership(firestore, caller);
    return { householdId, jobId };
  }

  return {
    createBulkJob: defineCallable('createBulkJob', async (file, caller) => {
      const membership = await requireMembership(firestore, caller);
      await enforceRateLimit(firestore, JOB_RATE_LIMIT, membership.userId);
      return { job_id: await createJob(firestore, membership, file) };
    }),

    parseBulk: defineCallable('parseBulk', async ({ job_id }, caller) => {
      await startOrResumeJob(firestore, await resolveJobAddress(job_id, caller));
      return {};
    }),

    getBulkPreview: defineCallable('getBulkPreview', async ({ job_id }, caller) => ({
      entries: await listPreviewEntries(firestore, await resolveJobAddress(job_id, caller)),
    })),

    startBulkImport: defineCallable('startBulkImport', async ({ job_id, selected_indexes }, caller) => {
      await startImport(firestore, await resolveJobAddress(job_id, caller), new Set(selected_indexes));
      return {};
    }),

    closeBulkJob: defineCallable('closeBulkJob', async ({ job_id }, caller) => {
      await closeJob(firestore, await resolveJobAddress(job_id, caller));
      return {};
    }),

    runBulkJob: onDocumentCreated(
      {
        document: 'households/{householdId}/import_jobs/{jobId}/import_runs/{runId}',
        timeoutSeconds: RUN_TIMEOUT_SECONDS,
        // An export that was zipped a second time is held in memory as a whole.
        memory: '1GiB',
        concurrency: 1,
      },
      async ({ params }) => {
        // Loaded on demand, so that the other functions start without the archive and HTML readers.
        const { runJob } = await import('./jobs/run-job');
        await runJob(firestore, params, RUN_TIME_BUDGET_MS);
      },
    ),
  };
}
