import { createTestHousehold, createTwoMemberHousehold, createUniqueEmail } from '../support/accounts';
import { seedRecipes } from '../support/seed-documents';
import { expect, test } from './support/fixtures';
import { getButton, getField, getRow, getSheetButton, getText, openTab, submitCredentials } from './support/phone';

test('acceptance 1: a new household has no recipes and an empty list', async ({ openPhone }) => {
  const page = await openPhone();
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email: createUniqueEmail(), password: 'long enough' });
  await getField(page, 'Household name').fill('Our flat');
  await getButton(page, 'Create household').click();

  await expect(getText(page, 'No recipes yet')).toBeVisible();
  await openTab(page, 'List');
  await expect(getText(page, 'Your list is empty')).toBeVisible();
});

test('acceptance 4: scaling changes quantities and leaves a pinch of salt alone', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Pancakes', servings: 4, lines: ['200 g flour', 'a pinch of salt'] }]);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: 'Pancakes' }).click();

  await getButton(page, 'More servings').click();
  await getButton(page, 'More servings').click();

  await expect(page.getByRole('listitem')).toHaveText(['300 g flour', 'a pinch of salt']);
});

test('acceptance 11: search finds a word in titles, ingredients, steps and tags, also offline', async ({
  openPhone,
}) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [
    { title: 'Zucchini bread', lines: ['flour'] },
    { title: 'Ratatouille', lines: ['2 zucchini'] },
    { title: 'Grill plate', steps: ['Serve with grilled ZUCCHINI.'] },
    { title: 'Summer soup', lines: ['stock'], tags: ['Zucchini season'] },
    { title: 'Sugar cookies', lines: ['100 g Zucker'] },
  ]);
  const page = await openPhone(owner);
  await expect(page.getByRole('link')).toHaveCount(5);
  await page.context().setOffline(true);

  await getField(page, 'Search recipes or ingredients').fill('zucchini');

  await expect(page.getByRole('link')).toHaveCount(4);
  await expect(page.getByRole('link', { name: 'Sugar cookies' })).toBeHidden();
});

test('a recipe that is typed, tagged and edited offline reaches the other member', async ({ openPhone }) => {
  const { owner, member } = await createTwoMemberHousehold();
  const page = await openPhone(owner);
  await getButton(page, 'Add').click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Type manually' }).click();
  await getField(page, 'Title').fill('Flatbread');
  await getField(page, 'Ingredient 1').fill('Dough:\n1,5 kg Mehl\n2 tsp salt');
  await getField(page, 'New tag').fill('Baking');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Step 1').fill('Knead.\nBake.');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
  await page.context().setOffline(false);

  const otherPage = await openPhone(member);
  await otherPage.getByRole('checkbox', { name: 'Baking' }).click();
  await otherPage.getByRole('link', { name: 'Flatbread' }).click();
  await expect(otherPage.getByRole('listitem')).toHaveText([
    /^Dough1(\.5|½) kg Mehl$/,
    '2 tsp salt',
    '1Knead.',
    '2Bake.',
  ]);
});

test('the editor names what is missing and asks before it discards input', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);
  await page.goto('/editor');

  await getButton(page, 'Save').click();
  await expect(getText(page, 'Enter 1 to 120 characters.')).toBeVisible();
  await getField(page, 'Title').fill('Soup');
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Add at least one ingredient or one step.')).toBeInViewport();
  await getField(page, 'Step 1').fill('Boil.');
  await expect(page.getByRole('alert')).toBeHidden();

  await getButton(page, 'Back').click();
  await getSheetButton(page, 'Cancel').click();
  await expect(getField(page, 'Title')).toHaveValue('Soup');
  await getButton(page, 'Back').click();
  await getSheetButton(page, 'Discard').click();
  await expect(getText(page, 'No recipes yet')).toBeVisible();
});

test('a corrected reading stays with its line through later edits and a reload', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Stir-fry', lines: ['1 leek', 'the red jar', '1 carrot'] }]);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: 'Stir-fry' }).click();
  await getButton(page, 'Edit').click();

  await page.getByRole('button', { name: 'Correct how this is read' }).nth(1).click();
  await getField(page, 'Quantity and unit').fill('2 tbsp');
  await getField(page, 'Name').fill('chili paste');
  await getField(page, 'Note').fill('');
  await getSheetButton(page, 'Done').click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').click();
  await getButton(page, 'Remove Ingredient 1').click();
  await getField(page, 'Ingredient 2').fill('3 carrots');
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
  await page.reload();

  await expect(page.getByRole('listitem')).toHaveText(['2 tbsp chili paste', '3 carrots']);
});

test('a deleted recipe leaves its list items and a note in the plan', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Leek soup', lines: ['2 leeks'] }]);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: 'Leek soup' }).click();
  await getButton(page, 'Add to shopping list').click();
  await getButton(page, 'Add to plan').click();
  await getSheetButton(page, 'Save').click();

  await getButton(page, 'Delete').click();
  await getSheetButton(page, 'Delete').click();

  await expect(getText(page, 'No recipes yet')).toBeVisible();
  await openTab(page, 'Plan');
  await expect(page.getByRole('checkbox', { name: 'Cooked: Recipe deleted' })).toBeVisible();
  await openTab(page, 'List');
  await expect(getRow(page, '2 leeks')).toContainText('Leek soup');
});

test('lines pasted between stored ones show their own reading', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  const [recipeId] = await seedRecipes(householdId, [{ title: 'Cake', lines: ['flour', '2 eggs', '100 g sugar'] }]);
  const page = await openPhone(owner);
  await page.goto(`/editor?recipeId=${recipeId}`);

  await getField(page, 'Ingredient 1').fill('flour\nTopping:\n5 plums');

  const readings = page.getByRole('button', { name: 'Correct how this is read' });
  await expect(readings).toHaveText([/flour/, /plums/, /eggs/, /sugar/]);
});

test('a double tap adds a recipe to the list once', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Pilaf', lines: ['300 g rice'] }]);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: 'Pilaf' }).press('Enter');

  await getButton(page, 'Add to shopping list').dblclick();
  await getButton(page, 'View').click();

  await expect(page.getByTestId('row-title')).toHaveText(['300 g rice']);
});
