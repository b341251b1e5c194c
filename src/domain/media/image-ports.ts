import type { Result } from '@core/result';

export type ImageOrigin = 'camera' | 'library';

export interface ImageSource {
  /** Returns local URIs. Fails with `cancelled` or `camera_denied`. */
  pickImages(origin: ImageOrigin, maxCount: number): Promise<Result<string[]>>;
  /** Returns a JPEG that fits `maxEdgePx` and `MAX_IMAGE_BYTES`. */
  compressImage(uri: string, maxEdgePx: number): Promise<Result<Uint8Array>>;
}

/** Files on this device, addressed by media path. Operations reject when they fail. */
export interface FileCache {
  /** Returns a URI that an image view can load, or null when nothing is stored at `path`. */
  getUri(path: string): Promise<string | null>;
  readFile(path: string): Promise<Uint8Array | null>;
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  removeFile(path: string): Promise<void>;
  listPaths(): Promise<string[]>;
}
