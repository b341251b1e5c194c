import { createTestHousehold, createTestUser, createTwoMemberHousehold, createUniqueEmail } from '../support/accounts';
import { callFunction } from '../support/call-function';
import { readMemberRoles } from '../support/documents';
import { createTestInvite } from '../support/invites';
import { expect, test } from './support/fixtures';
import { openLink } from './support/links';
import { getBanner, getButton, getField, getSheetButton, getText, submitCredentials } from './support/phone';

test('acceptance 8: a sixth user is told that the household is full', async ({ openPhone }) => {
  const { householdId, owner } = await createTestHousehold({ memberCount: 4 });
  const [fifthInvite, sixthInvite] = [await createTestInvite(owner), await createTestInvite(owner)];
  await callFunction(await createTestUser(), 'joinHousehold', { token: fifthInvite.token, display_name: 'Fifth' });
  const page = await openPhone();
  await page.goto('/sign-in');
  await submitCredentials(page, await createTestUser());
  await getField(page, 'Household name').waitFor();

  await openLink(page, sixthInvite.url);

  await expect(getText(page, 'This household is full (5/5)')).toBeVisible();
  await expect(getButton(page, 'Join')).toBeHidden();
  expect(Object.keys(await readMemberRoles(householdId))).toHaveLength(5);
});

test('an invite survives a restart and sign-up, and skips household setup', async ({ openPhone }) => {
  const { owner } = await createTestHousehold({ name: 'Our flat' });
  const ownerPage = await openPhone(owner, { permissions: ['clipboard-read', 'clipboard-write'] });
  await getButton(ownerPage, 'Settings').click();
  await getButton(ownerPage, 'Invite').click();
  await getText(ownerPage, 'Invite copied').waitFor();
  const message = await ownerPage.evaluate(() => navigator.clipboard.readText());
  expect(message).toContain('This link works once');

  const page = await openPhone();
  await openLink(page, message.slice(message.indexOf('http')));
  await expect(getText(page, '1 of 5 members')).toBeVisible();
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await submitCredentials(page, { email: createUniqueEmail(), password: 'long enough' });
  await getField(page, 'Your name').fill('Newcomer');
  await getButton(page, 'Join').click();

  await expect(getBanner(page)).toHaveText('Our flat');
  await expect(getText(ownerPage, 'Newcomer')).toBeVisible();
});

test('a revoked invite says so', async ({ openPhone }) => {
  const { owner } = await createTestHousehold();
  const invite = await createTestInvite(owner);
  const page = await openPhone(owner);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Revoke invite').click();
  await expect(getButton(page, 'Revoke invite')).toBeHidden();

  await openLink(page, invite.url);

  await expect(getText(page, 'This invite was revoked')).toBeVisible();
});

test('a removed member is told at once', async ({ openPhone }) => {
  const { owner, member } = await createTwoMemberHousehold();
  const [ownerPage, memberPage] = await Promise.all([openPhone(owner), openPhone(member)]);

  await getButton(ownerPage, 'Settings').click();
  await getButton(ownerPage, 'Options for Member 1').click();
  await getSheetButton(ownerPage, 'Remove from household').click();

  await expect(getText(memberPage, 'You are no longer a member')).toBeVisible();
});

test('the owner can leave only after a transfer', async ({ openPhone }) => {
  const { householdId, owner, member } = await createTwoMemberHousehold();
  const page = await openPhone(owner);
  await getButton(page, 'Settings').click();
  const leaveRow = page.getByRole('button', { name: 'Leave household' });
  await expect(leaveRow).toContainText('Make another member the owner first.');

  await getButton(page, 'Options for Member 1').click();
  await getSheetButton(page, 'Make owner').click();
  await leaveRow.click();
  await getSheetButton(page, 'Leave household').click();

  await expect(getField(page, 'Household name')).toBeVisible();
  expect(await readMemberRoles(householdId)).toEqual({ [member.userId]: 'owner' });
});

test('deleting the household leads back to household setup', async ({ openPhone }) => {
  const page = await openPhone((await createTestHousehold()).owner);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete household').click();
  await getSheetButton(page, 'Delete household').click();

  await expect(getField(page, 'Household name')).toBeVisible();
});
