import type { ByteSource } from '@domain/media/media-store';

import { hashDuplicateKeys, loadCollectionIndex } from './collection-index';
import { collectBatches, readEntriesFrom } from './entry-batches';
import type { JobLease } from './job-lease';
import { listStoredEntries, PREVIEW_PAGE_SIZE, writePreviewPage, type StoredEntry } from './job-store';
import type { ExportEntry } from '../reading/read-export';

function classifyEntry(entry: ExportEntry, titlesByKey: Map<string, string>): StoredEntry {
  const duplicateKeys = entry.recipe ? hashDuplicateKeys(entry.recipe.fields) : [];
  const matchedTitle = duplicateKeys.map((key) => titlesByKey.get(key)).find(Boolean) ?? null;
  const readableStatus = matchedTitle === null ? 'new' : 'duplicate';
  return {
    index: entry.index,
    title: entry.title,
    status: entry.recipe ? readableStatus : 'unreadable',
    matched_title: matchedTitle,
    unreadable_reason: entry.reason,
    member_index: entry.memberIndex,
    duplicate_keys: duplicateKeys,
    is_selected: false,
  };
}

/** Makes later entries of the file match `entry`. The earliest title of a key is the one that they name. */
function registerEntry(entry: StoredEntry, titlesByKey: Map<string, string>): void {
  for (const key of entry.duplicate_keys) {
    if (!titlesByKey.has(key)) titlesByKey.set(key, entry.title);
  }
}

/** Stores the preview page by page, after the pages of earlier runs. Yields after each page, where a run may stop. */
export async function* runPreviewPhase(lease: JobLease, source: ByteSource): AsyncGenerator<void> {
  const { job, jobReference } = lease;
  const [storedEntries, { titlesByKey }] = await Promise.all([
    listStoredEntries(jobReference),
    loadCollectionIndex(jobReference.firestore, job.household_id),
  ]);
  for (const entry of storedEntries) registerEntry(entry, titlesByKey);

  // Entries are classified before they are batched, so that a page never holds on to their photos.
  async function* classifyRemainingEntries(): AsyncGenerator<StoredEntry> {
    for await (const entry of readEntriesFrom(source, storedEntries, storedEntries.length)) {
      const storedEntry = classifyEntry(entry, titlesByKey);
      registerEntry(storedEntry, titlesByKey);
      yield storedEntry;
    }
  }

  let entryCount = storedEntries.length;
  for await (const page of collectBatches(classifyRemainingEntries(), ({ length }) => length === PREVIEW_PAGE_SIZE)) {
    entryCount += page.length;
    await lease.commitProgress({ done: entryCount }, (transaction) =>
      writePreviewPage(transaction, jobReference, job, page),
    );
    yield;
  }
  await lease.finishPhase({ status: 'preview', total: entryCount });
}
