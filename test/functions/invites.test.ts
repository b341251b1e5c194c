import { captureResult, unwrapResult } from '@core/result';
import { MAX_MEMBER_COUNT, type Invite } from '@domain/household/household';
import { INVITE_RATE_LIMIT, joinHousehold } from '@functions/households/invites';
import { generateToken } from '@functions/platform/link-token';

import { getAdminAuth, getAdminFirestore } from '../../dev/backend/admin';
import { getServiceOrigin } from '../../dev/ports';
import { createTestHousehold, createTestUser, createTwoMemberHousehold, type TestSession } from '../support/accounts';
import { callFunction, getFailureCode } from '../support/call-function';
import { readStoredData } from '../support/documents';
import { createTestInvite, readInviteStatus, type TestInvite } from '../support/invites';

const DAY_MS = 24 * 60 * 60 * 1000;

function acceptInvite(user: TestSession, { token }: { token: string }) {
  return callFunction(user, 'joinHousehold', { token, display_name: 'Newcomer' });
}

function previewInvite(user: TestSession | null, { token }: { token: string }) {
  return callFunction(user, 'previewInvite', { token });
}

function revokeInvite(user: TestSession, { inviteId }: TestInvite) {
  return callFunction(user, 'revokeInvite', { invite_id: inviteId });
}

async function createHouseholdWithInvite(memberCount = 1) {
  const household = await createTestHousehold({ memberCount });
  return { ...household, invite: await createTestInvite(household.owner) };
}

describe('createInvite', () => {
  it('returns a link with a token of 32 bytes', async () => {
    const { invite } = await createHouseholdWithInvite();
    expect(invite.url).toBe(`${getServiceOrigin('app')}/join#${invite.token}`);
    expect(Buffer.from(invite.token, 'base64url')).toHaveLength(32);
  });

  it("stores a member's invite under the token's hash, without the token", async () => {
    const { householdId, member } = await createTwoMemberHousehold();
    const { inviteId } = await createTestInvite(member);
    expect(await readStoredData(`invites/${inviteId}`)).toEqual({
      invite_id: inviteId,
      household_id: householdId,
      created_by: member.userId,
      expires_at: expect.any(Number),
      status: 'open',
    });
  });

  it('sets the expiry to seven days', async () => {
    const { invite } = await createHouseholdWithInvite();
    const storedInvite = await readStoredData(`invites/${invite.inviteId}`);
    expect((storedInvite?.expires_at - Date.now()) / DAY_MS).toBeCloseTo(7);
  });

  it('limits the invites per user', async () => {
    const { owner } = await createTestHousehold();
    for (let count = 0; count < INVITE_RATE_LIMIT.maxCount; count++) await createTestInvite(owner);
    expect(getFailureCode(await callFunction(owner, 'createInvite', {}))).toBe('rate_limited');
  });
});

describe('previewInvite', () => {
  it('shows the name and the member count to a signed-out caller', async () => {
    const { name, invite } = await createHouseholdWithInvite(3);
    expect(unwrapResult(await previewInvite(null, invite))).toEqual({
      household_name: name,
      member_count: 3,
      is_member: false,
    });
  });

  it('recognises a member', async () => {
    const { owner, invite } = await createHouseholdWithInvite();
    expect(unwrapResult(await previewInvite(owner, invite)).is_member).toBe(true);
  });

  it('does not count a member of another household as a member', async () => {
    const { invite } = await createHouseholdWithInvite();
    const stranger = (await createTestHousehold()).owner;
    expect(unwrapResult(await previewInvite(stranger, invite)).is_member).toBe(false);
  });

  it('leaves the invite open', async () => {
    const { invite } = await createHouseholdWithInvite();
    unwrapResult(await previewInvite(await createTestUser(), invite));
    expect(await readInviteStatus(invite)).toBe('open');
  });
});

