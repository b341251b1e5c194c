import { convertHtmlToLines } from './html-text';
import { isJsonObject, listValues, MAX_JSON_DEPTH } from './json-values';

const STEP_MARKER = /^(?:(?:step|schritt) \d{1,2}\b[.:)]?|\d{1,2}\. schritt\b:?|\d{1,2}(?:\.\)?|\))(?!\d)|[•*–-] )\s*/i;

function listStepLines(value: unknown, depth: number): string[] {
  if (depth > MAX_JSON_DEPTH) return [];
  return listValues(value).flatMap((item) => {
    if (typeof item === 'string') return convertHtmlToLines(item);
    if (!isJsonObject(item)) return [];
    return listStepLines(item.itemListElement || item.text || item.description || item.name, depth + 1);
  });
}

/** Converts text, HTML, a list of either, or schema.org steps and sections to steps without their numbering. */
export function parseSteps(value: unknown): string[] {
  return listStepLines(value, 0)
    .map((line) => line.replace(STEP_MARKER, ''))
    .filter((step) => step !== '');
}
