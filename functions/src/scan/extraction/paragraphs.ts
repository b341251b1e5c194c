import { isFactLine, statesNutrition } from './facts';
import { endsSentence, hasCookingVerb, readLeadingLabel, STEP_NUMBER } from './wording';
import { classifySectionLabel } from '../../drafts/section-labels';
import {
  fitsOnPreviousLine,
  getPitch,
  isSameBlock,
  joinWords,
  splitIntoRuns,
  startsColumn,
  unwrapLines,
  type TextLine,
} from '../layout/text-line';
import { getQuantile } from '../statistics';

/** A pitch this many times that of the lines within a paragraph separates two paragraphs. */
const PARAGRAPH_PITCH_RATIO = 1.22;
/** The same, where the upper line ends no sentence. */
const UNFINISHED_PITCH_RATIO = 1.45;
const LINE_PITCH_QUANTILE = 0.3;
/** In line heights. */
const MIN_INDENT = 0.7;
/** The right edge of a column is measured over this many lines above and below, because it may lean. */
const EDGE_LINE_COUNT = 3;
const MAX_FRAGMENT_WORD_COUNT = 8;

/** "Tipp: …", "Note – …". */
export const NOTE_LABEL =
  /^\W*(?:\S+[ -])?(?:tipps?|tips?|notes?|hinweis|info|varianten?|variations?|dazu passt|anmerkung)(?: ?[:!]| [–-] )/i;

/** After an article a number is an ordinal: "auf der | 2. Schiene". */
const ORDINAL_ARTICLE = / (?:d(?:er|ie|as|en|em)|im|am)$/;

export interface Paragraph {
  lines: TextLine[];
  text: string;
}

function createParagraph(lines: TextLine[]): Paragraph {
  return { lines, text: joinWords(unwrapLines(lines).filter(({ text }) => text !== '•')) };
}

function startsWithLabel(text: string): boolean {
  return NOTE_LABEL.test(text) || (readLeadingLabel(text) !== null && !/^\p{Ll}/u.test(text));
}

function startsWithMarker(text: string): boolean {
  return STEP_NUMBER.test(text) || text.startsWith('•');
}

/** Measures the pitch of the lines that continue a sentence. It is 0 if each line of `block` is a sentence. */
function measureLinePitch(block: TextLine[]): number {
  const pitches = block.flatMap((line, index) => (endsSentence(line.text) ? [] : getPitch(line, block[index + 1])));
  return getQuantile(pitches.filter(Number.isFinite), LINE_PITCH_QUANTILE);
}

function splitBlock(block: TextLine[]): TextLine[][] {
  const linePitch = measureLinePitch(block);
  return splitIntoRuns(block, (line, previous, paragraph) => {
    if (startsWithLabel(line.text) || (paragraph.length === 1 && classifySectionLabel(previous.text))) return true;
    if (paragraph.length === 1 && previous.text.replace(STEP_NUMBER, '') === '') return false;

    const index = block.indexOf(line);
    const nearbyLines = block.slice(Math.max(index - EDGE_LINE_COUNT, 0), index + EDGE_LINE_COUNT);
    const isShortLine = fitsOnPreviousLine(previous, line, Math.max(...nearbyLines.map(({ right }) => right)));
    const pitchRatio = getPitch(previous, line) / linePitch;
    // The lower half of a large step number reads as a bullet.
    if (/^(?:• )?\p{Ll}/u.test(line.text)) return linePitch > 0 && pitchRatio > UNFINISHED_PITCH_RATIO;
    if (!endsSentence(previous.text) && !previous.text.endsWith(':')) {
      const isHeading = paragraph.length === 1 && (isShortLine || isFactLine(previous.text));
      const isNextItem = startsWithMarker(line.text) && (isShortLine || startsWithMarker(paragraph[0].text));
      return isHeading || pitchRatio > UNFINISHED_PITCH_RATIO || (isNextItem && !ORDINAL_ARTICLE.test(previous.text));
    }

    // The first line of a paragraph may be indented itself, so after it the margin is that of the next line.
    const marginLine = paragraph.length > 1 ? previous : block[index + 1];
    const isIndented = marginLine !== undefined && line.left - marginLine.left > MIN_INDENT * line.height;
    const isMarked =
      startsWithMarker(line.text) ||
      /^\d \p{Lu}\p{Ll}/u.test(line.text) ||
      statesNutrition(line.text) ||
      isFactLine(line.text);
    return isMarked || isShortLine || isIndented || pitchRatio > PARAGRAPH_PITCH_RATIO;
  });
}

/** Returns whether `paragraph` is a heading, a caption or a running header rather than a sentence. */
export function isFragment({ text }: Paragraph): boolean {
  const wordCount = text.match(/\p{L}{2,}/gu)?.length ?? 0;
  const isSentence = endsSentence(text) || STEP_NUMBER.test(text) || (wordCount > 1 && hasCookingVerb(text));
  return wordCount === 0 || (!isSentence && wordCount <= MAX_FRAGMENT_WORD_COUNT);
}

/** Joins the parts of a sentence that runs on in the next column or on the next page, past headers and captions. */
function joinAcrossColumns(paragraphs: Paragraph[]): Paragraph[] {
  const joined: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const openIndex = joined.findLastIndex((candidate) => !isFragment(candidate));
    const openLines = joined[openIndex]?.lines ?? [];
    const [lastLine, firstLine] = [openLines.at(-1), paragraph.lines[0]];
    const isOpen = lastLine && firstLine && !endsSentence(lastLine.text) && startsColumn(lastLine, firstLine);
    const startsAnew = isFragment(paragraph) || STEP_NUMBER.test(paragraph.text) || startsWithLabel(paragraph.text);
    const isInterrupted = joined
      .slice(openIndex)
      .some(({ text }) => classifySectionLabel(text) !== null || isFactLine(text) || statesNutrition(text));
    if (!isOpen || startsAnew || isInterrupted) joined.push(paragraph);
    else joined[openIndex] = createParagraph([...openLines, ...paragraph.lines]);
  }
  return joined;
}

/** Groups `lines` of running text, given in reading order, into paragraphs. */
export function buildParagraphs(lines: TextLine[]): Paragraph[] {
  const blocks = splitIntoRuns(lines, (line, previous) => !isSameBlock(previous, line));
  return joinAcrossColumns(blocks.flatMap(splitBlock).map(createParagraph));
}
