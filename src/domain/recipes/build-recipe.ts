import { cleanText, truncateText } from '@core/text';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { computeFingerprint } from './duplicates';
import { RECIPE_LIMITS, type RecipeFields, type RecipeIngredient, type SourceKind } from './recipe';
import type { DraftIngredient, RecipeDraft } from './recipe-draft';
import { normalizeTags } from './tags';

/** Used when a source gives no servings. Quantities stay as written at this count. */
export const DEFAULT_SERVINGS = 4;

export function buildIngredient({ text, group, aisle }: DraftIngredient): RecipeIngredient {
  return { text, group, aisle: aisle ?? null, ...parseIngredientLine(text) };
}

/** A recipe needs a title and at least one ingredient or step. */
export function hasRequiredContent(draft: RecipeDraft): boolean {
  return cleanText(draft.title) !== '' && draft.ingredients.length + draft.steps.length > 0;
}

/**
 * Converts a draft to recipe fields without a photo. The title and the tags are shortened to their limits. Content is
 * never cut, so validate the result with `recipeFieldsSchema`.
 */
export function buildRecipeFields(draft: RecipeDraft, sourceKind: SourceKind): RecipeFields {
  const title = truncateText(cleanText(draft.title), RECIPE_LIMITS.titleLength);
  const ingredients = draft.ingredients.map(buildIngredient);
  return {
    ...draft,
    title,
    ingredients,
    servings: draft.servings ?? DEFAULT_SERVINGS,
    tags: normalizeTags(draft.tags).slice(0, RECIPE_LIMITS.tagCount),
    photo_path: null,
    source_kind: sourceKind,
    fingerprint: computeFingerprint({ title, ingredients }),
    deleted: false,
  };
}
