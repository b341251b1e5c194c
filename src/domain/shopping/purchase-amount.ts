import type { Amount } from '@domain/ingredients/ingredient';
import { parseAmount } from '@domain/ingredients/parse-amount';

/** Reads an amount field of the list or the pantry. A range counts as its upper bound. Unreadable text gives null. */
export function parsePurchaseAmount(text: string): Amount | null {
  const amount = parseAmount(text);
  return amount && { quantity: amount.quantity_max ?? amount.quantity, unit: amount.unit };
}
