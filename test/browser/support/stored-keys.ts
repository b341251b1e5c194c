import type { Page } from '@playwright/test';

/** Returns the keys of the app's IndexedDB store that contain `keyPart`. */
export async function listStoredKeys(page: Page, keyPart: string): Promise<string[]> {
  const keys = await page.evaluate(
    () =>
      new Promise<string[]>((resolve, reject) => {
        const openRequest = indexedDB.open('korbello');
        openRequest.onerror = () => reject(openRequest.error);
        openRequest.onsuccess = () => {
          const keysRequest = openRequest.result.transaction('entries').objectStore('entries').getAllKeys();
          keysRequest.onerror = () => reject(keysRequest.error);
          keysRequest.onsuccess = () => resolve(keysRequest.result.map(String));
          openRequest.result.close();
        };
      }),
  );
  return keys.filter((key) => key.includes(keyPart));
}
