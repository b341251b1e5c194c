import { identifyFood } from '@domain/foods/identify-food';

import type { UnitMatch } from './read-measure';
import { joinTokens, type Tokens } from './tokens';
import { ALTERNATIVE_SEPARATORS, LIST_SEPARATORS, NOTE_OPENERS } from '../vocabulary/description-words';

/** Bounds the dictionary lookups of a line, so that parse time stays linear in its length. */
const MAX_FOOD_WORD_COUNT = 6;

const NAME_TERMINATORS = [NOTE_OPENERS, LIST_SEPARATORS, ALTERNATIVE_SEPARATORS];

export function isKnownFood(name: string): boolean {
  return identifyFood(name).isKnown;
}

/** Returns the words from `startIndex` that can be the name of one food: "minced beef" in "minced beef or lamb". */
export function readFoodWords(tokens: Tokens, startIndex: number): Tokens {
  const words = tokens.slice(startIndex, startIndex + MAX_FOOD_WORD_COUNT);
  const endIndex = words.findIndex(
    ({ kind }, index) => kind !== 'word' || NAME_TERMINATORS.some((table) => table.matchPhrase(words, index)),
  );
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

/**
 * Returns whether the word at `index` is needed to identify the food that it starts, as in "minced beef" and
 * "pound cake", but not in "minced garlic".
 */
export function startsFoodName(tokens: Tokens, index: number): boolean {
  const words = readFoodWords(tokens, index);
  const food = identifyFood(joinTokens(words));
  return food.isKnown && food.key !== identifyFood(joinTokens(words, 1)).key;
}

/** "pot roast" is a food. "Dose Tomaten" names one too, but its can is still the unit. */
export function isUnitPartOfName(tokens: Tokens, { unit, endIndex }: UnitMatch): boolean {
  return unit !== 'can' && unit !== 'jar' && startsFoodName(tokens, endIndex - 1);
}
