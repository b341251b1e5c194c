import type { Unsubscribe } from '@core/async';
import { createFailure, type Result } from '@core/result';
import type { Connectivity } from '@domain/device/device-ports';

/**
 * - `offline`: the operating system reports no network and requests fail.
 * - `failing`: it reports a network and requests fail.
 * - `hanging`: it reports a network and requests never settle.
 */
export type NetworkMode = 'online' | 'offline' | 'failing' | 'hanging';

export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

function addListener(listeners: Set<() => void>, listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Uses no timer when `delayMs` is 0, so that tests on real timers do not wait. */
export async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** The network between one device and the memory server, with the `Connectivity` that the device reports for it. */
export function createFakeNetwork() {
  const connectivityListeners = new Set<() => void>();
  const modeListeners = new Set<() => void>();
  let mode: NetworkMode = 'online';
  let oneWayLatencyMs = 0;

  const connectivity: Connectivity = {
    isOnline: () => mode !== 'offline',
    subscribe: (listener) => addListener(connectivityListeners, listener),
  };
  const isDelivering = () => mode === 'online';
  const dropRequest = () => (mode === 'hanging' ? new Promise<never>(() => {}) : createFailure('timeout'));

  return {
    connectivity,
    isDelivering,
    waitForLatency: () => waitForDelay(oneWayLatencyMs),
    watchMode: (listener: () => void) => addListener(modeListeners, listener),

    /** Notifies the app as its return to the foreground does. */
    reportForeground: () => connectivityListeners.forEach((listener) => listener()),

    setLatency(latencyMs: number): void {
      oneWayLatencyMs = latencyMs;
    },

    setMode(nextMode: NetworkMode): void {
      const wasOnline = connectivity.isOnline();
      mode = nextMode;
      modeListeners.forEach((listener) => listener());
      if (connectivity.isOnline() !== wasOnline) connectivityListeners.forEach((listener) => listener());
    },

    /** An outage drops a request before `handleRequest` runs, or its response afterwards. */
    async sendRequest<T>(handleRequest: () => Result<T> | Promise<Result<T>>): Promise<Result<T>> {
      await waitForDelay(oneWayLatencyMs);
      if (!isDelivering()) return dropRequest();
      const response = await handleRequest();
      await waitForDelay(oneWayLatencyMs);
      return isDelivering() ? response : dropRequest();
    },
  };
}
