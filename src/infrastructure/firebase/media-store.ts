import { fromByteArray, toByteArray } from 'base64-js';
import { doc, getDoc, setDoc, Timestamp, writeBatch } from 'firebase/firestore/lite';
import { z } from 'zod';

import { applyTimeout } from '@core/async';
import { FailureError } from '@core/failure';
import {
  MAX_IMAGE_BYTES,
  MEDIA_CHUNK_BYTES,
  parseMediaPath,
  TEMPORARY_MEDIA_LIFETIME_MS,
} from '@domain/media/media-path';
import { createByteSource, type ByteSource, type MediaStore, type PutOptions } from '@domain/media/media-store';

import { requireCurrentUser } from './auth-gateway';
import type { FirebaseClient } from './firebase-client';
import { captureFirebaseResult } from './firebase-failure';

const REQUEST_TIMEOUT_MS = 90_000;
const PARALLEL_UPLOAD_COUNT = 3;
/** One lost request must not fail an upload of hundreds of chunks. */
const MAX_WRITE_ATTEMPTS = 3;

const manifestSchema = z.object({ size: z.number(), chunk_count: z.number() });

function listChunkIndexes(size: number): number[] {
  return Array.from({ length: Math.ceil(size / MEDIA_CHUNK_BYTES) }, (_, chunkIndex) => chunkIndex);
}

/** Keeps bytes in Firestore, in the chunked format that `media-path.ts` describes. */
export function createFirestoreMediaStore({
  auth,
  restFirestore,
}: Pick<FirebaseClient, 'auth' | 'restFirestore'>): MediaStore {
  async function readDocument(path: string) {
    const data = (await applyTimeout(getDoc(doc(restFirestore, path)), REQUEST_TIMEOUT_MS)).data();
    if (!data) throw new FailureError('not_found', `No media document at ${path}`);
    return data;
  }

  async function writeDocument(path: string, data: object, attemptsLeft = MAX_WRITE_ATTEMPTS): Promise<void> {
    try {
      await applyTimeout(setDoc(doc(restFirestore, path), data), REQUEST_TIMEOUT_MS);
    } catch (error) {
      if (attemptsLeft === 1) throw error;
      await writeDocument(path, data, attemptsLeft - 1);
    }
  }

  async function buildMetadata(path: string) {
    const address = parseMediaPath(path);
    if (!address) throw new FailureError('invalid_input', `${path} is not a media path`);
    const ownership = { household_id: address.householdId, created_by: (await requireCurrentUser(auth)).uid };
    const isTemporary = address.kind === 'scan' || address.kind === 'bulk';
    return isTemporary
      ? { ...ownership, expires_at: Timestamp.fromMillis(Date.now() + TEMPORARY_MEDIA_LIFETIME_MS) }
      : ownership;
  }

  async function uploadSource(path: string, source: ByteSource, { onProgress, signal }: PutOptions): Promise<void> {
    const metadata = await buildMetadata(path);
    const remainingIndexes = listChunkIndexes(source.size);
    const chunkCount = remainingIndexes.length;

    async function uploadChunk(chunkIndex: number): Promise<void> {
      const start = chunkIndex * MEDIA_CHUNK_BYTES;
      const bytes = await source.readRange(start, Math.min(start + MEDIA_CHUNK_BYTES, source.size));
      await writeDocument(`${path}/chunks/${chunkIndex}`, { ...metadata, base64: fromByteArray(bytes) });
    }

    while (remainingIndexes.length > 0 && !signal?.aborted) {
      await Promise.all(remainingIndexes.splice(0, PARALLEL_UPLOAD_COUNT).map(uploadChunk));
      onProgress?.(1 - remainingIndexes.length / chunkCount);
    }
    if (signal?.aborted) throw new FailureError('cancelled', `The upload of ${path} was aborted`);
    await writeDocument(path, { ...metadata, size: source.size, chunk_count: chunkCount });
  }

  return {
    put: (path, bytes, options = {}) =>
      captureFirebaseResult(() => uploadSource(path, 'readRange' in bytes ? bytes : createByteSource(bytes), options)),

    get: (path) =>
      captureFirebaseResult(async () => {
        const { size } = manifestSchema.parse(await readDocument(path));
        const bytes = new Uint8Array(size);
        for (const chunkIndex of listChunkIndexes(size)) {
          const chunk = await readDocument(`${path}/chunks/${chunkIndex}`);
          bytes.set(toByteArray(chunk.base64), chunkIndex * MEDIA_CHUNK_BYTES);
        }
        return bytes;
      }),

    // Clients remove only images. Deleting every possible chunk also cleans up after an upload that has no manifest.
    remove: (path) =>
      captureFirebaseResult(() => {
        const batch = writeBatch(restFirestore).delete(doc(restFirestore, path));
        for (const chunkIndex of listChunkIndexes(MAX_IMAGE_BYTES)) {
          batch.delete(doc(restFirestore, `${path}/chunks/${chunkIndex}`));
        }
        return applyTimeout(batch.commit(), REQUEST_TIMEOUT_MS);
      }),
  };
}
