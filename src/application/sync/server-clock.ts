import type { DeviceClock } from '@domain/device/device-ports';

import type { ClockState } from './mirror-storage';

/** Clock differences up to this size are measurement error. */
export const CLOCK_TOLERANCE_MS = 5000;

/** A `serverTime` that was read at some point of a round trip that has just ended. */
export interface ClockSample {
  serverTime: number;
  roundTripMs: number;
}

/** Returns a function that tells whether the wall clock has been set, or the device has slept, since this call. */
export function watchClockJump(deviceClock: DeviceClock): () => boolean {
  const getWallClockOrigin = () => deviceClock.getWallTime() - deviceClock.getMonotonicTime();
  const initialOrigin = getWallClockOrigin();
  return () => Math.abs(getWallClockOrigin() - initialOrigin) > CLOCK_TOLERANCE_MS;
}

/** Estimates the server's time from the device's clock and its last measured offset. */
export function createServerClock(deviceClock: DeviceClock) {
  let state: ClockState = { offset_ms: 0, last_synced_at: null };
  /** Added to the monotonic time, it gives a lower bound that holds when the wall clock is set back. */
  let monotonicOffsetMs = 0;
  let hasClockJumped = () => true;

  function getTime(): number {
    const lowerBound = Math.floor(deviceClock.getMonotonicTime() + monotonicOffsetMs);
    return Math.max(deviceClock.getWallTime() + state.offset_ms, lowerBound);
  }

  function setState(nextState: ClockState): void {
    state = nextState;
    monotonicOffsetMs = (state.last_synced_at ?? 0) - deviceClock.getMonotonicTime();
  }

  return {
    getTime,
    setState,
    getState: () => state,
    isCalibrated: () => !hasClockJumped(),

    /** Keeps an offset that agrees with the sample, so that a slow round trip cannot degrade a correct clock. */
    calibrateOffset(sample: ClockSample): void {
      const serverTime = Math.floor(sample.serverTime);
      const minOffsetMs = serverTime - deviceClock.getWallTime();
      const isOffsetValid = state.offset_ms >= minOffsetMs && state.offset_ms <= minOffsetMs + sample.roundTripMs;
      setState({ offset_ms: isOffsetValid ? state.offset_ms : minOffsetMs, last_synced_at: serverTime });
      hasClockJumped = watchClockJump(deviceClock);
    },

    recordServerContact(): void {
      if (!hasClockJumped()) state = { ...state, last_synced_at: getTime() };
    },
  };
}
