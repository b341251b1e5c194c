import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { MAX_LABEL_TOKEN_COUNT, skipLabel } from './parser/label';
import { removeListMarker } from './parser/list-marker';
import { readMeasure } from './parser/read-measure';
import { tokenizeText, type Tokens } from './parser/tokens';
import { HEADING_OPENERS, SECTION_WORDS } from './vocabulary/heading-words';

const MAX_HEADING_LENGTH = 80;

/** The title of the whole list, which names no group. */
const LIST_TITLE = /^(?:ingredients|you will need|zutaten|zutatenliste)(?: (?:for|für) \d+(?: \S+)?)?$/i;

const UPPERCASE_LINE = /^[A-ZÄÖÜ][A-ZÄÖÜß &+-]{3,39}$/;

/** "## Teig", "**Teig**", "== Teig ==", "[Teig]", "Teig:", and "Teig ---" once its leading dashes are gone. */
const HEADING_MARKS = /^#|^[*_=~]{2}.*[*_=~]$|^\[[^\]]*\]$|(?::|[ -][-–—])$/;
const MARK_CHARACTERS = /^[#*_=~[ ]+|[-–—#*_=~\]: ]{1,40}$/g;

function containsAmount(tokens: Tokens): boolean {
  return tokens.some(({ kind }, index) => {
    if (kind !== 'number') return false;
    const unit = readMeasure(tokens, index)?.amount.unit;
    // A length is the size of a tin: "Für eine Springform 26 cm".
    return (index === 0 && tokens[1]?.key !== '.') || (unit && unit !== 'cm' && unit !== 'inch');
  });
}

function isUnmarkedHeading(tokens: Tokens): boolean {
  if (SECTION_WORDS.skipPhrase(tokens, 0) === tokens.length) return true;
  if (tokens.length < 2 || tokens.length > MAX_LABEL_TOKEN_COUNT) return false;
  return HEADING_OPENERS.matchPhrase(tokens, 0) !== null && skipLabel(tokens) === 0;
}

function readCleanedHeading(text: string): string | null {
  if (text.length > MAX_HEADING_LENGTH) return null;

  const isMarked = HEADING_MARKS.test(text);
  if (!isMarked && /^\d/.test(text)) return null;

  const heading = isMarked ? text.replace(MARK_CHARACTERS, '') : text;
  const tokens = tokenizeText(heading);
  if (!isMarked && !isUnmarkedHeading(tokens)) return null;
  return tokens.some(({ kind }) => kind === 'word') && !containsAmount(tokens) ? heading : null;
}

/** Returns the text of a group heading, or null if `line` could be an ingredient. */
export function readHeading(line: string): string | null {
  return readCleanedHeading(removeListMarker(line));
}

/** Capitals mark headings only if several such lines each stand above an ordinary line; one alone may be a brand. */
function findUppercaseHeadings(lines: string[]): Set<string> {
  const headings = lines.filter((line, index) => UPPERCASE_LINE.test(line) && /[a-z]{3}/.test(lines[index + 1] ?? ''));
  return new Set(headings.length > 1 ? headings : []);
}

/**
 * Cleans `lines` and turns each heading into the `group` of the lines below it. Consecutive headings are joined, and
 * headings with no line below them stay lines, so that no text is lost.
 */
export function groupIngredientLines(lines: string[]): DraftIngredient[] {
  const texts = lines.map(removeListMarker).filter((line) => /[^-#*_=~.,;: ]/.test(line));
  const uppercaseHeadings = findUppercaseHeadings(texts);
  const ingredients: DraftIngredient[] = [];
  let group: string | null = null;
  let pendingHeadings: string[] = [];

  for (const text of texts) {
    const heading = uppercaseHeadings.has(text) ? text : readCleanedHeading(text);
    if (heading !== null) {
      if (!LIST_TITLE.test(heading)) pendingHeadings.push(heading);
      continue;
    }
    if (pendingHeadings.length > 0) group = pendingHeadings.join(' – ');
    pendingHeadings = [];
    ingredients.push({ text, group });
  }
  return [...ingredients, ...pendingHeadings.map((text) => ({ text, group }))];
}
