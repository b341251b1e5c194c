import type { Aisle } from '@domain/ingredients/aisle';

import { findEntry } from './find-entry';
import { matchFood } from './match-food';
import { splitPhrases } from './modifiers';
import { isNeutralWord } from './vocabulary/neutral-words';

export { resolveFoodName } from './resolve-food-name';

export const TAP_WATER_KEY = 'tap_water';

export interface FoodIdentity {
  /** The normalized name: two names with the same key are the same product. */
  key: string;
  aisle: Aisle | null;
  /** Whether `key` is a key of the dictionary, and so has labels. */
  isKnown: boolean;
}

/** Identifies the food that `name` denotes, in German or English. An unknown food may still have an aisle. */
export function identifyFood(name: string): FoodIdentity {
  const { key, aisle, food } = matchFood(name);
  return { key, aisle, isKnown: food !== undefined };
}

/** Returns whether the label of the known food `name` leaves out one of its words, as "Eier" does for "Bio-Eier". */
export function hasWordsBeyondLabel(name: string): boolean {
  const words = splitPhrases(name);
  return identifyFood(name).isKnown && words.some(isNeutralWord) && !findEntry(words);
}
