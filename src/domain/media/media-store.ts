import type { Result } from '@core/result';

/** Random access to bytes that may be too large to hold in memory. */
export interface ByteSource {
  size: number;
  /** Reads the bytes from `start` up to, but not including, `end`. */
  readRange(start: number, end: number): Promise<Uint8Array>;
}

export function createByteSource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, readRange: async (start, end) => bytes.subarray(start, end) };
}

export interface PutOptions {
  /** Called with the stored fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting makes `put` fail with `cancelled`. */
  signal?: AbortSignal;
}

/** Immutable binary objects, addressed by the paths of `media-path.ts`. Repeating a `put` or a `remove` succeeds. */
export interface MediaStore {
  put(path: string, bytes: Uint8Array | ByteSource, options?: PutOptions): Promise<Result>;
  /** Fails with `not_found` when no complete object is stored at `path`. */
  get(path: string): Promise<Result<Uint8Array>>;
  remove(path: string): Promise<Result>;
}
