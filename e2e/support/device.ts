import type { BrowserContext, Page } from '@playwright/test';

const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');

/** The pages still load, as a phone's installed app does, but no call reaches the server. */
export async function cutOffApi(context: BrowserContext) {
  await context.route(isApi, (route) => route.abort());
  return () => context.unroute(isApi);
}

/** The keys of the app's IndexedDB store in one folder. With `overwrite`, their values become that text. */
export function storedKeys(page: Page, folder: 'queue' | 'records' | 'market', overwrite?: string): Promise<string[]> {
  return page.evaluate(
    async ({ folder, overwrite }) => {
      const resultOf = (request: IDBRequest) =>
        new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database: IDBDatabase = await resultOf(indexedDB.open('fire-asset-tracker'));
      const transaction = database.transaction('device', 'readwrite');
      const store = transaction.objectStore('device');
      const keys = (await resultOf(store.getAllKeys())).filter((key: string) => key.includes(`/${folder}/`));
      if (overwrite !== undefined) for (const key of keys) store.put(overwrite, key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      database.close();
      return keys;
    },
    { folder, overwrite },
  );
}

/** Aborts every write, as a browser over its quota does: for good, or until the stored records have been removed. */
export function fillStore(page: Page, until: 'records go' | 'reload') {
  return page.evaluate((until) => {
    const { put, delete: remove } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      const request = put.apply(this, args);
      request.onsuccess = () => this.transaction.abort();
      return request;
    };
    IDBObjectStore.prototype.delete = function (key) {
      if (until === 'records go' && String(key).includes('/records/')) IDBObjectStore.prototype.put = put;
      return remove.call(this, key);
    };
  }, until);
}
