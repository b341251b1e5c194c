import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from '@domain/device/key-value-store';

/** AsyncStorage runs its operations on one serial queue on both platforms, which gives the port's call order. */
export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),

    // The native module rejects an empty list in each of the following calls.
    async readValues(keys) {
      return keys.length > 0 ? (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null) : [];
    },
    async writeEntries(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
