import { isFactLine, statesNutrition } from './facts';
import { endsSentence, hasCookingVerb, STEP_NUMBER } from './wording';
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
// Lengths are in line heights.
const MAX_LINE_PITCH = 2.1;
const MIN_INDENT = 0.7;
/** The right edge of a column is measured over this many lines above and below, because it may lean. */
const EDGE_LINE_COUNT = 3;
const MAX_FRAGMENT_WORD_COUNT = 8;

/** "Tipp: …", "Note – …". */
export const NOTE_LABEL =
  /^\W*(?:\S+[ -])?(?:tipps?|tips?|notes?|hinweis|info|varianten?|variations?|dazu passt|anmerkung)(?: ?[:!]| [–-] )/i;

export interface Paragraph {
  lines: TextLine[];
  text: string;
}

function createParagraph(lines: TextLine[]): Paragraph {
  return { lines, text: joinWords(unwrapLines(lines).filter(({ text }) => text !== '•')) };
}

function isLabelLine({ text }: TextLine): boolean {
  return classifySectionLabel(text) !== null && !/^\p{Ll}/u.test(text);
}

function splitBlock(block: TextLine[], linePitch: number): TextLine[][] {
  return splitIntoRuns(block, (line, previous, paragraph) => {
    if (isLabelLine(line) || isLabelLine(previous) || NOTE_LABEL.test(line.text)) return true;
    if (paragraph.length === 1 && previous.text.replace(STEP_NUMBER, '') === '') return false;

    const index = block.indexOf(line);
    const nearbyLines = block.slice(Math.max(index - EDGE_LINE_COUNT, 0), index + EDGE_LINE_COUNT);
    const isShortLine = fitsOnPreviousLine(previous, line, Math.max(...nearbyLines.map(({ right }) => right)));
    const pitchRatio = getPitch(previous, line) / linePitch;
    const isNumbered = STEP_NUMBER.test(line.text);
    if (/^\p{Ll}/u.test(line.text)) return pitchRatio > UNFINISHED_PITCH_RATIO;
    if (!endsSentence(previous.text) && !previous.text.endsWith(':')) {
      const isHeading = paragraph.length === 1 && (isShortLine || isFactLine(previous.text));
      return isHeading || pitchRatio > UNFINISHED_PITCH_RATIO || (isNumbered && isShortLine);
    }

    const isIndented = paragraph.length > 1 && Math.abs(line.left - previous.left) > MIN_INDENT * line.height;
    const isMarked = isNumbered || line.text.startsWith('•') || statesNutrition(line.text);
    return isMarked || isShortLine || isIndented || pitchRatio > PARAGRAPH_PITCH_RATIO;
  });
}

/** Returns whether `paragraph` is a heading, a caption or a running header rather than a sentence. */
export function isFragment({ text }: Paragraph): boolean {
  const isSentence = endsSentence(text) || hasCookingVerb(text) || STEP_NUMBER.test(text);
  return !/\p{L}{3}/u.test(text) || (!isSentence && text.split(' ').length <= MAX_FRAGMENT_WORD_COUNT);
}

/** Joins the parts of a sentence that runs on in the next column or on the next page, past headers and captions. */
function joinAcrossColumns(paragraphs: Paragraph[]): Paragraph[] {
  const joined: Paragraph[] = [];
  for (const paragraph of paragraphs) {
    const openIndex = joined.findLastIndex((candidate) => !isFragment(candidate));
    const openLines = joined[openIndex]?.lines ?? [];
    const [lastLine, firstLine] = [openLines.at(-1), paragraph.lines[0]];
    const isOpen = lastLine && firstLine && !endsSentence(lastLine.text) && startsColumn(lastLine, firstLine);
    const startsAnew = isFragment(paragraph) || STEP_NUMBER.test(paragraph.text) || NOTE_LABEL.test(paragraph.text);
    const isInterrupted = joined
      .slice(openIndex)
      .some(({ text }) => classifySectionLabel(text) !== null || isFactLine(text) || statesNutrition(text));
    if (isOpen && !startsAnew && !isInterrupted)
      joined[openIndex] = createParagraph([...openLines, ...paragraph.lines]);
    else joined.push(paragraph);
  }
  return joined;
}

/** Groups `lines` of running text, given in reading order, into paragraphs. */
export function buildParagraphs(lines: TextLine[]): Paragraph[] {
  const paragraphs = splitIntoRuns(lines, (line, previous) => !isSameBlock(previous, line)).flatMap((block) => {
    const pitches = block
      .slice(1)
      .map((line, index) => Math.min(getPitch(block[index], line), MAX_LINE_PITCH * line.height));
    return splitBlock(block, getQuantile(pitches, LINE_PITCH_QUANTILE));
  });
  return joinAcrossColumns(paragraphs.map(createParagraph));
}
