import { createStore } from 'zustand/vanilla';

import { yieldToEventLoop } from '@core/async';
import type { Recipe } from '@domain/recipes/recipe';
import { createRecipeSearchIndex } from '@domain/search/recipe-search-index';

import type { WorkspaceContext } from '../workspace-context';

const SLICE_DURATION_MS = 12;

interface SearchState {
  /** Null until the index is first complete. It is replaced whenever the index changes. */
  findRecipeIds: ((query: string) => ReadonlySet<string>) | null;
}

/** Builds the search index in slices when it is first needed, and then updates it recipe by recipe. */
export function createRecipeSearch({ sync, services: { deviceClock } }: WorkspaceContext) {
  const store = createStore<SearchState>(() => ({ findRecipeIds: null }));
  const index = createRecipeSearchIndex();
  let indexedRecipes: ReadonlyMap<string, Recipe> = new Map();
  let updates: Promise<void> | null = null;

  async function updateIndex(): Promise<void> {
    const { recipes } = sync.getRecords();
    if (recipes === indexedRecipes) return;
    for (const id of indexedRecipes.keys()) if (!recipes.has(id)) index.removeRecipe(id);

    let sliceStart = deviceClock.getMonotonicTime();
    for (const recipe of recipes.values()) {
      if (indexedRecipes.get(recipe.id) === recipe) continue;
      index.indexRecipe(recipe);
      if (deviceClock.getMonotonicTime() - sliceStart < SLICE_DURATION_MS) continue;
      await yieldToEventLoop();
      sliceStart = deviceClock.getMonotonicTime();
    }
    indexedRecipes = recipes;
    store.setState({ findRecipeIds: (query) => index.findRecipeIds(query) });
  }

  sync.data.subscribe(({ records }, previous) => {
    if (updates && records.recipes !== previous.records.recipes) updates = updates.then(updateIndex);
  });

  return {
    store,
    prepareIndex(): Promise<void> {
      updates ??= updateIndex();
      return updates;
    },
  };
}
