import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectRestFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClient } from '@infrastructure/firebase/firebase-client';

import { getServiceOrigin, PORTS, PROJECT_ID } from '../ports';

/** The emulators accept any API key. */
export const EMULATOR_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

export function connectEmulators(client: FirebaseClient, host: string): void {
  connectAuthEmulator(client.auth, getServiceOrigin('auth', host), { disableWarnings: true });
  connectFirestoreEmulator(client.realtimeFirestore, host, PORTS.firestore);
  connectRestFirestoreEmulator(client.restFirestore, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
}
