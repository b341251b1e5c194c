import * as Linking from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Share } from 'react-native';

import { FailureError } from '@core/failure';
import { captureResult } from '@core/result';
import type { LinkGateway } from '@domain/device/device-ports';

export const linkGateway: LinkGateway = {
  async watchIncomingLinks(listener) {
    // A share from another app also arrives as a URL, `<scheme>://expo-sharing`, with its content stored beside it.
    function reportUrl(url: string | null): void {
      const payloads = getSharedPayloads();
      if (payloads.length > 0) {
        clearSharedPayloads();
        listener({ kind: 'shared_text', text: payloads.map((payload) => payload.value).join(' ') });
      }
      if (url) listener({ kind: 'opened_url', url });
    }

    Linking.addEventListener('url', ({ url }) => reportUrl(url));
    reportUrl(await Linking.getInitialURL());
  },

  // expo-sharing sends only files, so text goes through React Native's own share sheet.
  shareText: (message) =>
    captureResult(async () => {
      const { action } = await Share.share({ message });
      if (action === Share.dismissedAction) throw new FailureError('cancelled', 'The user closed the share sheet');
      return 'shared' as const;
    }),
};
