import { advanceTime } from '../../support/doubles/simulated-device';
import { HOUSEHOLD_ID, MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

test('checks made while every request hangs are there at once after a restart', async () => {
  const { deviceA } = await startSimulatedHousehold('onions', 'milk', 'rice');
  await deviceA.setNetworkMode('hanging');
  await deviceA.tapRows('onions', 'rice');

  await deviceA.restartApp();

  expect(deviceA.formatRows()).toEqual(['[x] onions', 'milk', '[x] rice']);
  expect(deviceA.getPendingCount()).toBe(2);
});

test.each([
  { mode: 'offline', recoveryMs: 0 },
  { mode: 'failing', recoveryMs: 1000 },
  { mode: 'hanging', recoveryMs: 8000 },
] as const)('a check arrives $recoveryMs ms after a long $mode outage', async ({ mode, recoveryMs }) => {
  const { deviceA, deviceB } = await startSimulatedHousehold('milk');
  await deviceA.setNetworkMode(mode);
  await deviceA.tapRows('milk');
  await advanceTime(10 * MINUTE_MS);
  expect(deviceA.workspace.sync.connection.getState().status).toBe('unreachable');

  await deviceA.setNetworkMode('online');
  await advanceTime(recoveryMs);

  expect(deviceB.formatRows()).toEqual(['[x] milk']);
  expect(deviceA.getPendingCount()).toBe(0);
});

test('a connection on which each request takes 20 s delivers the queue', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold('milk');
  await deviceA.setNetworkMode('offline');
  await deviceA.tapRows('milk');

  deviceA.network.setLatency(10_000);
  await deviceA.setNetworkMode('online');
  await advanceTime(3 * MINUTE_MS);

  expect(household.formatSharedRows()).toEqual(['[x] milk']);
  expect(deviceA.getPendingCount()).toBe(0);
});

test('a change counts once when the app dies between its commit and the acknowledgement', async () => {
  const { deviceA, deviceB, ...household } = await startSimulatedHousehold();
  deviceA.serverConnection.injectCommitFault({ kind: 'lost_acknowledgement' });
  await deviceA.addItems('2 onions');
  expect([deviceA.getPendingCount(), deviceB.formatRows()]).toEqual([1, ['2 onions']]);

  await deviceA.restartApp();

  expect(household.formatSharedRows()).toEqual(['2 onions']);
  expect(deviceA.getPendingCount()).toBe(0);
});

test.each([
  { kind: 'lost_acknowledgement' },
  { kind: 'late_delivery', delayMs: MINUTE_MS },
  { kind: 'repeated_delivery', delayMs: MINUTE_MS },
] as const)('a $kind does not overwrite a newer edit', async (fault) => {
  const { deviceA, deviceB, ...household } = await startSimulatedHousehold('2 onions');
  deviceA.serverConnection.injectCommitFault(fault);
  await deviceA.setRowAmount('onion', { quantity: 3, unit: null });
  await advanceTime(1000);

  await deviceB.setRowAmount('onion', { quantity: 4, unit: null });
  await advanceTime(2 * MINUTE_MS);

  expect(household.formatSharedRows()).toEqual(['4 onions']);
  expect(deviceA.getPendingCount()).toBe(0);
});

test('a snapshot that is older than an acknowledged check does not undo it', async () => {
  const { deviceA, deviceB } = await startSimulatedHousehold('2 onions');
  deviceA.serverConnection.setSnapshotDelay(2000);
  await deviceB.setRowAmount('onion', { quantity: 1, unit: null });
  await advanceTime(1000);
  await deviceA.tapRows('onion');

  await advanceTime(1000);

  expect(deviceA.formatRows()).toEqual(['[x] 1 onion']);
});

test('an action counts as one pending change, however many shares it covers', async () => {
  const { deviceA } = await startSimulatedHousehold('2 onions', '1 onion', '3 onions');
  await deviceA.setNetworkMode('offline');

  await deviceA.tapRows('onion');
  await deviceA.restartApp();

  expect(deviceA.getPendingCount()).toBe(1);
});

test('transactions hold up to 100 documents, and the list goes first', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold();
  const soup = await household.seedRecipe('Soup', ['2 onions']);
  await deviceA.setNetworkMode('offline');
  await deviceA.workspace.recipes.deleteRecipe(soup.id);
  await deviceA.addItems(...Array<string>(200).fill('1 onion'));
  const commitDocuments = jest.spyOn(household.server, 'commitDocuments');

  await deviceA.setNetworkMode('online');

  expect(commitDocuments.mock.calls.map(([, entries]) => [entries[0]?.collection, entries.length])).toEqual([
    ['shopping_shares', 100],
    ['shopping_shares', 100],
    ['recipes', 1],
  ]);
});

test('the last of several edits to one document in one action wins', async () => {
  const { deviceA, deviceB } = await startSimulatedHousehold();

  deviceA.workspace.pantry.addTypedItems('100 g rice\n500 g rice');
  await advanceTime();

  expect([...deviceB.workspace.sync.getRecords().pantry_items.values()]).toMatchObject([{ quantity: 500 }]);
});

test('an invalid edit is reported and its action changes nothing', async () => {
  const { deviceA } = await startSimulatedHousehold('2 onions', 'milk');

  await deviceA.workspace.sync.applyEdits([
    { ...deviceA.getShareAddress('milk'), fields: { deleted: true } },
    { ...deviceA.getShareAddress('onion'), fields: { quantity: -1 } },
  ]);

  expect(deviceA.failureCodes).toEqual(['invalid_input']);
  expect(deviceA.formatRows()).toEqual(['2 onions', 'milk']);
});

test('a field of a later app version survives an edit and a restart', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold('milk');
  const address = deviceA.getShareAddress('milk');
  await household.writeDocument(address, { price: { cents: 129 } });

  await deviceA.tapRows('milk');
  await deviceA.setNetworkMode('offline');
  await deviceA.restartApp();

  const expectedDocument = { fields: { price: { cents: 129 }, mark_a: true } };
  expect(deviceA.workspace.sync.getDocument(address)).toMatchObject(expectedDocument);
  expect(household.server.listDocuments(HOUSEHOLD_ID)).toMatchObject([{ document: expectedDocument }]);
});
