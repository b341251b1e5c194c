import { z } from 'zod';

import { parseNutritionText } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { JsonFormat } from '../conversion/export-format';
import { formatStoredQuantity, joinIngredientLine } from '../conversion/ingredient-line';
import { createListField, flagField, nameField, numberField, textField } from '../conversion/json-fields';
import { markHeading } from '../conversion/markdown';

/** Any other constant, such as CUP or PINCH, is the unit's name in upper case. */
const UNITS_BY_QUANTITY_TYPE = new Map([
  ['ITEM', ''],
  ['RECIPE', ''],
  ['GRAMS', 'g'],
  ['KGS', 'kg'],
  ['MILLS', 'ml'],
  ['CENTILITER', 'cl'],
  ['DECILITER', 'dl'],
  ['LITRES', 'l'],
  ['TEASPOON', 'tsp'],
  ['TABLESPOON', 'tbsp'],
  ['OUNCE', 'oz'],
  ['FLUID_OUNCE', 'fl oz'],
  ['POUND', 'lb'],
]);

const ingredientSchema = z.object({
  order: numberField,
  ingredient: nameField,
  quantity: z
    .object({ amount: numberField, secondaryAmount: numberField, quantityType: textField })
    .nullish()
    .catch(null),
});

const recipeSchema = z.object({
  name: textField,
  ingredients: createListField(ingredientSchema),
  steps: createListField(z.object({ order: numberField, step: textField, isSection: flagField })),
  serves: textField,
  duration: textField,
  cookingDuration: textField,
  webLink: textField,
  sourceName: textField,
  notes: textField,
  // Crouton spells the key this way.
  neutritionalInfo: textField,
  tags: createListField(nameField),
  images: createListField(textField),
});

function sortByOrder<Item extends { order: number }>(items: Item[]): Item[] {
  return items.toSorted((first, second) => first.order - second.order);
}

function formatIngredient({ ingredient: name, quantity }: z.infer<typeof ingredientSchema>): string {
  if (quantity?.quantityType === 'SECTION') return markHeading(name);
  if (!quantity?.amount) return name;

  const { amount, secondaryAmount, quantityType } = quantity;
  const range = (secondaryAmount > amount ? [amount, secondaryAmount] : [amount]).map(formatStoredQuantity).join('–');
  return joinIngredientLine([range, UNITS_BY_QUANTITY_TYPE.get(quantityType) ?? quantityType.toLowerCase(), name]);
}

export const croutonFormat: JsonFormat = {
  isRecipe: (json) => 'folderIDs' in json || 'defaultScale' in json,
  readRecipe(json) {
    const recipe = recipeSchema.parse(json);
    return {
      draft: buildDraft({
        title: recipe.name,
        ingredients: sortByOrder(recipe.ingredients).map(formatIngredient),
        steps: sortByOrder(recipe.steps).map(({ step, isSection }) => (isSection ? markHeading(step) : step)),
        servings: recipe.serves,
        prepTime: recipe.duration,
        cookTime: recipe.cookingDuration,
        source: recipe.webLink || recipe.sourceName,
        notes: [recipe.notes],
        nutrition: parseNutritionText(recipe.neutritionalInfo),
        tags: recipe.tags,
      }),
      photos: recipe.images.map((base64) => ({ base64 })),
    };
  },
};
