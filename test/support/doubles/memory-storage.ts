import type { KeyValueStore, StoredEntry } from '@domain/device/key-value-store';

export interface MemoryStorage extends KeyValueStore {
  entries: Map<string, string>;
  /** While the storage is full, writes reject. Reads and removals succeed. */
  setFull(isFull: boolean): void;
}

export function createMemoryStorage(initialEntries: Iterable<StoredEntry> = []): MemoryStorage {
  const entries = new Map(initialEntries);
  let isStorageFull = false;

  return {
    entries,
    setFull(isFull) {
      isStorageFull = isFull;
    },
    listKeys: async (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix)).sort(),
    readValues: async (keys) => keys.map((key) => entries.get(key) ?? null),
    async writeEntries(newEntries) {
      if (isStorageFull && newEntries.length > 0) throw new Error('QuotaExceededError');
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async removeKeys(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
}

/** One process's access to `storage`. After `closeHandle`, operations have no effect and never settle. */
export function openStorageHandle(storage: KeyValueStore): KeyValueStore & { closeHandle(): void } {
  let isClosed = false;
  const runIfOpen = <T>(operation: () => Promise<T>) => (isClosed ? new Promise<T>(() => {}) : operation());

  return {
    listKeys: (prefix) => runIfOpen(() => storage.listKeys(prefix)),
    readValues: (keys) => runIfOpen(() => storage.readValues(keys)),
    writeEntries: (entries) => runIfOpen(() => storage.writeEntries(entries)),
    removeKeys: (keys) => runIfOpen(() => storage.removeKeys(keys)),
    closeHandle() {
      isClosed = true;
    },
  };
}
