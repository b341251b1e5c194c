import type { Page } from '@playwright/test';

import { createTestHousehold } from '../support/accounts';
import { buildPaprikaExport, buildPhoto, generateRecipes } from '../support/build-export-file';
import { listStoredRecipes } from '../support/bulk-import';
import { seedRecipes } from '../support/seed-documents';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/phone';

const JOB_TIMEOUT_MS = 90_000;

async function previewFile(page: Page, file: Buffer) {
  await page.goto('/import/file');
  await chooseFiles(page, 'Choose file', [file], 'application/octet-stream');
  await getButton(page, 'Select all').waitFor({ timeout: JOB_TIMEOUT_MS });
}

test('acceptance 9: 300 recipes with 20 duplicates end as 300 distinct recipes', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  const recipes = generateRecipes(300);
  await seedRecipes(
    householdId,
    recipes.slice(0, 20).map(({ title, ingredients }) => ({ title, lines: ingredients })),
  );
  const page = await openPhone(owner);

  await previewFile(page, buildPaprikaExport(recipes));

  await expect(page.getByRole('group', { name: 'Duplicates: 20' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Duplicate of' }).first()).not.toBeChecked();
  await getButton(page, 'Import 280').click();
  await expect(getText(page, '280 recipes imported')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  const storedTitles = (await listStoredRecipes(householdId)).map((recipe) => recipe.title);
  expect(storedTitles.sort()).toEqual(recipes.map((recipe) => recipe.title).sort());
});

test('an import goes on after the app closes and shows its summary on return', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);
  await previewFile(
    page,
    buildPaprikaExport(generateRecipes(12, { photo: await buildPhoto() }), { truncatedIndexes: [1] }),
  );

  await Promise.all([page.waitForResponse('**/startBulkImport'), getButton(page, 'Import 11').click()]);
  await page.close();
  const reopenedPage = await page.context().newPage();
  await reopenedPage.goto('/');
  await reopenedPage.getByRole('button', { name: 'Show import' }).click();

  await expect(getText(reopenedPage, '11 recipes imported')).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  await expect(getText(reopenedPage, '1 unreadable')).toBeVisible();
});

test('a file of no known format is refused with the cause', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);
  await page.goto('/import/file');

  await chooseFiles(page, 'Choose file', [Buffer.from('Not an export.')], 'text/plain');

  await expect(getText(page, "That file isn't a recipe export Korbello knows.")).toBeVisible({
    timeout: JOB_TIMEOUT_MS,
  });
  await getButton(page, 'Choose another file').click();
  await expect(getButton(page, 'Choose file')).toBeVisible();
});
