import { File } from 'expo-file-system';

import type { StoredEntry } from '@domain/device/key-value-store';
import { createFileCache } from '@infrastructure/storage/file-cache';
import { createKeyValueStore } from '@infrastructure/storage/key-value-store';

import { asyncStorageModule } from '../support/native/async-storage';

describe('key-value store', () => {
  const storage = createKeyValueStore();

  test('returns the values of 2,000 keys in the requested order', async () => {
    const entries = Array.from({ length: 2000 }, (_, index): StoredEntry => [`recipe/${index}`, `value ${index}`]);
    await storage.writeEntries(entries);

    const values = await storage.readValues(entries.map(([key]) => key));

    expect(values).toEqual(entries.map(([, value]) => value));
  });

  test('returns null for a removed key', async () => {
    await storage.writeEntries([['key', 'value']]);

    await storage.removeKeys(['key']);

    expect(await storage.readValues(['key'])).toEqual([null]);
  });

  test('a read does not see a write that was called after it', async () => {
    await storage.writeEntries([['key', 'old']]);

    const pendingValues = storage.readValues(['key']);
    await storage.writeEntries([['key', 'new']]);
    jest.runAllTimers();

    expect(await pendingValues).toEqual(['old']);
  });

  test('lists only the keys with the prefix', async () => {
    await storage.writeEntries([['queue/1', 'change']]);
    await storage.writeEntries([['mirror/1', 'document']]);

    expect(await storage.listKeys('queue/')).toEqual(['queue/1']);
  });

  test('accepts empty lists', async () => {
    const results = await Promise.all([storage.readValues([]), storage.writeEntries([]), storage.removeKeys([])]);

    expect(results).toEqual([[], undefined, undefined]);
  });

  test('rejects a write that the native module fails', async () => {
    jest
      .spyOn(asyncStorageModule, 'multiSet')
      .mockImplementationOnce((_entries, callback) => callback([{ message: 'disk is full' }]));

    await expect(storage.writeEntries([['key', 'value']])).rejects.toMatchObject([{ message: 'disk is full' }]);
  });
});

describe('file cache', () => {
  const PHOTO_PATH = 'households/home/media/photo-1';
  const PHOTO_BYTES = Uint8Array.of(1, 2, 3);
  const fileCache = createFileCache('photos');

  test('reads back a written file', async () => {
    await fileCache.writeFile(PHOTO_PATH, PHOTO_BYTES);

    expect(await fileCache.readFile(PHOTO_PATH)).toEqual(PHOTO_BYTES);
  });

  test('replaces an existing file', async () => {
    await fileCache.writeFile(PHOTO_PATH, Uint8Array.of(9));

    await fileCache.writeFile(PHOTO_PATH, PHOTO_BYTES);

    expect(await fileCache.readFile(PHOTO_PATH)).toEqual(PHOTO_BYTES);
  });

  test('lists files by their media path', async () => {
    await fileCache.writeFile(PHOTO_PATH, PHOTO_BYTES);

    expect(await fileCache.listPaths()).toEqual([PHOTO_PATH]);
  });

  test('lists nothing before its directory exists', async () => {
    expect(await fileCache.listPaths()).toEqual([]);
  });

  test('removing a file can be repeated', async () => {
    await fileCache.writeFile(PHOTO_PATH, PHOTO_BYTES);

    await fileCache.removeFile(PHOTO_PATH);
    await fileCache.removeFile(PHOTO_PATH);

    expect(await fileCache.getUri(PHOTO_PATH)).toBeNull();
  });

  test('does not serve the file of an interrupted write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (this: File) {
      this.create();
      throw new Error('No space left on device');
    });

    await expect(fileCache.writeFile(PHOTO_PATH, PHOTO_BYTES)).rejects.toThrow('No space');

    expect(await fileCache.getUri(PHOTO_PATH)).toBeNull();
  });
});
