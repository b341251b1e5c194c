import { readHeading } from '@domain/ingredients/headings';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { findListLines } from './classify-lines';
import { isFactLine } from './facts';
import { namesFood, startsWithQuantity } from './wording';
import { namesKnownFood } from '../../drafts/ingredient-lines';
import { classifySectionLabel } from '../../drafts/section-labels';
import { isSameBlock, splitIntoRuns, type TextLine } from '../layout/text-line';

/** Without a label, it takes this many lines that name a food to make a list. */
const MIN_FOOD_LINE_COUNT = 2;

function isListLabel({ text }: TextLine): boolean {
  return classifySectionLabel(text.replace(/:.*/, '')) === 'ingredients';
}

function isMeasuredIngredient({ text }: TextLine): boolean {
  const { quantity, unit } = parseIngredientLine(text);
  return quantity !== null && /\p{N}/u.test(text) && (unit !== null || namesFood(text));
}

/** Removes the captions, tags and tool lists that stand next to the ingredients in `run`. */
function trimRun(run: TextLine[]): TextLine[] {
  const canStartList = (line: TextLine) =>
    isListLabel(line) || isMeasuredIngredient(line) || namesKnownFood(line.text) || readHeading(line.text) !== null;

  const listLines: TextLine[] = [];
  for (const block of splitIntoRuns(run, (line, previous) => !isSameBlock(previous, line) || isListLabel(line))) {
    const foodLineCount = block.filter(({ text }) => namesFood(text)).length;
    const hasAnchor = block.some((line) => isListLabel(line) || isMeasuredIngredient(line) || readHeading(line.text));
    if (listLines.length > 0) {
      if (hasAnchor || foodLineCount > 0) listLines.push(...block);
    } else if (hasAnchor || foodLineCount > MIN_FOOD_LINE_COUNT) {
      listLines.push(...block.slice(Math.max(block.findIndex(canStartList), 0)));
    }
  }
  return listLines;
}

function isIngredientList(lines: TextLine[]): boolean {
  const foodLines = lines.filter((line) => namesFood(line.text) || startsWithQuantity(line.text));
  return foodLines.length >= MIN_FOOD_LINE_COUNT || lines.some(isListLabel) || lines.some(isMeasuredIngredient);
}

/** Returns the ingredient lists among `lines`, each as its consecutive lines. */
export function findIngredientLists(lines: TextLine[]): TextLine[][] {
  const listLines = findListLines(lines);
  return splitIntoRuns(lines, (line, previous) => listLines.has(line) !== listLines.has(previous))
    .filter(([firstLine]) => listLines.has(firstLine))
    .map((run) => trimRun(run.filter(({ text }) => !isFactLine(text))))
    .filter(isIngredientList);
}
