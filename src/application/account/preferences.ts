import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Failure } from '@core/failure';
import { LOCALES } from '@domain/account/locale';
import { THEME_PREFERENCES, type UserProfile } from '@domain/account/user-profile';
import type { AppServices } from '@domain/app-services';

import { restoreAndPersist } from '../storage/persisted-store';

const schema = z.object({
  locale: z.enum(LOCALES),
  theme: z.enum(THEME_PREFERENCES),
  /** A choice made on this device has not reached the profile yet, so the profile must not overwrite it. */
  is_unsent: z.boolean(),
});
type PreferencesState = z.infer<typeof schema>;

export type Preferences = ReturnType<typeof createPreferences>;

/** Language and theme. They apply at once, work offline and follow the user to other devices through the profile. */
export function createPreferences(services: AppServices, reportFailure: (failure: Failure) => void) {
  const { storage, directory, connectivity, deviceLocale } = services;
  const store = createStore<PreferencesState>(() => ({ locale: deviceLocale, theme: 'system', is_unsent: false }));
  let userId: string | null = null;

  async function sendPreferences(): Promise<void> {
    const state = store.getState();
    if (!userId || !state.is_unsent || !connectivity.isOnline()) return;
    const result = await directory.updateProfile(userId, { locale: state.locale, theme: state.theme });
    if (result.ok && store.getState() === state) store.setState({ is_unsent: false });
  }
  connectivity.subscribe(() => void sendPreferences());

  return {
    store,
    restore: () => restoreAndPersist(store, { storage, key: 'preferences', schema, reportFailure }),

    updatePreferences(update: Partial<Omit<PreferencesState, 'is_unsent'>>): void {
      store.setState({ ...update, is_unsent: true });
      void sendPreferences();
    },

    attachProfile(profileUserId: string, { locale, theme }: UserProfile): void {
      userId = profileUserId;
      if (store.getState().is_unsent) void sendPreferences();
      else if (locale || theme)
        store.setState((state) => ({ locale: locale ?? state.locale, theme: theme ?? state.theme }));
    },

    detachProfile(): void {
      userId = null;
    },
  };
}
