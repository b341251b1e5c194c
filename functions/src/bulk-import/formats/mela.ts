import { z } from 'zod';

import { splitLines } from '@core/text';

import { parseNutritionText } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { JsonFormat } from '../conversion/export-format';
import { createListField, textField } from '../conversion/json-fields';
import { removeInlineMarkdown } from '../conversion/markdown';

const recipeSchema = z.object({
  title: textField,
  ingredients: textField,
  instructions: textField,
  yield: textField,
  prepTime: textField,
  cookTime: textField,
  totalTime: textField,
  link: textField,
  text: textField,
  notes: textField,
  nutrition: textField,
  categories: createListField(textField),
  images: createListField(textField),
});

export const melaFormat: JsonFormat = {
  // Converters that write this format omit `wantToCook`.
  isRecipe: (json) =>
    'wantToCook' in json ||
    ('title' in json && typeof json.ingredients === 'string' && typeof json.instructions === 'string'),
  readRecipe(json) {
    const recipe = recipeSchema.parse(json);
    return {
      draft: buildDraft({
        title: recipe.title,
        ingredients: splitLines(recipe.ingredients),
        steps: splitLines(recipe.instructions),
        servings: recipe.yield,
        prepTime: recipe.prepTime,
        cookTime: recipe.cookTime,
        totalTime: recipe.totalTime,
        source: recipe.link,
        notes: [recipe.text, recipe.notes],
        nutrition: parseNutritionText(removeInlineMarkdown(recipe.nutrition)),
        tags: recipe.categories,
      }),
      photos: recipe.images.map((base64) => ({ base64 })),
    };
  },
};
