import type { RecognizedLine, RecognizedWord } from '../page-recognizer';

const GAP_PITCH_RATIO = 1.25;
/** Lines whose heights have at least this ratio are set in the same size. */
const SAME_SIZE_RATIO = 0.8;

// Lengths are in line heights.
const SAME_ROW_TOLERANCE = 0.6;
/** Lines that are further apart than this belong to different blocks of text. */
const MAX_BLOCK_PITCH = 3.6;
const SPACE_WIDTH = 0.8;

/** After these words a final hyphen stands for an omitted ending: "Ober- und Unterhitze", "6- to 8-ounce". */
const SUSPENDING_WORDS = /^(?:und|oder|bzw\.|and|or|to)$/;
/** First parts of English compounds whose hyphen stays when it falls at the end of a line. */
const COMPOUND_STARTS = /^(?:one|two|three|four|five|half|all|medium|extra|well|self|low|flat|free|semi|bite)-$/i;

export interface TextLine extends RecognizedLine {
  text: string;
  left: number;
  right: number;
  pageIndex: number;
}

export function joinWords(words: RecognizedWord[]): string {
  return words.map(({ text }) => text).join(' ');
}

export function createTextLine({ words, centerY, height }: RecognizedLine, pageIndex: number): TextLine {
  const [left, right] = [words[0]?.left ?? 0, words.at(-1)?.right ?? 0];
  return { words, centerY, height, text: joinWords(words), left, right, pageIndex };
}

export function sortFromTop(lines: TextLine[]): TextLine[] {
  return [...lines].sort((first, second) => first.centerY - second.centerY);
}

export function isSameRow(first: TextLine, second: TextLine): boolean {
  return Math.abs(first.centerY - second.centerY) < SAME_ROW_TOLERANCE * Math.min(first.height, second.height);
}

export function hasSameSize(first: TextLine, second: TextLine): boolean {
  return Math.min(first.height, second.height) >= SAME_SIZE_RATIO * Math.max(first.height, second.height);
}

export function overlapsHorizontally(first: TextLine, second: TextLine): boolean {
  return first.left < second.right && second.left < first.right;
}

/** Returns the vertical distance from `upper` down to `lower`, or Infinity if they are not in one block of text. */
export function getPitch(upper: TextLine | undefined, lower: TextLine | undefined): number {
  if (!upper || !lower || upper.pageIndex !== lower.pageIndex || isSameRow(upper, lower)) return Infinity;
  const pitch = lower.centerY - upper.centerY;
  const maxDistance = MAX_BLOCK_PITCH * Math.min(upper.height, lower.height);
  const horizontalGap = Math.max(lower.left - upper.right, upper.left - lower.right);
  return pitch > 0 && pitch < maxDistance && horizontalGap < maxDistance ? pitch : Infinity;
}

export function isSameBlock(upper: TextLine | undefined, lower: TextLine | undefined): boolean {
  return getPitch(upper, lower) < Infinity;
}

/** Returns whether the line at `index` is further from the line above it than its neighbors are from theirs. */
export function followsGap(lines: TextLine[], index: number): boolean {
  const getPitchAbove = (lineIndex: number) => getPitch(lines[lineIndex - 1], lines[lineIndex]);
  return getPitchAbove(index) > GAP_PITCH_RATIO * Math.min(getPitchAbove(index - 1), getPitchAbove(index + 1));
}

/** Returns whether `line`, which follows `previous` in reading order, is the first of another column or page. */
export function startsColumn(previous: TextLine, line: TextLine): boolean {
  return line.pageIndex !== previous.pageIndex || line.centerY < previous.centerY || isSameRow(previous, line);
}

/** Returns whether the first word of `line` would have fitted after `previous`, so that the break was deliberate. */
export function fitsOnPreviousLine(previous: TextLine, line: TextLine, columnRight: number): boolean {
  const firstWordWidth = (line.words[0]?.right ?? line.right) - line.left;
  return previous.right + SPACE_WIDTH * line.height + firstWordWidth < columnRight;
}

/** Joins the two parts of a word that a line break divides, or returns null if they are two words. */
function joinHyphenatedWord(start: string, end: string): string | null {
  if (!/[\p{L}\p{N}]-$/u.test(start) || SUSPENDING_WORDS.test(end)) return null;
  const isSyllableBreak = /\p{L}-$/u.test(start) && /^\p{Ll}/u.test(end) && !COMPOUND_STARTS.test(start);
  return (isSyllableBreak ? start.slice(0, -1) : start) + end;
}

/** Returns the words of the consecutive `lines` with their hyphenation undone. */
export function unwrapLines(lines: TextLine[]): RecognizedWord[] {
  const words: RecognizedWord[] = [];
  for (const line of lines) {
    const [start, end] = [words.at(-1), line.words[0]];
    const text = start && end && joinHyphenatedWord(start.text, end.text);
    if (text) words.splice(-1, 1, { ...start, text, confidence: Math.min(start.confidence, end.confidence) });
    words.push(...line.words.slice(text ? 1 : 0));
  }
  return words;
}

/** Splits `items` into runs. `startsRun` receives each item but the first, with the run so far. */
export function splitIntoRuns<T>(
  items: T[],
  startsRun: (item: T, previous: T, run: [T, ...T[]]) => boolean,
): [T, ...T[]][] {
  const runs: [T, ...T[]][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (!run || startsRun(item, run.at(-1) ?? run[0], run)) runs.push([item]);
    else run.push(item);
  }
  return runs;
}
