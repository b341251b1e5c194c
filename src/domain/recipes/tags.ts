import { groupBy } from '@core/collections';
import { cleanText, foldText, truncateText } from '@core/text';

import { RECIPE_LIMITS, type Recipe } from './recipe';

export interface Tag {
  /** Labels that differ only in case, accents or spacing have the same key. */
  key: string;
  label: string;
}

/** Cleans `labels` and keeps the first spelling of each tag. */
export function normalizeTags(labels: readonly string[]): string[] {
  const cleanedLabels = labels.map((label) => truncateText(cleanText(label), RECIPE_LIMITS.tagLength)).filter(Boolean);
  return [...groupBy(cleanedLabels, foldText).values()].map(([label]) => label);
}

/** Returns the household's tags, most used first. Every device picks the same spelling of a tag. */
export function listTags(recipes: readonly Pick<Recipe, 'tags'>[]): Tag[] {
  const labels = recipes.flatMap(({ tags }) => tags).sort();
  return [...groupBy(labels, foldText)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([key, [label]]) => ({ key, label }));
}

export function hasAllTags(recipe: Pick<Recipe, 'tags'>, tagKeys: readonly string[]): boolean {
  return tagKeys.every((key) => recipe.tags.some((label) => foldText(label) === key));
}
