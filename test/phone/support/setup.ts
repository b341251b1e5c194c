/** Installs the fake native modules. The libraries' JavaScript and the app's adapters run on top of them. */
import { Paths } from 'expo-file-system';
import { NativeModules, UIManager } from 'react-native';

import { asyncStorageModule, resetAsyncStorage } from './native/async-storage';
import { imageManipulatorModule } from './native/image-manipulator';
import { linkingModule, resetIncomingLinks, sharingModule } from './native/incoming-links';
import { connectSystemEvents, netInfoModule, removeSystemListeners, setNetworkType } from './native/system-events';

Object.defineProperties(NativeModules, {
  RNCAsyncStorage: { value: asyncStorageModule },
  RNCNetInfo: { value: netInfoModule },
});
// react-native-screens looks up its view manager to test that it is linked.
jest.mocked(UIManager.getViewManagerConfig).mockReturnValue({ Commands: {} });

jest.doMock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.doMock('expo-image-manipulator', () => imageManipulatorModule);
jest.doMock('expo-sharing', () => sharingModule);
jest.doMock('expo-linking', () => ({
  ...jest.requireActual<object>('expo-linking'),
  ...linkingModule,
  // The original reads the scheme from the manifest of a native build.
  createURL: (path: string) => `korbello://${path}`,
}));
jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  globalThis.fetch = jest.fn(() => Promise.reject(new Error('Phone tests have no network')));
  connectSystemEvents();
  setNetworkType('wifi');
});

afterEach(() => {
  removeSystemListeners();
  resetAsyncStorage();
  resetIncomingLinks();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
  jest.clearAllTimers();
  jest.clearAllMocks();
});
