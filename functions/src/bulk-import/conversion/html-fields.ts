import { load, type Cheerio } from 'cheerio/slim';
import type { AnyNode } from 'domhandler';

import { cleanText } from '@core/text';

import { markHeading } from './markdown';
import { convertHtmlToLines } from '../../drafts/html-text';
import { parseHtml } from '../../web-import/html/parse-html';

export type HtmlBlock = Cheerio<AnyNode>;

export function parseHtmlBlock(html: string): HtmlBlock {
  return load(parseHtml(html)).root();
}

function listElements(block: HtmlBlock, selector: string): HtmlBlock[] {
  const elements = block.find(selector);
  return elements.toArray().map((_element, index) => elements.eq(index));
}

/** Returns the `content` attribute or the text of each match. Matches of `headingSelector` are marked as headings. */
export function listTexts(block: HtmlBlock, selector: string, headingSelector?: string): string[] {
  return listElements(block, headingSelector ? `${selector}, ${headingSelector}` : selector).map((element) => {
    const text = cleanText(element.attr('content') ?? convertElementToLines(element).join(' '));
    return headingSelector && element.is(headingSelector) ? markHeading(text) : text;
  });
}

export function findText(block: HtmlBlock, selector: string): string {
  return listTexts(block, selector)[0] ?? '';
}

export function findAttribute(block: HtmlBlock, selector: string, attributeName: string): string {
  return block.find(selector).attr(attributeName) ?? '';
}

/** Returns the lines of all matches as a browser shows them. */
export function listLines(block: HtmlBlock, selector: string): string[] {
  return listElements(block, selector).flatMap(convertElementToLines);
}

/** Only `<br>` and block elements end a line. A line break in the source is a space. */
function convertElementToLines(element: HtmlBlock): string[] {
  return convertHtmlToLines(cleanText(element.html() ?? ''));
}
