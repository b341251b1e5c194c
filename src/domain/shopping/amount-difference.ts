import { sumBy } from '@core/collections';
import { toBaseAmount } from '@domain/ingredients/amounts';
import type { Amount } from '@domain/ingredients/ingredient';

/** Differences below this are floating-point error from scaling. */
const QUANTITY_TOLERANCE = 1e-6;

/** Returns by how much `total` exceeds the sum of `parts`, or null when it does not. All share one unit group. */
export function subtractAmounts(total: Amount, parts: readonly Amount[]): Amount | null {
  const { quantity, unit } = toBaseAmount(total);
  const difference = (quantity ?? 0) - sumBy(parts, (part) => toBaseAmount(part).quantity ?? 0);
  return difference > QUANTITY_TOLERANCE ? { quantity: difference, unit } : null;
}
