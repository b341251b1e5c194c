import { parseNutrition } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { HtmlFormat } from '../conversion/export-format';
import { findAttribute, findText, listLines, listTexts } from '../conversion/html-fields';

export const recipeKeeperFormat: HtmlFormat = {
  signature: /itemprop=["']?recipeDirections/,
  recipeStart: /(?=<div [^<>]*class=["']?recipe-details["' >])/,
  readRecipe: (block) => ({
    draft: buildDraft({
      title: findText(block, '[itemprop=name]'),
      ingredients: listLines(block, '[itemprop=recipeIngredients]'),
      steps: listLines(block, '[itemprop=recipeDirections]'),
      servings: findText(block, '[itemprop=recipeYield]'),
      prepTime: findText(block, '[itemprop=prepTime]'),
      cookTime: findText(block, '[itemprop=cookTime]'),
      source: findAttribute(block, '[itemprop=recipeSource] a', 'href') || findText(block, '[itemprop=recipeSource]'),
      notes: [listLines(block, '[itemprop=recipeNotes]').join('\n')],
      nutrition: parseNutrition({
        calories: findText(block, '[itemprop=recipeNutCalories]'),
        proteinContent: findText(block, '[itemprop=recipeNutProtein]'),
        fatContent: findText(block, '[itemprop=recipeNutTotalFat]'),
        carbohydrateContent: findText(block, '[itemprop=recipeNutTotalCarbohydrate]'),
      }),
      tags: listTexts(block, '[itemprop=recipeCourse], [itemprop=recipeCategory], [itemprop=recipeCollection]'),
    }),
    photos: [{ url: findAttribute(block, 'img.recipe-photo', 'src') }],
  }),
};
