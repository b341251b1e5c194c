import { z } from 'zod';

import { splitLines } from '@core/text';

import { parseNutritionText } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { JsonFormat } from '../conversion/export-format';
import { createListField, textField } from '../conversion/json-fields';

const recipeSchema = z.object({
  name: textField,
  ingredients: textField,
  directions: textField,
  servings: textField,
  prep_time: textField,
  cook_time: textField,
  total_time: textField,
  source_url: textField,
  source: textField,
  description: textField,
  notes: textField,
  nutritional_info: textField,
  categories: createListField(textField),
  photo_data: textField,
  photo_large: textField,
  photos: createListField(z.object({ filename: textField, data: textField })),
});

export const paprikaFormat: JsonFormat = {
  isRecipe: (json) => 'uid' in json && ['directions', 'ingredients', 'categories'].some((key) => key in json),
  readRecipe(json) {
    const recipe = recipeSchema.parse(json);
    // `photo_data` is a small square crop. `photo_large` names its original in the gallery.
    const original = recipe.photos.find(({ filename }) => filename === recipe.photo_large);
    return {
      draft: buildDraft({
        title: recipe.name,
        ingredients: splitLines(recipe.ingredients),
        steps: splitLines(recipe.directions),
        servings: recipe.servings,
        prepTime: recipe.prep_time,
        cookTime: recipe.cook_time,
        totalTime: recipe.total_time,
        source: recipe.source_url || recipe.source,
        notes: [recipe.description, recipe.notes],
        nutrition: parseNutritionText(recipe.nutritional_info),
        tags: recipe.categories,
      }),
      photos: [original?.data, recipe.photo_data, recipe.photos[0]?.data].map((base64 = '') => ({ base64 })),
    };
  },
};
