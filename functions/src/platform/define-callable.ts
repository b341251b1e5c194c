import type { DecodedIdToken } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type FunctionsErrorCode,
  type Request,
} from 'firebase-functions/v2/https';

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
  mail_delivery_failed: 'internal',
  unexpected: 'internal',
};

function createHttpsError(code: FailureCode): HttpsError {
  return new HttpsError(STATUS_BY_FAILURE[code] ?? 'failed-precondition', code, { code });
}

/** Google's front end appends the peer's address to X-Forwarded-For. Earlier entries come from the client. */
function getIpAddress(request: Request): string | null {
  return request.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? null;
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
      const caller = { token: auth?.token ?? null, ipAddress: getIpAddress(rawRequest) };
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
