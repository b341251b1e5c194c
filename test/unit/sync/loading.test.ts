import { advanceTime } from '../../support/doubles/simulated-device';
import { DAY_MS, skipTime, startSimulatedHousehold } from '../../support/doubles/simulated-household';

const ONION_LINES = Array<string>(50).fill('1 onion');

/** The list has milk, and 50 shares that were cleared 40 days ago. */
async function startHouseholdWithHistory() {
  const household = await startSimulatedHousehold('milk', ...ONION_LINES);
  await household.deviceA.tapRows('onion');
  await household.deviceA.clearCheckedRows();
  skipTime(40 * DAY_MS);
  return household;
}

test('a new device does not read long-cleared shares', async () => {
  const household = await startHouseholdWithHistory();

  const newDevice = await household.startDevice('c');

  expect(newDevice.formatRows()).toEqual(['milk']);
  expect(newDevice.serverConnection.getReadCount()).toBe(1);
});

test('a start removes long-cleared shares from the device', async () => {
  const { deviceA } = await startHouseholdWithHistory();
  await deviceA.tapRows('milk');

  await deviceA.restartApp();

  expect(deviceA.workspace.sync.getRecords().shopping_shares.size).toBe(1);
  expect(await deviceA.storage.listKeys('mirror/a/home/documents/')).toHaveLength(1);
});

test('a long-cleared share returns when an uncheck from before the clear arrives', async () => {
  const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
  await deviceA.tapRows('milk');
  await deviceA.setNetworkMode('offline');
  await deviceA.tapRows('milk');
  await deviceB.clearCheckedRows();
  skipTime(40 * DAY_MS);
  const newDevice = await household.startDevice('c');

  await deviceA.setNetworkMode('online');

  expect(newDevice.formatRows()).toEqual(['milk']);
});

test('a device that was offline for months learns what was cleared', async () => {
  const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk', 'rice');
  await deviceB.setNetworkMode('offline');
  await deviceA.tapRows('milk');
  await deviceA.clearCheckedRows();
  skipTime(100 * DAY_MS);

  await deviceB.restartApp();
  await deviceB.setNetworkMode('online');

  expect(household.formatSharedRows()).toEqual(['rice']);
});

test('a start reads no document when nothing has changed since the last start', async () => {
  const { deviceA } = await startSimulatedHousehold(...ONION_LINES);
  await deviceA.restartApp();

  await deviceA.restartApp();

  expect(deviceA.formatRows()).toEqual(['50 onions']);
  expect(deviceA.serverConnection.getReadCount()).toBe(0);
});

test('an interrupted first fetch does not count as complete, and the next start finishes it', async () => {
  const { deviceA } = await startSimulatedHousehold(...ONION_LINES);
  await deviceA.auth.signOut();
  await advanceTime();
  deviceA.network.setLatency(100);
  await deviceA.auth.signInWithPassword('a', 'password');
  // One round trip for the handshake and one for the first page.
  await advanceTime(450);
  deviceA.network.setLatency(0);
  await deviceA.setNetworkMode('offline');

  await deviceA.restartApp();
  expect(deviceA.formatRows()).toEqual(['20 onions']);
  expect(deviceA.workspace.sync.data.getState().completeCollections).not.toContain('shopping_shares');

  await deviceA.setNetworkMode('online');
  expect(deviceA.formatRows()).toEqual(['50 onions']);
});
