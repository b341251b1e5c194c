import { LOCALES, type Locale } from '@domain/account/locale';
import { identifyFood } from '@domain/foods/identify-food';

import { formatAmount } from '../format-amount';
import type { Ingredient, Unit } from '../ingredient';
import { NO_AMOUNT } from '../parser/line-state';

const CAPACITY_UNITS: ReadonlySet<Unit | null> = new Set<Unit>(['ml', 'l', 'quart', 'gallon']);

const CONTAINER_NOUNS: Record<Locale, RegExp> = {
  de: /(?:beutel|tüten?|sack|säcke|eimer|becher|gläser|dosen?)$/i,
  en: /(?:bag|liner|sack|bucket|cup|jar|container)s?$/i,
};

/** Moves the volume of an empty container to the note, because "Müllbeutel 60 l" is a size and not an amount. */
export function extractCapacity(ingredient: Ingredient): Ingredient {
  const { name, unit, note } = ingredient;
  if (!CAPACITY_UNITS.has(unit)) return ingredient;
  const locale = LOCALES.find((candidate) => CONTAINER_NOUNS[candidate].test(name));
  if (!locale || (identifyFood(name).aisle ?? 'household') !== 'household') return ingredient;

  const capacity = formatAmount(ingredient, locale);
  return { ...NO_AMOUNT, name, note: note ? `${capacity}, ${note}` : capacity };
}
