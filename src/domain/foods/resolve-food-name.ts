import type { Locale } from '@domain/account/locale';
import type { Aisle } from '@domain/ingredients/aisle';
import { MAX_INGREDIENT_TEXT_LENGTH, type Ingredient, type Unit } from '@domain/ingredients/ingredient';

import { findFoodByKey, getLabel, isPartOfAnyTerm, type Food } from './dictionary';
import { splitOffPart } from './find-head';
import { findKnownFood, matchFood } from './match-food';
import { memoize } from './memoize';
import { isModifier, splitPhrases } from './modifiers';
import { inflectAdjective, splitWords, toTerm } from './normalize-name';
import { findAlternativeReading, SEASONING_MEASURES, type Measure } from './vocabulary/ambiguous-names';
import { findFoodInForm, findForm, getStatedForm } from './vocabulary/forms';
import { isNeutralInAisle } from './vocabulary/neutral-words';

/** `quantity` tells "1 pepper" from "pepper". */
type FoodLine = Pick<Ingredient, 'name' | 'unit' | 'note'> & Partial<Pick<Ingredient, 'quantity'>>;

const MAX_NOTE_PART_COUNT = 6;

const RESTRICTION = /^(?:vegan|vegetarisch|vegetarian|(?:\w+[ -]free|\w+frei)|type? ?\d+)(?:e[rs]?)?$/i;
const POSTPOSED_VARIETY = /^(?:\d|typ|(?:in|im|mit|vom) )/i;
const ALTERNATIVES_NOTE = /\b(?:or|oder|such as|like|etc)\b/i;
const SEASONING_NOTE = /taste|garnish|topping|sprinkl|dust|season|geschmack|belieben|bestreu|würzen|abschmecken/i;
const CUTTING_NOTE = /chopped|minced|grated|sliced|diced|gehackt|gerieben|geschnitten|gewürfelt/i;
/** "Parsley, washed, dried" is not dried parsley. */
const WASHED_NOTE = /\bwashed|rinsed|gewaschen/i;

const FRESH_UNITS: (Unit | null)[] = ['sprig', 'bunch', 'handful', 'stalk', 'pot', 'thumb', 'cm', 'inch'];
const PERISHABLE_AISLES: (Aisle | null)[] = ['produce', 'meat_fish', 'frozen'];
const CONTAINER_LABELS: Record<'can' | 'jar', Record<Locale, string>> = {
  can: { de: 'Dose', en: 'canned' },
  jar: { de: 'Glas', en: 'jarred' },
};
const SPICE_LABELS: Record<Locale, string> = { de: 'Gewürz', en: 'spice' };

/** Returns the label of `food` in the language of `name`, or `name` itself if it already denotes `food`. */
function renameFood(name: string, food: Food | undefined): string {
  const { key, headEntry } = matchFood(name);
  return !food || food.key === key ? name : getLabel(food, headEntry?.locale ?? 'en').bulk;
}

const splitNote = memoize((note) =>
  note
    .split(/,(?!\d)|[;()]/, MAX_NOTE_PART_COUNT)
    .map((part) => part.trim())
    .filter((part) => part !== ''),
);

function getMeasure({ quantity, unit, note }: FoodLine): Measure | null {
  if (unit !== null) return unit;
  if (quantity) return 'count';
  return SEASONING_NOTE.test(note ?? '') ? 'to_taste' : null;
}

/** Rules out most notes, such as "plus more for serving", once and not again for each food. */
const canBeVariety = memoize((notePart) => {
  const words = splitPhrases(notePart);
  const unknownWords = words.filter((word) => !isPartOfAnyTerm(toTerm(inflectAdjective(word, ''))));
  return RESTRICTION.test(notePart) || (unknownWords.length < words.length && unknownWords.every(isModifier));
});

/** Moves a variety from the note into the name: "Zwiebel, rot", "Mehl (Type 550)", but not "tomatoes, chopped". */
function applyVariety(name: string, notePart: string, unit: Unit | null): string {
  const { aisle } = matchFood(name);
  const isVariety = splitPhrases(notePart).some((word) => !findForm(word) && !isNeutralInAisle(word, aisle));
  if (!isVariety && unit !== 'can') return name;

  const food = findKnownFood(POSTPOSED_VARIETY.test(notePart) ? [name, notePart] : [notePart, name]);
  if (!food) return RESTRICTION.test(notePart) ? `${name} (${notePart})` : name;
  // In a can, a preparation is a variety too: "1 can tomatoes, chopped".
  return isVariety || food.aisle === 'canned' ? renameFood(name, food) : name;
}

/** Keeps several varieties as written, because "3 Paprika (rot, gelb)" are not three red ones. */
function resolveVarieties({ name, unit, note }: FoodLine): string {
  if (note === null || ALTERNATIVES_NOTE.test(note)) return name;
  const varieties = splitNote(note).filter(
    (notePart) => canBeVariety(notePart) && applyVariety(name, notePart, unit) !== name,
  );
  if (varieties.length > 1) return `${name} (${varieties.join(', ')})`;
  return varieties[0] === undefined ? name : applyVariety(name, varieties[0], unit);
}

