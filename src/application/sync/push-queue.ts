import { applyTimeout } from '@core/async';
import { groupBy } from '@core/collections';
import { FailureError } from '@core/failure';
import { getDocumentKey, type DocumentEntry } from '@domain/sync/collections';
import type { RemoteDatabase } from '@domain/sync/remote-database';
import { mergeDocuments } from '@domain/sync/synced-document';

import type { LocalReplica } from './local-replica';
import type { QueuedChange } from './queue-storage';

const MAX_DOCUMENTS_PER_TRANSACTION = 100;
const COMMIT_BASE_TIMEOUT_MS = 8000;
const COMMIT_TIMEOUT_PER_DOCUMENT_MS = 300;

interface PushDependencies {
  replica: LocalReplica;
  remote: RemoteDatabase;
  onRefused(change: QueuedChange): void;
}

function combineChanges(changes: QueuedChange[]): DocumentEntry[] {
  return [...groupBy(changes, getDocumentKey).values()].map((documentChanges) => ({
    collection: documentChanges[0].collection,
    id: documentChanges[0].id,
    document: documentChanges.map((change) => change.document).reduce(mergeDocuments),
  }));
}

/** A transaction is refused as a whole, so a refused group is halved until the refused changes are isolated. */
async function commitChanges(changes: QueuedChange[], dependencies: PushDependencies): Promise<void> {
  const { replica, remote, onRefused } = dependencies;
  const entries = combineChanges(changes);
  const timeoutMs = COMMIT_BASE_TIMEOUT_MS + entries.length * COMMIT_TIMEOUT_PER_DOCUMENT_MS;

  const result = await applyTimeout(remote.commitDocuments(entries), timeoutMs);
  if (result.ok) {
    void replica.acknowledgeChanges(changes, result.value);
    return;
  }

  const { code, detail } = result.failure;
  if (code !== 'forbidden' && code !== 'invalid_input') throw new FailureError(code, detail ?? 'The commit failed');
  if (changes.length === 1) return changes.forEach(onRefused);

  const middleIndex = Math.ceil(changes.length / 2);
  await commitChanges(changes.slice(0, middleIndex), dependencies);
  await commitChanges(changes.slice(middleIndex), dependencies);
}

/** Delivers the changes of the first documents in `changes` in one transaction. Rejects when the connection fails. */
export function pushNextGroup(changes: QueuedChange[], dependencies: PushDependencies): Promise<void> {
  const changesByDocument = [...groupBy(changes, getDocumentKey).values()];
  return commitChanges(changesByDocument.slice(0, MAX_DOCUMENTS_PER_TRANSACTION).flat(), dependencies);
}
