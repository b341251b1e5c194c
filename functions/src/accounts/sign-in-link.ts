import type { Auth, UserRecord } from 'firebase-admin/auth';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { FailureError } from '@core/failure';
import { userProfileSchema } from '@domain/account/user-profile';
import type { CallRequest, CallResponse } from '@domain/server/server-api';

import { getSessionCutoff, waitForSessionCutoff } from './sessions';
import { buildSignInMail } from './sign-in-mail';
import { revokeOpenInvites } from '../households/invites';
import { getUserReference } from '../platform/access';
import type { Caller } from '../platform/define-callable';
import { buildLink, generateToken, hashToken } from '../platform/link-token';
import type { Mailer } from '../platform/mailer';
import { enforceRateLimit, type RateLimit } from '../platform/rate-limit';

export interface SignInServices {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  getLinkOrigin: () => string;
}

const LINK_LIFETIME_MINUTES = 15;
const LINK_LIFETIME_MS = LINK_LIFETIME_MINUTES * 60 * 1000;

// The window equals a link's lifetime, so an address that someone else has exhausted always holds a valid link.
export const EMAIL_RATE_LIMIT: RateLimit = { action: 'issueToken:email', maxCount: 5, windowMs: LINK_LIFETIME_MS };
export const IP_RATE_LIMIT: RateLimit = { action: 'issueToken:ip', maxCount: 20, windowMs: LINK_LIFETIME_MS };

/** The document `sign_in_tokens/{token hash}`. */
const storedTokenSchema = z.object({
  email: z.string(),
  expires_at: z.custom<Timestamp>((value) => value instanceof Timestamp),
});

function getTokenReference(firestore: Firestore, token: string): DocumentReference {
  return firestore.collection('sign_in_tokens').doc(hashToken(token));
}

/** Never looks the account up, so neither the response nor its duration tells whether one exists. */
export async function sendSignInLink(
  { firestore, mailer, getLinkOrigin }: SignInServices,
  caller: Caller,
  { email, locale }: CallRequest<'issueToken'>,
): Promise<void> {
  if (caller.ipAddress) await enforceRateLimit(firestore, IP_RATE_LIMIT, caller.ipAddress);
  await enforceRateLimit(firestore, EMAIL_RATE_LIMIT, email);

  const token = generateToken();
  const link = buildLink(getLinkOrigin(), 'signIn', token);
  const expiresAt = Timestamp.fromMillis(Date.now() + LINK_LIFETIME_MS);
  await getTokenReference(firestore, token).create({ email, expires_at: expiresAt });
  await mailer.sendMail(buildSignInMail({ to: email, locale, link, lifetimeMinutes: LINK_LIFETIME_MINUTES }));
}

/** Deletes the stored token and returns the address that it was sent to. */
function consumeToken(firestore: Firestore, token: string): Promise<string> {
  const reference = getTokenReference(firestore, token);
  return firestore.runTransaction(async (transaction) => {
    const storedToken = storedTokenSchema.optional().parse((await transaction.get(reference)).data());
    if (!storedToken || storedToken.expires_at.toMillis() <= Date.now()) {
      throw new FailureError('sign_in_link_invalid', 'The sign-in token is unknown, used or expired');
    }
    transaction.delete(reference);
    return storedToken.email;
  });
}

async function findOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0] ?? auth.createUser({ email, emailVerified: true });
}

/**
 * Anyone can register any address with a password. So when its owner first proves control of it, everything that the
 * registrant could use to get back in is voided: the password, the sessions and the account's open invites.
 */
async function secureUnverifiedAccount({ auth, firestore }: SignInServices, userId: string): Promise<void> {
  // The suffix satisfies any password policy of the project.
  await auth.updateUser(userId, { password: `${generateToken()}aA1!` });
  await auth.revokeRefreshTokens(userId);

  const cutoff = getSessionCutoff();
  const userReference = getUserReference(firestore, userId);
  await firestore.runTransaction(async (transaction) => {
    const householdId = userProfileSchema.parse((await transaction.get(userReference)).data() ?? {}).household_id;
    if (householdId) await revokeOpenInvites(firestore, { householdId, creatorId: userId }, transaction);
    transaction.set(userReference, { sessions_valid_from: cutoff }, { merge: true });
  });

  // Set last, so that the next link repeats all steps if one of them has failed.
  await auth.updateUser(userId, { emailVerified: true });
  await waitForSessionCutoff(cutoff);
}

export async function redeemSignInToken(services: SignInServices, token: string): Promise<CallResponse<'redeemToken'>> {
  const email = await consumeToken(services.firestore, token);
  const user = await findOrCreateUser(services.auth, email);
  if (!user.emailVerified) await secureUnverifiedAccount(services, user.uid);
  return { custom_token: await services.auth.createCustomToken(user.uid), was_password_voided: !user.emailVerified };
}
