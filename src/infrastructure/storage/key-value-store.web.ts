import { createStore, delMany, getMany, promisifyRequest, setMany } from 'idb-keyval';

import type { KeyValueStore } from '@domain/device/key-value-store';

/** AsyncStorage would use localStorage in a browser, which holds about half of a full collection. */
export function createKeyValueStore(): KeyValueStore {
  const runInStore = createStore('korbello', 'entries');

  return {
    listKeys: (prefix) =>
      runInStore('readonly', async (store) => {
        const keys = await promisifyRequest(store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)));
        return keys.map(String);
      }),
    readValues: async (keys) => (await getMany<string | undefined>(keys, runInStore)).map((value) => value ?? null),
    writeEntries: (entries) => setMany(entries, runInStore),
    removeKeys: (keys) => delMany(keys, runInStore),
  };
}
