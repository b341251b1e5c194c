import { applyTimeout } from '@core/async';
import { groupBy } from '@core/collections';
import { FailureError } from '@core/failure';
import { getDocumentKey, isListCollection, type DocumentEntry } from '@domain/sync/collections';
import type { RemoteDatabase } from '@domain/sync/remote-database';
import { mergeDocuments } from '@domain/sync/synced-document';

import type { LocalReplica } from './local-replica';
import type { QueuedChange } from './queue-storage';

const MAX_DOCUMENTS_PER_TRANSACTION = 100;
const COMMIT_BASE_TIMEOUT_MS = 8000;
const COMMIT_TIMEOUT_PER_DOCUMENT_MS = 300;

interface PushContext {
  replica: LocalReplica;
  remote: RemoteDatabase;
  timeoutFactor: number;
  /** No transaction starts after it has aborted. */
  signal: AbortSignal;
}

function combineChanges(changes: QueuedChange[]): DocumentEntry[] {
  return [...groupBy(changes, getDocumentKey).values()].map((documentChanges) => ({
    collection: documentChanges[0].collection,
    id: documentChanges[0].id,
    document: documentChanges.map((change) => change.document).reduce(mergeDocuments),
  }));
}

/** Selects the changes of the next transaction. */
function selectGroup(changes: QueuedChange[]): QueuedChange[] {
  const orderedChanges = [
    ...changes.filter((change) => isListCollection(change.collection)),
    ...changes.filter((change) => !isListCollection(change.collection)),
  ];
  return [...groupBy(orderedChanges, getDocumentKey).values()].slice(0, MAX_DOCUMENTS_PER_TRANSACTION).flat();
}

/**
 * Returns the function that delivers the queue over one connection. Call it after each edit. It rejects when the
 * connection has to be replaced. A refused change is skipped until the next connection.
 */
export function createQueuePusher({ replica, remote, timeoutFactor, signal }: PushContext): () => Promise<void> {
  const skippedChangeIds = new Set<string>();
  let isPushing = false;

  const listDeliverableChanges = () =>
    replica.listChanges().filter(({ change_id }) => !skippedChangeIds.has(change_id));

  function skipChange(change: QueuedChange): void {
    skippedChangeIds.add(change.change_id);
    replica.recordRefusal(change);
  }

  /** A transaction is refused as a whole, so a refused group is halved until the refused changes are isolated. */
  async function commitChanges(changes: QueuedChange[]): Promise<void> {
    const entries = combineChanges(changes);
    const timeoutMs = (COMMIT_BASE_TIMEOUT_MS + entries.length * COMMIT_TIMEOUT_PER_DOCUMENT_MS) * timeoutFactor;
    const result = await applyTimeout(remote.commitDocuments(entries), timeoutMs);
    if (result.ok) void replica.acknowledgeChanges(changes, result.value);
    if (result.ok || signal.aborted) return;

    const { code, detail } = result.failure;
    if (code !== 'forbidden' && code !== 'invalid_input') throw new FailureError(code, detail ?? 'The commit failed');
    if (changes.length === 1) return changes.forEach(skipChange);

    const middleIndex = Math.ceil(changes.length / 2);
    await commitChanges(changes.slice(0, middleIndex));
    if (!signal.aborted) await commitChanges(changes.slice(middleIndex));
  }

  return async function pushQueue() {
    if (!replica.isClockCalibrated()) throw new Error('The wall clock has jumped, so queued stamps are unverified');
    if (isPushing) return;
    isPushing = true;
    while (!signal.aborted && listDeliverableChanges().length > 0) {
      await commitChanges(selectGroup(listDeliverableChanges()));
    }
    isPushing = false;
  };
}
