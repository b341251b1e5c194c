import { findMaxBy, sumBy } from '@core/collections';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { removeListMarker } from '@domain/ingredients/parser/list-marker';
import { tokenizeText } from '@domain/ingredients/parser/tokens';
import { VAGUE_QUANTITIES } from '@domain/ingredients/vocabulary/amount-words';

import {
  createTextLine,
  hasSameSize,
  isSameBlock,
  isSameRow,
  sortFromTop,
  splitIntoRuns,
  type TextLine,
} from './text-line';
import { namesKnownFood, startsWithNumber } from '../../drafts/ingredient-lines';

// Lengths are in line heights.
const MIN_GUTTER_WIDTH = 0.7;
const MIN_COLUMN_WIDTH = 7;
const MAX_WORD_GAP = 1.3;
const MAX_JUSTIFIED_GAP = 4;
const MAX_MARKER_GAP = 3.5;
const MAX_CELL_GAP = 12;
const ALIGNMENT_TOLERANCE = 0.6;
const ALIGNMENT_REACH = 8;
/** A position is the edge of a column when this many nearby lines start there. */
const MIN_ALIGNED_LINE_COUNT = 2;
/** A word after a wide gap counts less than the start of a line, because justified text aligns by chance. */
const INNER_ALIGNMENT_WEIGHT = 0.7;

const PLACEHOLDER_NAME = 'rice';
const MARKER = /^(?:[•*–-]|\d{1,2}[.)]?)$/;

/** Returns whether `text` is all that precedes a food's name in a table: "200 g", "1 große", "etwas". */
function isAmountCell(text: string): boolean {
  const cell = removeListMarker(text);
  const statesQuantity = startsWithNumber(cell) || VAGUE_QUANTITIES.matchPhrase(tokenizeText(cell), 0) !== null;
  return statesQuantity && parseIngredientLine(`${cell} ${PLACEHOLDER_NAME}`).name === PLACEHOLDER_NAME;
}

function splitAtWideGaps({ words, height }: TextLine, canSplitAt: (x: number) => boolean) {
  return splitIntoRuns(
    words,
    ({ left }, previous) => left - previous.right > MIN_GUTTER_WIDTH * height && canSplitAt(left),
  );
}

/** Returns the lines near `line`, up to the first above and below that has a word on the vertical at `x`. */
function listLinesAlongGap(x: number, line: TextLine, lines: TextLine[]): TextLine[] {
  const blockedRows = lines
    .filter((other) => !isSameRow(other, line) && other.words.some(({ left, right }) => left < x && right > x))
    .map(({ centerY }) => centerY);
  const reach = ALIGNMENT_REACH * line.height;
  const top = Math.max(line.centerY - reach, ...blockedRows.filter((y) => y < line.centerY));
  const bottom = Math.min(line.centerY + reach, ...blockedRows.filter((y) => y > line.centerY));
  return lines.filter((other) => !isSameRow(other, line) && other.centerY > top && other.centerY < bottom);
}

function isColumnEdge(x: number, line: TextLine, lines: TextLine[]): boolean {
  const tolerance = ALIGNMENT_TOLERANCE * line.height;
  const alignedCount = sumBy(listLinesAlongGap(x - tolerance, line, lines), (other) => {
    const runIndex = splitAtWideGaps(other, () => true).findIndex(([word]) => Math.abs(word.left - x) < tolerance);
    if (runIndex < 0) return 0;
    return runIndex === 0 ? 1 : INNER_ALIGNMENT_WEIGHT;
  });
  return alignedCount >= MIN_ALIGNED_LINE_COUNT;
}

/** The detector joins two columns when the gutter between them is narrow. */
function splitAtGutters(line: TextLine, lines: TextLine[]): TextLine[] {
  const peers = lines.filter((other) => hasSameSize(other, line));
  const runs = splitAtWideGaps(
    line,
    (x) => x - line.left > MIN_COLUMN_WIDTH * line.height && isColumnEdge(x, line, peers),
  );
  return runs.map((words) => createTextLine({ ...line, words }, line.pageIndex));
}

/** A wide space of justified text has a line above or below that runs across it, and no column behind it. */
function isJustifiedGap(start: TextLine, end: TextLine, lines: TextLine[]): boolean {
  const isBridge = (other: TextLine) =>
    (isSameBlock(other, end) || isSameBlock(end, other)) && other.left < start.right && other.right > end.left;
  const gapX = (start.right + end.left) / 2;
  const columnLines = listLinesAlongGap(gapX, end, lines).filter(({ left }) => left > gapX && left < end.right);
  return lines.some(isBridge) && columnLines.length <= MIN_ALIGNED_LINE_COUNT;
}

/** A large step number spans two rows and belongs to the upper one. */
function findRightNeighbor(line: TextLine, lines: TextLine[]): TextLine | undefined {
  const candidates = lines.filter(
    (other) =>
      other.left > line.left &&
      (isSameRow(line, other) || (MARKER.test(line.text) && Math.abs(other.centerY - line.centerY) < line.height / 2)),
  );
  const nearest = findMaxBy(candidates, ({ left }) => -left);
  return nearest && sortFromTop(candidates).find(({ left }) => left < nearest.left + nearest.height);
}

/** Some apps put the amount at the right edge: "Mehl      200 g". */
function isTrailingAmount(start: TextLine, end: TextLine, lines: TextLine[]): boolean {
  const isBareName = !startsWithNumber(start.text) && namesKnownFood(start.text);
  return isBareName && isAmountCell(end.text) && !findRightNeighbor(end, lines);
}

function continuesLine(start: TextLine, end: TextLine, lines: TextLine[]): boolean {
  const gap = (end.left - start.right) / Math.min(start.height, end.height);
  if (gap < MIN_GUTTER_WIDTH || (MARKER.test(start.text) && gap < MAX_MARKER_GAP)) return true;
  if (isAmountCell(start.text) && !startsWithNumber(end.text)) return gap < MAX_CELL_GAP;
  if (isTrailingAmount(start, end, lines)) return true;
  if (isColumnEdge(end.left, end, lines)) return start.words.length === 1 && gap < MAX_WORD_GAP;
  return gap < MAX_WORD_GAP || (gap < MAX_JUSTIFIED_GAP && isJustifiedGap(start, end, lines));
}

function joinLines(start: TextLine, end: TextLine): TextLine {
  const longerLine = start.right - start.left > end.right - end.left ? start : end;
  return createTextLine({ ...longerLine, words: [...start.words, ...end.words] }, start.pageIndex);
}

/** Turns the detected runs of one page into printed lines: columns are separated, and cells of one row are joined. */
export function assembleLines(runs: TextLine[]): TextLine[] {
  const parts = runs.flatMap((run) => splitAtGutters(run, runs)).sort((first, second) => first.left - second.left);
  const unusedParts = new Set(parts);
  const lines: TextLine[] = [];
  for (let line of unusedParts) {
    let next = findRightNeighbor(line, parts);
    while (next && unusedParts.has(next) && continuesLine(line, next, parts)) {
      unusedParts.delete(next);
      line = joinLines(line, next);
      next = findRightNeighbor(next, parts);
    }
    lines.push(line);
  }
  return lines;
}
