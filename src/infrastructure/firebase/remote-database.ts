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

  return {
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

      // Metadata changes are needed to learn that the server has confirmed an empty result.
      return realtime.onSnapshot(
        changedDocuments,
        { includeMetadataChanges: true },
        {
          next(snapshot) {
            const documents = snapshot.docChanges().map((change) => change.doc);
            for (const document of documents) cursor = Math.max(cursor, document.get('synced_at').toMillis());
            const isConfirmed = !snapshot.metadata.fromCache;
            if (!isConfirmed && documents.length === 0) return;
            observer.onSnapshot({ entries: toEntries(collectionName, documents), cursor: isConfirmed ? cursor : null });
          },
          error: observer.onError,
        },
      );
    },

    commitDocuments: (entries) =>
      captureFirebaseResult(() =>
        runTransaction(
          restFirestore,
          async (transaction) => {
            const snapshots = await Promise.all(entries.map((entry) => transaction.get(getReference(entry))));
            return entries.map((entry, index) => {
              const storedData = snapshots[index]?.data() ?? {};
              const storedDocument = fromRemoteData(storedData);
              const mergedEntry = { ...entry, document: mergeDocuments(storedDocument, entry.document) };
              if (mergedEntry.document === storedDocument) return mergedEntry;

              const metadata = {
                household_id: householdId,
                created_by: storedData.created_by ?? userId,
                synced_at: serverTimestamp(),
                visible_until: getVisibleUntil(mergedEntry),
              };
              transaction.set(getReference(entry), toRemoteData(mergedEntry.document, metadata));
              return mergedEntry;
            });
          },
          // The sync engine retries, with a shorter backoff than the SDK's.
          { maxAttempts: 1 },
        ),
      ),

    resetChannel: () =>
      captureFirebaseResult(async () => {
        await realtime.disableNetwork(realtimeFirestore);
        await realtime.enableNetwork(realtimeFirestore);
      }),
  };
}
