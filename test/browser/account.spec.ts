import { createTestHousehold, createTestUser, createTwoMemberHousehold, signInWithPassword } from '../support/accounts';
import { listStoredRecipes } from '../support/bulk-import';
import { callFunction } from '../support/call-function';
import { readMemberRoles } from '../support/documents';
import { readLatestSignInLink } from '../support/mailbox';
import { seedRecipes } from '../support/seed-documents';
import { expect, test } from './support/fixtures';
import { openLink } from './support/links';
import { getButton, getField, getSheetButton, getText, submitCredentials } from './support/phone';

test('a wrong password gives an inline error', async ({ openPhone }) => {
  const { email } = await createTestUser();
  const page = await openPhone();
  await page.goto('/sign-in');

  await submitCredentials(page, { email, password: 'not the password' });

  await expect(page.getByRole('alert')).toHaveText("That e-mail and password don't match.");
});

test('the first link sign-in ends the other sessions and offers a new password and the members', async ({
  openPhone,
}) => {
  const { owner } = await createTwoMemberHousehold();
  const [passwordPage, page] = await Promise.all([openPhone(owner), openPhone()]);
  await page.goto('/sign-in');
  await getField(page, 'E-mail').fill(owner.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send link').click();
  await getText(page, 'Check your inbox').waitFor();

  await openLink(page, await readLatestSignInLink(owner.email));
  await getButton(page, 'Sign in').click();

  await expect(getText(page, 'Member 1')).toBeVisible();
  await expect(getButton(passwordPage, 'Create account')).toBeVisible();
  await getButton(page, 'Set a new password').click();
  await page.getByLabel('New password', { exact: true }).fill('a new password');
  await getSheetButton(page, 'Save').click();
  await getButton(page, 'Stay in this household').click();
  await expect(getText(page, 'No recipes yet')).toBeVisible();
  await expect(signInWithPassword(owner.email, 'a new password')).resolves.toHaveProperty('idToken');
});

test('"Start afresh" works on the device that was signed in with the voided password', async ({ openPhone }) => {
  const { householdId, owner, member } = await createTwoMemberHousehold();
  const page = await openPhone(owner);
  await callFunction(null, 'issueToken', { email: owner.email, locale: 'en' });
  await openLink(page, await readLatestSignInLink(owner.email));
  await getButton(page, 'Sign in').click();

  await getButton(page, 'Start afresh').click();
  await getSheetButton(page, 'Leave household').click();
  await getButton(page, 'Continue').click();

  await expect(getField(page, 'Household name')).toBeVisible();
  expect(await readMemberRoles(householdId)).toEqual({ [member.userId]: 'owner' });
});

test('language and theme follow the user to another device', async ({ openPhone }) => {
  const { owner } = await createTestHousehold();
  const [page, otherPage] = await Promise.all([openPhone(owner), openPhone(owner)]);

  await getButton(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(getText(otherPage, 'Noch keine Rezepte')).toBeVisible();
  await expect(otherPage.getByRole('main')).toHaveCSS('background-color', 'rgb(18, 23, 19)');
});

test("deleting the last member's account signs out and removes the household", async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold();
  await seedRecipes(householdId, [{ title: 'Soup', lines: ['1 leek'] }]);
  const page = await openPhone(owner);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete account').click();
  await getSheetButton(page, 'Delete account').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect.poll(() => listStoredRecipes(householdId)).toEqual([]);
});
