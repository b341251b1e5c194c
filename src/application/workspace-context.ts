import type { Failure } from '@core/failure';
import type { AppServices } from '@domain/app-services';
import type { SyncScope } from '@domain/sync/remote-database';

import type { Preferences } from './account/preferences';
import type { SyncEngine } from './sync/sync-engine';

/** What each feature of an open household is built from. */
export interface WorkspaceContext {
  scope: SyncScope;
  services: AppServices;
  preferences: Preferences;
  sync: SyncEngine;
  reportFailure(failure: Failure): void;
}
