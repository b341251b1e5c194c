import { sumBy } from '@core/collections';

import { namesKnownFood } from '../../drafts/ingredient-lines';
import type { RecognizedLine } from '../page-recognizer';
import { assembleLines } from './assemble-lines';
import { correctWords } from './correct-words';
import { sortInReadingOrder } from './reading-order';
import { createTextLine, isSameRow, type TextLine } from './text-line';

/** Below this mean confidence a line is an ornament, a part of a photo or the cut-off edge of the facing page. */
const MIN_LINE_CONFIDENCE = 0.4;
/** A header or footer is at least this many line heights away from the rest of the page. */
const MIN_MARGIN_DISTANCE = 3;

/** "84", "84 Soups", "Soups | 84", and the clock of a phone's status bar. */
const PAGE_NUMBER = /^\W*\d{1,3}(?::\d\d)?(?:\W*$| \D+$)|^\D+ \d{1,3}$/;
const YIELD_WORD = /serv|portion|person|makes|ergibt|stück|step|schritt/i;

function isLegible({ text, words }: TextLine): boolean {
  return (
    /[\p{L}\p{N}]/u.test(text) && sumBy(words, ({ confidence }) => confidence) / words.length >= MIN_LINE_CONFIDENCE
  );
}

function isHeaderOrFooter(line: TextLine, lines: TextLine[]): boolean {
  if (!PAGE_NUMBER.test(line.text) || line.text.endsWith('.') || YIELD_WORD.test(line.text)) return false;
  const distances = lines
    .filter((other) => !isSameRow(other, line) && /\p{L}{3}/u.test(other.text))
    .map((other) => (other.centerY - line.centerY) / line.height);
  const isInMargin = Math.min(...distances) > MIN_MARGIN_DISTANCE || Math.max(...distances) < -MIN_MARGIN_DISTANCE;
  return isInMargin && !namesKnownFood(line.text);
}

/** Returns the printed lines of one page in reading order, without noise and page numbers. */
export function arrangePage(recognizedLines: RecognizedLine[], pageIndex: number): TextLine[] {
  const runs = recognizedLines.map((line) => createTextLine({ ...line, words: correctWords(line.words) }, pageIndex));
  const lines = assembleLines(runs).filter(isLegible);
  return sortInReadingOrder(lines.filter((line) => !isHeaderOrFooter(line, lines)));
}
