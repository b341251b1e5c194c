import { FailureError } from './failure';

export type Unsubscribe = () => void;

/** Rejects with a `timeout` failure after `timeoutMs`. The underlying operation is not cancelled. */
export function applyTimeout<T>(promise: Promise<T>, timeoutMs: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new FailureError('timeout', `No response in ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Lets input handling and rendering run between two slices of a long computation. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
