import { applyTimeout } from '@core/async';
import { unwrapResult } from '@core/result';
import { HIDDEN_RETENTION_MS, type CollectionName } from '@domain/sync/collections';
import type { DocumentPage, RemoteDatabase } from '@domain/sync/remote-database';

import type { LocalReplica } from './local-replica';

/** A write's server timestamp is taken shortly before its commit, so each pull starts this long before the cursor. */
export const CURSOR_OVERLAP_MS = 10_000;

export interface PullContext {
  replica: LocalReplica;
  remote: RemoteDatabase;
  /** A server time from before the pull started. */
  serverTime: number;
  timeoutMs: number;
  /** Ends the pull and its subscription. */
  signal: AbortSignal;
  onSubscriptionError(): void;
}

async function fetchInitialDocuments(collection: CollectionName, context: PullContext): Promise<void> {
  const { replica, remote, serverTime, timeoutMs, signal } = context;
  let fetchPage: DocumentPage['fetchNextPage'] = () =>
    remote.fetchVisibleDocuments(collection, serverTime - HIDDEN_RETENTION_MS);

  while (fetchPage && !signal.aborted) {
    const page: DocumentPage = unwrapResult(await applyTimeout(fetchPage(), timeoutMs));
    await replica.receiveSnapshot(collection, page.entries, page.fetchNextPage ? null : serverTime);
    fetchPage = page.fetchNextPage;
  }
}

async function refetchQuarantined(collection: CollectionName, { replica, remote, timeoutMs }: PullContext) {
  const addresses = await replica.listQuarantined(collection);
  if (addresses.length === 0) return;
  const entries = unwrapResult(await applyTimeout(remote.fetchDocuments(addresses), timeoutMs));
  await replica.replaceQuarantined(addresses, entries);
}

/** Resolves with the first snapshot that the server confirms, or when the subscription ends. */
function subscribeFromCursor(collection: CollectionName, cursor: number, context: PullContext): Promise<void> {
  const { replica, remote, serverTime, signal, onSubscriptionError } = context;
  return new Promise((resolve) => {
    const unsubscribe = remote.watchDocuments(collection, cursor - CURSOR_OVERLAP_MS, {
      onSnapshot(snapshot) {
        // Advancing to `serverTime` keeps the next start from reading the last burst of writes again.
        const nextCursor = snapshot.cursor === null ? null : Math.max(snapshot.cursor, serverTime);
        void replica.receiveSnapshot(collection, snapshot.entries, nextCursor);
        if (nextCursor !== null) resolve();
      },
      onError: onSubscriptionError,
    });
    signal.addEventListener('abort', () => {
      unsubscribe();
      resolve();
    });
  });
}

/** Brings `collection` up to date and keeps it so until `signal` aborts. Rejects when the connection fails. */
export async function pullCollection(collection: CollectionName, context: PullContext): Promise<void> {
  if (context.replica.getCursor(collection) === undefined) await fetchInitialDocuments(collection, context);
  await refetchQuarantined(collection, context);

  const cursor = context.replica.getCursor(collection);
  if (cursor === undefined || context.signal.aborted) return;
  await applyTimeout(subscribeFromCursor(collection, cursor, context), context.timeoutMs);
}
