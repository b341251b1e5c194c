import { createApplication } from '@application/application';
import type { Workspace } from '@application/workspace';
import type { FailureCode } from '@core/failure';
import type { AppServices } from '@domain/app-services';
import { identifyFood } from '@domain/foods/identify-food';
import { formatAmount } from '@domain/ingredients/format-amount';
import type { Amount } from '@domain/ingredients/ingredient';
import type { ShoppingRow } from '@domain/shopping/shopping-row';

import { createFakeAuth, createFakeDirectory, type ProfileStore } from './fake-accounts';
import { createFakeClock } from './fake-clock';
import { createFakeNetwork, type NetworkMode } from './fake-network';
import type { MemoryServer } from './memory-server';
import { createMemoryStorage, openStorageHandle, type MemoryStorage } from './memory-storage';
import { connectToServer, type ServerConnection } from './server-connection';
import { STUB_SERVICES } from './stub-services';

export interface SimulatedBackend {
  server: MemoryServer;
  profiles: ProfileStore;
  createId(): string;
}

export interface DeviceOptions {
  /** Passing another device's storage gives a second browser tab. */
  storage?: MemoryStorage;
  clockSkewMs?: number;
  networkMode?: NetworkMode;
  /** Replaces the doubles and stubs of the same name. */
  services?: Partial<AppServices>;
}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** Advances Jest's fake timers. Without `durationMs`, it runs all work that needs no time to pass. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Gives, for example, "3 onions" for an open row and "[x] 1 l milk" for a checked one. */
function formatRow(row: ShoppingRow): string {
  return [row.isChecked ? '[x]' : '', formatAmount(row, 'en'), row.label.toLowerCase()].filter(Boolean).join(' ');
}

/** Runs the real application layer on doubles, signed in as `userId`. It needs Jest's fake timers. */
export async function startSimulatedDevice(backend: SimulatedBackend, userId: string, options: DeviceOptions = {}) {
  const { storage = createMemoryStorage(), clockSkewMs, networkMode = 'online' } = options;
  const network = createFakeNetwork();
  const clock = createFakeClock(clockSkewMs);
  const auth = createFakeAuth(userId, network);
  const failureCodes: FailureCode[] = [];
  let serverConnection: ServerConnection | undefined;

  function launchProcess() {
    const storageHandle = openStorageHandle(storage);
    const application = createApplication({
      ...STUB_SERVICES,
      auth,
      directory: createFakeDirectory(backend.profiles, network),
      storage: storageHandle,
      connectivity: network.connectivity,
      deviceClock: clock,
      deviceLocale: 'en',
      createId: backend.createId,
      openRemoteDatabase: (scope) => (serverConnection = connectToServer(backend.server, network, scope)),
      ...options.services,
    });
    application.backgroundFailures.subscribe(({ latest }) => latest && failureCodes.push(latest.code));
    void application.start();
    return { application, storageHandle };
  }

  network.setMode(networkMode);
  let appProcess = launchProcess();
  await advanceTime();

  const getSession = () => appProcess.application.session.store.getState();
  const getRows = () => getWorkspace().listView.store.getState().rows;

  function getWorkspace(): Workspace {
    const session = getSession();
    if (session.status !== 'ready') throw new Error(`The session of ${userId} has the status ${session.status}`);
    return session.workspace;
  }

  function getRow(name: string): ShoppingRow {
    const row = getRows().find((candidate) => identifyFood(candidate.name).key === identifyFood(name).key);
    if (!row) throw new Error(`The list of ${userId} has no row for ${name}`);
    return row;
  }

  return {
    userId,
    storage,
    network,
    clock,
    auth,
    /** Every failure that the app has shown. */
    failureCodes,
    getSession,
    getRows,
    getRow,
    get application() {
      return appProcess.application;
    },
    get workspace() {
      return getWorkspace();
    },
    get serverConnection(): ServerConnection {
      if (!serverConnection) throw new Error(`${userId} has not opened a household`);
      return serverConnection;
    },
    /** Returns the address of the row's first share. */
    getShareAddress: (name: string) => ({
      collection: 'shopping_shares' as const,
      id: String(getRow(name).shares[0]?.id),
    }),
    formatRows: () => getRows().map(formatRow),
    getPendingCount: () => getWorkspace().sync.data.getState().pendingCount,

    async setNetworkMode(mode: NetworkMode): Promise<void> {
      network.setMode(mode);
      await advanceTime();
    },

    async addItems(...lines: string[]): Promise<void> {
      getWorkspace().listActions.addTypedItems(lines.join('\n'));
      await advanceTime();
    },

    async tapRows(...names: string[]): Promise<void> {
      for (const name of names) getWorkspace().listActions.toggleRow(getRow(name));
      await advanceTime();
    },

    /** Sets the amount of each share of the row. */
    async setRowAmount(name: string, amount: Amount): Promise<void> {
      for (const { id } of getRow(name).shares) getWorkspace().listActions.setShareAmount(id, amount);
      await advanceTime();
    },

    async clearCheckedRows(): Promise<void> {
      getWorkspace().listActions.clearCheckedRows();
      await advanceTime();
    },

    /** Kills the process, so that no further write reaches the storage, and launches a new one. */
    async restartApp(): Promise<void> {
      appProcess.storageHandle.closeHandle();
      const session = getSession();
      if (session.status === 'ready') void session.workspace.close();
      appProcess = launchProcess();
      await advanceTime();
    },
  };
}
