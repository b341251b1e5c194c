import type { Page } from '@playwright/test';

import { getBanner, getRow } from './support/phone';
import { listStoredKeys } from './support/stored-keys';
import {
  countDeliveredChecks,
  expect,
  expectCheckedRows,
  ITEM_NAMES,
  tapRows,
  test,
  waitForQueueLength,
} from './support/sync-fixtures';

/** Returns a handle to the values that any row's `aria-checked` changes from. */
function recordPreviousCheckStates(page: Page) {
  return page.evaluateHandle(() => {
    const previousStates: (string | null)[] = [];
    const observer = new MutationObserver((records) => previousStates.push(...records.map(({ oldValue }) => oldValue)));
    observer.observe(document.body, { subtree: true, attributeFilter: ['aria-checked'], attributeOldValue: true });
    return previousStates;
  });
}

/** Returns a handle to the texts that the banner changes to. */
function recordBannerTexts(page: Page) {
  return getBanner(page).evaluateHandle((banner) => {
    const texts: (string | null)[] = [];
    const observer = new MutationObserver(() => texts.push(banner.textContent));
    observer.observe(banner, { subtree: true, childList: true, characterData: true });
    return texts;
  });
}

test('acceptance 6: checks made offline reach the other member after reconnecting', async ({ household, openList }) => {
  const [ownerPage, memberPage] = await Promise.all([openList(household.owner), openList(household.member)]);
  const names = ['apples', 'onions', 'milk'];

  await ownerPage.context().setOffline(true);
  await tapRows(ownerPage, names);
  await expect(getBanner(ownerPage)).toContainText('Offline · 3 changes waiting · synced');
  await expectCheckedRows(memberPage, []);

  await ownerPage.context().setOffline(false);
  await expectCheckedRows(memberPage, names);
  await expect(getBanner(ownerPage)).toHaveText(household.name);
});

test("acceptance 7: a check appears on the other member's list", async ({ household, openList }) => {
  const [ownerPage, memberPage] = await Promise.all([openList(household.owner), openList(household.member)]);

  await tapRows(ownerPage, ['milk']);

  await expectCheckedRows(memberPage, ['milk']);
  await expect(getRow(memberPage, 'milk')).toContainText('Checked by Owner');
});

test('no row flickers back while one member checks 5 rows and the other 2', async ({ household, openList }) => {
  const pages = await Promise.all([openList(household.owner), openList(household.member)]);
  const [ownerPage, memberPage] = pages;
  const recordings = await Promise.all(pages.map(recordPreviousCheckStates));

  await Promise.all([tapRows(ownerPage, ITEM_NAMES.slice(0, 5)), tapRows(memberPage, ITEM_NAMES.slice(5, 7))]);

  for (const page of pages) {
    await expectCheckedRows(page, ITEM_NAMES.slice(0, 7));
    await waitForQueueLength(page, 0);
  }
  for (const recording of recordings) expect(await recording.jsonValue()).toEqual(Array(7).fill('false'));
});

test("a check is delivered when the other member's check interrupts its transaction", async ({
  household,
  openList,
}) => {
  const { householdId, owner, member } = household;
  const [ownerPage, memberPage] = await Promise.all([openList(owner), openList(member)]);
  await ownerPage.route(
    /documents:commit/,
    async (route) => {
      await tapRows(memberPage, ['milk']);
      await expect.poll(() => countDeliveredChecks(householdId, member)).toBe(1);
      await route.continue();
    },
    { times: 1 },
  );

  await tapRows(ownerPage, ['milk']);

  await expect.poll(() => countDeliveredChecks(householdId, owner)).toBe(1);
  expect(await countDeliveredChecks(householdId, member)).toBe(1);
});

test('the banner does not appear for online taps', async ({ household, openList }) => {
  const page = await openList(household.owner);
  // The page's timers advance only as the test runs them, so that a slow machine cannot delay a delivery.
  await page.clock.install({ time: Date.now() - 60_000 });
  await page.reload();
  await expect(getBanner(page)).toHaveText(household.name);
  await page.clock.pauseAt(Date.now());
  const bannerTexts = await recordBannerTexts(page);

  await tapRows(page, ['apples', 'bananas', 'carrots']);
  await expect(async () => {
    await page.clock.runFor(20);
    expect(await listStoredKeys(page, '/changes/')).toEqual([]);
  }).toPass({ intervals: [250] });
  await page.clock.runFor(5000);

  expect(await countDeliveredChecks(household.householdId, household.owner)).toBe(3);
  expect(await bannerTexts.jsonValue()).toEqual([]);
});
