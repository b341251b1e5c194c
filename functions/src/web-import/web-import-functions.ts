import type { Firestore } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { extractWebUrl } from '@domain/capture/source-url';

import type { FetchPolicy } from './fetch-policy';
import { requireMembership } from '../platform/access';
import { defineCallable } from '../platform/define-callable';
import { enforceRateLimit, type RateLimit } from '../platform/rate-limit';

const IMPORT_RATE_LIMIT: RateLimit = { action: 'importWeb', maxCount: 120, windowMs: 60 * 60 * 1000 };

interface WebImportServices {
  firestore: Firestore;
  fetchPolicy: FetchPolicy;
}

export function createWebImportFunctions({ firestore, fetchPolicy }: WebImportServices) {
  return {
    importWeb: defineCallable(
      'importWeb',
      async (request, caller) => {
        const { userId } = await requireMembership(firestore, caller);
        const url = extractWebUrl(request.url);
        if (!url) throw new FailureError('invalid_url', 'url contains no http or https URL');
        await enforceRateLimit(firestore, IMPORT_RATE_LIMIT, userId);

        // Loaded on demand, so that the other functions start without the HTTP client and the HTML parser.
        const { importRecipe } = await import('./import-recipe');
        return importRecipe(url, fetchPolicy);
      },
      // Bounds the number of pages and photos that one instance decodes at a time.
      { memory: '1GiB', concurrency: 8 },
    ),
  };
}
