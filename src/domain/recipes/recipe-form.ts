import { z } from 'zod';

import { cleanText, truncateText } from '@core/text';
import type { Locale } from '@domain/account/locale';
import { extractWebUrl } from '@domain/capture/source-url';
import { AISLES } from '@domain/ingredients/aisle';
import { readHeading } from '@domain/ingredients/headings';
import { ingredientSchema, MAX_INGREDIENT_TEXT_LENGTH } from '@domain/ingredients/ingredient';
import { parseAmount } from '@domain/ingredients/parse-amount';

import { buildIngredient, DEFAULT_SERVINGS } from './build-recipe';
import { minutesSchema, RECIPE_LIMITS, servingsSchema, type Recipe, type RecipeIngredient } from './recipe';
import type { DraftIngredient, RecipeDraft } from './recipe-draft';
import { normalizeTags } from './tags';

/** Keeps a recipe below Firestore's document limit of 1 MiB at three bytes a character. */
const MAX_RECIPE_JSON_LENGTH = 300_000;

/** Reads a number as people type it ("1,5"). Empty text gives null, and anything else that is no number gives NaN. */
function parseNumberText(text: string): number | null {
  if (text.trim() === '') return null;
  if (Number(text.replace(',', '.')) === 0) return 0;
  const amount = parseAmount(text);
  return amount?.unit === null && amount.quantity_max === null ? (amount.quantity ?? NaN) : NaN;
}

const numberTextSchema = z.string().transform(parseNumberText);
const minutesTextSchema = numberTextSchema.pipe(minutesSchema.nullable());
const nutrientTextSchema = numberTextSchema.pipe(z.number().min(0).nullable());

const ingredientLineSchema = z.object({
  text: z.string().max(MAX_INGREDIENT_TEXT_LENGTH),
  /** What is known about `text`. It is reset when the text is edited. */
  details: z
    .object({
      /** The stored or corrected reading. Without it, the line is parsed. */
      reading: ingredientSchema.optional(),
      aisle: z.enum(AISLES).nullish(),
      isDoubtful: z.boolean().optional(),
    })
    .optional(),
});
export type IngredientLine = z.infer<typeof ingredientLineSchema>;

/** A line is a heading unless the user has said how to read it. */
export function readLineHeading({ text, details }: IngredientLine): string | null {
  return details?.reading ? null : readHeading(cleanText(text));
}

function buildIngredients(lines: IngredientLine[]): RecipeIngredient[] {
  const filledLines = lines.filter((line) => cleanText(line.text) !== '');
  const headings = filledLines.map(readLineHeading);
  const ingredients: RecipeIngredient[] = [];
  let group: string | null = null;

  for (const [index, { text, details }] of filledLines.entries()) {
    // A heading with no ingredient below it is kept as a line, so that its text is not lost.
    if (headings[index] && headings[index + 1] === null) group = headings[index];
    else
      ingredients.push({
        ...buildIngredient({ text: cleanText(text), group, aisle: details?.aisle }),
        ...details?.reading,
      });
  }
  return ingredients;
}

/** The editor's text fields, their validation, and their conversion to recipe fields. */
export const recipeFormSchema = z
  .object({
    title: z.string().transform(cleanText).pipe(z.string().min(1).max(RECIPE_LIMITS.titleLength)),
    servings: numberTextSchema.pipe(servingsSchema),
    prep_min: minutesTextSchema,
    cook_min: minutesTextSchema,
    source_url: z
      .string()
      .refine((text) => text.trim() === '' || extractWebUrl(text) !== null)
      .transform(extractWebUrl)
      .pipe(z.string().max(RECIPE_LIMITS.urlLength).nullable()),
    ingredients: z.array(ingredientLineSchema).transform(buildIngredients),
    steps: z
      .array(z.object({ text: z.string().trim().max(RECIPE_LIMITS.stepLength) }))
      .transform((lines) => lines.map((line) => line.text).filter(Boolean)),
    notes: z
      .string()
      .trim()
      .max(RECIPE_LIMITS.notesLength)
      .transform((text) => text || null),
    nutrition: z
      .object({
        kcal: nutrientTextSchema,
        protein_g: nutrientTextSchema,
        fat_g: nutrientTextSchema,
        carbs_g: nutrientTextSchema,
      })
      .transform((nutrition) => (Object.values(nutrition).some((value) => value !== null) ? nutrition : null)),
    // A tag that was typed and not confirmed is saved too.
    tags: z
      .object({ labels: z.array(z.string()), typedLabel: z.string() })
      .transform(({ labels, typedLabel }) => normalizeTags([...labels, ...typedLabel.split(',')]))
      .pipe(z.array(z.string()).max(RECIPE_LIMITS.tagCount)),
  })
  .superRefine((recipe, context) => {
    const isTooLarge =
      recipe.ingredients.length > RECIPE_LIMITS.ingredientCount ||
      recipe.steps.length > RECIPE_LIMITS.stepCount ||
      JSON.stringify(recipe).length > MAX_RECIPE_JSON_LENGTH;
    if (isTooLarge) context.addIssue({ code: 'custom', path: ['ingredients'], message: 'too_large' });
    if (recipe.ingredients.length + recipe.steps.length === 0) {
      context.addIssue({ code: 'custom', path: ['ingredients'], message: 'no_content' });
    }
  });
export type RecipeFormValues = z.input<typeof recipeFormSchema>;
export type RecipeContent = z.output<typeof recipeFormSchema>;

function toIngredientLines(ingredients: readonly (DraftIngredient | RecipeIngredient)[]): IngredientLine[] {
  return ingredients.flatMap((ingredient, index) => {
    const { text, aisle, group } = ingredient;
    const details =
      'name' in ingredient
        ? { aisle, reading: ingredientSchema.parse(ingredient) }
        : { aisle, isDoubtful: ingredient.is_doubtful ?? false };
    const line = { text, details };
    if (!group || group === ingredients[index - 1]?.group) return [line];
    return [{ text: readHeading(`${group}:`) === group ? `${group}:` : `# ${group}`, details: {} }, line];
  });
}

export function toRecipeFormValues(source: Recipe | RecipeDraft, locale: Locale): RecipeFormValues {
  const formatNumber = (value: number | null | undefined) =>
    value?.toLocaleString(locale, { useGrouping: false, maximumFractionDigits: 2 }) ?? '';
  const { nutrition } = source;

  return {
    title: truncateText(source.title, RECIPE_LIMITS.titleLength),
    servings: formatNumber(source.servings ?? DEFAULT_SERVINGS),
    prep_min: formatNumber(source.prep_min),
    cook_min: formatNumber(source.cook_min),
    source_url: source.source_url ?? '',
    ingredients: source.ingredients.length > 0 ? toIngredientLines(source.ingredients) : [{ text: '', details: {} }],
    steps: source.steps.length > 0 ? source.steps.map((text) => ({ text })) : [{ text: '' }],
    notes: source.notes ?? '',
    nutrition: {
      kcal: formatNumber(nutrition?.kcal),
      protein_g: formatNumber(nutrition?.protein_g),
      fat_g: formatNumber(nutrition?.fat_g),
      carbs_g: formatNumber(nutrition?.carbs_g),
    },
    tags: { labels: source.tags, typedLabel: '' },
  };
}
