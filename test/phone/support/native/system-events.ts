import { AppState, DeviceEventEmitter, Linking, type AppStateStatus } from 'react-native';

const EVENT_NAMES = { appState: 'appState.change', url: 'url', network: 'netInfo.networkStatusDidChange' };

type NetworkType = 'wifi' | 'cellular' | 'none';

let networkType: NetworkType = 'wifi';

function getNetworkState() {
  return { type: networkType, isConnected: networkType !== 'none', details: {} };
}

/** The native module below NetInfo's JavaScript. Like the one on iOS, it does not report reachability. */
export const netInfoModule = {
  getCurrentState: async () => getNetworkState(),
  configure() {},
  addListener() {},
  removeListeners() {},
};

export function setNetworkType(type: NetworkType): void {
  networkType = type;
  DeviceEventEmitter.emit(EVENT_NAMES.network, getNetworkState());
}

export function emitAppState(appState: AppStateStatus): void {
  DeviceEventEmitter.emit(EVENT_NAMES.appState, appState);
}

export function emitUrl(url: string): void {
  DeviceEventEmitter.emit(EVENT_NAMES.url, { url });
}

/** React Native's preset replaces `AppState` and `Linking` with mocks that never call their listeners. */
export function connectSystemEvents(): void {
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener));
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
}

export function removeSystemListeners(): void {
  for (const eventName of Object.values(EVENT_NAMES)) DeviceEventEmitter.removeAllListeners(eventName);
}
