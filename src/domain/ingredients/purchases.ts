import { truncateText } from '@core/text';
import type { Locale } from '@domain/account/locale';
import { hasWordsBeyondLabel, identifyFood, resolveFoodName, TAP_WATER_KEY } from '@domain/foods/identify-food';
import { removeBrand } from '@domain/foods/remove-brand';
import { FOOD_KEYS_BY_PIECE_UNIT } from '@domain/foods/vocabulary/piece-units';

import { scaleQuantity } from './amounts';
import { MAX_INGREDIENT_TEXT_LENGTH, type Ingredient, type Purchase, type Unit } from './ingredient';
import { parseIngredientLine } from './parse-ingredient-line';
import { isKnownFood } from './parser/known-foods';
import type { PhraseTable } from './parser/phrase-table';
import { readMeasure } from './parser/read-measure';
import { joinTokens, tokenizeText } from './parser/tokens';
import { extractUnitFromName } from './steps/unit-in-name';
import { DISTRIBUTIVE_NOTE } from './vocabulary/amount-words';
import { ALTERNATIVE_SEPARATORS, LIST_SEPARATORS, SEASONINGS } from './vocabulary/description-words';
import { CONTAINER_UNITS, EXACT_UNITS, VAGUE_UNITS } from './vocabulary/unit-words';

const MAX_SHARED_ENDING_LENGTH = 24;

function splitName(name: string, separators: PhraseTable<true>): string[] {
  if (!/[ ,&+/]/.test(name)) return [name];
  const tokens = tokenizeText(name);
  const parts: string[] = [];
  let startIndex = 0;
  for (let index = 0; index < tokens.length; index++) {
    const separator = index >= startIndex ? separators.matchPhrase(tokens, index) : null;
    if (!separator) continue;
    parts.push(joinTokens(tokens, startIndex, index));
    startIndex = separator.endIndex;
  }
  return [...parts, joinTokens(tokens, startIndex)].filter((part) => part !== '');
}

/** Splits "Salz und Pfeffer" and "2 Eier + 1 Eigelb", but not "mac and cheese" or "500 g Erbsen und Möhren". */
function splitListedFoods(ingredient: Ingredient): Ingredient[] {
  const { name, quantity, quantity_max, unit, note } = ingredient;
  // Without a quantity a slash lists foods ("Salz/Pfeffer"); with one it offers a choice ("50 g Butter/Margarine").
  const parts = splitName(quantity === null ? name.replace(/\/(?!\d)/g, ',') : name, LIST_SEPARATORS);
  if (parts.length < 2) return [ingredient];
  const listsSeasonings = SEASONINGS.matchPhrase(tokenizeText(name), 0) !== null;
  if (!listsSeasonings && isKnownFood(name)) return [ingredient];

  const foods = parts.map(parseIngredientLine);
  const knownFoodCount = foods.filter((food) => isKnownFood(food.name)).length;
  if (knownFoodCount < 2 || parts.some((part) => part.endsWith('-'))) return [ingredient];

  const appliesToEach = DISTRIBUTIVE_NOTE.test(note ?? '');
  const isTotal = (EXACT_UNITS.has(unit) || CONTAINER_UNITS.has(unit)) && !appliesToEach && !listsSeasonings;
  if (isTotal && foods.every((food, index) => food.name === parts[index])) return [ingredient];

  return foods.map((food, index) => ({
    ...food,
    // The unit makes the last food of "Salz, Pfeffer, Paprika" the spice.
    ...(listsSeasonings && food.quantity === null && { unit: food.unit ?? 'pinch' }),
    ...((index === 0 || appliesToEach) && { quantity, quantity_max, unit }),
    // A note describes the food that it follows: "Salz und Paprika, edelsüß".
    note: index === foods.length - 1 ? (note ?? food.note) : food.note,
  }));
}

/** Lists what `first` may stand for, given the last alternative: "chicken stock" for "chicken or beef stock". */
function listCompletions(first: string, last: string): string[] {
  const characters = [...last.slice(-MAX_SHARED_ENDING_LENGTH)];
  const endings = characters.map((_, index) => characters.slice(index).join(''));
  if (first.endsWith('-')) return endings.map((ending) => first.slice(0, -1) + ending);
  return endings.filter((ending) => ending.startsWith(' ')).map((ending) => first + ending);
}

