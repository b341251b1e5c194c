import { identifyFood } from '@domain/foods/identify-food';

import type { UnitMatch } from './read-measure';
import { readWords, type Tokens } from './tokens';

/** Bounds the dictionary lookups of a line, so that parse time stays linear in its length. */
export const MAX_FOOD_WORD_COUNT = 6;

export function isKnownFood(name: string): boolean {
  return identifyFood(name).isKnown;
}

/**
 * Returns whether the word at `index` is needed to identify the food that it starts, as in "minced beef" and
 * "pound cake", but not in "minced garlic".
 */
export function startsFoodName(tokens: Tokens, index: number): boolean {
  const nameTokens = tokens.slice(index, index + MAX_FOOD_WORD_COUNT);
  const food = identifyFood(readWords(nameTokens, 0));
  return food.isKnown && food.key !== identifyFood(readWords(nameTokens, 1)).key;
}

/** "pot roast" is a food. "Dose Tomaten" names one too, but its can is still the unit. */
export function isUnitPartOfName(tokens: Tokens, { unit, endIndex }: UnitMatch): boolean {
  return unit !== 'can' && unit !== 'jar' && startsFoodName(tokens, endIndex - 1);
}
