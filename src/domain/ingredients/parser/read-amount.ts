import { convertUnit } from 'parse-ingredient';

import { getUnitGroup, scaleQuantity, sumAmounts } from '../amounts';
import { isUnitPartOfName } from './known-foods';
import type { AmountRange } from './line-state';
import { readMeasure, readUnit, type AmountMatch } from './read-measure';
import { getBracketContent, joinTokens, readWords, type Tokens } from './tokens';
import { ADDITION_SIGNS, EQUIVALENCE_SIGNS, MULTIPLICATION_SIGNS, RANGE_SEPARATORS } from '../vocabulary/amount-words';
import { CONTAINER_UNITS, EXACT_UNITS } from '../vocabulary/unit-words';

/** Cuts that are bought by the piece even if the line gives their weight: "4 x 150g salmon fillets". */
const PORTION_NOUN = /(?:fill?et|steak|schnitzel|kotelett|breast|chop|cutlet|thigh|shank|piece)s?\b/i;

type AmountReader = (tokens: Tokens, first: AmountMatch) => AmountMatch | null;

/** Reads a bracket or a further measure as a note: "(200 g)", "/5oz", "à 400 g". */
function readEquivalent(tokens: Tokens, startIndex: number): { note: string; endIndex: number } | null {
  const token = tokens[startIndex];
  if (token?.kind === 'bracketed') return { note: getBracketContent(token), endIndex: startIndex + 1 };

  const measureIndex = EQUIVALENCE_SIGNS.skipPhrase(tokens, ADDITION_SIGNS.skipPhrase(tokens, startIndex));
  const measure = tokens[measureIndex]?.kind === 'number' ? readMeasure(tokens, measureIndex) : null;
  if (!measure?.amount.unit) return null;
  const noteIndex = token?.key === '/' ? measureIndex : startIndex;
  return { note: joinTokens(tokens, noteIndex, measure.endIndex), endIndex: measure.endIndex };
}

function appendEquivalents(tokens: Tokens, match: AmountMatch): AmountMatch {
  const notes = [...match.notes];
  let { endIndex } = match;
  for (let next = readEquivalent(tokens, endIndex); next; next = readEquivalent(tokens, endIndex)) {
    notes.push(next.note);
    endIndex = next.endIndex;
  }
  return { amount: match.amount, notes, endIndex };
}

function combineMatches(first: AmountMatch, second: Omit<AmountMatch, 'amount'>, amount: AmountRange): AmountMatch {
  return { amount, notes: [...first.notes, ...second.notes], endIndex: second.endIndex };
}

/** "200 g - 250 g" */
const readRangeOfMeasures: AmountReader = (tokens, first) => {
  const separator = RANGE_SEPARATORS.matchPhrase(tokens, first.endIndex);
  const second = separator && readMeasure(tokens, separator.endIndex);
  const { quantity, unit } = first.amount;
  if (!quantity || !second?.amount.quantity || second.amount.unit !== unit) return null;
  if (second.amount.quantity <= quantity) return null;
  return combineMatches(first, second, { quantity, quantity_max: second.amount.quantity, unit });
};

/** "2 EL + 1 TL" */
const readSum: AmountReader = (tokens, first) => {
  const sign = ADDITION_SIGNS.matchPhrase(tokens, first.endIndex);
  const second = sign && readMeasure(tokens, sign.endIndex);
  if (!second) return null;

  const firstAmount = { ...first.amount, unit: first.amount.unit ?? second.amount.unit };
  const hasRange = firstAmount.quantity_max !== null || second.amount.quantity_max !== null;
  if (hasRange || getUnitGroup(firstAmount.unit) !== getUnitGroup(second.amount.unit)) {
    const notes = [joinTokens(tokens, first.endIndex, second.endIndex)];
    return combineMatches(first, { notes, endIndex: second.endIndex }, firstAmount);
  }
  return combineMatches(first, second, { ...sumAmounts([firstAmount, second.amount]), quantity_max: null });
};

/** "1 lb 8 oz" */
const readPoundsAndOunces: AmountReader = (tokens, first) => {
  const second = first.amount.unit === 'lb' ? readMeasure(tokens, first.endIndex) : null;
  if (second?.amount.unit !== 'oz' || second.amount.quantity === null) return null;
  const pounds = convertUnit(second.amount.quantity, 'ounce', 'pound');
  if (pounds === null || pounds >= 1) return null;
  const total = sumAmounts([first.amount, { quantity: pounds, unit: 'lb' }]);
  return combineMatches(first, second, { ...total, quantity_max: null });
};

/** "3x", "2 x 400g tins", "1 (14-ounce) can", "2 x 250 g" */
const readSizedItems: AmountReader = (tokens, count) => {
  if (count.amount.unit !== null) return null;

  const sizeIndex = MULTIPLICATION_SIGNS.skipPhrase(tokens, count.endIndex);
  const sizedCount = appendEquivalents(tokens, { ...count, endIndex: sizeIndex });
  const container = sizedCount.endIndex > count.endIndex ? readUnit(tokens, sizedCount.endIndex) : null;
  if (container?.factor === 1 && !isUnitPartOfName(tokens, container)) {
    return combineMatches(sizedCount, container, { ...count.amount, unit: container.unit });
  }

  const size = sizeIndex > count.endIndex ? readMeasure(tokens, sizeIndex)?.amount : undefined;
  if (!size?.quantity || !size.unit || PORTION_NOUN.test(readWords(tokens, sizedCount.endIndex))) return sizedCount;
  const amount = {
    quantity: scaleQuantity(count.amount.quantity, size.quantity),
    quantity_max: scaleQuantity(count.amount.quantity_max, size.quantity),
    unit: size.unit,
  };
  return { amount, notes: [joinTokens(tokens, 0, sizedCount.endIndex)], endIndex: sizedCount.endIndex };
};

/** "400g/14oz tin", and "2 - 15 oz cans", which looks like a range */
const readSizedContainer: AmountReader = (tokens, size) => {
  const { quantity, quantity_max, unit } = size.amount;
  if (quantity === null || !EXACT_UNITS.has(unit)) return null;

  const { endIndex } = appendEquivalents(tokens, size);
  const container = readUnit(tokens, endIndex);
  if (!container || !CONTAINER_UNITS.has(container.unit) || isUnitPartOfName(tokens, container)) return null;

  const startsWithCount = tokens[1]?.key === '-' && quantity_max !== null && quantity_max > 2 * quantity;
  return {
    amount: { quantity: startsWithCount ? quantity : 1, quantity_max: null, unit: container.unit },
    notes: [joinTokens(tokens, startsWithCount ? 2 : 0, endIndex), ...container.notes],
    endIndex: container.endIndex,
  };
};

/** Reads the amount at the start of `tokens`. The first measure counts, and a container beats its weight. */
export function readAmount(tokens: Tokens): AmountMatch | null {
  const first = readMeasure(tokens, 0);
  if (!first) return null;
  const compound =
    readRangeOfMeasures(tokens, first) ??
    readSum(tokens, first) ??
    readPoundsAndOunces(tokens, first) ??
    readSizedItems(tokens, first) ??
    readSizedContainer(tokens, first);
  return appendEquivalents(tokens, compound ?? first);
}
