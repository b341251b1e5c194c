import type { Firestore } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { MAX_IMAGE_BYTES, parseMediaPath } from '@domain/media/media-path';

import type { PageRecognizer } from './page-recognizer';
import { scanRecipe } from './scan-recipe';
import { openMedia, removeMedia } from '../media/server-media';
import { requireMembership } from '../platform/access';
import { defineCallable } from '../platform/define-callable';
import { enforceRateLimit, type RateLimit } from '../platform/rate-limit';

export const SCAN_RATE_LIMIT: RateLimit = { action: 'extractScan', maxCount: 60, windowMs: 60 * 60 * 1000 };

interface ScanServices {
  firestore: Firestore;
  pageRecognizer: PageRecognizer;
}

function requireOwnScanPath(path: string, householdId: string): void {
  const address = parseMediaPath(path);
  if (address?.kind !== 'scan' || address.householdId !== householdId) {
    throw new FailureError('forbidden', `${path} is not a scan image of household ${householdId}`);
  }
}

async function loadImage(firestore: Firestore, path: string): Promise<Uint8Array> {
  const source = await openMedia(firestore, path);
  if (source.size > MAX_IMAGE_BYTES) {
    throw new FailureError('image_too_large', `${path} has ${source.size} bytes; the limit is ${MAX_IMAGE_BYTES}`);
  }
  return source.readRange(0, source.size);
}

export function createScanFunctions({ firestore, pageRecognizer }: ScanServices) {
  const extractScan = defineCallable(
    'extractScan',
    async ({ image_paths: imagePaths }, caller) => {
      const { userId, householdId } = await requireMembership(firestore, caller);
      for (const path of imagePaths) requireOwnScanPath(path, householdId);

      try {
        await enforceRateLimit(firestore, SCAN_RATE_LIMIT, userId);
        const images = await Promise.all(imagePaths.map((path) => loadImage(firestore, path)));
        return { draft: await scanRecipe(pageRecognizer, images) };
      } finally {
        // A failed removal must not replace the outcome: the TTL policy deletes what remains.
        await Promise.allSettled(imagePaths.map((path) => removeMedia(firestore, path)));
      }
    },
    { memory: '2GiB', cpu: 2, concurrency: 1 },
  );

  return { extractScan };
}
