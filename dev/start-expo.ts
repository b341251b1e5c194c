import { spawn } from 'node:child_process';

import { isPortInUse, superviseProcess, type Service } from './backend/service';
import { LOOPBACK_HOST, PORTS } from './ports';

export interface ExpoOptions {
  host: string;
  useLocalMedia: boolean;
}

/** Serves the app's dev entry to browsers and phones. */
export function startExpo({ host, useLocalMedia }: ExpoOptions): Promise<Service> {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_DEV_HOST: host,
    EXPO_PUBLIC_DEV_LOCAL_MEDIA: useLocalMedia ? '1' : '',
  };
  const nodeArguments = [
    // Expo listens on "localhost", which must resolve to LOOPBACK_HOST rather than to ::1.
    '--dns-result-order=ipv4first',
    require.resolve('expo/bin/cli'),
    'start',
    `--port=${PORTS.app}`,
    host === LOOPBACK_HOST ? '--localhost' : '--lan',
  ];
  return superviseProcess(
    spawn(process.execPath, nodeArguments, {
      cwd: __dirname,
      env,
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    { name: 'Expo', outputLocation: 'the output above', isReady: () => isPortInUse(PORTS.app) },
  );
}
