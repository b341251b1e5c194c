import type { FileCache } from '@domain/media/image-ports';

export function createMemoryFileCache(): FileCache {
  const files = new Map<string, Uint8Array>();
  return {
    getUri: async (path) => (files.has(path) ? `memory:${path}` : null),
    readFile: async (path) => files.get(path) ?? null,
    writeFile: async (path, bytes) => void files.set(path, bytes),
    removeFile: async (path) => void files.delete(path),
    listPaths: async () => [...files.keys()],
  };
}
