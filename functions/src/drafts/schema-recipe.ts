import { parseWebUrl } from '@domain/capture/source-url';
import { groupIngredientLines } from '@domain/ingredients/headings';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';
import { normalizeTags } from '@domain/recipes/tags';

import { parseMinutes, resolveTimes } from './durations';
import { convertHtmlToLines, convertHtmlToText } from './html-text';
import { listIngredientLines } from './ingredient-lines';
import { getFirstText, isJsonObject, listTexts, listValues, MAX_JSON_DEPTH, type JsonObject } from './json-values';
import { parseNutrition } from './nutrition';
import { parseServings } from './servings';
import { parseSteps } from './steps';

export interface ExtractedRecipe {
  draft: RecipeDraft;
  /** As the source wrote it, so it may be relative. */
  imageUrl: string | null;
}

/** Accepts "Recipe", "schema:Recipe" and "https://schema.org/Recipe". */
export function isRecipeType(type: string): boolean {
  return /(?:^|[/:])recipe\/?$/i.test(type.trim());
}

function collectRecipeNodes(value: unknown, depth: number): unknown[] {
  if (typeof value !== 'object' || value === null || depth > MAX_JSON_DEPTH) return [];
  if (isJsonObject(value) && listTexts(value['@type']).some(isRecipeType)) return [value];
  return Object.values(value).flatMap((child) => collectRecipeNodes(child, depth + 1));
}

/** Returns every schema.org `Recipe` in `json` in document order, also those under `@graph` or `mainEntity`. */
export function findSchemaRecipes(json: unknown): unknown[] {
  return collectRecipeNodes(json, 0);
}

/** Unwraps a `QuantitativeValue`. */
function listQuantities(value: unknown): string[] {
  return listTexts(listValues(value).map((item) => (isJsonObject(item) ? [item.value, item.maxValue, item] : item)));
}

function readMinutes(value: unknown): number | null {
  return parseMinutes(listQuantities(value)[0]);
}

/** Returns the widest image, or the first if none states a width. */
function selectImageUrl(value: unknown): string | null {
  const images = listValues(value)
    .map((image): JsonObject => (isJsonObject(image) ? image : { url: image }))
    .map((image) => ({ url: getFirstText(image.url, image.contentUrl), width: Number(getFirstText(image.width)) || 0 }))
    .filter(({ url }) => url !== '');
  return images.sort((first, second) => second.width - first.width)[0]?.url ?? null;
}

/** Converts a schema.org `Recipe`. A property of an unexpected type counts as absent. */
export function convertSchemaRecipe(node: unknown): ExtractedRecipe {
  const recipe = isJsonObject(node) ? node : {};
  const ingredientLines = listIngredientLines(recipe.recipeIngredient ?? recipe.ingredients);
  const tagLists = listTexts([recipe.recipeCategory, recipe.keywords]).map(convertHtmlToText);
  return {
    draft: {
      title: convertHtmlToText(getFirstText(recipe.name, recipe.headline)),
      servings: parseServings(listQuantities([recipe.recipeYield, recipe.yield])),
      ...resolveTimes({
        prepMinutes: readMinutes(recipe.prepTime),
        cookMinutes: readMinutes([recipe.cookTime, recipe.performTime]),
        totalMinutes: readMinutes(recipe.totalTime),
      }),
      source_url: listTexts(recipe.url).find((url) => parseWebUrl(url)) ?? null,
      ingredients: groupIngredientLines(ingredientLines.filter((line) => !/^(?:ingredients|zutaten):?$/i.test(line))),
      steps: parseSteps(recipe.recipeInstructions ?? recipe.instructions),
      notes: convertHtmlToLines(getFirstText(recipe.description)).join('\n') || null,
      nutrition: parseNutrition(listValues(recipe.nutrition)[0]),
      tags: normalizeTags(tagLists.flatMap((tagList) => tagList.split(','))),
    },
    imageUrl: selectImageUrl([recipe.image, recipe.thumbnailUrl]),
  };
}
