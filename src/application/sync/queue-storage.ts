import { z } from 'zod';

import type { KeyValueStore } from '@domain/device/key-value-store';
import { COLLECTION_NAMES } from '@domain/sync/collections';
import type { SyncScope } from '@domain/sync/remote-database';
import { getNewestStampTime, syncedDocumentSchema } from '@domain/sync/synced-document';

import { parseStoredJson } from '../storage/json-storage';
import { getQueuePrefix } from '../storage/storage-format';

const queuedChangeSchema = z.object({
  change_id: z.string(),
  collection: z.enum(COLLECTION_NAMES),
  id: z.string(),
  document: syncedDocumentSchema,
});
/** The stamped fields that one edit sets on the document `collection/id`. */
export type QueuedChange = z.infer<typeof queuedChangeSchema>;

/** The durable queue. Each change has its own key, so two browser tabs cannot overwrite each other. */
export function createQueueStorage(storage: KeyValueStore, scope: SyncScope) {
  const changePrefix = `${getQueuePrefix(scope)}changes/`;
  const quarantinePrefix = `${getQueuePrefix(scope)}quarantine/`;
  const getKey = (change: QueuedChange) => changePrefix + change.change_id;

  return {
    /** Returns the changes, oldest first. Entries that do not parse are moved to the quarantine and counted. */
    async loadChanges(): Promise<{ changes: QueuedChange[]; corruptCount: number }> {
      const keys = await storage.listKeys(changePrefix);
      const texts = await storage.readValues(keys);
      const changes: QueuedChange[] = [];
      let corruptCount = 0;

      for (const [index, key] of keys.entries()) {
        const text = texts[index] ?? null;
        const change = parseStoredJson(text, queuedChangeSchema);
        if (change) {
          changes.push(change);
        } else if (text !== null) {
          corruptCount += 1;
          await storage.writeEntries([[quarantinePrefix + key.slice(changePrefix.length), text]]);
          await storage.removeKeys([key]);
        }
      }
      changes.sort((first, second) => getNewestStampTime(first.document) - getNewestStampTime(second.document));
      return { changes, corruptCount };
    },

    saveChanges: (changes: QueuedChange[]) =>
      storage.writeEntries(changes.map((change) => [getKey(change), JSON.stringify(change)])),

    removeChanges: (changes: QueuedChange[]) => storage.removeKeys(changes.map(getKey)),
  };
}
