import type { Ingredient } from './ingredient';
import { parseIngredientLine } from './parse-ingredient-line';

/** Reads the text of an amount field. Returns null unless all of `text` is an amount. */
export function parseAmount(text: string): Pick<Ingredient, 'quantity' | 'quantity_max' | 'unit'> | null {
  const { quantity, quantity_max, unit, name } = parseIngredientLine(`${text} food`);
  return name === 'food' ? { quantity, quantity_max, unit } : null;
}
