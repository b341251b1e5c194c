import { unwrapResult } from '@core/result';
import { listWeekDays } from '@domain/planning/week';

import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { DAY_MS, DEVICE_NAMES, skipTime, startSimulatedHousehold } from '../../support/doubles/simulated-household';

const MONDAY = '2027-01-04';
const ENTRY_ID = 'monday-dinner';

/** Plans one dinner for 2 servings that needs 2 onions and 250 ml milk. */
async function startPlannedHousehold() {
  const household = await startSimulatedHousehold();
  const soup = await household.seedRecipe('Soup', ['2 onions', '250 ml milk']);
  const meal = { date: MONDAY, slot: 'dinner', recipe_id: soup.id, servings: 2, cooked: false } as const;
  await household.deviceA.workspace.mealPlan.editEntry(ENTRY_ID, meal);
  await advanceTime(1000);
  return { ...household, meal };
}

async function shopForWeek(device: SimulatedDevice, options?: { includesBoughtMeals: boolean }) {
  const shopping = unwrapResult(await device.workspace.mealPlan.shopForDays(listWeekDays(MONDAY), options));
  await advanceTime(1000);
  return shopping;
}

async function buyMeal(device: SimulatedDevice): Promise<void> {
  await shopForWeek(device);
  await device.tapRows('onion', 'milk');
  await device.clearCheckedRows();
}

describe.each(DEVICE_NAMES)('when the changes of %s arrive first', (firstDeviceName) => {
  async function shopOnBothDevices(
    household: Awaited<ReturnType<typeof startPlannedHousehold>>,
    options?: { includesBoughtMeals: boolean },
  ): Promise<void> {
    await advanceTime();
    await household.disconnectDevices();
    await shopForWeek(household.deviceA, options);
    await shopForWeek(household.deviceB, options);
    await household.reconnectDevices(firstDeviceName);
  }

  test('a meal that two devices shop for counts once', async () => {
    const household = await startPlannedHousehold();

    await shopOnBothDevices(household);

    expect(household.formatSharedRows()).toEqual(['2 onions', '250 ml milk']);
  });

  test('shopping offline does not bring back what another member has bought', async () => {
    const { deviceA, deviceB, ...household } = await startPlannedHousehold();
    await household.disconnectDevices();

    await buyMeal(deviceA);
    await shopForWeek(deviceB);
    await household.reconnectDevices(firstDeviceName);

    expect(household.formatSharedRows()).toEqual([]);
  });

  test('tripled servings add the difference to checked onions', async () => {
    const household = await startPlannedHousehold();
    await shopForWeek(household.deviceA);
    await household.deviceA.tapRows('onion');
    await household.deviceA.workspace.mealPlan.editEntry(ENTRY_ID, { servings: 6 });

    await shopOnBothDevices(household);

    expect(household.formatSharedRows()).toEqual(['6 onions', '750 ml milk']);
    expect(household.deviceB.getRow('onion')).toMatchObject({
      amountInBasket: { quantity: 2 },
      sources: [{ servings: 6 }],
    });
  });

  test('tripled servings count once although one device has added another share in between', async () => {
    const household = await startPlannedHousehold();
    const { deviceA, deviceB } = household;
    await shopForWeek(deviceA);
    await deviceB.setNetworkMode('offline');
    deviceA.workspace.listActions.deleteShares(deviceA.getRow('milk').shares);
    await shopForWeek(deviceA);
    for (const device of [deviceA, deviceB]) await device.workspace.mealPlan.editEntry(ENTRY_ID, { servings: 6 });

    await shopOnBothDevices(household);

    expect(household.formatSharedRows()).toContain('6 onions');
  });

  test('a bought meal that two devices add again arrives open, once', async () => {
    const household = await startPlannedHousehold();
    await buyMeal(household.deviceA);

    await shopOnBothDevices(household, { includesBoughtMeals: true });

    expect(household.formatSharedRows()).toEqual(['2 onions', '250 ml milk']);
  });
});

test('a second tap changes nothing', async () => {
  const { deviceA, deviceB } = await startPlannedHousehold();
  await shopForWeek(deviceA);

  expect((await shopForWeek(deviceA)).edits).toEqual([]);
  expect((await shopForWeek(deviceB)).edits).toEqual([]);
});

test('a bought meal is reported for confirmation and not added', async () => {
  const { deviceA, deviceB } = await startPlannedHousehold();
  await buyMeal(deviceA);

  expect(await shopForWeek(deviceB)).toMatchObject({ boughtMealCount: 1, edits: [] });
});

test('a meal that was marked cooked before the first tap adds nothing', async () => {
  const { deviceA, meal, ...household } = await startPlannedHousehold();
  await deviceA.workspace.mealPlan.editEntry('monday-lunch', { ...meal, slot: 'lunch', servings: 4 });
  await deviceA.workspace.mealPlan.editEntry(ENTRY_ID, { cooked: true });

  await shopForWeek(deviceA);

  expect(household.formatSharedRows()).toEqual(['4 onions', '500 ml milk']);
});

test('a removed meal loses its open shares and keeps its checked ones', async () => {
  const { deviceA, ...household } = await startPlannedHousehold();
  await shopForWeek(deviceA);
  await deviceA.tapRows('onion');
  await deviceA.workspace.mealPlan.editEntry(ENTRY_ID, { deleted: true });

  await shopForWeek(deviceA);

  expect(household.formatSharedRows()).toEqual(['[x] 2 onions']);
});

test('another recipe for a bought meal adds what was not bought, without a question', async () => {
  const { deviceA, ...household } = await startPlannedHousehold();
  const stew = await household.seedRecipe('Stew', ['3 onions', '4 carrots']);
  await buyMeal(deviceA);
  await deviceA.workspace.mealPlan.editEntry(ENTRY_ID, { recipe_id: stew.id });

  expect((await shopForWeek(deviceA)).boughtMealCount).toBe(0);
  expect(household.formatSharedRows()).toEqual(['4 carrots', '1 onion']);
});

test('a second tap keeps an amount that a member entered', async () => {
  const { deviceA, deviceB, ...household } = await startPlannedHousehold();
  await shopForWeek(deviceA);
  await deviceA.setRowAmount('onion', { quantity: 5, unit: null });

  await shopForWeek(deviceB);

  expect(household.formatSharedRows()).toContain('5 onions');
});

test('changed servings replace an amount that a member entered', async () => {
  const { deviceA, ...household } = await startPlannedHousehold();
  await shopForWeek(deviceA);
  await deviceA.setRowAmount('onion', { quantity: 3, unit: null });
  await deviceA.workspace.mealPlan.editEntry(ENTRY_ID, { servings: 6 });

  await shopForWeek(deviceA);

  expect(household.formatSharedRows()).toContain('6 onions');
});

test('a second tap keeps the increase of a checked share', async () => {
  const { deviceA, deviceB, ...household } = await startPlannedHousehold();
  await shopForWeek(deviceA);
  await deviceA.tapRows('onion');
  await deviceA.setRowAmount('onion', { quantity: 5, unit: null });

  await shopForWeek(deviceB);

  expect(household.formatSharedRows()).toContain('5 onions');
});

test('a meal whose cleared shares have expired on the device arrives open and stays', async () => {
  const { deviceA, ...household } = await startPlannedHousehold();
  await buyMeal(deviceA);
  skipTime(60 * DAY_MS);

  await shopForWeek(await household.startDevice('c'));

  expect(household.formatSharedRows()).toEqual(['2 onions', '250 ml milk']);
});
