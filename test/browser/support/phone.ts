import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import type { TestUser } from '../../support/accounts';

/** Opens a page in a new browser context, which stands for one phone with its own storage. */
export async function createPhone(browser: Browser, options: BrowserContextOptions = {}): Promise<Page> {
  const context = await browser.newContext({
    baseURL: process.env.KORBELLO_APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    hasTouch: true,
    serviceWorkers: 'block',
    ...options,
  });
  return context.newPage();
}

/** Signs in through the form, in any language, and waits for the tabs. */
export async function signIn(page: Page, user: TestUser): Promise<void> {
  await page.goto('/sign-in');
  await submitCredentials(page, user);
  await page.getByRole('tablist').waitFor();
}

export async function submitCredentials(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.locator('input[type=password]').fill(password);
  await page.keyboard.press('Enter');
}

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getSheetButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens that are covered or in another tab stay in the document, so text is matched on the visible ones only. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Returns the shopping list's row whose text contains `name`. */
export function getRow(page: Page, name: string | RegExp) {
  return page.getByRole('checkbox').filter({ has: page.getByTestId('row-title').filter({ hasText: name }) });
}

export function getBanner(page: Page) {
  return page.getByTestId('sync-banner').filter({ visible: true });
}
