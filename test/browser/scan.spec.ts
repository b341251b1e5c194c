import type { Page } from '@playwright/test';

import { createTestHousehold } from '../support/accounts';
import { buildPhoto } from '../support/build-export-file';
import { chooseFiles } from './support/files';
import { getButton, getField, getText } from './support/phone';
import { renderSkewedRecipePages } from '../support/render-recipe-pages';
import { expect, test } from './support/fixtures';

const SCAN_TIMEOUT_MS = 90_000;

function readFieldValues(page: Page, name: RegExp) {
  return page
    .getByRole('textbox', { name })
    .evaluateAll((fields: HTMLTextAreaElement[]) => fields.map((field) => field.value));
}

test('acceptance 3: two skewed pages give the ingredients and steps in order', async ({ openPhone }) => {
  const { images, expected } = await renderSkewedRecipePages();
  const page = await openPhone((await createTestHousehold()).owner, { permissions: ['camera'] });
  await page.goto('/import/scan');

  await chooseFiles(page, 'Take photo', images.slice(1));
  await getText(page, 'Page 1').waitFor();
  await chooseFiles(page, 'Take photo', images.slice(0, 1));
  await getButton(page, 'Move page 2 up').click();
  await getButton(page, 'Read recipe').click();

  await expect(getField(page, 'Title')).toHaveValue(expected.title, { timeout: SCAN_TIMEOUT_MS });
  expect(await readFieldValues(page, /^Ingredient/)).toEqual(expected.ingredients);
  expect(await readFieldValues(page, /^Step/)).toEqual(expected.steps);
});

test('Retry keeps the pages, and a page without a recipe opens a draft with a warning', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);
  await page.goto('/import/scan');
  await chooseFiles(page, 'Choose from library', [await buildPhoto()]);
  await page.route('**/extractScan', (route) => route.abort(), { times: 1 });

  await getButton(page, 'Read recipe').click();
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'Only part of the recipe could be read')).toBeVisible({ timeout: SCAN_TIMEOUT_MS });
});
