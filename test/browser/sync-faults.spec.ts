import { getBanner, getButton, getSheetButton, getText, openTab, signIn } from './support/phone';
import { listStoredKeys } from './support/stored-keys';
import {
  countDeliveredChecks,
  expect,
  expectCheckedRows,
  ITEM_NAMES,
  openListInNewTab,
  restartApp,
  tapRows,
  test,
  waitForQueueLength,
} from './support/sync-fixtures';
import { getAdminFirestore } from '../../dev/backend/admin';

/** Runs in the page. An ID token is valid for one hour. */
function advanceClockPastTokenExpiry(): void {
  const getActualTime = Date.now;
  Date.now = () => getActualTime() + 2 * 60 * 60 * 1000;
}

test('6 checks made while every request hangs survive a restart', async ({ household, faultProxy, openList }) => {
  const page = await openList(household.owner, faultProxy.contextOptions);
  const names = ITEM_NAMES.slice(0, 6);
  faultProxy.setMode('hanging');
  await tapRows(page, names);
  await waitForQueueLength(page, 6);

  const restartedPage = await restartApp(page);

  await expectCheckedRows(restartedPage, names);
  await expect(getBanner(restartedPage)).toContainText('6 changes waiting');
  expect(await countDeliveredChecks(household.householdId, household.owner)).toBe(0);

  faultProxy.setMode('forwarding');
  await expect.poll(() => countDeliveredChecks(household.householdId, household.owner)).toBe(6);
});

test('the exported app starts with no network and an expired token', async ({ household, faultProxy, openList }) => {
  const page = await openList(household.owner, { ...faultProxy.contextOptions, serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  // The browser's offline mode does not cover a service worker's own requests, and the proxy does.
  faultProxy.setMode('refusing');
  await page.context().setOffline(true);
  await page.context().addInitScript(advanceClockPastTokenExpiry);

  const restartedPage = await restartApp(page);
  await tapRows(restartedPage, ['milk']);

  await expectCheckedRows(restartedPage, ['milk']);
  await expect(getBanner(restartedPage)).toContainText('Offline · 1 change waiting');
});

test('9 changes are delivered after the token expired and two refreshes failed', async ({ household, openList }) => {
  const page = await openList(household.owner);
  await page.context().setOffline(true);
  await tapRows(page, ITEM_NAMES);
  await expect(getBanner(page)).toContainText('9 changes waiting');
  await page.evaluate(advanceClockPastTokenExpiry);
  let refreshCount = 0;
  await page.route(/securetoken/, (route) => ((refreshCount += 1) <= 2 ? route.abort() : route.continue()));

  await page.context().setOffline(false);

  await expect.poll(() => countDeliveredChecks(household.householdId, household.owner)).toBe(9);
  expect(refreshCount).toBeGreaterThan(2);
  await expect(getBanner(page)).toHaveText(household.name);
  await expectCheckedRows(page, ITEM_NAMES);
});

test('a refused change is shown, holds up no other and can be discarded', async ({ household, openList }) => {
  const page = await openList(household.owner);
  await page.context().setOffline(true);
  await tapRows(page, ['apples', 'bananas', 'carrots']);
  // The rules refuse a check mark on a share that does not exist.
  const shares = getAdminFirestore().collection(`households/${household.householdId}/shopping_shares`);
  for (const document of (await shares.where('name', '==', 'bananas').get()).docs) await document.ref.delete();

  await page.context().setOffline(false);
  await expect(getBanner(page)).toContainText('1 change was refused');
  await expect.poll(() => countDeliveredChecks(household.householdId, household.owner)).toBe(2);
  await expectCheckedRows(page, ['apples', 'bananas', 'carrots']);

  await getBanner(page).click();
  await expect(page.getByRole('dialog')).toContainText('bananas');
  await getSheetButton(page, 'Discard these changes').click();
  await expectCheckedRows(page, ['apples', 'carrots']);
  await expect(getBanner(page)).toHaveText(household.name);
});

test('a full storage is reported, and the check is still delivered', async ({ household, openList }) => {
  const page = await openList(household.owner);
  // Chromium caches an origin's free space, so lowering the quota would take effect at no defined time.
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The quota has been exceeded', 'QuotaExceededError');
    };
  });

  await tapRows(page, ['apples']);

  await expect(getText(page, "Couldn't save on this device")).toBeVisible();
  await expect.poll(() => countDeliveredChecks(household.householdId, household.owner)).toBe(1);
});

test('a tab delivers the offline check of another tab that was closed', async ({ household, openList }) => {
  const firstTab = await openList(household.owner);
  const secondTab = await openListInNewTab(firstTab);
  await expectCheckedRows(secondTab, []);
  await firstTab.context().setOffline(true);
  await tapRows(secondTab, ['bananas']);
  await tapRows(firstTab, ['apples']);
  await waitForQueueLength(firstTab, 2);
  await secondTab.close();

  await firstTab.context().setOffline(false);

  await expectCheckedRows(firstTab, ['apples', 'bananas']);
  await expect.poll(() => countDeliveredChecks(household.householdId, household.owner)).toBe(2);
});

test('signing out warns of unsent changes, and the next sign-in delivers them', async ({ household, openList }) => {
  const page = await openList(household.owner);
  await page.context().setOffline(true);
  await tapRows(page, ['apples', 'bananas']);

  await getButton(page, 'Settings').click();
  await getText(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText("2 changes haven't been sent yet");
  await getSheetButton(page, 'Sign out').click();
  await expect.poll(() => listStoredKeys(page, 'mirror/')).toEqual([]);

  await page.context().setOffline(false);
  await signIn(page, household.owner);
  await openTab(page, 'List');
  await expectCheckedRows(page, ['apples', 'bananas']);
  await expect.poll(() => countDeliveredChecks(household.householdId, household.owner)).toBe(2);
});
