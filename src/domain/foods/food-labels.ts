import { foldText } from '@core/text';
import type { Locale } from '@domain/account/locale';

import { findFoodByKey, getLabel, listFoods, listNames, type Food, type NameForm } from './dictionary';
import { toTerm } from './normalize-name';

interface Suggestion {
  text: string;
  rank: number;
}

/** Per locale, the search text of each food's names, in the order of `listFoods` and `listNames`. */
const searchTexts: Partial<Record<Locale, string[]>> = {};

/** Folds `text` and puts a space before each word, so that a word prefix is a substring that starts with a space. */
function toSearchText(text: string): string {
  return toTerm(` ${foldText(text)}`.replace(/[/-]/g, ' ').replace(/[()[\]'’]/g, ''));
}

function listSearchTexts(locale: Locale): string[] {
  const listColumns = () => listFoods().map((food) => food.columns[locale]);
  return (searchTexts[locale] ??= toSearchText(listColumns().join('; ')).split(';'));
}

/** Suggests the first name of `food` that matches. Everyday foods rank first, then labels, then first words. */
function toSuggestion(food: Food, locale: Locale, searchText: string, query: string): Suggestion[] {
  const nameTexts = searchText.split(/,(?= )/);
  const nameIndex = nameTexts.findIndex((nameText) => nameText.includes(query));
  const name = listNames(food, locale)[nameIndex];
  if (!name) return [];
  const rank =
    (food.isEveryday ? 0 : 4) + (nameIndex === 0 ? 0 : 2) + (nameTexts[nameIndex]?.startsWith(query) ? 0 : 1);
  return [{ text: name.bulk, rank }];
}

/**
 * Returns the label of the food `key`, or null if the dictionary has no such key. The 'bulk' form stands beside a
 * weight or without an amount: "500 g Kartoffeln", but "500 g Brot".
 */
export function getFoodLabel(key: string, locale: Locale, form: NameForm): string | null {
  const food = findFoodByKey(key);
  return food ? getLabel(food, locale)[form] : null;
}

/** Returns up to `limit` names in `locale`, one per food, in which a word starts with `prefix`. */
export function suggestFoods(prefix: string, locale: Locale, limit: number): string[] {
  const query = toSearchText(prefix);
  if (query.trim() === '') return [];
  const texts = listSearchTexts(locale);
  return listFoods()
    .flatMap((food, index) => (texts[index]?.includes(query) ? toSuggestion(food, locale, texts[index], query) : []))
    .sort((first, second) => first.rank - second.rank || first.text.length - second.text.length)
    .slice(0, limit)
    .map(({ text }) => text);
}
