import { skipDescriptors } from './descriptors';
import { skipLabel } from '../parser/label';
import { movePrefixToNotes, type LineState } from '../parser/line-state';
import { readMeasure, readUnit, skipUnitModifiers } from '../parser/read-measure';
import { getBracketContent, type Tokens } from '../parser/tokens';
import {
  FOOD_PARTS,
  NAME_CONNECTORS,
  PART_PREPOSITIONS,
  QUALIFIERS,
  VAGUE_QUANTITIES,
} from '../vocabulary/amount-words';

/** "Für die Form: Butter", "Sauce: 2 EL Senf", "(optional) 1 egg", but not "Mehl: 200 g" */
export function extractLabel(line: LineState): LineState {
  const { tokens } = line;
  if (tokens[0]?.kind === 'bracketed') {
    return { ...line, tokens: tokens.slice(1), notes: [...line.notes, getBracketContent(tokens[0])] };
  }
  return movePrefixToNotes(line, skipLabel(tokens));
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
