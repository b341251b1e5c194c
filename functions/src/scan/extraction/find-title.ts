import { findMaxBy } from '@core/collections';
import { readHeading } from '@domain/ingredients/headings';

import { isFactLine } from './facts';
import { namesFood, STEP_NUMBER } from './wording';
import { classifySectionLabel } from '../../drafts/section-labels';
import {
  getPitch,
  hasSameSize,
  isSameBlock,
  joinWords,
  sortFromTop,
  unwrapLines,
  type TextLine,
} from '../layout/text-line';
import { getMean, getMedian } from '../statistics';

const MAX_WORD_COUNT = 12;
const MAX_LINE_COUNT = 4;
/** Text this many times as high as the body text is display type. */
const DISPLAY_SIZE_RATIO = 1.25;
/** In line heights. */
const MAX_TITLE_PITCH = 1.9;

/** What counts besides size, in multiples of the body text's height. */
const WEIGHTS = { capitals: 0.2, foodWord: 0.25, lowerCaseStart: -0.4, lineAbove: -0.04, laterPage: -0.6 };
const MAX_COUNTED_LINES_ABOVE = 12;

const MINOR_WORDS = /^(?:and|or|with|of|in|on|the|a|und|oder|mit|auf|aus|im|vom|von|nach|dem|der)$/;

function canBeTitle({ text, words }: TextLine): boolean {
  const isLabel = classifySectionLabel(text) !== null || isFactLine(text) || STEP_NUMBER.test(text);
  return !isLabel && words.length <= MAX_WORD_COUNT && /\p{L}{3}/u.test(text) && !/[.:]"?$/.test(text);
}

function getBodyHeight(lines: TextLine[]): number {
  return getMedian(lines.flatMap(({ words, height }) => words.map(() => height)));
}

function scoreTitle(line: TextLine, lines: TextLine[], bodyHeight: number): number {
  const { text, words, pageIndex } = line;
  const linesAbove = lines.filter((other) => other.pageIndex === pageIndex && other.centerY < line.centerY);
  const isCapitalized = words.every((word) => !/^\p{Ll}/u.test(word.text) || MINOR_WORDS.test(word.text));
  return (
    (line.height / bodyHeight) * Math.min(0.5 + getMean(words.map(({ confidence }) => confidence)), 1) +
    Number(isCapitalized) * WEIGHTS.capitals +
    Number(words.some((word) => namesFood(word.text))) * WEIGHTS.foodWord +
    Number(!/^\p{Lu}/u.test(text)) * WEIGHTS.lowerCaseStart +
    Math.min(linesAbove.length, MAX_COUNTED_LINES_ABOVE) * WEIGHTS.lineAbove +
    Number(pageIndex > 0) * WEIGHTS.laterPage
  );
}

function continuesTitle(upper: TextLine, lower: TextLine): boolean {
  const isClose = getPitch(upper, lower) < MAX_TITLE_PITCH * upper.height;
  return isClose && (hasSameSize(upper, lower) || (/^(?:mit|with|MIT|WITH) /.test(lower.text) && canBeTitle(lower)));
}

/** Returns the lines of the title: the most prominent text near the top. `listLines` cannot be a title in body size. */
export function findTitleLines(lines: TextLine[], listLines: Set<TextLine>): TextLine[] {
  const bodyHeight = getBodyHeight(lines);
  const isDisplayType = (line: TextLine) => line.height >= DISPLAY_SIZE_RATIO * bodyHeight;
  const candidates = lines.filter(
    (line) => canBeTitle(line) && (isDisplayType(line) || (!listLines.has(line) && isPlainTitle(line, lines))),
  );
  const bestLine = findMaxBy(candidates, (line) => scoreTitle(line, lines, bodyHeight));
  if (!bestLine || !isDisplayType(bestLine)) return bestLine ? [bestLine] : [];

  // Of several recipes the first is read, so an equal title before the first list takes precedence over a later one.
  const firstListIndex = lines.findIndex((line) => listLines.has(line) && !isDisplayType(line));
  const precedesList = (line: TextLine) => lines.indexOf(line) < firstListIndex;
  const mainLine = [bestLine, ...findOtherTitles(lines, [bestLine])].find(precedesList) ?? bestLine;
  return collectTitleLines(mainLine, lines);
}

/** Returns `mainLine` with the lines above and below it that the title wraps onto. */
function collectTitleLines(mainLine: TextLine, lines: TextLine[]): TextLine[] {
  const titleLines = new Set([mainLine]);
  for (const titleLine of titleLines) {
    for (const line of lines) {
      const isAdjacent = continuesTitle(titleLine, line) || continuesTitle(line, titleLine);
      const isLabel = classifySectionLabel(line.text) !== null || isFactLine(line.text);
      if (isAdjacent && !isLabel && titleLines.size < MAX_LINE_COUNT) titleLines.add(line);
    }
  }
  return sortFromTop([...titleLines]);
}

/** A title in body size is capitalized and is no part of a paragraph. */
function isPlainTitle(line: TextLine, lines: TextLine[]): boolean {
  const next = lines[lines.indexOf(line) + 1];
  const isWrapped = next && isSameBlock(line, next) && /^\p{Ll}/u.test(next.text);
  return /^\p{Lu}[^.]*$/u.test(line.text) && !isWrapped && readHeading(line.text) === null;
}

/** Returns the other lines that are set like `titleLines`: the titles of further recipes. */
export function findOtherTitles(lines: TextLine[], titleLines: TextLine[]): TextLine[] {
  const minHeight = DISPLAY_SIZE_RATIO * getBodyHeight(lines);
  return lines.filter(
    (line) =>
      !titleLines.includes(line) &&
      line.height >= minHeight &&
      canBeTitle(line) &&
      readHeading(line.text) === null &&
      titleLines.some((titleLine) => hasSameSize(titleLine, line)),
  );
}

/** Joins `titleLines`, and converts a title that is printed in capitals to title case. */
export function formatTitle(titleLines: TextLine[]): string {
  const title = joinWords(unwrapLines(titleLines)).replace(/^[•|*\s–-]+|[•|*\s–-]+$/g, '');
  if (/\p{Ll}/u.test(title.replaceAll('ß', ''))) return title;
  return title
    .toLowerCase()
    .replace(/[\p{L}']+/gu, (word, offset) =>
      offset > 0 && MINOR_WORDS.test(word) ? word : word.charAt(0).toUpperCase() + word.slice(1),
    );
}
