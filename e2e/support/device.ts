import { expect, type BrowserContext, type Page } from '@playwright/test';

const QUOTA_BYTES = 5_000_000;

const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');

/** The pages still load, as a phone's installed app does, but no call reaches the server. */
export async function cutOffApi(context: BrowserContext) {
  await context.route(isApi, (route) => route.abort());
  return () => context.unroute(isApi);
}

/** The texts in one folder of the app's IndexedDB store, by key. With `overwrite`, they then become that text. */
export function stored(page: Page, folder: 'queue' | 'records' | 'market', overwrite?: string) {
  return page.evaluate(
    async ({ folder, overwrite }) => {
      const resultOf = (request: IDBRequest) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database: IDBDatabase = await resultOf(indexedDB.open('fire-asset-tracker'));
      const transaction = database.transaction('device', 'readwrite');
      const store = transaction.objectStore('device');
      const texts: Record<string, string> = {};
      for (const key of await resultOf(store.getAllKeys())) {
        if (!key.includes(`/${folder}/`)) continue;
        texts[key.split('/').at(-1)] = await resultOf(store.get(key));
        if (overwrite !== undefined) store.put(overwrite, key);
      }
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      database.close();
      return texts;
    },
    { folder, overwrite },
  );
}

/** What is on screen reaches the disk a moment later, and only then can the app start without the server. */
export async function expectStoredForOffline(page: Page) {
  await expect.poll(async () => (await stored(page, 'market')).queries ?? '').toContain('"latest"');
  await expect.poll(async () => Object.keys(await stored(page, 'records'))).toContain('manifest');
}

/** Must come before the site's first write, as the browser then remembers for a while how much room there was. */
export async function limitStore(page: Page, origin: string) {
  const session = await page.context().newCDPSession(page);
  const setQuota = (quotaSize: number) => session.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });
  await setQuota(QUOTA_BYTES);
  return setQuota;
}

/** Stores rubbish, in a database of its own, until the browser refuses even a few bytes. */
export function fillStore(page: Page) {
  return page.evaluate(async () => {
    const opening = indexedDB.open('rubbish');
    opening.onupgradeneeded = () => opening.result.createObjectStore('rubbish', { autoIncrement: true });
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const fits = (bytes: number) => {
      const transaction = opening.result.transaction('rubbish', 'readwrite');
      transaction.objectStore('rubbish').add(crypto.getRandomValues(new Uint8Array(bytes)));
      return new Promise((resolve) => {
        transaction.oncomplete = () => resolve(true);
        transaction.onabort = () => resolve(false);
      });
    };
    for (const bytes of [32_768, 1024, 32]) while (await fits(bytes));
  });
}
