import type { DocumentData, Firestore } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { MEDIA_CHUNK_BYTES } from '@domain/media/media-path';
import type { ByteSource } from '@domain/media/media-store';

import type { Membership } from '../platform/access';

/** Archive readers make many small adjacent reads, so the most recently used chunks are kept. */
const CACHED_CHUNK_COUNT = 8;

async function fetchChunk(firestore: Firestore, path: string, chunkIndex: number): Promise<Uint8Array> {
  const base64: unknown = (await firestore.doc(`${path}/chunks/${chunkIndex}`).get()).get('base64');
  if (typeof base64 !== 'string') throw new FailureError('not_found', `Chunk ${chunkIndex} of ${path} is missing`);
  return Buffer.from(base64, 'base64');
}

/** Opens a stored object for random access. The caller must have checked that `path` is in the user's household. */
export async function openMedia(firestore: Firestore, path: string): Promise<ByteSource> {
  const size: unknown = (await firestore.doc(path).get()).get('size');
  if (typeof size !== 'number') throw new FailureError('not_found', `No media manifest at ${path}`);

  const chunkCount = Math.ceil(size / MEDIA_CHUNK_BYTES);
  const cachedChunks = new Map<number, Promise<Uint8Array>>();

  function getChunk(chunkIndex: number): Promise<Uint8Array> {
    const chunk = cachedChunks.get(chunkIndex) ?? fetchChunk(firestore, path, chunkIndex);
    cachedChunks.delete(chunkIndex);
    cachedChunks.set(chunkIndex, chunk);
    for (const evictedIndex of [...cachedChunks.keys()].slice(0, -CACHED_CHUNK_COUNT))
      cachedChunks.delete(evictedIndex);
    return chunk;
  }

  /** During a sequential read, the next chunk is fetched while the caller works on the current one. */
  function prefetchNextChunk(chunkIndex: number): void {
    const isSequential = cachedChunks.has(chunkIndex - 1);
    // An error is reported when the chunk is read.
    if (isSequential && chunkIndex + 1 < chunkCount) getChunk(chunkIndex + 1).catch(() => {});
  }

  return {
    size,
    async readRange(start, end) {
      const slices: Uint8Array[] = [];
      const endIndex = Math.ceil(Math.min(end, size) / MEDIA_CHUNK_BYTES);
      for (let chunkIndex = Math.floor(start / MEDIA_CHUNK_BYTES); chunkIndex < endIndex; chunkIndex++) {
        const chunkStart = chunkIndex * MEDIA_CHUNK_BYTES;
        const chunk = await getChunk(chunkIndex);
        prefetchNextChunk(chunkIndex);
        slices.push(chunk.subarray(Math.max(start - chunkStart, 0), end - chunkStart));
      }
      return Buffer.concat(slices);
    },
  };
}

/** Returns the documents that store `bytes` at `path`, so that a caller can write them in its own transaction. */
export function listMediaDocuments(
  path: string,
  bytes: Uint8Array,
  owner: Membership,
): { path: string; data: DocumentData }[] {
  const ownership = { household_id: owner.householdId, created_by: owner.userId };
  const chunks = Array.from({ length: Math.ceil(bytes.length / MEDIA_CHUNK_BYTES) }, (_, chunkIndex) => {
    const chunk = bytes.subarray(chunkIndex * MEDIA_CHUNK_BYTES, (chunkIndex + 1) * MEDIA_CHUNK_BYTES);
    return {
      path: `${path}/chunks/${chunkIndex}`,
      data: { ...ownership, base64: Buffer.from(chunk).toString('base64') },
    };
  });
  return [...chunks, { path, data: { ...ownership, size: bytes.length, chunk_count: chunks.length } }];
}

export async function removeMedia(firestore: Firestore, path: string): Promise<void> {
  await firestore.recursiveDelete(firestore.doc(path));
}
