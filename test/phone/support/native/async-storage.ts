type Callback<Value = undefined> = (errors: { message: string }[] | null, value?: Value) => void;

const storedValues = new Map<string, string>();

/** The native module below AsyncStorage's JavaScript. Calls take effect in order, as on its serial queue. */
export const asyncStorageModule = {
  getAllKeys: (callback: Callback<string[]>) => callback(null, [...storedValues.keys()]),

  /** Android returns the rows in the order of its index, not in the order of `keys`. */
  multiGet(keys: string[], callback: Callback<[string, string | null][]>) {
    const sortedKeys = [...keys].sort();
    callback(
      null,
      sortedKeys.map((key) => [key, storedValues.get(key) ?? null]),
    );
  },

  multiSet(entries: [string, string][], callback: Callback) {
    for (const [key, value] of entries) storedValues.set(key, value);
    callback(null);
  },

  multiRemove(keys: string[], callback: Callback) {
    for (const key of keys) storedValues.delete(key);
    callback(null);
  },
};

export function resetAsyncStorage(): void {
  storedValues.clear();
}
