import AsyncStorage from '@react-native-async-storage/async-storage';

import { splitIntoChunks } from '@core/collections';
import type { KeyValueStore } from '@domain/device/key-value-store';

/** `multiGet` takes time quadratic in the number of keys that wait for a flush. */
const READ_BATCH_SIZE = 200;

async function readBatch(keys: string[]): Promise<(string | null)[]> {
  const pendingEntries = AsyncStorage.multiGet(keys);
  // `multiGet` defers its native call, so without the flush a later write would overtake this read.
  AsyncStorage.flushGetRequests();
  return (await pendingEntries).map(([, value]) => value ?? null);
}

/** AsyncStorage runs its native calls on one serial queue on both platforms, which gives the port's call order. */
export function createKeyValueStore(): KeyValueStore {
  return {
    listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
    readValues: async (keys) => (await Promise.all(splitIntoChunks(keys, READ_BATCH_SIZE).map(readBatch))).flat(),

    // AsyncStorage rejects an empty list in each of the following calls.
    async writeEntries(entries) {
      if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },
    async removeKeys(keys) {
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
  };
}
