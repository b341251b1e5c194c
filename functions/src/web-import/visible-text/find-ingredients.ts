import { foldText } from '@core/text';
import { groupIngredientLines } from '@domain/ingredients/headings';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';
import type { DraftIngredient } from '@domain/recipes/recipe-draft';

import { hasClassHint, hasStepNumber, isSentence, type PageRow, type RowRange } from './page-rows';
import { namesKnownFood, startsWithNumber } from '../../drafts/ingredient-lines';
import { classifySectionLabel } from '../../drafts/section-labels';

const MAX_LINE_LENGTH = 250;
const MAX_HEADING_LENGTH = 60;
/** The number of rows of other markup, such as a group heading or an advertisement, that may interrupt a list. */
const MAX_GAP_ROW_COUNT = 2;
/** The number of rows, such as unit and servings controls, that may separate the label from its list. */
const MAX_LABEL_DISTANCE = 12;
const COPY_COUNTS = [4, 3, 2];
const MIN_REPEATED_FRACTION = 0.8;
const INGREDIENTS_CLASS = /ingredient|zutat/i;
const LIST_CONTROL = /serves|servings|portion|person|yield|makes|metric|imperial|units|scale|cook mode/i;
const NUTRIENT =
  /^[^\p{L}]*(?:m?g )?(?:total |saturated )?(?:kcal|calories|energy|energie|protein|fat|fett|carbs|carbohydrates?|eiwei(?:ß|ss)|kohlenhydrate)[^\p{L}]*(?:m?g|kcal|kj)?[^\p{L}]*$/iu;
/** Lines that start with a number which is no amount: times, servings, ratings and energy. */
const OTHER_NUMBER =
  /^[^\p{L}]+(?:$|(?:min|mins|minutes?|minuten|h|hrs?|hours?|std|stunden?|servings?|portionen|personen|stars?|sterne|k?cal|calories|kj)(?!\p{L}))/iu;

/** Nearby rows with one signature. */
interface RowCluster extends RowRange {
  rows: PageRow[];
  /** Set if a label or a class name says that these are ingredients. */
  isLabelled: boolean;
}

interface IngredientSection extends RowCluster {
  ingredients: DraftIngredient[];
}

function hasAmount({ text }: PageRow): boolean {
  return startsWithNumber(text) && !hasStepNumber(text) && !OTHER_NUMBER.test(text);
}

/** Returns the text of `row` without its colon if it can be the heading of an ingredient group. */
export function readGroupHeading(row: PageRow | undefined): string | null {
  if (!row || row.text.length > MAX_HEADING_LENGTH || row.headingLevel === 1) return null;
  if ((row.label && !isGroupLabel(row)) || startsWithNumber(row.text) || LIST_CONTROL.test(row.text)) return null;
  const isMarked =
    row.headingLevel !== null ||
    row.isBold ||
    /^(?:for|für) |:$/i.test(row.text) ||
    /head|title|group-?name/i.test(row.element?.attribs.class ?? '');
  return isMarked ? row.text.replace(/ ?:$/, '') : null;
}

/** "Zutaten für den Belag" continues the list before it. Any other label starts a new section. */
function isGroupLabel({ label, text }: PageRow): boolean {
  return label === 'ingredients' && / (?:for|für) \D/i.test(text);
}

function endsLists(row: PageRow, previousRow: PageRow | undefined): boolean {
  if (row.label) return !isGroupLabel(row);
  if (row.isItem && row.element?.parent === previousRow?.element?.parent) return false;
  const hasInlineLabel = classifySectionLabel(row.text.replace(/:.*/, '')) !== null;
  if (hasInlineLabel || hasStepNumber(row.text)) return true;
  if (row.text.length > MAX_LINE_LENGTH) return true;
  const continuesList = () => hasAmount(row) || (previousRow !== undefined && namesKnownFood(row.text));
  return isSentence(row.text) && !continuesList();
}

