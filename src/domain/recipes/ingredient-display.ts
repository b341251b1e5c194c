import type { Locale } from '@domain/account/locale';
import { scaleIngredient } from '@domain/ingredients/amounts';
import { formatAmount } from '@domain/ingredients/format-amount';
import type { Ingredient } from '@domain/ingredients/ingredient';
import { parseAmount } from '@domain/ingredients/parse-amount';
import { listPurchases } from '@domain/ingredients/purchases';
import { CONTAINER_UNITS, WEIGHT_AND_VOLUME_UNITS } from '@domain/ingredients/vocabulary/unit-words';

import type { RecipeIngredient } from './recipe';

const NOTE_SEPARATOR = ', ';
const NUMBER_PATTERN = /[\d¼½¾⅓⅔⅛]/;

export interface IngredientDisplay {
  amount: string;
  name: string;
  note: string;
  /**
   * The line has a number that may or may not scale, as in "2 steaks (200 g)". It is not guessed: the screen shows the
   * line as written, with the servings that it was written for.
   */
  needsOriginalLine: boolean;
}

/** Returns `part` scaled if it is nothing but a measure, such as the "200 g" of "1 cup (200 g) sugar". */
function scaleSecondMeasure(part: string, factor: number, locale: Locale): string | null {
  const measure = parseAmount(part);
  return measure?.quantity && WEIGHT_AND_VOLUME_UNITS.has(measure.unit)
    ? formatAmount(scaleIngredient(measure, factor), locale)
    : null;
}

/** A line without a quantity is never scaled, and the note of a container gives its size. */
function keepsWholeNote({ quantity, unit }: Ingredient, factor: number): boolean {
  return factor === 1 || quantity === null || CONTAINER_UNITS.has(unit);
}

/** Returns the parts of the note that stay true when `ingredient` is scaled by `factor`. */
export function getScaleIndependentNote(ingredient: Ingredient, factor: number): string | null {
  if (ingredient.note === null || keepsWholeNote(ingredient, factor)) return ingredient.note;
  const noteParts = ingredient.note.split(NOTE_SEPARATOR).filter((part) => !NUMBER_PATTERN.test(part));
  return noteParts.join(NOTE_SEPARATOR) || null;
}

/** Prepares a recipe's line for reading, scaled by `factor`. A line without a quantity stays as written. */
export function displayIngredient(ingredient: RecipeIngredient, factor: number, locale: Locale): IngredientDisplay {
  const { quantity, unit, name, note, text } = ingredient;
  if (quantity === null) return { amount: '', name: text, note: '', needsOriginalLine: false };

  const amount = formatAmount(scaleIngredient(ingredient, factor), locale);
  if (keepsWholeNote(ingredient, factor)) return { amount, name, note: note ?? '', needsOriginalLine: false };

  const noteParts = (note ?? '').split(NOTE_SEPARATOR).map((part) => {
    if (!NUMBER_PATTERN.test(part)) return part;
    return WEIGHT_AND_VOLUME_UNITS.has(unit) ? scaleSecondMeasure(part, factor, locale) : null;
  });
  const needsOriginalLine = noteParts.includes(null) || listPurchases(ingredient).length > 1;
  return { amount, name, note: noteParts.filter(Boolean).join(NOTE_SEPARATOR), needsOriginalLine };
}

/** Writes `ingredient` as a line of text. */
export function formatIngredientLine(ingredient: Ingredient, locale: Locale): string {
  const line = `${formatAmount(ingredient, locale)} ${ingredient.name}`.trim();
  return ingredient.note ? line + NOTE_SEPARATOR + ingredient.note : line;
}
