import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileCache } from '@domain/media/image-ports';

export function createFileCache(name: string): FileCache {
  const store = createStore(`korbello-${name}`, 'files');
  const objectUrls = new Map<string, string>();

  return {
    async getUri(path) {
      if (!objectUrls.has(path)) {
        const blob = await get<Blob>(path, store);
        if (blob) objectUrls.set(path, URL.createObjectURL(blob));
      }
      return objectUrls.get(path) ?? null;
    },
    async readFile(path) {
      const blob = await get<Blob>(path, store);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },
    writeFile: (path, bytes) => set(path, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), store),
    removeFile(path) {
      URL.revokeObjectURL(objectUrls.get(path) ?? '');
      objectUrls.delete(path);
      return del(path, store);
    },
    listPaths: () => keys<string>(store),
  };
}
