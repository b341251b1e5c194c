import type { Page } from '@playwright/test';

import { getServiceOrigin } from '../../dev/ports';
import { createTestHousehold } from '../support/accounts';
import { seedRecipes } from '../support/seed-documents';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/phone';

const RECIPE_URL = `${getServiceOrigin('sampleSite')}/recipes/shakshuka`;

async function submitAddress(page: Page, text: string) {
  await getButton(page, 'Add recipe').click();
  await page.getByRole('button', { name: 'From web address' }).click();
  await getField(page, 'Web address').fill(text);
  await getButton(page, 'Import recipe').click();
}

test('acceptance 2: a web page opens in the editor and is saved to the grid', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);

  await submitAddress(page, `Try this: ${RECIPE_URL}`);

  await expect(getField(page, 'Title')).toHaveValue('Shakshuka with Feta');
  await expect(getField(page, 'Ingredient 2')).toHaveValue('2 onions, thinly sliced');
  await expect(getField(page, 'Step 1')).toHaveValue(/^Warm the oil/);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('group', { name: 'Calories (kcal): 290' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('link', { name: 'Shakshuka with Feta' }).locator('img')).toBeVisible();
});

test('a page without a recipe keeps the address and offers Retry and Scan instead', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);

  await submitAddress(page, getServiceOrigin('sampleSite'));

  await expect(getText(page, "Couldn't read a recipe here")).toBeVisible();
  await expect(getField(page, 'Web address')).toHaveValue(getServiceOrigin('sampleSite'));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await getButton(page, 'Scan instead').click();
  await expect(page).toHaveURL('/import/scan');
});

test('a known address is recognized despite tracking parameters', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Our shakshuka', lines: ['4 eggs'], source_url: RECIPE_URL }]);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: 'Our shakshuka' }).waitFor();

  await submitAddress(page, `${RECIPE_URL}?utm_source=chat`);
  await page
    .getByRole('dialog', { name: 'Open existing or import anyway' })
    .getByRole('button', { name: 'Open existing' })
    .click();

  await expect(page.getByRole('heading', { name: 'Our shakshuka' })).toBeVisible();
});

test('web import, scan and bulk import say "Needs internet" offline', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);
  await page.context().setOffline(true);

  for (const name of ['From web address', 'Scan pages / photos', 'Bulk import file']) {
    await getButton(page, 'Add recipe').click();
    await page.getByRole('button', { name }).click();
    await expect(page.getByRole('alert')).toHaveText('Needs internet');
    await getButton(page, 'Back').click();
  }
});
