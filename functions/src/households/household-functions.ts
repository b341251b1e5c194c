import type { Firestore } from 'firebase-admin/firestore';
import { onDocumentDeleted } from 'firebase-functions/v2/firestore';

import { createHousehold, deleteHousehold, purgeHousehold } from './household-lifecycle';
import { createInvite, joinHousehold, previewInvite, revokeInvite } from './invites';
import { leaveHousehold, removeMember, transferOwnership } from './memberships';
import { defineCallable } from '../platform/define-callable';
import { buildLink } from '../platform/link-token';

export interface HouseholdServices {
  firestore: Firestore;
  getLinkOrigin: () => string;
}

export function createHouseholdFunctions({ firestore, getLinkOrigin }: HouseholdServices) {
  return {
    createHousehold: defineCallable('createHousehold', async (request, caller) => ({
      household_id: await createHousehold(firestore, caller, request),
    })),
    createInvite: defineCallable('createInvite', async (_request, caller) => ({
      url: buildLink(getLinkOrigin(), 'invite', await createInvite(firestore, caller)),
    })),
    revokeInvite: defineCallable('revokeInvite', async (request, caller) => {
      await revokeInvite(firestore, caller, request.invite_id);
      return {};
    }),
    previewInvite: defineCallable('previewInvite', ({ token }, caller) => previewInvite(firestore, caller, token)),
    joinHousehold: defineCallable('joinHousehold', async (request, caller) => ({
      household_id: await joinHousehold(firestore, caller, request),
    })),
    removeMember: defineCallable('removeMember', async (request, caller) => {
      await removeMember(firestore, caller, request.user_id);
      return {};
    }),
    transferOwnership: defineCallable('transferOwnership', async (request, caller) => {
      await transferOwnership(firestore, caller, request.user_id);
      return {};
    }),
    leaveHousehold: defineCallable('leaveHousehold', async (_request, caller) => {
      await leaveHousehold(firestore, caller);
      return {};
    }),
    deleteHousehold: defineCallable('deleteHousehold', async (_request, caller) => {
      await deleteHousehold(firestore, caller);
      return {};
    }),
    // A trigger is retried until it succeeds, whereas no member is left to repeat a call that failed halfway.
    purgeHousehold: onDocumentDeleted(
      { document: 'households/{householdId}', retry: true, timeoutSeconds: 540 },
      (event) => purgeHousehold(firestore, event.params.householdId),
    ),
  };
}
