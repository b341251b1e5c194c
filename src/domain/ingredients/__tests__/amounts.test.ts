import { getUnitGroup, scaleIngredient, sumAmounts, toBaseAmount } from '../amounts';
import { MAX_QUANTITY, type Amount, type Unit } from '../ingredient';

function createAmount(quantity: number | null, unit: Unit | null = null): Amount {
  return { quantity, unit };
}

describe('getUnitGroup', () => {
  it.each<[Unit, Unit]>([
    ['g', 'kg'],
    ['cl', 'l'],
    ['tsp', 'tbsp'],
  ])('is equal for %s and %s', (first, second) => {
    expect(getUnitGroup(first)).toBe(getUnitGroup(second));
  });

  it('differs for units that do not convert', () => {
    const units = ['g', 'ml', 'tbsp', 'cup', 'can', null] as const;
    expect(new Set(units.map(getUnitGroup)).size).toBe(units.length);
  });
});

describe('toBaseAmount', () => {
  it('converts without floating-point error', () => {
    expect(toBaseAmount(createAmount(1.005, 'kg'))).toEqual(createAmount(1005, 'g'));
  });
});

describe('sumAmounts', () => {
  it('uses the larger unit if two decimals hold the sum', () => {
    expect(sumAmounts([createAmount(600, 'g'), createAmount(500, 'g')])).toEqual(createAmount(1.1, 'kg'));
  });

  it('uses the base unit if two decimals do not hold the sum', () => {
    expect(sumAmounts([createAmount(1, 'tbsp'), createAmount(1, 'tsp')])).toEqual(createAmount(4, 'tsp'));
  });

  it('uses the base unit below 1 of the larger unit', () => {
    expect(sumAmounts([createAmount(2, 'dl'), createAmount(0.3, 'l')])).toEqual(createAmount(500, 'ml'));
  });

  it('sums scaled thirds to a whole', () => {
    const third = scaleIngredient({ quantity: 1, quantity_max: null, unit: null, name: 'egg', note: null }, 1 / 3);
    expect(sumAmounts([third, third, third])).toEqual(createAmount(1));
  });

  it('ignores amounts without a quantity', () => {
    expect(sumAmounts([createAmount(null, 'pinch'), createAmount(2, 'g')])).toEqual(createAmount(2, 'g'));
  });

  it('returns no amount if none has a quantity', () => {
    expect(sumAmounts([createAmount(null, 'pinch')])).toEqual(createAmount(null));
  });
});

describe('scaleIngredient', () => {
  const ingredient = { quantity: 3, quantity_max: 4, unit: null, name: 'Tomaten', note: null };

  it('scales both ends of a range', () => {
    expect(scaleIngredient(ingredient, 1.5)).toEqual({ ...ingredient, quantity: 4.5, quantity_max: 6 });
  });

  it('does not change an ingredient without a quantity', () => {
    const unmeasured = { ...ingredient, quantity: null, quantity_max: null };
    expect(scaleIngredient(unmeasured, 2)).toEqual(unmeasured);
  });

  it('does not exceed the maximum quantity', () => {
    expect(scaleIngredient(ingredient, MAX_QUANTITY).quantity).toBe(MAX_QUANTITY);
  });
});
