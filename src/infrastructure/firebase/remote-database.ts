import isDeepEqual from 'fast-deep-equal';
import * as realtime from 'firebase/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
  type Query,
  type Transaction,
} from 'firebase/firestore/lite';

import type { Result } from '@core/result';
import {
  getVisibleUntil,
  type CollectionName,
  type DocumentAddress,
  type DocumentEntry,
} from '@domain/sync/collections';
import type { DocumentPage, RemoteDatabase, SyncScope } from '@domain/sync/remote-database';
import { fromRemoteData, toRemoteData } from '@domain/sync/remote-format';
import { mergeDocuments, type Fields } from '@domain/sync/synced-document';

import type { FirebaseClient } from './firebase-client';
import { captureFirebaseResult } from './firebase-failure';

const PAGE_SIZE = 250;

function toEntries(collectionName: CollectionName, snapshots: { id: string; data(): Fields | undefined }[]) {
  return snapshots.flatMap((snapshot): DocumentEntry[] => {
    const document = fromRemoteData(snapshot.data() ?? {});
    return document ? [{ collection: collectionName, id: snapshot.id, document }] : [];
  });
}

function fetchPage(collectionName: CollectionName, pageQuery: Query): Promise<Result<DocumentPage>> {
  return captureFirebaseResult(async () => {
    const { docs } = await getDocs(pageQuery);
    const fetchNextPage = () => fetchPage(collectionName, query(pageQuery, startAfter(docs.at(-1))));
    return {
      entries: toEntries(collectionName, docs),
      fetchNextPage: docs.length === PAGE_SIZE ? fetchNextPage : null,
    };
  });
}

export function createRemoteDatabase(client: FirebaseClient, { userId, householdId }: SyncScope): RemoteDatabase {
  const { restFirestore, realtimeFirestore } = client;
  const getCollectionPath = (collectionName: CollectionName) => `households/${householdId}/${collectionName}`;
  const getReference = (address: DocumentAddress) =>
    doc(restFirestore, getCollectionPath(address.collection), address.id);

  function writeMergedEntry(transaction: Transaction, entry: DocumentEntry, storedData: Fields): DocumentEntry {
    const storedDocument = fromRemoteData(storedData);
    const mergedEntry = { ...entry, document: mergeDocuments(storedDocument, entry.document) };
    if (mergedEntry.document === storedDocument) return mergedEntry;

    const metadata = {
      household_id: householdId,
      created_by: typeof storedData.created_by === 'string' ? storedData.created_by : userId,
      synced_at: serverTimestamp(),
      visible_until: getVisibleUntil(mergedEntry),
    };
    transaction.set(getReference(entry), toRemoteData(mergedEntry.document, metadata));
    return mergedEntry;
  }

  /**
   * The rules are evaluated before a transaction's preconditions, so a concurrent write by another member can fail it
   * with `permission-denied`. A failure is therefore final only when the try before it read the same documents.
   */
  async function commitDocuments(entries: DocumentEntry[], previousData?: Fields[]): Promise<Result<DocumentEntry[]>> {
    let storedData: Fields[] | undefined;
    async function mergeEntries(transaction: Transaction): Promise<DocumentEntry[]> {
      const snapshots = await Promise.all(entries.map((entry) => transaction.get(getReference(entry))));
      storedData = snapshots.map((snapshot) => snapshot.data() ?? {});
      return entries.map((entry, index) => writeMergedEntry(transaction, entry, storedData?.[index] ?? {}));
    }

    // The SDK's own retries start with a backoff of a second and skip `permission-denied`.
    const result = await captureFirebaseResult(() => runTransaction(restFirestore, mergeEntries, { maxAttempts: 1 }));
    const isFinal = result.ok || storedData === undefined || isDeepEqual(storedData, previousData);
    return isFinal ? result : commitDocuments(entries, storedData);
  }

  return {
    commitDocuments,

    fetchServerTime: () =>
      captureFirebaseResult(async () => {
        const reference = doc(restFirestore, 'clocks', userId);
        await setDoc(reference, { synced_at: serverTimestamp() });
        return (await getDoc(reference)).get('synced_at').toMillis();
      }),

    fetchVisibleDocuments(collectionName, visibleAfter) {
      const documents = collection(restFirestore, getCollectionPath(collectionName));
      const isVisible = where('visible_until', '>', visibleAfter);
      return fetchPage(collectionName, query(documents, isVisible, orderBy('visible_until', 'desc'), limit(PAGE_SIZE)));
    },

    fetchDocuments: (addresses) =>
      captureFirebaseResult(async () => {
        const fetchEntries = async (address: DocumentAddress) =>
          toEntries(address.collection, [await getDoc(getReference(address))]);
        return (await Promise.all(addresses.map(fetchEntries))).flat();
      }),

    watchDocuments(collectionName, syncedAfter, observer) {
      const changedDocuments = realtime.query(
        realtime.collection(realtimeFirestore, getCollectionPath(collectionName)),
        realtime.where('synced_at', '>', realtime.Timestamp.fromMillis(syncedAfter)),
      );
      let cursor = syncedAfter;
      let wasConfirmed = false;

      // Metadata changes are needed to learn that the server has confirmed an empty result.
      return realtime.onSnapshot(
        changedDocuments,
        { includeMetadataChanges: true },
        {
          next(snapshot) {
            const documents = snapshot.docChanges().map((change) => change.doc);
            for (const document of documents) cursor = Math.max(cursor, document.get('synced_at').toMillis());
            const isConfirmed = !snapshot.metadata.fromCache;
            const entries = toEntries(collectionName, documents);
            if (isConfirmed || entries.length > 0)
              observer.onSnapshot({ entries, cursor: isConfirmed ? cursor : null });
            else if (wasConfirmed) observer.onError();
            wasConfirmed ||= isConfirmed;
          },
          error: observer.onError,
        },
      );
    },

    resetChannel: () =>
      captureFirebaseResult(async () => {
        await realtime.disableNetwork(realtimeFirestore);
        await realtime.enableNetwork(realtimeFirestore);
      }),
  };
}
