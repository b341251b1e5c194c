import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { toFailure, type FailureCode } from '@core/failure';
import { buildMediaPath } from '@domain/media/media-path';

import { runImportPhase } from './import-phase';
import type { JobAddress } from './job-commands';
import { acquireLease, type JobLease } from './job-lease';
import { getJobCollection, MAX_ATTEMPT_COUNT } from './job-store';
import { runPreviewPhase } from './preview-phase';
import { openMedia, removeMedia } from '../../media/server-media';

/** These say nothing about the file, so another run may succeed. */
const TRANSIENT_FAILURE_CODES: FailureCode[] = ['unexpected', 'storage_read_failed'];

function getFilePath({ job }: JobLease): string {
  return buildMediaPath({ householdId: job.household_id, kind: 'bulk', id: job.job_id });
}

async function failJob(lease: JobLease, code: FailureCode): Promise<void> {
  await lease.finishPhase({ status: 'failed', error: code });
  await removeMedia(lease.jobReference.firestore, getFilePath(lease));
}

async function runPhase(lease: JobLease, deadlineMs: number): Promise<void> {
  if (lease.job.attempt_count > MAX_ATTEMPT_COUNT) return failJob(lease, 'unexpected');

  const { firestore } = lease.jobReference;
  const source = await openMedia(firestore, getFilePath(lease));
  const isImporting = lease.job.status === 'importing';
  const commits = isImporting ? runImportPhase(lease, source) : runPreviewPhase(lease, source);
  while (!(await commits.next()).done) {
    if (Date.now() >= deadlineMs) return lease.scheduleNextRun();
  }
  if (isImporting) await removeMedia(firestore, getFilePath(lease));
}

async function handleRunError(lease: JobLease, error: unknown): Promise<void> {
  const { code, detail } = toFailure(error);
  if (TRANSIENT_FAILURE_CODES.includes(code)) {
    logger.error(`A run of import job ${lease.job.job_id} failed and is repeated`, error);
    return lease.scheduleNextRun();
  }
  logger.info(`Import job ${lease.job.job_id} stopped with ${code}: ${detail}`);
  if (code !== 'cancelled') await failJob(lease, code);
}

function ignoreCancellation(error: unknown): void {
  if (toFailure(error).code !== 'cancelled') throw error;
}

/** Advances the job's current phase for about `timeBudgetMs`, then hands the remainder to a new run. */
export async function runJob(
  firestore: Firestore,
  { householdId, jobId, runId }: JobAddress & { runId: string },
  timeBudgetMs: number,
): Promise<void> {
  const deadlineMs = Date.now() + timeBudgetMs;
  const lease = await acquireLease(getJobCollection(firestore, householdId).doc(jobId), runId);
  if (!lease) return;

  try {
    await runPhase(lease, deadlineMs);
  } catch (error) {
    // Closing a job deletes its file, so a run can fail on a missing chunk before it notices the cancellation.
    await handleRunError(lease, error).catch(ignoreCancellation);
  } finally {
    lease.stopRenewal();
  }
}
