import * as logger from 'firebase-functions/logger';

import { FailureError } from '@core/failure';
import type { UnreadableReason } from '@domain/capture/import-job';

import { checkRecipeCount } from './limits';
import { decodeText, type ExportDocument } from './list-documents';
import { getFirstText, isJsonObject } from '../../drafts/json-values';
import { findSchemaRecipes } from '../../drafts/schema-recipe';
import type { ExportedRecipe, HtmlFormat, JsonFormat } from '../conversion/export-format';
import { parseHtmlBlock } from '../conversion/html-fields';
import { copyMeThatFormat } from '../formats/copy-me-that';
import { croutonFormat } from '../formats/crouton';
import { kitchenOwlFormat } from '../formats/kitchenowl';
import { mealieFormat } from '../formats/mealie';
import { melaFormat } from '../formats/mela';
import { paprikaFormat } from '../formats/paprika';
import { paprikaHtmlFormat } from '../formats/paprika-html';
import { recipeKeeperFormat } from '../formats/recipe-keeper';
import { isAuxiliaryPage, readSavedPage } from '../formats/saved-page';
import { schemaOrgFormat } from '../formats/schema-org';
import { tandoorFormat } from '../formats/tandoor';

/** The first match is used. schema.org comes last, because other formats share some of its keys. */
const JSON_FORMATS: JsonFormat[] = [
  paprikaFormat,
  mealieFormat,
  melaFormat,
  croutonFormat,
  tandoorFormat,
  kitchenOwlFormat,
  schemaOrgFormat,
];
const HTML_FORMATS: HtmlFormat[] = [copyMeThatFormat, recipeKeeperFormat, paprikaHtmlFormat];

/** Far above any real recipe. It bounds the work on an entry that the recipe limits would reject afterwards. */
const MAX_RECIPE_JSON_LENGTH = 1_000_000;
const PHOTO_KEY = /photo|image|thumbnail/i;

/** An unreadable item has a `title` only if its format was recognized. */
export type DocumentItem = ExportedRecipe | { reason: UnreadableReason; title?: string };

function omitPhotos(key: string, value: unknown): unknown {
  return PHOTO_KEY.test(key) ? undefined : value;
}

function readJsonRecipe(value: unknown): DocumentItem | undefined {
  if (!isJsonObject(value)) return undefined;
  const format = JSON_FORMATS.find((candidate) => candidate.isRecipe(value));
  if (format && JSON.stringify(value, omitPhotos).length > MAX_RECIPE_JSON_LENGTH) {
    return { reason: 'too_large', title: getFirstText(value.name, value.title) };
  }
  return format?.readRecipe(value);
}

/** A document is one recipe, a list of recipes, an object with the list `recipes`, or a JSON-LD graph. */
function listJsonCandidates(json: unknown): unknown[] {
  const values = [isJsonObject(json) && Array.isArray(json.recipes) ? json.recipes : json].flat();
  return values.flatMap((value) => {
    const schemaRecipes = findSchemaRecipes(value);
    return schemaRecipes.length > 0 || (isJsonObject(value) && '@type' in value) ? schemaRecipes : [value];
  });
}

function readJsonDocument(bytes: Buffer): DocumentItem[] {
  const items: DocumentItem[] = [];
  let recipeCount = 0;
  for (const candidate of listJsonCandidates(JSON.parse(decodeText(bytes)))) {
    const recipe = readJsonRecipe(candidate);
    if (recipe) checkRecipeCount(++recipeCount);
    items.push(recipe ?? { reason: 'damaged' });
  }
  return recipeCount > 0 ? items : [];
}

function readHtmlDocument(bytes: Buffer, name: string): DocumentItem[] {
  const html = decodeText(bytes);
  for (const format of HTML_FORMATS.filter(({ signature }) => signature.test(html))) {
    // The leading space makes the first part the preamble, even if a recipe starts the document.
    const blocks = ` ${html}`.split(format.recipeStart).slice(1);
    checkRecipeCount(blocks.length);
    if (blocks.length > 0) return blocks.map((block) => format.readRecipe(parseHtmlBlock(block)));
  }

  const recipe = readSavedPage(bytes, html, name);
  if (recipe) return [recipe];
  return isAuxiliaryPage(name) ? [] : [{ reason: 'no_content' }];
}

/** Returns the recipes of `document` in order. A document that holds other data gives none. */
export function readDocument(document: ExportDocument): DocumentItem[] {
  if (document.kind === 'unreadable') return [{ reason: document.reason }];
  try {
    return document.kind === 'json'
      ? readJsonDocument(document.bytes)
      : readHtmlDocument(document.bytes, document.name);
  } catch (error) {
    if (error instanceof FailureError) throw error;
    // Invalid JSON is expected. Any other error is a defect in a reader, which must not cost the other recipes.
    if (!(error instanceof SyntaxError)) logger.error('A format reader failed', error);
    return [{ reason: 'damaged' }];
  }
}
