const FRACTION_VALUES = new Map([
  ['¼', 0.25],
  ['½', 0.5],
  ['¾', 0.75],
  ['1/4', 0.25],
  ['1/2', 0.5],
  ['3/4', 0.75],
]);
const FRACTION_SOURCE = [...FRACTION_VALUES.keys()].join('|');
const TRAILING_FRACTION = new RegExp(`(?:${FRACTION_SOURCE})$`);
/** Matches after a single digit only: an energy of "312.125" has decimals. */
const THOUSANDS_SEPARATOR = /(?<=^[1-9])[.,](?=\d{3}(?!\d))/;

/** Regular expression source for a number in German or English text: "12", "1,5", "1.250", "1½" or "1 1/2". */
export const NUMBER_SOURCE = String.raw`(?<!\d)(?:(?:\d{1,3} ?)?(?:${FRACTION_SOURCE})|\d{1,9}(?:[.,]\d{1,20}){0,2})`;

/** Converts a match of `NUMBER_SOURCE`. With `hasThousandsSeparator`, "1.250" is 1250 and not 1.25. */
export function parseNumber(text: string, { hasThousandsSeparator = false } = {}): number {
  const fraction = FRACTION_VALUES.get(TRAILING_FRACTION.exec(text)?.[0] ?? '') ?? 0;
  const digits = text.replace(TRAILING_FRACTION, '');
  const decimal = (hasThousandsSeparator ? digits.replace(THOUSANDS_SEPARATOR, '') : digits).replace(',', '.');
  return Number.parseFloat(decimal || '0') + fraction;
}
