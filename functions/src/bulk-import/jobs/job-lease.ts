import { clearInterval, setInterval } from 'node:timers';

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';

import { findJob, LEASE_DURATION_MS, RELEASED_LEASE, scheduleRun, updateJob, type StoredJob } from './job-store';

const RENEWAL_INTERVAL_MS = LEASE_DURATION_MS / 4;

/** One run's exclusive right to write a job. Every write throws `cancelled` once the job is closed or taken over. */
export interface JobLease {
  jobReference: DocumentReference;
  /** The job as it was when the run started. */
  job: StoredJob;
  /** Stores `changes` and the documents of `writeDocuments` atomically. */
  commitProgress(changes: Partial<StoredJob>, writeDocuments: (transaction: Transaction) => void): Promise<void>;
  finishPhase(changes: Partial<StoredJob>): Promise<void>;
  scheduleNextRun(): Promise<void>;
  stopRenewal(): void;
}

/** Returns null if the run is no longer the job's current one, or if its trigger was delivered before. */
export async function acquireLease(jobReference: DocumentReference, runId: string): Promise<JobLease | null> {
  const { firestore } = jobReference;
  const runReference = jobReference.collection('import_runs').doc(runId);

  const job = await firestore.runTransaction(async (transaction) => {
    const [run, currentJob] = await Promise.all([transaction.get(runReference), findJob(transaction, jobReference)]);
    transaction.delete(runReference);
    return run.exists && currentJob?.run_id === runId ? currentJob : null;
  });
  if (!job) return null;

  function writeAsOwner(writeJob: (transaction: Transaction, currentJob: StoredJob) => void): Promise<void> {
    renewalTimer.refresh();
    return firestore.runTransaction(async (transaction) => {
      const currentJob = await findJob(transaction, jobReference);
      if (currentJob?.run_id !== runId) throw new FailureError('cancelled', `Run ${runId} no longer owns its job`);
      writeJob(transaction, currentJob);
    });
  }

  function renewLease(transaction: Transaction, changes: Partial<StoredJob> = {}): void {
    updateJob(transaction, jobReference, { ...changes, lease_expires_at: Date.now() + LEASE_DURATION_MS });
  }

  // Covers long reads between two commits. A failed renewal is ignored, because the next commit detects a lost lease.
  const renewalTimer = setInterval(
    () => void captureResult(() => writeAsOwner((transaction) => renewLease(transaction))),
    RENEWAL_INTERVAL_MS,
  );

  return {
    jobReference,
    job,
    commitProgress: (changes, writeDocuments) =>
      writeAsOwner((transaction) => {
        writeDocuments(transaction);
        renewLease(transaction, { ...changes, attempt_count: 0 });
      }),
    finishPhase: (changes) =>
      writeAsOwner((transaction) => updateJob(transaction, jobReference, { ...changes, ...RELEASED_LEASE })),
    scheduleNextRun: () =>
      writeAsOwner((transaction, currentJob) => scheduleRun(transaction, jobReference, currentJob)),
    stopRenewal: () => clearInterval(renewalTimer),
  };
}
