import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { startSimulatedHousehold } from '../../support/doubles/simulated-household';

/** `deviceA` sends three items in one transaction, and the server refuses the milk. */
async function startHouseholdWithRefusal() {
  const household = await startSimulatedHousehold();
  household.server.refuseWrites(({ document }) => document.fields.name === 'milk');
  await household.disconnectDevices();
  for (const line of ['onions', 'milk', 'rice']) await household.deviceA.addItems(line);
  await household.reconnectDevices();
  return household;
}

function listRefusedNames(device: SimulatedDevice): unknown[] {
  return device.workspace.sync.data.getState().refusedChanges.map((change) => change.document.fields.name);
}

test('a refused change stays queued and visible, and the others are delivered', async () => {
  const { deviceA, deviceB } = await startHouseholdWithRefusal();

  await deviceA.tapRows('rice');

  expect(deviceB.formatRows()).toEqual(['onions', '[x] rice']);
  expect(deviceA.formatRows()).toEqual(['onions', 'milk', '[x] rice']);
  expect(listRefusedNames(deviceA)).toEqual(['milk']);
});

test('a refused change survives a restart', async () => {
  const { deviceA } = await startHouseholdWithRefusal();

  await deviceA.restartApp();

  expect(listRefusedNames(deviceA)).toEqual(['milk']);
});

test('a refused change stays reported until a retry has delivered it', async () => {
  const { deviceA, ...household } = await startHouseholdWithRefusal();
  household.server.refuseWrites(() => false);
  deviceA.serverConnection.injectCommitFault({ kind: 'late_delivery', delayMs: 1000 });

  deviceA.workspace.sync.reconnect();
  await advanceTime(500);
  expect(listRefusedNames(deviceA)).toEqual(['milk']);

  await advanceTime(500);
  expect(listRefusedNames(deviceA)).toEqual([]);
  expect(household.formatSharedRows()).toEqual(['onions', 'milk', 'rice']);
});

test('discarding a refused item also discards the later changes to it, for good', async () => {
  const { deviceA } = await startHouseholdWithRefusal();
  await deviceA.setNetworkMode('offline');
  await deviceA.tapRows('milk', 'rice');

  await deviceA.workspace.sync.discardRefusedChanges();
  await deviceA.restartApp();

  expect(deviceA.formatRows()).toEqual(['onions', '[x] rice']);
  expect(deviceA.getPendingCount()).toBe(1);
});

test("discarding a refused edit restores the server's value and keeps the other edits of the share", async () => {
  const { deviceA, ...household } = await startSimulatedHousehold('2 onions');
  household.server.refuseWrites(({ document }) => 'quantity' in document.fields);
  await deviceA.setRowAmount('onion', { quantity: 9, unit: null });
  await deviceA.setNetworkMode('offline');
  await deviceA.tapRows('onion');

  await deviceA.workspace.sync.discardRefusedChanges();
  await deviceA.setNetworkMode('online');

  expect(household.formatSharedRows()).toEqual(['[x] 2 onions']);
});
