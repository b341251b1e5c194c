import type { Page } from '@playwright/test';

import { createTestHousehold, createTwoMemberHousehold } from '../support/accounts';
import { seedListItems, seedRecipes } from '../support/seed-documents';
import { expect, test } from './support/fixtures';
import { getBanner, getButton, getField, getRow, getSheetButton, openTab } from './support/phone';

const ONION_RECIPES = [
  { title: 'Recipe A', lines: ['500 ml milk', '2 onions'] },
  { title: 'Recipe B', lines: ['1 onion', '200 ml water'] },
];

async function addRecipesToList(page: Page, titles: string[]) {
  for (const title of titles) {
    await page.getByRole('link', { name: title }).click();
    await getButton(page, 'Add to shopping list').click();
    await getButton(page, 'Back').click();
  }
  await openTab(page, 'List');
}

test('acceptance 5: onions of two recipes merge into one row under produce', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, ONION_RECIPES);
  const page = await openPhone(owner);

  await addRecipesToList(page, ['Recipe A', 'Recipe B']);

  const headingsAndRows = page.getByRole('heading').or(page.getByTestId('row-title'));
  await expect(headingsAndRows).toHaveText(['Shopping list', 'Produce', '3 onions', 'Dairy & eggs', '500 ml milk']);
  await expect(getRow(page, '3 onions')).toContainText(/Recipe A.*Recipe B/);
});

test('acceptance 12: an ingredient in stock arrives checked and labelled "in pantry"', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Reispfanne', lines: ['300 g Reis', '1 Zwiebel'] }]);
  const page = await openPhone(owner);
  await openTab(page, 'Pantry');
  await getField(page, 'Add to pantry').pressSequentially('rice\n');
  await expect(page.getByRole('switch', { name: 'In stock: rice' })).toBeChecked();

  await openTab(page, 'Recipes');
  await addRecipesToList(page, ['Reispfanne']);

  await expect(getRow(page, '300 g rice')).toBeChecked();
  await expect(getRow(page, '300 g rice')).toContainText('in pantry');
  await expect(getRow(page, '1 onion')).not.toBeChecked();
});

test('quick add reads typed, suggested and pasted items into merged rows and keeps the focus', async ({
  openPhone,
}) => {
  const page = await openPhone((await createTestHousehold()).owner, { locale: 'de-DE' });
  await openTab(page, 'Liste');
  const field = getField(page, 'Artikel hinzufügen');

  await field.fill('3 Äpfel\r\n\r\nBatterien (AA)');
  await field.fill('1 Pck. Vanillez');
  await getButton(page, 'Vanillezucker').click();
  await field.pressSequentially('2 Pck. Vanillezucker\n');

  await expect(page.getByTestId('row-title')).toHaveText(['3 Äpfel', /^3 \S+ Vanillezucker$/, /Batterien/]);
  await expect(getRow(page, 'Batterien')).toContainText('AA');
  await expect(field).toBeFocused();
});

test("a row's sheet changes one share's amount and the aisle offline, for the household", async ({ openPhone }) => {
  const { householdId, owner, member } = await createTwoMemberHousehold();
  await seedRecipes(householdId, ONION_RECIPES);
  const page = await openPhone(owner);
  await addRecipesToList(page, ['Recipe A', 'Recipe B']);
  await page.context().setOffline(true);

  await getButton(page, 'Options for onions').click();
  await getField(page, 'Amount for Recipe B').fill('4');
  await page.getByRole('radio', { name: 'Frozen' }).click();
  await getSheetButton(page, 'Save').click();
  await page.context().setOffline(false);

  const otherPage = await openPhone(member, { locale: 'de-DE' });
  await openTab(otherPage, 'Liste');
  await expect(otherPage.getByTestId('row-title')).toHaveText(['500 ml Milch', '6 Zwiebeln']);
  await expect(otherPage.getByRole('heading', { name: 'Tiefkühl' })).toBeVisible();
});

test('taking a recipe off, deleting and clearing can each be undone', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, ONION_RECIPES);
  const page = await openPhone(owner);
  await addRecipesToList(page, ['Recipe A', 'Recipe B']);

  async function expectRowsAndUndo(expectedTitles: string[]) {
    await expect(page.getByTestId('row-title')).toHaveText(expectedTitles);
    await getButton(page, 'Undo').click();
    await expect(page.getByTestId('row-title')).toHaveText(['3 onions', '500 ml milk']);
  }

  await getButton(page, 'Options for milk').click();
  await getSheetButton(page, 'Take recipe off the list').click();
  await expectRowsAndUndo(['1 onion']);

  await getRow(page, 'onions').click({ delay: 1000 });
  await getSheetButton(page, 'Delete').click();
  await expectRowsAndUndo(['500 ml milk']);

  await getRow(page, 'milk').press('Space');
  await getButton(page, 'Clear checked').click();
  await expectRowsAndUndo(['3 onions']);
});

test("neither a check, the banner nor a partner's change moves a row", async ({ openPhone }) => {
  const { householdId, owner, member } = await createTwoMemberHousehold();
  await seedListItems(householdId, ['carrots', 'milk']);
  const [page, otherPage] = await Promise.all([openPhone(owner), openPhone(member)]);
  await Promise.all([openTab(page, 'List'), openTab(otherPage, 'List')]);
  const initialBox = await getRow(page, 'milk').boundingBox();

  await getRow(page, 'carrots').tap();
  await getButton(otherPage, 'Clear checked').click();
  await getField(otherPage, 'Add an item').fill('apples\nbananas');
  await expect(getRow(page, 'carrots')).toContainText('No longer on the list');
  await expect(getRow(page, 'bananas')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getBanner(page)).toContainText('Offline');

  expect(await getRow(page, 'milk').boundingBox()).toEqual(initialBox);
  await getButton(page, '2 new items · Sort into aisles').click();
  await expect(page.getByTestId('row-title')).toHaveText(['apples', 'bananas', 'milk']);
});
