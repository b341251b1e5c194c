import { createSuccess } from '@core/result';
import { getThumbnailPath } from '@domain/media/media-path';
import { EMPTY_DRAFT } from '@domain/recipes/recipe-draft';
import { recipeFormSchema, toRecipeFormValues } from '@domain/recipes/recipe-form';

import { createLocalMediaStore } from '../../../dev/client/local-media-store';
import { createMemoryFileCache } from '../../support/doubles/memory-file-cache';
import { advanceTime } from '../../support/doubles/simulated-device';
import { MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';
import { STUB_SERVICES } from '../../support/doubles/stub-services';

const CONTENT = recipeFormSchema.parse(toRecipeFormValues({ ...EMPTY_DRAFT, title: 'Cake', steps: ['Bake.'] }, 'en'));

async function startPhotoDevice() {
  const household = await startSimulatedHousehold();
  const [fileCache, serverFiles] = [createMemoryFileCache(), createMemoryFileCache()];
  const imageSource = { ...STUB_SERVICES.imageSource, compressImage: async () => createSuccess(Uint8Array.of(1)) };
  const device = await household.startDevice('c', {
    services: { fileCache, imageSource, mediaStore: createLocalMediaStore(serverFiles) },
  });
  const getRecipe = () => device.workspace.sync.getRecords().recipes.get('cake') ?? null;

  /** Returns the paths of the thumbnail and the photo. */
  async function savePhoto() {
    const photo = { kind: 'picked', uri: 'file:///photo.jpg' } as const;
    await device.workspace.recipes.saveRecipe({
      id: 'cake',
      baseline: getRecipe(),
      content: CONTENT,
      sourceKind: 'manual',
      photo,
    });
    await advanceTime(MINUTE_MS);
    const photoPath = String(getRecipe()?.photo_path);
    return [getThumbnailPath(photoPath), photoPath];
  }
  return { server: household.server, device, fileCache, serverFiles, savePhoto };
}

test('a replaced photo is removed from the server', async () => {
  const { serverFiles, savePhoto } = await startPhotoDevice();
  await savePhoto();

  const newPaths = await savePhoto();

  expect(await serverFiles.listPaths()).toEqual(newPaths);
});

test('a photo stays on the server when its replacement is refused and discarded', async () => {
  const { server, device, serverFiles, savePhoto } = await startPhotoDevice();
  const oldPaths = await savePhoto();
  server.refuseWrites(({ id }) => id === 'cake');
  await savePhoto();

  await device.workspace.sync.discardRefusedChanges();
  await advanceTime(MINUTE_MS);

  expect(await serverFiles.listPaths()).toEqual(expect.arrayContaining(oldPaths));
});

test('a photo taken offline is uploaded after a restart', async () => {
  const { device, serverFiles, savePhoto } = await startPhotoDevice();
  await device.setNetworkMode('offline');
  const paths = await savePhoto();

  await device.restartApp();
  await device.setNetworkMode('online');

  expect(await serverFiles.listPaths()).toEqual(paths);
});

test('signing out removes the uploaded photos from the device', async () => {
  const { device, fileCache, savePhoto } = await startPhotoDevice();
  await savePhoto();

  await device.application.account.signOut();
  await advanceTime();

  expect(await fileCache.listPaths()).toEqual([]);
});
