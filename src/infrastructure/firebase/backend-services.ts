import type { BackendServices } from '@domain/app-services';
import type { Connectivity } from '@domain/device/device-ports';

import { createAccountDirectory } from './account-directory';
import { createAuthGateway } from './auth-gateway';
import type { FirebaseClient } from './firebase-client';
import { createFirestoreMediaStore } from './media-store';
import { createRemoteDatabase } from './remote-database';
import { createServerApi } from './server-api';

export function createBackendServices(client: FirebaseClient, connectivity: Connectivity): BackendServices {
  return {
    auth: createAuthGateway(client.auth),
    directory: createAccountDirectory(client),
    serverApi: createServerApi(client, connectivity),
    mediaStore: createFirestoreMediaStore(client),
    openRemoteDatabase: (scope) => createRemoteDatabase(client, scope),
  };
}
