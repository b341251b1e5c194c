import type { Unit } from '@domain/ingredients/ingredient';

import { identifyFood, resolveFoodName } from '../identify-food';

type FoodLine = Parameters<typeof resolveFoodName>[0];

function resolveName(name: string, fields: Partial<FoodLine>): string {
  return resolveFoodName({ name, unit: null, note: null, ...fields });
}

const resolveFood = (name: string, fields: Partial<FoodLine>) => identifyFood(resolveName(name, fields));

describe('resolveFoodName with a unit', () => {
  it.each<[Unit, string, string]>([
    ['tsp', 'Paprika', 'paprika_powder'],
    ['tsp', 'thyme', 'dried_thyme'],
    ['tsp', 'coriander', 'ground_coriander'],
    ['sprig', 'oregano', 'fresh_oregano'],
    ['can', 'tomatoes', 'canned_tomato'],
    ['can', 'pineapple chunks', 'canned_pineapple'],
    ['jar', 'Gurken', 'pickle'],
    ['cube', 'Hefe', 'fresh_yeast'],
    ['stalk', 'Sellerie', 'celery'],
    ['bottle', 'Wasser', 'mineral_water'],
    ['cup', 'basil leaves', 'basil'],
    ['g', 'Brokkoliröschen', 'broccoli'],
  ])('reads a %s of %s as %s', (unit, name, key) => {
    expect(resolveFood(name, { unit }).key).toBe(key);
  });

  it.each<[Unit, string]>([
    ['g', 'Paprika'],
    ['sprig', 'thyme'],
    ['tsp', 'fresh thyme'],
    ['tsp', 'cilantro'],
    ['can', 'Cola'],
    ['can', 'garbanzo beans'],
    ['jar', 'Honig'],
    ['handful', 'pasta'],
    ['handful', 'radish leaves'],
    ['can', 'frobnickels'],
  ])('leaves a %s of %s unchanged', (unit, name) => {
    expect(resolveName(name, { unit })).toBe(name);
  });

  it.each([
    ['lychees', 'lychees (canned)'],
    ['Litschis', 'Litschis (Dose)'],
  ])('marks a can of %s, which has no canned row, in the language of the name', (name, expectedName) => {
    expect(resolveName(name, { unit: 'can' })).toBe(expectedName);
  });
});

describe('resolveFoodName with a note', () => {
  it.each([
    ['Spinat', 'TK', 'frozen_spinach'],
    ['raspberries', 'frozen, thawed', 'frozen_raspberry'],
    ['Tomaten', 'aus der Dose', 'canned_tomato'],
    ['Tomaten', '1 Dose', 'canned_tomato'],
    ['Tomaten', 'getrocknet, ohne Öl', 'dried_tomato'],
    ['Mandeln', 'gemahlene', 'ground_almond'],
    ['Zwiebel', 'rot, gewürfelt', 'red_onion'],
    ['Tomaten', 'passiert', 'passata'],
    ['Kartoffeln', 'vorwiegend festkochend', 'all_purpose_potato'],
    ['Mehl', 'Typ 550', 'flour_550'],
    ['Milch', '1,5 % Fett', 'low_fat_milk'],
    ['paprika', 'to taste', 'paprika_powder'],
  ])('reads %s with the note %j as %s', (name, note, key) => {
    expect(resolveFood(name, { note }).key).toBe(key);
  });

  it.each([
    ['tomatoes', 'chopped'],
    ['Zitronen', 'Saft'],
    ['cream', 'whipped'],
    ['raspberries', 'fresh or frozen'],
    ['spinach', 'thawed if frozen'],
    ['parsley', 'washed, dried'],
    ['steak', 'ribeye, sirloin or flank'],
  ])('leaves %s with the note %j unchanged', (name, note) => {
    expect(resolveName(name, { note })).toBe(name);
  });

  it.each([
    ['Okra', 'TK'],
    ['Spaghetti', 'glutenfrei'],
    ['Paprika', 'rot, gelb'],
  ])('appends to %s the note %j, for which it has no row', (name, note) => {
    expect(resolveName(name, { note })).toBe(`${name} (${note})`);
  });
});

describe('resolveFoodName with a unit and a note', () => {
  it.each(['fresh', 'finely chopped'])('keeps a teaspoon of thyme fresh with the note %j', (note) => {
    expect(resolveFood('thyme', { unit: 'tsp', note }).key).toBe('thyme');
  });

  it('reads the preparation of a canned food as its variety', () => {
    expect(resolveFood('Tomaten', { unit: 'can', note: 'gehackt' }).key).toBe('chopped_tomatoes');
  });
});

describe('resolveFoodName without a unit', () => {
  it.each([
    ['Paprika', 'bell_pepper'],
    ['pepper', 'bell_pepper'],
    ['diced tomatoes', 'tomato'],
  ])('reads counted %s as %s', (name, key) => {
    expect(resolveFood(name, { quantity: 2 }).key).toBe(key);
  });

  it('reads pepper without a quantity as the spice', () => {
    expect(resolveFood('pepper', { quantity: null }).key).toBe('black_pepper');
  });

  it('does not count pieces as whole foods', () => {
    expect(resolveName('lemon wedges', { quantity: 8 })).toBe('lemon wedges');
  });
});

describe('resolveFoodName with an unknown variety', () => {
  it.each(['Kampot pepper', 'ungarischer Paprika'])('reads a teaspoon of %s as a spice', (name) => {
    expect(resolveFood(name, { unit: 'tsp' })).toMatchObject({ aisle: 'spices', isKnown: false });
  });

  it('reads a counted pepper as produce', () => {
    expect(resolveFood('shishito pepper', { quantity: 1 }).aisle).toBe('produce');
  });
});

describe('resolveFoodName with paprika and no amount', () => {
  it.each([
    ['paprika', 'paprika_powder'],
    ['Paprika', 'bell_pepper'],
  ])('takes the language of %s from its letter case', (name, key) => {
    expect(resolveFood(name, {}).key).toBe(key);
  });

  it('reads it as the vegetable if it is cut', () => {
    expect(resolveFood('paprika', { note: 'sliced' }).key).toBe('bell_pepper');
  });
});
