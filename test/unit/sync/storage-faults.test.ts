import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

/** Rewrites the stored values whose key contains `keyPart`. */
function corruptEntries(device: SimulatedDevice, keyPart: string, corruptText: (text: string) => string): void {
  for (const [key, text] of device.storage.entries) {
    if (key.includes(keyPart)) device.storage.entries.set(key, corruptText(text));
  }
}

const truncateJson = (text: string) => text.slice(0, -5);

describe('when the storage is full', () => {
  test('the user is told and the change is still delivered', async () => {
    const { deviceA, ...household } = await startSimulatedHousehold('milk');
    await deviceA.setNetworkMode('offline');
    deviceA.storage.setFull(true);

    await deviceA.tapRows('milk');
    expect(deviceA.failureCodes).toEqual(['storage_write_failed']);

    await deviceA.setNetworkMode('online');
    expect(household.formatSharedRows()).toEqual(['[x] milk']);
  });

  test('a change that could not be saved is saved with the next one', async () => {
    const { deviceA } = await startSimulatedHousehold();
    await deviceA.setNetworkMode('offline');
    deviceA.storage.setFull(true);
    await deviceA.addItems('milk');

    deviceA.storage.setFull(false);
    await deviceA.tapRows('milk');
    await deviceA.restartApp();

    expect(deviceA.formatRows()).toEqual(['[x] milk']);
  });

  test('a document that could not be saved is pulled again at the next start', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold();
    deviceA.storage.setFull(true);
    await deviceB.addItems('milk');
    deviceA.storage.setFull(false);
    await advanceTime(MINUTE_MS);
    await deviceB.addItems('rice');

    await deviceA.restartApp();

    expect(household.formatSharedRows()).toEqual(['milk', 'rice']);
  });

  test('the list opens although a corrupt change cannot be quarantined', async () => {
    const { deviceA } = await startSimulatedHousehold('milk');
    await deviceA.setNetworkMode('offline');
    await deviceA.addItems('rice');
    corruptEntries(deviceA, '/changes/', truncateJson);
    deviceA.storage.setFull(true);

    await deviceA.restartApp();

    expect(deviceA.formatRows()).toEqual(['milk']);
  });
});

describe('when a stored value is corrupt', () => {
  test.each([
    ['truncated JSON', truncateJson],
    ['an invalid field', (text: string) => text.replace('"in_pantry":false', '"in_pantry":7')],
  ])('a document with %s is left out and fetched again', async (_description, corruptText) => {
    const { deviceA } = await startSimulatedHousehold('milk', 'rice');
    // The restart moves the cursor past both documents, so that no ordinary pull repairs them.
    await deviceA.restartApp();
    await deviceA.setNetworkMode('offline');
    corruptEntries(deviceA, deviceA.getShareAddress('milk').id, corruptText);

    await deviceA.restartApp();
    expect(deviceA.formatRows()).toEqual(['rice']);

    await deviceA.setNetworkMode('online');
    expect(deviceA.formatRows()).toEqual(['milk', 'rice']);

    await deviceA.setNetworkMode('offline');
    await deviceA.restartApp();
    expect(deviceA.formatRows()).toEqual(['milk', 'rice']);
  });

  test('a corrupt change is reported once, and the other changes are delivered', async () => {
    const { deviceA, ...household } = await startSimulatedHousehold();
    await deviceA.setNetworkMode('offline');
    await deviceA.addItems('milk');
    corruptEntries(deviceA, '/changes/', truncateJson);
    await deviceA.addItems('rice');

    await deviceA.restartApp();
    await deviceA.setNetworkMode('online');

    expect(household.formatSharedRows()).toEqual(['rice']);
    expect(deviceA.failureCodes).toEqual(['storage_read_failed']);
  });

  test.each(['/cursors/', '/clock', 'session', 'format_version'])('the app recovers from a corrupt %s', async (key) => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await deviceA.setNetworkMode('offline');
    await deviceA.tapRows('milk');
    await deviceB.addItems('rice');
    corruptEntries(deviceA, key, () => '{');

    await deviceA.restartApp();
    await deviceA.setNetworkMode('online');

    expect(household.formatSharedRows()).toEqual(['[x] milk', 'rice']);
  });
});

describe('when two tabs share one storage', () => {
  test('neither overwrites the offline changes of the other', async () => {
    const { deviceA: firstTab, ...household } = await startSimulatedHousehold('milk', 'rice');
    await firstTab.setNetworkMode('offline');
    const secondTab = await household.startDevice('a', { storage: firstTab.storage, networkMode: 'offline' });

    await firstTab.tapRows('milk');
    await secondTab.tapRows('rice');
    await firstTab.restartApp();

    expect(firstTab.formatRows()).toEqual(['[x] milk', '[x] rice']);
    expect(firstTab.getPendingCount()).toBe(2);
  });

  test('one shows the offline changes of the other when it returns to the foreground', async () => {
    const { deviceA: firstTab, ...household } = await startSimulatedHousehold('milk');
    await firstTab.setNetworkMode('offline');
    const secondTab = await household.startDevice('a', { storage: firstTab.storage, networkMode: 'offline' });
    await secondTab.tapRows('milk');

    firstTab.network.reportForeground();
    await advanceTime();

    expect(firstTab.formatRows()).toEqual(['[x] milk']);
  });

  test('one delivers the changes of the other, and they count once', async () => {
    const { deviceA: firstTab, ...household } = await startSimulatedHousehold();
    await firstTab.setNetworkMode('offline');
    const secondTab = await household.startDevice('a', { storage: firstTab.storage, networkMode: 'offline' });
    await secondTab.addItems('2 onions');

    await firstTab.setNetworkMode('online');
    expect(household.formatSharedRows()).toEqual(['2 onions']);

    await secondTab.setNetworkMode('online');
    expect(household.formatSharedRows()).toEqual(['2 onions']);
    expect(secondTab.getPendingCount()).toBe(0);
  });

  test('a late snapshot in one does not overwrite the stored check of the other', async () => {
    const { deviceA: firstTab, deviceB, ...household } = await startSimulatedHousehold();
    const secondTab = await household.startDevice('a', { storage: firstTab.storage });
    secondTab.serverConnection.setSnapshotDelay(2000);
    await deviceB.addItems('milk');
    await advanceTime(1000);
    await firstTab.tapRows('milk');
    await advanceTime(1000);

    await firstTab.setNetworkMode('offline');
    await firstTab.restartApp();

    expect(firstTab.formatRows()).toEqual(['[x] milk']);
  });
});
