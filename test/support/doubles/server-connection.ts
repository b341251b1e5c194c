import { createFailure, createSuccess, type Result } from '@core/result';
import { getDocumentKey, getVisibleUntil, type CollectionName, type DocumentEntry } from '@domain/sync/collections';
import type { DocumentPage, RemoteDatabase, SnapshotObserver, SyncScope } from '@domain/sync/remote-database';

import { waitForDelay, type FakeNetwork } from './fake-network';
import type { MemoryServer, ServerDocument } from './memory-server';

const PAGE_SIZE = 20;

export type CommitFault =
  /** The server commits and the response never arrives. */
  | { kind: 'lost_acknowledgement' }
  /** The request reaches the server after `delayMs`. */
  | { kind: 'late_delivery'; delayMs: number }
  /** The request reaches the server at once, and again after `delayMs`. */
  | { kind: 'repeated_delivery'; delayMs: number };

export interface ServerConnection extends RemoteDatabase {
  /** Each fault applies to one commit, in the order of injection. */
  injectCommitFault(fault: CommitFault): void;
  clearCommitFaults(): void;
  /** Delays snapshots in addition to the network's latency, so that they arrive after newer acknowledgements. */
  setSnapshotDelay(delayMs: number): void;
  /** The number of documents that fetches and snapshots have delivered. */
  getReadCount(): number;
}

export function connectToServer(server: MemoryServer, network: FakeNetwork, scope: SyncScope): ServerConnection {
  const commitFaults: CommitFault[] = [];
  let snapshotDelayMs = 0;
  let readCount = 0;
  let deliveries = Promise.resolve();

  const listDocuments = (collection: CollectionName) =>
    server.listDocuments(scope.householdId).filter((document) => document.collection === collection);

  function readEntries(documents: ServerDocument[]): DocumentEntry[] {
    readCount += documents.length;
    return documents.map(({ collection, id, document }) => ({ collection, id, document }));
  }

  function sendRequest<T>(handleRequest: () => Result<T> | Promise<Result<T>>): Promise<Result<T>> {
    return network.sendRequest(() => (server.hasAccess(scope) ? handleRequest() : createFailure('forbidden')));
  }

  function buildPage(documents: ServerDocument[]): Result<DocumentPage> {
    const fetchNextPage = () => sendRequest(() => buildPage(documents.slice(PAGE_SIZE)));
    const entries = readEntries(documents.slice(0, PAGE_SIZE));
    return createSuccess({ entries, fetchNextPage: documents.length > PAGE_SIZE ? fetchNextPage : null });
  }

  function watchDocuments(collection: CollectionName, syncedAfter: number, observer: SnapshotObserver) {
    const sentDocuments = new WeakSet<ServerDocument>();
    let cursor: number | null = null;
    let isActive = true;

    function sendSnapshot(): void {
      if (!network.isDelivering()) return;
      if (!server.hasAccess(scope)) {
        unsubscribe();
        return observer.onError();
      }
      const documents = listDocuments(collection).filter(
        (document) => document.syncedAt > syncedAfter && !sentDocuments.has(document),
      );
      if (cursor !== null && documents.length === 0) return;

      documents.forEach((document) => sentDocuments.add(document));
      cursor = Math.max(cursor ?? syncedAfter, ...documents.map((document) => document.syncedAt));
      const snapshot = { entries: readEntries(documents), cursor };
      // All subscriptions share one channel, so their snapshots arrive in order.
      deliveries = Promise.all([deliveries, network.waitForLatency(), waitForDelay(snapshotDelayMs)]).then(() => {
        if (isActive) observer.onSnapshot(snapshot);
      });
    }

    function unsubscribe(): void {
      isActive = false;
      subscriptions.forEach((endSubscription) => endSubscription());
    }

    const subscriptions = [server.watchWrites(sendSnapshot), network.watchMode(sendSnapshot)];
    sendSnapshot();
    return unsubscribe;
  }

  async function handleCommit(entries: DocumentEntry[]): Promise<Result<DocumentEntry[]>> {
    const fault = commitFaults.shift();
    const commit = () => server.commitDocuments(scope, entries);
    if (fault?.kind === 'late_delivery') await waitForDelay(fault.delayMs);
    if (fault?.kind === 'repeated_delivery') setTimeout(commit, fault.delayMs);
    const result = commit();
    return fault?.kind === 'lost_acknowledgement' ? new Promise(() => {}) : result;
  }

  return {
    watchDocuments,
    fetchServerTime: () => network.sendRequest(() => createSuccess(Date.now())),
    fetchVisibleDocuments: (collection, visibleAfter) =>
      sendRequest(() => buildPage(listDocuments(collection).filter((entry) => getVisibleUntil(entry) > visibleAfter))),
    fetchDocuments: (addresses) =>
      sendRequest(() => {
        const keys = addresses.map(getDocumentKey);
        const documents = server.listDocuments(scope.householdId);
        return createSuccess(readEntries(documents.filter((document) => keys.includes(getDocumentKey(document)))));
      }),
    commitDocuments: (entries) => sendRequest(() => handleCommit(entries)),
    resetChannel: async () => createSuccess(undefined),

    injectCommitFault: (fault) => void commitFaults.push(fault),
    clearCommitFaults: () => void commitFaults.splice(0),
    setSnapshotDelay(delayMs) {
      snapshotDelayMs = delayMs;
    },
    getReadCount: () => readCount,
  };
}
