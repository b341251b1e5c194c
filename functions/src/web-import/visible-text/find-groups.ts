import { RECIPE_LIMITS } from '@domain/recipes/recipe';
import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { readGroupHeading } from './find-ingredients';
import { listPageRows, type PageRow } from './page-rows';
import { parseHtml } from '../html/parse-html';

/** The ingredients also occur in the JSON-LD, in other scripts and in the article. This many occurrences are tried. */
const MAX_EXCERPT_COUNT = 6;
const MAX_EXCERPT_LENGTH = 150_000;
/** The length of markup before the first ingredient that can hold the first heading. */
const EXCERPT_MARGIN = 2500;
const MAX_GAP_ROW_COUNT = 3;

/** Returns the longest run of ASCII letters in the first words of `line`. No entity or tag interrupts it in the HTML. */
function getKeyword(line: string): string {
  const words = line.match(/[A-Za-z]+/g)?.slice(0, 4) ?? [];
  return words.sort((first, second) => second.length - first.length)[0] ?? '';
}

/** Yields the shortest consecutive parts of `html` that contain all `keywords` in order. */
function* listExcerpts(html: string, keywords: string[]): Generator<string> {
  let searchIndex = 0;
  for (let count = 0; count < MAX_EXCERPT_COUNT; count++) {
    let endIndex = searchIndex;
    for (const keyword of keywords) {
      endIndex = html.indexOf(keyword, endIndex + 1);
      if (endIndex < 0) return;
    }
    const startIndex = keywords.reduceRight((index, keyword) => html.lastIndexOf(keyword, index - 1), endIndex + 1);
    searchIndex = startIndex;
    if (endIndex - startIndex > MAX_EXCERPT_LENGTH) continue;
    yield html.slice(html.indexOf('<', startIndex - EXCERPT_MARGIN), endIndex + EXCERPT_MARGIN);
  }
}

/** Returns the group of each keyword's row, or null unless the keywords are in consecutive rows from `startIndex` on. */
function matchGroups(rows: PageRow[], startIndex: number, keywords: string[]): (string | null)[] | null {
  const groups: (string | null)[] = [];
  let group = readGroupHeading(rows[startIndex - 1]);
  let rowIndex = startIndex;
  for (const keyword of keywords) {
    const nearbyRows = rows.slice(rowIndex, rowIndex + (groups.length === 0 ? 1 : MAX_GAP_ROW_COUNT + 1));
    const offset = nearbyRows.findIndex(
      (row) => row.headingLevel === null && !row.text.endsWith(':') && row.text.includes(keyword),
    );
    if (offset < 0) return null;
    for (const row of nearbyRows.slice(0, offset)) group = readGroupHeading(row) ?? group;
    groups.push(group);
    rowIndex += offset + 1;
  }
  return groups;
}

function findGroups(html: string, keywords: string[]): (string | null)[] {
  for (const excerpt of listExcerpts(html, keywords)) {
    const rows = listPageRows(parseHtml(excerpt));
    for (let startIndex = rows.length - keywords.length; startIndex >= 0; startIndex--) {
      const groups = matchGroups(rows, startIndex, keywords);
      if (groups) return groups;
    }
  }
  return [];
}

/**
 * Adds the group headings that the page shows, since schema.org has no property for them. Only the part of `html`
 * around the visible list is parsed.
 */
export function addVisibleGroups(ingredients: DraftIngredient[], html: string): DraftIngredient[] {
  if (ingredients.length < 2 || ingredients.length > RECIPE_LIMITS.ingredientCount) return ingredients;
  if (ingredients.some(({ group }) => group !== null)) return ingredients;
  const groups = findGroups(
    html,
    ingredients.map(({ text }) => getKeyword(text)),
  );
  // One heading above the whole list is a title and not a group.
  if (new Set(groups).size < 2) return ingredients;
  return ingredients.map((ingredient, index) => ({ ...ingredient, group: groups[index] ?? null }));
}
