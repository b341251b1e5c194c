import { createStore } from 'zustand/vanilla';

import { buildMediaPath } from '@domain/media/media-path';

import { getQueuePrefix, QUEUE_ROOT_PREFIX } from '../storage/storage-format';
import type { SyncEngine } from '../sync/sync-engine';
import type { WorkspaceContext } from '../workspace-context';

const RETRY_DELAY_MS = 5000;

type Operation = 'upload' | 'remove';

/** The thumbnail comes first, because other members see the grid first. */
export function listPhotoPaths(householdId: string, id: string): [thumbnailPath: string, photoPath: string] {
  return [buildMediaPath({ householdId, kind: 'thumbnail', id }), buildMediaPath({ householdId, kind: 'photo', id })];
}

export function listRecipePhotoPaths(sync: SyncEngine): string[] {
  return [...sync.getRecords().recipes.values()].flatMap((recipe) => recipe.photo_path ?? []);
}

/** The durable queue of photos to upload and to remove. An upload takes its bytes from the file cache. */
export function startPhotoTransfers({ scope, services, sync }: WorkspaceContext) {
  const { storage, fileCache, mediaStore, connectivity } = services;
  const store = createStore(() => ({ pendingUploadCount: 0 }));
  const getPrefix = (operation: Operation) => `${getQueuePrefix(scope)}photos/${operation}/`;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let runs = Promise.resolve();
  let isStopped = false;

  async function listPhotoIds(operation: Operation): Promise<string[]> {
    const prefix = getPrefix(operation);
    return (await storage.listKeys(prefix)).map((key) => key.slice(prefix.length));
  }

  async function refreshCount(): Promise<void> {
    store.setState({ pendingUploadCount: (await listPhotoIds('upload')).length });
  }

  /** A photo that was replaced before its upload has no files any more, and nothing is left to do. */
  async function uploadFiles(paths: string[]): Promise<boolean> {
    for (const path of paths) {
      const bytes = await fileCache.readFile(path);
      if (bytes && !(await mediaStore.put(path, bytes)).ok) return false;
    }
    return true;
  }

  /** Waits for the change that stopped using the photo. If that change was discarded, the photo stays. */
  async function removeFiles(paths: string[]): Promise<boolean> {
    const { pendingCount, completeCollections } = sync.data.getState();
    if (pendingCount > 0 || !completeCollections.includes('recipes')) return false;
    if (listRecipePhotoPaths(sync).some((usedPath) => paths.includes(usedPath))) return true;

    const results = await Promise.all(paths.map((path) => mediaStore.remove(path)));
    return results.every((result) => result.ok);
  }

  /** Returns whether every queued transfer of `operation` is done. */
  async function runOperation(operation: Operation): Promise<boolean> {
    const transferFiles = operation === 'upload' ? uploadFiles : removeFiles;
    let isComplete = true;

    for (const photoId of await listPhotoIds(operation)) {
      if (isStopped || !connectivity.isOnline()) return false;
      const isDone = await transferFiles(listPhotoPaths(scope.householdId, photoId));
      if (isDone) await storage.removeKeys([getPrefix(operation) + photoId]);
      else isComplete = false;
    }
    return isComplete;
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    if (!isStopped) retryTimer = setTimeout(runTransfers, RETRY_DELAY_MS);
  }

  function runTransfers(): void {
    runs = runs
      .then(async () => {
        await refreshCount();
        const areUploadsComplete = await runOperation('upload');
        await refreshCount();
        const areRemovalsComplete = await runOperation('remove');
        if (!areUploadsComplete || !areRemovalsComplete) scheduleRetry();
      })
      .catch(scheduleRetry);
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(runTransfers);
  runTransfers();

  return {
    store,

    async enqueueTransfer(operation: Operation, photoId: string): Promise<void> {
      await storage.writeEntries([[getPrefix(operation) + photoId, operation]]);
      await refreshCount();
      runTransfers();
    },

    /** Covers every account that has used this device, since they share the file cache. */
    async listUnsentPhotoIds(): Promise<string[]> {
      const keys = await storage.listKeys(QUEUE_ROOT_PREFIX);
      return keys.flatMap((key) => key.split('/photos/upload/')[1] ?? []);
    },

    stop(): void {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromConnectivity();
    },
  };
}
