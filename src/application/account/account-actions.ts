import { captureResult, createFailure, type Result } from '@core/result';
import { linkTokenSchema } from '@domain/account/account-calls';
import type { AppServices } from '@domain/app-services';

import type { PendingSteps } from './pending-steps';
import type { Preferences } from './preferences';
import { removePrefix, toWriteFailure } from '../storage/json-storage';
import { getUserQueuePrefix } from '../storage/storage-format';

export function createAccountActions(services: AppServices, preferences: Preferences, pendingSteps: PendingSteps) {
  const { auth, serverApi, storage } = services;

  function signOut(): Promise<Result> {
    pendingSteps.dismissStep('account_step');
    return auth.signOut();
  }

  return {
    signOut,
    signUp: auth.signUp,
    signInWithPassword: auth.signInWithPassword,
    setPassword: auth.setPassword,
    setDisplayName: (displayName: string) => serverApi.callFunction('setDisplayName', { display_name: displayName }),
    requestSignInLink: (email: string) =>
      serverApi.callFunction('issueToken', { email, locale: preferences.store.getState().locale }),

    async signInWithLink(token: string, { setsPassword }: { setsPassword: boolean }): Promise<Result> {
      if (!linkTokenSchema.safeParse(token).success) return createFailure('sign_in_link_invalid');
      const redemption = await serverApi.callFunction('redeemToken', { token });
      if (!redemption.ok) return redemption;

      // Redeeming may have ended this device's own session, whose listeners must not outlive it.
      await auth.signOut();
      const result = await auth.signInWithToken(redemption.value.custom_token);
      if (!result.ok) return result;
      const requestedStep = setsPassword ? 'set_password' : null;
      pendingSteps.store.setState({
        signInToken: null,
        account_step: redemption.value.was_password_voided ? 'review' : requestedStep,
      });
      return result;
    },

    async deleteAccount(userId: string): Promise<Result> {
      const deletion = await serverApi.callFunction('deleteAccount', {});
      if (!deletion.ok) return deletion;
      await signOut();
      return captureResult(() => removePrefix(storage, getUserQueuePrefix(userId)), toWriteFailure);
    },
  };
}
