import { setStringAsync } from 'expo-clipboard';

import { captureResult, createFailure, createSuccess } from '@core/result';
import type { LinkGateway } from '@domain/device/device-ports';

export const linkGateway: LinkGateway = {
  async watchIncomingLinks(listener) {
    function reportUrl(url: string): void {
      listener({ kind: 'opened_url', url });
      // The fragment holds a secret token, which must not stay in the address bar or the history.
      history.replaceState(history.state, '', location.pathname + location.search);
    }

    window.addEventListener('hashchange', (event) => reportUrl(event.newURL));
    reportUrl(location.href);
  },

  async shareText(message) {
    if (!navigator.share) return (await setStringAsync(message)) ? createSuccess('copied') : createFailure('cancelled');
    const result = await captureResult(() => navigator.share({ text: message }));
    return result.ok ? createSuccess('shared') : createFailure('cancelled');
  },
};
