import type { Document } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { cleanText, foldText } from '@core/text';
import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';

import { findFacts } from './find-facts';
import { findIngredients } from './find-ingredients';
import { findSteps } from './find-steps';
import { listPageRows, type PageRow } from './page-rows';
import type { ExtractedRecipe } from '../../drafts/schema-recipe';

/** Servings and times are searched this many rows around the ingredients. Those further away belong to other recipes. */
const FACT_DISTANCE = 60;
const MAX_DOCUMENT_TITLE_LENGTH = 500;
const SITE_NAME_SEPARATOR = / [|–—•·»-] /;

function getOpenGraphValue(document: Document, property: string): string | undefined {
  return DomUtils.findOne(({ attribs }) => (attribs.property ?? attribs.name) === property, document.children)?.attribs
    .content;
}

/** Selects among the headings above the ingredients. Sites also use `<h1>` for their own name and for teasers. */
function findTitle(document: Document, precedingRows: PageRow[]): string {
  const titleElement = DomUtils.findOne(({ name }) => name === 'title', document.children);
  const documentTitle = cleanText(getOpenGraphValue(document, 'og:title') ?? DomUtils.textContent(titleElement ?? []));
  const [pageName = ''] = documentTitle.split(SITE_NAME_SEPARATOR);
  const foldedTitle = foldText(documentTitle.slice(0, MAX_DOCUMENT_TITLE_LENGTH));

  const headings = precedingRows.filter(({ headingLevel, label }) => headingLevel !== null && label !== 'ingredients');
  const titleHeadings = headings.filter(
    ({ text }) => text.length > pageName.length / 2 && foldedTitle.includes(foldText(text)),
  );
  const isMainHeading = ({ headingLevel, isLink }: PageRow) => headingLevel === 1 && !isLink;
  const heading = titleHeadings.findLast(isMainHeading) ?? headings.findLast(isMainHeading) ?? titleHeadings.at(-1);
  return heading?.text ?? (pageName || (headings.at(-1)?.text ?? ''));
}

/** Reads a page from its headings and lists alone. The draft has no ingredients if the page shows no recipe. */
export function readVisibleRecipe(document: Document): ExtractedRecipe {
  const rows = listPageRows(document);
  const section = findIngredients(rows);
  const steps = findSteps(rows, section ?? { startIndex: 0, endIndex: 0 });
  const nearbyRows = section
    ? rows.slice(Math.max(section.startIndex - FACT_DISTANCE, 0), section.endIndex + FACT_DISTANCE)
    : [];
  return {
    draft: {
      ...EMPTY_DRAFT,
      ...findFacts(nearbyRows),
      title: findTitle(document, rows.slice(0, section?.startIndex)),
      // A list of foods with neither a label nor steps may be a shop's or a menu.
      ingredients: section && (section.isLabelled || steps.length > 0) ? section.ingredients : [],
      steps,
    },
    imageUrl: getOpenGraphValue(document, 'og:image') || null,
  };
}
