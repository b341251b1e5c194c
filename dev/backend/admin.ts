import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../ports';
import { METADATA_STUB_ENVIRONMENT } from './metadata-stub';

const APP_NAME = 'emulator-admin';

function createAdminApp(): App {
  // The Admin SDK takes emulator addresses from the environment only.
  Object.assign(process.env, METADATA_STUB_ENVIRONMENT, {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  });
  return initializeApp({ projectId: PROJECT_ID }, APP_NAME);
}

function getAdminApp(): App {
  return getApps().find(({ name }) => name === APP_NAME) ?? createAdminApp();
}

/** The emulator's database, without security rules. */
export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}
