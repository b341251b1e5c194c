import { posix } from 'node:path';

import { FailureError } from '@core/failure';
import { cleanText, truncateText } from '@core/text';
import type { UnreadableReason } from '@domain/capture/import-job';
import type { ByteSource } from '@domain/media/media-store';
import { buildRecipeFields, hasRequiredContent } from '@domain/recipes/build-recipe';
import { RECIPE_LIMITS, recipeFieldsSchema, type RecipeFields } from '@domain/recipes/recipe';
import type { RecipeDraft } from '@domain/recipes/recipe-draft';

import { checkRecipeCount } from './limits';
import { listDocuments, type ExportDocument } from './list-documents';
import { readDocument, type DocumentItem } from './read-document';
import { readPhoto } from './read-photo';

/** The stored recipe repeats each ingredient line in parsed form and must fit a Firestore document of 1 MiB. */
const MAX_DRAFT_BYTES = 300_000;

export interface EntryPosition {
  /** The index of the entry among all entries of the file. */
  index: number;
  memberIndex: number;
}

export interface ReadableRecipe {
  draft: RecipeDraft;
  fields: RecipeFields;
  readPhoto(): Promise<Buffer | null>;
}

type EntryContent = { title: string } & (
  { recipe: ReadableRecipe; reason: null } | { recipe: null; reason: UnreadableReason }
);
export type ExportEntry = EntryPosition & EntryContent;

function describeUnreadable(title: string, reason: UnreadableReason): EntryContent {
  return { title: truncateText(cleanText(title).toWellFormed(), RECIPE_LIMITS.titleLength), recipe: null, reason };
}

/** JSON escapes can encode an unpaired surrogate, which Firestore refuses to store. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.toWellFormed() : value;
}

function validateItem(item: DocumentItem, { name, findRelatedEntry }: ExportDocument): EntryContent {
  // Nextcloud names every file `recipe.json`, so there the directory identifies the recipe.
  const fileName = posix.basename(name.replace(/\/recipe\.json$/, ''));
  if ('reason' in item) return describeUnreadable(item.title || fileName, item.reason);

  const draftJson = JSON.stringify(item.draft, replaceLoneSurrogates);
  const draft: RecipeDraft = JSON.parse(draftJson);
  if (cleanText(draft.title) === '') return describeUnreadable(fileName, 'no_title');
  if (!hasRequiredContent(draft)) return describeUnreadable(draft.title, 'no_content');
  if (Buffer.byteLength(draftJson) > MAX_DRAFT_BYTES || draft.ingredients.length > RECIPE_LIMITS.ingredientCount) {
    return describeUnreadable(draft.title, 'too_large');
  }

  const { data: fields } = recipeFieldsSchema.safeParse(buildRecipeFields(draft, 'bulk'));
  if (!fields) return describeUnreadable(draft.title, 'too_large');
  const recipe = { draft, fields, readPhoto: () => readPhoto(item.photos, findRelatedEntry) };
  return { title: fields.title, recipe, reason: null };
}

function createRefusal(reasons: Set<UnreadableReason>): FailureError {
  if (reasons.has('too_large')) return new FailureError('document_too_large', 'No document is within the size limit');
  if (reasons.has('damaged')) return new FailureError('archive_damaged', 'The file is corrupt, truncated or encrypted');
  return new FailureError('unknown_format', 'The file holds no recipe in a known format');
}

/**
 * Yields the recipes of an export file, readable or not, in an order that is the same on every call. `start` must be
 * the position of a member's first entry. Throws a `FailureError` when the file as a whole is refused.
 */
export async function* readExport(
  source: ByteSource,
  start: EntryPosition = { index: 0, memberIndex: 0 },
): AsyncGenerator<ExportEntry> {
  let index = start.index;
  let hasKnownFormat = start.index > 0;
  const reasons = new Set<UnreadableReason>();

  for await (const document of listDocuments(source, start.memberIndex)) {
    const items = readDocument(document);
    checkRecipeCount(index + items.length);
    for (const item of items) {
      if ('reason' in item && item.title === undefined) reasons.add(item.reason);
      else hasKnownFormat = true;
      yield { index: index++, memberIndex: document.memberIndex, ...validateItem(item, document) };
    }
  }
  if (!hasKnownFormat) throw createRefusal(reasons);
}
