import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { sortByText } from '@core/text';
import type { Recipe } from '@domain/recipes/recipe';

import { useRecords, useWorkspace } from './use-workspace';

/** Returns the recipes that match `query`, by title. The result is null while the search index is being built. */
export function useMatchingRecipes(query: string): Recipe[] | null {
  const { recipeSearch } = useWorkspace();
  const recipes = useRecords('recipes');
  const findRecipeIds = useStore(recipeSearch.store, (state) => state.findRecipeIds);
  const sortedRecipes = useMemo(() => sortByText(recipes.values(), (recipe) => recipe.title), [recipes]);
  const hasQuery = query.trim() !== '';

  useEffect(() => {
    if (hasQuery) void recipeSearch.prepareIndex();
  }, [hasQuery, recipeSearch]);

  return useMemo(() => {
    if (!hasQuery) return sortedRecipes;
    if (!findRecipeIds) return null;
    const recipeIds = findRecipeIds(query);
    return sortedRecipes.filter((recipe) => recipeIds.has(recipe.id));
  }, [findRecipeIds, hasQuery, query, sortedRecipes]);
}
