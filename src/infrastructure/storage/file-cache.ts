import { Directory, File, Paths } from 'expo-file-system';

import type { FileCache } from '@domain/media/image-ports';

/** Stands for "/" in file names. A media path never contains it. */
const SEPARATOR = '.';

/** Uses the document directory: the system may empty the cache directory, and a photo taken offline has no other copy. */
export function createFileCache(name: string): FileCache {
  const directory = new Directory(Paths.document, name);
  const getFile = (path: string) => new File(directory, path.replaceAll('/', SEPARATOR));

  return {
    async getUri(path) {
      const file = getFile(path);
      return file.exists ? file.uri : null;
    },
    async readFile(path) {
      const file = getFile(path);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(path, bytes) {
      directory.create({ idempotent: true });
      // `write` is not atomic. A file truncated by a full disk would otherwise count as cached from then on.
      const partialFile = new File(Paths.cache, `${name}.partial`);
      partialFile.write(bytes);
      partialFile.moveSync(getFile(path), { overwrite: true });
    },
    async removeFile(path) {
      const file = getFile(path);
      if (file.exists) file.delete();
    },
    async listPaths() {
      return directory.exists ? directory.list().map((file) => file.name.replaceAll(SEPARATOR, '/')) : [];
    },
  };
}
