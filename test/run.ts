/** `npm test` runs every suite and starts what each one needs. `npm test -- unit browser` runs the named ones. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { StartupError } from '../dev/backend/service';
import { startBackend } from '../dev/backend/start-backend';

const JEST = require.resolve('jest/bin/jest');
const PLAYWRIGHT = require.resolve('@playwright/test/cli');

const SUITES = [
  { name: 'unit', needsBackend: false, command: [JEST, '--selectProjects', 'unit'] },
  { name: 'phone', needsBackend: false, command: [JEST, '--maxWorkers=2', '--selectProjects', 'ios', 'android'] },
  { name: 'emulator', needsBackend: true, command: [JEST, '--maxWorkers=2', '--selectProjects', 'emulator'] },
  { name: 'browser', needsBackend: true, command: [PLAYWRIGHT, 'test'] },
];

async function runSuites(requestedNames: string[]): Promise<string[]> {
  const suites = SUITES.filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name));
  if (suites.length === 0) throw new StartupError(`The suites are: ${SUITES.map(({ name }) => name).join(', ')}.`);

  const failedNames = [];
  const backend = suites.some((suite) => suite.needsBackend) ? await startBackend() : null;
  for (const { name, command } of suites) {
    console.log(`\nRunning the ${name} tests`);
    const [exitCode] = await once(spawn(process.execPath, command, { stdio: 'inherit' }), 'exit');
    if (exitCode !== 0) failedNames.push(name);
  }
  await backend?.stop();
  return failedNames;
}

// An explicit exit runs the handlers that stop the emulators.
process.once('SIGINT', () => process.exit(130));

runSuites(process.argv.slice(2)).then(
  (failedNames) => {
    console.log(failedNames.length > 0 ? `\nFailed suites: ${failedNames.join(', ')}` : '\nAll suites passed.');
    process.exit(failedNames.length > 0 ? 1 : 0);
  },
  (error) => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  },
);
