import { z } from 'zod';

import { recipeDraftSchema } from '@domain/recipes/recipe-draft';

export const MAX_SCAN_IMAGE_COUNT = 10;

export const scanCalls = {
  extractScan: {
    request: z.object({ image_paths: z.array(z.string().max(300)).min(1).max(MAX_SCAN_IMAGE_COUNT) }),
    response: z.object({ draft: recipeDraftSchema }),
    timeoutSeconds: 300,
  },
};
