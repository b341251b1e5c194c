import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { FailureError } from '@core/failure';
import { userProfileSchema } from '@domain/account/user-profile';

import type { Caller } from './define-callable';

export interface Session {
  userId: string;
  householdId: string | null;
}

export interface Membership extends Session {
  householdId: string;
}

/** The server-written fields of `users/{uid}`. The security rules decide access from the same two. */
const accessFieldsSchema = userProfileSchema.pick({ household_id: true }).extend({
  /** Epoch seconds. An ID token with an earlier `auth_time` belongs to a session that the server has ended. */
  sessions_valid_from: z.number().default(0),
});

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('users').doc(userId);
}

/** Returns null when the caller is signed out or the session has been ended. */
export async function findSession(
  firestore: Firestore,
  { token }: Caller,
  transaction?: Transaction,
): Promise<Session | null> {
  if (!token) return null;
  const reference = getUserReference(firestore, token.uid);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  const access = accessFieldsSchema.parse(snapshot.data() ?? {});
  return token.auth_time < access.sessions_valid_from ? null : { userId: token.uid, householdId: access.household_id };
}

export async function requireSession(
  firestore: Firestore,
  caller: Caller,
  transaction?: Transaction,
): Promise<Session> {
  const session = await findSession(firestore, caller, transaction);
  if (!session) throw new FailureError('unauthenticated', 'The ID token is missing or its session has been ended');
  return session;
}

/** Returns the caller's household. It is read from the server-written `users/{uid}.household_id`, never the request. */
export async function requireMembership(
  firestore: Firestore,
  caller: Caller,
  transaction?: Transaction,
): Promise<Membership> {
  const { userId, householdId } = await requireSession(firestore, caller, transaction);
  if (!householdId) throw new FailureError('forbidden', `User ${userId} has no household`);
  return { userId, householdId };
}
