import { createStore } from 'zustand/vanilla';

import { groupBy } from '@core/collections';
import type { Failure } from '@core/failure';
import { captureResult, createFailure, type Result } from '@core/result';
import type { DeviceClock } from '@domain/device/device-ports';
import type { KeyValueStore } from '@domain/device/key-value-store';
import {
  COLLECTION_NAMES,
  decodeRecord,
  getDocumentKey,
  getVisibleUntil,
  HIDDEN_RETENTION_MS,
  type CollectionName,
  type DocumentAddress,
  type DocumentEdit,
  type DocumentEntry,
} from '@domain/sync/collections';
import type { SyncScope } from '@domain/sync/remote-database';
import { getNewestStampTime, mergeDocuments, stampFields, type Fields } from '@domain/sync/synced-document';

import { createDocumentView, type RecordMaps } from './document-view';
import { createMirrorStorage, type StoredDocument } from './mirror-storage';
import { countActions, createQueueStorage, type QueuedChange } from './queue-storage';
import { CLOCK_TOLERANCE_MS, createServerClock, type ClockSample } from './server-clock';
import { toReadFailure, toWriteFailure } from '../storage/json-storage';

const DEVICE_ID_LENGTH = 12;

export interface ReplicaState {
  records: RecordMaps;
  /** The collections that have been read from storage and have been fetched in full at least once. */
  completeCollections: readonly CollectionName[];
  /** The number of user actions that have queued changes. */
  pendingCount: number;
  /** Changes that the server refused. They stay queued and are tried again on each new connection. */
  refusedChanges: readonly QueuedChange[];
  /** The server time of the last contact. */
  lastSyncedAt: number | null;
}

export interface ReplicaDependencies {
  scope: SyncScope;
  storage: KeyValueStore;
  deviceClock: DeviceClock;
  createId(): string;
  reportFailure(failure: Failure): void;
}

export type LocalReplica = ReturnType<typeof createLocalReplica>;

/** Edits of one document would get equal stamps, so they are combined, and the later one wins. */
function combineEdits(edits: readonly DocumentEdit[]): (DocumentAddress & { fields: Fields })[] {
  const nonEmptyEdits = edits.filter((edit) => Object.keys(edit.fields).length > 0);
  return [...groupBy(nonEmptyEdits, getDocumentKey).values()].map((documentEdits) => ({
    collection: documentEdits[0].collection,
    id: documentEdits[0].id,
    fields: Object.fromEntries(documentEdits.flatMap((edit) => Object.entries(edit.fields))),
  }));
}

