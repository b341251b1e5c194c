import { cleanText } from '@core/text';
import { identifyFood } from '@domain/foods/identify-food';
import { parseIngredientLine } from '@domain/ingredients/parse-ingredient-line';

import { convertHtmlToLines } from './html-text';
import { getFirstText, isJsonObject, listValues, MAX_JSON_DEPTH, type JsonObject } from './json-values';

const MAX_COMMA_LIST_LENGTH = 5000;
const LEADING_NUMBER = /^(?:ca\.? |about |approx\.? )?[\d¼-¾⅐-⅞]/i;

/** Artefacts that page templates leave when they join an amount, a name and a note, with their replacements. */
const TEMPLATE_ARTEFACTS: [RegExp, string][] = [
  [/^(?:[▢□☐✓✔•·▪●◦] ?|[*–-] )/, ''], // "▢ 1 onion"
  [/ ?\( ?, ?((?:[^()]|\([^()]*\))*)\)$/, ', $1'], // "1 onion (, diced)"
  [/\(\(((?:[^()]|\([^()]*\))*)\) ?\)/g, '($1)'], // "1 onion ((diced))"
  [/ ?\( ?\)/g, ''], // "1 onion ()"
  [/ ,(?= )/g, ','], // "1 onion , diced"
  [/,,+/g, ','], // "1 onion,, diced"
  [/^(\d+)[.,]00?(?= )/, '$1'], // "2.0 onions"
  [/^(\d+\.\d\d)\d{3,}/, '$1'], // "0.33333334 cup milk"
  [/^0 (?:(?:g|ml) )?/, ''], // "0 salt"
  [/^([\d.,/]+ (\p{L}{1,6})) \2(?= )/u, '$1'], // "200 g g feta"
];

export function startsWithNumber(line: string): boolean {
  return LEADING_NUMBER.test(line);
}

export function namesKnownFood(line: string): boolean {
  return identifyFood(parseIngredientLine(line).name).isKnown;
}

export function removeTemplateArtefacts(line: string): string {
  return TEMPLATE_ARTEFACTS.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), line).trim();
}

/** Splits "200 g flour, 1 onion, diced, salt" at the commas that start a new ingredient. */
export function splitCommaList(line: string): string[] {
  if (line.length > MAX_COMMA_LIST_LENGTH) return [line];
  const fragments = line.split(/[,;] (?![^()]{0,100}\))|(?<!\d),(?=\d)/);
  if (fragments.filter(startsWithNumber).length < 2) return [line];

  const lines: string[] = [];
  for (const fragment of fragments) {
    const isNote = lines.length > 0 && !startsWithNumber(fragment) && !namesKnownFood(fragment);
    lines.push(isNote ? `${lines.pop()}, ${fragment}` : fragment);
  }
  return lines;
}

/** A line break inside a list entry is a stray one ("2\nbay leaves") unless several lines have their own amount. */
function splitListEntry(entry: string): string[] {
  const lines = convertHtmlToLines(entry);
  return lines.slice(1).some(startsWithNumber) ? lines : [lines.join(' ')];
}

/** Reads a `PropertyValue` or a similar object with separate amount, unit and name. */
function formatIngredientNode(node: JsonObject): string {
  const name = getFirstText(node.text, node.name, node.ingredient, node.item, node['@value']);
  const amount = getFirstText(node.value, node.amount, node.quantity, node.requiredQuantity);
  return startsWithNumber(name) ? name : cleanText(`${amount} ${getFirstText(node.unitText, node.unit)} ${name}`);
}

function listEntries(value: unknown, depth: number): string[] {
  if (depth > MAX_JSON_DEPTH) return [];
  return listValues(value).flatMap((item) => {
    if (!isJsonObject(item)) return getFirstText(item);
    const children = item.itemListElement ?? item.ingredients;
    if (!children) return formatIngredientNode(item);
    const groupName = getFirstText(item.name).replace(/:$/, '');
    return [groupName && `${groupName}:`, ...listEntries(children, depth + 1)];
  });
}

/** Converts a schema.org `recipeIngredient` value in any of its forms to lines, which may include group headings. */
export function listIngredientLines(value: unknown): string[] {
  const entries = listEntries(value, 0).filter(Boolean);
  const lines = entries.flatMap(entries.length === 1 ? convertHtmlToLines : splitListEntry);
  return (lines.length === 1 ? lines.flatMap(splitCommaList) : lines).map(removeTemplateArtefacts).filter(Boolean);
}
