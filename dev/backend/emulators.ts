import { spawn } from 'node:child_process';
import { mkdir, open, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getServiceOrigin, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../ports';
import { METADATA_STUB_ENVIRONMENT } from './metadata-stub';
import { ROOT_DIRECTORY } from './paths';
import { StartupError, superviseProcess, type Service } from './service';

interface EmulatorOptions {
  /** Receives the generated Firebase project. Its subdirectory `functions` holds the bundled functions. */
  projectDirectory: string;
  listenAddress: string;
  logPath: string;
  stateDirectory?: string;
  functionsEnvironment: Record<string, string>;
}

async function writeJson(filePath: string, value: unknown): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value, null, 2));
}

function buildFirebaseConfig(host: string) {
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions', runtime: 'nodejs22' },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: { host, port: PORTS.firestore },
      functions: { host, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: PORTS.emulatorHub },
      ui: { enabled: false },
      // The rules tests use a project of their own.
      singleProjectMode: false,
    },
  };
}

/** Returns the environment in which the CLI uses no developer's login and contacts no host but this one. */
async function prepareOfflineEnvironment(projectDirectory: string): Promise<Record<string, string>> {
  const configDirectory = path.join(projectDirectory, 'config');
  const cliConfig = { motd: { fetched: Date.now() }, usage: false };
  await writeJson(path.join(configDirectory, 'configstore/firebase-tools.json'), cliConfig);
  return {
    ...METADATA_STUB_ENVIRONMENT,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    XDG_CONFIG_HOME: configDirectory,
    // Functions are discovered through a file instead of a server that listens on every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: projectDirectory,
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<Service> {
  const { projectDirectory, listenAddress, logPath, stateDirectory, functionsEnvironment } = options;
  await writeJson(path.join(projectDirectory, 'firebase.json'), buildFirebaseConfig(listenAddress));

  const cliArguments = ['emulators:start', '--project', PROJECT_ID, '--only', 'auth,firestore,functions'];
  if (stateDirectory) cliArguments.push('--import', stateDirectory, '--export-on-exit');
  const env = {
    ...process.env,
    ...functionsEnvironment,
    ...(await prepareOfflineEnvironment(projectDirectory)),
    // In seconds. The default of 10 is too short for a busy machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };

  const logFile = await open(logPath, 'w');
  const hasLogged = async (text: string) => (await readFile(logPath, 'utf8')).includes(text);
  const emulators = await superviseProcess(
    spawn('firebase', cliArguments, {
      cwd: projectDirectory,
      env,
      detached: true,
      stdio: ['ignore', logFile.fd, logFile.fd],
    }),
    { name: 'The Firebase emulators', outputLocation: logPath, isReady: () => hasLogged('All emulators ready') },
  ).finally(() => logFile.close());

  // The CLI reports readiness even when the functions failed to load.
  if (await hasLogged('Failed to load function definition')) {
    await emulators.stop();
    throw new StartupError(`The functions failed to load. See ${logPath}.`);
  }
  return emulators;
}

/** The emulator does not watch dot directories such as .cache, but this request makes it load the bundle again. */
export async function reloadFunctions(): Promise<void> {
  await fetch(`${getServiceOrigin('emulatorHub')}/functions/enableBackgroundTriggers`, { method: 'PUT' });
}
