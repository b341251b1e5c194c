import { z } from 'zod';

import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import { recipeDraftSchema } from '@domain/recipes/recipe-draft';

export const webImportCalls = {
  importWeb: {
    request: z.object({ url: z.string().max(RECIPE_LIMITS.urlLength) }),
    /** The photo is a JPEG. It is stored only when the user saves the recipe, so a discarded draft leaves nothing. */
    response: z.object({ draft: recipeDraftSchema, photo_base64: z.string().nullable() }),
  },
};
