import { z } from 'zod';

import { identifyFood } from '@domain/foods/identify-food';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import { listPurchases } from '@domain/ingredients/purchases';

const inputSchema = z.object({ line: z.string() });

export function inspectInput(input: unknown) {
  const ingredient = parseIngredientLine(inputSchema.parse(input).line);
  const purchases = listPurchases(ingredient);
  const [aisle] = purchases.map(({ name }) => identifyFood(name).aisle ?? 'other');
  const { quantity, quantity_max: quantityMax, unit, name, note } = ingredient;
  return { quantity, quantityMax, unit, name, note, aisle, purchases };
}
