import { numericQuantity } from 'numeric-quantity';

import { memoize } from '@domain/foods/memoize';

import type { PhraseMatch } from './phrase-table';
import type { Tokens } from './tokens';
import { ADDITION_SIGNS, NUMBER_WORDS, RANGE_SEPARATORS } from '../vocabulary/amount-words';
import { UNIT_WORDS } from '../vocabulary/unit-words';

const FRACTION = /^(?:\d ?[/⁄] ?\d{1,2}|[¼-¾⅐-⅞])$/;
const POSITIVE_INTEGER = /^[1-9]\d*$/;
const AMBIGUOUS_THOUSANDS = /^[1-9]\d?[.,]\d{3}$/;
const THOUSANDS_MARKS = /['’]|[.,](?=\d{3}[.,]\d{1,2}$)/g;

interface QuantityRange {
  quantity: number;
  quantity_max: number | null;
}

/** Returns the value of `numeral`, or null unless it is positive and finite. */
const evaluateNumeral = memoize((numeral) => {
  const value = POSITIVE_INTEGER.test(numeral) ? Number(numeral) : numericQuantity(numeral, { round: false });
  return value > 0 && Number.isFinite(value) ? value : null;
});

/** The unit decides, because a line does not state its language: "1.250 g" is 1250 g and "1.250 kg" is 1.25 kg. */
function hasThousandsMark(numeral: string, tokens: Tokens, endIndex: number): boolean {
  if (!AMBIGUOUS_THOUSANDS.test(numeral)) return false;
  const separator = RANGE_SEPARATORS.matchPhrase(tokens, endIndex);
  const unit = UNIT_WORDS.matchPhrase(tokens, separator ? separator.endIndex + 1 : endIndex)?.value.unit;
  return unit ? unit === 'g' || unit === 'ml' : numeral.endsWith('000');
}

/** Reads one number word or number token as a numeral with a decimal point and no thousands mark. */
function readNumeral(tokens: Tokens, startIndex: number): PhraseMatch<string> | null {
  const numberWord = NUMBER_WORDS.matchPhrase(tokens, startIndex);
  const token = tokens[startIndex];
  if (numberWord || token?.kind !== 'number') return numberWord;

  const endIndex = startIndex + 1;
  if (tokens[endIndex]?.text === '000') return { value: `${token.text}000`, endIndex: endIndex + 1 };
  const mark = hasThousandsMark(token.text, tokens, endIndex) ? '' : '.';
  return { value: token.text.replace(THOUSANDS_MARKS, '').replace(/[.,]/g, mark), endIndex };
}

/** Reads a numeral with the fraction that follows it: "1 ½", "1-1/2", "one and a half". */
function readMixedNumeral(tokens: Tokens, startIndex: number): PhraseMatch<string> | null {
  const whole = readNumeral(tokens, startIndex);
  if (!whole || !POSITIVE_INTEGER.test(whole.value)) return whole;

  const nextToken = tokens[whole.endIndex];
  const fractionIndex = nextToken?.key === '-' ? whole.endIndex + 1 : ADDITION_SIGNS.skipPhrase(tokens, whole.endIndex);
  // "2 halbe Hähnchen" are not 2½.
  if (fractionIndex === whole.endIndex && nextToken?.kind !== 'number') return whole;

  const fraction = readNumeral(tokens, fractionIndex);
  if (!fraction || !FRACTION.test(fraction.value)) return whole;
  return { value: `${whole.value} ${fraction.value}`, endIndex: fraction.endIndex };
}

/** Reads a quantity or an ascending range, written in digits or words in either language. */
export function readQuantity(tokens: Tokens, startIndex: number): PhraseMatch<QuantityRange> | null {
  const lower = readMixedNumeral(tokens, startIndex);
  const quantity = lower && evaluateNumeral(lower.value);
  if (!quantity) return null;

  const separator = RANGE_SEPARATORS.matchPhrase(tokens, lower.endIndex);
  const upper = separator && readMixedNumeral(tokens, separator.endIndex);
  if (!upper || upper.value === lower.value) {
    return { value: { quantity, quantity_max: null }, endIndex: (upper ?? lower).endIndex };
  }
  const quantity_max = evaluateNumeral(upper.value);
  return quantity_max && quantity_max > quantity
    ? { value: { quantity, quantity_max }, endIndex: upper.endIndex }
    : null;
}
