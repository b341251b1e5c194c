import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';
import type { FileCache } from '@domain/media/image-ports';
import { parseMediaPath } from '@domain/media/media-path';
import type { MediaStore } from '@domain/media/media-store';

/**
 * A `MediaStore` on the device's own files (expo-file-system on phones). Other members and the functions cannot read
 * it, so scans and bulk imports fail with it.
 */
export function createLocalMediaStore(files: FileCache): MediaStore {
  return {
    put: (path, bytes, { onProgress, signal } = {}) =>
      captureResult(async () => {
        if (!parseMediaPath(path)) throw new FailureError('invalid_input', `${path} is not a media path`);
        if (signal?.aborted) throw new FailureError('cancelled', `The upload of ${path} was aborted`);
        await files.writeFile(path, 'readRange' in bytes ? await bytes.readRange(0, bytes.size) : bytes);
        onProgress?.(1);
      }),

    get: (path) =>
      captureResult(async () => {
        const bytes = await files.readFile(path);
        if (!bytes) throw new FailureError('not_found', `No file at ${path}`);
        return bytes;
      }),

    remove: (path) => captureResult(() => files.removeFile(path)),
  };
}
