import { randomBytes } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import { unwrapResult } from '@core/result';
import { EMAIL_RATE_LIMIT, IP_RATE_LIMIT } from '@functions/accounts/sign-in-link';
import { generateToken, hashToken } from '@functions/platform/link-token';

import { getAdminAuth, getAdminFirestore } from '../../dev/backend/admin';
import { getServiceOrigin } from '../../dev/ports';
import {
  createTestHousehold,
  createTestUser,
  createTwoMemberHousehold,
  createUniqueEmail,
  signInWithCustomToken,
  signInWithPassword,
  type TestSession,
  type TestUser,
} from '../support/accounts';
import { callFunction, callFunctionUnchecked, getFailureCode } from '../support/call-function';
import { readStoredData } from '../support/documents';
import { createTestInvite, readInviteStatus, type TestInvite } from '../support/invites';
import { getLinkToken, listMails, readLatestSignInLink } from '../support/mailbox';

function requestLink(email: string, headers?: Record<string, string>) {
  return callFunctionUnchecked(null, 'issueToken', { email, locale: 'en' }, headers);
}

async function requestToken(email: string): Promise<string> {
  unwrapResult(await requestLink(email));
  return getLinkToken(await readLatestSignInLink(email));
}

function redeemToken(token: string, session: TestSession | null = null) {
  return callFunction(session, 'redeemToken', { token });
}

async function signInByLink(email: string, currentSession?: TestSession) {
  const response = unwrapResult(await redeemToken(await requestToken(email), currentSession));
  const session = await signInWithCustomToken(response.custom_token);
  const claims = await getAdminAuth().verifyIdToken(session.idToken);
  return { session, claims, wasPasswordVoided: response.was_password_voided };
}

describe('issueToken', () => {
  it.each([
    ['en', 'Your sign-in link for Korbello'],
    ['de', 'Dein Anmeldelink für Korbello'],
  ] as const)('sends the mail in the locale %s', async (locale, subject) => {
    const email = createUniqueEmail();
    await callFunction(null, 'issueToken', { email, locale });
    expect(await listMails(email)).toMatchObject([{ subject }]);
  });

  it('puts the same link into the text and the HTML', async () => {
    const email = createUniqueEmail();
    await requestLink(email);
    const [mail] = await listMails(email);
    expect(mail?.html).toContain(`href="${mail?.link}"`);
  });

  it("takes the link's origin from the settings, not from request headers", async () => {
    const email = createUniqueEmail();
    await requestLink(email, { origin: 'https://other.test', 'x-forwarded-host': 'other.test' });
    expect((await readLatestSignInLink(email)).split('#')[0]).toBe(`${getServiceOrigin('app')}/sign-in-link`);
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const email = createUniqueEmail();
    await requestLink(` ${email.toUpperCase()} `);
    expect(await listMails(email)).toHaveLength(1);
  });

  it('responds alike for a known and an unknown address', async () => {
    const { email } = await createTestUser();
    const expected = { ok: true, value: {} };
    expect([await requestLink(email), await requestLink(createUniqueEmail())]).toEqual([expected, expected]);
  });

  it('creates no account', async () => {
    const email = createUniqueEmail();
    await requestLink(email);
    expect((await getAdminAuth().getUsers([{ email }])).users).toEqual([]);
  });

  it('stores only the hash of the token', async () => {
    const email = createUniqueEmail();
    const token = await requestToken(email);
    expect(await readStoredData(`sign_in_tokens/${hashToken(token)}`)).toEqual({
      email,
      expires_at: expect.any(Timestamp),
    });
  });

  it('limits the requests per e-mail address', async () => {
    const email = createUniqueEmail();
    for (let count = 0; count < EMAIL_RATE_LIMIT.maxCount; count++) unwrapResult(await requestLink(email));
    expect(getFailureCode(await requestLink(email))).toBe('rate_limited');
  });

  it('limits the requests per IP address, whatever the client puts before it in X-Forwarded-For', async () => {
    const peerAddress = `2001:db8::${randomBytes(2).toString('hex')}:${randomBytes(2).toString('hex')}`;
    const requestFromPeer = (index: number) =>
      requestLink(createUniqueEmail(), { 'x-forwarded-for': `192.0.2.${index}, ${peerAddress}` });
    for (let index = 0; index < IP_RATE_LIMIT.maxCount; index++) unwrapResult(await requestFromPeer(index));
    expect(getFailureCode(await requestFromPeer(IP_RATE_LIMIT.maxCount))).toBe('rate_limited');
  });

  it('reports a mail that the SMTP server refuses', async () => {
    expect(getFailureCode(await requestLink(`${createUniqueEmail()}.invalid`))).toBe('mail_delivery_failed');
  });
});

