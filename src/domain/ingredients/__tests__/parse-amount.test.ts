import { LOCALES } from '@domain/account/locale';

import { formatAmount } from '../format-amount';
import { UNITS } from '../ingredient';
import { parseAmount } from '../parse-amount';

describe('parseAmount', () => {
  it.each([
    ['1,5 kg', 1.5, null, 'kg'],
    [' 2 ', 2, null, null],
    ['2x', 2, null, null],
    ['2 Stück', 2, null, null],
    ['½ TL', 0.5, null, 'tsp'],
    ['2-3', 2, 3, null],
    ['', null, null, null],
  ])('reads "%s"', (text, quantity, quantity_max, unit) => {
    expect(parseAmount(text)).toEqual({ quantity, quantity_max, unit });
  });

  it.each(['viel', '2 Eier', '0', '-1', '1/0', '3-2', '1,2,3', '1e3', '2 große Dosen', '9999999999'])(
    'returns null for "%s"',
    (text) => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  it.each(LOCALES)('reads what formatAmount prints in the locale %s', (locale) => {
    const ranges = [[null], [0.01], [0.25], [1], [1.1], [2.5], [1125], [0.5, 0.75], [1, 1.5], [3, 4]];
    const amounts = [null, ...UNITS].flatMap((unit) =>
      ranges.map(([quantity = null, quantity_max = null]) => ({ quantity, quantity_max, unit })),
    );
    expect(amounts.map((amount) => parseAmount(formatAmount(amount, locale)))).toEqual(amounts);
  });
});
