import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Share } from 'react-native';

import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';
import type { LinkGateway } from '@domain/device/device-ports';

/** Returns what another app has shared since the previous call, or null. */
function takeSharedText(): string | null {
  try {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    clearSharedPayloads();
    return payloads.map((payload) => payload.value).join(' ');
  } catch {
    // An iOS binary without the share extension's app group throws, which must not stop the app from starting.
    return null;
  }
}

export const linkGateway: LinkGateway = {
  async watchIncomingLinks(listener) {
    function reportIncomingLinks(url: string | null): void {
      if (url) {
        Linking.clearInitialURL();
        listener({ kind: 'opened_url', url });
      }
      const text = takeSharedText();
      if (text) listener({ kind: 'shared_text', text });
    }

    Linking.addEventListener('url', ({ url }) => reportIncomingLinks(url));
    // Android sends no `url` event when a link starts a new activity in a running process.
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') reportIncomingLinks(Linking.getLinkingURL());
    });
    // Unlike `getInitialURL`, this includes a link that restored a task whose process Android had ended.
    reportIncomingLinks(Linking.getLinkingURL());
  },

  // expo-sharing sends only files, so text goes through React Native's own share sheet.
  shareText: (message) =>
    captureResult(async () => {
      const { action } = await Share.share({ message });
      if (action === Share.dismissedAction) throw new FailureError('cancelled', 'The user closed the share sheet');
      return 'shared' as const;
    }),
};
