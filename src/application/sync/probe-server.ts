import type { DeviceClock } from '@domain/device/device-ports';
import type { RemoteDatabase } from '@domain/sync/remote-database';

import { watchClockJump, type ClockSample } from './server-clock';

const PROBE_TIMEOUT_MS = 8000;
const PROBE_RETRY_DELAY_MS = 1000;
/** A slower response says too little about the server's current time. */
const MAX_ROUND_TRIP_MS = 30_000;

interface ProbeContext {
  remote: RemoteDatabase;
  deviceClock: DeviceClock;
  signal: AbortSignal;
  /** Called before each retry. */
  onUnreachable(): void;
}

/**
 * Requests the server's time until a response arrives, and resolves with null when `signal` aborts first.
 * The response to a request that has timed out still counts, because on a weak signal every request takes that long.
 */
export function probeServer({ remote, deviceClock, signal, onUnreachable }: ProbeContext): Promise<ClockSample | null> {
  return new Promise((resolve) => {
    let nextProbeTimer: ReturnType<typeof setTimeout> | undefined;
    let isSettled = false;

    function endProbing(sample: ClockSample | null): void {
      isSettled = true;
      clearTimeout(nextProbeTimer);
      resolve(sample);
    }

    function scheduleProbe(delayMs: number): void {
      clearTimeout(nextProbeTimer);
      nextProbeTimer = setTimeout(() => {
        onUnreachable();
        void sendProbe();
      }, delayMs);
    }

    async function sendProbe(): Promise<void> {
      scheduleProbe(PROBE_TIMEOUT_MS);
      const hasClockJumped = watchClockJump(deviceClock);
      const requestTime = deviceClock.getMonotonicTime();
      const result = await remote.fetchServerTime();
      const roundTripMs = deviceClock.getMonotonicTime() - requestTime;
      if (isSettled) return;

      const isUsable = result.ok && roundTripMs <= MAX_ROUND_TRIP_MS && !hasClockJumped();
      if (isUsable) endProbing({ serverTime: result.value, roundTripMs });
      else scheduleProbe(PROBE_RETRY_DELAY_MS);
    }

    if (signal.aborted) return resolve(null);
    signal.addEventListener('abort', () => endProbing(null));
    void sendProbe();
  });
}
