import { decodeBuffer } from 'encoding-sniffer';

import { parseWebUrl } from '@domain/capture/source-url';
import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { convertSchemaRecipe, type ExtractedRecipe } from '../drafts/schema-recipe';
import { parseHtml } from './html/parse-html';
import { findJsonLdRecipes } from './structured-data/json-ld';
import { findMicrodataRecipes } from './structured-data/microdata';
import { addVisibleGroups } from './visible-text/find-groups';
import { readVisibleRecipe } from './visible-text/read-visible-recipe';

/** Many pages declare their charset later than the 1024 bytes that the HTML standard allows. */
const CHARSET_SEARCH_BYTES = 16_384;

export interface PageSource {
  /** The page's URL, or null for a saved file. Without it, a relative image URL is returned unchanged. */
  url: string | null;
  /** The charset of the HTTP response, which takes precedence over the one that the page declares. */
  charset?: string;
}

function hasAmounts(ingredients: DraftIngredient[]): boolean {
  return ingredients.filter(({ text }) => /\p{N}/u.test(text)).length > ingredients.length / 5;
}

function isComplete({ draft, imageUrl }: ExtractedRecipe): boolean {
  return Boolean(draft.title && hasAmounts(draft.ingredients) && draft.steps.length > 0 && draft.servings && imageUrl);
}

/** Returns the first of the most complete nodes. The others are teasers for other pages or sub-recipes. */
function selectMainRecipe(nodes: unknown[]): ExtractedRecipe {
  const rateRecipe = ({ draft }: ExtractedRecipe) =>
    2 * Math.sign(draft.ingredients.length) + Math.sign(draft.steps.length);
  const recipes = nodes.map(convertSchemaRecipe).sort((first, second) => rateRecipe(second) - rateRecipe(first));
  return recipes[0] ?? convertSchemaRecipe({});
}

/** Some sites list only the names in their structured data. A list of about that length with amounts is better. */
function selectIngredients(ingredients: DraftIngredient[], fallback: DraftIngredient[]): DraftIngredient[] {
  if (ingredients.length === 0) return fallback;
  const isSameList = fallback.length >= ingredients.length && fallback.length <= ingredients.length + 2;
  return isSameList && !hasAmounts(ingredients) && hasAmounts(fallback) ? fallback : ingredients;
}

function fillMissingFields({ draft, imageUrl }: ExtractedRecipe, fallback: ExtractedRecipe): ExtractedRecipe {
  const { prep_min, cook_min } = (draft.prep_min ?? draft.cook_min) ? draft : fallback.draft;
  return {
    draft: {
      ...draft,
      title: draft.title || fallback.draft.title,
      servings: draft.servings ?? fallback.draft.servings,
      prep_min,
      cook_min,
      ingredients: selectIngredients(draft.ingredients, fallback.draft.ingredients),
      steps: draft.steps.length > 0 ? draft.steps : fallback.draft.steps,
      notes: draft.notes ?? fallback.draft.notes,
      nutrition: draft.nutrition ?? fallback.draft.nutrition,
    },
    imageUrl: imageUrl ?? fallback.imageUrl,
  };
}

/** Takes each field from the most reliable source that has it: JSON-LD, then microdata, then the visible text. */
function extractRecipe(html: string): ExtractedRecipe | null {
  const jsonLdRecipe = selectMainRecipe(findJsonLdRecipes(html));
  if (isComplete(jsonLdRecipe)) return jsonLdRecipe;

  const document = parseHtml(html);
  const structuredRecipe = fillMissingFields(jsonLdRecipe, selectMainRecipe(findMicrodataRecipes(document)));
  const recipe = fillMissingFields(structuredRecipe, readVisibleRecipe(document));
  // Any manual has steps, so visible steps without ingredients are no recipe.
  return recipe.draft.ingredients.length > 0 || structuredRecipe.draft.steps.length > 0 ? recipe : null;
}

/** Reads the recipe in an HTML page. The draft may be partial; a page without a recipe gives null. */
export function readRecipePage(bytes: Uint8Array, { url, charset }: PageSource): ExtractedRecipe | null {
  const html = decodeBuffer(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: CHARSET_SEARCH_BYTES,
  });
  const recipe = extractRecipe(html);
  if (!recipe) return null;

  const { draft, imageUrl } = recipe;
  return {
    draft: {
      ...draft,
      ingredients: addVisibleGroups(draft.ingredients, html),
      source_url: url ?? draft.source_url,
      // A page's keywords are written for search engines, and tags are the user's own.
      tags: [],
    },
    imageUrl: imageUrl && url ? (parseWebUrl(imageUrl, url)?.href ?? null) : imageUrl,
  };
}
