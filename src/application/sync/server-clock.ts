import type { DeviceClock } from '@domain/device/device-ports';

import type { ClockState } from './mirror-storage';

/** Clock differences up to this size are measurement error. */
export const CLOCK_TOLERANCE_MS = 5000;

/** Estimates the server's time from the device's clock and its last measured offset. */
export function createServerClock(deviceClock: DeviceClock) {
  let state: ClockState = { offset_ms: 0, last_synced_at: null };
  let calibratedOrigin: number | null = null;

  /** Constant until the wall clock is set or the device sleeps. */
  const getWallClockOrigin = () => deviceClock.getWallTime() - deviceClock.getMonotonicTime();

  /** The last server contact is a lower bound, in case the wall clock has been set back since. */
  const getTime = () => Math.max(deviceClock.getWallTime() + state.offset_ms, state.last_synced_at ?? 0);

  return {
    getTime,
    getState: () => state,

    restoreState(storedState: ClockState): void {
      state = storedState;
    },

    /** Takes a `serverTime` that was read in a round trip of `roundTripMs` that has just ended. */
    calibrateOffset(serverTime: number, roundTripMs: number): void {
      const currentServerTime = Math.round(serverTime + roundTripMs / 2);
      state = { offset_ms: currentServerTime - deviceClock.getWallTime(), last_synced_at: currentServerTime };
      calibratedOrigin = getWallClockOrigin();
    },

    isCalibrated(): boolean {
      return calibratedOrigin !== null && Math.abs(getWallClockOrigin() - calibratedOrigin) <= CLOCK_TOLERANCE_MS;
    },

    recordServerContact(): void {
      if (this.isCalibrated()) state = { ...state, last_synced_at: getTime() };
    },
  };
}
