import { createStore } from 'zustand/vanilla';

import { findMaxBy } from '@core/collections';
import type { Failure } from '@core/failure';
import { createFailure, type Result } from '@core/result';
import { hasExpiredLease, type ImportJob } from '@domain/capture/import-job';
import type { PickedFile } from '@domain/device/device-ports';
import { buildMediaPath, MAX_BULK_FILE_BYTES } from '@domain/media/media-path';

import type { WorkspaceContext } from '../workspace-context';

const LEASE_CHECK_INTERVAL_MS = 10_000;

interface BulkImportState {
  /** The household's job. It is undefined until the server has answered. */
  job: ImportJob | null | undefined;
  /** The upload that this device is making. It continues when the user leaves the screen. */
  upload: { fileName: string; fraction: number } | null;
  uploadFailure: Failure | null;
}

/** Uploads an export file and follows the server's job, also across restarts. */
export function startBulkImport({ scope: { householdId }, services }: WorkspaceContext) {
  const { serverApi, mediaStore, directory, filePicker, deviceClock } = services;
  const store = createStore<BulkImportState>(() => ({ job: undefined, upload: null, uploadFailure: null }));
  let uploadController = new AbortController();

  const closeJob = (jobId: string) => serverApi.callFunction('closeBulkJob', { job_id: jobId });

  function resumeExpiredJob(): void {
    const { job } = store.getState();
    if (job && hasExpiredLease(job, deviceClock.getWallTime())) {
      void serverApi.callFunction('parseBulk', { job_id: job.job_id });
    }
  }

  async function uploadFile(file: PickedFile): Promise<Result<unknown>> {
    if (file.size > MAX_BULK_FILE_BYTES) return createFailure('file_too_large');
    if (file.size === 0) return createFailure('unknown_format');
    const onProgress = (fraction: number) => store.setState({ upload: { fileName: file.name, fraction } });
    uploadController = new AbortController();
    onProgress(0);

    const creation = await serverApi.callFunction('createBulkJob', { file_name: file.name, file_size: file.size });
    if (!creation.ok) return creation;
    const jobId = creation.value.job_id;

    const path = buildMediaPath({ householdId, kind: 'bulk', id: jobId });
    const upload = await mediaStore.put(path, file, { onProgress, signal: uploadController.signal });
    // The rules refuse further chunks once another member has cancelled the job.
    if (!upload.ok && upload.failure.code === 'forbidden') return createFailure('cancelled');
    const result = upload.ok ? await serverApi.callFunction('parseBulk', { job_id: jobId }) : upload;
    if (!result.ok) await closeJob(jobId);
    return result;
  }

  const unsubscribeFromJobs = directory.watchImportJobs(householdId, (jobs) => {
    const isFirstSnapshot = store.getState().job === undefined;
    store.setState({ job: findMaxBy(jobs, (job) => job.created_at) ?? null });
    if (isFirstSnapshot) resumeExpiredJob();
  });
  const leaseTimer = setInterval(resumeExpiredJob, LEASE_CHECK_INTERVAL_MS);

  return {
    store,
    closeJob,
    cancelUpload: () => uploadController.abort(),
    fetchPreview: (jobId: string) => serverApi.callFunction('getBulkPreview', { job_id: jobId }),
    importSelection: (jobId: string, selectedIndexes: number[]) =>
      serverApi.callFunction('startBulkImport', { job_id: jobId, selected_indexes: selectedIndexes }),

    async pickAndUploadFile(): Promise<void> {
      store.setState({ uploadFailure: null });
      const file = await filePicker.pickFile();
      const result = file.ok ? await uploadFile(file.value) : file;
      if (file.ok) file.value.discardCopy();
      store.setState({ upload: null, uploadFailure: result.ok ? null : result.failure });
    },

    stop(): void {
      unsubscribeFromJobs();
      clearInterval(leaseTimer);
      uploadController.abort();
    },
  };
}
