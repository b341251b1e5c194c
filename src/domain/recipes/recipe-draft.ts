import { z } from 'zod';

import { AISLES } from '@domain/ingredients/aisle';

import { nutritionSchema } from './recipe';

const draftIngredientSchema = z.object({
  /** One unparsed ingredient line. A heading is never a line: it is the `group` of the lines below it. */
  text: z.string(),
  group: z.string().nullable(),
  aisle: z.enum(AISLES).nullish(),
  /** Set when text recognition may have misread the line. */
  is_doubtful: z.boolean().nullish(),
});
export type DraftIngredient = z.infer<typeof draftIngredientSchema>;

/** The unsaved recipe that every capture path (web, scan, bulk, typing) produces. Unknown values are null or empty. */
export const recipeDraftSchema = z.object({
  title: z.string(),
  servings: z.number().nullable(),
  prep_min: z.number().nullable(),
  cook_min: z.number().nullable(),
  source_url: z.string().nullable(),
  ingredients: z.array(draftIngredientSchema),
  steps: z.array(z.string()),
  notes: z.string().nullable(),
  nutrition: nutritionSchema.nullable(),
  tags: z.array(z.string()),
});
export type RecipeDraft = z.infer<typeof recipeDraftSchema>;

export const EMPTY_DRAFT: RecipeDraft = {
  title: '',
  servings: null,
  prep_min: null,
  cook_min: null,
  source_url: null,
  ingredients: [],
  steps: [],
  notes: null,
  nutrition: null,
  tags: [],
};

/** True when the capture found no title, no ingredients or no steps, so the user has to complete the draft. */
export function isPartialDraft(draft: RecipeDraft): boolean {
  return draft.title === '' || draft.ingredients.length === 0 || draft.steps.length === 0;
}
