import { isTag, type Element, type ParentNode } from 'domhandler';

import { removeTemplateArtefacts } from '../../drafts/ingredient-lines';
import { classifySectionLabel, type SectionKind } from '../../drafts/section-labels';
import { getHeadingLevel, listTextLines, type TextLine } from '../html/text-lines';

/** A list item or table row with more lines than this is page layout and not one entry. */
const MAX_LINES_PER_ITEM = 5;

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

/** Tests the class and id of the row's element and of the few elements around it. */
export function hasClassHint({ element }: PageRow, pattern: RegExp): boolean {
  return listAncestors(element)
    .slice(0, 4)
    .some(({ attribs }) => pattern.test(`${attribs.class} ${attribs.id}`));
}

export function isSentence(text: string): boolean {
  return /\p{L}{3}[.!?](?:["”)]?$| \p{Lu})/u.test(text) && text.split(' ', 5).length === 5;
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

export function listPageRows(root: ParentNode): PageRow[] {
  return groupLinesByItem(listTextLines(root)).flatMap((lines) =>
    lines.length <= MAX_LINES_PER_ITEM ? createRow(lines, lines[0].item) : lines.map((line) => createRow([line], null)),
  );
}
