import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/v2/options';

import { FUNCTIONS_REGION } from '@domain/server/region';

import { createAccountFunctions } from './accounts/account-functions';
import { createBulkImportFunctions } from './bulk-import/bulk-import-functions';
import { createHouseholdFunctions } from './households/household-functions';
import type { Mailer } from './platform/mailer';
import type { PageRecognizer } from './scan/page-recognizer';
import { createScanFunctions } from './scan/scan-functions';
import type { FetchPolicy } from './web-import/fetch-policy';
import { createWebImportFunctions } from './web-import/web-import-functions';

export interface FunctionServices {
  auth: Auth;
  firestore: Firestore;
  mailer: Mailer;
  fetchPolicy: FetchPolicy;
  pageRecognizer: PageRecognizer;
  /** A getter, because settings cannot be read while the functions are being defined. */
  getLinkOrigin: () => string;
}

/** Per function. It bounds the cost of a flood of requests. */
const MAX_INSTANCES = 10;

export function createFunctions(services: FunctionServices) {
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: MAX_INSTANCES });
  return {
    ...createAccountFunctions(services),
    ...createHouseholdFunctions(services),
    ...createWebImportFunctions(services),
    ...createScanFunctions(services),
    ...createBulkImportFunctions(services),
  };
}
