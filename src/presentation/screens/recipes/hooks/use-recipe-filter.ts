import { useDeferredValue, useMemo, useState } from 'react';

import { hasAllTags, listTags } from '@domain/recipes/tags';
import { useMatchingRecipes } from '@presentation/base/hooks/use-matching-recipes';
import { useRecords } from '@presentation/base/hooks/use-workspace';

export type RecipeFilter = ReturnType<typeof useRecipeFilter>;

export function useRecipeFilter() {
  const allRecipes = useRecords('recipes');
  const [query, setQuery] = useState('');
  const [chosenTagKeys, setChosenTagKeys] = useState<string[]>([]);
  const matchingRecipes = useMatchingRecipes(useDeferredValue(query));

  const tags = useMemo(() => listTags([...allRecipes.values()]), [allRecipes]);
  // A chosen tag can vanish with its last recipe, and must then stop filtering.
  const tagKeys = useMemo(
    () => chosenTagKeys.filter((key) => tags.some((tag) => tag.key === key)),
    [chosenTagKeys, tags],
  );
  const recipes = useMemo(
    () => matchingRecipes?.filter((recipe) => hasAllTags(recipe, tagKeys)),
    [matchingRecipes, tagKeys],
  );

  return {
    /** Undefined while the search index is being built. */
    recipes,
    query,
    tags,
    tagKeys,
    setQuery,
    toggleTag: (key: string) =>
      setChosenTagKeys(tagKeys.includes(key) ? tagKeys.filter((other) => other !== key) : [...tagKeys, key]),
    resetFilter(): void {
      setQuery('');
      setChosenTagKeys([]);
    },
  };
}
