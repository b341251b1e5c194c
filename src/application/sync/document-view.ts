import isDeepEqual from 'fast-deep-equal';

import {
  decodeRecord,
  getDocumentKey,
  type CollectionName,
  type DocumentAddress,
  type DocumentEntry,
  type RecordTypes,
} from '@domain/sync/collections';
import { mergeDocuments, type SyncedDocument } from '@domain/sync/synced-document';

import type { QueuedChange } from './queue-storage';

/** The records that are not deleted, by collection and id. */
export type RecordMaps = { [Name in CollectionName]: ReadonlyMap<string, RecordTypes[Name]> };
type MutableRecordMaps = { [Name in CollectionName]: Map<string, RecordTypes[Name]> };

function createRecordMaps(): MutableRecordMaps {
  return {
    aisle_choices: new Map(),
    pantry_items: new Map(),
    shopping_shares: new Map(),
    plan_entries: new Map(),
    recipes: new Map(),
  };
}

/** What screens show: the mirror with the queue laid over it, in memory. An old snapshot cannot undo a queued change. */
export function createDocumentView() {
  const mirror = new Map<string, SyncedDocument>();
  const changesByDocument = new Map<string, QueuedChange[]>();
  const records = createRecordMaps();
  const changedCollections = new Set<CollectionName>();
  let recordSnapshot: RecordMaps = createRecordMaps();

  function getDocument(address: DocumentAddress): SyncedDocument | undefined {
    const key = getDocumentKey(address);
    const changes = changesByDocument.get(key) ?? [];
    return changes.reduce((document, change) => mergeDocuments(document, change.document), mirror.get(key));
  }

  const isDeleted = (address: DocumentAddress) => getDocument(address)?.fields.deleted === true;

  function refreshRecord<Name extends CollectionName>(collection: Name, id: string): void {
    const document = getDocument({ collection, id });
    const decodedRecord = document && decodeRecord(collection, id, document);
    const record = decodedRecord?.deleted ? undefined : decodedRecord;
    // An unchanged record keeps its identity, so that the acknowledgement of a change renders nothing.
    if (isDeepEqual(records[collection].get(id), record)) return;

    if (record) records[collection].set(id, record);
    else records[collection].delete(id);
    changedCollections.add(collection);
  }

  function setChanges(address: DocumentAddress, changes: QueuedChange[]): void {
    if (changes.length > 0) changesByDocument.set(getDocumentKey(address), changes);
    else changesByDocument.delete(getDocumentKey(address));
    refreshRecord(address.collection, address.id);
  }

  function listOtherChanges(change: QueuedChange): QueuedChange[] {
    return (changesByDocument.get(getDocumentKey(change)) ?? []).filter(
      (other) => other.change_id !== change.change_id,
    );
  }

  return {
    getDocument,
    isDeleted,
    /** False for a document that is absent, incomplete or invalid. */
    isReadable: (address: DocumentAddress) => records[address.collection].has(address.id) || isDeleted(address),

    mergeIntoMirror(entry: DocumentEntry): void {
      const key = getDocumentKey(entry);
      const mergedDocument = mergeDocuments(mirror.get(key), entry.document);
      if (mergedDocument === mirror.get(key)) return;
      mirror.set(key, mergedDocument);
      refreshRecord(entry.collection, entry.id);
    },

    removeFromMirror(address: DocumentAddress): void {
      mirror.delete(getDocumentKey(address));
      refreshRecord(address.collection, address.id);
    },

    addChange: (change: QueuedChange) => setChanges(change, [...listOtherChanges(change), change]),
    removeChange: (change: QueuedChange) => setChanges(change, listOtherChanges(change)),
    /** Returns the queue with the changes of each document adjacent and in order. */
    listChanges: () => [...changesByDocument.values()].flat(),

    /** Returns immutable maps. A collection's map keeps its identity until one of its records changes. */
    getRecords(): RecordMaps {
      for (const collection of changedCollections) {
        recordSnapshot = { ...recordSnapshot, [collection]: new Map<string, unknown>(records[collection]) };
      }
      changedCollections.clear();
      return recordSnapshot;
    },
  };
}
