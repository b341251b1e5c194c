import { resolveFoodName } from '@domain/foods/identify-food';

import type { Ingredient, Purchase } from './ingredient';

export function listPurchases(ingredient: Ingredient): Purchase[] {
  const { quantity, quantity_max, unit } = ingredient;
  return [{ name: resolveFoodName(ingredient), quantity: quantity_max ?? quantity, unit }];
}
