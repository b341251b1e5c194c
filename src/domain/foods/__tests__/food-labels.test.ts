import { LOCALES, type Locale } from '@domain/account/locale';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { listPurchases } from '@domain/ingredients/purchases';

import { getLabel, listFoods, type NameForm } from '../dictionary';
import { getFoodLabel, suggestFoods } from '../food-labels';
import { identifyFood } from '../identify-food';

describe('getFoodLabel', () => {
  it.each<[string, Locale, NameForm, string]>([
    ['potato', 'de', 'singular', 'Kartoffel'],
    ['potato', 'de', 'bulk', 'Kartoffeln'],
    ['potato', 'en', 'plural', 'potatoes'],
    ['apple', 'de', 'plural', 'Äpfel'],
    ['bread', 'de', 'plural', 'Brote'],
    ['bread', 'de', 'bulk', 'Brot'],
    ['flour', 'de', 'plural', 'Mehl'],
    ['dijon_mustard', 'en', 'bulk', 'Dijon mustard'],
  ])('labels %s in %s and the %s form as %s', (key, locale, form, expectedLabel) => {
    expect(getFoodLabel(key, locale, form)).toBe(expectedLabel);
  });

  it.each([identifyFood('frobnickel').key, 'constructor'])('returns null for the unknown key %s', (key) => {
    expect(getFoodLabel(key, 'en', 'bulk')).toBeNull();
  });

  it.each(LOCALES)('gives %s labels that are read as the same food when typed as a line', (locale) => {
    const readKeys = (line: string) =>
      listPurchases(parseIngredientLine(line)).map(({ name }) => identifyFood(name).key);
    const labels = listFoods().map((food) => ({ key: food.key, label: getLabel(food, locale).bulk }));
    expect(labels.filter(({ key, label }) => readKeys(label).join() !== key)).toEqual([]);
  });
});

describe('suggestFoods', () => {
  it('puts everyday foods first', () => {
    expect(suggestFoods('mi', 'de', 1)).toEqual(['Milch']);
  });

  it('matches the start of a later word', () => {
    expect(suggestFoods('zwie', 'de', 20)).toContain('rote Zwiebeln');
  });

  it('does not match inside a word', () => {
    expect(suggestFoods('wiebel', 'de', 20)).toEqual([]);
  });

  it('completes a synonym as the synonym', () => {
    expect(suggestFoods('courg', 'en', 1)).toEqual(['courgettes']);
  });

  it('suggests one name per food', () => {
    expect(suggestFoods('zucch', 'de', 20).filter((name) => identifyFood(name).key === 'zucchini')).toEqual([
      'Zucchini',
    ]);
  });

  it('searches only the names of the locale', () => {
    expect(suggestFoods('zwie', 'en', 20)).toEqual([]);
  });

  it.each(['MÖH', 'moeh', 'moh', 'Möhren'])('finds Möhren from %s', (prefix) => {
    expect(suggestFoods(prefix, 'de', 1)).toEqual(['Möhren']);
  });

  it('returns at most limit names', () => {
    expect(suggestFoods('s', 'en', 5)).toHaveLength(5);
  });

  it.each(['', ' ', '-'])('returns nothing for the prefix %j', (prefix) => {
    expect(suggestFoods(prefix, 'en', 5)).toEqual([]);
  });
});
