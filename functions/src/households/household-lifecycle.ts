import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import type { CallRequest } from '@domain/server/server-api';

import {
  deleteMembership,
  getHouseholdReference,
  queryInvites,
  requireOwnership,
  writeHousehold,
} from './household-documents';
import { revokeOpenInvites } from './invites';
import { requireSession, type Membership } from '../platform/access';
import type { Caller } from '../platform/define-callable';

/** Returns the id of the new household. */
export function createHousehold(
  firestore: Firestore,
  caller: Caller,
  request: CallRequest<'createHousehold'>,
): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const { userId, householdId } = await requireSession(firestore, caller, transaction);
    if (householdId) throw new FailureError('already_in_household', `User ${userId} is in household ${householdId}`);
    return writeHousehold(firestore, request.name, { userId, displayName: request.display_name }, transaction);
  });
}

/** Ends all access to the household of `lastMember`. Deleting its document triggers `purgeHousehold`. */
export async function closeHousehold(
  firestore: Firestore,
  lastMember: Membership,
  transaction: Transaction,
): Promise<void> {
  await revokeOpenInvites(firestore, { householdId: lastMember.householdId }, transaction);
  deleteMembership(firestore, lastMember, transaction);
  transaction.delete(getHouseholdReference(firestore, lastMember.householdId));
}

export function deleteHousehold(firestore: Firestore, caller: Caller): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { memberIds, ...owner } = await requireOwnership(firestore, caller, transaction);
    if (memberIds.length > 1) {
      throw new FailureError('household_not_empty', `Household ${owner.householdId} has ${memberIds.length} members`);
    }
    await closeHousehold(firestore, owner, transaction);
  });
}

/** Deletes the content, media and invites of a deleted household. It is idempotent. */
export async function purgeHousehold(firestore: Firestore, householdId: string): Promise<void> {
  const household = getHouseholdReference(firestore, householdId);
  // Jobs go first, because a running import writes recipes for as long as its job exists.
  await firestore.recursiveDelete(household.collection('import_jobs'));
  await firestore.recursiveDelete(household);
  const invites = await queryInvites(firestore, householdId).get();
  await Promise.all(invites.docs.map((invite) => invite.ref.delete()));
}
