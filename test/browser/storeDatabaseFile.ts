import type {Page} from '@playwright/test';

// Evaluated in the page. The names are those of idb-keyval's default store, which the dev entry reads.
const STORE_SCRIPT = `(async () => {
  const file = new Uint8Array(await (await fetch('/seed/database')).arrayBuffer());
  const request = indexedDB.open('keyval-store');
  request.onupgradeneeded = () => request.result.createObjectStore('keyval');
  await new Promise((resolve) => (request.onsuccess = resolve));
  const transaction = request.result.transaction('keyval', 'readwrite');
  transaction.objectStore('keyval').put(file, 'database');
  await new Promise((resolve) => (transaction.oncomplete = resolve));
})()`;

/** Stores `file` as the SQLite database that the browser preview opens on its next load. */
export async function storeDatabaseFile(page: Page, file: Uint8Array) {
  await page.route('**/seed/page', (route) => route.fulfill({contentType: 'text/html', body: ''}));
  await page.route('**/seed/database', (route) => route.fulfill({body: Buffer.from(file)}));
  await page.goto('/seed/page');
  await page.evaluate(STORE_SCRIPT);
}