/** "Spinat, TK" is frozen. A part that says more, such as "fresh or frozen", leaves the choice open. */
function resolveByNote({ name, note }: FoodLine): string | undefined {
  for (const part of splitNote(note ?? '')) {
    const words = splitPhrases(part.replace(/^\d+/, ''));
    const form = words.every(isModifier) ? getStatedForm(words) : undefined;
    if (!form || (form === 'dried' && WASHED_NOTE.test(note ?? ''))) continue;
    const { food } = matchFood(name);
    const foodInForm = food && findFoodInForm(food, form);
    return foodInForm ? renameFood(name, foodInForm) : `${name} (${part})`;
  }
  return undefined;
}

/** "1 can tomatoes" is the canned food, but "1 can cola" and "1 jar honey" are what they are anywhere. */
function resolveByContainer({ name, unit }: FoodLine): string | undefined {
  if (unit !== 'can' && unit !== 'jar') return undefined;
  const { food, aisle, headEntry } = matchFood(name);
  const cannedFood = food && findFoodInForm(food, 'canned');
  if (cannedFood || !headEntry || !PERISHABLE_AISLES.includes(aisle)) return renameFood(name, cannedFood);
  return `${name} (${CONTAINER_LABELS[unit][headEntry.locale]})`;
}

/** "1 sprig oregano" and "2 cm turmeric" are fresh produce. */
function resolveByFreshUnit({ name, unit }: FoodLine): string | undefined {
  const { food } = matchFood(name);
  if (food?.aisle !== 'spices' || !FRESH_UNITS.includes(unit)) return undefined;
  return renameFood(name, findFoodInForm(food, 'fresh'));
}

/** "1 TL Paprika" is the spice, but "1 tsp ginger, grated" stays the root. */
function resolveAmbiguousName(line: FoodLine): string | undefined {
  const measure = getMeasure(line);
  const reading = findAlternativeReading(splitWords(line.name).join(''));
  if (measure === null || !reading?.measures.includes(measure)) return undefined;
  const food = findFoodByKey(reading.key);
  return food?.aisle === 'spices' && CUTTING_NOTE.test(line.note ?? '') ? undefined : renameFood(line.name, food);
}

/** "1 tsp Kampot pepper" has no row, but is a spice because "1 tsp pepper" is one. */
function resolveSpiceVariety(line: FoodLine): string | undefined {
  const { food, aisle, headEntry } = matchFood(line.name);
  const measure = getMeasure(line);
  const isSeasoning = measure === null || SEASONING_MEASURES.includes(measure);
  if (food || aisle !== 'produce' || !isSeasoning || CUTTING_NOTE.test(line.note ?? '')) return undefined;

  const lastWord = splitWords(line.name).at(-1) ?? '';
  const isSpice = matchFood(resolveAmbiguousName({ ...line, name: lastWord }) ?? lastWord).aisle === 'spices';
  return isSpice ? `${line.name} (${SPICE_LABELS[headEntry?.locale ?? 'en']})` : undefined;
}

/** Without an amount, only the language tells the English spice from the German vegetable. */
function resolveByLocale({ name, quantity, note }: FoodLine, locale: Locale): string | undefined {
  const isSpice = locale === 'en' && !quantity && name.toLowerCase() === 'paprika' && !CUTTING_NOTE.test(note ?? '');
  return isSpice ? 'ground paprika' : undefined;
}

/** "1 cup basil leaves" is basil. "8 lemon wedges" are not 8 lemons, and "radish leaves" are not radishes. */
function resolvePart(line: FoodLine): string {
  if (matchFood(line.name).food || getMeasure(line) === 'count') return line.name;
  const part = splitOffPart(splitWords(line.name));
  const food = part && matchFood(part.foodWords.join(' ')).food;
  if (!food) return line.name;

  const { singular, bulk } = getLabel(food, 'en');
  const isSoldByThePiece = bulk !== singular;
  return part.kind === 'leaf' && isSoldByThePiece ? line.name : renameFood(line.name, food);
}

function applyRules(ingredient: FoodLine, locale: Locale): string {
  const name = resolveVarieties({ ...ingredient, name: resolvePart(ingredient) });
  if (matchFood(ingredient.name).statedForm) return name;

  const line = { ...ingredient, name };
  // A part or a variety has already settled an ambiguous name: "thyme leaves" are fresh.
  const mayBeAmbiguous = name === ingredient.name;
  return (
    resolveByNote(line) ??
    resolveByContainer(line) ??
    (mayBeAmbiguous ? resolveAmbiguousName(line) : undefined) ??
    resolveByFreshUnit(line) ??
    resolveSpiceVariety(line) ??
    resolveByLocale(line, locale) ??
    name
  );
}

/** A recipe does not state its language, but German capitalizes every noun. */
function guessLocale(name: string): Locale {
  return name === name.toLowerCase() ? 'en' : 'de';
}

/** Returns a name that identifies the food without the rest of its line. This is `name` unless the line changes it. */
export function resolveFoodName(ingredient: FoodLine, locale = guessLocale(ingredient.name)): string {
  const name = applyRules(ingredient, locale);
  return name.length <= MAX_INGREDIENT_TEXT_LENGTH ? name : ingredient.name;
}
