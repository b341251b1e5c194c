import { unwrapResult } from '@core/result';

import { createTestHousehold, createTestUser, createTwoMemberHousehold } from '../support/accounts';
import { callFunction, getFailureCode } from '../support/call-function';
import { readMemberRoles, readStoredData } from '../support/documents';
import { createTestInvite, readInviteStatus } from '../support/invites';

describe('createHousehold', () => {
  const request = { name: ' Shared flat ', display_name: 'Founder' };

  async function createHouseholdAsNewUser() {
    const user = await createTestUser();
    const response = unwrapResult(await callFunction(user, 'createHousehold', request));
    return { userId: user.userId, householdId: response.household_id };
  }

  it('stores the trimmed name and the owner', async () => {
    const { userId, householdId } = await createHouseholdAsNewUser();
    expect(await readStoredData(`households/${householdId}`)).toMatchObject({
      household_id: householdId,
      name: 'Shared flat',
      owner_id: userId,
    });
  });

  it('makes the caller a member with the role owner', async () => {
    const { userId, householdId } = await createHouseholdAsNewUser();
    expect(await readStoredData(`households/${householdId}/members/${userId}`)).toEqual({
      household_id: householdId,
      user_id: userId,
      display_name: 'Founder',
      role: 'owner',
      joined_at: expect.any(Number),
    });
  });

  it("stores the household and the display name in the caller's profile", async () => {
    const { userId, householdId } = await createHouseholdAsNewUser();
    expect(await readStoredData(`users/${userId}`)).toEqual({ household_id: householdId, display_name: 'Founder' });
  });

  it('refuses a user who has a household', async () => {
    const { member } = await createTwoMemberHousehold();
    expect(getFailureCode(await callFunction(member, 'createHousehold', request))).toBe('already_in_household');
  });
});

describe('setDisplayName', () => {
  it('updates the profile and the membership', async () => {
    const { householdId, member } = await createTwoMemberHousehold();
    const update = { display_name: 'Renamed' };
    await callFunction(member, 'setDisplayName', update);
    expect(await readStoredData(`users/${member.userId}`)).toMatchObject(update);
    expect(await readStoredData(`households/${householdId}/members/${member.userId}`)).toMatchObject(update);
  });

  it('creates the profile of a user without a household', async () => {
    const user = await createTestUser();
    await callFunction(user, 'setDisplayName', { display_name: 'Renamed' });
    expect(await readStoredData(`users/${user.userId}`)).toEqual({ display_name: 'Renamed' });
  });
});

describe('removeMember', () => {
  it('ends the membership', async () => {
    const { householdId, owner, member } = await createTwoMemberHousehold();
    await callFunction(owner, 'removeMember', { user_id: member.userId });
    expect(await readMemberRoles(householdId)).toEqual({ [owner.userId]: 'owner' });
    expect(await readStoredData(`users/${member.userId}`)).toMatchObject({ household_id: null });
  });

  it('revokes the open invites of other members too', async () => {
    const { owner, member } = await createTwoMemberHousehold();
    const invite = await createTestInvite(owner);
    await callFunction(owner, 'removeMember', { user_id: member.userId });
    expect(await readInviteStatus(invite)).toBe('revoked');
  });

  it('refuses to remove the owner', async () => {
    const { owner } = await createTwoMemberHousehold();
    expect(getFailureCode(await callFunction(owner, 'removeMember', { user_id: owner.userId }))).toBe(
      'owner_must_transfer',
    );
  });
});

it.each(['removeMember', 'transferOwnership'] as const)('%s refuses the owner of another household', async (name) => {
  const { member } = await createTwoMemberHousehold();
  const stranger = (await createTestHousehold()).owner;
  expect(getFailureCode(await callFunction(stranger, name, { user_id: member.userId }))).toBe('not_found');
});

describe('transferOwnership', () => {
  it('makes the member the only owner', async () => {
    const { householdId, owner, member } = await createTwoMemberHousehold();
    await callFunction(owner, 'transferOwnership', { user_id: member.userId });
    expect(await readMemberRoles(householdId)).toEqual({ [owner.userId]: 'member', [member.userId]: 'owner' });
    expect(await readStoredData(`households/${householdId}`)).toMatchObject({ owner_id: member.userId });
  });

  it('changes nothing when the owner names themselves', async () => {
    const { householdId, owner } = await createTestHousehold();
    unwrapResult(await callFunction(owner, 'transferOwnership', { user_id: owner.userId }));
    expect(await readMemberRoles(householdId)).toEqual({ [owner.userId]: 'owner' });
  });
});

describe('leaveHousehold', () => {
  it("ends the caller's membership", async () => {
    const { householdId, owner, member } = await createTwoMemberHousehold();
    await callFunction(member, 'leaveHousehold', {});
    expect(await readMemberRoles(householdId)).toEqual({ [owner.userId]: 'owner' });
    expect(await readStoredData(`users/${member.userId}`)).toMatchObject({ household_id: null });
  });

  it("revokes only the caller's open invites", async () => {
    const { owner, member } = await createTwoMemberHousehold();
    const invites = [await createTestInvite(member), await createTestInvite(owner)];
    await callFunction(member, 'leaveHousehold', {});
    expect(await Promise.all(invites.map(readInviteStatus))).toEqual(['revoked', 'open']);
  });

  it.each([1, 2])('refuses the owner of a household of %d', async (memberCount) => {
    const { owner } = await createTestHousehold({ memberCount });
    expect(getFailureCode(await callFunction(owner, 'leaveHousehold', {}))).toBe('owner_must_transfer');
  });

  it('lets the former owner leave after a transfer', async () => {
    const { householdId, owner, member } = await createTwoMemberHousehold();
    await callFunction(owner, 'transferOwnership', { user_id: member.userId });
    await callFunction(owner, 'leaveHousehold', {});
    expect(await readMemberRoles(householdId)).toEqual({ [member.userId]: 'owner' });
  });
});
