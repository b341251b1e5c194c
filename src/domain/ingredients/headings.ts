import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { isKnownFood } from './parser/known-foods';
import { removeListMarker } from './parser/list-marker';
import { readMeasure } from './parser/read-measure';
import { joinTokens, tokenizeText, type Tokens } from './parser/tokens';
import { VAGUE_QUANTITIES } from './vocabulary/amount-words';
import { HEADING_OPENERS, LIST_TITLES, PURPOSE_OPENERS, SECTION_WORDS } from './vocabulary/heading-words';

const MAX_HEADING_LENGTH = 80;
const MAX_UNMARKED_HEADING_TOKEN_COUNT = 8;

/** "## Teig", "**Teig**", "== Teig ==", "[Teig]", "Teig:", and "Teig ---" once its leading dashes are gone. */
const HEADING_MARKS = /^#|^[*_=~]{2}.*[*_=~]$|^\[[^\]]*\]$|(?::|[ -][-–—])$/;
const MARK_CHARACTERS = /^[#*_=~[ ]+|[-–—#*_=~\]: ]{1,40}$/g;

function containsAmount(tokens: Tokens): boolean {
  return tokens.some(({ kind }, index) => {
    if (kind !== 'number') return false;
    const unit = readMeasure(tokens, index)?.amount.unit;
    // A length is the size of a tin: "Für eine Springform 26 cm".
    return index === 0 || (unit && unit !== 'cm' && unit !== 'inch');
  });
}

function isUnmarkedHeading(tokens: Tokens): boolean {
  const words = tokens.filter(({ kind }) => kind !== 'bracketed');
  if (SECTION_WORDS.matchPhrase(tokens, 0)?.endIndex === tokens.length) return true;
  if (words.length < 2 || words.length > MAX_UNMARKED_HEADING_TOKEN_COUNT) return false;
  if (!HEADING_OPENERS.matchPhrase(words, 0)) return false;

  // These name a food: "Zum Braten Öl", "Für die Form: Butter", "für die Form etwas Butter", "zum Bestreichen 1 Ei".
  if (PURPOSE_OPENERS.matchPhrase(words, 0) && isKnownFood(joinTokens(words, 2))) return false;
  return !words.some(
    ({ kind, key }, index) =>
      key === ':' ||
      key === ',' ||
      VAGUE_QUANTITIES.matchPhrase(words, index) ||
      (kind === 'number' && index > 1 && isKnownFood(joinTokens(words, index + 1))),
  );
}

/** Returns the text of a group heading, or null if `line` could be an ingredient. */
export function readHeading(line: string): string | null {
  const text = removeListMarker(line);
  if (text.length > MAX_HEADING_LENGTH) return null;

  const isMarked = HEADING_MARKS.test(text);
  const heading = isMarked ? removeListMarker(text.replace(MARK_CHARACTERS, '')) : text;
  const tokens = tokenizeText(heading);
  if (!tokens.some(({ kind }) => kind === 'word') || containsAmount(tokens)) return null;
  return isMarked || isUnmarkedHeading(tokens) ? heading : null;
}

function isListTitle(heading: string): boolean {
  const tokens = tokenizeText(heading);
  return LIST_TITLES.skipPhrase(tokens, 0) === tokens.length;
}

/**
 * Cleans `lines` and turns each heading into the `group` of the lines below it. Consecutive headings are joined, and
 * headings with no line below them stay lines, so that no text is lost.
 */
export function groupIngredientLines(lines: string[]): DraftIngredient[] {
  const ingredients: DraftIngredient[] = [];
  let group: string | null = null;
  let pendingHeadings: string[] = [];

  for (const text of lines.map(removeListMarker).filter((line) => /[^-#*_=~.,;: ]/.test(line))) {
    const heading = readHeading(text);
    if (heading !== null) {
      if (!isListTitle(heading)) pendingHeadings.push(heading);
      continue;
    }
    if (pendingHeadings.length > 0) group = pendingHeadings.join(' – ');
    pendingHeadings = [];
    ingredients.push({ text, group });
  }
  return [...ingredients, ...pendingHeadings.map((text) => ({ text, group }))];
}
