import { findMaxBy } from '@core/collections';
import { parseAmount } from '@domain/ingredients/parse-amount';

import { createTextLine, isSameBlock, isSameRow, sortFromTop, splitIntoRuns, type TextLine } from './text-line';
import { namesKnownFood, startsWithNumber } from '../../drafts/ingredient-lines';

// Lengths are in line heights.
const MAX_WORD_GAP = 1.1;
const MAX_JUSTIFIED_GAP = 4;
const MAX_MARKER_GAP = 3.5;
const MAX_CELL_GAP = 12;
const ALIGNMENT_TOLERANCE = 0.6;
const ALIGNMENT_REACH = 7;
/** A position is the edge of a column when this many nearby lines start there. */
const MIN_ALIGNED_LINE_COUNT = 2;

const MARKER = /^(?:[•*–-]|\d{1,2}[.)]?)$/;

function isAmountCell({ text }: TextLine): boolean {
  return startsWithNumber(text) && parseAmount(text) !== null;
}

function isColumnEdge(x: number, line: TextLine, lines: TextLine[]): boolean {
  const alignedLines = lines.filter(
    (other) =>
      !isSameRow(other, line) &&
      Math.abs(other.centerY - line.centerY) < ALIGNMENT_REACH * line.height &&
      Math.abs(other.left - x) < ALIGNMENT_TOLERANCE * line.height,
  );
  return alignedLines.length >= MIN_ALIGNED_LINE_COUNT;
}

/** The detector joins two columns when the gutter between them is narrow. */
function splitAtGutters(line: TextLine, lines: TextLine[]): TextLine[] {
  return splitIntoRuns(
    line.words,
    (word, previous) => word.left - previous.right > MAX_WORD_GAP * line.height && isColumnEdge(word.left, line, lines),
  ).map((words) => createTextLine({ ...line, words }, line.pageIndex));
}

/** A wide space of justified text has a line above or below that runs across it. A gutter has none. */
function isJustifiedGap(start: TextLine, end: TextLine, lines: TextLine[]): boolean {
  const isBridge = (other: TextLine) =>
    (isSameBlock(other, end) || isSameBlock(end, other)) && other.left < start.right && other.right > end.left;
  return !isColumnEdge(end.left, end, lines) && lines.some(isBridge);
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

function continuesLine(start: TextLine, end: TextLine, lines: TextLine[]): boolean {
  const gap = (end.left - start.right) / Math.min(start.height, end.height);
  if (gap < MAX_WORD_GAP) return true;
  if (MARKER.test(start.text) && gap < MAX_MARKER_GAP) return true;
  if (isAmountCell({ ...start, text: start.text.replace(/^• /, '') })) {
    return gap < MAX_CELL_GAP && !startsWithNumber(end.text);
  }
  // Some apps put the amount at the right edge: "Mehl      200 g".
  if (isAmountCell(end) && !findRightNeighbor(end, lines) && !startsWithNumber(start.text)) {
    if (namesKnownFood(start.text)) return true;
  }
  return gap < MAX_JUSTIFIED_GAP && isJustifiedGap(start, end, lines);
}

function joinLines(start: TextLine, end: TextLine): TextLine {
  const longerLine = start.text.length > end.text.length ? start : end;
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
