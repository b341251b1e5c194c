import { createStore } from 'zustand/vanilla';

import { createFailure, createSuccess } from '@core/result';
import type { AccountDirectory, AuthGateway, AuthUser } from '@domain/account/account-ports';
import type { BackendServices } from '@domain/app-services';
import type { CallName, CallRequest, CallResponse } from '@domain/server/server-api';
import { createFileCache } from '@infrastructure/storage/file-cache';

import { createLocalMediaStore } from '../../../dev/client/local-media-store';
import type { FakeNetwork } from '../../support/doubles/fake-network';
import { createMemoryServer } from '../../support/doubles/memory-server';
import { connectToServer } from '../../support/doubles/server-connection';

export const HOUSEHOLD_ID = 'household';
export const HOUSEHOLD_NAME = 'Corner flat';
const USER: AuthUser = { id: 'user', email: 'cook@example.com' };

export interface AccountState {
  isSignedIn: boolean;
  householdName: string | null;
}

type CallHandlers = { [Name in CallName]?: (request: CallRequest<Name>) => CallResponse<Name> };

export type FakeBackend = ReturnType<typeof createFakeBackend>;

/** One account, its household's documents and the functions that the flows call. It outlives a restart of the app. */
export function createFakeBackend(initialState: AccountState) {
  const account = createStore(() => initialState);
  const server = createMemoryServer();

  function watchAccount<Key extends keyof AccountState>(key: Key, listener: (value: AccountState[Key]) => void) {
    listener(account.getState()[key]);
    return account.subscribe((state, previousState) => state[key] !== previousState[key] && listener(state[key]));
  }

  async function setSignedIn(isSignedIn: boolean) {
    account.setState({ isSignedIn });
    return createSuccess(undefined);
  }

  function enterHousehold(householdName: string) {
    account.setState({ householdName });
    return { household_id: HOUSEHOLD_ID };
  }

  const auth: AuthGateway = {
    watchUser: (listener) => watchAccount('isSignedIn', (isSignedIn) => listener(isSignedIn ? USER : null)),
    signUp: () => setSignedIn(true),
    signInWithPassword: () => setSignedIn(true),
    signInWithToken: () => setSignedIn(true),
    setPassword: async () => createSuccess(undefined),
    signOut: () => setSignedIn(false),
  };

  const directory: AccountDirectory = {
    watchProfile: (_userId, listener) =>
      watchAccount('householdName', (name) => listener({ household_id: name && HOUSEHOLD_ID })),
    updateProfile: async () => createSuccess(undefined),
    watchHousehold: (householdId, listener) =>
      watchAccount('householdName', (name) => name && listener({ household_id: householdId, name, owner_id: USER.id })),
    watchMembers: (_householdId, listener) =>
      watchAccount('householdName', () =>
        listener([{ user_id: USER.id, display_name: 'Cook', role: 'owner', joined_at: 0 }]),
      ),
    watchOpenInvites: (_householdId, listener) => watchAccount('householdName', () => listener([])),
    watchImportJobs: (_householdId, listener) => watchAccount('householdName', () => listener([])),
  };

  const callHandlers: CallHandlers = {
    createHousehold: ({ name }) => enterHousehold(name),
    previewInvite: () => ({ household_name: HOUSEHOLD_NAME, member_count: 1, is_member: false }),
    joinHousehold: () => enterHousehold(HOUSEHOLD_NAME),
    redeemToken: () => ({ custom_token: 'token', was_password_voided: false }),
  };

  function handleCall<Name extends CallName>(name: Name, request: CallRequest<Name>) {
    const handler = callHandlers[name];
    return handler ? createSuccess(handler(request)) : createFailure('unexpected', `No handler for ${name}`);
  }

  return {
    server,
    /** A test adds the handlers that only it needs. */
    callHandlers,
    createServices: (network: FakeNetwork): BackendServices => ({
      auth,
      directory,
      serverApi: { callFunction: (name, request) => network.sendRequest(() => handleCall(name, request)) },
      mediaStore: createLocalMediaStore(createFileCache('server-media')),
      openRemoteDatabase: (scope) => connectToServer(server, network, scope),
    }),
  };
}
