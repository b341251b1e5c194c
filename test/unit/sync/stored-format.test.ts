import { prepareStorage } from '@application/storage/storage-format';
import { fromRemoteData, toRemoteData } from '@domain/sync/remote-format';

import versionOneEntries from './version-1-storage.json';
import { createMemoryStorage } from '../../support/doubles/memory-storage';
import { HOUR_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

// version-1-storage.json is what released devices hold. When these tests fail, add a migration and keep the file.
async function openVersionOneStorage() {
  const household = await startSimulatedHousehold();
  const storage = createMemoryStorage(
    Object.entries(versionOneEntries).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const device = await household.startDevice('c', { storage, networkMode: 'offline', clockSkewMs: HOUR_MS });
  return { ...household, device };
}

test('a version-1 storage opens offline with every record', async () => {
  const { device } = await openVersionOneStorage();
  const { records, completeCollections } = device.workspace.sync.data.getState();

  expect(device.failureCodes).toEqual([]);
  expect(completeCollections).toHaveLength(5);
  expect(device.formatRows()).toEqual(['1 l milk', '[x] 2 onions']);
  expect(device.getRow('onion')).toMatchObject({ aisle: 'frozen', checkedBy: 'c', sources: [{ title: 'Soup' }] });
  expect(records.recipes.get('soup')).toMatchObject({ title: 'Soup', ingredients: [{ quantity: 2 }] });
  expect(records.plan_entries.get('dinner')).toMatchObject({ recipe_id: 'soup', shopping_round_count: 1 });
  expect(records.pantry_items.get('rice')).toMatchObject({ quantity: 500, in_stock: true });
  expect(device.workspace.roster.store.getState().household?.name).toBe('Home');
  expect(device.application.preferences.store.getState().theme).toBe('dark');
});

test('a version-1 clock offset corrects new stamps', async () => {
  const { device } = await openVersionOneStorage();

  await device.tapRows('milk');

  expect(device.getRow('milk').shares).toMatchObject([{ marks: [{ markedAt: Date.now() }] }]);
});

test('a version-1 queue is delivered', async () => {
  const { device, deviceB } = await openVersionOneStorage();

  await device.setNetworkMode('online');

  expect(deviceB.formatRows()).toEqual(['1 l milk']);
});

test('an empty storage gets version 1', async () => {
  const storage = createMemoryStorage();

  await prepareStorage(storage);

  expect([...storage.entries]).toEqual([['format_version', '1']]);
});

test('a storage of a later version is refused', async () => {
  const storage = createMemoryStorage([['format_version', '2']]);

  await expect(prepareStorage(storage)).rejects.toMatchObject({ code: 'update_required' });
});

test('a version-1 Firestore document is read and written with its unknown fields', () => {
  const metadata = { household_id: 'home', created_by: 'a', synced_at: 'sentinel', visible_until: 9007199254740991 };
  const fields = { name: 'milk', price: { cents: 129 } };
  const stamps = { name: { updated_at: 1, device_id: 'first' }, price: { updated_at: 2, device_id: 'second' } };
  const remoteData = { ...fields, ...metadata, stamps };

  expect(fromRemoteData(remoteData)).toEqual({ fields, stamps });
  expect(toRemoteData({ fields, stamps }, metadata)).toEqual(remoteData);
});
