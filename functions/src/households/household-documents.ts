import type { CollectionReference, DocumentReference, Firestore, Query, Transaction } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { householdSchema, type Household, type Member } from '@domain/household/household';

import { getUserReference, requireMembership, type Membership } from '../platform/access';
import type { Caller } from '../platform/define-callable';

export function getHouseholdReference(firestore: Firestore, householdId: string): DocumentReference {
  return firestore.collection('households').doc(householdId);
}

function getMembersCollection(firestore: Firestore, householdId: string): CollectionReference {
  return getHouseholdReference(firestore, householdId).collection('members');
}

export function getMemberReference(firestore: Firestore, { householdId, userId }: Membership): DocumentReference {
  return getMembersCollection(firestore, householdId).doc(userId);
}

export function getInviteReference(firestore: Firestore, inviteId: string): DocumentReference {
  return firestore.collection('invites').doc(inviteId);
}

export function queryInvites(firestore: Firestore, householdId: string): Query {
  return firestore.collection('invites').where('household_id', '==', householdId);
}

export async function readHousehold(
  firestore: Firestore,
  householdId: string,
  transaction: Transaction,
): Promise<{ household: Household; memberIds: string[] }> {
  const [household, members] = await Promise.all([
    transaction.get(getHouseholdReference(firestore, householdId)),
    transaction.get(getMembersCollection(firestore, householdId)),
  ]);
  return { household: householdSchema.parse(household.data()), memberIds: members.docs.map(({ id }) => id) };
}

export async function requireOwnership(
  firestore: Firestore,
  caller: Caller,
  transaction: Transaction,
): Promise<Membership & { memberIds: string[] }> {
  const { userId, householdId } = await requireMembership(firestore, caller, transaction);
  const { household, memberIds } = await readHousehold(firestore, householdId, transaction);
  if (household.owner_id !== userId) {
    throw new FailureError('forbidden', `User ${userId} does not own household ${householdId}`);
  }
  return { userId, householdId, memberIds };
}

/** Writes both sides of a membership: the member document, and the `household_id` that grants access. */
export function writeMembership(
  firestore: Firestore,
  { householdId, userId }: Membership,
  member: Pick<Member, 'display_name' | 'role'>,
  transaction: Transaction,
): void {
  transaction.create(getMemberReference(firestore, { householdId, userId }), {
    ...member,
    household_id: householdId,
    user_id: userId,
    joined_at: Date.now(),
  });
  transaction.set(
    getUserReference(firestore, userId),
    { household_id: householdId, display_name: member.display_name },
    { merge: true },
  );
}

export function deleteMembership(firestore: Firestore, membership: Membership, transaction: Transaction): void {
  transaction.delete(getMemberReference(firestore, membership));
  transaction.update(getUserReference(firestore, membership.userId), { household_id: null });
}

/** Writes a new household with `owner` as its only member and returns its id. */
export function writeHousehold(
  firestore: Firestore,
  name: string,
  owner: { userId: string; displayName: string },
  transaction: Transaction,
): string {
  const { userId, displayName } = owner;
  const reference = firestore.collection('households').doc();
  const householdId = reference.id;
  transaction.create(reference, { household_id: householdId, name, owner_id: userId, created_at: Date.now() });
  writeMembership(firestore, { householdId, userId }, { display_name: displayName, role: 'owner' }, transaction);
  return householdId;
}
