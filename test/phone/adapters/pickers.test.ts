import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { unwrapResult } from '@core/result';
import { filePicker } from '@infrastructure/device/file-picker';
import { imageSource } from '@infrastructure/device/image-source';

import { decodeImageSizes, retainedObjects, writeImageFile } from '../support/native/image-manipulator';
import { setCameraPermission, setPickedPhotoCount } from '../support/native/image-picker';

const listCachedUris = () => Paths.cache.list().map((file) => file.uri);

describe('picking images', () => {
  test('the camera fails with camera_denied without its permission', async () => {
    setCameraPermission(false);

    expect(await imageSource.pickImages('camera', 1)).toMatchObject({ failure: { code: 'camera_denied' } });
  });

  test('the library returns its URIs without asking for a permission', async () => {
    const expectedUris = setPickedPhotoCount(3);

    expect(unwrapResult(await imageSource.pickImages('library', 10))).toEqual(expectedUris);
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test('the library is limited to maxCount', async () => {
    setPickedPhotoCount(1);

    await imageSource.pickImages('library', 7);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ selectionLimit: 7 }));
  });

  test('closing the picker fails with cancelled', async () => {
    setPickedPhotoCount(0);

    expect(await imageSource.pickImages('library', 1)).toMatchObject({ failure: { code: 'cancelled' } });
  });
});

describe('compressing an image', () => {
  async function compressAndListSizes(width: number, height: number, maxEdgePx: number) {
    const { uri } = writeImageFile({ width, height });
    return decodeImageSizes(unwrapResult(await imageSource.compressImage(uri, maxEdgePx)));
  }

  test.each([
    { width: 4000, height: 3000, expected: { width: 1600, height: 1200 } },
    { width: 3000, height: 4000, expected: { width: 1200, height: 1600 } },
    { width: 800, height: 600, expected: { width: 800, height: 600 } },
  ])('$width × $height becomes $expected', async ({ width, height, expected }) => {
    expect((await compressAndListSizes(width, height, 1600)).at(-1)).toEqual(expected);
  });

  test('only Android shrinks in steps of at most one half', async () => {
    const sizes = await compressAndListSizes(4000, 3000, 480);

    const expectedWidths = Platform.select({ android: [4000, 3840, 1920, 960, 480], ios: [4000, 480] });
    expect(sizes.map((size) => size.width)).toEqual(expectedWidths);
  });

  test('leaves no temporary file', async () => {
    const { uri } = writeImageFile({ width: 4000, height: 3000 });

    await imageSource.compressImage(uri, 1600);

    expect(listCachedUris()).toEqual([uri]);
  });

  test('releases its native objects', async () => {
    retainedObjects.clear();

    await compressAndListSizes(4000, 3000, 1600);

    expect(retainedObjects.size).toBe(0);
  });

  test('fails with image_invalid for a file that is no image', async () => {
    const file = new File(Paths.cache, 'notes.txt');
    file.write('plain text');

    expect(await imageSource.compressImage(file.uri, 1600)).toMatchObject({ failure: { code: 'image_invalid' } });
  });
});

describe('picking a file', () => {
  const PROVIDER_URI = 'content://downloads/document/export.zip';

  /** Like the native picker, returns a copy in the cache only when the options ask for one. */
  async function pickExportFile() {
    jest.mocked(getDocumentAsync).mockImplementation(async (options) => {
      const file = options?.copyToCacheDirectory ? new File(Paths.cache, 'copy.zip') : new File(PROVIDER_URI);
      file.create({ intermediates: true, overwrite: true });
      file.write(Uint8Array.of(10, 11, 12, 13, 14));
      return { canceled: false, assets: [{ name: 'export.zip', uri: file.uri, lastModified: 0 }] };
    });
    return unwrapResult(await filePicker.pickFile());
  }

  test('reports the name and the size', async () => {
    expect(await pickExportFile()).toMatchObject({ name: 'export.zip', size: 5 });
  });

  test('reads byte ranges in parallel', async () => {
    const file = await pickExportFile();

    const ranges = await Promise.all([file.readRange(3, 5), file.readRange(0, 3)]);

    expect(ranges).toEqual([Uint8Array.of(13, 14), Uint8Array.of(10, 11, 12)]);
  });

  test('only iOS copies the file before the first read', async () => {
    await pickExportFile();

    expect(listCachedUris()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('discardCopy empties the cache', async () => {
    const file = await pickExportFile();
    await file.readRange(0, 5);

    file.discardCopy();

    expect(listCachedUris()).toEqual([]);
  });

  test('closing the picker fails with cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toMatchObject({ failure: { code: 'cancelled' } });
  });
});
