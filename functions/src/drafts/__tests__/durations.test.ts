import { parseMinutes, resolveTimes } from '../durations';

describe('parseMinutes', () => {
  it.each([
    ['PT20M', 20],
    ['PT1H30M', 90],
    ['P0Y0M0DT0H35M0.000S', 35],
    ['P1DT2H', 1560],
    ['PT900S', 15],
    ['PT0.5H', 30],
    ['PT10-15M', 15],
    [25, 25],
    ['25', 25],
    ['1 Std. 10 Min.', 70],
    ['1,5 Stunden', 90],
    ['1½ hours', 90],
    ['1 1/2 hours', 90],
    ['4 hrs', 240],
    ['1h30', 90],
    ['1:15 h', 75],
    ['00:45:00', 45],
    ['ca. 20–25 Minuten', 25],
    ['20 min plus 2 hours chilling', 20],
  ])('reads %j as %d minutes', (value, expectedMinutes) => {
    expect(parseMinutes(value)).toBe(expectedMinutes);
  });

  it.each([undefined, {}, '', 'overnight', 'PT', 'PT0M', 'PT-5M', -5, NaN, Infinity, 1e21, 100_001])(
    'returns null for %p',
    (value) => {
      expect(parseMinutes(value)).toBeNull();
    },
  );
});

describe('resolveTimes', () => {
  it('keeps a stated cooking time', () => {
    expect(resolveTimes({ prepMinutes: 10, cookMinutes: 20, totalMinutes: 90 })).toEqual({
      prep_min: 10,
      cook_min: 20,
    });
  });

  it('derives a missing cooking time from the total', () => {
    expect(resolveTimes({ prepMinutes: 10, cookMinutes: null, totalMinutes: 45 }).cook_min).toBe(35);
  });

  it('gives no cooking time if the preparation takes the total', () => {
    expect(resolveTimes({ prepMinutes: 10, cookMinutes: null, totalMinutes: 10 }).cook_min).toBeNull();
  });
});
