import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { Device } from './types';

const NAME = 'fire-asset-tracker';
const SIGN_IN_KEY = `${NAME}.sign-in`;

const database = createStore(NAME, 'device');
const channel = new BroadcastChannel(NAME);

export const device: Device = {
  defaultAddress: location.origin,
  store: {
    keys: () => keys<string>(database),
    read: (wanted) => getMany([...wanted], database),
    write: (entries) =>
      setMany(
        entries.map(([key, text]) => [key, text]),
        database,
      ),
    remove: (unwanted) => delMany([...unwanted], database),
  },
  vault: {
    read: async () => localStorage.getItem(SIGN_IN_KEY) ?? undefined,
    async write(secret) {
      localStorage.setItem(SIGN_IN_KEY, secret);
      // Unless asked not to, a browser that is short of room may clear a site's storage, unsent edits included.
      void navigator.storage.persist();
    },
    clear: async () => localStorage.removeItem(SIGN_IN_KEY),
  },
  tabs: {
    exclusively: async (name, task) => navigator.locks.request(name, task),
    announce: (topic) => channel.postMessage(topic),
    listen(topic, listener) {
      const hear = ({ data }: MessageEvent) => data === topic && listener();
      channel.addEventListener('message', hear);
      return () => channel.removeEventListener('message', hear);
    },
  },
};
