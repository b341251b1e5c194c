import { readHeading } from '@domain/ingredients/headings';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { isFactLine, statesNutrition } from './facts';
import {
  endsMidPhrase,
  endsSentence,
  hasCookingVerb,
  namesFood,
  readLeadingLabel,
  splitSentences,
  startsWithQuantity,
  STEP_NUMBER,
} from './wording';
import { namesKnownFood, splitCommaList } from '../../drafts/ingredient-lines';
import { followsGap, isSameBlock, type TextLine } from '../layout/text-line';

/** Evidence that a line belongs to an ingredient list (positive) or to running text (negative). */
const WEIGHTS = {
  sectionLabel: 8,
  leadingQuantity: 1.5,
  unit: 1.5,
  knownFood: 1,
  foodWord: 1,
  groupHeading: 1,
  listSeparators: 3,
  stepNumber: -4,
  sentenceEnd: -2.5,
  innerSentenceEnd: -3,
  cookingVerb: -2.5,
  functionWord: -0.8,
  excessWord: -0.4,
  nutrition: -8,
};
const MAX_TYPICAL_WORD_COUNT = 7;

/** The evidence that it takes to change between list and running text. */
const SWITCH_COSTS = { betweenBlocks: 0.4, afterGap: 1, afterSentence: 2, withinText: 4 };

const FUNCTION_WORDS =
  /\b(?:the|then|until|is|are|was|it|you|that|this|will|die|den|das|ist|sie|man|dann|darin|alles|bis|minutes|minuten)\b/gi;

function scoreLine({ text, words }: TextLine): number {
  const label = readLeadingLabel(text);
  if (label) return label === 'ingredients' ? WEIGHTS.sectionLabel : -WEIGHTS.sectionLabel;
  if (isFactLine(text) && !endsSentence(text)) return 0;
  if (readHeading(text) && !hasCookingVerb(text) && /^\p{Lu}[^.]*$/u.test(text)) return WEIGHTS.groupHeading;

  const hasQuantity = startsWithQuantity(text);
  const isRunInList = /\S [•|] \S/.test(text) || splitCommaList(text).length > 2;
  const isNumberedIngredient = namesKnownFood(text) && words.length < MAX_TYPICAL_WORD_COUNT && !text.includes(',');
  const evidence = [
    hasQuantity && WEIGHTS.leadingQuantity,
    hasQuantity && parseIngredientLine(text).unit !== null && WEIGHTS.unit,
    namesKnownFood(text) && WEIGHTS.knownFood,
    namesFood(text) && WEIGHTS.foodWord,
    isRunInList ? WEIGHTS.listSeparators : Math.max(words.length - MAX_TYPICAL_WORD_COUNT, 0) * WEIGHTS.excessWord,
    STEP_NUMBER.test(text) && !isNumberedIngredient && WEIGHTS.stepNumber,
    endsSentence(text) && WEIGHTS.sentenceEnd,
    splitSentences(text).length > 1 && WEIGHTS.innerSentenceEnd,
    hasCookingVerb(text) && WEIGHTS.cookingVerb,
    (text.match(FUNCTION_WORDS)?.length ?? 0) * WEIGHTS.functionWord,
    statesNutrition(text) && WEIGHTS.nutrition,
  ];
  return evidence.reduce<number>((sum, weight) => sum + Number(weight), 0);
}

function getSwitchCost(lines: TextLine[], index: number): number {
  if (!isSameBlock(lines[index - 1], lines[index])) return SWITCH_COSTS.betweenBlocks;
  if (endsMidPhrase(lines[index - 1]?.text ?? '')) return SWITCH_COSTS.withinText;
  if (followsGap(lines, index)) return SWITCH_COSTS.afterGap;
  const isSentenceStart =
    endsSentence(lines[index - 1]?.text ?? '') || /^(?:\d\W* )?\p{Lu}/u.test(lines[index]?.text ?? '');
  return isSentenceStart ? SWITCH_COSTS.afterSentence : SWITCH_COSTS.withinText;
}

/**
 * Returns those of the `lines`, given in reading order, that look like part of an ingredient list. Many lines could be
 * either, so the Viterbi algorithm finds the best labelling of the whole sequence.
 */
export function findListLines(lines: TextLine[]): Set<TextLine> {
  let endingInList = { score: 0, listLines: [] as TextLine[] };
  let endingInText = endingInList;

  lines.forEach((line, index) => {
    const cost = getSwitchCost(lines, index);
    const selectBetter = (same: typeof endingInList, other: typeof endingInList) =>
      same.score >= other.score - cost ? same : { ...other, score: other.score - cost };
    const beforeList = selectBetter(endingInList, endingInText);
    endingInText = selectBetter(endingInText, endingInList);
    endingInList = { score: beforeList.score + scoreLine(line), listLines: [...beforeList.listLines, line] };
  });
  return new Set((endingInList.score > endingInText.score ? endingInList : endingInText).listLines);
}
