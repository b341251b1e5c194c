import type { Ingredient } from '../ingredient';
import type { Tokens } from './tokens';

export type AmountRange = Pick<Ingredient, 'quantity' | 'quantity_max' | 'unit'>;

export const NO_AMOUNT: AmountRange = { quantity: null, quantity_max: null, unit: null };

/** A partly parsed line. Each step moves tokens to `amount` or `notes`; the tokens left at the end are the name. */
export interface LineState {
  tokens: Tokens;
  amount: AmountRange | null;
  notes: readonly string[];
}
