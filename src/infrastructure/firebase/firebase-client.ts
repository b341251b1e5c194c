import { initializeApp, setLogLevel, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFirestore as getRestFirestore, type Firestore as RestFirestore } from 'firebase/firestore/lite';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@domain/server/region';

import { authPersistence } from './auth-persistence';

export interface FirebaseClient {
  auth: Auth;
  functions: Functions;
  /** For listeners only. It would queue a write made offline and later send it over newer data. */
  realtimeFirestore: Firestore;
  /** For reads and writes. It keeps no cache and no queue, so a request either succeeds or fails. */
  restFirestore: RestFirestore;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  // The SDK would log each failed request with its body, which is the user's data. Failures reach the app as values.
  setLogLevel('silent');
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    realtimeFirestore: getFirestore(app),
    restFirestore: getRestFirestore(app),
  };
}
