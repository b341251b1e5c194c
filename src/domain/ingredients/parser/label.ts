import { isKnownFood } from './known-foods';
import { readMeasure } from './read-measure';
import { readWords, type Tokens } from './tokens';
import { VAGUE_QUANTITIES } from '../vocabulary/amount-words';
import { HEADING_OPENERS, PURPOSE_OPENERS, SECTION_WORDS } from '../vocabulary/heading-words';

export const MAX_LABEL_TOKEN_COUNT = 8;

function startsIngredient(tokens: Tokens, startIndex: number): boolean {
  return isKnownFood(readWords(tokens, readMeasure(tokens, startIndex)?.endIndex ?? startIndex));
}

/** "Für die Form: Butter", "für die Form etwas Butter", "zum Bestreichen 1 Ei", "Zum Braten Öl" */
function skipPurpose(tokens: Tokens): number {
  for (const [index, { kind, key, hasLeadingSpace }] of tokens.slice(0, MAX_LABEL_TOKEN_COUNT).entries()) {
    if (index < 2) continue;
    if (key === ':' || key === ',' || (key === '-' && hasLeadingSpace)) return index + 1;
    const canStartIngredient = kind === 'number' || (index === 2 && PURPOSE_OPENERS.matchPhrase(tokens, 0));
    if (VAGUE_QUANTITIES.matchPhrase(tokens, index) || (canStartIngredient && startsIngredient(tokens, index))) {
      return index;
    }
  }
  return 0;
}

/** Returns the index after a heading that shares its line with an ingredient ("Sauce: 2 EL Senf"), or 0. */
export function skipLabel(tokens: Tokens): number {
  if (HEADING_OPENERS.matchPhrase(tokens, 0)) return skipPurpose(tokens);

  const colonIndex = tokens.findIndex(({ kind }) => kind !== 'word');
  if (tokens[colonIndex]?.key !== ':' || readMeasure(tokens, 0)) return 0;
  // In "Butter: 2 EL zum Braten" the text before the colon is the name.
  const measure = readMeasure(tokens, colonIndex + 1);
  const precedesMeasuredName =
    measure && tokens[measure.endIndex]?.kind === 'word' && !isKnownFood(readWords(tokens, 0));
  const isLabel =
    precedesMeasuredName ||
    SECTION_WORDS.skipPhrase(tokens, 0) === colonIndex ||
    startsIngredient(tokens, colonIndex + 1);
  return isLabel ? colonIndex + 1 : 0;
}
