import { LOCALES } from '@domain/account/locale';
import { AISLES } from '@domain/ingredients/aisle';

import { findFoodByKey, listFoods, listNames } from '../dictionary';
import { identifyFood, TAP_WATER_KEY } from '../identify-food';
import { AMBIGUOUS_NAMES } from '../vocabulary/ambiguous-names';
import { IRREGULAR_FORM_KEYS } from '../vocabulary/forms';

const foods = listFoods();
const keys = foods.map((food) => food.key);
const names = foods.flatMap((food) =>
  LOCALES.flatMap((locale) => listNames(food, locale))
    .flatMap(({ singular, plural }) => [singular, plural])
    .map((name) => ({ name, key: food.key })),
);

/** Lists the names that no longer identify their own row after `rewriteName`. */
function listMisidentifiedNames(rewriteName: (name: string) => string) {
  return names.filter(({ name, key }) => identifyFood(rewriteName(name)).key !== key);
}

describe('the rows of the dictionary', () => {
  it('number at least 1,200', () => {
    expect(foods.length).toBeGreaterThanOrEqual(1200);
  });

  it.each(AISLES.filter((aisle) => aisle !== 'other'))('number at least 50 in the aisle %s', (aisle) => {
    expect(foods.filter((food) => food.aisle === aisle).length).toBeGreaterThanOrEqual(50);
  });

  it('have well-formed names in both languages', () => {
    const notation = /^[^\s/()[\]|;][^/()[\]|;]*(?:\(\w+\)|\[\w+\]|\/[^/()[\]|;]+)?$/;
    const notations = foods.flatMap(({ columns }) => LOCALES.flatMap((locale) => columns[locale].split(', ')));
    expect(notations.filter((name) => !notation.test(name))).toEqual([]);
  });
});

describe('the keys of the dictionary', () => {
  it('are snake_case, so that the key of an unknown food cannot equal one', () => {
    expect(keys.filter((key) => !/^[a-z][a-z0-9_]*$/.test(key))).toEqual([]);
  });

  it('are unique', () => {
    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });

  // Update this snapshot only to add keys. A released key must never be removed or renamed.
  it('equal the released keys', () => {
    expect([...keys].sort().join('\n')).toMatchSnapshot();
  });

  it('include every key that a rule refers to', () => {
    const referencedKeys = [
      TAP_WATER_KEY,
      ...AMBIGUOUS_NAMES.map(([reading]) => reading.key),
      ...IRREGULAR_FORM_KEYS.values(),
      ...[...IRREGULAR_FORM_KEYS.keys()].map((formKey) => formKey.replace(/^[a-z]+_/, '')),
    ];
    expect(referencedKeys.filter((key) => !findFoodByKey(key))).toEqual([]);
  });
});

describe('every label and synonym', () => {
  it('identifies its own row, so no name stands in two rows', () => {
    expect(listMisidentifiedNames((name) => name)).toEqual([]);
  });

  it.each<[string, (name: string) => string]>([
    ['in upper case', (name) => name.toUpperCase()],
    ['without accents', (name) => name.normalize('NFD').replace(/\p{M}/gu, '')],
    ['with "ae" for "ä"', (name) => name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e')],
    ['with spaces for hyphens', (name) => name.replaceAll('-', ' ')],
    ['with hyphens for spaces', (name) => name.replaceAll(' ', '-')],
    ['after "organic"', (name) => `organic ${name}`],
  ])('identifies its own row %s', (_, rewriteName) => {
    expect(listMisidentifiedNames(rewriteName)).toEqual([]);
  });
});

describe('a name with a second meaning', () => {
  const ambiguousNames = AMBIGUOUS_NAMES.flatMap(([{ key }, list]) => list.split(', ').map((name) => ({ name, key })));

  it('has another known food as its first meaning', () => {
    const hasFirstMeaning = (name: string, key: string) => identifyFood(name).isKnown && identifyFood(name).key !== key;
    expect(ambiguousNames.filter(({ name, key }) => !hasFirstMeaning(name, key))).toEqual([]);
  });

  it('is settled by exactly one rule', () => {
    expect(new Set(ambiguousNames.map(({ name }) => name.toLowerCase())).size).toBe(ambiguousNames.length);
  });
});
