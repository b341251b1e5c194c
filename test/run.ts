/** `npm test` runs every suite and starts what each one needs. `npm test -- unit browser` runs the named ones. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startWebApp } from './browser/support/web-app';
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

/** Returns the names of the suites that failed. */
async function runInOrder(suites: typeof SUITES): Promise<string[]> {
  const failedNames = [];
  for (const { name, command } of suites) {
    console.log(`\nRunning the ${name} tests`);
    const child = spawn(process.execPath, command, { stdio: 'inherit' });
    process.once('exit', () => child.kill());
    const [exitCode] = await once(child, 'exit');
    if (exitCode !== 0) failedNames.push(name);
  }
  return failedNames;
}

async function runSuites(requestedNames: string[]): Promise<string[]> {
  const suites = SUITES.filter(({ name }) => requestedNames.length === 0 || requestedNames.includes(name));
  if (suites.length === 0) throw new StartupError(`The suites are: ${SUITES.map(({ name }) => name).join(', ')}.`);

  // The services start while the suites that need none are running.
  const backendSuites = suites.filter((suite) => suite.needsBackend);
  const [backend, webApp, failedNames] = await Promise.all([
    backendSuites.length > 0 ? startBackend() : null,
    suites.some(({ name }) => name === 'browser') ? startWebApp() : null,
    runInOrder(suites.filter((suite) => !suite.needsBackend)),
  ]);

  if (webApp) process.env.KORBELLO_APP_URL = webApp.origin;
  failedNames.push(...(await runInOrder(backendSuites)));
  webApp?.stop();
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
