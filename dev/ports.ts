// The app's dev entry imports this file, so it uses no Node API.

/** The `demo-` prefix keeps the Firebase tools away from any real project. */
export const PROJECT_ID = 'demo-korbello';

export const LOOPBACK_HOST = '127.0.0.1';

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  emulatorHub: 4400,
  sampleSite: 8090,
  smtp: 2525,
  mailbox: 2580,
  metadataStub: 2581,
  backendStatus: 2582,
} as const;

export type ServiceName = keyof typeof PORTS;

export function getServiceOrigin(service: ServiceName, host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS[service]}`;
}
