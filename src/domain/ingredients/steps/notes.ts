import { identifyFood } from '@domain/foods/identify-food';

import { readDescriptors, skipDescriptors } from './descriptors';
import { isKnownFood, readFoodWords } from '../parser/known-foods';
import type { LineState } from '../parser/line-state';
import { readMeasure } from '../parser/read-measure';
import { getBracketContent, joinTokens, readWords, type Tokens } from '../parser/tokens';
import {
  ADDITION_SIGNS,
  DISTRIBUTIVE_NOTE,
  NAME_CONNECTORS,
  NAMES_WITH_NUMBERS,
  PART_PREPOSITIONS,
  VAGUE_QUANTITIES,
} from '../vocabulary/amount-words';
import {
  ALTERNATIVE_SEPARATORS,
  LIST_SEPARATORS,
  NOTE_OPENERS,
  PREPOSITIONS,
  SEASONINGS,
} from '../vocabulary/description-words';
import { VAGUE_UNITS } from '../vocabulary/unit-words';

const SEPARATOR_KEYS = new Set([',', ';', ':', '|', '=']);

/** A dash separates unless it is a hyphen: "Omega-3", "Kalbs- oder Schweineschnitzel", "Zitronensaft und -schale". */
function isSeparator(tokens: Tokens, index: number): boolean {
  const token = tokens[index];
  if (token?.key !== '-') return token !== undefined && SEPARATOR_KEYS.has(token.key);
  const isConjunction = (neighbourIndex: number) =>
    LIST_SEPARATORS.matchPhrase(tokens, neighbourIndex) ?? ALTERNATIVE_SEPARATORS.matchPhrase(tokens, neighbourIndex);
  if (isConjunction(index - 1) || isConjunction(index + 1)) return false;
  if (tokens[index - 1]?.kind === 'number' && tokens[index + 1]?.kind === 'number') return false;
  return token.text === '—' || token.hasLeadingSpace || tokens[index + 1]?.hasLeadingSpace === true;
}

/** Returns whether the words from `startIndex` up to the next separator or note are a known food. */
function startsListedFood(tokens: Tokens, startIndex: number): boolean {
  const words = readFoodWords(tokens, startIndex);
  return isKnownFood(joinTokens(words, skipDescriptors(words, 0)));
}

function offersChoice(tokens: Tokens): boolean {
  return tokens.some(({ key }) => key === 'or' || key === 'oder');
}

/** After an amount a comma usually starts a note ("200 g Käse, Gouda"), except among seasonings or after "je". */
function canListFoods({ tokens, amount, notes }: LineState): boolean {
  if (offersChoice(tokens)) return false;
  if (amount === null || VAGUE_UNITS.has(amount.unit) || SEASONINGS.matchPhrase(tokens, 0)) return true;
  return notes.some((note) => DISTRIBUTIVE_NOTE.test(note));
}

/** Returns the index after the exact or vague amount at `startIndex`, or `startIndex` if there is none. */
function skipAmount(tokens: Tokens, startIndex: number): number {
  return (VAGUE_QUANTITIES.matchPhrase(tokens, startIndex) ?? readMeasure(tokens, startIndex))?.endIndex ?? startIndex;
}

/** A further food stays in the name, where `listPurchases` finds it: "Salz, Pfeffer", "2 Eier + 1 Eigelb". */
function startsFurtherFood(tokens: Tokens, index: number, isList: boolean): boolean {
  const separator = LIST_SEPARATORS.matchPhrase(tokens, index);
  if (!separator) return false;
  const nameIndex = NAME_CONNECTORS.skipPhrase(tokens, skipAmount(tokens, separator.endIndex));
  return (isList || nameIndex > separator.endIndex) && startsListedFood(tokens, nameIndex);
}

/** "or 2 tsp dried", "und etwas mehr", "von 1 Zitrone" */
function startsFurtherAmount(tokens: Tokens, index: number): boolean {
  const conjunction =
    ADDITION_SIGNS.matchPhrase(tokens, index) ??
    ALTERNATIVE_SEPARATORS.matchPhrase(tokens, index) ??
    PART_PREPOSITIONS.matchPhrase(tokens, index);
  if (!conjunction || NAMES_WITH_NUMBERS.matchPhrase(tokens, index - 1)) return false;
  return skipAmount(tokens, conjunction.endIndex) > conjunction.endIndex;
}

/** "bubbly, active sourdough starter": only the words after the comma look like a food. */
function followsUnknownAdjective(tokens: Tokens, index: number): boolean {
  if (index !== 1 || tokens[index]?.key !== ',' || offersChoice(tokens)) return false;
  const word = joinTokens(tokens, 0, index);
  return /^[a-z]/.test(word) && !identifyFood(word).aisle && identifyFood(readWords(tokens, index + 1)).aisle !== null;
}

function findNoteStart(line: LineState): number {
  const { tokens } = line;
  const isList = canListFoods(line);
  // The search starts after the first noun, so that "boneless, skinless chicken" stays one name.
  const firstWordIndex = Math.max(
    tokens.findIndex(({ kind }) => kind !== 'symbol'),
    0,
  );
  for (let index = skipDescriptors(tokens, firstWordIndex) + 1; index < tokens.length; index++) {
    if (startsFurtherFood(tokens, index, isList) || followsUnknownAdjective(tokens, index)) continue;
    if (isSeparator(tokens, index) || NOTE_OPENERS.matchPhrase(tokens, index) || startsFurtherAmount(tokens, index)) {
      return index;
    }
  }
  return tokens.length;
}

/** Moves brackets, and everything from the first separator or phrase such as "zum Braten", to the notes. */
export function extractNotes(line: LineState): LineState {
  const { tokens } = line;
  const noteIndex = findNoteStart(line);
  const nameTokens = tokens.slice(0, noteIndex);
  const noteTokens = tokens.slice(isSeparator(tokens, noteIndex) ? noteIndex + 1 : noteIndex);
  const finalBrackets = noteTokens.at(-1)?.kind === 'bracketed' ? noteTokens.splice(-1) : [];
  const notes = [
    ...line.notes,
    ...nameTokens.filter(({ kind }) => kind === 'bracketed').map(getBracketContent),
    joinTokens(noteTokens),
    ...finalBrackets.map(getBracketContent),
  ];
  return { ...line, tokens: nameTokens.filter(({ kind }) => kind !== 'bracketed'), notes };
}

/** Moves a preparation that follows the name without a comma to the notes: "Petersilie fein gehackt". */
export function extractTrailingPreparation(line: LineState): LineState {
  const { tokens } = line;
  let index = skipDescriptors(tokens, 0) + 1;
  while (index < tokens.length) {
    const descriptors = readDescriptors(tokens, index);
    const endIndex = descriptors.at(-1)?.endIndex ?? index;
    const endsName = tokens[endIndex]?.kind !== 'word' || PREPOSITIONS.matchPhrase(tokens, endIndex) !== null;
    if (endsName && descriptors.some(({ kind }) => kind === 'preparation' || kind === 'size')) {
      // The first descriptor can be the end of the name: "egg white beaten".
      const extendsName = descriptors[0]?.kind === 'property' && isKnownFood(joinTokens(tokens, 0, index + 1));
      const noteIndex = extendsName ? index + 1 : index;
      return { ...line, tokens: tokens.slice(0, noteIndex), notes: [...line.notes, joinTokens(tokens, noteIndex)] };
    }
    index = endIndex + 1;
  }
  return line;
}
