import { isTag, type Element, type ParentNode } from 'domhandler';

import { parseAmount } from '@domain/ingredients/parse-amount';

import { removeTemplateArtefacts } from '../../drafts/ingredient-lines';
import { classifySectionLabel, type SectionKind } from '../../drafts/section-labels';
import { getHeadingLevel, listTextLines, type TextLine } from '../html/text-lines';

const MAX_LINES_PER_ITEM = 5;
const MAX_AMOUNT_LENGTH = 20;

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
    .some(({ attribs }) => pattern.test(`${attribs.class} ${attribs.id}`));
}

export function isSentence(text: string): boolean {
  return /\p{L}{2}[.!?]["”)]?$|\p{L}{4}[.!?] \p{Lu}/u.test(text) && text.split(' ', 5).length === 5;
}

function createRow(lines: [TextLine, ...TextLine[]], item: Element | null): PageRow {
  const [{ block }] = lines;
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
    headingLevel: lines.length === 1 ? getHeadingLevel(block) : null,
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

function countCommonAncestors(first: PageRow, second: PageRow): number {
  return listCommonAncestors(first.element, second.element).length;
}

function isBareAmount({ text, isItem }: PageRow): boolean {
  return !isItem && text.length <= MAX_AMOUNT_LENGTH && parseAmount(text) !== null;
}

function isPlainPhrase(row: PageRow | undefined): row is PageRow {
  return row !== undefined && row.label === null && row.headingLevel === null && !isSentence(row.text);
}

/** Grid layouts put an amount and its food into separate blocks. Each amount joins the row nearest to it in the tree. */
function joinBareAmounts(rows: PageRow[]): PageRow[] {
  const joinedRows: PageRow[] = [];
  let pendingAmount = '';
  for (const [index, row] of rows.entries()) {
    const [previousRow, nextRow] = [joinedRows.at(-1), rows[index + 1]];
    const isAmount = isBareAmount(row);
    const followsFood =
      isAmount &&
      isPlainPhrase(previousRow) &&
      (!nextRow || countCommonAncestors(row, previousRow) > countCommonAncestors(row, nextRow));
    const text = pendingAmount + row.text;

    pendingAmount = '';
    if (followsFood) previousRow.text += ` ${text}`;
    else if (isAmount && isPlainPhrase(nextRow)) pendingAmount = `${text} `;
    else joinedRows.push({ ...row, text });
  }
  return joinedRows;
}

export function listPageRows(root: ParentNode): PageRow[] {
  const rows = groupLinesByItem(listTextLines(root)).flatMap((lines) =>
    isSingleEntry(lines) ? createRow(lines, lines[0].item) : lines.map((line) => createRow([line], null)),
  );
  return joinBareAmounts(rows);
}
