import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@core/async';
import { householdSchema, memberSchema } from '@domain/household/household';

import { toReadFailure } from '../storage/json-storage';
import { restoreAndPersist } from '../storage/persisted-store';
import { getMirrorPrefix } from '../storage/storage-format';
import type { WorkspaceContext } from '../workspace-context';

const schema = z.object({ household: householdSchema.nullable(), members: z.array(memberSchema) });

/** The household's name and its members in order of joining, kept on the device for offline use. */
export function startHouseholdRoster({ scope, services, reportFailure }: WorkspaceContext) {
  const { storage, directory } = services;
  const store = createStore<z.infer<typeof schema>>(() => ({ household: null, members: [] }));
  let subscriptions: Unsubscribe[] = [];
  let isStopped = false;

  function subscribeToServer(): void {
    if (isStopped) return;
    subscriptions = [
      directory.watchHousehold(scope.householdId, (household) => store.setState({ household })),
      directory.watchMembers(scope.householdId, (members) =>
        store.setState({ members: members.sort((first, second) => first.joined_at - second.joined_at) }),
      ),
    ];
  }

  void restoreAndPersist(store, { storage, key: `${getMirrorPrefix(scope)}roster`, schema, reportFailure })
    .catch((error: unknown) => reportFailure(toReadFailure(error)))
    .then(subscribeToServer);

  return {
    store,
    stop(): void {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
