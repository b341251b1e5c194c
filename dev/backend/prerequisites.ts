import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { PORTS, type ServiceName } from '../ports';
import { isPortInUse, StartupError } from './service';

function isOnPath(command: string): boolean {
  const searchPath: string = process.env.PATH ?? '';
  return searchPath.split(path.delimiter).some((directory) => existsSync(path.join(directory, command)));
}

export function assertToolsInstalled(): void {
  // Java is run rather than looked up, because macOS has a `java` stub even without a runtime.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError('Java is missing. The Firestore emulator needs Java 17 or later on PATH.');
  }
  if (!isOnPath('firebase')) {
    throw new StartupError('The Firebase CLI is missing. Install it with `npm install --global firebase-tools@14`.');
  }
}

export async function assertPortsFree(services: readonly ServiceName[]): Promise<void> {
  for (const service of services) {
    if (await isPortInUse(PORTS[service])) {
      throw new StartupError(`Port ${PORTS[service]} (${service}) is in use. Stop its process or change dev/ports.ts.`);
    }
  }
}
