import { isTag, type Element, type ParentNode } from 'domhandler';

import { parseAmount } from '@domain/ingredients/parse-amount';

import { removeTemplateArtefacts, splitCommaList } from '../../drafts/ingredient-lines';
import { classifySectionLabel, type SectionKind } from '../../drafts/section-labels';
import { listTextLines, type TextLine } from '../html/text-lines';

const MAX_ROW_COUNT = 5000;
const MAX_HINT_LENGTH = 500;
const MAX_LINES_PER_ITEM = 5;
const MAX_AMOUNT_LENGTH = 20;
/** The content must be longer than a value such as that of "Preparation: 10 minutes". */
const INLINE_LABEL = /^([^:]{1,40}): (.{25,})/;

/** A heading, a line of a paragraph, or a whole list item or table row. */
export interface PageRow {
  text: string;
  element: Element | null;
  /** Equal for rows that the same template rendered, such as the entries of one list. */
  signature: string;
  isItem: boolean;
  isBold: boolean;
  isLink: boolean;
  headingLevel: number | null;
  /** Set if the row is a section label such as "Ingredients". */
  label: SectionKind | null;
}

export interface RowRange {
  startIndex: number;
  /** The index after the last row. */
  endIndex: number;
}

/** Returns `element` and the elements around it, innermost first. */
export function listAncestors(element: Element | null): Element[] {
  const ancestors: Element[] = [];
  for (let node: ParentNode | null = element; node && isTag(node); node = node.parent) ancestors.push(node);
  return ancestors;
}

export function listCommonAncestors(first: Element | null, second: Element | null): Element[] {
  const firstAncestors = new Set(listAncestors(first));
  return listAncestors(second).filter((element) => firstAncestors.has(element));
}

/** Tests the class and id of the row's element and of the few elements around it. */
export function hasClassHint({ element }: PageRow, pattern: RegExp): boolean {
  return listAncestors(element)
    .slice(0, 4)
    .some(({ attribs }) =>
      [attribs.class, attribs.id].some((hint = '') => pattern.test(hint.slice(0, MAX_HINT_LENGTH))),
    );
}

export function hasStepNumber(text: string): boolean {
  return /^(?:(?:step|schritt) ?\d|\d{1,2}[.)-] \D)/i.test(text);
}

export function isSentence(text: string): boolean {
  return /\p{L}{2}[.!?]["”)]?$|\p{L}{4}[.!?] \p{Lu}/u.test(text) && text.split(' ', 5).length === 5;
}

function createRow(lines: [TextLine, ...TextLine[]], item: Element | null): PageRow {
  const [{ block, headingLevel }] = lines;
  const text = removeTemplateArtefacts(lines.map((line) => line.text).join(' '));
  const element = item ?? block;
  return {
    text,
    element,
    signature: listAncestors(element)
      .map(({ name }) => name)
      .join('<'),
    isItem: item !== null,
    isBold: lines.every(({ isBold }) => isBold),
    isLink: lines.every(({ isLink }) => isLink),
    headingLevel: lines.length === 1 ? headingLevel : null,
    label: classifySectionLabel(text),
  };
}

function groupLinesByItem(lines: TextLine[]): [TextLine, ...TextLine[]][] {
  const groups: [TextLine, ...TextLine[]][] = [];
  for (const line of lines) {
    const group = groups.at(-1);
    if (line.item && line.item === group?.[0].item) group.push(line);
    else groups.push([line]);
  }
  return groups;
}

/** Tests whether the lines of a list item or table row form one entry, and not a list of their own or page layout. */
function isSingleEntry(lines: TextLine[]): boolean {
  const entryCount = lines.filter(({ text }) => /^\d\S* \S+ \S/.test(text)).length;
  return lines.length <= MAX_LINES_PER_ITEM && entryCount <= 1;
}

/** Accepts "200 g" and "2 cans, drained". */
function isBareAmount({ text, isItem }: PageRow): boolean {
  const [amountText = ''] = text.split(', ', 1);
  return !isItem && amountText.length <= MAX_AMOUNT_LENGTH && parseAmount(amountText) !== null;
}

function isPlainPhrase(row: PageRow | undefined): row is PageRow {
  return row !== undefined && row.label === null && row.headingLevel === null && !isSentence(row.text);
}

/** Returns a positive number if `row` is nearer in the tree to `previousRow` than to `nextRow`, and 0 for a tie. */
function compareProximity(row: PageRow, previousRow: PageRow, nextRow: PageRow | undefined): number {
  const countCommonAncestors = (other?: PageRow) => listCommonAncestors(row.element, other?.element ?? null).length;
  return countCommonAncestors(previousRow) - countCommonAncestors(nextRow);
}

/**
 * Grid layouts put an amount and its food into separate blocks. Each amount joins the row nearest to it in the tree.
 * Where all cells are siblings, the amounts follow their foods if the last cell is an amount.
 */
function joinBareAmounts(rows: PageRow[]): PageRow[] {
  const endsWithAmount = new Map(rows.map((row) => [row.element?.parent, isBareAmount(row)]));
  const joinedRows: PageRow[] = [];
  let pendingAmount = '';

  function followsFood(row: PageRow, previousRow: PageRow, nextRow: PageRow | undefined): boolean {
    const proximity = compareProximity(row, previousRow, nextRow);
    return proximity === 0 ? endsWithAmount.get(row.element?.parent) === true : proximity > 0;
  }

  for (const [index, row] of rows.entries()) {
    const [previousRow, nextRow] = [joinedRows.at(-1), rows[index + 1]];
    const isAmount = isBareAmount(row);
    const text = pendingAmount + row.text;

    pendingAmount = '';
    if (isAmount && isPlainPhrase(previousRow) && followsFood(row, previousRow, nextRow))
      previousRow.text += ` ${text}`;
    else if (isAmount && isPlainPhrase(nextRow)) pendingAmount = `${text} `;
    else joinedRows.push({ ...row, text });
  }
  return joinedRows;
}

/** Splits "Zubereitung: Das Mehl sieben…" into the label and its content. */
function splitInlineLabel(row: PageRow): PageRow[] {
  const [, labelText = '', content = ''] = INLINE_LABEL.exec(row.text) ?? [];
  const label = classifySectionLabel(labelText);
  if (row.isItem || (label !== 'ingredients' && label !== 'steps')) return [row];
  return [
    { ...row, text: labelText, label },
    { ...row, text: content, label: null },
  ];
}

/** Splits a comma-separated paragraph under the ingredients label into one row per ingredient. */
function splitInlineList(row: PageRow, index: number, rows: PageRow[]): PageRow[] {
  if (row.isItem || rows[index - 1]?.label !== 'ingredients') return [row];
  return splitCommaList(row.text).map((text) => ({ ...row, text }));
}

export function listPageRows(root: ParentNode): PageRow[] {
  const rows = groupLinesByItem(listTextLines(root).slice(0, MAX_ROW_COUNT)).flatMap((lines) =>
    isSingleEntry(lines) ? createRow(lines, lines[0].item) : lines.map((line) => createRow([line], null)),
  );
  return joinBareAmounts(rows).flatMap(splitInlineLabel).flatMap(splitInlineList);
}
