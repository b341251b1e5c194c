import { Share } from 'react-native';

import type { IncomingLink } from '@domain/device/device-ports';
import { createConnectivity } from '@infrastructure/device/connectivity';
import { linkGateway } from '@infrastructure/device/link-gateway';

import { openUrl, setLaunchUrl, shareText, sharingModule } from '../support/native/incoming-links';
import { emitAppState, setNetworkType } from '../support/native/system-events';

describe('link gateway', () => {
  const INVITE_LINK = { kind: 'opened_url', url: 'https://app.example.com/join#token' } as const;
  const SHARED_LINK = { kind: 'shared_text', text: 'https://recipes.example.com/soup' } as const;

  async function collectLinks(): Promise<IncomingLink[]> {
    const links: IncomingLink[] = [];
    await linkGateway.watchIncomingLinks((link) => links.push(link));
    return links;
  }

  test('reports the URL that started the app, with its fragment', async () => {
    setLaunchUrl(INVITE_LINK.url);

    expect(await collectLinks()).toEqual([INVITE_LINK]);
  });

  test('reports a URL once when it brings the app to the foreground', async () => {
    const links = await collectLinks();

    openUrl(INVITE_LINK.url);
    emitAppState('active');

    expect(links).toEqual([INVITE_LINK]);
  });

  test('reports the URL that starts a new activity in a running process', async () => {
    const links = await collectLinks();

    setLaunchUrl(INVITE_LINK.url);
    emitAppState('active');

    expect(links).toEqual([INVITE_LINK]);
  });

  test('reports the share that started the app', async () => {
    shareText(SHARED_LINK.text);

    expect(await collectLinks()).toEqual([SHARED_LINK]);
  });

  test('reports a share once when it brings the app to the foreground', async () => {
    const links = await collectLinks();

    shareText(SHARED_LINK.text);
    emitAppState('active');

    expect(links.filter((link) => link.kind === 'shared_text')).toEqual([SHARED_LINK]);
  });

  test('reports URLs in a binary that has no share extension', async () => {
    jest.spyOn(sharingModule, 'getSharedPayloads').mockImplementationOnce(() => {
      throw new Error('Failed to resolve the app group id');
    });
    setLaunchUrl(INVITE_LINK.url);

    expect(await collectLinks()).toEqual([INVITE_LINK]);
  });

  test.each([
    { action: Share.sharedAction, expected: { value: 'shared' } },
    { action: Share.dismissedAction, expected: { failure: { code: 'cancelled' } } },
  ])("maps the share sheet's $action", async ({ action, expected }) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await linkGateway.shareText('message')).toMatchObject(expected);
  });
});

describe('connectivity', () => {
  async function watchConnectivity() {
    const connectivity = createConnectivity();
    await jest.advanceTimersByTimeAsync(0);
    const listener = jest.fn();
    connectivity.subscribe(listener);
    return { connectivity, listener };
  }

  test('is offline after a start without a network', async () => {
    setNetworkType('none');

    const { connectivity } = await watchConnectivity();

    expect(connectivity.isOnline()).toBe(false);
  });

  test.each([
    { type: 'none', expectedCount: 1 },
    { type: 'cellular', expectedCount: 1 },
    { type: 'wifi', expectedCount: 0 },
  ] as const)('an event from wifi to $type notifies $expectedCount times', async ({ type, expectedCount }) => {
    const { listener } = await watchConnectivity();

    setNetworkType(type);

    expect(listener).toHaveBeenCalledTimes(expectedCount);
  });

  test('notifies when the app returns to the foreground', async () => {
    const { listener } = await watchConnectivity();

    emitAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('sends no reachability request', async () => {
    await watchConnectivity();

    await jest.advanceTimersByTimeAsync(120_000);

    expect(fetch).not.toHaveBeenCalled();
  });
});
