import { foldText } from '@core/text';
import { groupIngredientLines } from '@domain/ingredients/headings';
import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { isIngredientLine, startsWithNumber } from '../../drafts/ingredient-lines';
import { hasClassHint, isSentence, type PageRow } from './page-rows';

const MAX_LINE_LENGTH = 250;
const MAX_HEADING_LENGTH = 60;
/** The number of rows of other markup, such as a group heading or an advertisement, that may interrupt a list. */
const MAX_GAP_ROW_COUNT = 2;
/** The number of rows, such as unit and servings controls, that may separate the label from its list. */
const MAX_LABEL_DISTANCE = 12;
const INGREDIENTS_CLASS = /ingredient|zutat/i;
/** Lines that start with a number which is no amount: steps, times, servings, ratings and nutrients. */
const OTHER_NUMBER =
  /^\d+[.)] |^[^\p{L}]+(?:$|(?:min|mins|minutes?|minuten|h|hrs?|hours?|std|stunden?|servings?|portionen|personen|stars?|sterne|k?cal|calories|kj|(?:m?g )?(?:protein|fat|carbs|carbohydrates|fett|eiweiß|kohlenhydrate))(?!\p{L}))/iu;

export interface IngredientSection {
  ingredients: DraftIngredient[];
  startIndex: number;
  /** The index after the last row. */
  endIndex: number;
}

/** Nearby rows with one signature. */
interface RowCluster {
  rows: PageRow[];
  startIndex: number;
  endIndex: number;
  isLabelled: boolean;
}

function hasAmount({ text }: PageRow): boolean {
  return startsWithNumber(text) && !OTHER_NUMBER.test(text);
}

/** Returns the text of `row` without its colon if it can be the heading of an ingredient group. */
export function readGroupHeading(row: PageRow | undefined, { isFirstGroup }: { isFirstGroup: boolean }): string | null {
  if (!row || row.text.length > MAX_HEADING_LENGTH || startsWithNumber(row.text) || row.label) return null;
  if (/serv(?:es|ings)|portion|person|yield|makes|metric|units|scale|cook mode/i.test(row.text)) return null;
  if (isFirstGroup && (row.headingLevel ?? 3) <= 2) return null;
  const isMarked =
    row.headingLevel !== null ||
    row.isBold ||
    /^(?:for|für) |:$/i.test(row.text) ||
    /head|title|group-?name/i.test(row.element?.attribs.class ?? '');
  return isMarked ? row.text.replace(/ ?:$/, '') : null;
}

function endsLists(row: PageRow, previousRow: PageRow | undefined): boolean {
  if (row.label) return true;
  if (row.isItem && row.element?.parent === previousRow?.element?.parent) return false;
  return row.text.length > MAX_LINE_LENGTH || (isSentence(row.text) && !hasAmount(row));
}

function listClusters(rows: PageRow[]): RowCluster[] {
  const clusters: RowCluster[] = [];
  const openClusters = new Map<string, RowCluster>();
  let labelIndex = -Infinity;

  rows.forEach((row, index) => {
    const cluster = openClusters.get(row.signature);
    if (row.label === 'ingredients') {
      labelIndex = index;
    } else if (endsLists(row, cluster?.rows.at(-1))) {
      openClusters.clear();
    } else if (cluster && index - cluster.endIndex <= MAX_GAP_ROW_COUNT) {
      cluster.rows.push(row);
      cluster.endIndex = index + 1;
    } else if (row.headingLevel === null || row.isItem) {
      const isLabelled = index - labelIndex <= MAX_LABEL_DISTANCE || hasClassHint(row, INGREDIENTS_CLASS);
      const newCluster = { rows: [row], startIndex: index, endIndex: index + 1, isLabelled };
      clusters.push(newCluster);
      openClusters.set(row.signature, newCluster);
    }
  });
  return clusters;
}

/** Returns 0 unless the cluster is an ingredient list. Without a label, more of its rows must show that it is. */
function scoreCluster({ rows, isLabelled }: RowCluster): number {
  const amountCount = rows.filter(hasAmount).length;
  if (!isLabelled && (amountCount < 3 || amountCount < rows.length / 3)) return 0;

  const foodCount = rows.filter((row) => (hasAmount(row) || !row.isLink) && isIngredientLine(row.text)).length;
  if (foodCount < 2 || foodCount < rows.length / (isLabelled ? 4 : 3)) return 0;
  return (amountCount + foodCount / 4) * (isLabelled ? 2 : 1);
}

/** Pages repeat the list for another unit system or screen size. Keeping both copies would double every amount. */
function removeRepetition(ingredients: DraftIngredient[]): DraftIngredient[] {
  const halfCount = ingredients.length / 2;
  const lastWords = ingredients.map(({ text }) => foldText(text).split(' ').at(-1));
  const repeatedCount = lastWords.filter((word, index) => word === lastWords[index + halfCount]).length;
  return halfCount >= 3 && repeatedCount >= halfCount * 0.8 ? ingredients.slice(0, halfCount) : ingredients;
}

function readCluster(rows: PageRow[], cluster: RowCluster): DraftIngredient[] {
  const memberRows = new Set(cluster.rows);
  const lines = rows.slice(Math.max(cluster.startIndex - 1, 0), cluster.endIndex).flatMap((row, index) => {
    const heading = readGroupHeading(row, { isFirstGroup: index === 0 });
    if (!memberRows.has(row)) return heading ? `${heading}:` : [];
    return heading && !(row.isItem && isIngredientLine(row.text)) ? `${heading}:` : row.text;
  });
  return removeRepetition(groupIngredientLines(lines));
}

/** Finds the list that is most likely the ingredients. Of equal lists it takes the last: blogs end with the recipe. */
export function findIngredients(rows: PageRow[]): IngredientSection | null {
  const cluster = listClusters(rows)
    .map((candidate) => ({ ...candidate, score: scoreCluster(candidate) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => first.score - second.score)
    .at(-1);
  if (!cluster) return null;
  return { ingredients: readCluster(rows, cluster), startIndex: cluster.startIndex, endIndex: cluster.endIndex };
}
