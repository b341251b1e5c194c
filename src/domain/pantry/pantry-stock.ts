import { identifyFood } from '@domain/foods/identify-food';
import { getUnitGroup } from '@domain/ingredients/amounts';
import type { Amount, Purchase } from '@domain/ingredients/ingredient';
import { deriveId } from '@domain/server/document-id';
import { subtractAmounts } from '@domain/shopping/amount-difference';
import type { DocumentEdit } from '@domain/sync/collections';

import type { PantryItem } from './pantry-item';

/** The in-stock pantry items by food key. */
export type PantryStock = ReadonlyMap<string, PantryItem>;

export function indexPantryStock(items: Iterable<PantryItem>): PantryStock {
  return new Map([...items].filter((item) => item.in_stock).map((item) => [identifyFood(item.name).key, item]));
}

/** Returns the stocked amount when it is comparable with `purchase` and smaller. */
export function findInsufficientStock(stock: PantryStock, purchase: Purchase): Amount | null {
  const item = stock.get(identifyFood(purchase.name).key);
  if (!item || item.quantity === null || getUnitGroup(item.unit) !== getUnitGroup(purchase.unit)) return null;
  return subtractAmounts(purchase, [item]) ? { quantity: item.quantity, unit: item.unit } : null;
}

/** Puts `purchase` in stock. A food has one item, also when two members add it offline, because the id is derived. */
export function buildStockEdit(items: Iterable<PantryItem>, { name, quantity, unit }: Purchase): DocumentEdit {
  const foodKey = identifyFood(name).key;
  const existingItem = [...items].find((item) => identifyFood(item.name).key === foodKey);
  const keepsAmount = existingItem && quantity === null;
  return {
    collection: 'pantry_items',
    id: existingItem?.id ?? deriveId(foodKey),
    fields: keepsAmount ? { in_stock: true } : { name, quantity, unit, in_stock: true, deleted: false },
  };
}
