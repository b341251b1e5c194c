import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from '../ports';

export interface Service {
  stop(): Promise<void>;
}

/** A startup problem that its one-line message explains in full. */
export class StartupError extends Error {}

const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

export async function isPortInUse(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function startLoopbackServer(port: number, handleRequest: RequestListener): Promise<Service> {
  const server = createServer(handleRequest).listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

interface ProcessDescription {
  name: string;
  /** Where the process's output can be read, for error messages. */
  outputLocation: string;
  isReady(): Promise<boolean>;
}

/**
 * Resolves once `child` is ready. It is interrupted when the service stops or this process exits. Spawn it detached:
 * otherwise Ctrl-C interrupts it twice, and the Firebase CLI then exits without stopping the Firestore emulator.
 */
export async function superviseProcess(child: ChildProcess, description: ProcessDescription): Promise<Service> {
  await once(child, 'spawn');
  const interruptChild = () => child.kill('SIGINT');
  const hasExited = () => child.exitCode !== null || child.signalCode !== null;
  const reportExit = () => console.error(`${description.name} stopped. See ${description.outputLocation}.`);
  process.once('exit', interruptChild);

  async function stop(): Promise<void> {
    process.off('exit', interruptChild);
    child.off('exit', reportExit);
    if (hasExited()) return;
    interruptChild();
    await once(child, 'exit');
  }

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await description.isReady())) {
    if (hasExited() || Date.now() > deadline) {
      await stop();
      throw new StartupError(`${description.name} did not start. See ${description.outputLocation}.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  child.once('exit', reportExit);
  return { stop };
}
