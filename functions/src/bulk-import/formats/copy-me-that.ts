import { buildDraft } from '../conversion/build-draft';
import type { HtmlFormat } from '../conversion/export-format';
import { findAttribute, findText, listTexts } from '../conversion/html-fields';

export const copyMeThatFormat: HtmlFormat = {
  signature: /copymethat_class_id_version/,
  recipeStart: /(?=<div [^<>]*class ?= ?["']recipe["' ])/,
  readRecipe: (block) => ({
    draft: buildDraft({
      title: findText(block, '#name'),
      ingredients: listTexts(block, '.recipeIngredient', '.recipeIngredient_subheader'),
      steps: listTexts(block, '.instruction', '.instruction_subheader'),
      servings: findText(block, '#recipeYield'),
      source: findAttribute(block, '#original_link', 'href'),
      notes: listTexts(block, '#description, .recipeIngredient_note, .instruction_note, .recipeNote'),
      tags: listTexts(block, '.recipeCategory'),
    }),
    photos: [{ url: findAttribute(block, 'img.recipeImage', 'src') }],
  }),
};
