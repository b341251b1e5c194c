import { setTimeout as sleep } from 'node:timers/promises';

/** Returns the `sessions_valid_from` that ends every existing session. `auth_time` has a resolution of one second. */
export function getSessionCutoff(): number {
  return Math.floor(Date.now() / 1000) + 1;
}

/** Resolves once a new sign-in gets an `auth_time` that passes `cutoff`, which takes at most a second. */
export async function waitForSessionCutoff(cutoff: number): Promise<void> {
  await sleep(Math.max(cutoff * 1000 - Date.now(), 0));
}