describe('redeemToken', () => {
  it('creates a verified account for an unknown address', async () => {
    const email = createUniqueEmail();
    expect(await signInByLink(email)).toMatchObject({
      claims: { email, email_verified: true },
      wasPasswordVoided: false,
    });
  });

  it("signs in to the link's account when a stranger calls it", async () => {
    const email = createUniqueEmail();
    expect((await signInByLink(email, await createTestUser())).claims.email).toBe(email);
  });

  it('refuses an unknown token', async () => {
    expect(getFailureCode(await redeemToken(generateToken()))).toBe('sign_in_link_invalid');
  });

  it('refuses an expired token', async () => {
    const token = await requestToken(createUniqueEmail());
    await getAdminFirestore()
      .doc(`sign_in_tokens/${hashToken(token)}`)
      .update({ expires_at: Timestamp.now() });
    expect(getFailureCode(await redeemToken(token))).toBe('sign_in_link_invalid');
  });

  it('refuses a used token', async () => {
    const token = await requestToken(createUniqueEmail());
    unwrapResult(await redeemToken(token));
    expect(getFailureCode(await redeemToken(token))).toBe('sign_in_link_invalid');
  });
});

describe('a link sign-in to an unverified account', () => {
  let registrant: TestUser;
  let ownInvite: TestInvite;
  let otherInvite: TestInvite;
  let signIn: Awaited<ReturnType<typeof signInByLink>>;

  beforeAll(async () => {
    const { owner, member } = await createTwoMemberHousehold();
    registrant = owner;
    ownInvite = await createTestInvite(owner);
    otherInvite = await createTestInvite(member);
    signIn = await signInByLink(owner.email);
  });

  it('keeps the user id', () => {
    expect(signIn.claims.uid).toBe(registrant.userId);
  });

  it('reports the voided password', () => {
    expect(signIn.wasPasswordVoided).toBe(true);
  });

  it('voids the password', async () => {
    await expect(signInWithPassword(registrant.email, registrant.password)).rejects.toThrow('INVALID_PASSWORD');
  });

  it('ends the earlier session', async () => {
    expect(getFailureCode(await callFunction(registrant, 'createInvite', {}))).toBe('unauthenticated');
  });

  it('gives the new session access to the household', async () => {
    expect(getFailureCode(await callFunction(signIn.session, 'createInvite', {}))).toBeNull();
  });

  it("revokes the account's open invites", async () => {
    expect(await readInviteStatus(ownInvite)).toBe('revoked');
  });

  it("keeps other members' invites open", async () => {
    expect(await readInviteStatus(otherInvite)).toBe('open');
  });

  it('voids nothing on the next link sign-in', async () => {
    expect((await signInByLink(registrant.email)).wasPasswordVoided).toBe(false);
  });
});

describe('a link sign-in to a verified account', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = (await createTestHousehold()).owner;
    await getAdminAuth().updateUser(user.userId, { emailVerified: true });
    await signInByLink(user.email);
  });

  it('keeps the password', async () => {
    await expect(signInWithPassword(user.email, user.password)).resolves.toHaveProperty('idToken');
  });

  it('keeps the earlier session', async () => {
    expect(getFailureCode(await callFunction(user, 'createInvite', {}))).toBeNull();
  });
});
