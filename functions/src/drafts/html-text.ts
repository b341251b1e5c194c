import { decodeHTML } from 'entities';

import { splitLines } from '@core/text';

// prettier-ignore
export const BLOCK_TAG_NAMES = new Set([
  'address', 'article', 'aside', 'blockquote', 'body', 'br', 'caption', 'dd', 'details', 'div', 'dl', 'dt', 'fieldset',
  'figcaption', 'figure', 'footer', 'form', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'header', 'hr', 'legend', 'li', 'main',
  'nav', 'ol', 'p', 'pre', 'section', 'summary', 'table', 'tr', 'ul',
]);
export const CELL_TAG_NAMES = new Set(['td', 'th']);

const TAG = /<\/?([a-z][a-z\d:-]*)(?:[\s/][^<>]*)?>|<!--[^<>]*-->/gi;

function replaceTag(_tag: string, tagName = ''): string {
  if (BLOCK_TAG_NAMES.has(tagName.toLowerCase())) return '\n';
  return CELL_TAG_NAMES.has(tagName.toLowerCase()) ? ' ' : '';
}

/**
 * Converts a text field that may hold HTML to cleaned, non-empty lines. Line breaks and block tags end a line.
 * Publishing systems often escape a field twice ("&amp;frac12;", "&lt;p&gt;"), so entities are decoded first, and twice.
 */
export function convertHtmlToLines(html: string): string[] {
  return splitLines(decodeHTML(decodeHTML(html)).replace(TAG, replaceTag));
}

/** Converts a text field that may hold HTML to a single cleaned line. */
export function convertHtmlToText(html: string): string {
  return convertHtmlToLines(html).join(' ');
}
