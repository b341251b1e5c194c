import type { Page } from '@playwright/test';

import { getButton } from './phone';

/** Presses the button `buttonName` and answers the file chooser that it opens. */
export async function chooseFiles(page: Page, buttonName: string, buffers: Buffer[], mimeType = 'image/jpeg') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await chooser.setFiles(buffers.map((buffer, index) => ({ name: `file-${index + 1}`, mimeType, buffer })));
}
