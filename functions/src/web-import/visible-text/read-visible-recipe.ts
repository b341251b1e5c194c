import type { Document } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { cleanText, foldText } from '@core/text';
import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';

import type { ExtractedRecipe } from '../../drafts/schema-recipe';
import { findFacts } from './find-facts';
import { findIngredients } from './find-ingredients';
import { findSteps } from './find-steps';
import { listPageRows, type PageRow } from './page-rows';

/** Servings and times are searched this many rows around the ingredients. Those further away belong to other recipes. */
const FACT_DISTANCE = 60;
const SITE_NAME_SEPARATOR = / [|–—•·»-] /;

function getOpenGraphValue(document: Document, property: string): string | undefined {
  return DomUtils.findOne(({ attribs }) => (attribs.property ?? attribs.name) === property, document.children)?.attribs
    .content;
}

/** The title is the last main heading above the ingredients, or else a heading that the document's title repeats. */
function findTitle(document: Document, precedingRows: PageRow[]): string {
  const titleElement = DomUtils.findOne(({ name }) => name === 'title', document.children);
  const documentTitle = cleanText(getOpenGraphValue(document, 'og:title') ?? DomUtils.textContent(titleElement ?? []));
  const [pageName = ''] = documentTitle.split(SITE_NAME_SEPARATOR);
  const foldedTitle = foldText(documentTitle);

  const headings = precedingRows.filter(({ headingLevel, label }) => headingLevel !== null && label !== 'ingredients');
  const heading =
    headings.findLast(({ headingLevel, isLink }) => headingLevel === 1 && !isLink) ??
    headings.findLast(({ text }) => text.length > pageName.length / 2 && foldedTitle.includes(foldText(text)));
  return heading?.text ?? pageName;
}

/** Reads a page from its headings and lists alone. The draft has no ingredients if the page shows no recipe. */
export function readVisibleRecipe(document: Document): ExtractedRecipe {
  const rows = listPageRows(document);
  const { ingredients = [], startIndex = rows.length, endIndex = 0 } = findIngredients(rows) ?? {};
  return {
    draft: {
      ...EMPTY_DRAFT,
      ...findFacts(rows.slice(Math.max(startIndex - FACT_DISTANCE, 0), endIndex + FACT_DISTANCE)),
      title: findTitle(document, rows.slice(0, startIndex)),
      ingredients,
      steps: findSteps(rows, endIndex),
    },
    imageUrl: getOpenGraphValue(document, 'og:image') || null,
  };
}
