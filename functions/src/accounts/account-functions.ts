import { deleteAccount } from './delete-account';
import { redeemSignInToken, sendSignInLink, type SignInServices } from './sign-in-link';
import { setDisplayName } from '../households/memberships';
import { defineCallable } from '../platform/define-callable';

export function createAccountFunctions(services: SignInServices) {
  const { auth, firestore, mailer } = services;
  return {
    issueToken: defineCallable(
      'issueToken',
      async (request, caller) => {
        await sendSignInLink(services, caller, request);
        return {};
      },
      { secrets: mailer.secrets },
    ),
    redeemToken: defineCallable('redeemToken', ({ token }) => redeemSignInToken(services, token)),
    setDisplayName: defineCallable('setDisplayName', async (request, caller) => {
      await setDisplayName(firestore, caller, request.display_name);
      return {};
    }),
    deleteAccount: defineCallable('deleteAccount', async (_request, caller) => {
      await deleteAccount(firestore, auth, caller);
      return {};
    }),
  };
}
