import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { HOUR_MS, MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

function listMarkTimes(device: SimulatedDevice, name: string): number[] {
  return device.getRow(name).shares.flatMap((share) => share.marks.map((mark) => mark.markedAt));
}

describe.each([
  { direction: 'ahead', skewMs: HOUR_MS },
  { direction: 'behind', skewMs: -HOUR_MS },
])('with a clock an hour $direction', ({ skewMs }) => {
  test("from the start, a check after an offline restart has the server's time", async () => {
    const { deviceB, ...household } = await startSimulatedHousehold('milk');
    const skewedDevice = await household.startDevice('c', { clockSkewMs: skewMs });
    await skewedDevice.setNetworkMode('offline');
    await advanceTime(MINUTE_MS);
    await skewedDevice.restartApp();

    const checkTime = Date.now();
    await skewedDevice.tapRows('milk');
    await advanceTime(MINUTE_MS);
    await skewedDevice.setNetworkMode('online');

    expect(listMarkTimes(deviceB, 'milk')).toEqual([checkTime]);
  });

  describe.each(['online', 'offline'] as const)('set while %s', (mode) => {
    test("an uncheck overrules another member's check of a minute ago", async () => {
      const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
      await deviceB.tapRows('milk');
      await deviceA.setNetworkMode(mode);
      deviceA.clock.setSkew(skewMs);
      await advanceTime(MINUTE_MS);

      await deviceA.tapRows('milk');
      await deviceA.setNetworkMode('online');
      await advanceTime(1000);

      expect(household.formatSharedRows()).toEqual(['milk']);
    });

    test('an edit loses to a later one from a device that has not seen it', async () => {
      const { deviceA, deviceB, ...household } = await startSimulatedHousehold('2 onions');
      await deviceB.setNetworkMode('offline');
      await deviceA.setNetworkMode(mode);
      deviceA.clock.setSkew(skewMs);
      await deviceA.setRowAmount('onion', { quantity: 3, unit: null });
      await deviceA.setNetworkMode('online');
      await advanceTime(MINUTE_MS);

      await deviceB.setRowAmount('onion', { quantity: 4, unit: null });
      await deviceB.setNetworkMode('online');

      expect(household.formatSharedRows()).toEqual(['4 onions']);
    });
  });

  test('for a part of an offline period, the edits keep their order across a restart', async () => {
    const { deviceA, ...household } = await startSimulatedHousehold('2 onions');
    await deviceA.setNetworkMode('offline');
    await deviceA.setRowAmount('onion', { quantity: 3, unit: null });
    deviceA.clock.setSkew(skewMs);
    for (const quantity of [4, 5, 6]) await deviceA.setRowAmount('onion', { quantity, unit: null });
    deviceA.clock.setSkew(0);
    await deviceA.setRowAmount('onion', { quantity: 7, unit: null });

    await deviceA.restartApp();
    await deviceA.setNetworkMode('online');

    expect(household.formatSharedRows()).toEqual(['7 onions']);
  });
});

test('a stamp from the future is corrected although the clock is set right again before the next commit', async () => {
  const { deviceA, deviceB } = await startSimulatedHousehold('milk', 'rice');
  deviceA.serverConnection.injectCommitFault({ kind: 'late_delivery', delayMs: 1000 });
  await deviceA.tapRows('rice');

  deviceA.clock.setSkew(HOUR_MS);
  await deviceA.tapRows('milk');
  deviceA.clock.setSkew(0);
  await advanceTime(MINUTE_MS);

  expect(listMarkTimes(deviceB, 'milk')[0]).toBeLessThan(Date.now());
});

test('a slow handshake does not shift a correct clock', async () => {
  const { deviceA } = await startSimulatedHousehold('milk');
  deviceA.network.setLatency(7000);
  deviceA.workspace.sync.reconnect();
  await advanceTime();
  deviceA.network.setLatency(0);
  await advanceTime(MINUTE_MS);

  await deviceA.tapRows('milk');

  expect(listMarkTimes(deviceA, 'milk')).toEqual([Date.now()]);
});
