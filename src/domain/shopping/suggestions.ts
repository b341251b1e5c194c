import { groupBy } from '@core/collections';
import { cleanText, foldText } from '@core/text';
import type { Locale } from '@domain/account/locale';
import { suggestFoods } from '@domain/foods/food-labels';
import { identifyFood } from '@domain/foods/identify-food';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { getPurchaseLabel } from './purchase-label';

const SUGGESTION_COUNT = 8;
const MAX_COMPLETED_TEXT_LENGTH = 60;

export interface Suggestion {
  label: string;
  /** The typed text with its name completed: "2 Pck. Van" gives "2 Pck. Vanillezucker". */
  line: string;
}

/** Returns the distinct foods of `names`, most frequent first, labelled in `locale`. */
export function rankPastItems(names: readonly string[], locale: Locale): string[] {
  return [...groupBy(names, (name) => identifyFood(name).key).values()]
    .sort((first, second) => second.length - first.length)
    .map(([name]) => getPurchaseLabel({ name, quantity: null, unit: null }, locale));
}

/** Completes the name at the end of `typedText` from the household's past items, then from the dictionary. */
export function suggestItems(typedText: string, pastItems: readonly string[], locale: Locale): Suggestion[] {
  const text = cleanText(typedText);
  if (text === '' || text.length > MAX_COMPLETED_TEXT_LENGTH) return [];
  const { name } = parseIngredientLine(text);
  if (!text.endsWith(name)) return [];

  const wordPrefix = ` ${foldText(name)}`;
  const labels = [
    ...pastItems.filter((label) => ` ${foldText(label)}`.includes(wordPrefix)),
    ...suggestFoods(name, locale, SUGGESTION_COUNT),
  ];
  return [...groupBy(labels, (label) => identifyFood(label).key).values()]
    .slice(0, SUGGESTION_COUNT)
    .map(([label]) => ({ label, line: text.slice(0, -name.length) + label }));
}
