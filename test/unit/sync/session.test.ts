import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { HOUSEHOLD_ID, MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

async function signOut(device: SimulatedDevice): Promise<void> {
  await device.application.account.signOut();
  await advanceTime();
}

async function signIn(device: SimulatedDevice, userId: string): Promise<void> {
  await device.application.account.signInWithPassword(userId, 'password');
  await advanceTime();
}

/** The list has milk, and `deviceA` is offline with unsent rice. */
async function startHouseholdWithUnsentChange() {
  const household = await startSimulatedHousehold('milk');
  await household.deviceA.setNetworkMode('offline');
  await household.deviceA.addItems('rice');
  return household;
}

describe('a sign-out with unsent changes', () => {
  test('removes the mirror and the stored session', async () => {
    const { deviceA } = await startHouseholdWithUnsentChange();

    await signOut(deviceA);

    expect(await deviceA.storage.listKeys('mirror/')).toEqual([]);
    expect(deviceA.storage.entries.has('session')).toBe(false);
  });

  test('delivers them when the same account signs in again', async () => {
    const { deviceA, deviceB, ...household } = await startHouseholdWithUnsentChange();
    await signOut(deviceA);
    await deviceA.setNetworkMode('online');
    expect(deviceB.formatRows()).toEqual(['milk']);

    await signIn(deviceA, 'a');

    expect(household.formatSharedRows()).toEqual(['milk', 'rice']);
  });

  test('neither shows nor delivers them for another member of the household', async () => {
    const { deviceA, ...household } = await startHouseholdWithUnsentChange();
    await signOut(deviceA);
    await deviceA.setNetworkMode('online');

    await signIn(deviceA, 'b');

    expect(household.formatSharedRows()).toEqual(['milk']);
  });

  test("starts no further transaction, which would carry the next user's token", async () => {
    const { deviceA, server } = await startSimulatedHousehold();
    const commitDocuments = jest.spyOn(server, 'commitDocuments');
    server.refuseWrites(() => true);
    deviceA.network.setLatency(100);
    await deviceA.addItems('onions', 'milk', 'rice');

    await signOut(deviceA);
    await advanceTime(MINUTE_MS);

    expect(commitDocuments).toHaveBeenCalledTimes(1);
  });
});

describe('a removed member', () => {
  async function removeOfflineMember() {
    const household = await startHouseholdWithUnsentChange();
    household.server.revokeAccess({ userId: 'a', householdId: HOUSEHOLD_ID });
    household.profiles.setState({ a: null });
    await household.deviceA.setNetworkMode('online');
    return household;
  }

  test('is told so, and the mirror is removed', async () => {
    const { deviceA } = await removeOfflineMember();

    expect(deviceA.getSession()).toMatchObject({ status: 'no_household', hasLostMembership: true });
    expect(await deviceA.storage.listKeys('mirror/')).toEqual([]);
  });

  test('delivers the queue to neither the former household nor the next one', async () => {
    const { deviceA, deviceB, ...household } = await removeOfflineMember();

    household.profiles.setState({ a: 'next-household' });
    await advanceTime(MINUTE_MS);

    expect(deviceA.formatRows()).toEqual([]);
    expect(deviceB.formatRows()).toEqual(['milk']);
    expect(household.server.listDocuments('next-household')).toEqual([]);
  });
});
