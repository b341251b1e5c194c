import { memoize } from '@domain/foods/memoize';

import type { Ingredient, Unit } from '../ingredient';

/** Each pattern matches a unit inside a name. Group 1 is the part of the match that stays. */
const UNIT_PATTERNS: readonly { unit: Unit; pattern: RegExp }[] = [
  { unit: 'clove', pattern: /(garlic) cloves?$/i },
  { unit: 'clove', pattern: /(knoblauch|knobi|knobli)[- ]?zehen?$/i },
  { unit: 'head', pattern: /(garlic|cauliflower|broccoli|cabbage|lettuce) (?:bulb|head)s?$/i },
  { unit: 'head', pattern: /(knoblauch)[- ]?knollen?$/i },
  { unit: 'sprig', pattern: /(\S) sprigs?$/i },
  {
    unit: 'sprig',
    pattern: /(thymian|rosmarin|oregano|salbei|estragon|majoran|dill|basilikum)-?(?:zweige?|stiele?|stängel)$/i,
  },
  { unit: 'stalk', pattern: /(celery|lemon ?grass|rhubarb) (?:stalk|rib)s?$/i },
  { unit: 'stalk', pattern: /^ribs? (?:of )?(celery)/i },
  { unit: 'stalk', pattern: /(lauch|porree|rhabarber|zitronengras)-?(?:stangen?|stängel)$/i },
  { unit: 'sheet', pattern: /(gelatine?)[- ]?(?:sheets?|leaf|leaves|blatt|blätter)$/i },
  { unit: 'stick', pattern: /(celery) sticks?$/i },
  { unit: 'slice', pattern: /(bacon|ham|bread|cheese|prosciutto|pancetta|salami) (?:slice|rasher)s?$/i },
  { unit: 'slice', pattern: /(speck|schinken|brot|toast|käse|baguette|salami)-?scheiben?$/i },
];

/** In "1 Zwiebel, 2 Knoblauchzehen" the unit belongs to the second food. */
const FURTHER_FOOD = /[,+&] ?\d| (?:and|und|plus) /;

const findUnitPattern = memoize((name) => UNIT_PATTERNS.find(({ pattern }) => pattern.test(name)) ?? null);

/** Turns 2 "Knoblauchzehen" into 2 cloves of "Knoblauch", so that it merges with "1 Zehe Knoblauch". */
export function extractUnitFromName(ingredient: Ingredient): Ingredient {
  if (ingredient.unit !== null || ingredient.quantity === null || FURTHER_FOOD.test(ingredient.name)) return ingredient;
  const match = findUnitPattern(ingredient.name);
  return match ? { ...ingredient, unit: match.unit, name: ingredient.name.replace(match.pattern, '$1') } : ingredient;
}
