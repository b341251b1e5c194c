import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS, type ServiceName } from '../ports';
import { fetchBackendStatus, serveBackendStatus } from './backend-status';
import { bundleFunctions } from './bundle-functions';
import { reloadFunctions, startEmulators } from './emulators';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { startMetadataStub } from './metadata-stub';
import { CACHE_DIRECTORY } from './paths';
import { assertPortsFree, assertToolsInstalled } from './prerequisites';
import { StartupError, type Service } from './service';
import { startSampleSite } from '../sample-site/sample-site';

export interface BackendOptions {
  /** Whether `importWeb` may fetch from 127.0.0.1 only. The default is true. */
  loopbackOnly?: boolean;
  /** Whether the functions are rebuilt and reloaded when a source file changes. */
  watch?: boolean;
  /** The address under which clients reach this machine. Any but the loopback address opens the emulators to the LAN. */
  host?: string;
  /** Accounts and documents are imported from here on start and exported on stop. Without it, they are discarded. */
  stateDirectory?: string;
  logPath?: string;
  onMail?: (mail: CaughtMail) => void;
}

export const DEFAULT_LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');

const BACKEND_SERVICES: ServiceName[] = [
  'auth',
  'firestore',
  'functions',
  'emulatorHub',
  'sampleSite',
  'smtp',
  'mailbox',
  'metadataStub',
  'backendStatus',
];

/** Whether tests and benchmarks can reuse a running backend. Throws if that backend can fetch from the public web. */
export async function isBackendRunning(): Promise<boolean> {
  const status = await fetchBackendStatus();
  if (status && !status.loopback_only) {
    throw new StartupError('`npm run dev` is running with web access. Stop it, or start it with `-- --loopback-only`.');
  }
  return status !== null;
}

/** Starts the Auth, Firestore and Functions emulators, the mail catcher and the sample site. */
export async function startBackend(options: BackendOptions = {}): Promise<Service> {
  const { loopbackOnly = true, watch = false, host = LOOPBACK_HOST, logPath = DEFAULT_LOG_PATH } = options;
  assertToolsInstalled();
  await assertPortsFree(BACKEND_SERVICES);

  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const projectDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'backend-'));
  const services: Service[] = [];

  async function stop(): Promise<void> {
    for (const service of services.splice(0).reverse()) await service.stop();
    await rm(projectDirectory, { recursive: true, force: true });
  }

  try {
    services.push(await startMetadataStub());
    services.push(await startMailCatcher(options.onMail));
    const sampleSite = await startSampleSite({ host: LOOPBACK_HOST, port: PORTS.sampleSite });
    services.push({ stop: sampleSite.close });
    services.push(await bundleFunctions(path.join(projectDirectory, 'functions'), watch ? reloadFunctions : undefined));
    services.push(
      await startEmulators({
        projectDirectory,
        logPath,
        listenAddress: host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0',
        stateDirectory: options.stateDirectory,
        functionsEnvironment: {
          KORBELLO_DEV_HOST: host,
          KORBELLO_FETCH_POLICY: loopbackOnly ? 'loopback-only' : 'dev',
        },
      }),
    );
    services.push(await serveBackendStatus({ loopback_only: loopbackOnly }));
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
