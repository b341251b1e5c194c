import { z } from 'zod';

import { AISLES } from '@domain/ingredients/aisle';
import { ingredientSchema } from '@domain/ingredients/ingredient';

export const RECIPE_LIMITS = {
  titleLength: 120,
  servings: 99,
  minutes: 100_000,
  urlLength: 2000,
  ingredientCount: 200,
  stepCount: 200,
  stepLength: 10_000,
  notesLength: 20_000,
  tagCount: 50,
  tagLength: 60,
} as const;

export const SOURCE_KINDS = ['web', 'scan', 'bulk', 'manual'] as const;
export type SourceKind = (typeof SOURCE_KINDS)[number];

export const servingsSchema = z.number().int().min(1).max(RECIPE_LIMITS.servings);
export const minutesSchema = z.number().int().min(0).max(RECIPE_LIMITS.minutes);
const nutrientSchema = z.number().min(0).nullable();

/** Values per serving, exactly as the source gave them. They are never estimated. */
export const nutritionSchema = z.object({
  kcal: nutrientSchema,
  protein_g: nutrientSchema,
  fat_g: nutrientSchema,
  carbs_g: nutrientSchema,
});
export const NUTRIENT_NAMES = nutritionSchema.keyof().options;
export type Nutrition = z.infer<typeof nutritionSchema>;

const recipeIngredientSchema = ingredientSchema.extend({
  /** The line as it was typed or imported. */
  text: z.string(),
  /** The heading that the line stands under. */
  group: z.string().nullable(),
  /** The aisle that the extraction proposed. The household's choice and the dictionary take precedence. */
  aisle: z.enum(AISLES).nullable(),
});
export type RecipeIngredient = z.infer<typeof recipeIngredientSchema>;

/** The fields of `households/{id}/recipes/{id}`. */
export const recipeFieldsSchema = z.object({
  title: z.string().min(1).max(RECIPE_LIMITS.titleLength),
  photo_path: z.string().nullable(),
  servings: servingsSchema,
  prep_min: minutesSchema.nullable(),
  cook_min: minutesSchema.nullable(),
  source_url: z.string().max(RECIPE_LIMITS.urlLength).nullable(),
  source_kind: z.enum(SOURCE_KINDS),
  fingerprint: z.string(),
  ingredients: z.array(recipeIngredientSchema).max(RECIPE_LIMITS.ingredientCount),
  steps: z.array(z.string().max(RECIPE_LIMITS.stepLength)).max(RECIPE_LIMITS.stepCount),
  notes: z.string().max(RECIPE_LIMITS.notesLength).nullable(),
  nutrition: nutritionSchema.nullable(),
  /** Tag labels. Labels that are equal under `foldText` are one tag. */
  tags: z.array(z.string().max(RECIPE_LIMITS.tagLength)).max(RECIPE_LIMITS.tagCount),
  deleted: z.boolean().default(false),
});
export type RecipeFields = z.infer<typeof recipeFieldsSchema>;
export type Recipe = RecipeFields & { id: string };
