import type { Result } from '@core/result';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { buildStockEdit } from '@domain/pantry/pantry-stock';
import { buildTypedShare, parseTypedShares } from '@domain/shopping/new-shares';
import type { NewShareFields } from '@domain/shopping/share';
import { buildShareEdit } from '@domain/shopping/share-edits';

import type { WorkspaceContext } from '../workspace-context';

export function createPantry({ sync, services, preferences }: WorkspaceContext) {
  return {
    /** Puts each line of `text` in stock. */
    addTypedItems(text: string): Result<NewShareFields[]> {
      const purchases = parseTypedShares(text, preferences.store.getState().locale);
      if (purchases.ok) {
        const items = [...sync.getRecords().pantry_items.values()];
        void sync.applyEdits(purchases.value.map((purchase) => buildStockEdit(items, purchase)));
      }
      return purchases;
    },

    editItem: (id: string, fields: Partial<Omit<PantryItem, 'id'>>) =>
      sync.applyEdits([{ collection: 'pantry_items', id, fields }]),

    addToShoppingList: (item: PantryItem) =>
      sync.applyEdits([buildShareEdit(services.createId(), buildTypedShare(item))]),
  };
}
