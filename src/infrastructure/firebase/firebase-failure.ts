import { z } from 'zod';

import { FAILURE_CODES, FailureError, toFailure, type Failure, type FailureCode } from '@core/failure';
import { captureResult, type Result } from '@core/result';

const FAILURE_BY_FIREBASE_CODE = new Map<string, FailureCode>([
  ['auth/email-already-in-use', 'email_in_use'],
  ['auth/invalid-credential', 'invalid_credentials'],
  ['auth/invalid-custom-token', 'sign_in_link_invalid'],
  ['auth/invalid-email', 'invalid_credentials'],
  ['auth/network-request-failed', 'offline'],
  ['auth/password-does-not-meet-requirements', 'weak_password'],
  ['auth/requires-recent-login', 'recent_sign_in_required'],
  ['auth/too-many-requests', 'rate_limited'],
  ['auth/user-disabled', 'forbidden'],
  ['auth/user-not-found', 'invalid_credentials'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['auth/weak-password', 'weak_password'],
  ['auth/wrong-password', 'invalid_credentials'],
  ['functions/deadline-exceeded', 'timeout'],
  // The SDK reports a failed request as `internal`. The functions' own errors carry `details.code`.
  ['functions/internal', 'timeout'],
  ['functions/unauthenticated', 'unauthenticated'],
  ['functions/unavailable', 'timeout'],
  ['invalid-argument', 'invalid_input'],
  ['permission-denied', 'forbidden'],
  ['unavailable', 'timeout'],
  ['unknown', 'timeout'],
]);

const serverFailureSchema = z.object({ details: z.object({ code: z.enum(FAILURE_CODES) }) });
const firebaseErrorSchema = z.object({ code: z.string() });

function toFirebaseFailure(error: unknown): Failure {
  if (error instanceof FailureError) return toFailure(error);
  const serverCode = serverFailureSchema.safeParse(error).data?.details.code;
  const sdkCode = FAILURE_BY_FIREBASE_CODE.get(firebaseErrorSchema.safeParse(error).data?.code ?? '');
  return { code: serverCode ?? sdkCode ?? 'unexpected', detail: String(error) };
}

export function captureFirebaseResult<T>(operation: () => Promise<T>): Promise<Result<T>> {
  return captureResult(operation, toFirebaseFailure);
}