describe.each([
  ['previewInvite', previewInvite],
  ['joinHousehold', acceptInvite],
])('%s with an unusable invite', (_name, callWithInvite) => {
  it.each<[Partial<Invite>, string]>([
    [{ expires_at: 0 }, 'invite_expired'],
    [{ status: 'revoked' }, 'invite_revoked'],
    [{ status: 'used' }, 'invite_used'],
  ])('reports %j as %s', async (update, expectedCode) => {
    const { invite } = await createHouseholdWithInvite();
    await getAdminFirestore().doc(`invites/${invite.inviteId}`).update(update);
    expect(getFailureCode(await callWithInvite(await createTestUser(), invite))).toBe(expectedCode);
  });

  it('reports an unknown token as invite_invalid', async () => {
    expect(getFailureCode(await callWithInvite(await createTestUser(), { token: generateToken() }))).toBe(
      'invite_invalid',
    );
  });
});

describe('joinHousehold', () => {
  it('adds the caller as a member', async () => {
    const { householdId, invite } = await createHouseholdWithInvite();
    const user = await createTestUser();

    expect(unwrapResult(await acceptInvite(user, invite))).toEqual({ household_id: householdId });
    expect(await readStoredData(`households/${householdId}/members/${user.userId}`)).toMatchObject({
      role: 'member',
      display_name: 'Newcomer',
    });
    expect(await readStoredData(`users/${user.userId}`)).toEqual({
      household_id: householdId,
      display_name: 'Newcomer',
    });
  });

  it('marks the invite as used', async () => {
    const { invite } = await createHouseholdWithInvite();
    await acceptInvite(await createTestUser(), invite);
    expect(await readInviteStatus(invite)).toBe('used');
  });

  it('succeeds when the same user retries', async () => {
    const { householdId, invite } = await createHouseholdWithInvite();
    const user = await createTestUser();
    await acceptInvite(user, invite);
    expect(unwrapResult(await acceptInvite(user, invite))).toEqual({ household_id: householdId });
  });

  it('leaves the invite open when a member follows it', async () => {
    const { owner, invite } = await createHouseholdWithInvite();
    unwrapResult(await acceptInvite(owner, invite));
    expect(await readInviteStatus(invite)).toBe('open');
  });

  it('refuses a member of another household', async () => {
    const { invite } = await createHouseholdWithInvite();
    const stranger = (await createTestHousehold()).owner;
    expect(getFailureCode(await acceptInvite(stranger, invite))).toBe('already_in_household');
  });

  it('refuses a sixth member', async () => {
    const { invite } = await createHouseholdWithInvite(MAX_MEMBER_COUNT);
    expect(getFailureCode(await acceptInvite(await createTestUser(), invite))).toBe('household_full');
  });
});

describe('concurrent joins', () => {
  /** Runs the handler in this process, because the emulator's cold start would delay the second call past the first. */
  async function joinConcurrently(invites: TestInvite[]) {
    const attempts = await Promise.all(
      invites.map(async ({ token }) => {
        const { idToken } = await createTestUser();
        const caller = { token: await getAdminAuth().verifyIdToken(idToken), ipAddress: null };
        return () => joinHousehold(getAdminFirestore(), caller, { token, display_name: 'Newcomer' });
      }),
    );
    const results = await Promise.all(attempts.map((attempt) => captureResult(attempt)));
    return new Set(results.map(getFailureCode));
  }

  it('admit one of two users with the same link', async () => {
    const { invite } = await createHouseholdWithInvite();
    expect(await joinConcurrently([invite, invite])).toEqual(new Set([null, 'invite_used']));
  });

  it('admit one of two users as the fifth member', async () => {
    const { owner, invite } = await createHouseholdWithInvite(MAX_MEMBER_COUNT - 1);
    expect(await joinConcurrently([invite, await createTestInvite(owner)])).toEqual(new Set([null, 'household_full']));
  });
});

describe('revokeInvite', () => {
  it("lets the owner revoke a member's invite", async () => {
    const { owner, member } = await createTwoMemberHousehold();
    const invite = await createTestInvite(member);
    await revokeInvite(owner, invite);
    expect(await readInviteStatus(invite)).toBe('revoked');
  });

  it('refuses the owner of another household', async () => {
    const { invite } = await createHouseholdWithInvite();
    const stranger = (await createTestHousehold()).owner;
    expect(getFailureCode(await revokeInvite(stranger, invite))).toBe('not_found');
  });

  it('reports an invite that has already been used', async () => {
    const { owner, invite } = await createHouseholdWithInvite();
    await acceptInvite(await createTestUser(), invite);
    expect(getFailureCode(await revokeInvite(owner, invite))).toBe('invite_used');
  });
});
