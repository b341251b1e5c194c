import { parseWebUrl } from '@domain/capture/source-url';
import { groupIngredientLines } from '@domain/ingredients/headings';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';
import { normalizeTags } from '@domain/recipes/tags';

import { parseMinutes } from './durations';
import { convertHtmlToLines, convertHtmlToText } from './html-text';
import { isJsonObject, listValues, MAX_JSON_DEPTH } from './json-values';
import { parseNutrition } from './nutrition';
import { parseServings } from './servings';
import { parseSteps } from './steps';

export interface ExtractedRecipe {
  draft: RecipeDraft;
  imageUrl: string | null;
}

function listStrings(value: unknown): string[] {
  return listValues(value).filter((item) => typeof item === 'string');
}

export function findSchemaRecipes(json: unknown): unknown[] {
  function visitValue(value: unknown, depth: number): unknown[] {
    if (typeof value !== 'object' || value === null || depth > MAX_JSON_DEPTH) return [];
    if (isJsonObject(value) && listStrings(value['@type']).some((type) => /(?:^|[/:])recipe$/i.test(type)))
      return [value];
    return Object.values(value).flatMap((child) => visitValue(child, depth + 1));
  }
  return visitValue(json, 0);
}

export function convertSchemaRecipe(node: unknown): ExtractedRecipe {
  const recipe = isJsonObject(node) ? node : {};
  const images = listValues(recipe.image).map((image) => (isJsonObject(image) ? image.url : image));
  return {
    draft: {
      title: convertHtmlToText(listStrings(recipe.name)[0] ?? ''),
      servings: parseServings(recipe.recipeYield),
      prep_min: parseMinutes(recipe.prepTime),
      cook_min: parseMinutes(recipe.cookTime),
      source_url: listStrings(recipe.url).find((url) => parseWebUrl(url)) ?? null,
      ingredients: groupIngredientLines(
        listStrings(recipe.recipeIngredient ?? recipe.ingredients).flatMap(convertHtmlToLines),
      ),
      steps: parseSteps(recipe.recipeInstructions),
      notes: listStrings(recipe.description).flatMap(convertHtmlToLines).join('\n') || null,
      nutrition: parseNutrition(recipe.nutrition),
      tags: normalizeTags(
        listStrings([recipe.recipeCategory, recipe.keywords]).flatMap((text) => convertHtmlToText(text).split(',')),
      ),
    },
    imageUrl: listStrings(images).find(Boolean) ?? null,
  };
}
