import { z } from 'zod';

import { yieldToEventLoop } from '@core/async';
import { splitIntoChunks } from '@core/collections';
import type { KeyValueStore, StoredEntry } from '@domain/device/key-value-store';
import {
  getDocumentKey,
  type CollectionName,
  type DocumentAddress,
  type DocumentEntry,
} from '@domain/sync/collections';
import type { SyncScope } from '@domain/sync/remote-database';
import { mergeDocuments, syncedDocumentSchema, type SyncedDocument } from '@domain/sync/synced-document';

import { parseStoredJson, readJson, removePrefix, writeJson } from '../storage/json-storage';
import { getMirrorPrefix } from '../storage/storage-format';

/** Recipes are large and are read in slices, so that the list stays responsive while they load. */
const RECIPE_SLICE_SIZE = 50;
const DEFAULT_SLICE_SIZE = 2000;

const clockStateSchema = z.object({ offset_ms: z.number(), last_synced_at: z.number().nullable() });
export type ClockState = z.infer<typeof clockStateSchema>;

/** `document` is undefined when the stored text does not parse. */
export type StoredDocument = DocumentAddress & { document: SyncedDocument | undefined };

/** The durable copy of the household's documents, with one key for each document. */
export function createMirrorStorage(storage: KeyValueStore, scope: SyncScope) {
  const prefix = getMirrorPrefix(scope);
  const getStorageKey = (address: DocumentAddress) => `${prefix}documents/${getDocumentKey(address)}`;
  const getQuarantineKey = (address: DocumentAddress) => `${prefix}quarantine/${getDocumentKey(address)}`;

  async function listAddresses(area: 'documents' | 'quarantine', collection: CollectionName) {
    const areaPrefix = `${prefix}${area}/${collection}/`;
    const keys = await storage.listKeys(areaPrefix);
    return keys.map((key): DocumentAddress => ({ collection, id: key.slice(areaPrefix.length) }));
  }

  async function readDocuments(addresses: DocumentAddress[]): Promise<StoredDocument[]> {
    const texts = await storage.readValues(addresses.map(getStorageKey));
    return addresses.map(({ collection, id }, index) => ({
      collection,
      id,
      document: parseStoredJson(texts[index], syncedDocumentSchema),
    }));
  }

  return {
    async loadCollection(collection: CollectionName, onSlice: (documents: StoredDocument[]) => void): Promise<void> {
      const sliceSize = collection === 'recipes' ? RECIPE_SLICE_SIZE : DEFAULT_SLICE_SIZE;
      const slices = splitIntoChunks(await listAddresses('documents', collection), sliceSize);
      for (const [sliceIndex, addresses] of slices.entries()) {
        if (sliceIndex > 0) await yieldToEventLoop();
        onSlice(await readDocuments(addresses));
      }
    },

    /** Merges into the stored documents, because another browser tab may have stored newer fields. */
    async saveDocuments(entries: DocumentEntry[]): Promise<void> {
      const storedDocuments = await readDocuments(entries);
      const changedEntries = entries.flatMap((entry, index): StoredEntry[] => {
        const storedDocument = storedDocuments[index]?.document;
        const mergedDocument = mergeDocuments(storedDocument, entry.document);
        return mergedDocument === storedDocument ? [] : [[getStorageKey(entry), JSON.stringify(mergedDocument)]];
      });
      await storage.writeEntries(changedEntries);
    },

    removeDocuments: (addresses: DocumentAddress[]) => storage.removeKeys(addresses.map(getStorageKey)),

    async quarantineDocuments(addresses: DocumentAddress[]): Promise<void> {
      const texts = await storage.readValues(addresses.map(getStorageKey));
      await storage.writeEntries(addresses.map((address, index) => [getQuarantineKey(address), texts[index] ?? '']));
      await storage.removeKeys(addresses.map(getStorageKey));
    },
    listQuarantined: (collection: CollectionName) => listAddresses('quarantine', collection),
    removeQuarantined: (addresses: DocumentAddress[]) => storage.removeKeys(addresses.map(getQuarantineKey)),

    loadCursor: (collection: CollectionName) => readJson(storage, `${prefix}cursors/${collection}`, z.number()),
    saveCursor: (collection: CollectionName, cursor: number) =>
      writeJson(storage, `${prefix}cursors/${collection}`, cursor),

    loadClockState: () => readJson(storage, `${prefix}clock`, clockStateSchema),
    saveClockState: (state: ClockState) => writeJson(storage, `${prefix}clock`, state),

    /** Removes the cursors first, so that an interrupted removal leads to a full fetch and not to a partial mirror. */
    async removeMirror(): Promise<void> {
      await removePrefix(storage, `${prefix}cursors/`);
      await removePrefix(storage, prefix);
    },
  };
}
