/* eslint no-empty-pattern: ["error", { "allowObjectPatternsAsParameters": true }] -- Playwright requires the pattern. */
import type { BrowserContextOptions, Page } from '@playwright/test';

import { startFaultProxy, type FaultProxy } from './fault-proxy';
import { test as phoneTest, expect } from './fixtures';
import { getBanner, getRow, openTab } from './phone';
import { listStoredKeys } from './stored-keys';
import { getAdminFirestore } from '../../../dev/backend/admin';
import { createTwoMemberHousehold, type TestUser } from '../../support/accounts';
import { seedListItems } from '../../support/seed-documents';

/** In list order. */
export const ITEM_NAMES = ['apples', 'bananas', 'carrots', 'lemons', 'onions', 'pears', 'butter', 'milk', 'rice'];

interface SyncFixtures {
  /** Two members, with `ITEM_NAMES` on their list. */
  household: Awaited<ReturnType<typeof createTwoMemberHousehold>>;
  faultProxy: FaultProxy;
  /** Signs `user` in on a new phone and waits until the list is shown and stored. */
  openList(user: TestUser, options?: BrowserContextOptions): Promise<Page>;
}

export const test = phoneTest.extend<SyncFixtures>({
  async household({}, provideFixture) {
    const household = await createTwoMemberHousehold();
    await seedListItems(household.householdId, ITEM_NAMES);
    await provideFixture(household);
  },

  async faultProxy({}, provideFixture) {
    const proxy = await startFaultProxy();
    await provideFixture(proxy);
    proxy.stop();
  },

  async openList({ openPhone, household }, provideFixture) {
    await provideFixture(async (user, options) => {
      const page = await openPhone(user, options);
      await openTab(page, 'List');
      await expect(getBanner(page)).toHaveText(household.name);
      await expect.poll(() => listStoredKeys(page, '/cursors/shopping_shares')).toHaveLength(1);
      return page;
    });
  },
});

export async function tapRows(page: Page, names: string[]): Promise<void> {
  for (const name of names) await getRow(page, name).click();
}

export async function expectCheckedRows(page: Page, names: string[]): Promise<void> {
  await expect(page.getByRole('checkbox')).toHaveCount(ITEM_NAMES.length);
  const checkedTitles = page.getByRole('checkbox', { checked: true }).getByTestId('row-title');
  await expect(checkedTitles).toHaveText(names, { ignoreCase: true });
}

/** Counts the shares on the server that `user` has checked. */
export async function countDeliveredChecks(householdId: string, user: TestUser): Promise<number> {
  const { docs } = await getAdminFirestore().collection(`households/${householdId}/shopping_shares`).get();
  return docs.filter((document) => document.data()[`mark_${user.userId}`] === true).length;
}

export async function waitForQueueLength(page: Page, expectedLength: number): Promise<void> {
  await expect.poll(() => listStoredKeys(page, '/changes/')).toHaveLength(expectedLength);
}

/** Opens the list in another tab of the same browser. */
export async function openListInNewTab(page: Page): Promise<Page> {
  const newPage = await page.context().newPage();
  await newPage.goto('/list');
  return newPage;
}

/** Closes `page` without running its unload handlers, and opens the list again. */
export async function restartApp(page: Page): Promise<Page> {
  await page.close();
  return openListInNewTab(page);
}

export { expect };
