import { startBulkImport } from './capture/bulk-import';
import { createRecipeCapture } from './capture/recipe-capture';
import { startHouseholdRoster } from './household/household-roster';
import { startPhotoLibrary } from './media/photo-library';
import { createPantry } from './pantry/pantry';
import { createMealPlan } from './planning/meal-plan';
import { createRecipeCollection } from './recipes/recipe-collection';
import { createRecipeSearch } from './recipes/recipe-search';
import { createListActions } from './shopping/list-actions';
import { createListView } from './shopping/list-view';
import { createMirrorStorage } from './sync/mirror-storage';
import { startSyncEngine } from './sync/sync-engine';
import type { WorkspaceContext } from './workspace-context';

export type Workspace = ReturnType<typeof openWorkspace>;

/** Starts every feature of one household for one signed-in member. */
export function openWorkspace(dependencies: Omit<WorkspaceContext, 'sync'>) {
  const { scope, services, reportFailure } = dependencies;
  const sync = startSyncEngine({ ...services, scope, reportFailure, remote: services.openRemoteDatabase(scope) });
  const context = { ...dependencies, sync };

  const roster = startHouseholdRoster(context);
  const photos = startPhotoLibrary(context);
  const bulkImport = startBulkImport(context);
  const listView = createListView(context);

  return {
    scope,
    sync,
    roster,
    photos,
    bulkImport,
    listView,
    listActions: createListActions(context, listView),
    recipes: createRecipeCollection(context, photos),
    recipeSearch: createRecipeSearch(context),
    capture: createRecipeCapture(context),
    mealPlan: createMealPlan(context),
    pantry: createPantry(context),

    /** Stops all activity and removes the household's data from the device. Unsent changes stay for this account. */
    async close(): Promise<void> {
      roster.stop();
      bulkImport.stop();
      listView.stop();
      await sync.stop();
      await photos.stop();
      await createMirrorStorage(services.storage, scope).removeMirror();
    },
  };
}
