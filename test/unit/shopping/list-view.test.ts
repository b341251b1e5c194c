import { advanceTime, type SimulatedDevice } from '../../support/doubles/simulated-device';
import { startSimulatedHousehold } from '../../support/doubles/simulated-household';

function listSlots(device: SimulatedDevice) {
  const { sections, slots } = device.workspace.listView.store.getState();
  return sections.flatMap((section) => section.slotKeys.flatMap((key) => slots.get(key) ?? []));
}

function listSlotNames(device: SimulatedDevice): string[] {
  return listSlots(device).map((slot) => slot.row.name);
}

test('a check replaces only its own slot', async () => {
  const { deviceA } = await startSimulatedHousehold('carrots', 'onions', 'milk');
  const previousSlots = listSlots(deviceA);
  const previousSections = deviceA.workspace.listView.store.getState().sections;

  await deviceA.tapRows('onions');

  expect(listSlots(deviceA).map((slot, index) => slot === previousSlots[index])).toEqual([true, false, true]);
  expect(deviceA.workspace.listView.store.getState().sections).toBe(previousSections);
});

test('the acknowledgement of a check does not update the list', async () => {
  const { deviceA } = await startSimulatedHousehold('milk');
  const listener = jest.fn();
  deviceA.workspace.listView.store.subscribe(listener);

  await deviceA.tapRows('milk');

  expect(deviceA.getPendingCount()).toBe(0);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("another member's changes move no row of a pinned layout until it is released", async () => {
  const { deviceA, deviceB } = await startSimulatedHousehold('carrots', 'onions', 'milk');
  await deviceA.tapRows('milk');

  deviceB.workspace.listActions.deleteShares(deviceB.getRow('carrots').shares);
  await deviceB.workspace.listActions.setAisle('onions', 'frozen');
  await deviceB.addItems('apples');
  expect(listSlotNames(deviceA)).toEqual(['carrots', 'onions', 'milk', 'apples']);

  deviceA.workspace.listView.releaseLayout();
  expect(listSlotNames(deviceA)).toEqual(['apples', 'milk', 'onions']);
});

test('a pinned row that gains an amount keeps its slot', async () => {
  const { deviceA, deviceB } = await startSimulatedHousehold('onions', 'milk');
  await deviceA.tapRows('milk');

  await deviceB.addItems('2 onions');

  expect(listSlots(deviceA)).toMatchObject([{ row: { quantity: 2 }, isRemoved: false }, { row: { name: 'milk' } }]);
});

test('known foods follow the language of the reader', async () => {
  const { deviceA } = await startSimulatedHousehold('2 onions');

  deviceA.application.preferences.updatePreferences({ locale: 'de' });

  expect(deviceA.getRow('onion').label).toBe('Zwiebeln');
});

test('a row follows the amount in the pantry', async () => {
  const { deviceA, deviceB, ...household } = await startSimulatedHousehold();
  deviceA.workspace.pantry.addTypedItems('1 kg rice');
  await deviceA.workspace.listActions.addRecipe(await household.seedRecipe('Pilaf', ['200 g rice']), 2);

  deviceB.workspace.pantry.addTypedItems('50 g rice');
  await advanceTime();

  expect(deviceA.getRow('rice').insufficientStock).toEqual({ quantity: 50, unit: 'g' });
});
