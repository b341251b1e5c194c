import type { Unsubscribe } from '@core/async';
import type { Result } from '@core/result';

import type { CollectionName, DocumentAddress, DocumentEntry } from './collections';

export interface SyncScope {
  userId: string;
  householdId: string;
}

export interface DocumentPage {
  entries: DocumentEntry[];
  fetchNextPage: (() => Promise<Result<DocumentPage>>) | null;
}

export interface RemoteSnapshot {
  entries: DocumentEntry[];
  /** The server time up to which every write has been delivered, or null when the server has not confirmed that. */
  cursor: number | null;
}

export interface SnapshotObserver {
  onSnapshot(snapshot: RemoteSnapshot): void;
  /** The subscription has ended or has lost its connection. */
  onError(): void;
}

/** The server's copy of one household, as one member sees it. Any call may hang, so callers apply timeouts. */
export interface RemoteDatabase {
  fetchServerTime(): Promise<Result<number>>;
  /** Fetches the documents that are visible or were hidden after `visibleAfter`. */
  fetchVisibleDocuments(collection: CollectionName, visibleAfter: number): Promise<Result<DocumentPage>>;
  fetchDocuments(addresses: DocumentAddress[]): Promise<Result<DocumentEntry[]>>;
  watchDocuments(collection: CollectionName, syncedAfter: number, observer: SnapshotObserver): Unsubscribe;
  /**
   * Reads, merges and writes `entries` in one transaction and returns the merged documents.
   * Fails with `forbidden` or `invalid_input` when the server refuses the write, but not for a concurrent write.
   */
  commitDocuments(entries: DocumentEntry[]): Promise<Result<DocumentEntry[]>>;
  /** Replaces the realtime channel, which otherwise stays in backoff for up to a minute after an outage. */
  resetChannel(): Promise<Result>;
}
