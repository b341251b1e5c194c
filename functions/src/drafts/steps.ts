import { foldText } from '@core/text';
import { removeStepNumbers, STEP_MARKER } from '@domain/recipes/step-numbers';

import { convertHtmlToLines, convertHtmlToText } from './html-text';
import { getFirstText, isJsonObject, listValues, MAX_JSON_DEPTH, type JsonObject } from './json-values';
import { classifySectionLabel } from './section-labels';

const MAX_HEADING_LENGTH = 60;
const STEP_NUMBER_SUFFIX = /(?:step|schritt)[ _-]?\d+$/i;
const INLINE_STEP_NUMBER = /(?<=[.!?)]) ?(?<!\d\.)(?=\d{1,2}[.)] ?\p{Lu})/u;
/** What remains of a paragraph break when a site removes the tags from its steps: "…until soft.Add the rice". */
const MISSING_PARAGRAPH_BREAK = /(?<=\p{Ll}{3}[.!]),?(?=\p{Lu}\p{Ll})/u;

/** Splits a text that holds the whole method. */
function splitMethod(lines: string[]): string[] {
  const [firstLine = ''] = lines;
  if (lines.length > 1) return lines;
  return firstLine.split(STEP_MARKER.test(firstLine) ? INLINE_STEP_NUMBER : MISSING_PARAGRAPH_BREAK);
}

function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function getLetters(text: string): string {
  return foldText(text).replace(/\P{L}/gu, '');
}

/** Reads a `HowToStep`, `HowToSection` or `ItemList`. Its name is a heading unless it numbers or repeats the text. */
function listNodeEntries(node: JsonObject, isWholeMethod: boolean, depth: number): string[] {
  const content = [node.itemListElement, node.item, node.text, node.description].find((value) =>
    listValues(value).some(Boolean),
  );
  if (!content) return listEntries(node.name, isWholeMethod, depth);

  const entries = listEntries(content, isWholeMethod, depth);
  const name = convertHtmlToText(getFirstText(node.name));
  const isRedundant = STEP_NUMBER_SUFFIX.test(name) || getLetters(entries[0] ?? '').includes(getLetters(name));
  return isRedundant || name.length >= MAX_HEADING_LENGTH ? entries : [formatStepHeading(name), ...entries];
}

/** Returns one entry per list item, or one per line if a single text holds the whole method. */
function listEntries(value: unknown, isWholeMethod: boolean, depth: number): string[] {
  if (depth > MAX_JSON_DEPTH) return [];
  const items = listValues(value);
  const isOnlyItem = isWholeMethod && items.length === 1;
  return items.flatMap((item) => {
    if (isJsonObject(item)) return listNodeEntries(item, isOnlyItem, depth + 1);
    if (typeof item !== 'string') return [];
    return isOnlyItem ? splitMethod(convertHtmlToLines(item)) : convertHtmlToText(item);
  });
}

/** Marks `text` so that `assembleSteps` reads it as the heading of the next step. */
export function formatStepHeading(text: string): string {
  return `${text.replace(/ ?[.:]$/, '')}:`;
}

/**
 * Converts plain-text entries to steps without numbering and section labels. A recipe has no step headings, so a
 * heading becomes the start of its first step: "For the sauce: Melt the butter."
 */
export function assembleSteps(entries: string[]): string[] {
  const contentEntries = entries.filter((entry) => hasWords(entry) && classifySectionLabel(entry) !== 'steps');
  const unnumberedEntries = removeStepNumbers(contentEntries).filter(hasWords);
  if (unnumberedEntries.length === 0) return contentEntries;

  const steps: string[] = [];
  let pendingHeadings = '';
  for (const entry of unnumberedEntries) {
    if (entry.endsWith(':') && entry.length <= MAX_HEADING_LENGTH) {
      pendingHeadings += `${entry} `;
    } else {
      steps.push(pendingHeadings + entry);
      pendingHeadings = '';
    }
  }
  return pendingHeadings ? [...steps, pendingHeadings.trim()] : steps;
}

/** Converts text, HTML, a list of either, or schema.org steps and sections to steps. */
export function parseSteps(value: unknown): string[] {
  return assembleSteps(listEntries(value, true, 0));
}
