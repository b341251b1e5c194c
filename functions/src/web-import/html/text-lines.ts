import { isTag, isText, type ChildNode, type Element, type ParentNode } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { cleanText } from '@core/text';

import { BLOCK_TAG_NAMES, CELL_TAG_NAMES } from '../../drafts/html-text';
import { classifySectionLabel } from '../../drafts/section-labels';

/** One line of text as a browser would break it. */
export interface TextLine {
  text: string;
  /** The innermost block element. */
  block: Element | null;
  headingLevel: number | null;
  /** The innermost list item or table row. */
  item: Element | null;
  isBold: boolean;
  isLink: boolean;
}

type TextContext = Omit<TextLine, 'text'>;

// prettier-ignore
const IGNORED_TAG_NAMES = new Set([
  'audio', 'figcaption', 'iframe', 'nav', 'noscript', 'script', 'select', 'style', 'svg', 'template', 'textarea', 'title',
  'video',
]);
const IGNORED_CLASS_OR_ID =
  /(?:^|\s)(?:sr-only|screen-reader-text|visually-?hidden|comments|comments-area|comment-?list)(?:\s|$)/i;
const ROOT_CONTEXT: TextContext = { block: null, headingLevel: null, item: null, isBold: false, isLink: false };
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** A heading element with several line breaks was chosen for its font and is no heading. */
function getHeadingLevel(element: Element): number | null {
  if (!/^h[1-6]$/.test(element.name)) return null;
  return DomUtils.getElementsByTagName('br', element.children, false, 2).length < 2 ? Number(element.name[1]) : null;
}

function isIgnored(element: Element): boolean {
  const { name, attribs } = element;
  if (IGNORED_TAG_NAMES.has(name) || IGNORED_CLASS_OR_ID.test(`${attribs.class} ${attribs.id}`)) return true;
  // A hidden block is usually a closed tab, but a hidden inline element is an amount in other units.
  return name === 'span' && ('hidden' in attribs || /display: ?none/.test(attribs.style ?? ''));
}

/** Style sheets put the spaces into `<span class="amount">2</span><span class="unit">tbsp</span>`. */
function needsLeadingSpace({ name, attribs, prev }: Element): boolean {
  if (CELL_TAG_NAMES.has(name)) return true;
  return prev !== null && isTag(prev) && (name === 'span' || 'class' in attribs) && !('style' in attribs);
}

/** Returns the visible text below `root`, without navigation, controls, captions and readers' comments. */
export function listTextLines(root: ParentNode): TextLine[] {
  const lines: TextLine[] = [];
  let pendingText = '';
  let pendingContext: TextContext | null = null;

  function endLine(): void {
    if (pendingContext) lines.push({ ...pendingContext, text: cleanText(pendingText) });
    pendingText = '';
    pendingContext = null;
  }

  function appendText(text: string, context: TextContext): void {
    pendingText += text;
    if (!WORD_CHARACTER.test(text)) return;
    pendingContext ??= { ...context };
    pendingContext.isBold &&= context.isBold;
    pendingContext.isLink &&= context.isLink;
  }

  /** A button's text is kept only if it is a section label, as in an accordion. */
  function visitButton(button: Element, context: TextContext): void {
    const text = cleanText(DomUtils.textContent(button));
    if (!classifySectionLabel(text)) return;
    endLine();
    lines.push({ ...context, block: button, text });
  }

  function visitNode(node: ChildNode, context: TextContext): void {
    if (isText(node)) appendText(node.data, context);
    if (!isTag(node) || isIgnored(node)) return;
    if (node.name === 'button') return visitButton(node, context);

    const isBlock = BLOCK_TAG_NAMES.has(node.name);
    const childContext = {
      block: isBlock ? node : context.block,
      headingLevel: context.headingLevel ?? getHeadingLevel(node),
      item: node.name === 'li' || node.name === 'tr' ? node : context.item,
      isBold: context.isBold || node.name === 'b' || node.name === 'strong',
      isLink: context.isLink || node.name === 'a',
    };
    if (isBlock) endLine();
    else if (needsLeadingSpace(node)) pendingText += ' ';
    for (const child of node.children) visitNode(child, childContext);
    if (isBlock) endLine();
  }

  for (const child of root.children) visitNode(child, ROOT_CONTEXT);
  endLine();
  return lines;
}
