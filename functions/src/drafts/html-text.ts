import { decodeHTMLStrict } from 'entities';

import { splitLines } from '@core/text';

// prettier-ignore
export const BLOCK_TAG_NAMES = new Set([
  'address', 'article', 'aside', 'blockquote', 'body', 'br', 'caption', 'center', 'dd', 'details', 'div', 'dl', 'dt',
  'fieldset', 'figcaption', 'figure', 'footer', 'form', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'header', 'hr', 'legend',
  'li', 'main', 'nav', 'ol', 'p', 'pre', 'section', 'summary', 'table', 'tbody', 'thead', 'tr', 'ul',
]);
export const CELL_TAG_NAMES = new Set(['td', 'th']);
// prettier-ignore
const INLINE_TAG_NAMES = new Set([
  'a', 'abbr', 'b', 'code', 'em', 'font', 'i', 'img', 'label', 'mark', 'nobr', 'o:p', 's', 'small', 'span', 'strong',
  'sub', 'sup', 'time', 'u', 'wbr',
]);

const TAG = /<\/?([a-z][a-z\d:-]*)(?:[\s/][^<>]*)?>/gi;
const COMMENT = /<!--[^<>]*-->/g;

function replaceTag(tag: string, tagName: string): string {
  const name = tagName.toLowerCase();
  if (BLOCK_TAG_NAMES.has(name)) return '\n';
  if (CELL_TAG_NAMES.has(name)) return ' ';
  // Any other text in angle brackets, such as "<optional>", is the author's own.
  return INLINE_TAG_NAMES.has(name) || /^<\/|=["']/.test(tag) ? '' : tag;
}

/**
 * Converts a text field that may hold HTML to cleaned, non-empty lines. Line breaks and block tags end a line.
 * Publishing systems often escape a field twice ("&amp;frac12;", "&lt;p&gt;"), so entities are decoded first, and twice.
 */
export function convertHtmlToLines(html: string): string[] {
  return splitLines(decodeHTMLStrict(decodeHTMLStrict(html)).replace(COMMENT, '').replace(TAG, replaceTag));
}

/** Converts a text field that may hold HTML to a single cleaned line. */
export function convertHtmlToText(html: string): string {
  return convertHtmlToLines(html).join(' ');
}
