import { isKnownFood, isUnitPartOfName, startsFoodName } from '../parser/known-foods';
import { movePrefixToNotes, NO_AMOUNT, type LineState } from '../parser/line-state';
import { readAmount } from '../parser/read-amount';
import { readUnit, skipUnitModifiers, type AmountMatch } from '../parser/read-measure';
import { readQuantity } from '../parser/read-quantity';
import { readWords, type Tokens } from '../parser/tokens';
import { NAME_CONNECTORS, NAMES_WITH_NUMBERS } from '../vocabulary/amount-words';
import { ALTERNATIVE_SEPARATORS } from '../vocabulary/description-words';
import { CONTAINER_UNITS, EXACT_UNITS, PIECE_WORDS, SPOON_AND_CUP_UNITS } from '../vocabulary/unit-words';

const MIN_ATTACHED_NAME_LENGTH = 4;

/** Returns whether the number before `index` is the start of a name: "7up", "5-Minuten-Terrine", "2% milk". */
function continuesNumber(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  if (!token || tokens[index - 1]?.kind !== 'number') return false;
  if (token.key === '%') return true;
  if (token.hasLeadingSpace) return false;
  return token.kind !== 'word' || (token.text.length < MIN_ATTACHED_NAME_LENGTH && !isKnownFood(token.text));
}

function readAmountBeforeName(tokens: Tokens): AmountMatch | null {
  const match = NAMES_WITH_NUMBERS.matchPhrase(tokens, 0) ? null : readAmount(tokens);
  if (!match || continuesNumber(tokens, match.endIndex)) return null;

  const { unit } = match.amount;
  const nextKey = tokens[match.endIndex]?.key ?? ',';
  if (unit === null || EXACT_UNITS.has(unit) || SPOON_AND_CUP_UNITS.has(unit) || nextKey !== ',') return match;

  // No name follows, so the unit word is the food: "4 cloves", "6 rolls, split".
  const count = readQuantity(tokens, 0);
  return count && { amount: { ...count.value, unit: null }, notes: [], endIndex: count.endIndex };
}

/** "Bund Petersilie", "pinch of salt", but not "can opener" or "pound cake" */
function readUnitWithoutQuantity(tokens: Tokens): AmountMatch | null {
  const match = readUnit(tokens, 0);
  if (!match?.unit || match.factor !== 1 || tokens[match.endIndex]?.kind !== 'word') return null;

  const { unit, notes, endIndex } = match;
  if (tokens[endIndex]?.key !== 'of') {
    const canStartCompound = CONTAINER_UNITS.has(unit) || EXACT_UNITS.has(unit);
    if (isUnitPartOfName(tokens, match)) return null;
    if (canStartCompound && !isKnownFood(readWords(tokens, endIndex))) return null;
  }
  return { amount: { ...NO_AMOUNT, unit }, notes, endIndex };
}

export function extractLeadingAmount(line: LineState): LineState {
  const match = readAmountBeforeName(line.tokens) ?? readUnitWithoutQuantity(line.tokens);
  if (!match) return line;
  return {
    tokens: line.tokens.slice(NAME_CONNECTORS.skipPhrase(line.tokens, match.endIndex)),
    amount: match.amount,
    notes: [...line.notes, ...match.notes],
  };
}

/** What remains of the amount in "2 ears of corn", "3cm piece ginger" and "1 tsp each salt and pepper" */
export function extractPieceWord(line: LineState): LineState {
  const { tokens } = line;
  const wordIndex = skipUnitModifiers(tokens, 0);
  const endIndex = PIECE_WORDS.skipPhrase(tokens, wordIndex);
  const nameIndex = NAME_CONNECTORS.skipPhrase(tokens, endIndex);
  if (endIndex === wordIndex || tokens[nameIndex]?.kind !== 'word') return line;
  if (nameIndex === endIndex && (line.amount === null || startsFoodName(tokens, wordIndex))) return line;
  return movePrefixToNotes(line, endIndex, nameIndex);
}

/** What remains of the amount in "1 large or 2 small onions" */
export function extractAlternativeCount(line: LineState): LineState {
  const { tokens } = line;
  const separator = line.amount && ALTERNATIVE_SEPARATORS.matchPhrase(tokens, skipUnitModifiers(tokens, 0));
  const count = separator && readQuantity(tokens, separator.endIndex);
  return count ? movePrefixToNotes(line, skipUnitModifiers(tokens, count.endIndex)) : line;
}
