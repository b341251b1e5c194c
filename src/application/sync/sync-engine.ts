import { createStore } from 'zustand/vanilla';

import { applyTimeout } from '@core/async';
import type { Failure } from '@core/failure';
import { unwrapResult } from '@core/result';
import type { Connectivity } from '@domain/device/device-ports';
import { COLLECTION_STAGES, type DocumentEdit } from '@domain/sync/collections';
import type { RemoteDatabase } from '@domain/sync/remote-database';

import { createLocalReplica, type ReplicaDependencies } from './local-replica';
import { probeServer } from './probe-server';
import { pullCollection } from './pull-collection';
import { createQueuePusher } from './push-queue';
import { toReadFailure } from '../storage/json-storage';

const PULL_TIMEOUT_MS = 15_000;
const RETRY_DELAY_MS = 250;
const MAX_BACKOFF_FACTOR = 16;

export interface ConnectionState {
  /** `unreachable` covers both a device without a network and a network that delivers nothing. */
  status: 'connecting' | 'connected' | 'unreachable';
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
    isStorageLoaded: false,
    loadFailure: null,
  }));
  const reportUnreachable = () => connection.setState({ status: 'unreachable' });

  /** Belongs to the current connection attempt. */
  let attemptController = new AbortController();
  /** Subscriptions outlive their attempt, because on a weak signal they may deliver although requests fail. */
  let pullController = new AbortController();
  /** Doubles with each failed attempt. It scales the timeouts too, so that a slow connection succeeds in the end. */
  let backoffFactor = 1;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let startPush: (() => Promise<void>) | undefined;
  let isStopped = false;

  const metadataLoad = replica.loadMetadata();
  let lastLoad = metadataLoad;
  const stages = COLLECTION_STAGES.map((collections) => {
    lastLoad = lastLoad.then(() => replica.loadCollections(collections));
    return { collections, load: lastLoad };
  });
  lastLoad.then(
    () => connection.setState({ isStorageLoaded: true }),
    (error: unknown) => connection.setState({ loadFailure: toReadFailure(error) }),
  );

  function scheduleReconnect(failedAttemptSignal: AbortSignal): void {
    if (failedAttemptSignal.aborted) return;
    attemptController.abort();
    reportUnreachable();
    retryTimer = setTimeout(reconnect, RETRY_DELAY_MS * backoffFactor);
    backoffFactor = Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
  }

  async function pullCollections(serverTime: number, resetsChannel: boolean, onSubscriptionError: () => void) {
    pullController.abort();
    pullController = new AbortController();
    const timeoutMs = PULL_TIMEOUT_MS * backoffFactor;
    const context = { replica, remote, serverTime, timeoutMs, signal: pullController.signal, onSubscriptionError };

    if (resetsChannel) unwrapResult(await applyTimeout(remote.resetChannel(), timeoutMs));
    for (const { collections, load } of stages) {
      await load;
      await Promise.all(collections.map((collection) => pullCollection(collection, context)));
    }
  }

  async function runAttempt(signal: AbortSignal): Promise<void> {
    await metadataLoad;
    const sample = await probeServer({ remote, deviceClock, signal, onUnreachable: reportUnreachable });
    if (!sample) return;
    await replica.prepareQueue(sample);
    if (signal.aborted) return;

    const resetsChannel = connection.getState().status !== 'connecting';
    const failAttempt = () => scheduleReconnect(signal);
    const pushQueue = createQueuePusher({ replica, remote, signal, timeoutFactor: backoffFactor });
    startPush = () => pushQueue().catch(failAttempt);
    connection.setState({ status: 'connected' });

    await Promise.all([startPush(), pullCollections(sample.serverTime, resetsChannel, failAttempt)]);
    if (!signal.aborted) backoffFactor = 1;
  }

  function reconnect(): void {
    clearTimeout(retryTimer);
    attemptController.abort();
    if (isStopped) return;
    if (!connectivity.isOnline()) return reportUnreachable();

    attemptController = new AbortController();
    const { signal } = attemptController;
    runAttempt(signal).catch(() => scheduleReconnect(signal));
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    backoffFactor = 1;
    // A browser tab that returns to the foreground shows what the other tabs queued, also while offline.
    void replica.refreshQueue();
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
    discardRefusedChanges: replica.discardRefusedChanges,

    /** The edits are visible in `data` when this returns. The promise tells whether they were stored. */
    async applyEdits(edits: readonly DocumentEdit[]) {
      const result = await replica.applyEdits(edits);
      void startPush?.();
      return result;
    },

    stop(): Promise<void> {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromConnectivity();
      attemptController.abort();
      pullController.abort();
      return replica.close();
    },
  };
}
