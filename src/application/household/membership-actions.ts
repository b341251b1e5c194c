import { createFailure, type Result } from '@core/result';
import { linkTokenSchema } from '@domain/account/account-calls';
import type { AppServices } from '@domain/app-services';
import type { Member } from '@domain/household/household';
import type { CallRequest } from '@domain/server/server-api';

import type { PendingSteps } from '../account/pending-steps';

type MembershipCall = 'createHousehold' | 'joinHousehold' | 'leaveHousehold' | 'deleteHousehold';

/** Roles are the server's, so each of these actions is a function call. */
export function createMembershipActions(
  { serverApi, links, directory }: AppServices,
  pendingSteps: PendingSteps,
  reloadProfile: () => Promise<void>,
) {
  async function changeOwnMembership<Name extends MembershipCall>(name: Name, request: CallRequest<Name>) {
    const result = await serverApi.callFunction(name, request);
    if (result.ok) await reloadProfile();
    return result;
  }

  const leaveHousehold = () => changeOwnMembership('leaveHousehold', {});
  const deleteHousehold = () => changeOwnMembership('deleteHousehold', {});
  const transferOwnership = (userId: string) => serverApi.callFunction('transferOwnership', { user_id: userId });

  return {
    leaveHousehold,
    deleteHousehold,
    transferOwnership,
    shareText: links.shareText,
    watchOpenInvites: directory.watchOpenInvites,
    createHousehold: (name: string, displayName: string) =>
      changeOwnMembership('createHousehold', { name, display_name: displayName }),
    createInvite: () => serverApi.callFunction('createInvite', {}),
    revokeInvite: (inviteId: string) => serverApi.callFunction('revokeInvite', { invite_id: inviteId }),
    removeMember: (userId: string) => serverApi.callFunction('removeMember', { user_id: userId }),

    async previewInvite(token: string) {
      if (!linkTokenSchema.safeParse(token).success) return createFailure('invite_invalid');
      return serverApi.callFunction('previewInvite', { token });
    },

    async joinHousehold(token: string, displayName: string) {
      const result = await changeOwnMembership('joinHousehold', { token, display_name: displayName });
      if (result.ok) pendingSteps.dismissStep('invite_token');
      return result;
    },

    /** Ends the membership of `userId` in any role: an owner transfers the household, and a sole member deletes it. */
    async abandonHousehold(userId: string, members: readonly Member[]): Promise<Result<unknown>> {
      const successor = members.find((member) => member.user_id !== userId);
      if (!successor) return deleteHousehold();
      if (members.some((member) => member.user_id === userId && member.role === 'owner')) {
        const transfer = await transferOwnership(successor.user_id);
        if (!transfer.ok) return transfer;
      }
      return leaveHousehold();
    },
  };
}
