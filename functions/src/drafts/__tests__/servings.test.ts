import { parseServings } from '../servings';

describe('parseServings', () => {
  it.each([
    [4, 4],
    ['4.0', 4],
    ['Für 4 Personen', 4],
    ['für fünf Personen', 5],
    ['Serves 4-6', 4],
    ['4 to 6 servings', 4],
    ['12 muffins', 12],
    ['2 dozen cookies', 24],
    ['Makes one 9-inch cake, serves 8', 8],
    ['1 Springform (12 Portionen)', 12],
    [['1 loaf', '10 servings'], 10],
    [['', '6'], 6],
  ])('reads %j as %d', (value, expectedCount) => {
    expect(parseServings(value)).toBe(expectedCount);
  });

  it.each([undefined, {}, '', 'a crowd', 0, -2, 2.5, 100, NaN, '80 g', '26 cm Springform', '9x13 pan', '1 1/2 cups'])(
    'returns null for %p',
    (value) => {
      expect(parseServings(value)).toBeNull();
    },
  );
});
