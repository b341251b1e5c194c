import { startWebApp } from './web-app';
import { isBackendRunning, startBackend } from '../../../dev/backend/start-backend';

/** Starts whatever is not running yet, so that `npx playwright test` also works on its own. */
export default async function startServices() {
  const backend = (await isBackendRunning()) ? null : await startBackend();
  const webApp = await startWebApp();
  process.env.KORBELLO_APP_URL = webApp.origin;

  return async () => {
    webApp.stop();
    await backend?.stop();
  };
}
