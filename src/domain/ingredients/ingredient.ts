import { z } from 'zod';

// prettier-ignore
export const UNITS = [
  'g', 'kg', 'ml', 'cl', 'dl', 'l', 'tsp', 'tbsp', 'cup', 'oz', 'fl_oz', 'lb', 'pint', 'quart', 'gallon',
  'clove', 'can', 'jar', 'bottle', 'package', 'box', 'crate', 'bag', 'pot', 'tub', 'tube', 'cube', 'bar',
  'pinch', 'knife_tip', 'dash', 'drop', 'splash',
  'bunch', 'handful', 'sprig', 'slice', 'head', 'stalk', 'stick', 'sheet', 'ball', 'roll', 'thumb', 'cm', 'inch',
] as const;
export type Unit = (typeof UNITS)[number];

export const MAX_INGREDIENT_TEXT_LENGTH = 1000;
export const MAX_QUANTITY = 1_000_000_000;

export const quantitySchema = z.number().positive().max(MAX_QUANTITY);
export const unitSchema = z.enum(UNITS);
export const ingredientNameSchema = z.string().min(1).max(MAX_INGREDIENT_TEXT_LENGTH);

/** One ingredient line, as the parser read it or the user corrected it. */
export const ingredientSchema = z.object({
  quantity: quantitySchema.nullable(),
  /** The upper bound of a range such as "3–4". */
  quantity_max: quantitySchema.nullable(),
  unit: unitSchema.nullable(),
  name: ingredientNameSchema,
  note: z.string().nullable(),
});
export type Ingredient = z.infer<typeof ingredientSchema>;

export type Amount = Pick<Ingredient, 'quantity' | 'unit'>;

/** One food to buy. `name` identifies the food on its own, without the unit or note of the line that it came from. */
export interface Purchase extends Amount {
  name: string;
}
