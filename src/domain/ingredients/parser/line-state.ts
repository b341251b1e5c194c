import type { Ingredient } from '../ingredient';
import { joinTokens, type Tokens } from './tokens';

export type AmountRange = Pick<Ingredient, 'quantity' | 'quantity_max' | 'unit'>;

export const NO_AMOUNT: AmountRange = { quantity: null, quantity_max: null, unit: null };

/** A partly parsed line. Each step moves tokens to `amount` or `notes`; the tokens left at the end are the name. */
export interface LineState {
  tokens: Tokens;
  amount: AmountRange | null;
  notes: readonly string[];
}

/** Moves the tokens before `noteEndIndex` to the notes and continues at `restIndex`, unless nothing would remain. */
export function movePrefixToNotes(line: LineState, noteEndIndex: number, restIndex = noteEndIndex): LineState {
  const { tokens, notes } = line;
  if (restIndex === 0 || restIndex >= tokens.length) return line;
  return { ...line, tokens: tokens.slice(restIndex), notes: [...notes, joinTokens(tokens, 0, noteEndIndex)] };
}
