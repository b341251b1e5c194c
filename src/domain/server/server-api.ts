import type { z } from 'zod';

import type { Result } from '@core/result';
import { accountCalls } from '@domain/account/account-calls';
import { bulkImportCalls } from '@domain/capture/bulk-import-calls';
import { scanCalls } from '@domain/capture/scan-calls';
import { webImportCalls } from '@domain/capture/web-import-calls';
import { householdCalls } from '@domain/household/household-calls';

const DEFAULT_TIMEOUT_SECONDS = 30;

/** The request and response schema of every callable function, shared by the app and the server. */
export const SERVER_CALLS = { ...accountCalls, ...householdCalls, ...webImportCalls, ...scanCalls, ...bulkImportCalls };

export type CallName = keyof typeof SERVER_CALLS;
export type CallRequest<Name extends CallName> = z.output<(typeof SERVER_CALLS)[Name]['request']>;
export type CallResponse<Name extends CallName> = z.output<(typeof SERVER_CALLS)[Name]['response']>;

export function getCallTimeoutSeconds(name: CallName): number {
  const contract = SERVER_CALLS[name];
  return 'timeoutSeconds' in contract ? contract.timeoutSeconds : DEFAULT_TIMEOUT_SECONDS;
}

export interface ServerApi {
  /** Fails with `offline` at once when the device has no connection. */
  callFunction<Name extends CallName>(name: Name, request: CallRequest<Name>): Promise<Result<CallResponse<Name>>>;
}
