import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { sumBy } from '@core/collections';
import { buildMediaPath, getThumbnailPath, THUMBNAIL_EDGE_PX } from '@domain/media/media-path';
import type { ByteSource } from '@domain/media/media-store';
import type { RecipeFields } from '@domain/recipes/recipe';
import { deriveId } from '@domain/server/document-id';
import { STILL_VISIBLE, toRemoteData } from '@domain/sync/remote-format';
import { stampFields } from '@domain/sync/synced-document';

import { getRecipeCollection, loadCollectionIndex, type CollectionIndex } from './collection-index';
import { collectBatches, readEntriesFrom } from './entry-batches';
import type { JobLease } from './job-lease';
import { listStoredEntries, type StoredEntry, type StoredJob } from './job-store';
import { resizeImage } from '../../media/resize-image';
import { listMediaDocuments } from '../../media/server-media';
import type { ReadableRecipe } from '../reading/read-export';

const CONCURRENT_PHOTO_COUNT = 4;
const MAX_COMMIT_RECIPE_COUNT = 20;
/** With one more recipe and its photos, a commit still fits Firestore's request limit of 10 MiB. */
const MAX_COMMIT_BYTES = 3_000_000;

interface SelectedEntry {
  storedEntry: StoredEntry;
  recipe: ReadableRecipe;
}

interface NewRecipe {
  id: string;
  fields: RecipeFields;
  images: { path: string; bytes: Buffer }[];
}

interface PreparedEntry {
  index: number;
  isDuplicate: boolean;
  /** Null when there is nothing to write. */
  newRecipe: NewRecipe | null;
  byteCount: number;
}

async function* readSelectedEntries(
  { job, jobReference }: JobLease,
  source: ByteSource,
): AsyncGenerator<SelectedEntry> {
  const storedEntries = await listStoredEntries(jobReference);
  const pendingEntries = storedEntries.filter(({ index, is_selected }) => is_selected && index >= job.cursor);
  if (!pendingEntries[0]) return;

  for await (const { index, recipe } of readEntriesFrom(source, storedEntries, pendingEntries[0].index)) {
    const storedEntry = storedEntries[index];
    if (recipe && storedEntry?.is_selected) yield { storedEntry, recipe };
    if (storedEntry === pendingEntries.at(-1)) return;
  }
}

async function prepareRecipe(recipe: ReadableRecipe, householdId: string, id: string): Promise<NewRecipe> {
  const photo = await recipe.readPhoto();
  const thumbnail = photo && (await resizeImage(photo, THUMBNAIL_EDGE_PX));
  if (!photo || !thumbnail) return { id, fields: recipe.fields, images: [] };

  const photoPath = buildMediaPath({ householdId, kind: 'photo', id });
  const images = [
    { path: photoPath, bytes: photo },
    { path: getThumbnailPath(photoPath), bytes: thumbnail },
  ];
  return { id, fields: { ...recipe.fields, photo_path: photoPath }, images };
}

async function prepareEntry(
  { storedEntry, recipe }: SelectedEntry,
  job: StoredJob,
  collection: CollectionIndex,
): Promise<PreparedEntry> {
  const { index, status, duplicate_keys } = storedEntry;
  const id = deriveId(job.job_id, index);
  // An earlier run wrote this recipe, and a member may have edited or deleted it since.
  if (collection.recipeIds.has(id)) return { index, isDuplicate: false, newRecipe: null, byteCount: 0 };

  // A duplicate that the preview showed was selected on purpose. One that arose after the preview was not.
  if (status === 'new' && duplicate_keys.some((key) => collection.titlesByKey.has(key))) {
    return { index, isDuplicate: true, newRecipe: null, byteCount: 0 };
  }

  const newRecipe = await prepareRecipe(recipe, job.household_id, id);
  const byteCount =
    Buffer.byteLength(JSON.stringify(newRecipe.fields)) + sumBy(newRecipe.images, ({ bytes }) => bytes.length);
  return { index, isDuplicate: false, newRecipe, byteCount };
}

async function* prepareSelectedEntries(lease: JobLease, source: ByteSource): AsyncGenerator<PreparedEntry> {
  const collection = await loadCollectionIndex(lease.jobReference.firestore, lease.job.household_id);
  const groups = collectBatches(readSelectedEntries(lease, source), ({ length }) => length === CONCURRENT_PHOTO_COUNT);
  for await (const group of groups) {
    yield* await Promise.all(group.map((entry) => prepareEntry(entry, lease.job, collection)));
  }
}

function writeRecipe(
  transaction: Transaction,
  { job, jobReference }: JobLease,
  { id, fields, images }: NewRecipe,
): void {
  const { firestore } = jobReference;
  const owner = { householdId: job.household_id, userId: job.created_by };
  for (const { path, data } of images.flatMap((image) => listMediaDocuments(image.path, image.bytes, owner))) {
    transaction.set(firestore.doc(path), data);
  }

  const recipeData = toRemoteData(stampFields(fields, { updated_at: Date.now(), device_id: 'server' }), {
    household_id: job.household_id,
    created_by: job.created_by,
    synced_at: FieldValue.serverTimestamp(),
    visible_until: STILL_VISIBLE,
  });
  transaction.create(getRecipeCollection(firestore, job.household_id).doc(id), recipeData);
}

function isCommitFull(entries: PreparedEntry[]): boolean {
  return entries.length === MAX_COMMIT_RECIPE_COUNT || sumBy(entries, ({ byteCount }) => byteCount) >= MAX_COMMIT_BYTES;
}

/**
 * Imports the selected recipes from the job's cursor on. Recipes, photos and the cursor are committed together, so a
 * run that dies leaves no partial recipe and no orphaned photo. Yields after each commit, where a run may stop.
 */
export async function* runImportPhase(lease: JobLease, source: ByteSource): AsyncGenerator<void> {
  const summary = { ...lease.job.summary };
  let { done } = lease.job;

  for await (const entries of collectBatches(prepareSelectedEntries(lease, source), isCommitFull)) {
    const duplicateCount = entries.filter(({ isDuplicate }) => isDuplicate).length;
    summary.duplicate_count += duplicateCount;
    summary.imported_count += entries.length - duplicateCount;
    done += entries.length;
    const cursor = Math.max(...entries.map(({ index }) => index)) + 1;

    await lease.commitProgress({ cursor, done, summary }, (transaction) => {
      for (const { newRecipe } of entries) if (newRecipe) writeRecipe(transaction, lease, newRecipe);
    });
    yield;
  }
  await lease.finishPhase({ status: 'done' });
}
