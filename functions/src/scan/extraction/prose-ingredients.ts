import { identifyFood } from '@domain/foods/identify-food';
import { readAmount } from '@domain/ingredients/parser/read-amount';
import { joinTokens, tokenizeText, type Tokens } from '@domain/ingredients/parser/tokens';
import { readDescriptors, skipDescriptors } from '@domain/ingredients/steps/descriptors';
import { NAME_CONNECTORS, VAGUE_QUANTITIES } from '@domain/ingredients/vocabulary/amount-words';

import { TIME_OR_HEAT_UNIT } from './wording';

const MAX_AMOUNT_TOKEN_COUNT = 12;
const MAX_NAME_WORD_COUNT = 3;

/** "the butter" refers to a food that an earlier sentence introduced, or to something made of it. */
const DEFINITE_ARTICLE = /^(?:the|d(?:er|ie|as|en|em)|im|zum|zur|vom)$/;
/** Words that cannot be part of a food's name in running text. */
const NAME_BOUNDARY =
  /^(?:and|or|in|into|to|with|for|on|over|from|of|until|then|an?|the|und|oder|mit|auf|zu[mr]?|an|im|bei|unter|sowie|d(?:er|ie|as|en|em)|ein\w*)$/;
const TIME_OR_HEAT = new RegExp(`^${TIME_OR_HEAT_UNIT}$`);

interface Mention {
  text: string;
  foodKey: string;
  hasAmount: boolean;
  endIndex: number;
}

function readName(tokens: Tokens, startIndex: number, endIndex: number): string {
  return joinTokens(tokens, startIndex, endIndex).replace(/\.$/, '');
}

/** Returns the index after the longest food name at `startIndex`, or `startIndex` if there is none. */
function skipFoodName(tokens: Tokens, startIndex: number, hasAmount: boolean): number {
  let nameEndIndex = startIndex;
  const lastIndex = skipDescriptors(tokens, startIndex) + MAX_NAME_WORD_COUNT;
  for (let index = startIndex; index < lastIndex; index++) {
    const token = tokens[index];
    if (token?.kind !== 'word' || NAME_BOUNDARY.test(token.key) || TIME_OR_HEAT.test(token.key)) break;
    // After an amount, a name that merely ends in a food will do: "2 slices fat salt pork".
    const isFood = hasAmount
      ? identifyFood(readName(tokens, index, index + 1)).aisle !== null
      : identifyFood(readName(tokens, startIndex, index + 1)).isKnown;
    if (isFood && skipDescriptors(tokens, index) === index) nameEndIndex = index + 1;
    if (token.text.endsWith('.')) break;
  }
  return nameEndIndex;
}

/** Skips a preparation that is bound to the name by an adverb: "chives finely cut". */
function skipPreparation(tokens: Tokens, startIndex: number): number {
  const [adverb, preparation] = readDescriptors(tokens, startIndex);
  const isBound = !tokens[startIndex - 1]?.text.endsWith('.') && adverb?.kind === 'adverb';
  return isBound && preparation?.kind === 'preparation' ? preparation.endIndex : startIndex;
}

function readMention(tokens: Tokens, startIndex: number): Mention | null {
  const amountTokens = tokens.slice(startIndex, startIndex + MAX_AMOUNT_TOKEN_COUNT);
  const amountLength = readAmount(amountTokens)?.endIndex ?? 0;
  const amountEndIndex = Math.max(startIndex + amountLength, VAGUE_QUANTITIES.skipPhrase(tokens, startIndex));
  const hasAmount = amountEndIndex > startIndex;
  const nameIndex = hasAmount ? NAME_CONNECTORS.skipPhrase(tokens, amountEndIndex) : startIndex;
  const nameEndIndex = skipFoodName(tokens, nameIndex, hasAmount);
  if (nameEndIndex === nameIndex) return null;

  const endIndex = skipPreparation(tokens, nameEndIndex);
  const foodKey = identifyFood(readName(tokens, nameIndex, nameEndIndex)).key;
  return { text: readName(tokens, startIndex, endIndex), foodKey, hasAmount, endIndex };
}

function listMentions(step: string): (Mention & { isReference: boolean })[] {
  const tokens = tokenizeText(step);
  const mentions = [];
  for (let index = 0; index < tokens.length;) {
    const mention = readMention(tokens, index);
    if (mention) mentions.push({ ...mention, isReference: DEFINITE_ARTICLE.test(tokens[index - 1]?.key ?? '') });
    index = mention?.endIndex ?? index + 1;
  }
  return mentions;
}

/** Finds the ingredients of a recipe that has no list: each food with an amount, and once each food without any. */
export function findProseIngredients(steps: string[]): string[] {
  const mentions = steps.flatMap(listMentions);
  const listedKeys = new Set(mentions.filter(({ hasAmount }) => hasAmount).map(({ foodKey }) => foodKey));
  const statesAmounts = listedKeys.size > 0;

  return mentions.flatMap(({ text, foodKey, hasAmount, isReference }) => {
    if (!hasAmount && (listedKeys.has(foodKey) || (isReference && statesAmounts))) return [];
    listedKeys.add(foodKey);
    return text;
  });
}
