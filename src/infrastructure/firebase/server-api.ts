import { httpsCallable } from 'firebase/functions';

import { applyTimeout } from '@core/async';
import { createFailure } from '@core/result';
import type { Connectivity } from '@domain/device/device-ports';
import {
  getCallTimeoutSeconds,
  SERVER_CALLS,
  type CallName,
  type CallRequest,
  type CallResponse,
  type ServerApi,
} from '@domain/server/server-api';

import type { FirebaseClient } from './firebase-client';
import { captureFirebaseResult } from './firebase-failure';

/** Added to a function's own timeout for its cold start and the transfer. */
const TIMEOUT_MARGIN_MS = 10_000;

export function createServerApi({ functions }: FirebaseClient, connectivity: Connectivity): ServerApi {
  return {
    async callFunction<Name extends CallName>(name: Name, request: CallRequest<Name>) {
      if (!connectivity.isOnline()) return createFailure('offline');
      const timeoutMs = getCallTimeoutSeconds(name) * 1000 + TIMEOUT_MARGIN_MS;

      const result = await captureFirebaseResult(async () => {
        // The SDK's timeout does not cover the token refresh that precedes the request.
        const { data } = await applyTimeout(httpsCallable(functions, name, { timeout: timeoutMs })(request), timeoutMs);
        return SERVER_CALLS[name].response.parse(data) as CallResponse<Name>;
      });
      return result.ok || connectivity.isOnline() ? result : createFailure('offline');
    },
  };
}
