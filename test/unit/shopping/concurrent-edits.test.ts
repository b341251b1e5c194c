import { advanceTime } from '../../support/doubles/simulated-device';
import { DEVICE_NAMES, MINUTE_MS, startSimulatedHousehold } from '../../support/doubles/simulated-household';

describe.each(DEVICE_NAMES)('when the changes of %s arrive first', (firstDeviceName) => {
  test('onions that two members add offline form one row with two sources', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold();
    const soup = await household.seedRecipe('Soup', ['2 onions']);
    const salad = await household.seedRecipe('Salad', ['1 Zwiebel']);
    await household.disconnectDevices();

    await deviceA.workspace.listActions.addRecipe(soup, 2);
    await deviceB.workspace.listActions.addRecipe(salad, 2);
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual(['3 onions']);
    expect(deviceA.getRow('onion').sources.map((source) => source.title)).toEqual(['Salad', 'Soup']);
  });

  test('an onion that joins a checked row opens it and names the amount in the basket', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('2 onions');
    await household.disconnectDevices();

    await deviceA.tapRows('onion');
    await deviceB.addItems('1 onion');
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual(['3 onions']);
    expect(deviceB.getRow('onion').amountInBasket).toEqual({ quantity: 2, unit: null });
  });

  test('a check and a clear do not cover an amount that another member raised offline', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('2 onions');
    await household.disconnectDevices();

    await deviceB.setRowAmount('onion', { quantity: 5, unit: null });
    await deviceA.tapRows('onion');
    await deviceA.clearCheckedRows();
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual(['5 onions']);
  });

  test('a clear leaves the onion that another member added offline', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('2 onions');
    await deviceA.tapRows('onion');
    await household.disconnectDevices();

    await deviceB.addItems('1 onion');
    await deviceA.clearCheckedRows();
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual(['1 onion']);
  });

  test.each([
    { delayMs: 3000, expectedRow: '[x] milk' },
    { delayMs: 5000, expectedRow: '[x] milk' },
    { delayMs: 6000, expectedRow: 'milk' },
  ])('an uncheck $delayMs ms after an unseen check gives "$expectedRow"', async ({ delayMs, expectedRow }) => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await deviceA.setNetworkMode('offline');
    const deviceC = await household.startDevice('c');
    await deviceC.tapRows('milk');
    await advanceTime(MINUTE_MS);
    await household.disconnectDevices();

    await deviceA.tapRows('milk');
    await advanceTime(delayMs);
    await deviceB.tapRows('milk');
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual([expectedRow]);
  });

  test('a mistaken tap that is corrected offline leaves the check of another member', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await household.disconnectDevices();

    await deviceA.tapRows('milk');
    await advanceTime(MINUTE_MS);
    await deviceB.tapRows('milk');
    await advanceTime(1000);
    await deviceB.tapRows('milk');
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual(['[x] milk']);
  });

  test('an offline clear does not hide what another member unchecked', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await deviceA.tapRows('milk');
    await household.disconnectDevices();

    await advanceTime(MINUTE_MS);
    await deviceA.tapRows('milk');
    await advanceTime(MINUTE_MS);
    await deviceB.clearCheckedRows();
    await household.reconnectDevices(firstDeviceName);
    expect(household.formatSharedRows()).toEqual(['milk']);

    await deviceA.tapRows('milk');
    expect(household.formatSharedRows()).toEqual(['[x] milk']);
  });

  test('a deletion hides a share that another member checks later', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await household.disconnectDevices();

    deviceA.workspace.listActions.deleteShares(deviceA.getRow('milk').shares);
    await advanceTime(MINUTE_MS);
    await deviceB.tapRows('milk');
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual([]);
  });

  test('the newer aisle choice wins', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await household.disconnectDevices();

    await deviceA.workspace.listActions.setAisle('milk', 'frozen');
    await advanceTime(1000);
    await deviceB.workspace.listActions.setAisle('Milch', 'drinks');
    await household.reconnectDevices(firstDeviceName);

    expect([deviceA.getRow('milk').aisle, deviceB.getRow('milk').aisle]).toEqual(['drinks', 'drinks']);
  });

  test('the rows of a deleted recipe stay, with its title', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold();
    const soup = await household.seedRecipe('Soup', ['2 onions']);
    await household.disconnectDevices();

    await deviceA.workspace.listActions.addRecipe(soup, 2);
    await deviceB.workspace.recipes.deleteRecipe(soup.id);
    await household.reconnectDevices(firstDeviceName);

    expect(deviceA.workspace.sync.getRecords().recipes.size).toBe(0);
    expect(household.formatSharedRows()).toEqual(['2 onions']);
    expect(deviceB.getRow('onion').sources).toEqual([{ recipeId: soup.id, title: 'Soup', servings: 2 }]);
  });

  test('a recipe that is added twice is one source with the servings summed', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold();
    const soup = await household.seedRecipe('Soup', ['2 onions', '250 ml milk']);
    await household.disconnectDevices();

    await deviceA.workspace.listActions.addRecipe(soup, 2);
    await deviceB.workspace.listActions.addRecipe(soup, 6);
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual(['8 onions', '1 l milk']);
    expect(deviceA.getRow('onion').sources).toEqual([{ recipeId: soup.id, title: 'Soup', servings: 8 }]);
  });
});

describe('when both members are online', () => {
  test('an uncheck 3 s after a check is overruled and names who checked', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await deviceA.tapRows('milk');
    await advanceTime(3000);

    const overrulingUserId = deviceB.workspace.listActions.toggleRow(deviceB.getRow('milk'));
    await advanceTime();

    expect(overrulingUserId).toBe('a');
    expect(household.formatSharedRows()).toEqual(['[x] milk']);
  });

  test('an uncheck 6 s after a check opens the row', async () => {
    const { deviceA, deviceB, ...household } = await startSimulatedHousehold('milk');
    await deviceA.tapRows('milk');
    await advanceTime(6000);

    await deviceB.tapRows('milk');

    expect(household.formatSharedRows()).toEqual(['milk']);
  });

  test("a member's own correction 1 s later opens the row", async () => {
    const { deviceA, ...household } = await startSimulatedHousehold('milk');
    await deviceA.tapRows('milk');
    await advanceTime(1000);

    await deviceA.tapRows('milk');

    expect(household.formatSharedRows()).toEqual(['milk']);
  });
});
