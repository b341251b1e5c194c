import { LOCALES, type Locale } from '@domain/account/locale';
import type { Aisle } from '@domain/ingredients/aisle';

import { BAKERY } from './data/bakery';
import { CANNED } from './data/canned';
import { DAIRY_EGGS } from './data/dairy-eggs';
import { DRINKS } from './data/drinks';
import { DRY_GOODS } from './data/dry-goods';
import { FROZEN } from './data/frozen';
import { HOUSEHOLD } from './data/household';
import { MEAT_FISH } from './data/meat-fish';
import { PRODUCE } from './data/produce';
import { SPICES } from './data/spices';
import { foldSpelling, toTerm } from './normalize-name';

/**
 * Each table is one string, so that importing it costs nothing. A row is `key | German names | English names`.
 * - A key never changes. `*` after it marks an everyday food, and `#` starts a comment line.
 * - The first name of a language is the label. A synonym names the same product, as it is shown under that label.
 * - `Zwiebel(n)` and `Apfel/Äpfel` give singular and plural. `Brot[e]` does too, but is singular beside a weight.
 */
const TABLES: [Aisle, string][] = [
  ['produce', PRODUCE],
  ['bakery', BAKERY],
  ['dairy_eggs', DAIRY_EGGS],
  ['meat_fish', MEAT_FISH],
  ['dry_goods', DRY_GOODS],
  ['spices', SPICES],
  ['canned', CANNED],
  ['frozen', FROZEN],
  ['drinks', DRINKS],
  ['household', HOUSEHOLD],
];

/** Matches the "(n)" of "zwiebel(n)", and captures the singular before it and the ending inside it. */
const BRACKETED_PLURAL = /[([](?<=(\w+).)(\w+)[)\]]/g;

export interface Food {
  key: string;
  aisle: Aisle;
  isEveryday: boolean;
  /** The unparsed name columns of the row. `listNames` parses one on demand. */
  columns: Record<Locale, string>;
}

export type NameForm = 'singular' | 'plural' | 'bulk';
export type FoodName = Record<NameForm, string>;

/** A food, and the language of the name by which it was found. */
export interface Entry {
  food: Food;
  locale: Locale;
}

let foods: Food[] | undefined;
let foodsByKey: Map<string, Food> | undefined;
let entriesByTerm: Map<string, Entry> | undefined;
let joinedTerms: string | undefined;

function parseRow(row: string, aisle: Aisle): Food {
  const { 0: key = '', 1: de = '', 2: en = '' } = row.split(' | ');
  return { key: key.replace('*', ''), aisle, isEveryday: key.endsWith('*'), columns: { de, en } };
}

function parseName(notation: string): FoodName {
  const [singular = '', suffix = ''] = notation.split(/[/()[\]]/);
  const plural = notation.includes('/') ? suffix : singular + suffix;
  return { singular, plural, bulk: notation.includes('[') ? singular : plural };
}

/** Returns the terms of each food in `locale`. One pass over all rows is several times faster than one per name. */
function listTermsPerFood(locale: Locale): string[][] {
  const columns = listFoods().map((food) => food.columns[locale]);
  const names = columns
    .join(';')
    .replace(/, /g, '/')
    .replace(/[ ,'&%-]/g, '');
  return toTerm(foldSpelling(names).replace(BRACKETED_PLURAL, '/$1$2'))
    .split(';')
    .map((terms) => terms.split('/'));
}

function buildTermIndex(): Map<string, Entry> {
  const index = new Map<string, Entry>();
  for (const locale of LOCALES) {
    const termsPerFood = listTermsPerFood(locale);
    listFoods().forEach((food, foodIndex) => {
      const entry = { food, locale };
      termsPerFood[foodIndex]?.forEach((term) => index.set(term, entry));
    });
  }
  return index;
}

export function listFoods(): readonly Food[] {
  foods ??= TABLES.flatMap(([aisle, table]) =>
    table
      .split('\n')
      .filter((row) => row !== '' && !row.startsWith('#'))
      .map((row) => parseRow(row, aisle)),
  );
  return foods;
}

/** Returns the label of `food`, followed by its synonyms. */
export function listNames(food: Food, locale: Locale): FoodName[] {
  return food.columns[locale].split(', ').map(parseName);
}

export function getLabel(food: Food, locale: Locale): FoodName {
  const [notation = ''] = food.columns[locale].split(', ', 1);
  return parseName(notation);
}

export function findFoodByKey(key: string): Food | undefined {
  foodsByKey ??= new Map(listFoods().map((food) => [food.key, food]));
  return foodsByKey.get(key);
}

/** Finds the food that has exactly this name. `term` is a result of `toTerm`. */
export function findEntryByTerm(term: string): Entry | undefined {
  entriesByTerm ??= buildTermIndex();
  return entriesByTerm.get(term);
}

/** Returns whether `term` occurs inside the term of any name. */
export function isPartOfAnyTerm(term: string): boolean {
  entriesByTerm ??= buildTermIndex();
  joinedTerms ??= [...entriesByTerm.keys()].join();
  return joinedTerms.includes(term);
}
