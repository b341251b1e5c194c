import { startSimulatedHousehold } from '../../support/doubles/simulated-household';

test('a row that the pantry checked opens when the food runs out', async () => {
  const { deviceA, seedRecipe } = await startSimulatedHousehold();
  const { pantry, listActions, sync } = deviceA.workspace;
  pantry.addTypedItems('Reis');
  await listActions.addRecipe(await seedRecipe('Pilaf', ['200 g rice']), 2);
  expect(deviceA.formatRows()).toEqual(['[x] 200 g rice']);

  for (const item of sync.getRecords().pantry_items.values()) await pantry.setInStock(item, false);

  expect(deviceA.formatRows()).toEqual(['200 g rice']);
});
