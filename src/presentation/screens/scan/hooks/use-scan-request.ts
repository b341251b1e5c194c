import { useState } from 'react';

import type { Failure } from '@core/failure';
import { useAbortSignal } from '@presentation/base/hooks/use-abort-signal';
import { useWorkspace } from '@presentation/base/hooks/use-workspace';

export function useScanRequest(onDraft: (draftId: string) => void) {
  const { capture } = useWorkspace();
  const { createSignal, abortRequest } = useAbortSignal();
  const [uploadedCount, setUploadedCount] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  return {
    /** Null while no scan is running. */
    uploadedCount,
    failure,

    async startScan(pageUris: string[]): Promise<void> {
      const signal = createSignal();
      setFailure(null);
      setUploadedCount(0);
      const result = await capture.scanPages(pageUris, { signal, onImageUploaded: setUploadedCount });
      if (signal.aborted) return;

      setUploadedCount(null);
      if (result.ok) onDraft(result.value);
      else setFailure(result.failure);
    },

    cancelScan(): void {
      abortRequest();
      setUploadedCount(null);
    },
  };
}
