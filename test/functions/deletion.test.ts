import { Timestamp } from 'firebase-admin/firestore';

import { unwrapResult } from '@core/result';

import { getAdminAuth, getAdminFirestore } from '../../dev/backend/admin';
import { createTestHousehold, createTestUser, createTwoMemberHousehold, type TestUser } from '../support/accounts';
import { callFunction, getFailureCode } from '../support/call-function';
import { readMemberRoles, readStoredData, waitForDeletion } from '../support/documents';
import { createTestInvite } from '../support/invites';

const CONTENT_PATHS = [
  'recipes/recipe',
  'shopping_shares/share',
  'media/photo-1',
  'media/photo-1/chunks/0',
  'media/scan-without-manifest/chunks/0',
  'import_jobs/job/preview_pages/0',
];

/** Stores one document of each kind below the household and returns their paths. */
async function storeContent(householdId: string, author: TestUser): Promise<string[]> {
  const paths = CONTENT_PATHS.map((path) => `households/${householdId}/${path}`);
  await Promise.all(paths.map((path) => getAdminFirestore().doc(path).set({ created_by: author.userId })));
  return paths;
}

async function listExistingPaths(paths: string[]): Promise<string[]> {
  const documents = await Promise.all(paths.map(readStoredData));
  return paths.filter((_, index) => documents[index] !== undefined);
}

async function hasLogin({ userId }: TestUser): Promise<boolean> {
  return (await getAdminAuth().getUsers([{ uid: userId }])).users.length > 0;
}

it.each(['deleteHousehold', 'deleteAccount'] as const)(
  '%s by the last member deletes the household with its content, media and invites',
  async (name) => {
    const { householdId, owner } = await createTestHousehold();
    const invitePath = `invites/${(await createTestInvite(owner)).inviteId}`;
    const paths = [
      `households/${householdId}`,
      `households/${householdId}/members/${owner.userId}`,
      ...(await storeContent(householdId, owner)),
    ];

    unwrapResult(await callFunction(owner, name, {}));
    // The trigger deletes the invites last.
    await waitForDeletion(invitePath);

    expect(await listExistingPaths(paths)).toEqual([]);
  },
);

describe('deleteHousehold', () => {
  it('leaves the owner without a household', async () => {
    const { owner } = await createTestHousehold();
    await callFunction(owner, 'deleteHousehold', {});
    expect(await readStoredData(`users/${owner.userId}`)).toMatchObject({ household_id: null });
  });

  it('refuses a household with other members', async () => {
    const { owner } = await createTwoMemberHousehold();
    expect(getFailureCode(await callFunction(owner, 'deleteHousehold', {}))).toBe('household_not_empty');
  });
});

describe('deleteAccount by a member', () => {
  let household: Awaited<ReturnType<typeof createTwoMemberHousehold>>;
  let contentPaths: string[];

  beforeAll(async () => {
    household = await createTwoMemberHousehold();
    contentPaths = await storeContent(household.householdId, household.member);
    unwrapResult(await callFunction(household.member, 'deleteAccount', {}));
  });

  it('deletes the login', async () => {
    expect(await hasLogin(household.member)).toBe(false);
  });

  it('ends the membership', async () => {
    expect(await readMemberRoles(household.householdId)).toEqual({ [household.owner.userId]: 'owner' });
  });

  it("leaves the member's content with the household", async () => {
    expect(await listExistingPaths(contentPaths)).toEqual(contentPaths);
  });

  it('replaces the profile with an expiring tombstone', async () => {
    expect(await readStoredData(`users/${household.member.userId}`)).toEqual({
      sessions_valid_from: expect.any(Number),
      expires_at: expect.any(Timestamp),
    });
  });

  it("refuses the account's unexpired ID token", async () => {
    const result = await callFunction(household.member, 'createHousehold', { name: 'Home', display_name: 'Name' });
    expect(getFailureCode(result)).toBe('unauthenticated');
  });
});

describe('deleteAccount', () => {
  it('deletes the login of a user without a household', async () => {
    const user = await createTestUser();
    await callFunction(user, 'deleteAccount', {});
    expect(await hasLogin(user)).toBe(false);
  });

  it('refuses an owner with other members', async () => {
    const { owner } = await createTwoMemberHousehold();
    expect(getFailureCode(await callFunction(owner, 'deleteAccount', {}))).toBe('owner_must_transfer');
    expect(await hasLogin(owner)).toBe(true);
  });
});
