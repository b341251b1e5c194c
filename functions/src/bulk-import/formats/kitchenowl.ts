import { z } from 'zod';

import { cleanText, splitLines } from '@core/text';
import { parseAmount } from '@domain/ingredients/parse-amount';

import { buildDraft } from '../conversion/build-draft';
import type { JsonFormat } from '../conversion/export-format';
import { joinIngredientLine } from '../conversion/ingredient-line';
import { createListField, flagField, nameField, textField } from '../conversion/json-fields';

const LIST_MARKER = /^(?:\d+[.)]|[-*+]) /;
const MEASURE_BEFORE_WORDS = /^[\p{N}.,/]+ ?\p{L}+(?= [\p{L} ]+$)/u;
const INDENTED_LINE = /^[ \t]+\S/;
/** KitchenOwl shows `@icing_sugar` as a link to that ingredient. */
const ITEM_MENTION = /(?<![\p{L}\d])@(\p{L}[\p{L}_]*)/gu;

const itemSchema = z.object({ name: textField, description: textField, optional: flagField });

const recipeSchema = z.object({
  name: textField,
  items: createListField(itemSchema),
  description: textField,
  yields: textField,
  prep_time: textField,
  cook_time: textField,
  time: textField,
  source: textField,
  tags: createListField(nameField),
});

/** Returns the start of `description` that belongs before the name: "2 large" of "2 large, grated", "50 g" of "50 g cold". */
function findLeadingAmount(description: string): string {
  const [clause = ''] = description.split(/,(?!\d)/, 1);
  const measure = MEASURE_BEFORE_WORDS.exec(clause)?.[0];
  if (measure && parseAmount(measure)?.unit) return measure;
  return /^\p{N}/u.test(clause) || parseAmount(clause)?.unit ? clause : '';
}

function formatItem(item: z.infer<typeof itemSchema>): string {
  const description = cleanText(item.description);
  const amount = findLeadingAmount(description);
  const note = description.slice(amount.length).replace(/^ ?,/, '');
  return joinIngredientLine([amount, item.name], note, item.optional ? 'optional' : '');
}

/** Splits Markdown into lines, with the indented continuation of a list item joined to that item. */
function listMarkdownBlocks(markdown: string): string[] {
  const blocks: [string, ...string[]][] = [];
  for (const line of markdown.split(/[\r\n]+/)) {
    const previousBlock = blocks.at(-1);
    const isContinuation = INDENTED_LINE.test(line) && !LIST_MARKER.test(line.trim());
    if (isContinuation && previousBlock && LIST_MARKER.test(previousBlock[0])) previousBlock.push(line);
    else blocks.push([line.trim()]);
  }
  return blocks.map((lines) => lines.join(' '));
}

/** The steps are the list items of the description, and its other text is the notes. Without a list, every line is a step. */
function splitDescription(description: string): { steps: string[]; notes: string[] } {
  const blocks = listMarkdownBlocks(description);
  if (!blocks.some((block) => LIST_MARKER.test(block))) return { steps: splitLines(description), notes: [] };

  const steps: string[] = [];
  const notes: string[] = [];
  for (const [index, block] of blocks.entries()) {
    const isListHeading = block.startsWith('#') && LIST_MARKER.test(blocks[index + 1] ?? '');
    if (isListHeading || LIST_MARKER.test(block)) steps.push(block.replace(LIST_MARKER, ''));
    else notes.push(block.replace(/^#+/, ''));
  }
  return { steps, notes };
}

export const kitchenOwlFormat: JsonFormat = {
  // The household around the recipes has `items` too: its catalogue.
  isRecipe: (json) => Array.isArray(json.items) && ('yields' in json || 'tags' in json),
  readRecipe(json) {
    const recipe = recipeSchema.parse(json);
    const description = recipe.description.replace(ITEM_MENTION, (_mention, name: string) => name.replaceAll('_', ' '));
    return {
      draft: buildDraft({
        ...splitDescription(description),
        title: recipe.name,
        ingredients: recipe.items.map(formatItem),
        servings: recipe.yields,
        prepTime: recipe.prep_time,
        cookTime: recipe.cook_time,
        totalTime: recipe.time,
        source: recipe.source,
        tags: recipe.tags,
      }),
      photos: [],
    };
  },
};
