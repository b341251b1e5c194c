import { z } from 'zod';

import { servingsSchema } from '@domain/recipes/recipe';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner'] as const;

/** The fields of `households/{id}/plan_entries/{id}`. */
export const planEntryFieldsSchema = z.object({
  /** A local calendar day as YYYY-MM-DD. */
  date: z.iso.date(),
  slot: z.enum(MEAL_SLOTS),
  recipe_id: z.string(),
  servings: servingsSchema,
  cooked: z.boolean(),
  /** How many times "Shop for this week" has added shares for this entry. It is part of the shares' ids. */
  shopping_round_count: z.number().int().min(0).default(0),
  deleted: z.boolean().default(false),
});
export type PlanEntry = z.infer<typeof planEntryFieldsSchema> & { id: string };
