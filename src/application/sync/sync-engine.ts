import { createStore } from 'zustand/vanilla';

import { applyTimeout } from '@core/async';
import type { Failure } from '@core/failure';
import { unwrapResult } from '@core/result';
import type { Connectivity } from '@domain/device/device-ports';
import { COLLECTION_NAMES, type DocumentEdit } from '@domain/sync/collections';
import type { RemoteDatabase } from '@domain/sync/remote-database';

import { createLocalReplica, type ReplicaDependencies } from './local-replica';
import { pullCollection } from './pull-collection';
import { pushNextGroup } from './push-queue';
import type { QueuedChange } from './queue-storage';
import { toReadFailure } from '../storage/json-storage';

const HANDSHAKE_TIMEOUT_MS = 8000;
const PULL_TIMEOUT_MS = 15_000;
const MAX_PULL_TIMEOUT_MS = 120_000;
const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 4000;

export interface ConnectionState {
  /** `unreachable` covers both a device without a network and a network that delivers nothing. */
  status: 'connecting' | 'connected' | 'unreachable';
  /** Changes that the server refused. They stay queued and are tried again on each new connection. */
  refusedChanges: readonly QueuedChange[];
  isStorageLoaded: boolean;
  /** Set when device storage could not be read. */
  loadFailure: Failure | null;
}

export interface SyncDependencies extends ReplicaDependencies {
  remote: RemoteDatabase;
  connectivity: Connectivity;
}

export type SyncEngine = ReturnType<typeof startSyncEngine>;

/** Loads the household's local replica and keeps it in sync with the server until `stop` is called. */
export function startSyncEngine(dependencies: SyncDependencies) {
  const { remote, connectivity, deviceClock } = dependencies;
  const replica = createLocalReplica(dependencies);
  const connection = createStore<ConnectionState>(() => ({
    status: 'connecting',
    refusedChanges: [],
    isStorageLoaded: false,
    loadFailure: null,
  }));

  /** Identifies the current connection attempt. Callbacks of earlier attempts are ignored. */
  let attemptNumber = 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pullController = new AbortController();
  /** The attempt whose handshake succeeded and that may therefore push. */
  let readyAttemptNumber: number | null = null;
  let pushingAttemptNumber: number | null = null;
  let isStopped = false;

  const metadataLoad = replica.loadMetadata();
  let lastLoad = metadataLoad;
  const collectionLoads = COLLECTION_NAMES.map((collection) => {
    lastLoad = lastLoad.then(() => replica.loadCollection(collection));
    return { collection, load: lastLoad };
  });
  lastLoad.then(
    () => connection.setState({ isStorageLoaded: true }),
    (error: unknown) => connection.setState({ loadFailure: toReadFailure(error) }),
  );

  function scheduleReconnect(failedAttemptNumber: number): void {
    if (failedAttemptNumber !== attemptNumber) return;
    attemptNumber += 1;
    connection.setState({ status: 'unreachable' });
    retryTimer = setTimeout(reconnect, Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
  }

  function listDeliverableChanges(): QueuedChange[] {
    const refusedIds = new Set(connection.getState().refusedChanges.map((change) => change.change_id));
    return replica.listChanges().filter((change) => !refusedIds.has(change.change_id));
  }

  function recordRefusal(change: QueuedChange): void {
    connection.setState(({ refusedChanges }) => ({
      refusedChanges: [...refusedChanges.filter((other) => other.change_id !== change.change_id), change],
    }));
  }

  async function pushQueue(): Promise<void> {
    const attempt = attemptNumber;
    if (readyAttemptNumber !== attempt || pushingAttemptNumber === attempt) return;
    pushingAttemptNumber = attempt;
    try {
      while (attempt === attemptNumber && listDeliverableChanges().length > 0) {
        // Stamps made after the wall clock was set are unverified until the next handshake.
        if (!replica.isClockCalibrated()) return reconnect();
        await pushNextGroup(listDeliverableChanges(), { replica, remote, onRefused: recordRefusal });
      }
    } catch {
      scheduleReconnect(attempt);
    } finally {
      if (pushingAttemptNumber === attempt) pushingAttemptNumber = null;
    }
  }

  async function pullCollections(attempt: number, serverTime: number): Promise<void> {
    // The previous subscriptions run until now: on a weak signal they may deliver although requests fail.
    pullController.abort();
    pullController = new AbortController();
    const context = {
      replica,
      remote,
      serverTime,
      // The timeout grows with each failure, so that a large backlog gets through a slow connection in the end.
      timeoutMs: Math.min(PULL_TIMEOUT_MS * 2 ** failureCount, MAX_PULL_TIMEOUT_MS),
      signal: pullController.signal,
      onSubscriptionError: () => scheduleReconnect(attempt),
    };
    if (attempt > 1) unwrapResult(await applyTimeout(remote.resetChannel(), HANDSHAKE_TIMEOUT_MS));
    await Promise.all(
      collectionLoads.map(({ collection, load }) => load.then(() => pullCollection(collection, context))),
    );
  }

  async function runAttempt(attempt: number): Promise<void> {
    await metadataLoad;
    const requestTime = deviceClock.getMonotonicTime();
    const serverTime = unwrapResult(await applyTimeout(remote.fetchServerTime(), HANDSHAKE_TIMEOUT_MS));
    await replica.loadQueue();
    if (attempt !== attemptNumber) return;
    await replica.calibrateClock(serverTime, deviceClock.getMonotonicTime() - requestTime);
    if (attempt !== attemptNumber) return;

    readyAttemptNumber = attempt;
    connection.setState({ status: 'connected', refusedChanges: [] });
    await Promise.all([pushQueue(), pullCollections(attempt, serverTime)]);
    if (attempt === attemptNumber) failureCount = 0;
  }

  function reconnect(): void {
    clearTimeout(retryTimer);
    attemptNumber += 1;
    if (isStopped) return;
    if (!connectivity.isOnline()) return connection.setState({ status: 'unreachable' });

    const attempt = attemptNumber;
    runAttempt(attempt).catch(() => scheduleReconnect(attempt));
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    failureCount = 0;
    reconnect();
  });
  reconnect();

  return {
    data: replica.store,
    connection,
    reconnect,
    getDocument: replica.getDocument,
    isDeleted: replica.isDeleted,
    getRecords: () => replica.store.getState().records,

    /** The edits are visible in `data` when this returns. The promise tells whether they were stored. */
    applyEdits(edits: readonly DocumentEdit[]) {
      const result = replica.applyEdits(edits);
      void pushQueue();
      return result;
    },

    discardRefusedChanges() {
      const { refusedChanges } = connection.getState();
      connection.setState({ refusedChanges: [] });
      return replica.discardChanges([...refusedChanges]);
    },

    stop(): Promise<void> {
      isStopped = true;
      attemptNumber += 1;
      clearTimeout(retryTimer);
      unsubscribeFromConnectivity();
      pullController.abort();
      return replica.close();
    },
  };
}