/** The household's data on this device. Every operation takes effect in memory at once and is then made durable. */
export function createLocalReplica({ scope, storage, deviceClock, createId, reportFailure }: ReplicaDependencies) {
  const mirrorStorage = createMirrorStorage(storage, scope);
  const queueStorage = createQueueStorage(storage, scope);
  const view = createDocumentView();
  const clock = createServerClock(deviceClock);
  // New on each start, so that two tabs of one browser never produce equal stamps.
  const deviceId = createId().slice(-DEVICE_ID_LENGTH);
  const cursors = new Map<CollectionName, number | undefined>();
  const loadedCollections = new Set<CollectionName>();
  const refusedChangeIds = new Set<string>();
  const unsavedChangeIds = new Set<string>();
  let mirrorWrites = Promise.resolve();
  let hasMirrorWriteFailed = false;
  let isClosed = false;

  const selectChanges = (ids: Set<string>) => view.listChanges().filter((change) => ids.has(change.change_id));
  const computeState = (): ReplicaState => ({
    records: view.getRecords(),
    completeCollections: [...loadedCollections].filter((collection) => cursors.get(collection) !== undefined),
    pendingCount: countActions(view.listChanges()),
    refusedChanges: selectChanges(refusedChangeIds),
    lastSyncedAt: clock.getState().last_synced_at,
  });
  const store = createStore(computeState);
  const publishState = () => store.setState(computeState());

  async function runWrite(write: () => Promise<void>): Promise<Result> {
    const result = await captureResult(write, toWriteFailure);
    if (!result.ok) reportFailure(result.failure);
    return result;
  }

  /** Mirror writes read before they write, so they run one at a time. */
  function enqueueMirrorWrite(write: () => Promise<void>): Promise<void> {
    if (isClosed) return mirrorWrites;
    mirrorWrites = mirrorWrites.then(async () => {
      const result = await runWrite(write);
      hasMirrorWriteFailed ||= !result.ok;
    });
    return mirrorWrites;
  }

  /** Also saves the queued changes whose earlier write failed, since `changes` may depend on them. */
  async function saveChanges(changes: QueuedChange[]): Promise<Result> {
    const changesToSave = [...selectChanges(unsavedChangeIds), ...changes];
    unsavedChangeIds.clear();
    const result = await runWrite(() => queueStorage.saveChanges(changesToSave));
    if (!result.ok) changesToSave.forEach((change) => unsavedChangeIds.add(change.change_id));
    return result;
  }

  function stampChange(change: Omit<QueuedChange, 'document'>, fields: Fields): QueuedChange {
    const updatedAt = Math.max(clock.getTime(), getNewestStampTime(view.getDocument(change)) + 1);
    return { ...change, document: stampFields(fields, { updated_at: updatedAt, device_id: deviceId }) };
  }

  function isValidChange(change: QueuedChange): boolean {
    const document = mergeDocuments(view.getDocument(change), change.document);
    return decodeRecord(change.collection, change.id, document) !== undefined;
  }

  function restoreDocuments(storedDocuments: StoredDocument[]): void {
    const retentionStart = (clock.getState().last_synced_at ?? 0) - HIDDEN_RETENTION_MS;
    const expiredAddresses: DocumentAddress[] = [];
    const corruptAddresses: DocumentAddress[] = [];

    for (const { document, ...address } of storedDocuments) {
      if (document && getVisibleUntil({ ...address, document }) < retentionStart) {
        expiredAddresses.push(address);
        continue;
      }
      if (document) view.mergeIntoMirror({ ...address, document });
      if (document && view.isReadable(address)) continue;
      // The refetched document has the same stamps, so merging alone would keep the corrupt values.
      if (document) view.removeFromMirror(address);
      corruptAddresses.push(address);
    }
    if (expiredAddresses.length > 0) void enqueueMirrorWrite(() => mirrorStorage.removeDocuments(expiredAddresses));
    if (corruptAddresses.length > 0) void enqueueMirrorWrite(() => mirrorStorage.quarantineDocuments(corruptAddresses));
  }

  /** Also adopts the changes that another browser tab queued. */
  async function loadQueue(): Promise<void> {
    // Acknowledged changes must have left the durable queue before it is read.
    await mirrorWrites;
    const { changes, corruptEntries } = await queueStorage.loadChanges();
    changes.forEach(view.addChange);
    if (corruptEntries.length === 0) return;
    await runWrite(() => queueStorage.quarantineEntries(corruptEntries));
    reportFailure({ code: 'storage_read_failed', detail: `${corruptEntries.length} queued changes are corrupt` });
  }

  /** Merges documents from the server. `afterSave` runs only once they are durable. */
  function receiveDocuments(entries: DocumentEntry[], afterSave: () => Promise<void>): Promise<void> {
    entries.forEach(view.mergeIntoMirror);
    clock.recordServerContact();
    publishState();
    return enqueueMirrorWrite(async () => {
      await mirrorStorage.saveDocuments(entries);
      await afterSave();
      await mirrorStorage.saveClockState(clock.getState());
    });
  }

  return {
    store,
    listChanges: view.listChanges,
    getDocument: view.getDocument,
    isDeleted: view.isDeleted,
    isClockCalibrated: () => clock.isCalibrated(),
    getCursor: (collection: CollectionName) => cursors.get(collection),

    /** Reads the cursors before any document, so that a cursor is never newer than the documents in memory. */
    async loadMetadata(): Promise<void> {
      const [clockState] = await Promise.all([
        mirrorStorage.loadClockState(),
        loadQueue(),
        ...COLLECTION_NAMES.map(async (name) => cursors.set(name, await mirrorStorage.loadCursor(name))),
      ]);
      if (clockState) clock.setState(clockState);
    },

    async loadCollections(collections: readonly CollectionName[]): Promise<void> {
      await Promise.all(collections.map((collection) => mirrorStorage.loadCollection(collection, restoreDocuments)));
      collections.forEach((collection) => loadedCollections.add(collection));
      publishState();
    },

    async refreshQueue(): Promise<void> {
      const result = await captureResult(loadQueue, toReadFailure);
      if (result.ok) publishState();
      else reportFailure(result.failure);
    },

    /**
     * Shows `edits` at once and queues them. Invalid edits change nothing. When storage fails, that is reported and
     * the changes stay in memory, from where they can still be delivered.
     */
    async applyEdits(edits: readonly DocumentEdit[]): Promise<Result> {
      const actionId = createId();
      const changes = combineEdits(edits).map(({ fields, ...address }) =>
        stampChange({ change_id: createId(), action_id: actionId, ...address }, fields),
      );
      if (!changes.every(isValidChange)) {
        reportFailure({ code: 'invalid_input' });
        return createFailure('invalid_input', 'An edit does not match the schema of its collection');
      }
      changes.forEach(view.addChange);
      const saved = saveChanges(changes);
      publishState();
      return saved;
    },

    /** Corrects the clock, and restamps the queued changes that turn out to lie in the future. */
    async prepareQueue(sample: ClockSample): Promise<void> {
      clock.calibrateOffset(sample);
      await loadQueue();
      const latestPlausibleTime = clock.getTime() + CLOCK_TOLERANCE_MS;
      const futureChanges = view
        .listChanges()
        .filter(({ document }) => getNewestStampTime(document) > latestPlausibleTime);

      futureChanges.forEach(view.removeChange);
      const clampedChanges = futureChanges.map((change) => {
        const clampedChange = stampChange(change, change.document.fields);
        view.addChange(clampedChange);
        return clampedChange;
      });
      publishState();
      await saveChanges(clampedChanges);
    },

    receiveSnapshot(collection: CollectionName, entries: DocumentEntry[], cursor: number | null): Promise<void> {
      if (cursor !== null) cursors.set(collection, cursor);
      return receiveDocuments(entries, async () => {
        // After a failed write the stored mirror has a gap, which the next start closes from the older cursor.
        if (cursor !== null && !hasMirrorWriteFailed) await mirrorStorage.saveCursor(collection, cursor);
      });
    },

    /** A change leaves the durable queue only after its result is in the durable mirror. */
    acknowledgeChanges(changes: QueuedChange[], results: DocumentEntry[]): Promise<void> {
      results.forEach(view.mergeIntoMirror);
      changes.forEach(view.removeChange);
      return receiveDocuments(results, () => queueStorage.removeChanges(changes));
    },

    recordRefusal(change: QueuedChange): void {
      refusedChangeIds.add(change.change_id);
      publishState();
    },

    /** Discarding the creation of a document also discards its later changes. */
    discardRefusedChanges(): Promise<Result> {
      const refusedChanges = selectChanges(refusedChangeIds);
      refusedChanges.forEach(view.removeChange);
      const removedKeys = new Set(refusedChanges.filter((change) => !view.isReadable(change)).map(getDocumentKey));
      const orphanedChanges = view.listChanges().filter((change) => removedKeys.has(getDocumentKey(change)));
      orphanedChanges.forEach(view.removeChange);
      publishState();
      return runWrite(() => queueStorage.removeChanges([...refusedChanges, ...orphanedChanges]));
    },

    async listQuarantined(collection: CollectionName): Promise<DocumentAddress[]> {
      await mirrorWrites;
      return mirrorStorage.listQuarantined(collection);
    },

    replaceQuarantined: (addresses: DocumentAddress[], entries: DocumentEntry[]) =>
      receiveDocuments(entries, () => mirrorStorage.removeQuarantined(addresses)),

    /** Accepts no further mirror writes and resolves when the running writes have ended. */
    async close(): Promise<void> {
      isClosed = true;
      await Promise.all([mirrorWrites, saveChanges([])]);
    },
  };
}
