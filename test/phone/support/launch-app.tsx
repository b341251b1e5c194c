import { act, render, screen } from '@testing-library/react-native';

import type { CollectionName } from '@domain/sync/collections';
import { createDeviceServices } from '@infrastructure/device/device-services';
import { createApp } from '@presentation/bootstrap/create-app';

import { createFakeBackend, HOUSEHOLD_ID, HOUSEHOLD_NAME, type AccountState, type FakeBackend } from './fake-backend';
import { removeSystemListeners, setNetworkType } from './native/system-events';
import { createFakeNetwork } from '../../support/doubles/fake-network';
import { openStorageHandle } from '../../support/doubles/memory-storage';

/** Covers screen transitions, list batching and the first push, and is shorter than a toast. */
const SETTLE_TIME_MS = 500;

export const SIGNED_OUT: AccountState = { isSignedIn: false, householdName: null };
const SIGNED_IN: AccountState = { isSignedIn: true, householdName: HOUSEHOLD_NAME };

// React Native reports misused props and styles only as warnings.
beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** The native renderer rejects a string outside <Text>. The test renderer and a browser accept it. */
function findRawStrings(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(findRawStrings);
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(findRawStrings);
}

/** Runs `action`, then the timers and promises that follow from it. */
export async function runAndSettle(action: () => void): Promise<void> {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
  expect(findRawStrings(screen.toJSON())).toEqual([]);
}

async function startProcess(backend: FakeBackend, isOnline: boolean) {
  const network = createFakeNetwork();
  network.setMode(isOnline ? 'online' : 'offline');
  const device = createDeviceServices();
  const services = { ...device, ...backend.createServices(network), storage: openStorageHandle(device.storage) };
  const App = createApp(services);

  async function mountApp(): Promise<void> {
    render(<App />);
    await runAndSettle(() => {});
  }

  function endProcess(): void {
    screen.unmount();
    services.storage.closeHandle();
    network.setMode('hanging');
    removeSystemListeners();
  }

  await mountApp();
  return { network, services, mountApp, endProcess };
}

/** Renders the whole app with the real device adapters and a fake backend. */
export async function launchApp(accountState = SIGNED_IN) {
  const backend = createFakeBackend(accountState);
  let appProcess = await startProcess(backend, true);

  return {
    callHandlers: backend.callHandlers,
    getServices: () => appProcess.services,

    listServerFields: (collection: CollectionName) =>
      backend.server
        .listDocuments(HOUSEHOLD_ID)
        .filter((entry) => entry.collection === collection)
        .map((entry) => entry.document.fields),

    setAirplaneMode: (isEnabled: boolean) =>
      runAndSettle(() => {
        appProcess.network.setMode(isEnabled ? 'offline' : 'online');
        setNetworkType(isEnabled ? 'none' : 'wifi');
      }),

    /** Only the device's storage and the backend survive. */
    async restartProcess(): Promise<void> {
      const isOnline = appProcess.network.connectivity.isOnline();
      appProcess.endProcess();
      appProcess = await startProcess(backend, isOnline);
    },

    /** Android does this when it recreates the activity, for example after a change of the font size. */
    async remountRoot(): Promise<void> {
      screen.unmount();
      await appProcess.mountApp();
    },
  };
}
