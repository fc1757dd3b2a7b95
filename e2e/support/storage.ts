import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** Runs in the page. Returns every value in the preview's IndexedDB databases. */
async function readStoredValues(): Promise<unknown[]> {
  const awaitResult = <Result>(request: IDBRequest<Result>) =>
    new Promise<Result>((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  const values: unknown[] = [];
  for (const { name = '' } of await indexedDB.databases()) {
    const database = await awaitResult(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      values.push(...(await awaitResult(database.transaction(storeName).objectStore(storeName).getAll())));
    }
    database.close();
  }
  return values;
}

/** The app updates the screen first and saves afterwards, so a test waits for the save before it restarts the app. */
export async function waitForStoredValue({ page }: Phone, pattern: RegExp): Promise<void> {
  await expect.poll(() => page.evaluate(readStoredValues)).toContainEqual(expect.stringMatching(pattern));
}

export function waitForStoredCache(phone: Phone): Promise<void> {
  return waitForStoredValue(phone, /"syncedAt":\d/);
}
