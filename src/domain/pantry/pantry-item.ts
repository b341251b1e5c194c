import { z } from 'zod';

import { ingredientNameSchema, quantitySchema, unitSchema } from '@domain/ingredients/ingredient';

/** The fields of `households/{id}/pantry_items/{id}`. The aisle is resolved from `name`, as on the shopping list. */
export const pantryItemFieldsSchema = z.object({
  name: ingredientNameSchema,
  quantity: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
  in_stock: z.boolean(),
  deleted: z.boolean().default(false),
});
export type PantryItem = z.infer<typeof pantryItemFieldsSchema> & { id: string };
