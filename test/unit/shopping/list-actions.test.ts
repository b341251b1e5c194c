import { advanceTime } from '../../support/doubles/simulated-device';
import { startSimulatedHousehold } from '../../support/doubles/simulated-household';

test('a food has one row for each unit group, and a share without an amount joins the first', async () => {
  const { deviceA } = await startSimulatedHousehold('600 g onions', '0.5 kg onions', '2 onions', 'onions');

  expect(deviceA.formatRows()).toEqual(['2 onions', '1.1 kg onions']);
  expect(deviceA.getRows().map((row) => row.shares.length)).toEqual([2, 2]);
});

test('a tap covers only the shares that the member saw', async () => {
  const { deviceA, deviceB, ...household } = await startSimulatedHousehold('2 onions');
  const renderedRow = deviceA.getRow('onion');
  await deviceB.addItems('1 onion');

  deviceA.workspace.listActions.toggleRow(renderedRow);
  await advanceTime();

  expect(household.formatSharedRows()).toEqual(['3 onions']);
});

test('the pantry checks an ingredient of a recipe but not a typed item', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold();
  deviceA.workspace.pantry.addTypedItems('rice\nmilk');

  await deviceA.workspace.listActions.addRecipe(await household.seedRecipe('Pilaf', ['200 g rice']), 2);
  await deviceA.addItems('milk');

  expect(household.formatSharedRows()).toEqual(['milk', '[x] 200 g rice']);
  expect(deviceA.getRow('rice')).toMatchObject({ isInPantry: true, checkedBy: null });
});

test('each tap toggles a row that the pantry checked', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold();
  deviceA.workspace.pantry.addTypedItems('rice');
  await deviceA.workspace.listActions.addRecipe(await household.seedRecipe('Pilaf', ['200 g rice']), 2);

  for (const expectedRow of ['200 g rice', '[x] 200 g rice', '200 g rice']) {
    await deviceA.tapRows('rice');
    expect(household.formatSharedRows()).toEqual([expectedRow]);
  }
});

test.each([
  { line: '2 onions (about 150 g), diced', servings: 2, expectedNote: 'about 150 g, diced' },
  { line: '2 onions (about 150 g), diced', servings: 5, expectedNote: 'diced' },
  { line: '1 can tomatoes (400 g)', servings: 4, expectedNote: '400 g' },
])('"$line" for 2 servings has the note "$expectedNote" at $servings', async ({ line, servings, expectedNote }) => {
  const { deviceA, ...household } = await startSimulatedHousehold();

  await deviceA.workspace.listActions.addRecipe(await household.seedRecipe('Soup', [line]), servings);

  expect(deviceA.getRows()).toMatchObject([{ shares: [{ note: expectedNote }] }]);
});

test('a typed name that says more than its label is kept in the note', async () => {
  const { deviceA } = await startSimulatedHousehold('6 Bio-Eier');

  expect(deviceA.getRow('eggs').shares).toMatchObject([{ quantity: 6, note: 'Bio-Eier' }]);
});

test('tap water is left off the list and reported', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold();
  const soup = await household.seedRecipe('Soup', ['2 onions', '1 l water']);

  const result = await deviceA.workspace.listActions.addRecipe(soup, 2);

  expect(result).toEqual({ ok: true, value: { addedShareCount: 1, hasOmittedWater: true } });
});

test.each([
  { quantity: 5, expectedRow: '5 onions', amountInBasket: { quantity: 2, unit: null } },
  { quantity: 1, expectedRow: '[x] 1 onion', amountInBasket: null },
])('setting 2 checked onions to $quantity gives "$expectedRow"', async ({ quantity, expectedRow, amountInBasket }) => {
  const { deviceA, ...household } = await startSimulatedHousehold('2 onions');
  await deviceA.tapRows('onion');

  await deviceA.setRowAmount('onion', { quantity, unit: null });

  expect(household.formatSharedRows()).toEqual([expectedRow]);
  expect(deviceA.getRow('onion').amountInBasket).toEqual(amountInBasket);
});

test('removing a recipe leaves the other shares, and undo restores it', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold('1 onion');
  const soup = await household.seedRecipe('Soup', ['2 onions', '250 ml milk']);
  await deviceA.workspace.listActions.addRecipe(soup, 2);

  const undoRemoval = deviceA.workspace.listActions.removeRecipe(soup.id);
  await advanceTime();
  expect(household.formatSharedRows()).toEqual(['1 onion']);

  undoRemoval();
  await advanceTime();
  expect(household.formatSharedRows()).toEqual(['3 onions', '250 ml milk']);
});

test('an offline clear and its undo in the same millisecond leave the row checked', async () => {
  const { deviceA, ...household } = await startSimulatedHousehold('milk');
  await household.disconnectDevices();
  await deviceA.tapRows('milk');

  const undoClear = deviceA.workspace.listActions.clearCheckedRows();
  undoClear();
  await deviceA.restartApp();
  await household.reconnectDevices();

  expect(household.formatSharedRows()).toEqual(['[x] milk']);
});
