export type StoredEntry = [key: string, value: string];

/** The device's durable storage. Operations take effect in call order and reject when they fail. */
export interface KeyValueStore {
  listKeys(prefix: string): Promise<string[]>;
  /** Returns one value for each key, in order, with null for an absent key. */
  readValues(keys: string[]): Promise<(string | null)[]>;
  writeEntries(entries: StoredEntry[]): Promise<void>;
  removeKeys(keys: string[]): Promise<void>;
}
