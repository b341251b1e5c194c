import { convertHtmlToLines } from '../../drafts/html-text';
import { isJsonObject, listValues, MAX_JSON_DEPTH } from '../../drafts/json-values';
import { convertSchemaRecipe } from '../../drafts/schema-recipe';
import { buildSourceAndNotes } from '../conversion/build-draft';
import { buildSteps } from '../conversion/build-steps';
import type { JsonFormat } from '../conversion/export-format';
import { formatStoredQuantity } from '../conversion/ingredient-line';
import { textField } from '../conversion/json-fields';
import { markHeading } from '../conversion/markdown';

/** Tandoor prints Python values: "0.0 None salt" has neither amount nor unit, and "2.0 None eggs" has no unit. */
const PYTHON_AMOUNT = /^(\d+\.(?:0+|\d{4,})(?<!\.000)|\d+\.\d+(?= None )) (?:None )?/;

/** Lists the values of a property that holds text, objects with the text under `key`, or a list of either. */
function listTextValues(value: unknown, key: string): string[] {
  return listValues(value)
    .map((item) => textField.parse(isJsonObject(item) ? item[key] : item))
    .filter(Boolean);
}

function removePythonValues(line: unknown): unknown {
  if (typeof line !== 'string') return line;
  return line.replace(PYTHON_AMOUNT, (_amount, quantity: string) => `${formatStoredQuantity(Number(quantity))} `);
}

/** Unlike on a web page, an entry of the list is one step even if it has several lines. */
function listStepEntries(instructions: unknown, depth = 0): string[] {
  if (typeof instructions === 'string') return convertHtmlToLines(instructions);
  if (depth > MAX_JSON_DEPTH) return [];
  return listValues(instructions).flatMap((item) => {
    if (!isJsonObject(item)) return textField.parse(item);
    const [text = ''] = listTextValues([item.text, item.description, item.name], '@value');
    const children = listStepEntries(item.itemListElement, depth + 1);
    if (item['@type'] === 'HowToSection') return [markHeading(text.replace(/^\[|\]$/g, '')), ...children];
    return children.length > 0 ? children : text;
  });
}

/** Reads any schema.org recipe, including those of Nextcloud Cookbook and RecipeSage. */
export const schemaOrgFormat: JsonFormat = {
  isRecipe: (json) => ['@type', 'recipeIngredient', 'recipeInstructions'].some((key) => key in json),
  readRecipe(json) {
    const recipeIngredient = listValues(json.recipeIngredient ?? json.ingredients).map(removePythonValues);
    const { draft } = convertSchemaRecipe({ ...json, recipeIngredient, image: null });
    const sourceAndNotes = buildSourceAndNotes({
      source: listTextValues([json.isBasedOn, json.url, draft.source_url, json.creditText], 'url')[0] ?? '',
      notes: [draft.notes ?? '', ...listTextValues(json.comment, 'text')],
    });
    return {
      draft: { ...draft, ...sourceAndNotes, steps: buildSteps(listStepEntries(json.recipeInstructions)) },
      // Nextcloud keeps the photo beside the recipe and leaves the web address in `image`.
      photos: [...listTextValues(json.image, 'url'), 'full.jpg', 'thumb.jpg'].map((url) => ({ url })),
    };
  },
};
