import { sumBy } from '@core/collections';

import { MAX_QUANTITY, type Amount, type Ingredient, type Unit } from './ingredient';

/** The only conversions made. Others depend on the food (cup to g) or on the country (pint to ml). */
const CONVERSIONS: Partial<Record<Unit, { baseUnit: Unit; factor: number }>> = {
  kg: { baseUnit: 'g', factor: 1000 },
  cl: { baseUnit: 'ml', factor: 10 },
  dl: { baseUnit: 'ml', factor: 100 },
  l: { baseUnit: 'ml', factor: 1000 },
  tbsp: { baseUnit: 'tsp', factor: 3 },
};

const LARGER_UNITS: Partial<Record<Unit, Unit>> = { g: 'kg', ml: 'l', tsp: 'tbsp' };

const RELATIVE_TOLERANCE = 1e-12;

function getConversion(unit: Unit): { baseUnit: Unit; factor: number } {
  return CONVERSIONS[unit] ?? { baseUnit: unit, factor: 1 };
}

/** Removes floating-point error (0.1 + 0.2), keeps a third at full precision, and caps at `MAX_QUANTITY`. */
function normalizeQuantity(quantity: number): number {
  const rounded = Math.round(quantity * 1e6) / 1e6;
  return Math.min(isAlmostEqual(quantity, rounded) ? rounded : quantity, MAX_QUANTITY);
}

function isAlmostEqual(first: number, second: number): boolean {
  return Math.abs(first - second) <= first * RELATIVE_TOLERANCE;
}

/** Returns a key that is equal for exactly those units whose amounts can be summed. */
export function getUnitGroup(unit: Unit | null): string {
  return unit === null ? 'count' : getConversion(unit).baseUnit;
}

/** Converts `amount` to the smallest unit of its group: g, ml or tsp. */
export function toBaseAmount({ quantity, unit }: Amount): Amount {
  if (unit === null) return { quantity, unit };
  const { baseUnit, factor } = getConversion(unit);
  return { quantity: scaleQuantity(quantity, factor), unit: baseUnit };
}

/**
 * Sums `amounts`, which must be of one unit group. The result has the group's larger unit if it is at least 1 of that
 * and two decimals hold it exactly: 1.1 kg, but 1125 g.
 */
export function sumAmounts(amounts: readonly Amount[]): Amount {
  const baseAmounts = amounts.filter(({ quantity }) => quantity !== null).map(toBaseAmount);
  const [firstAmount] = baseAmounts;
  if (!firstAmount) return { quantity: null, unit: null };

  const total = normalizeQuantity(sumBy(baseAmounts, ({ quantity }) => quantity ?? 0));
  const largerUnit = firstAmount.unit && LARGER_UNITS[firstAmount.unit];
  if (largerUnit) {
    const quantity = total / getConversion(largerUnit).factor;
    const rounded = Math.round(quantity * 100) / 100;
    if (rounded >= 1 && isAlmostEqual(quantity, rounded)) return { quantity: rounded, unit: largerUnit };
  }
  return { quantity: total, unit: firstAmount.unit };
}

export function scaleQuantity(quantity: number | null, factor: number): number | null {
  return quantity === null || factor === 1 ? quantity : normalizeQuantity(quantity * factor);
}

/** Multiplies both ends of the quantity by the positive `factor`. An ingredient without a quantity is unchanged. */
export function scaleIngredient<T extends Pick<Ingredient, 'quantity' | 'quantity_max'>>(
  ingredient: T,
  factor: number,
): T {
  return {
    ...ingredient,
    quantity: scaleQuantity(ingredient.quantity, factor),
    quantity_max: scaleQuantity(ingredient.quantity_max, factor),
  };
}
