import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@core/async';
import type { AuthUser } from '@domain/account/account-ports';
import { suggestDisplayName, type UserProfile } from '@domain/account/user-profile';

import { readJson, toWriteFailure, writeJson } from '../storage/json-storage';
import { openWorkspace, type Workspace } from '../workspace';
import type { WorkspaceContext } from '../workspace-context';

const SESSION_KEY = 'session';
const storedSessionSchema = z.object({
  user: z.object({ id: z.string(), email: z.string() }),
  household_id: z.string(),
});

export type SessionState =
  | { status: 'starting' | 'signed_out' }
  | { status: 'loading_profile'; user: AuthUser }
  | { status: 'no_household'; user: AuthUser; displayName: string; hasLostMembership: boolean }
  | { status: 'ready'; user: AuthUser; workspace: Workspace };

/** Follows who is signed in and which household they belong to, and opens and closes the workspace accordingly. */
export function createSession(dependencies: Omit<WorkspaceContext, 'sync' | 'scope'>) {
  const { services, preferences, reportFailure } = dependencies;
  const { storage, auth, directory } = services;
  const store = createStore<SessionState>(() => ({ status: 'starting' }));
  let unsubscribeFromProfile: Unsubscribe | undefined;
  let transitions = Promise.resolve();

  /** Transitions run one at a time, so that a workspace is fully closed before the next one opens. */
  function enqueueTransition(transition: () => Promise<void>): void {
    transitions = transitions.then(transition).catch((error: unknown) => reportFailure(toWriteFailure(error)));
  }

  function enterHousehold(user: AuthUser, householdId: string): void {
    const workspace = openWorkspace({ ...dependencies, scope: { userId: user.id, householdId } });
    store.setState({ status: 'ready', user, workspace }, true);
  }

  async function exitHousehold(nextState: SessionState): Promise<void> {
    const state = store.getState();
    store.setState(nextState, true);
    if (state.status !== 'ready') return;
    await state.workspace.close();
    await storage.removeKeys([SESSION_KEY]);
  }

  async function applyProfile(user: AuthUser, profile: UserProfile): Promise<void> {
    const state = store.getState();
    if (!('user' in state) || state.user.id !== user.id) return;
    preferences.attachProfile(user.id, profile);

    const { household_id: householdId, display_name: displayName = suggestDisplayName(user.email) } = profile;
    if (householdId === null) {
      if (state.status === 'no_household') return;
      return exitHousehold({ status: 'no_household', user, displayName, hasLostMembership: state.status === 'ready' });
    }
    if (state.status === 'ready' && state.workspace.scope.householdId === householdId) return;

    if (state.status === 'ready') await exitHousehold({ status: 'loading_profile', user });
    // Stored first, so that a household that has been shown also opens after a restart. A failed write is reported.
    await writeJson(storage, SESSION_KEY, { user, household_id: householdId }).finally(() =>
      enterHousehold(user, householdId),
    );
  }

  async function applyUser(user: AuthUser | null): Promise<void> {
    unsubscribeFromProfile?.();
    preferences.detachProfile();
    if (!user) return exitHousehold({ status: 'signed_out' });

    unsubscribeFromProfile = directory.watchProfile(
      user.id,
      (profile) => enqueueTransition(() => applyProfile(user, profile)),
      auth.signOut,
    );
    const state = store.getState();
    if (state.status !== 'ready' || state.user.id !== user.id) await exitHousehold({ status: 'loading_profile', user });
  }

  return {
    store,

    /** Opens the stored household before authentication answers, so that the list opens with no signal. */
    async restore(): Promise<void> {
      const storedSession = await readJson(storage, SESSION_KEY, storedSessionSchema);
      if (storedSession) enterHousehold(storedSession.user, storedSession.household_id);
      auth.watchUser((user) => enqueueTransition(() => applyUser(user)));
    },

    /** Replaces the profile's listener, which can be in backoff, with one that reads from the server at once. */
    reloadProfile(): Promise<void> {
      enqueueTransition(async () => {
        const state = store.getState();
        if ('user' in state) await applyUser(state.user);
      });
      return transitions;
    },
  };
}
