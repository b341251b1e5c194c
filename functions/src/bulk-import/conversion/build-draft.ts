import { cleanText } from '@core/text';
import { extractWebUrl } from '@domain/capture/source-url';
import { groupIngredientLines, readHeading } from '@domain/ingredients/headings';
import type { Nutrition } from '@domain/recipes/recipe';
import type { DraftIngredient, RecipeDraft } from '@domain/recipes/recipe-draft';
import { normalizeTags } from '@domain/recipes/tags';

import { buildSteps } from './build-steps';
import { readMarkdownHeading, removeInlineMarkdown } from './markdown';
import { parseMinutes, resolveTimes } from '../../drafts/durations';
import { convertHtmlToLines } from '../../drafts/html-text';
import { parseServings } from '../../drafts/servings';

/** A recipe's values as an export writes them. Text may hold Markdown, and lists may hold empty strings. */
interface RawRecipe {
  title: string;
  /** One ingredient or heading per item. */
  ingredients: string[];
  /** One step or heading per item. */
  steps: string[];
  servings: unknown;
  prepTime?: unknown;
  cookTime?: unknown;
  totalTime?: unknown;
  /** A URL, or free text such as the title of a book, which goes into the notes. */
  source: string;
  notes: string[];
  nutrition?: Nutrition | null;
  tags: string[];
}

export function buildSourceAndNotes(
  recipe: Pick<RawRecipe, 'source' | 'notes'>,
): Pick<RecipeDraft, 'source_url' | 'notes'> {
  const source = cleanText(recipe.source);
  // Without a scheme or "www.", a source such as "Dr.Oetker" would pass for a hostname.
  const sourceUrl = /https?:\/\/|^www\./i.test(source) ? extractWebUrl(source) : null;
  const sourceNote = sourceUrl && !source.includes(' ') ? '' : source;
  const notes = [...recipe.notes, sourceNote].map((note) => convertHtmlToLines(removeInlineMarkdown(note)).join('\n'));
  return { source_url: sourceUrl, notes: notes.filter(Boolean).join('\n\n') || null };
}

function cleanIngredientLine(line: string): string {
  // The emphasis is all that marks "**Filling**" as a heading.
  const isBoldHeading = line.startsWith('**') && readHeading(line) !== null;
  return isBoldHeading ? line : removeInlineMarkdown(line);
}

/** A Markdown heading always opens a group, even one such as "# 200 g starter" that reads like an ingredient. */
function buildIngredients(lines: string[]): DraftIngredient[] {
  const sections: { heading: string | null; lines: string[] }[] = [{ heading: null, lines: [] }];
  for (const line of lines.map(cleanIngredientLine)) {
    const heading = readMarkdownHeading(line);
    if (heading) sections.push({ heading, lines: [] });
    else sections.at(-1)?.lines.push(line);
  }
  return sections.flatMap((section) =>
    groupIngredientLines(section.lines).map(({ text, group }) => ({ text, group: group ?? section.heading })),
  );
}

export function buildDraft(recipe: RawRecipe): RecipeDraft {
  return {
    ...buildSourceAndNotes(recipe),
    title: cleanText(recipe.title),
    servings: parseServings(recipe.servings),
    ...resolveTimes({
      prepMinutes: parseMinutes(recipe.prepTime),
      cookMinutes: parseMinutes(recipe.cookTime),
      totalMinutes: parseMinutes(recipe.totalTime),
    }),
    ingredients: buildIngredients(recipe.ingredients),
    steps: buildSteps(recipe.steps),
    nutrition: recipe.nutrition ?? null,
    tags: normalizeTags(recipe.tags),
  };
}
