import {
  hasClassHint,
  hasStepNumber,
  isSentence,
  listAncestors,
  listCommonAncestors,
  type PageRow,
  type RowRange,
} from './page-rows';
import { assembleSteps, formatStepHeading } from '../../drafts/steps';

const STEPS_CLASS = /instruction|direction|step|method|preparation|zubereitung/i;
/** The number of rows, such as controls or equipment, that may precede the first step. */
const MAX_FIRST_STEP_DISTANCE = 30;
const SAMPLE_ROW_COUNT = 8;
const MAX_LABEL_COUNT = 3;
/** The heading level assumed for a section that no heading opens. */
const DEFAULT_SECTION_LEVEL = 3;

function takeWhile(rows: PageRow[], predicate: (row: PageRow, index: number) => boolean): PageRow[] {
  const endIndex = rows.findIndex((row, index) => !predicate(row, index));
  return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

function countWords(text: string): number {
  return text.split(' ').length;
}

/** A step is a sentence, a long phrase, or the first of several phrases directly under the label. */
function isStepText(row: PageRow, index: number, rows: PageRow[]): boolean {
  if (row.headingLevel !== null || row.isLink || row.label) return false;
  const startsLabelledList = rows[index - 1]?.label === 'steps' && rows[index + 1]?.signature === row.signature;
  return isSentence(row.text) || countWords(row.text) >= (startsLabelledList ? 3 : 8);
}

/** Finds a row near the start of the section that is certainly a step. Its markup identifies the others. */
function findSampleStep(sectionRows: PageRow[]): PageRow | undefined {
  const textRows = sectionRows.slice(0, sectionRows.findIndex(isStepText) + SAMPLE_ROW_COUNT).filter(isStepText);
  return (
    textRows.find((row) => row.signature.startsWith('li<ol') || hasStepNumber(row.text)) ??
    textRows.find((row) => textRows.some((other) => other !== row && other.signature === row.signature)) ??
    textRows[0]
  );
}

/** Returns the section of `rows` with the first step text. It ends at another label or with the element around it. */
function listSectionRows(openingRow: PageRow, rows: PageRow[]): PageRow[] {
  const firstTextIndex = rows.slice(0, MAX_FIRST_STEP_DISTANCE).findIndex(isStepText);
  const firstTextRow = rows[firstTextIndex];
  if (!firstTextRow) return [];

  const container = listCommonAncestors(openingRow.element, firstTextRow.element).find(({ name }) => name !== 'p');
  const labelIndex = rows.slice(0, firstTextIndex).findLastIndex(({ label }) => label);
  return takeWhile(rows.slice(Math.max(labelIndex, 0)), (row, index) => {
    const isOtherLabel = index > 0 && row.label !== null && row.label !== 'steps';
    return !isOtherLabel && (!container || listAncestors(row.element).includes(container));
  });
}

function startsOtherTopic(row: PageRow, sectionLevel: number): boolean {
  if (row.headingLevel === null || row.headingLevel > sectionLevel) return false;
  return !hasStepNumber(row.text) && !hasClassHint(row, STEPS_CLASS);
}

/** Reads the steps that follow `openingRow`, which is their label or the last ingredient. */
function readSteps(openingRow: PageRow, followingRows: PageRow[]): string[] {
  const sectionRows = listSectionRows(openingRow, openingRow.label ? [openingRow, ...followingRows] : followingRows);
  const stepSignature = findSampleStep(sectionRows)?.signature;
  const lines: string[] = [];
  let pendingHeading: string | null = null;

  for (const row of sectionRows) {
    if (lines.length > 0 && startsOtherTopic(row, openingRow.headingLevel ?? DEFAULT_SECTION_LEVEL)) break;
    if (row.headingLevel !== null || (row.isBold && !isSentence(row.text))) {
      pendingHeading = formatStepHeading(row.text);
    } else if (row.signature === stepSignature && !row.isLink) {
      if (pendingHeading) lines.push(pendingHeading);
      lines.push(row.text);
      pendingHeading = null;
    }
  }
  return assembleSteps(lines);
}

/** Finds the steps under a label, preferably one after the ingredients, or else in the text after the ingredients. */
export function findSteps(rows: PageRow[], ingredientRange: RowRange): string[] {
  const { startIndex, endIndex } = ingredientRange;
  const labelIndexes = rows.flatMap(({ label }, index) => (label === 'steps' ? index : []));
  const openingIndexes = [
    ...labelIndexes.filter((index) => index >= endIndex).slice(0, MAX_LABEL_COUNT),
    ...labelIndexes.filter((index) => index < startIndex).slice(-1),
    endIndex - 1,
  ];
  for (const index of openingIndexes) {
    const openingRow = rows[index];
    const followingRows = rows.slice(index + 1, index < startIndex ? startIndex : undefined);
    const steps = openingRow ? readSteps(openingRow, followingRows) : [];
    if (steps.length > 0) return steps;
  }
  return [];
}
