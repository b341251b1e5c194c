import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Failure } from '@core/failure';
import { parseAppLink } from '@domain/account/app-link';
import type { AppServices } from '@domain/app-services';
import type { IncomingLink } from '@domain/device/device-ports';

import { restoreAndPersist } from '../storage/persisted-store';

/** The steps that survive a restart. */
const persistedSchema = z.object({
  invite_token: z.string().nullable(),
  /** `review` follows a link sign-in that voided the account's password. */
  account_step: z.enum(['set_password', 'review']).nullable(),
});

type PendingStepsState = z.infer<typeof persistedSchema> & { signInToken: string | null; sharedText: string | null };

export type PendingSteps = ReturnType<typeof createPendingSteps>;

/** What the user still has to confirm after opening a link. Opening a link consumes nothing. */
export function createPendingSteps({ storage, links }: AppServices, reportFailure: (failure: Failure) => void) {
  const store = createStore<PendingStepsState>(() => ({
    invite_token: null,
    account_step: null,
    signInToken: null,
    sharedText: null,
  }));

  function handleLink(link: IncomingLink): void {
    if (link.kind === 'shared_text') return store.setState({ sharedText: link.text });
    const appLink = parseAppLink(link.url);
    if (appLink?.kind === 'invite') store.setState({ invite_token: appLink.token });
    if (appLink?.kind === 'signIn') store.setState({ signInToken: appLink.token });
  }

  return {
    store,
    dismissStep: (step: keyof PendingStepsState) => store.setState({ [step]: null }),

    async restore(): Promise<void> {
      await restoreAndPersist(store, { storage, key: 'pending_steps', schema: persistedSchema, reportFailure });
      await links.watchIncomingLinks(handleLink);
    },
  };
}
