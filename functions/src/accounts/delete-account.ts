import type { Auth } from 'firebase-admin/auth';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

import { getSessionCutoff } from './sessions';
import { readHousehold } from '../households/household-documents';
import { closeHousehold } from '../households/household-lifecycle';
import { endMembership } from '../households/memberships';
import { getUserReference, requireSession } from '../platform/access';
import type { Caller } from '../platform/define-callable';

/** Longer than the hour for which an ID token is valid. */
const TOMBSTONE_LIFETIME_MS = 2 * 60 * 60 * 1000;

/** Replaces the profile with a tombstone that locks out the account's unexpired ID tokens, then deletes the login. */
export async function deleteAccount(firestore: Firestore, auth: Auth, caller: Caller): Promise<void> {
  const deletedUserId = await firestore.runTransaction(async (transaction) => {
    const { userId, householdId } = await requireSession(firestore, caller, transaction);
    if (householdId) {
      const { memberIds } = await readHousehold(firestore, householdId, transaction);
      if (memberIds.length === 1) await closeHousehold(firestore, { householdId, userId }, transaction);
      else await endMembership(firestore, { householdId, userId }, transaction);
    }
    transaction.set(getUserReference(firestore, userId), { sessions_valid_from: getSessionCutoff() });
    transaction.delete(firestore.collection('clocks').doc(userId));
    return userId;
  });

  await auth.deleteUser(deletedUserId);
  // Set last, so that the TTL policy never deletes the profile of an account that still exists.
  const expiresAt = Timestamp.fromMillis(Date.now() + TOMBSTONE_LIFETIME_MS);
  await getUserReference(firestore, deletedUserId).update({ expires_at: expiresAt });
}
