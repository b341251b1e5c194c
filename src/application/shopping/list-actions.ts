import { createSuccess, type Result } from '@core/result';
import type { Aisle } from '@domain/ingredients/aisle';
import type { Amount } from '@domain/ingredients/ingredient';
import { indexPantryStock } from '@domain/pantry/pantry-stock';
import { buildAisleChoiceEdit } from '@domain/shopping/aisle-choice';
import { buildRecipeShares, parseTypedShares, type ShoppableRecipe } from '@domain/shopping/new-shares';
import type { NewShareFields, Share } from '@domain/shopping/share';
import { buildAmountEdit, buildCheckEdits, buildShareEdit, buildUncheckEdits } from '@domain/shopping/share-edits';
import type { ShoppingRow } from '@domain/shopping/shopping-row';
import type { DocumentEdit } from '@domain/sync/collections';

import type { WorkspaceContext } from '../workspace-context';
import type { ListView } from './list-view';

export type UndoAction = () => void;

export interface AdditionSummary {
  addedShareCount: number;
  hasOmittedWater: boolean;
}

/** Every action takes effect at once and covers only the shares that the user saw. The engine reports failed writes. */
export function createListActions({ scope, services, sync, preferences }: WorkspaceContext, listView: ListView) {
  const { createId } = services;
  const getRows = () => listView.store.getState().rows;

  /** The user expects their own additions and removals to rearrange the list. */
  function applyStructuralEdits(edits: DocumentEdit[]): Promise<Result> {
    listView.releaseLayout();
    return sync.applyEdits(edits);
  }

  function addShares(shares: NewShareFields[]): Promise<Result> {
    return applyStructuralEdits(shares.map((fields) => buildShareEdit(createId(), fields)));
  }

  function hideShares(shares: readonly Share[], flag: 'cleared' | 'deleted'): UndoAction {
    const setFlag = (value: boolean) =>
      applyStructuralEdits(shares.map(({ id }) => buildShareEdit(id, { [flag]: value })));
    void setFlag(true);
    return () => void setFlag(false);
  }

  return {
    /** Returns the member whose check of a moment ago keeps the row checked, if that defeats an uncheck. */
    toggleRow(row: ShoppingRow): string | null {
      listView.pinLayout();
      const buildEdits = row.isChecked ? buildUncheckEdits : buildCheckEdits;
      void sync.applyEdits(buildEdits(row.shares, scope.userId));
      return row.isChecked ? (getRows().find(({ key }) => key === row.key)?.checkedBy ?? null) : null;
    },

    async addRecipe(recipe: ShoppableRecipe, servings: number): Promise<Result<AdditionSummary>> {
      const stock = indexPantryStock(sync.getRecords().pantry_items.values());
      const addition = { servings, addition_id: createId(), plan_entry_id: null };
      const { shares, hasOmittedWater } = buildRecipeShares(recipe, addition, stock);
      const result = await addShares(shares);
      return result.ok ? createSuccess({ addedShareCount: shares.length, hasOmittedWater }) : result;
    },

    addTypedItems(text: string): Result<NewShareFields[]> {
      const shares = parseTypedShares(text, preferences.store.getState().locale);
      if (shares.ok) void addShares(shares.value);
      return shares;
    },

    setShareAmount(shareId: string, amount: Amount): void {
      const share = sync.getRecords().shopping_shares.get(shareId);
      if (share) void applyStructuralEdits([buildAmountEdit(share, amount, createId())]);
    },

    setAisle: (name: string, aisle: Aisle) => applyStructuralEdits([buildAisleChoiceEdit(name, aisle)]),
    deleteShares: (shares: readonly Share[]) => hideShares(shares, 'deleted'),

    removeRecipe(recipeId: string): UndoAction {
      const shares = getRows().flatMap((row) => row.shares);
      return hideShares(
        shares.filter((share) => share.source?.recipe_id === recipeId),
        'deleted',
      );
    },

    clearCheckedRows(): UndoAction {
      const checkedRows = getRows().filter((row) => row.isChecked);
      return hideShares(
        checkedRows.flatMap((row) => row.shares),
        'cleared',
      );
    },
  };
}
