import type { Locale } from '@domain/account/locale';
import { getFoodLabel } from '@domain/foods/food-labels';
import { identifyFood } from '@domain/foods/identify-food';
import type { Amount, Purchase } from '@domain/ingredients/ingredient';

function getLabelForm({ quantity, unit }: Amount) {
  if (quantity === null || unit !== null) return 'bulk';
  return quantity > 1 ? 'plural' : 'singular';
}

/** Names a known food in `locale`, and any other as it was written. */
export function getPurchaseLabel(purchase: Purchase, locale: Locale): string {
  return getFoodLabel(identifyFood(purchase.name).key, locale, getLabelForm(purchase)) ?? purchase.name;
}