/** Returns whether `first` is a flavour and no food to buy, as in "raspberry or strawberry sorbet". */
function isFlavour(first: string, last: string): boolean {
  const [lastFlavour = ''] = last.split(' ', 1);
  const isProduce = (name: string) => identifyFood(name).aisle === 'produce';
  const isSameFood = identifyFood(first).key === identifyFood(lastFlavour).key;
  return isProduce(first) && isProduce(lastFlavour) && !isProduce(last) && !isSameFood;
}

/** Returns the first alternative of "Butter oder Margarine" if it is a known food, so that it merges with other lines. */
function selectAlternative(name: string): string {
  const [first, ...others] = splitName(name, ALTERNATIVE_SEPARATORS);
  const last = others.at(-1);
  if (first === undefined || last === undefined) return name;
  if (identifyFood(first).key === TAP_WATER_KEY) return last;
  const standsAlone = isKnownFood(first) && !isFlavour(first, last);
  return listCompletions(first, last).find(isKnownFood) ?? (standsAlone ? first : name);
}

/** Reads the further amount in a note such as "plus 1 tbsp for greasing" or "plus 1 egg yolk". */
function listAdditions({ name, note }: Ingredient): Ingredient[] {
  const additionText = /(?:^|, )(?:plus|\+|zzgl\.) ?([\d¼½¾].*?)(?:, |$)/i.exec(note ?? '')?.[1];
  if (!additionText) return [];
  const addition = parseIngredientLine(additionText);
  if (isKnownFood(addition.name)) return [addition];

  const amount = readMeasure(tokenizeText(additionText), 0)?.amount;
  return amount ? [{ ...amount, name, note }] : [];
}

/** Gives units that mean the same for a food one spelling: "1 Stange Lauch" is 1 leek, and a celery stick a stalk. */
function normalizeUnit(unit: Unit, name: string): Unit | null {
  const { key, aisle } = identifyFood(name);
  if (FOOD_KEYS_BY_PIECE_UNIT[unit]?.includes(key)) return null;
  return unit === 'stick' && aisle === 'produce' ? 'stalk' : unit;
}

/** Returns one ingredient for each food that `ingredient` asks for. */
function splitIntoFoods(ingredient: Ingredient): Ingredient[] {
  return [...splitListedFoods(ingredient), ...listAdditions(ingredient)].map((food) =>
    extractUnitFromName({ ...food, name: selectAlternative(food.name) }),
  );
}

function toPurchase(food: Ingredient, factor: number, locale?: Locale): Purchase {
  const { unit } = food;
  // "Bund Petersilie" is one bunch, but "Prise Salz" is nothing to count.
  const impliesOne = unit !== null && !VAGUE_UNITS.has(unit) && !EXACT_UNITS.has(unit);
  const quantity = scaleQuantity(food.quantity_max ?? food.quantity ?? (impliesOne ? 1 : null), factor);
  const name = resolveFoodName(food, locale);
  return { name, quantity, unit: quantity === null || unit === null ? null : normalizeUnit(unit, name) };
}

/**
 * Returns what one buys for a recipe's `ingredient`, multiplied by `factor`: at least one food, each at the top of its
 * range. Pass the ingredient unscaled, because its name can hold further amounts ("2 Eier + 1 Eigelb").
 */
export function listPurchases(ingredient: Ingredient, factor = 1): Purchase[] {
  return splitIntoFoods({ ...ingredient, name: removeBrand(ingredient.name) }).map((food) => toPurchase(food, factor));
}

/**
 * Returns what one buys for an `item` that a user typed in `locale`. Every word is a request, so a brand stays in the
 * name, and a name that says more than its label on the list ("Bio-Eier") is repeated in the note.
 */
export function listTypedPurchases(item: Ingredient, locale: Locale): (Purchase & Pick<Ingredient, 'note'>)[] {
  return splitIntoFoods(item).map((food) => {
    const note = [hasWordsBeyondLabel(food.name) ? food.name : null, item.note].filter(Boolean).join(', ');
    return { ...toPurchase(food, 1, locale), note: truncateText(note, MAX_INGREDIENT_TEXT_LENGTH) || null };
  });
}
