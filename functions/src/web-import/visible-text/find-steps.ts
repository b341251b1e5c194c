import { formatStepHeading, parseSteps } from '../../drafts/steps';
import { hasClassHint, isSentence, listAncestors, type PageRow } from './page-rows';

const STEPS_CLASS = /instruction|direction|step|method|preparation|zubereitung/i;
const NUMBERED_STEP = /^(?:(?:step|schritt) ?\d|\d{1,2}[.)] )/i;
/** The number of rows after the ingredients within which steps without a label must start. */
const MAX_UNLABELLED_DISTANCE = 30;

function takeWhile(rows: PageRow[], predicate: (row: PageRow) => boolean): PageRow[] {
  const endIndex = rows.findIndex((row) => !predicate(row));
  return endIndex < 0 ? rows : rows.slice(0, endIndex);
}

function isStepText(row: PageRow): boolean {
  return row.headingLevel === null && !row.isLink && (isSentence(row.text) || row.text.split(' ', 8).length === 8);
}

/** Finds a row that is certainly a step. Its markup identifies the others. */
function findSampleStep(rows: PageRow[]): PageRow | undefined {
  const textRows = rows.filter(isStepText).slice(0, 4);
  return (
    textRows.find((row) => row.signature.startsWith('li<ol') || NUMBERED_STEP.test(row.text)) ??
    textRows.find((row) => textRows.some((other) => other !== row && other.signature === row.signature)) ??
    textRows[0]
  );
}

/** Reads the steps that follow `openingRow`, which is their label or the last ingredient. */
function readSteps(openingRow: PageRow, followingRows: PageRow[]): string[] {
  const firstTextIndex = followingRows.findIndex(isStepText);
  const firstTextRow = followingRows[firstTextIndex];
  if (!firstTextRow || firstTextIndex > MAX_UNLABELLED_DISTANCE) return [];

  const openingAncestors = new Set(listAncestors(openingRow.element));
  const container = listAncestors(firstTextRow.element).find(
    (element) => element.name !== 'p' && openingAncestors.has(element),
  );
  const startIndex = followingRows.slice(0, firstTextIndex).findLastIndex(({ label }) => label) + 1;
  const sectionLevel = openingRow.headingLevel ?? 3;
  const sectionRows = takeWhile(
    followingRows.slice(startIndex),
    (row) => (row.label ?? 'steps') === 'steps' && (!container || listAncestors(row.element).includes(container)),
  );

  const sampleStep = findSampleStep(sectionRows);
  const lines: string[] = [];
  let heading: PageRow | null = null;
  for (const row of sectionRows) {
    if (row.headingLevel !== null || (row.isBold && !isSentence(row.text))) {
      if (
        lines.length > 0 &&
        row.headingLevel !== null &&
        row.headingLevel <= sectionLevel &&
        !NUMBERED_STEP.test(row.text) &&
        !hasClassHint(row, STEPS_CLASS)
      )
        break;
      heading = row;
    } else if (row.signature === sampleStep?.signature && !row.isLink) {
      if (heading) lines.push(formatStepHeading(heading.text));
      lines.push(row.text);
      heading = null;
    }
  }
  return parseSteps(lines);
}

/** Finds the steps under a label, preferably one after the ingredients, or else in the text after the ingredients. */
export function findSteps(rows: PageRow[], ingredientsEndIndex: number): string[] {
  const labelIndexes = rows.flatMap(({ label }, index) => (label === 'steps' ? index : []));
  const openingIndexes = [
    ...labelIndexes.filter((index) => index >= ingredientsEndIndex).slice(0, 3),
    ...labelIndexes.filter((index) => index < ingredientsEndIndex).slice(-1),
    ingredientsEndIndex - 1,
  ];
  for (const index of openingIndexes) {
    const openingRow = rows[index];
    const steps = openingRow ? readSteps(openingRow, rows.slice(index + 1)) : [];
    if (steps.length > 0) return steps;
  }
  return [];
}
