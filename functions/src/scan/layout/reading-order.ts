import { isSameBlock, overlapsHorizontally, sortFromTop, type TextLine } from './text-line';
import { classifySectionLabel } from '../../drafts/section-labels';

/** In perspective a gutter leans. These slopes, in x per y, are tried in this order. */
const GUTTER_SLOPES = [0, -0.02, 0.02, -0.04, 0.04, -0.06, 0.06, -0.09, 0.09, -0.12, 0.12];
/** A gutter is sought this many line heights before the start of a line. */
const GUTTER_OFFSET = 0.6;
/** Two lines within this many line heights of each other stand side by side. */
const SIDE_BY_SIDE_TOLERANCE = 1.5;

/** The lines of a page around one gutter. Each list is sorted from the top. */
interface ColumnSplit {
  above: TextLine[];
  left: TextLine[];
  right: TextLine[];
  below: TextLine[];
}

function hasLeftNeighbor(line: TextLine, lines: TextLine[]): boolean {
  return lines.some(
    (other) => other.right < line.left && Math.abs(other.centerY - line.centerY) < SIDE_BY_SIDE_TOLERANCE * line.height,
  );
}

/** Extends a gutter up and down from the start of `seed` until a line crosses it. */
function traceGutter(sortedLines: TextLine[], seed: TextLine, slope: number): ColumnSplit {
  const getGutterX = (line: TextLine) =>
    seed.left - GUTTER_OFFSET * seed.height + slope * (line.centerY - seed.centerY);
  const crossesGutter = (line: TextLine) => line.left < getGutterX(line) && line.right > getGutterX(line);

  const seedIndex = sortedLines.indexOf(seed);
  const startIndex = sortedLines.findLastIndex((line, index) => index < seedIndex && crossesGutter(line)) + 1;
  const crossingIndex = sortedLines.findIndex((line, index) => index > seedIndex && crossesGutter(line));
  const endIndex = crossingIndex < 0 ? sortedLines.length : crossingIndex;
  const columnLines = sortedLines.slice(startIndex, endIndex);
  return {
    above: sortedLines.slice(0, startIndex),
    left: columnLines.filter((line) => line.left < getGutterX(line)),
    right: columnLines.filter((line) => line.left >= getGutterX(line)),
    below: sortedLines.slice(endIndex),
  };
}

/** Returns whether a column runs on past an end of the gutter, beside the line that ends it. */
function interruptsColumn({ above, left, right, below }: ColumnSplit): boolean {
  const columnLines = [...left, ...right];
  const listBeside = (lines: TextLine[], crossingLine?: TextLine) =>
    lines.filter((line) => crossingLine && !overlapsHorizontally(line, crossingLine));
  return (
    listBeside(above, above.at(-1)).some((upper) => columnLines.some((line) => isSameBlock(upper, line))) ||
    listBeside(below, below[0]).some((lower) => columnLines.some((line) => isSameBlock(line, lower)))
  );
}

/** A short label above full-width text does not reach the gutter, but it is no part of the left column. */
function moveTrailingLabel(split: ColumnSplit): ColumnSplit {
  const rightBottom = split.right.at(-1)?.centerY ?? 0;
  const labelIndex = split.left.findIndex((line) => line.centerY > rightBottom && classifySectionLabel(line.text));
  if (labelIndex < 0 || !isSameBlock(split.left.at(-1), split.below[0])) return split;
  return { ...split, left: split.left.slice(0, labelIndex), below: [...split.left.slice(labelIndex), ...split.below] };
}

/** Orders the lines of one page by cutting it, recursively, at the gutter that separates the most lines. */
export function sortInReadingOrder(lines: TextLine[]): TextLine[] {
  const sortedLines = sortFromTop(lines);
  const splits = sortedLines
    .filter((line) => hasLeftNeighbor(line, lines))
    .flatMap((seed) => GUTTER_SLOPES.map((slope) => traceGutter(sortedLines, seed, slope)))
    .filter(({ left }) => left.length > 0);
  splits.sort((first, second) => second.left.length * second.right.length - first.left.length * first.right.length);
  const bestSplit = splits.find((split) => !interruptsColumn(split)) ?? splits[0];
  if (!bestSplit) return sortedLines;

  const { above, left, right, below } = moveTrailingLabel(bestSplit);
  return [above, left, right, below].flatMap(sortInReadingOrder);
}
