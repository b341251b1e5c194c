import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
  updatePassword,
  type Auth,
  type User,
} from 'firebase/auth';

import { applyTimeout } from '@core/async';
import { FailureError } from '@core/failure';
import type { Result } from '@core/result';
import type { AuthGateway } from '@domain/account/account-ports';

import { captureFirebaseResult } from './firebase-failure';

const AUTH_TIMEOUT_MS = 20_000;

function runAuthRequest(request: () => Promise<unknown>): Promise<Result> {
  return captureFirebaseResult(async () => {
    await applyTimeout(request(), AUTH_TIMEOUT_MS);
  });
}

export async function requireCurrentUser(auth: Auth): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new FailureError('unauthenticated', 'No user is signed in');
  return auth.currentUser;
}

export function createAuthGateway(auth: Auth): AuthGateway {
  return {
    watchUser: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { id: user.uid, email: user.email ?? '' })),
    signUp: (email, password) => runAuthRequest(() => createUserWithEmailAndPassword(auth, email, password)),
    signInWithPassword: (email, password) => runAuthRequest(() => signInWithEmailAndPassword(auth, email, password)),
    signInWithToken: (customToken) => runAuthRequest(() => signInWithCustomToken(auth, customToken)),
    setPassword: (password) => runAuthRequest(async () => updatePassword(await requireCurrentUser(auth), password)),
    signOut: () => runAuthRequest(() => signOut(auth)),
  };
}
