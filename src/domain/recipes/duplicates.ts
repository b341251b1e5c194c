import { foldText } from '@core/text';
import { normalizeSourceUrl } from '@domain/capture/source-url';
import { identifyFood } from '@domain/foods/identify-food';
import { deriveId } from '@domain/server/document-id';

interface ComparableRecipe {
  title: string;
  source_url: string | null;
  ingredients: readonly { name: string }[];
}

/** Hashes the normalized title and the sorted normalized ingredient names. */
export function computeFingerprint({ title, ingredients }: Omit<ComparableRecipe, 'source_url'>): string {
  return deriveId(foldText(title), ...ingredients.map(({ name }) => identifyFood(name).key).sort());
}

/**
 * Two recipes are duplicates when they have a key in common. The fingerprint is computed anew and never read from the
 * stored field, so that recipes saved with an older dictionary still match.
 */
export function listDuplicateKeys(recipe: ComparableRecipe): string[] {
  const url = recipe.source_url && normalizeSourceUrl(recipe.source_url);
  return url ? [computeFingerprint(recipe), url] : [computeFingerprint(recipe)];
}

export function findRecipeByUrl<T extends ComparableRecipe>(recipes: readonly T[], url: string): T | undefined {
  const normalizedUrl = normalizeSourceUrl(url);
  if (!normalizedUrl) return undefined;
  return recipes.find(({ source_url }) => source_url !== null && normalizeSourceUrl(source_url) === normalizedUrl);
}
