import type { Page } from '@playwright/test';

// async-storage keeps each named store in an IndexedDB database with one table, `entries`.

/** Every stored value: the app's records, or the preview's image folder. */
export function rowsInStorage(page: Page, database: 'wingline' | 'wingline-images') {
  return page.evaluate(async name => {
    if (!(await indexedDB.databases()).some(found => found.name === name)) return [];
    const open = indexedDB.open(name);
    await new Promise(resolve => (open.onsuccess = resolve));
    const read = open.result.transaction('entries').objectStore('entries').getAll();
    await new Promise(resolve => (read.onsuccess = resolve));
    return read.result as string[];
  }, database);
}

export function writeStored(page: Page, rows: Record<string, string>) {
  return page.evaluate(async json => {
    const open = indexedDB.open('wingline');
    await new Promise(resolve => (open.onsuccess = resolve));
    const write = open.result.transaction('entries', 'readwrite');
    for (const [key, value] of Object.entries(JSON.parse(json))) {
      write.objectStore('entries').put(value, key);
    }
    await new Promise(resolve => (write.oncomplete = resolve));
  }, JSON.stringify(rows));
}

/** Closes the app and removes all that it stored. */
export async function uninstall(page: Page) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
}
