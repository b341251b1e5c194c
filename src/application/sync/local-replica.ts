import { createStore } from 'zustand/vanilla';

import type { Failure } from '@core/failure';
import { captureResult, createFailure, type Result } from '@core/result';
import type { DeviceClock } from '@domain/device/device-ports';
import type { KeyValueStore } from '@domain/device/key-value-store';
import {
  COLLECTION_NAMES,
  decodeRecord,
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
import { createQueueStorage, type QueuedChange } from './queue-storage';
import { CLOCK_TOLERANCE_MS, createServerClock } from './server-clock';
import { toWriteFailure } from '../storage/json-storage';

const DEVICE_ID_LENGTH = 12;

export interface ReplicaState {
  records: RecordMaps;
  /** The collections that have been read from storage and have been fetched in full at least once. */
  completeCollections: readonly CollectionName[];
  pendingCount: number;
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
  let mirrorWrites = Promise.resolve();
  let hasMirrorWriteFailed = false;
  let isClosed = false;

  const computeState = (): ReplicaState => ({
    records: view.getRecords(),
    completeCollections: [...loadedCollections].filter((collection) => cursors.get(collection) !== undefined),
    pendingCount: view.listChanges().length,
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

  function stampChange(changeId: string, { collection, id }: DocumentAddress, fields: Fields): QueuedChange {
    const updatedAt = Math.max(clock.getTime(), getNewestStampTime(view.getDocument({ collection, id })) + 1);
    const document = stampFields(fields, { updated_at: updatedAt, device_id: deviceId });
    return { change_id: changeId, collection, id, document };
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
      if (!document || !(view.hasRecord(address) || view.isDeleted(address))) corruptAddresses.push(address);
    }
    if (expiredAddresses.length > 0) void enqueueMirrorWrite(() => mirrorStorage.removeDocuments(expiredAddresses));
    if (corruptAddresses.length > 0) void enqueueMirrorWrite(() => mirrorStorage.quarantineDocuments(corruptAddresses));
  }

  /** Also picks up the changes that another browser tab queued. */
  async function loadQueue(): Promise<void> {
    const { changes, corruptCount } = await queueStorage.loadChanges();
    changes.forEach(view.addChange);
    if (corruptCount > 0) reportFailure({ code: 'storage_read_failed', detail: `${corruptCount} corrupt changes` });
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
    loadQueue,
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
      if (clockState) clock.restoreState(clockState);
    },

    async loadCollection(collection: CollectionName): Promise<void> {
      await mirrorStorage.loadCollection(collection, restoreDocuments);
      loadedCollections.add(collection);
      publishState();
    },

    /**
     * Shows `edits` at once and queues them. Invalid edits change nothing. When storage fails, that is reported and
     * the changes stay in memory, from where they can still be delivered.
     */
    async applyEdits(edits: readonly DocumentEdit[]): Promise<Result> {
      const changes = edits.map((edit) => stampChange(createId(), edit, edit.fields));
      if (!changes.every(isValidChange)) {
        reportFailure({ code: 'invalid_input' });
        return createFailure('invalid_input', 'An edit does not match the schema of its collection');
      }
      changes.forEach(view.addChange);
      const saved = runWrite(() => queueStorage.saveChanges(changes));
      publishState();
      return saved;
    },

    /** Corrects the clock, and restamps the queued changes that turn out to lie in the future. */
    async calibrateClock(serverTime: number, roundTripMs: number): Promise<void> {
      clock.calibrateOffset(serverTime, roundTripMs);
      const latestPlausibleTime = clock.getTime() + CLOCK_TOLERANCE_MS;
      const futureChanges = view
        .listChanges()
        .filter(({ document }) => getNewestStampTime(document) > latestPlausibleTime);

      futureChanges.forEach(view.removeChange);
      const clampedChanges = futureChanges.map((change) => {
        const clampedChange = stampChange(change.change_id, change, change.document.fields);
        view.addChange(clampedChange);
        return clampedChange;
      });
      publishState();
      await runWrite(() => queueStorage.saveChanges(clampedChanges));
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

    discardChanges(changes: QueuedChange[]): Promise<Result> {
      changes.forEach(view.removeChange);
      publishState();
      return runWrite(() => queueStorage.removeChanges(changes));
    },

    async listQuarantined(collection: CollectionName): Promise<DocumentAddress[]> {
      await mirrorWrites;
      return mirrorStorage.listQuarantined(collection);
    },

    replaceQuarantined: (addresses: DocumentAddress[], entries: DocumentEntry[]) =>
      receiveDocuments(entries, () => mirrorStorage.removeQuarantined(addresses)),

    /** Accepts no further mirror writes and resolves when the running ones have ended. */
    close(): Promise<void> {
      isClosed = true;
      return mirrorWrites;
    },
  };
}
