import { z } from 'zod';

import { identifyFood } from '@domain/foods/identify-food';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { isJsonObject } from '../../drafts/json-values';
import { parseNutrition } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { JsonFormat } from '../conversion/export-format';
import { formatStoredQuantity, joinIngredientLine } from '../conversion/ingredient-line';
import { createListField, flagField, nameField, numberField, textField } from '../conversion/json-fields';
import { markHeading } from '../conversion/markdown';

/** An archive has snake_case keys, whereas the download of a single recipe has camelCase keys. */
function convertKeysToSnakeCase(value: unknown): unknown {
  const entries = Object.entries(isJsonObject(value) ? value : {});
  return Object.fromEntries(entries.map(([key, field]) => [key.replace(/[A-Z]+/g, '_$&').toLowerCase(), field]));
}

function createObjectField<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.unknown().optional().transform(convertKeysToSnakeCase).pipe(z.object(shape));
}

const ingredientSchema = createObjectField({
  title: textField,
  quantity: numberField,
  unit: nameField,
  food: nameField,
  note: textField,
  disable_amount: flagField,
});
const stepSchema = createObjectField({ title: textField, summary: textField, text: textField });

const recipeSchema = createObjectField({
  name: textField,
  // The earliest versions store ingredients and steps as plain strings.
  recipe_ingredient: createListField(
    z.preprocess((item) => (typeof item === 'string' ? { note: item } : item), ingredientSchema),
  ),
  recipe_instructions: createListField(
    z.preprocess((item) => (typeof item === 'string' ? { text: item } : item), stepSchema),
  ),
  recipe_servings: numberField,
  recipe_yield_quantity: numberField,
  recipe_yield: textField,
  prep_time: textField,
  perform_time: textField,
  cook_time: textField,
  total_time: textField,
  org_url: textField,
  description: textField,
  notes: createListField(z.object({ title: textField, text: textField })),
  nutrition: createObjectField({
    calories: textField,
    protein_content: textField,
    fat_content: textField,
    carbohydrate_content: textField,
  }),
  recipe_category: createListField(nameField),
  tags: createListField(nameField),
  settings: createObjectField({ disable_amount: z.boolean().nullable().catch(null) }),
});

type Ingredient = z.infer<typeof ingredientSchema>;

/** After Mealie has parsed a line, `note` can still hold all of it, so joining the fields would say it twice. */
function isNoteWholeLine({ quantity, food, note }: Ingredient): boolean {
  if (note.trim() === '') return false;
  const parsedNote = parseIngredientLine(note);
  if (parsedNote.quantity === null) return false;

  const hasSameQuantity = quantity === 0 || Math.abs(parsedNote.quantity - quantity) < 0.01;
  // 1 is the quantity that Mealie gives a line which it has not parsed.
  if (food === '') return hasSameQuantity || quantity === 1;
  return hasSameQuantity && identifyFood(parsedNote.name).key === identifyFood(food).key;
}

function formatIngredient(ingredient: Ingredient, isAmountDisabled: boolean): string {
  const { quantity, unit, food, note } = ingredient;
  if ((isAmountDisabled && food === '') || isNoteWholeLine(ingredient)) return note;

  const amount = [formatStoredQuantity(quantity), unit];
  if (food !== '') return joinIngredientLine([...amount, food], note);
  return (unit + note).trim() && joinIngredientLine([...amount, note]);
}

export const mealieFormat: JsonFormat = {
  isRecipe: (json) => 'recipe_ingredient' in json || 'orgURL' in json,
  readRecipe(json) {
    const { nutrition, settings, ...recipe } = recipeSchema.parse(json);
    return {
      draft: buildDraft({
        title: recipe.name,
        ingredients: recipe.recipe_ingredient.flatMap((ingredient) => [
          markHeading(ingredient.title),
          formatIngredient(ingredient, settings.disable_amount ?? ingredient.disable_amount),
        ]),
        steps: recipe.recipe_instructions.flatMap(({ title, summary, text }) => [
          markHeading(title),
          markHeading(summary),
          text,
        ]),
        servings: recipe.recipe_servings || recipe.recipe_yield_quantity || recipe.recipe_yield,
        prepTime: recipe.prep_time,
        cookTime: recipe.perform_time || recipe.cook_time,
        totalTime: recipe.total_time,
        source: recipe.org_url,
        notes: [recipe.description, ...recipe.notes.map(({ title, text }) => `${title}\n${text}`)],
        nutrition: parseNutrition({
          calories: nutrition.calories,
          proteinContent: nutrition.protein_content,
          fatContent: nutrition.fat_content,
          carbohydrateContent: nutrition.carbohydrate_content,
        }),
        tags: [...recipe.recipe_category, ...recipe.tags],
      }),
      photos: [{ url: 'images/original' }, { url: 'original' }],
    };
  },
};
