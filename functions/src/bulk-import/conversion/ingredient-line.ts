import { formatQuantity } from '@domain/ingredients/format-amount';

const FRACTION_TOLERANCE = 0.0009;
/** The fractions that `formatQuantity` would round to two decimals. */
const FRACTIONS = [
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 3 / 8, glyph: '⅜' },
  { value: 5 / 8, glyph: '⅝' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 7 / 8, glyph: '⅞' },
];

/** Formats a stored quantity so that the ingredient parser reads it back. 0 gives an empty string. */
export function formatStoredQuantity(quantity: number): string {
  if (quantity === 0) return '';
  const fraction = FRACTIONS.find(({ value }) => Math.abs((quantity % 1) - value) < FRACTION_TOLERANCE);
  if (fraction) return `${Math.floor(quantity) || ''}${fraction.glyph}`;

  // "0.025" is unambiguous, whereas "1.025" reads as a German thousand.
  const thousandths = Math.round(quantity * 1000);
  return quantity < 1 && thousandths % 10 !== 0 ? String(thousandths / 1000) : formatQuantity(quantity, 'en');
}

/** Joins the non-empty parts of a structured ingredient to a line such as "2 cloves garlic, minced". */
export function joinIngredientLine(parts: string[], ...notes: string[]): string {
  return [parts.join(' '), ...notes]
    .map((text) => text.trim())
    .filter(Boolean)
    .join(', ');
}
