import { z } from 'zod';

import { AISLES } from '@domain/ingredients/aisle';
import { ingredientNameSchema, quantitySchema, unitSchema } from '@domain/ingredients/ingredient';
import { RECIPE_LIMITS, servingsSchema } from '@domain/recipes/recipe';

const shareSourceSchema = z.object({
  recipe_id: z.string(),
  recipe_title: z.string().max(RECIPE_LIMITS.titleLength),
  servings: servingsSchema,
  /** Equal on all shares of one addition of the recipe, so that its servings count once. */
  addition_id: z.string(),
  plan_entry_id: z.string().nullable(),
});
export type ShareSource = z.infer<typeof shareSourceSchema>;

/**
 * The fields of `households/{id}/shopping_shares/{id}`: one source's need for one food in one unit group.
 * The document also holds one field `mark_<uid>` per member: true (checked), false (unchecked) or null (withdrawn).
 */
export const shareFieldsSchema = z.object({
  name: ingredientNameSchema,
  quantity: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
  /** The fallback for a food that neither the household's choices nor the dictionary know. */
  aisle: z.enum(AISLES),
  /** Null for a typed item. */
  source: shareSourceSchema.nullable(),
  in_pantry: z.boolean(),
  // A new share omits these two fields, so creating it again on another device cannot reset them.
  cleared: z.boolean().default(false),
  deleted: z.boolean().default(false),
});
export type ShareFields = z.infer<typeof shareFieldsSchema>;