function listClusters(rows: PageRow[]): RowCluster[] {
  const clusters: RowCluster[] = [];
  const openClusters = new Map<string, RowCluster>();
  let labelIndex = -Infinity;

  for (const [index, row] of rows.entries()) {
    // Consecutive labels are a tab bar, which the ingredients can still follow.
    if (row.label === 'ingredients') labelIndex = index;
    else if (row.label && !rows[index - 1]?.label) labelIndex = -Infinity;

    const cluster = openClusters.get(row.signature);
    if (endsLists(row, cluster?.rows.at(-1))) {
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
  }
  return clusters;
}

/** Menus and tips also name foods, so a link or a sentence counts only with an amount. */
function isFoodRow(row: PageRow): boolean {
  return (hasAmount(row) || !(row.isLink || isSentence(row.text))) && namesKnownFood(row.text);
}

function hasKitchenUnit(row: PageRow): boolean {
  const unit = hasAmount(row) ? parseIngredientLine(row.text).unit : null;
  return unit !== null && unit !== 'cm' && unit !== 'inch';
}

/** Returns 0 unless the cluster is an ingredient list. Without a label, more of its rows must show that it is. */
function scoreCluster({ rows, isLabelled }: RowCluster): number {
  const amountCount = rows.filter(hasAmount).length;
  const hasManyAmounts = amountCount >= Math.max(rows.length / 3, 3);
  if (!isLabelled && !hasManyAmounts) return 0;
  if (rows.filter(({ text }) => NUTRIENT.test(text)).length >= 2 || !rows.some(isFoodRow)) return 0;

  const ingredientCount = rows.filter((row) => hasKitchenUnit(row) || isFoodRow(row)).length;
  const requiredFraction = isLabelled && hasManyAmounts ? 0.25 : 0.5;
  if (ingredientCount < Math.max(rows.length * requiredFraction, 2)) return 0;
  return (amountCount + ingredientCount / 4) * (isLabelled ? 2 : 1);
}

/** Pages repeat the list for other units, servings or screen sizes. Keeping the copies would multiply every amount. */
function removeRepetitions(ingredients: DraftIngredient[]): DraftIngredient[] {
  // The copies differ in their amounts, so lines are compared by group and last word.
  const keys = ingredients.map(({ text, group }) => `${group} ${foldText(text).split(' ').at(-1)}`);
  const listLength = COPY_COUNTS.map((copyCount) => ingredients.length / copyCount).find((length) => {
    const repeatedCount = keys.filter((key, index) => key === keys[index + length]).length;
    return length >= 3 && repeatedCount >= (ingredients.length - length) * MIN_REPEATED_FRACTION;
  });
  return ingredients.slice(0, listLength);
}

function readCluster(rows: PageRow[], cluster: RowCluster): DraftIngredient[] {
  const memberRows = new Set(cluster.rows);
  const lines = rows.slice(cluster.startIndex, cluster.endIndex).flatMap((row) => {
    const heading = readGroupHeading(row);
    if (!memberRows.has(row)) return heading ? `${heading}:` : [];
    return heading && !(row.isItem && namesKnownFood(row.text)) ? `${heading}:` : row.text;
  });
  const ingredients = groupIngredientLines(lines);

  // A heading above the list is a group only if other groups follow.
  const firstGroup = ingredients.some(({ group }) => group) ? readGroupHeading(rows[cluster.startIndex - 1]) : null;
  return ingredients.map((ingredient) => ({ ...ingredient, group: ingredient.group ?? firstGroup }));
}

/** Finds the list that is most likely the ingredients. Of equal lists it takes the last: blogs end with the recipe. */
export function findIngredients(rows: PageRow[]): IngredientSection | null {
  const cluster = listClusters(rows)
    .map((candidate) => ({ ...candidate, score: scoreCluster(candidate) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => first.score - second.score)
    .at(-1);
  return cluster ? { ...cluster, ingredients: removeRepetitions(readCluster(rows, cluster)) } : null;
}
