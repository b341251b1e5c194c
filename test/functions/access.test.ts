import type { accountCalls } from '@domain/account/account-calls';
import type { householdCalls } from '@domain/household/household-calls';
import type { CallRequest } from '@domain/server/server-api';
import { getSessionCutoff } from '@functions/accounts/sessions';
import { getUserReference } from '@functions/platform/access';
import { generateToken } from '@functions/platform/link-token';

import { getAdminFirestore } from '../../dev/backend/admin';
import { createTestHousehold, createTestUser, createTwoMemberHousehold } from '../support/accounts';
import { callFunctionUnchecked, getFailureCode } from '../support/call-function';

type Name = keyof typeof accountCalls | keyof typeof householdCalls;
type PublicName = 'issueToken' | 'redeemToken' | 'previewInvite';

const OWNER_CALLS = ['revokeInvite', 'removeMember', 'transferOwnership', 'deleteHousehold'] as const;
const MEMBER_CALLS = [...OWNER_CALLS, 'createInvite', 'leaveHousehold'] as const;
const SIGNED_IN_CALLS = [
  ...MEMBER_CALLS,
  'createHousehold',
  'joinHousehold',
  'setDisplayName',
  'deleteAccount',
] as const;

const VALID_REQUESTS: { [Key in Exclude<Name, PublicName>]: CallRequest<Key> } = {
  setDisplayName: { display_name: 'Name' },
  deleteAccount: {},
  createHousehold: { name: 'Home', display_name: 'Name' },
  createInvite: {},
  revokeInvite: { invite_id: 'invite' },
  joinHousehold: { token: generateToken(), display_name: 'Name' },
  removeMember: { user_id: 'user' },
  transferOwnership: { user_id: 'user' },
  leaveHousehold: {},
  deleteHousehold: {},
};

const MALFORMED_REQUESTS: Record<Name, unknown[]> = {
  issueToken: [
    { email: 'no-address', locale: 'en' },
    { email: 'first@korbello.test\r\nBcc: second@korbello.test', locale: 'en' },
    { email: 'first@korbello.test,second@korbello.test', locale: 'en' },
    { email: 'first@korbello.test', locale: 'constructor' },
  ],
  redeemToken: [{}, { token: 'short' }],
  setDisplayName: [{ display_name: '  ' }, { display_name: 'x'.repeat(41) }],
  deleteAccount: [null],
  createHousehold: [
    { name: ' ', display_name: 'Name' },
    { name: 'x'.repeat(41), display_name: 'Name' },
    { name: 'Home' },
  ],
  createInvite: ['text'],
  revokeInvite: [{ invite_id: '../users/user' }],
  previewInvite: [{ token: 7 }],
  joinHousehold: [{ token: 'short', display_name: 'Name' }],
  removeMember: [{ user_id: '' }],
  transferOwnership: [{ user_id: 'user/recipes/recipe' }],
  leaveHousehold: [7],
  deleteHousehold: [true],
};

it.each(SIGNED_IN_CALLS)('%s refuses a signed-out caller', async (name) => {
  expect(getFailureCode(await callFunctionUnchecked(null, name, VALID_REQUESTS[name]))).toBe('unauthenticated');
});

it.each(SIGNED_IN_CALLS)('%s refuses an ended session', async (name) => {
  const { owner } = await createTestHousehold();
  await getUserReference(getAdminFirestore(), owner.userId).update({ sessions_valid_from: getSessionCutoff() });
  expect(getFailureCode(await callFunctionUnchecked(owner, name, VALID_REQUESTS[name]))).toBe('unauthenticated');
});

it.each(MEMBER_CALLS)('%s refuses a user without a household', async (name) => {
  const stranger = await createTestUser();
  expect(getFailureCode(await callFunctionUnchecked(stranger, name, VALID_REQUESTS[name]))).toBe('forbidden');
});

it.each(OWNER_CALLS)('%s refuses a member who is not the owner', async (name) => {
  const { member } = await createTwoMemberHousehold();
  expect(getFailureCode(await callFunctionUnchecked(member, name, VALID_REQUESTS[name]))).toBe('forbidden');
});

describe.each(Object.keys(MALFORMED_REQUESTS) as Name[])('%s', (name) => {
  it.each(MALFORMED_REQUESTS[name])('refuses the malformed request %j', async (request) => {
    const { owner } = await createTestHousehold();
    expect(getFailureCode(await callFunctionUnchecked(owner, name, request))).toBe('invalid_input');
  });
});
