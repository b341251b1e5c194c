import type { Page } from '@playwright/test';

/** Opens an invite or sign-in link. Its origin is that of `npm run dev`, so only its path and token are used. */
export async function openLink(page: Page, link: string): Promise<void> {
  const { pathname, hash } = new URL(link);
  await page.goto(pathname + hash);
}
