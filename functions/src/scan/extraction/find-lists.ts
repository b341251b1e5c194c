import { readHeading } from '@domain/ingredients/headings';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { findListLines } from './classify-lines';
import { isFactLine } from './facts';
import { namesFood, readLeadingLabel, startsWithDuration, startsWithQuantity } from './wording';
import { namesKnownFood } from '../../drafts/ingredient-lines';
import { followsGap, isSameBlock, splitIntoRuns, type TextLine } from '../layout/text-line';

/** Without a label, it takes this many lines with an amount, or else this many that name a food, to make a list. */
const MIN_MEASURED_LINE_COUNT = 2;
const MIN_FOOD_LINE_COUNT = 3;

function isListLabel({ text }: TextLine): boolean {
  return readLeadingLabel(text) === 'ingredients';
}

function isMeasuredIngredient(text: string): boolean {
  const { quantity, unit } = parseIngredientLine(text);
  return quantity !== null && /\p{N}/u.test(text) && !startsWithDuration(text) && (unit !== null || namesFood(text));
}

function isCertainList(lines: TextLine[]): boolean {
  const items = lines.flatMap(({ text }) => text.split(/ [•|] |, /));
  return lines.some(isListLabel) || items.filter(isMeasuredIngredient).length >= MIN_MEASURED_LINE_COUNT;
}

function countFoodLines(lines: TextLine[]): number {
  return lines.filter(({ text }) => namesFood(text)).length;
}

/** Removes the captions, tags and tool lists that stand next to the ingredients in `run`. */
function trimRun(run: TextLine[]): TextLine[] {
  const labelIndex = Math.max(run.findIndex(isListLabel), 0);
  const lines = isCertainList(run.slice(0, labelIndex)) ? run : run.slice(labelIndex);
  const isAnchor = (line: TextLine) =>
    isListLabel(line) || isMeasuredIngredient(line.text) || readHeading(line.text) !== null;
  // A food name that stands apart above the list is a title or a category.
  const canStartList = (line: TextLine, index: number, block: TextLine[]) =>
    isAnchor(line) || startsWithQuantity(line.text) || (namesFood(line.text) && !followsGap(block, index + 1));

  const listLines: TextLine[] = [];
  for (const block of splitIntoRuns(lines, (line, previous) => !isSameBlock(previous, line))) {
    if (listLines.length > 0) {
      if (block.some(isAnchor) || countFoodLines(block) > 0) listLines.push(...block);
    } else if (block.some(isAnchor) || countFoodLines(block) >= MIN_FOOD_LINE_COUNT) {
      listLines.push(...block.slice(block.findIndex(canStartList)));
    }
  }
  // A heading without items belongs to the steps that follow it.
  return listLines.slice(0, listLines.findLastIndex(({ text }) => !/^\p{Lu}/u.test(text) || !readHeading(text)) + 1);
}

/** Bare food names are a menu or the titles of other recipes, unless they have a heading such as "To serve". */
function isAnchoredList(lines: TextLine[]): boolean {
  const hasHeading = readHeading(lines[0]?.text ?? '') !== null;
  return (
    isCertainList(lines) || lines.some(({ text }) => namesKnownFood(text) && (hasHeading || isMeasuredIngredient(text)))
  );
}

/** Returns the ingredient lists among `lines`, each as its consecutive lines. */
export function findIngredientLists(lines: TextLine[]): TextLine[][] {
  const listLines = findListLines(lines);
  const candidates = splitIntoRuns(lines, (line, previous) => listLines.has(line) !== listLines.has(previous))
    .filter(([firstLine]) => listLines.has(firstLine))
    .map((run) => trimRun(run.filter(({ text }) => !isFactLine(text))));

  if (candidates.some(isAnchoredList)) return candidates.filter(isAnchoredList);
  return candidates.filter((list) => countFoodLines(list) >= MIN_FOOD_LINE_COUNT);
}
