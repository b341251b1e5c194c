import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';

import {
  deleteMembership,
  getHouseholdReference,
  getMemberReference,
  readHousehold,
  requireOwnership,
} from './household-documents';
import { revokeOpenInvites } from './invites';
import { getUserReference, requireMembership, requireSession, type Membership } from '../platform/access';
import type { Caller } from '../platform/define-callable';

function assertMember(memberIds: string[], userId: string): void {
  if (!memberIds.includes(userId)) throw new FailureError('not_found', `User ${userId} is not a member`);
}

function assertNotOwner(ownerId: string, userId: string): void {
  if (userId === ownerId) throw new FailureError('owner_must_transfer', `User ${userId} owns the household`);
}

export function setDisplayName(firestore: Firestore, caller: Caller, displayName: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { userId, householdId } = await requireSession(firestore, caller, transaction);
    const update = { display_name: displayName };
    transaction.set(getUserReference(firestore, userId), update, { merge: true });
    if (householdId) transaction.update(getMemberReference(firestore, { householdId, userId }), update);
  });
}

/** Revokes every open invite too, because the removed member may know any of the links. */
export function removeMember(firestore: Firestore, caller: Caller, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { userId: ownerId, householdId, memberIds } = await requireOwnership(firestore, caller, transaction);
    assertMember(memberIds, userId);
    assertNotOwner(ownerId, userId);
    await revokeOpenInvites(firestore, { householdId }, transaction);
    deleteMembership(firestore, { householdId, userId }, transaction);
  });
}

export function transferOwnership(firestore: Firestore, caller: Caller, newOwnerId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { userId: ownerId, householdId, memberIds } = await requireOwnership(firestore, caller, transaction);
    assertMember(memberIds, newOwnerId);
    if (newOwnerId === ownerId) return;
    transaction.update(getHouseholdReference(firestore, householdId), { owner_id: newOwnerId });
    transaction.update(getMemberReference(firestore, { householdId, userId: ownerId }), { role: 'member' });
    transaction.update(getMemberReference(firestore, { householdId, userId: newOwnerId }), { role: 'owner' });
  });
}

/** Ends the membership of a user who is not the owner, and revokes that user's open invites. */
export async function endMembership(
  firestore: Firestore,
  { householdId, userId }: Membership,
  transaction: Transaction,
): Promise<void> {
  const { household } = await readHousehold(firestore, householdId, transaction);
  assertNotOwner(household.owner_id, userId);
  await revokeOpenInvites(firestore, { householdId, creatorId: userId }, transaction);
  deleteMembership(firestore, { householdId, userId }, transaction);
}

export function leaveHousehold(firestore: Firestore, caller: Caller): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    await endMembership(firestore, await requireMembership(firestore, caller, transaction), transaction);
  });
}
