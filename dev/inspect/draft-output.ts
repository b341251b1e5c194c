import type { RecipeDraft } from '@domain/recipes/recipe-draft';

/** Returns `draft` as `npm run inspect` prints it: ingredients are plain lines, and their headings are listed apart. */
export function toDraftOutput({ ingredients, ...fields }: RecipeDraft) {
  return {
    ...fields,
    ingredients: ingredients.map(({ text }) => text),
    groups: [...new Set(ingredients.flatMap(({ group }) => group ?? []))],
  };
}
