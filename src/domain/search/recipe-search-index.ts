import Fuse from 'fuse.js';

import { foldText } from '@core/text';
import { identifyFood } from '@domain/foods/identify-food';
import type { Recipe } from '@domain/recipes/recipe';

/** Words are grouped by this many first letters, so that a query scans one small group. */
const BUCKET_PREFIX_LENGTH = 3;
const FUSE_OPTIONS = { useExtendedSearch: true, isCaseSensitive: true, shouldSort: false };

export type SearchableRecipe = Pick<Recipe, 'id' | 'title' | 'steps' | 'tags'> & {
  ingredients: readonly { name: string }[];
};

function splitWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The colon keeps a food's term apart from every word. */
function getFoodTerm(name: string): string {
  return `food:${identifyFood(name).key}`;
}

/** An inverted index over titles, ingredient names, steps and tags. It matches word prefixes and is never fuzzy. */
export function createRecipeSearchIndex() {
  /** A term is a word, a prefix of up to `BUCKET_PREFIX_LENGTH` letters, or a food. */
  const recipeIdsByTerm = new Map<string, Set<string>>();
  const termsByRecipeId = new Map<string, Set<string>>();
  const wordBuckets = new Map<string, Fuse<string>>();
  const knownWords = new Set<string>();

  function registerWord(word: string): void {
    if (word.length <= BUCKET_PREFIX_LENGTH || knownWords.has(word)) return;
    knownWords.add(word);
    const prefix = word.slice(0, BUCKET_PREFIX_LENGTH);
    const bucket = wordBuckets.get(prefix) ?? new Fuse<string>([], FUSE_OPTIONS);
    bucket.add(word);
    wordBuckets.set(prefix, bucket);
  }

  function removeRecipe(recipeId: string): void {
    termsByRecipeId.get(recipeId)?.forEach((term) => recipeIdsByTerm.get(term)?.delete(recipeId));
    termsByRecipeId.delete(recipeId);
  }

  function findByPrefix(prefix: string): ReadonlySet<string> {
    if (prefix.length <= BUCKET_PREFIX_LENGTH) return recipeIdsByTerm.get(prefix) ?? new Set();
    const recipeIds = new Set<string>();
    for (const { item: word } of wordBuckets.get(prefix.slice(0, BUCKET_PREFIX_LENGTH))?.search(`^${prefix}`) ?? []) {
      recipeIdsByTerm.get(word)?.forEach((recipeId) => recipeIds.add(recipeId));
    }
    return recipeIds;
  }

  return {
    removeRecipe,

    indexRecipe({ id, title, ingredients, steps, tags }: SearchableRecipe): void {
      removeRecipe(id);
      const names = ingredients.map((ingredient) => ingredient.name);
      const terms = new Set(names.map(getFoodTerm));
      for (const word of new Set(splitWords([title, ...names, ...steps, ...tags].join(' ')))) {
        registerWord(word);
        terms.add(word);
        for (let length = 1; length <= BUCKET_PREFIX_LENGTH; length++) terms.add(word.slice(0, length));
      }

      termsByRecipeId.set(id, terms);
      for (const term of terms) recipeIdsByTerm.set(term, (recipeIdsByTerm.get(term) ?? new Set<string>()).add(id));
    },

    /**
     * Returns the recipes that match every word of `query`, and those with the food that `query` names under another
     * name ("zucchini" finds "courgettes").
     */
    findRecipeIds(query: string): ReadonlySet<string> {
      const matches = splitWords(query).map(findByPrefix);
      const [smallestMatch, ...otherMatches] = matches.sort((first, second) => first.size - second.size);
      if (!smallestMatch) return new Set();

      const recipeIds = new Set(recipeIdsByTerm.get(getFoodTerm(query)));
      for (const recipeId of smallestMatch) {
        if (otherMatches.every((match) => match.has(recipeId))) recipeIds.add(recipeId);
      }
      return recipeIds;
    },
  };
}
