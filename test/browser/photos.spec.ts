import type { Page } from '@playwright/test';

import { getAdminFirestore } from '../../dev/backend/admin';
import { createTestHousehold, createTwoMemberHousehold } from '../support/accounts';
import { buildPhoto } from '../support/build-export-file';
import { seedRecipes } from '../support/seed-documents';
import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { getButton, getSheetButton } from './support/phone';

async function listMediaIds(householdId: string) {
  const { docs } = await getAdminFirestore().collection(`households/${householdId}/media`).get();
  return docs.map((document) => document.id);
}

async function savePhoto(page: Page, photo: Buffer) {
  await getButton(page, 'Edit').click();
  await chooseFiles(page, 'Choose from library', [photo]);
  await getButton(page, 'Remove photo').waitFor();
  await getButton(page, 'Save').click();
  await getButton(page, 'Edit').waitFor();
}

test('a photo taken offline reaches the other member at 1600 px and then shows offline', async ({ openPhone }) => {
  const { householdId, owner, member } = await createTwoMemberHousehold();
  await seedRecipes(householdId, [{ title: 'Plum cake', lines: ['1 kg plums'] }]);
  const [page, otherPage] = await Promise.all([openPhone(owner), openPhone(member)]);
  await page.getByRole('link', { name: 'Plum cake' }).click();
  await page.context().setOffline(true);
  await savePhoto(page, await buildPhoto(2000, 1000));
  await page.context().setOffline(false);

  const card = otherPage.getByRole('link', { name: 'Plum cake' });
  const visibleImage = otherPage.locator('img').filter({ visible: true });
  await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await card.click();
  await expect(visibleImage.last()).toHaveJSProperty('naturalWidth', 1600);

  await otherPage.context().setOffline(true);
  await getButton(otherPage, 'Back').click();
  await card.click();
  await expect(visibleImage.last()).toHaveJSProperty('naturalWidth', 1600);
});

test('the photo of a deleted recipe is removed from the server', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Plum cake', lines: ['1 kg plums'] }]);
  const page = await openPhone(owner);
  await page.getByRole('link', { name: 'Plum cake' }).click();
  await savePhoto(page, await buildPhoto());
  await expect.poll(() => listMediaIds(householdId)).toHaveLength(2);

  await getButton(page, 'Delete').click();
  await getSheetButton(page, 'Delete').click();

  await expect.poll(() => listMediaIds(householdId)).toEqual([]);
});
