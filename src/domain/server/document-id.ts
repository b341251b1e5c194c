import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

/** An id that is safe to use as one segment of a Firestore path. */
export const documentIdSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Returns a 128-bit hash of `parts` in hex, so that independent writers derive the same id from the same input. */
export function deriveId(...parts: (string | number)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts)))).slice(0, 32);
}
