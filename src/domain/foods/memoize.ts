const MAX_CACHE_SIZE = 5000;

/** Caches the results of `compute`. A full cache is cleared, which bounds its memory without bookkeeping per call. */
export function memoize<T>(compute: (text: string) => T): (text: string) => T {
  const cache = new Map<string, T>();
  return (text) => {
    let result = cache.get(text);
    if (result === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      result = compute(text);
      cache.set(text, result);
    }
    return result;
  };
}
