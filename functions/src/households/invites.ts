import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { FailureError } from '@core/failure';
import { INVITE_LIFETIME_DAYS, inviteSchema, MAX_MEMBER_COUNT, type Invite } from '@domain/household/household';
import type { CallRequest, CallResponse } from '@domain/server/server-api';

import {
  getInviteReference,
  queryInvites,
  readHousehold,
  requireOwnership,
  writeMembership,
} from './household-documents';
import { findSession, requireMembership, requireSession } from '../platform/access';
import type { Caller } from '../platform/define-callable';
import { generateToken, hashToken } from '../platform/link-token';
import { enforceRateLimit, type RateLimit } from '../platform/rate-limit';

const DAY_MS = 24 * 60 * 60 * 1000;

export const INVITE_RATE_LIMIT: RateLimit = { action: 'createInvite', maxCount: 30, windowMs: DAY_MS };

async function findInvite(firestore: Firestore, inviteId: string, transaction: Transaction): Promise<Invite | null> {
  const snapshot = await transaction.get(getInviteReference(firestore, inviteId));
  return snapshot.exists ? inviteSchema.parse(snapshot.data()) : null;
}

async function readInviteByToken(firestore: Firestore, token: string, transaction: Transaction): Promise<Invite> {
  const invite = await findInvite(firestore, hashToken(token), transaction);
  if (!invite) throw new FailureError('invite_invalid', 'No invite matches the token');
  return invite;
}

function assertInviteValid({ invite_id: inviteId, status, expires_at: expiresAt }: Invite): void {
  if (status === 'used') throw new FailureError('invite_used', `Invite ${inviteId} is used`);
  if (status === 'revoked') throw new FailureError('invite_revoked', `Invite ${inviteId} is revoked`);
  if (expiresAt <= Date.now()) throw new FailureError('invite_expired', `Invite ${inviteId} expired at ${expiresAt}`);
}

/** Stores an invite to the caller's household and returns its token. */
export async function createInvite(firestore: Firestore, caller: Caller): Promise<string> {
  const { userId } = await requireMembership(firestore, caller);
  await enforceRateLimit(firestore, INVITE_RATE_LIMIT, userId);

  const token = generateToken();
  await firestore.runTransaction(async (transaction) => {
    // Checked again under the transaction's lock, so that a concurrent removal cannot leave this invite open.
    const { householdId } = await requireMembership(firestore, caller, transaction);
    const invite: Invite = {
      invite_id: hashToken(token),
      household_id: householdId,
      created_by: userId,
      expires_at: Date.now() + INVITE_LIFETIME_DAYS * DAY_MS,
      status: 'open',
    };
    transaction.create(getInviteReference(firestore, invite.invite_id), invite);
  });
  return token;
}

export function revokeInvite(firestore: Firestore, caller: Caller, inviteId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { householdId } = await requireOwnership(firestore, caller, transaction);
    const invite = await findInvite(firestore, inviteId, transaction);
    if (invite?.household_id !== householdId) {
      throw new FailureError('not_found', `Household ${householdId} has no invite ${inviteId}`);
    }
    if (invite.status === 'used') throw new FailureError('invite_used', `Invite ${inviteId} is used`);
    transaction.update(getInviteReference(firestore, inviteId), { status: 'revoked' });
  });
}

/**
 * Revokes a household's open invites, or only those of `creatorId`. A transaction must read before it writes, so call
 * this after its other reads and before its other writes.
 */
export async function revokeOpenInvites(
  firestore: Firestore,
  { householdId, creatorId }: { householdId: string; creatorId?: string },
  transaction: Transaction,
): Promise<void> {
  const openInvites = queryInvites(firestore, householdId).where('status', '==', 'open');
  const invites = await transaction.get(creatorId ? openInvites.where('created_by', '==', creatorId) : openInvites);
  for (const invite of invites.docs) transaction.update(invite.ref, { status: 'revoked' });
}

export function previewInvite(
  firestore: Firestore,
  caller: Caller,
  token: string,
): Promise<CallResponse<'previewInvite'>> {
  return firestore.runTransaction(
    async (transaction) => {
      const invite = await readInviteByToken(firestore, token, transaction);
      assertInviteValid(invite);
      const { household, memberIds } = await readHousehold(firestore, invite.household_id, transaction);
      const session = await findSession(firestore, caller, transaction);
      return {
        household_name: household.name,
        member_count: memberIds.length,
        is_member: session?.householdId === invite.household_id,
      };
    },
    { readOnly: true },
  );
}

/** Returns the household's id. For one of its members it changes nothing, so a retry is safe. */
export function joinHousehold(
  firestore: Firestore,
  caller: Caller,
  request: CallRequest<'joinHousehold'>,
): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const { userId, householdId: currentHouseholdId } = await requireSession(firestore, caller, transaction);
    const invite = await readInviteByToken(firestore, request.token, transaction);
    const householdId = invite.household_id;
    if (currentHouseholdId === householdId) return householdId;

    assertInviteValid(invite);
    // A full household is reported first, so that nobody leaves their own for one that they cannot join.
    const { memberIds } = await readHousehold(firestore, householdId, transaction);
    if (memberIds.length >= MAX_MEMBER_COUNT) {
      throw new FailureError('household_full', `Household ${householdId} has ${memberIds.length} members`);
    }
    if (currentHouseholdId) {
      throw new FailureError('already_in_household', `User ${userId} is in household ${currentHouseholdId}`);
    }

    const member = { display_name: request.display_name, role: 'member' } as const;
    writeMembership(firestore, { householdId, userId }, member, transaction);
    transaction.update(getInviteReference(firestore, invite.invite_id), { status: 'used' });
    return householdId;
  });
}
