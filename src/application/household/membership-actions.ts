import { createFailure, type Result } from '@core/result';
import { linkTokenSchema } from '@domain/account/account-calls';
import type { AppServices } from '@domain/app-services';
import type { Member } from '@domain/household/household';

import type { PendingSteps } from '../account/pending-steps';

/** Roles are the server's, so each of these actions is a function call. The session follows through its listener. */
export function createMembershipActions({ serverApi, links, directory }: AppServices, pendingSteps: PendingSteps) {
  const leaveHousehold = () => serverApi.callFunction('leaveHousehold', {});
  const deleteHousehold = () => serverApi.callFunction('deleteHousehold', {});
  const transferOwnership = (userId: string) => serverApi.callFunction('transferOwnership', { user_id: userId });

  return {
    leaveHousehold,
    deleteHousehold,
    transferOwnership,
    shareText: links.shareText,
    watchOpenInvites: directory.watchOpenInvites,
    createHousehold: (name: string, displayName: string) =>
      serverApi.callFunction('createHousehold', { name, display_name: displayName }),
    createInvite: () => serverApi.callFunction('createInvite', {}),
    revokeInvite: (inviteId: string) => serverApi.callFunction('revokeInvite', { invite_id: inviteId }),
    removeMember: (userId: string) => serverApi.callFunction('removeMember', { user_id: userId }),

    async previewInvite(token: string) {
      if (!linkTokenSchema.safeParse(token).success) return createFailure('invite_invalid');
      return serverApi.callFunction('previewInvite', { token });
    },

    async joinHousehold(token: string, displayName: string) {
      const result = await serverApi.callFunction('joinHousehold', { token, display_name: displayName });
      if (result.ok) pendingSteps.dismissStep('invite_token');
      return result;
    },

    /** Gets `userId` out of the household whatever their role: an owner hands it over, and a sole member deletes it. */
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
