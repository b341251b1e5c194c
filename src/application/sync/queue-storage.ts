import { z } from 'zod';

import type { KeyValueStore, StoredEntry } from '@domain/device/key-value-store';
import { COLLECTION_NAMES } from '@domain/sync/collections';
import type { SyncScope } from '@domain/sync/remote-database';
import { getNewestStampTime, syncedDocumentSchema } from '@domain/sync/synced-document';

import { parseStoredJson } from '../storage/json-storage';
import { getQueuePrefix } from '../storage/storage-format';

const queuedChangeSchema = z.object({
  change_id: z.string(),
  /** Equal on the changes of one user action, such as checking a row of three shares. */
  action_id: z.string(),
  collection: z.enum(COLLECTION_NAMES),
  id: z.string(),
  document: syncedDocumentSchema,
});
/** The stamped fields that one edit sets on the document `collection/id`. */
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

/** Users see one action as one change, however many documents it touches. */
export function countActions(changes: readonly QueuedChange[]): number {
  return new Set(changes.map((change) => change.action_id)).size;
}

/** The durable queue. Each change has its own key, so two browser tabs cannot overwrite each other. */
export function createQueueStorage(storage: KeyValueStore, scope: SyncScope) {
  const changePrefix = `${getQueuePrefix(scope)}changes/`;
  const quarantinePrefix = `${getQueuePrefix(scope)}quarantine/`;
  const getKey = (change: QueuedChange) => changePrefix + change.change_id;

  return {
    /** Returns the changes, oldest first, and the entries that do not parse. */
    async loadChanges(): Promise<{ changes: QueuedChange[]; corruptEntries: StoredEntry[] }> {
      const keys = await storage.listKeys(changePrefix);
      const texts = await storage.readValues(keys);
      const changes: QueuedChange[] = [];
      const corruptEntries: StoredEntry[] = [];

      for (const [index, key] of keys.entries()) {
        const text = texts[index] ?? null;
        const change = parseStoredJson(text, queuedChangeSchema);
        if (change) changes.push(change);
        else if (text !== null) corruptEntries.push([key, text]);
      }
      changes.sort((first, second) => getNewestStampTime(first.document) - getNewestStampTime(second.document));
      return { changes, corruptEntries };
    },

    async quarantineEntries(entries: StoredEntry[]): Promise<void> {
      await storage.writeEntries(entries.map(([key, text]) => [key.replace(changePrefix, quarantinePrefix), text]));
      await storage.removeKeys(entries.map(([key]) => key));
    },

    saveChanges: (changes: QueuedChange[]) =>
      storage.writeEntries(changes.map((change) => [getKey(change), JSON.stringify(change)])),

    removeChanges: (changes: QueuedChange[]) => storage.removeKeys(changes.map(getKey)),
  };
}
