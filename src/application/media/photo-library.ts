import { captureResult, type Result } from '@core/result';
import { MAX_IMAGE_EDGE_PX, parseMediaPath, THUMBNAIL_EDGE_PX } from '@domain/media/media-path';

import { toWriteFailure } from '../storage/json-storage';
import type { WorkspaceContext } from '../workspace-context';
import { listPhotoPaths, listRecipePhotoPaths, startPhotoTransfers } from './photo-transfers';

export type PhotoLibrary = ReturnType<typeof startPhotoLibrary>;

/** Recipe photos, local first: a new photo is usable at once, and a photo that was seen once shows offline. */
export function startPhotoLibrary(context: WorkspaceContext) {
  const { scope, services, sync, reportFailure } = context;
  const { fileCache, mediaStore, imageSource, connectivity, createId } = services;
  const transfers = startPhotoTransfers(context);
  const runningLoads = new Map<string, Promise<string | null>>();
  /** A new photo's files exist before anything refers to them. */
  const addedPaths: string[] = [];

  function reportWriteError(error: unknown): null {
    reportFailure(toWriteFailure(error));
    return null;
  }

  async function fetchUri(path: string): Promise<string | null> {
    const cachedUri = await fileCache.getUri(path);
    if (cachedUri || !connectivity.isOnline()) return cachedUri;
    const bytes = await mediaStore.get(path);
    if (!bytes.ok) return null;
    await fileCache.writeFile(path, bytes.value);
    return fileCache.getUri(path);
  }

  /** Removes the cached files other than unsent photos and those that `listUsedPaths` then returns. */
  async function pruneCache(listUsedPaths: () => string[]): Promise<void> {
    const cachedPaths = await fileCache.listPaths();
    const unsentIds = await transfers.listUnsentPhotoIds();
    const keptIds = new Set([...unsentIds, ...listUsedPaths().map((path) => parseMediaPath(path)?.id)]);
    const unusedPaths = cachedPaths.filter((path) => !keptIds.has(parseMediaPath(path)?.id));
    await Promise.all(unusedPaths.map((path) => fileCache.removeFile(path)));
  }

  const unsubscribeFromSync = sync.data.subscribe(({ completeCollections }) => {
    if (!completeCollections.includes('recipes')) return;
    unsubscribeFromSync();
    pruneCache(() => [...addedPaths, ...listRecipePhotoPaths(sync)]).catch(reportWriteError);
  });

  return {
    store: transfers.store,

    /** Compresses the image at `uri`, queues its upload and returns its media path. */
    async addPhoto(uri: string): Promise<Result<string>> {
      const photo = await imageSource.compressImage(uri, MAX_IMAGE_EDGE_PX);
      if (!photo.ok) return photo;
      const thumbnail = await imageSource.compressImage(uri, THUMBNAIL_EDGE_PX);
      if (!thumbnail.ok) return thumbnail;

      return captureResult(async () => {
        const photoId = createId();
        const [thumbnailPath, photoPath] = listPhotoPaths(scope.householdId, photoId);
        addedPaths.push(photoPath);
        await fileCache.writeFile(thumbnailPath, thumbnail.value);
        await fileCache.writeFile(photoPath, photo.value);
        await transfers.enqueueTransfer('upload', photoId);
        return photoPath;
      }, toWriteFailure);
    },

    async removePhoto(photoPath: string): Promise<void> {
      const photoId = parseMediaPath(photoPath)?.id;
      if (!photoId) return;
      const removals = listPhotoPaths(scope.householdId, photoId).map((path) => fileCache.removeFile(path));
      await Promise.all([transfers.enqueueTransfer('remove', photoId), ...removals]).catch(reportWriteError);
    },

    /** Returns a local URI for `path`, or null while the file is neither cached nor obtainable. */
    async loadUri(path: string): Promise<string | null> {
      if (!parseMediaPath(path)) return null;
      const load =
        runningLoads.get(path) ??
        fetchUri(path)
          .catch(reportWriteError)
          .finally(() => runningLoads.delete(path));
      runningLoads.set(path, load);
      return load;
    },

    async stop(): Promise<void> {
      transfers.stop();
      await pruneCache(() => []).catch(reportWriteError);
    },
  };
}
