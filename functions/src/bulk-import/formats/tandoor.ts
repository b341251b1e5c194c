import { z } from 'zod';

import { parseNutrition } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { JsonFormat } from '../conversion/export-format';
import { formatStoredQuantity, joinIngredientLine } from '../conversion/ingredient-line';
import { createListField, flagField, nameField, numberField, textField } from '../conversion/json-fields';
import { markHeading } from '../conversion/markdown';

const INGREDIENT_TEMPLATE = /\{\{ *ingredients\[(\d+)\](?:\.(amount|unit|food|note))? *\}\}/g;
const SCALE_TEMPLATE = /\{\{ *scale\(([\d.]+)\) *\}\}/g;
const TEMPLATE_COMMENT = /\{#[^#]*#\}/g;

const ingredientSchema = z
  .object({
    amount: numberField,
    unit: nameField,
    food: nameField,
    note: textField,
    no_amount: flagField,
    is_header: flagField,
  })
  .transform(({ amount, unit, no_amount, ...fields }) => {
    const hasAmount = amount > 0 && !no_amount;
    return { ...fields, amount: hasAmount ? formatStoredQuantity(amount) : '', unit: hasAmount ? unit : '' };
  });
const stepSchema = z.object({
  name: textField,
  instruction: textField,
  ingredients: createListField(ingredientSchema),
});

const recipeSchema = z.object({
  name: textField,
  steps: createListField(stepSchema),
  servings: textField,
  working_time: textField,
  waiting_time: textField,
  source_url: textField,
  description: textField,
  nutrition: z
    .object({ calories: numberField, proteins: numberField, fats: numberField, carbohydrates: numberField })
    .nullable()
    .catch(null),
  keywords: createListField(nameField),
});

type Step = z.infer<typeof stepSchema>;

function listIngredientLines({ name, ingredients }: Step): string[] {
  const lines = ingredients.map(({ amount, unit, food, note, is_header }) =>
    is_header ? markHeading(note || food) : joinIngredientLine([amount, unit, food], note),
  );
  return lines.length > 0 ? [markHeading(name), ...lines] : [];
}

/** An instruction can refer to the ingredients of its step with templates such as `{{ ingredients[0] }}`. */
function renderInstruction({ instruction, ingredients }: Step): string {
  return instruction
    .replace(TEMPLATE_COMMENT, '')
    .replace(SCALE_TEMPLATE, '$1')
    .replace(INGREDIENT_TEMPLATE, (_template, index: string, key?: 'amount' | 'unit' | 'food' | 'note') => {
      const ingredient = ingredients[Number(index)];
      if (!ingredient) return '';
      return key ? ingredient[key] : joinIngredientLine([ingredient.amount, ingredient.unit, ingredient.food]);
    });
}

export const tandoorFormat: JsonFormat = {
  isRecipe: (json) => 'steps' in json && 'working_time' in json,
  readRecipe(json) {
    const { nutrition, ...recipe } = recipeSchema.parse(json);
    return {
      draft: buildDraft({
        title: recipe.name,
        ingredients: recipe.steps.flatMap(listIngredientLines),
        steps: recipe.steps
          .filter(({ instruction }) => instruction.trim() !== '')
          .flatMap((step) => [markHeading(step.name), renderInstruction(step)]),
        servings: recipe.servings,
        prepTime: recipe.working_time,
        cookTime: recipe.waiting_time,
        source: recipe.source_url,
        notes: [recipe.description],
        // Tandoor stores 0 for a value that was never entered.
        nutrition: parseNutrition({
          calories: nutrition?.calories || null,
          proteinContent: nutrition?.proteins || null,
          fatContent: nutrition?.fats || null,
          carbohydrateContent: nutrition?.carbohydrates || null,
        }),
        tags: recipe.keywords,
      }),
      photos: [{ url: 'image' }],
    };
  },
};
