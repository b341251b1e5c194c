import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { createPhone, signIn } from './phone';
import type { TestUser } from '../../support/accounts';

/** What the browser logs for a failed request, which many tests cause on purpose. */
const NETWORK_ERROR_PATTERN = /Failed to load resource/;

type OpenPhone = (user?: TestUser | null, options?: BrowserContextOptions) => Promise<Page>;

/** `openPhone` opens a phone and signs `user` in. An uncaught error or a console error on any phone fails the test. */
export const test = baseTest.extend<{ openPhone: OpenPhone }>({
  async openPhone({ browser }, provideFixture) {
    const pages: Page[] = [];
    const errors: string[] = [];

    await provideFixture(async (user, options) => {
      const page = await createPhone(browser, options);
      pages.push(page);
      page.context().on('weberror', (webError) => errors.push(webError.error().message));
      page.context().on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) errors.push(message.text());
      });
      if (user) await signIn(page, user);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors).toEqual([]);
  },
});

export { expect };
