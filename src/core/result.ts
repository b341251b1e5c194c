import { FailureError, toFailure, type Failure, type FailureCode } from './failure';

export type Result<T = void> = { ok: true; value: T } | { ok: false; failure: Failure };

export function createSuccess<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function createFailure(code: FailureCode, detail?: string): Result<never> {
  return { ok: false, failure: { code, detail } };
}

/** Runs `operation` and converts anything it throws to a failed result with `mapError`. */
export async function captureResult<T>(
  operation: () => Promise<T>,
  mapError: (error: unknown) => Failure = toFailure,
): Promise<Result<T>> {
  try {
    return createSuccess(await operation());
  } catch (error) {
    return { ok: false, failure: mapError(error) };
  }
}

/** Returns the value of `result`, or throws its failure as a `FailureError`. */
export function unwrapResult<T>(result: Result<T>): T {
  if (!result.ok) throw new FailureError(result.failure.code, result.failure.detail ?? result.failure.code);
  return result.value;
}
