import { parseIngredient } from 'parse-ingredient';

import { cleanText } from '@core/text';

import { ingredientSchema, UNITS, type Ingredient } from './ingredient';
import { UNIT_LABELS } from './unit-labels';

const additionalUOMs = Object.fromEntries(
  UNITS.map((unit) => {
    const { en, de } = UNIT_LABELS[unit];
    return [unit, { short: en[0], plural: en[1] ?? en[0], alternates: [de[0], de[1] ?? de[0]] }];
  }),
);

/** Reads a German or English ingredient line. A line that cannot be read stays whole as the name. */
export function parseIngredientLine(line: string): Ingredient {
  const text = cleanText(line);
  const [parsed] = parseIngredient(text.replace(/(\d),(\d)/g, '$1.$2'), { additionalUOMs });
  const result = ingredientSchema.safeParse({
    quantity: parsed?.quantity,
    quantity_max: parsed?.quantity2,
    unit: parsed?.unitOfMeasureID,
    name: parsed?.description,
    note: null,
  });
  return result.data ?? { quantity: null, quantity_max: null, unit: null, name: text, note: null };
}
