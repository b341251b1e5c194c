import type { DecodedIdToken } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import { HttpsError, onCall, type CallableOptions, type FunctionsErrorCode } from 'firebase-functions/v2/https';

import { FailureError, type FailureCode } from '@core/failure';
import {
  getCallTimeoutSeconds,
  SERVER_CALLS,
  type CallName,
  type CallRequest,
  type CallResponse,
} from '@domain/server/server-api';

export interface Caller {
  /** The verified ID token, or null when the caller is signed out. */
  token: DecodedIdToken | null;
  ipAddress: string | null;
}

type CallHandler<Name extends CallName> = (request: CallRequest<Name>, caller: Caller) => Promise<CallResponse<Name>>;

const STATUS_BY_FAILURE: Partial<Record<FailureCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  invalid_input: 'invalid-argument',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  unexpected: 'internal',
};

function createHttpsError(code: FailureCode): HttpsError {
  return new HttpsError(STATUS_BY_FAILURE[code] ?? 'failed-precondition', code, { code });
}

/**
 * Defines the callable function `name`. The request is validated against its contract. A `FailureError` reaches the
 * client as `details.code`; its message and any other error stay in the server log.
 */
export function defineCallable<Name extends CallName>(
  name: Name,
  handler: CallHandler<Name>,
  options: CallableOptions = {},
) {
  return onCall({ timeoutSeconds: getCallTimeoutSeconds(name), ...options }, async ({ data, auth, rawRequest }) => {
    const request = SERVER_CALLS[name].request.safeParse(data);
    if (!request.success) throw createHttpsError('invalid_input');

    try {
      const caller = { token: auth?.token ?? null, ipAddress: rawRequest.ip ?? null };
      return await handler(request.data as CallRequest<Name>, caller);
    } catch (error) {
      if (error instanceof FailureError) {
        logger.info(`${name} failed with ${error.code}: ${error.message}`);
        throw createHttpsError(error.code);
      }
      logger.error(`${name} failed unexpectedly`, error);
      throw createHttpsError('unexpected');
    }
  });
}
