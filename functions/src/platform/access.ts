import type { Firestore } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { userProfileSchema } from '@domain/account/user-profile';

import type { Caller } from './define-callable';

export interface Membership {
  userId: string;
  householdId: string;
}

export function requireUserId(caller: Caller): string {
  if (!caller.token) throw new FailureError('unauthenticated', 'The caller has no ID token');
  return caller.token.uid;
}

/** Returns the caller's household. It is read from the server-written `users/{uid}.household_id`, never the request. */
export async function requireMembership(firestore: Firestore, caller: Caller): Promise<Membership> {
  const userId = requireUserId(caller);
  const snapshot = await firestore.collection('users').doc(userId).get();
  const householdId = userProfileSchema.parse(snapshot.data() ?? {}).household_id;
  if (!householdId) throw new FailureError('forbidden', `User ${userId} has no household`);
  return { userId, householdId };
}
