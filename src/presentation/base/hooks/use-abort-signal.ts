import { useEffect, useRef } from 'react';

/** Gives each request a signal that aborts on demand and when the screen closes. */
export function useAbortSignal() {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal(): AbortSignal {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortRequest: () => controllerRef.current?.abort(),
  };
}
