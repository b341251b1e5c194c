import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';

import type { Connectivity } from '@domain/device/device-ports';

export function createConnectivity(): Connectivity {
  const listeners = new Set<() => void>();
  const notifyListeners = () => listeners.forEach((listener) => listener());
  let isOnline = true;
  let networkType: string | undefined;

  // By default NetInfo polls a third-party address. The sync engine tests reachability against our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    const hasChanged = isConnected !== isOnline || (networkType !== undefined && state.type !== networkType);
    isOnline = isConnected;
    networkType = state.type;
    if (hasChanged) notifyListeners();
  });
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void NetInfo.refresh().then(notifyListeners);
  });
  // Where the Network Information API exists, NetInfo ignores these two events and can miss a reconnection.
  if (Platform.OS === 'web') {
    for (const eventName of ['online', 'offline']) window.addEventListener(eventName, () => void NetInfo.refresh());
  }

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
