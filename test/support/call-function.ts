import { z } from 'zod';

import { FAILURE_CODES, type FailureCode } from '@core/failure';
import { createFailure, createSuccess, type Result } from '@core/result';
import { FUNCTIONS_REGION } from '@domain/server/region';
import { SERVER_CALLS, type CallName, type CallRequest, type CallResponse } from '@domain/server/server-api';

import type { TestSession } from './accounts';
import { getServiceOrigin, PROJECT_ID } from '../../dev/ports';

const responseBodySchema = z.union([
  z.object({ error: z.object({ details: z.object({ code: z.enum(FAILURE_CODES) }) }) }),
  z.object({ result: z.looseObject({}) }),
]);

/** Sends `data` as it is, for tests of malformed input. A null `session` is a signed-out caller. */
export async function callFunctionUnchecked(
  session: TestSession | null,
  name: CallName,
  data: unknown,
  headers: Record<string, string> = {},
): Promise<Result<unknown>> {
  const response = await fetch(`${getServiceOrigin('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(session && { authorization: `Bearer ${session.idToken}` }),
      ...headers,
    },
    body: JSON.stringify({ data }),
  });
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(`${name} failed with HTTP ${response.status}: ${await response.text()}`);
  }
  const body = responseBodySchema.parse(await response.json());
  return 'error' in body ? createFailure(body.error.details.code) : createSuccess(body.result);
}

/** Calls a function on the emulator. A null `session` is a signed-out caller. */
export async function callFunction<Name extends CallName>(
  session: TestSession | null,
  name: Name,
  request: CallRequest<Name>,
): Promise<Result<CallResponse<Name>>> {
  const result = await callFunctionUnchecked(session, name, request);
  return result.ok ? createSuccess(SERVER_CALLS[name].response.parse(result.value) as CallResponse<Name>) : result;
}

/** Returns null for a success. */
export function getFailureCode(result: Result<unknown>): FailureCode | null {
  return result.ok ? null : result.failure.code;
}
