import { parseNutritionText } from '../../drafts/nutrition';
import { buildDraft } from '../conversion/build-draft';
import type { HtmlFormat } from '../conversion/export-format';
import { findAttribute, findText, listLines, listTexts } from '../conversion/html-fields';

/** Each selector names the hRecipe class of the older layout, then the microdata property of Paprika 3. */
export const paprikaHtmlFormat: HtmlFormat = {
  signature: /<body class=["']hrecipe["']|class=["'](?:ingredients|directions)box["']|src=["']Images\//,
  recipeStart: /(?=<body class=["']hrecipe["']|<\w+ [^<>]*schema\.org\/Recipe["'])/,
  readRecipe: (block) => ({
    draft: buildDraft({
      title: findText(block, '.fn, [itemprop=name]'),
      ingredients: listTexts(block, 'li.ingredient, [itemprop=recipeIngredient]', 'li.ingredient.section'),
      steps: listLines(block, '.instructions, [itemprop=recipeInstructions]'),
      servings: findText(block, '.yield, [itemprop=recipeYield]'),
      prepTime: findText(block, '.prepTime, [itemprop=prepTime]'),
      cookTime: findText(block, '.cookTime, [itemprop=cookTime]'),
      totalTime: findText(block, '[itemprop=totalTime]'),
      source:
        findAttribute(block, 'a.source, a[itemprop=url]', 'href') || findText(block, '.source, [itemprop=author]'),
      notes: ['[itemprop=description]', '.notes, [itemprop=comment]'].map((selector) =>
        listLines(block, selector).join('\n'),
      ),
      nutrition: parseNutritionText(listLines(block, '.nutrition, [itemprop=nutrition]').join('\n')),
      tags: listTexts(block, '.categories, [itemprop=recipeCategory]').flatMap((text) => text.split(',')),
    }),
    photos: [{ url: findAttribute(block, 'img.photo, img[itemprop=image]', 'src') }],
  }),
};
