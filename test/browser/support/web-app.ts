import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { LOOPBACK_HOST } from '../../../dev/ports';

const DEV_DIRECTORY = path.join(__dirname, '../../../dev');

/** Exports the dev entry as a production bundle and serves it. `KORBELLO_APP_URL` names an app that is already served. */
export async function startWebApp(): Promise<{ origin: string; stop(): void }> {
  if (process.env.KORBELLO_APP_URL) return { origin: process.env.KORBELLO_APP_URL, stop() {} };

  await promisify(execFile)(process.execPath, ['--import', 'tsx', '../scripts/export-web.ts'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const server = createServer(sirv(path.join(DEV_DIRECTORY, 'dist'), { single: true })).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    origin: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
