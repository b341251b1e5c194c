import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { CACHE_DIRECTORY, ROOT_DIRECTORY } from './backend/paths';
import { assertPortsFree } from './backend/prerequisites';
import { getSampleRecipeUrl, seedSampleData, UNSEEDED_SLUGS } from './backend/seed/seed-sample-data';
import { TEST_LOGINS } from './backend/seed/test-logins';
import { StartupError } from './backend/service';
import { DEFAULT_LOG_PATH, startBackend } from './backend/start-backend';
import { getServiceOrigin, LOOPBACK_HOST, PORTS } from './ports';
import { startExpo, type ExpoOptions } from './start-expo';

const STATE_DIRECTORY = path.join(CACHE_DIRECTORY, 'emulator-state');

const FLAGS = {
  /** Serves the app and the emulators to the local network, for a phone. */
  lan: { type: 'boolean', default: false },
  /** Keeps media on the device instead of in Firestore. */
  'local-media': { type: 'boolean', default: false },
  /** Restricts the web import to 127.0.0.1. */
  'loopback-only': { type: 'boolean', default: false },
} as const;

function parseFlags() {
  try {
    return parseArgs({ options: FLAGS }).values;
  } catch {
    const usage = Object.keys(FLAGS).map((flag) => `[--${flag}]`);
    throw new StartupError(`Usage: npm run dev -- ${usage.join(' ')}`);
  }
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new StartupError('--lan needs a network interface with an IPv4 address.');
  return lanAddress.address;
}

/** The listeners stay registered, so that a repeated signal cannot interrupt the export of the emulators' state. */
function createStopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());
  controller.signal.addEventListener('abort', () => console.log('\nStopping…'));
  return controller.signal;
}

function printSummary(host: string): void {
  const sections = {
    App: [getServiceOrigin('app', host), `exp://${host}:${PORTS.app} (Expo Go)`],
    'Test logins': Object.values(TEST_LOGINS).map(({ email, password }) => `${email} / ${password}`),
    'Import these': UNSEEDED_SLUGS.map(getSampleRecipeUrl),
    'Sample site': [getServiceOrigin('sampleSite')],
    'Server log': [path.relative(ROOT_DIRECTORY, DEFAULT_LOG_PATH)],
    'Saved data': [`${path.relative(ROOT_DIRECTORY, STATE_DIRECTORY)} (delete it while stopped to start afresh)`],
  };
  console.log('\nKorbello is running.\n');
  for (const [label, lines] of Object.entries(sections)) {
    lines.forEach((line, index) => console.log(`  ${(index === 0 ? label : '').padEnd(14)}${line}`));
  }
  console.log('\nSign-in links appear here. Ctrl-C saves the data and stops everything.\n');
}

async function serveAppUntilStopped(options: ExpoOptions, stopSignal: AbortSignal): Promise<void> {
  if (stopSignal.aborted) return;
  const expo = await startExpo(options);
  if (!stopSignal.aborted) {
    printSummary(options.host);
    await once(stopSignal, 'abort');
  }
  await expo.stop();
}

function deleteSavedState(): Promise<void> {
  return rm(STATE_DIRECTORY, { recursive: true, force: true });
}

async function runDevEnvironment(): Promise<void> {
  const flags = parseFlags();
  const host = flags.lan ? findLanAddress() : LOOPBACK_HOST;
  const stopSignal = createStopSignal();
  await assertPortsFree(['app']);

  console.log('Starting the Firebase emulators…');
  const backend = await startBackend({
    host,
    watch: true,
    loopbackOnly: flags['loopback-only'],
    stateDirectory: STATE_DIRECTORY,
    onMail: ({ to, link }) => console.log(`Sign-in link for ${to}: ${link}`),
  });
  let isSeeded = existsSync(STATE_DIRECTORY);
  try {
    // After a crash, the imported state would be older than what the apps hold. A new seed signs them out instead.
    await deleteSavedState();
    if (!isSeeded) await seedSampleData();
    isSeeded = true;
    await serveAppUntilStopped({ host, useLocalMedia: flags['local-media'] }, stopSignal);
  } finally {
    await backend.stop();
    if (!isSeeded) await deleteSavedState();
  }
}

runDevEnvironment().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
