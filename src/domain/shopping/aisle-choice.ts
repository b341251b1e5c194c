import { z } from 'zod';

import { AISLES } from '@domain/ingredients/aisle';
import { ingredientNameSchema } from '@domain/ingredients/ingredient';

/** The fields of `households/{id}/aisle_choices/{id}`: the aisle that the household chose for a food. */
export const aisleChoiceFieldsSchema = z.object({
  name: ingredientNameSchema,
  aisle: z.enum(AISLES),
  deleted: z.boolean().default(false),
});
