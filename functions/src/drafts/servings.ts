import { foldText } from '@core/text';
import { servingsSchema } from '@domain/recipes/recipe';

// prettier-ignore
const NUMBER_WORDS = [
  ['one', 'eine'], ['two', 'zwei'], ['three', 'drei'], ['four', 'vier'], ['five', 'funf'], ['six', 'sechs'],
  ['seven', 'sieben'], ['eight', 'acht'], ['nine', 'neun'], ['ten', 'zehn'], ['eleven', 'elf'], ['twelve', 'zwolf'],
];
const DIGITS_BY_WORD = new Map(NUMBER_WORDS.flatMap((words, index) => words.map((word) => [word, `${index + 1}`])));

/** Regular expression source for the folded number words that `parseServings` reads. */
export const NUMBER_WORD_SOURCE = NUMBER_WORDS.flat().join('|');

/** A whole number, or the lower bound of a range. */
const COUNT = String.raw`(?<![\d/]|\d[.,]|^-)(\d{1,4})(?:[.,]0+)?(?![\d/]|[.,]\d| \d/| ?[¼-¾])(?: ?(?:[-–]|to|or|bis) ?\d{1,4})?`;
const MEASURE = String.raw`(?:k?g|grams?|gramm|[mc]?l|lit(?:er|re)s?|oz|ounces?|lbs?|pounds?|cm|inch(?:es)?|er|x)\b`;

const SERVING_COUNT_PATTERNS = [
  new RegExp(`${COUNT} ?(?:[a-z-]{1,20} )?(?:serving|portion|port\\.|pers|people)`),
  new RegExp(`\\b(?:serves|servings?|feeds|portion(?:s|en)?|personen)\\b\\D{0,15}${COUNT}`),
];
const ITEM_COUNT = new RegExp(`^\\D*${COUNT}(?<measure>[ -]?${MEASURE}|["x×]\\d?)?(?<dozen> (?:dozen|dutzend))?`);

function findServingCount(text: string): number {
  return Number(SERVING_COUNT_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean));
}

/** Reads "12 muffins" or a bare number. A weight or a tin size ("500 g", "26 cm") counts nothing. */
function findItemCount(text: string): number {
  const match = ITEM_COUNT.exec(text);
  if (!match || match.groups?.measure) return NaN;
  return Number(match[1]) * (match.groups?.dozen ? 12 : 1);
}

/**
 * Reads a yield given as a number, text or a list of alternatives. A count of servings takes precedence over a count of
 * items. Returns null unless the result is from 1 to 99.
 */
export function parseServings(value: unknown): number | null {
  const texts = [value]
    .flat()
    .filter((item) => typeof item === 'string' || typeof item === 'number')
    .map((item) => foldText(String(item)).replace(/[a-z]+/g, (word) => DIGITS_BY_WORD.get(word) ?? word));
  const counts = [...texts.map(findServingCount), ...texts.map(findItemCount)];
  return counts.find((count) => servingsSchema.safeParse(count).success) ?? null;
}
