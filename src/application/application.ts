import { createStore } from 'zustand/vanilla';

import { FailureError, toFailure, type Failure } from '@core/failure';
import { createSuccess, type Result } from '@core/result';
import type { AppServices } from '@domain/app-services';

import { createAccountActions } from './account/account-actions';
import { createPendingSteps } from './account/pending-steps';
import { createPreferences } from './account/preferences';
import { createSession } from './account/session';
import { createMembershipActions } from './household/membership-actions';
import { toReadFailure } from './storage/json-storage';
import { prepareStorage } from './storage/storage-format';

export type Application = ReturnType<typeof createApplication>;

export function createApplication(services: AppServices) {
  /** Failures of background work and of actions that show their result before it is stored. */
  const backgroundFailures = createStore<{ latest: Failure | null }>(() => ({ latest: null }));
  const reportFailure = (failure: Failure) => backgroundFailures.setState({ latest: failure });

  const preferences = createPreferences(services, reportFailure);
  const pendingSteps = createPendingSteps(services, reportFailure);
  const session = createSession({ services, preferences, reportFailure });

  let startup: Promise<Result> | null = null;

  async function restoreState(): Promise<Result> {
    try {
      await prepareStorage(services.storage);
      await Promise.all([preferences.restore(), pendingSteps.restore()]);
      await session.restore();
      return createSuccess(undefined);
    } catch (error) {
      startup = null;
      return { ok: false, failure: error instanceof FailureError ? toFailure(error) : toReadFailure(error) };
    }
  }

  return {
    backgroundFailures,
    preferences,
    pendingSteps,
    session,
    connectivity: services.connectivity,
    imageSource: services.imageSource,
    account: createAccountActions(services, preferences, pendingSteps),
    membership: createMembershipActions(services, pendingSteps, session.reloadProfile),

    /** Restores the stored state, once: Android can mount the app again in the same runtime. It needs no network. */
    start: () => (startup ??= restoreState()),
  };
}
