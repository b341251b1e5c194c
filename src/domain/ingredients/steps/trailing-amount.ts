import { isKnownFood } from '../parser/known-foods';
import type { LineState } from '../parser/line-state';
import { readAmount } from '../parser/read-amount';
import type { AmountMatch } from '../parser/read-measure';
import { joinTokens, tokenizeText, type Tokens } from '../parser/tokens';
import { MULTIPLICATION_SIGNS, QUALIFIERS } from '../vocabulary/amount-words';

/** A larger number without a unit is a product grade: "Mehl 405". */
const MAX_BARE_COUNT = 30;

/** Reads `tokens` only if all of them are one amount. A length after a name is a size: "Tortillas 20 cm". */
function readWholeAmount(tokens: Tokens): AmountMatch | null {
  const amountTokens = tokens.slice(MULTIPLICATION_SIGNS.skipPhrase(tokens, 0));
  const match = readAmount(amountTokens);
  if (match?.endIndex !== amountTokens.length) return null;

  const { quantity, unit } = match.amount;
  if (unit === 'cm' || unit === 'inch') return null;
  const isPlausibleCount = quantity !== null && quantity <= MAX_BARE_COUNT && !/[.,]/.test(joinTokens(tokens));
  return isBareNumber(tokens) && !isPlausibleCount ? null : match;
}

function isBareNumber(tokens: Tokens): boolean {
  return tokens.every(({ kind, key }) => kind === 'number' || key === '-');
}

/** "Magerquark 250 g", "Milch 2x", "Eier 6". After a leading amount it is a note: "1 Dose Tomaten 400 g". */
export function extractTrailingAmount(line: LineState): LineState {
  const { tokens } = line;
  // Two candidates allow for one number inside the name: "Milch 3,5% 1 l".
  const numberIndexes = tokens.flatMap(({ kind }, index) => (kind === 'number' && index > 0 ? index : [])).slice(0, 2);
  for (const numberIndex of numberIndexes) {
    const startIndex = MULTIPLICATION_SIGNS.matchPhrase(tokens, numberIndex - 1) ? numberIndex - 1 : numberIndex;
    const nameTokens = tokens.slice(0, startIndex);
    const amountTokens = tokens.slice(startIndex);
    const match = tokens[startIndex]?.hasLeadingSpace ? readWholeAmount(amountTokens) : null;
    if (!match || (isBareNumber(amountTokens) && (line.amount || !isKnownFood(joinTokens(nameTokens))))) continue;

    const notes = line.amount ? [joinTokens(amountTokens)] : match.notes;
    return { tokens: nameTokens, amount: line.amount ?? match.amount, notes: [...line.notes, ...notes] };
  }
  return line;
}

/** Takes the amount from a note that holds nothing else: "Mehl: 200 g", "Öl (ca. 1 l)", "Butter, 50 g, weich". */
export function extractAmountFromNotes(line: LineState): LineState {
  if (line.amount) return line;
  const notes = line.notes.flatMap((note) => note.split(', '));
  for (const [noteIndex, note] of notes.entries()) {
    const tokens = tokenizeText(note);
    const amountIndex = QUALIFIERS.skipPhrase(tokens, 0);
    const match = readWholeAmount(tokens.slice(amountIndex));
    if (!match) continue;
    notes.splice(noteIndex, 1, joinTokens(tokens, 0, amountIndex), ...match.notes);
    return { ...line, amount: match.amount, notes };
  }
  return line;
}
