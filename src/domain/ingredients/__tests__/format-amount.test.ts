import type { Locale } from '@domain/account/locale';

import { formatAmount } from '../format-amount';
import type { Unit } from '../ingredient';

describe('formatAmount', () => {
  it.each<[string, number | null, number | null, Unit | null, Locale]>([
    ['1½ EL', 1.5, null, 'tbsp', 'de'],
    ['¾ cup', 0.75, null, 'cup', 'en'],
    ['2 cans', 2, null, 'can', 'en'],
    ['1 can', 1.001, null, 'can', 'en'],
    ['3–4', 3, 4, null, 'en'],
    ['1–2 Zehen', 1, 2, 'clove', 'de'],
    ['1,1 kg', 1.1, null, 'kg', 'de'],
    ['1125 g', 1125, null, 'g', 'de'],
    ['0.33 tsp', 1 / 3, null, 'tsp', 'en'],
    ['0.01 g', 0.0001, null, 'g', 'en'],
    ['a pinch', null, null, 'pinch', 'en'],
    ['eine Prise', null, null, 'pinch', 'de'],
    ['', null, null, null, 'en'],
  ])('prints "%s"', (expected, quantity, quantity_max, unit, locale) => {
    expect(formatAmount({ quantity, quantity_max, unit }, locale)).toBe(expected);
  });
});
