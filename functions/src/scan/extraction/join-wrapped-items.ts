import { identifyFood } from '@domain/foods/identify-food';
import { readHeading } from '@domain/ingredients/headings';
import { parseAmount } from '@domain/ingredients/parse-amount';
import { removeListMarker } from '@domain/ingredients/parser/list-marker';
import { tokenizeText } from '@domain/ingredients/parser/tokens';
import { readDescriptors } from '@domain/ingredients/steps/descriptors';
import { VAGUE_QUANTITIES } from '@domain/ingredients/vocabulary/amount-words';

import { endsMidPhrase, namesFood, startsMidPhrase, startsWithQuantity } from './wording';
import { classifySectionLabel } from '../../drafts/section-labels';
import {
  fitsOnPreviousLine,
  getPitch,
  isSameBlock,
  overlapsHorizontally,
  splitIntoRuns,
  type TextLine,
} from '../layout/text-line';
import { getMedian } from '../statistics';

type ItemLines = [TextLine, ...TextLine[]];

/** In line heights. */
const ALIGNMENT_TOLERANCE = 0.5;
/** A line that follows at less than this share of the pitch between items is a wrapped line. */
const WRAPPED_PITCH_RATIO = 0.84;
const MIN_BULLETED_SHARE = 0.8;

function hasBullet({ text }: TextLine): boolean {
  return /^[•*–-] ?\S/.test(text);
}

function isHeading(text: string): boolean {
  return /^\p{Lu}/u.test(text) && (readHeading(text) !== null || classifySectionLabel(text) !== null);
}

/** A single "l" or "I" is a misread "1". */
function startsWithAmount(text: string): boolean {
  return (
    startsWithQuantity(text) || /^[lI] /.test(text) || VAGUE_QUANTITIES.matchPhrase(tokenizeText(text), 0) !== null
  );
}

function hasOpenBracket(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

/** Returns whether the line break falls inside a name: "freshly | ground pepper", "black | beans". */
function dividesName(previous: TextLine, line: TextLine): boolean {
  const lastWord = previous.words.at(-1)?.text ?? '';
  const kind = readDescriptors(tokenizeText(lastWord), 0)[0]?.kind;
  if (kind === 'adverb' || (kind === 'property' && !previous.text.includes(','))) return true;
  const firstWord = line.words[0]?.text.replace(/,$/, '') ?? '';
  const food = identifyFood(`${lastWord} ${firstWord}`);
  return kind === undefined && food.isKnown && (food.key !== identifyFood(lastWord).key || namesFood(firstWord));
}

function continuesByWording(itemText: string, previous: TextLine, line: TextLine): boolean {
  if (itemText.endsWith(',') || dividesName(previous, line)) return true;
  if (!namesFood(line.text)) return /^\p{Ll}/u.test(line.text) || /[,(]/.test(itemText) || !namesFood(itemText);
  return !namesFood(itemText) && /(?:^| )\p{Ll}\S*$/u.test(itemText);
}

/** An item without an amount is indented too if the list is centered, right-aligned or has a quantity column. */
function hasHangingIndent(firstLine: TextLine, line: TextLine, column: TextLine[]): boolean {
  const isAligned = (first: number, second: number) => Math.abs(first - second) < ALIGNMENT_TOLERANCE * line.height;
  if (line.left < firstLine.left || isAligned(line.left, firstLine.left)) return false;

  const getDistance = (other: TextLine) => Math.abs(other.centerY - line.centerY);
  const neighbors = column
    .filter(({ text }) => startsWithQuantity(text))
    .sort((first, second) => getDistance(first) - getDistance(second))
    .slice(0, 4);
  const isCentered = neighbors.every(({ left, right }) => isAligned((left + right) / 2, (line.left + line.right) / 2));
  const isNameColumn = neighbors.every(({ words }) => words.some(({ left }) => isAligned(left, line.left)));
  const isRightAligned = neighbors.every(({ right }) => isAligned(right, line.right));
  return !isCentered && !isRightAligned && !isNameColumn;
}

/** Groups the lines of a list that has one item per line, where a long item wraps onto further lines. */
export function joinWrappedItems(lines: TextLine[]): ItemLines[] {
  const quantityLines = lines.filter(({ text }) => startsWithQuantity(text));
  const isBulleted = quantityLines.filter(hasBullet).length > MIN_BULLETED_SHARE * quantityLines.length;
  const itemPitches = quantityLines.map((line) => getPitch(lines[lines.indexOf(line) - 1], line));
  const itemPitch = getMedian(itemPitches.filter(Number.isFinite));

  function continuesItem(line: TextLine, previous: TextLine, item: ItemLines): boolean {
    const itemText = removeListMarker(item.map(({ text }) => text).join(' '));
    if (hasBullet(line) || isHeading(line.text)) return false;
    if (endsMidPhrase(itemText)) return true;
    if (hasOpenBracket(itemText) && (!startsWithQuantity(line.text) || /^[^(]*\)/.test(line.text))) return true;
    if (isHeading(itemText)) return false;

    const column = lines.filter(
      (other) => other.pageIndex === previous.pageIndex && overlapsHorizontally(other, previous),
    );
    const isIndented = isSameBlock(previous, line) && hasHangingIndent(item[0], line, column);
    const isTight = getPitch(previous, line) < WRAPPED_PITCH_RATIO * itemPitch;
    if (startsWithAmount(line.text)) return itemText.endsWith(',') && (isIndented || isTight || isBulleted);
    if (startsMidPhrase(line.text) || parseAmount(itemText)?.quantity) return true;
    if (fitsOnPreviousLine(previous, line, Math.max(...column.map(({ right }) => right)))) {
      return (isIndented || isTight) && continuesByWording(itemText, previous, line);
    }
    return isIndented || isTight || isBulleted || continuesByWording(itemText, previous, line);
  }

  return splitIntoRuns(lines, (line, previous, item) => !continuesItem(line, previous, item));
}
