import type { Result } from '@core/result';
import { identifyFood } from '@domain/foods/identify-food';
import type { PantryItem } from '@domain/pantry/pantry-item';
import { buildStockEdit } from '@domain/pantry/pantry-stock';
import { isShareVisible } from '@domain/shopping/check-state';
import { buildTypedShare, parseTypedShares } from '@domain/shopping/new-shares';
import type { NewShareFields } from '@domain/shopping/share';
import { buildShareEdit } from '@domain/shopping/share-edits';
import type { DocumentEdit } from '@domain/sync/collections';

import type { WorkspaceContext } from '../workspace-context';

export function createPantry({ sync, services, preferences }: WorkspaceContext) {
  /** The list must stop saying "in pantry" for a food that has run out. */
  function buildReopenEdits(item: PantryItem): DocumentEdit[] {
    const foodKey = identifyFood(item.name).key;
    return [...sync.getRecords().shopping_shares.values()]
      .filter((share) => share.in_pantry && isShareVisible(share) && identifyFood(share.name).key === foodKey)
      .map((share) => buildShareEdit(share.id, { in_pantry: false }));
  }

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

    editItem: (id: string, fields: Partial<Pick<PantryItem, 'quantity' | 'unit' | 'deleted'>>) =>
      sync.applyEdits([{ collection: 'pantry_items', id, fields }]),

    setInStock(item: PantryItem, isInStock: boolean): Promise<Result> {
      const itemEdit: DocumentEdit = { collection: 'pantry_items', id: item.id, fields: { in_stock: isInStock } };
      return sync.applyEdits(isInStock ? [itemEdit] : [itemEdit, ...buildReopenEdits(item)]);
    },

    addToShoppingList: (item: PantryItem) =>
      sync.applyEdits([buildShareEdit(services.createId(), buildTypedShare(item))]),
  };
}
