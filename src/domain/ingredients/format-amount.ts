import type { Locale } from '@domain/account/locale';

import type { Amount, Unit } from './ingredient';
import { UNIT_LABELS } from './vocabulary/unit-labels';

const DECIMAL_MARKS: Record<Locale, string> = { de: ',', en: '.' };

const FRACTIONS_BY_HUNDREDTHS: Record<number, string> = { 25: '¼', 50: '½', 75: '¾' };

/** Rounds to two decimals, but never to zero. Thousands are not grouped, because "1.125" reads as a decimal too. */
export function formatQuantity(quantity: number, locale: Locale): string {
  const hundredths = Math.max(Math.round(quantity * 100), 1);
  const fraction = FRACTIONS_BY_HUNDREDTHS[hundredths % 100];
  if (fraction) return hundredths < 100 ? fraction : `${Math.floor(hundredths / 100)}${fraction}`;
  return String(hundredths / 100).replace('.', DECIMAL_MARKS[locale]);
}

export function getUnitLabel(unit: Unit, locale: Locale, isPlural: boolean): string {
  const [singular, plural = singular] = UNIT_LABELS[unit][locale];
  return isPlural ? plural : singular;
}

function formatUnitWithArticle(unit: Unit, locale: Locale): string {
  const [singular, , article] = UNIT_LABELS[unit][locale];
  return article ? `${article} ${singular}` : singular;
}

/** Returns text such as "1½ EL", "3–4" or "a pinch", and an empty string if there is neither quantity nor unit. */
export function formatAmount(amount: Amount & { quantity_max?: number | null }, locale: Locale): string {
  const { quantity, unit } = amount;
  if (quantity === null) return unit === null ? '' : formatUnitWithArticle(unit, locale);

  const upperBound = amount.quantity_max ?? quantity;
  const lowerText = formatQuantity(quantity, locale);
  const upperText = formatQuantity(upperBound, locale);
  const quantityText = lowerText === upperText ? lowerText : `${lowerText}–${upperText}`;
  const isPlural = upperBound > 1 && upperText !== '1';
  return unit === null ? quantityText : `${quantityText} ${getUnitLabel(unit, locale, isPlural)}`;
}
