import type { Ingredient, Unit } from '../ingredient';

/** Each pattern matches a unit inside a name. Group 1 is the part of the match that stays. */
const UNIT_PATTERNS: readonly (readonly [Unit, RegExp])[] = [
  ['clove', /(garlic) cloves?$/i],
  ['clove', /(knoblauch|knobi|knobli)[- ]?zehen?$/i],
  ['head', /(garlic|cauliflower|broccoli|cabbage|lettuce) (?:bulb|head)s?$/i],
  ['head', /(knoblauch)[- ]?knollen?$/i],
  ['sprig', /(\S) sprigs?$/i],
  ['sprig', /(thymian|rosmarin|oregano|salbei|estragon|majoran|dill|basilikum)-?(?:zweige?|stiele?|stängel)$/i],
  ['stalk', /(celery|lemon ?grass|rhubarb) (?:stalk|rib)s?$/i],
  ['stalk', /^ribs? (?:of )?(celery)/i],
  ['stalk', /(lauch|porree|rhabarber|zitronengras)-?(?:stangen?|stängel)$/i],
  ['sheet', /(gelatine?)[- ]?(?:sheets?|leaf|leaves|blatt|blätter)$/i],
  ['stick', /(celery) sticks?$/i],
  ['slice', /(bacon|ham|bread|cheese|prosciutto|pancetta|salami) (?:slice|rasher)s?$/i],
  ['slice', /(speck|schinken|brot|toast|käse|baguette|salami)-?scheiben?$/i],
];

/** In "1 Zwiebel, 2 Knoblauchzehen" the unit belongs to the second food. */
const FURTHER_FOOD = /[,+&] ?\d| (?:and|und|plus) /;

/** Turns 2 "Knoblauchzehen" into 2 cloves of "Knoblauch", so that it merges with "1 Zehe Knoblauch". */
export function extractUnitFromName(ingredient: Ingredient): Ingredient {
  if (ingredient.unit !== null || ingredient.quantity === null || FURTHER_FOOD.test(ingredient.name)) return ingredient;
  for (const [unit, pattern] of UNIT_PATTERNS) {
    if (pattern.test(ingredient.name)) return { ...ingredient, unit, name: ingredient.name.replace(pattern, '$1') };
  }
  return ingredient;
}
