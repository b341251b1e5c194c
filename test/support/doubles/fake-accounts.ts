import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSuccess } from '@core/result';
import type { AccountDirectory, AuthGateway } from '@domain/account/account-ports';

import type { FakeNetwork } from './fake-network';

/** The server's profiles: each user's household id, or null. */
export type ProfileStore = StoreApi<Record<string, string | null>>;

/** One device's sign-in. A user's e-mail address is their id, and every password is accepted. */
export function createFakeAuth(initialUserId: string, network: FakeNetwork): AuthGateway {
  const signedInUserId = createStore<string | null>(() => initialUserId);

  async function setUser(userId: string | null) {
    signedInUserId.setState(userId);
    return createSuccess(undefined);
  }

  return {
    /** Like Firebase Authentication, it does not report a stored user while requests hang. */
    watchUser(listener) {
      const reportUser = (id: string | null) => listener(id === null ? null : { id, email: id });
      void network.sendRequest(() => createSuccess(undefined)).then(() => reportUser(signedInUserId.getState()));
      return signedInUserId.subscribe(reportUser);
    },
    signUp: setUser,
    signInWithPassword: setUser,
    signInWithToken: setUser,
    setPassword: async () => createSuccess(undefined),
    signOut: () => setUser(null),
  };
}

/** Reports profiles only. */
export function createFakeDirectory(profiles: ProfileStore, network: FakeNetwork): AccountDirectory {
  const watchNothing = () => () => {};

  return {
    watchProfile(userId, listener) {
      function reportProfile(): void {
        if (network.isDelivering()) listener({ household_id: profiles.getState()[userId] ?? null });
      }
      const subscriptions = [profiles.subscribe(reportProfile), network.watchMode(reportProfile)];
      reportProfile();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    updateProfile: async () => createSuccess(undefined),
    watchHousehold: watchNothing,
    watchMembers: watchNothing,
    watchOpenInvites: watchNothing,
    watchImportJobs: watchNothing,
  };
}
