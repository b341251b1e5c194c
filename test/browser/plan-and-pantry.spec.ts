import type { Page } from '@playwright/test';

import { createTestHousehold, createTwoMemberHousehold } from '../support/accounts';
import { seedRecipes } from '../support/seed-documents';
import { expect, test } from './support/fixtures';
import { getButton, getField, getRow, getSheetButton, getText, openTab } from './support/phone';

const DINNERS = [
  { title: 'Curry', lines: ['2 onions', '300 g rice'] },
  { title: 'Soup', lines: ['1 onion', '4 carrots'] },
  { title: 'Pilaf', lines: ['200 g rice'] },
];

async function planDinner(page: Page, weekday: string, title: string) {
  await getButton(page, `Add Dinner on ${weekday}`).click();
  await getSheetButton(page, title).click();
  await getSheetButton(page, 'Save').click();
}

test('acceptance 10: "Shop for this week" merges the dinners and skips a cooked one', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, DINNERS);
  const page = await openPhone(owner);
  await openTab(page, 'Plan');
  await planDinner(page, 'Monday', 'Curry');
  await planDinner(page, 'Tuesday', 'Soup');
  await planDinner(page, 'Sunday', 'Pilaf');

  await getButton(page, 'Shop for this week').click();
  await openTab(page, 'List');
  await expect(page.getByTestId('row-title')).toHaveText(['4 carrots', '3 onions', '500 g rice']);

  // With the carrots deleted, a second tap would bring them back unless the soup is skipped.
  await getButton(page, 'Options for carrots').click();
  await getSheetButton(page, 'Delete').click();
  await openTab(page, 'Plan');
  await page.getByRole('checkbox', { name: 'Cooked: Soup' }).click();
  await getButton(page, 'Shop for this week').click();
  await expect(getText(page, 'Nothing new to add.')).toBeVisible();
  await openTab(page, 'List');
  await expect(page.getByTestId('row-title')).toHaveText(['3 onions', '500 g rice']);
});

test('plan and pantry changes made offline reach the other member', async ({ openPhone }) => {
  const { householdId, owner, member } = await createTwoMemberHousehold();
  await seedRecipes(householdId, DINNERS);
  const [page, otherPage] = await Promise.all([openPhone(owner), openPhone(member)]);
  await openTab(page, 'Plan');
  await getButton(page, 'Add Dinner on Monday').waitFor();
  await page.context().setOffline(true);

  await planDinner(page, 'Monday', 'Curry');
  await openTab(page, 'Pantry');
  await getField(page, 'Add to pantry').pressSequentially('1 kg flour\n');
  await page.getByRole('switch', { name: 'In stock: flour' }).click();
  await page.context().setOffline(false);

  await openTab(otherPage, 'Plan');
  await expect(otherPage.getByRole('checkbox', { name: 'Cooked: Curry' })).toBeVisible();
  await openTab(otherPage, 'Pantry');
  await expect(otherPage.getByRole('heading', { name: 'To buy' })).toBeVisible();
  await getButton(otherPage, 'Put flour on the list').click();
  await openTab(page, 'List');
  await expect(getRow(page, '1 kg flour')).not.toBeChecked();
});
