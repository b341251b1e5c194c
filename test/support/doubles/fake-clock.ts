import type { DeviceClock } from '@domain/device/device-ports';

export interface FakeClock extends DeviceClock {
  /** Sets how far the wall clock is ahead of the server's. A negative `skewMs` puts it behind. */
  setSkew(skewMs: number): void;
}

/** Reads `Date.now()`, as the memory server does, so it follows Jest's fake timers. */
export function createFakeClock(initialSkewMs = 0): FakeClock {
  const startTime = Date.now();
  let currentSkewMs = initialSkewMs;

  return {
    getWallTime: () => Date.now() + currentSkewMs,
    getMonotonicTime: () => Date.now() - startTime,
    setSkew(skewMs) {
      currentSkewMs = skewMs;
    },
  };
}
