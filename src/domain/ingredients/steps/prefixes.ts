import { isKnownFood } from '../parser/known-foods';
import type { LineState } from '../parser/line-state';
import { readMeasure, readUnit, skipUnitModifiers } from '../parser/read-measure';
import { getBracketContent, joinTokens, readWords, type Tokens } from '../parser/tokens';
import {
  FOOD_PARTS,
  NAME_CONNECTORS,
  PART_PREPOSITIONS,
  QUALIFIERS,
  VAGUE_QUANTITIES,
} from '../vocabulary/amount-words';
import { HEADING_OPENERS, SECTION_WORDS } from '../vocabulary/heading-words';
import { skipDescriptors } from './descriptors';

/** Moves the tokens before `noteEndIndex` to the notes and continues at `restIndex`, unless nothing would remain. */
function movePrefixToNotes(line: LineState, noteEndIndex: number, restIndex = noteEndIndex): LineState {
  const { tokens, notes } = line;
  if (restIndex === 0 || restIndex >= tokens.length) return line;
  return { ...line, tokens: tokens.slice(restIndex), notes: [...notes, joinTokens(tokens, 0, noteEndIndex)] };
}

function startsIngredient(tokens: Tokens, startIndex: number): boolean {
  return isKnownFood(readWords(tokens, readMeasure(tokens, startIndex)?.endIndex ?? startIndex));
}

/** "Für die Form: Butter", "Sauce: 2 EL Senf", "(optional) 1 egg", but not "Mehl: 200 g" */
export function extractLabel(line: LineState): LineState {
  const { tokens } = line;
  if (tokens[0]?.kind === 'bracketed') {
    return { ...line, tokens: tokens.slice(1), notes: [...line.notes, getBracketContent(tokens[0])] };
  }

  const colonIndex = tokens.findIndex(({ key }) => key === ':');
  if (colonIndex < 0 || readMeasure(tokens, 0)) return line;
  const isLabel =
    HEADING_OPENERS.matchPhrase(tokens, 0) !== null ||
    SECTION_WORDS.skipPhrase(tokens, 0) === colonIndex ||
    (tokens.slice(0, colonIndex).every(({ kind }) => kind === 'word') && startsIngredient(tokens, colonIndex + 1));
  return isLabel ? movePrefixToNotes(line, colonIndex, colonIndex + 1) : line;
}

/** "ca. 200 g", "evtl. etwas", "scant 1 cup", "a generous ½ cup" */
export function extractQualifiers(line: LineState): LineState {
  const { tokens } = line;
  const qualifierEndIndex = QUALIFIERS.skipPhrase(tokens, QUALIFIERS.skipPhrase(tokens, 0));
  const modifierEndIndex = skipUnitModifiers(tokens, NAME_CONNECTORS.skipPhrase(tokens, qualifierEndIndex));
  const modifiesNumber =
    tokens[modifierEndIndex]?.kind === 'number' && !NAME_CONNECTORS.matchPhrase(tokens, modifierEndIndex - 1);
  return movePrefixToNotes(line, modifiesNumber ? modifierEndIndex : qualifierEndIndex);
}

/** "etwas Salz", "a few sprigs of thyme". The unit goes to the note too, because alone it would read as one sprig. */
export function extractVagueQuantity(line: LineState): LineState {
  const { tokens } = line;
  const vagueQuantity = VAGUE_QUANTITIES.matchPhrase(tokens, 0);
  // Capitalised, "ein Paar" is exactly two.
  if (!vagueQuantity || tokens[1]?.text === 'Paar' || tokens[vagueQuantity.endIndex]?.kind !== 'word') return line;

  const unit = readUnit(tokens, vagueQuantity.endIndex);
  const { endIndex } = unit && tokens[unit.endIndex]?.kind === 'word' ? unit : vagueQuantity;
  return movePrefixToNotes(line, endIndex, NAME_CONNECTORS.skipPhrase(tokens, endIndex));
}

function skipFoodParts(tokens: Tokens, startIndex: number): number {
  const part = FOOD_PARTS.matchPhrase(tokens, skipDescriptors(tokens, startIndex));
  return part ? skipFoodParts(tokens, part.endIndex) : startIndex;
}

/** "Saft einer Zitrone", "grated zest and juice of 2 limes" */
export function extractFoodPart(line: LineState): LineState {
  const partEndIndex = skipFoodParts(line.tokens, 0);
  if (partEndIndex === 0) return line;
  const amountIndex = PART_PREPOSITIONS.skipPhrase(line.tokens, partEndIndex);
  const rest = extractQualifiers(movePrefixToNotes(line, partEndIndex, amountIndex));
  const measure = readMeasure(rest.tokens, 0);
  return measure && measure.endIndex < rest.tokens.length && rest.tokens.at(-1)?.key !== 'x' ? rest : line;
}
