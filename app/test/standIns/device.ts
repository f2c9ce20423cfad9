import type { Api } from '../../src/services/api/client';
import { takeTurns, type InTurn } from '../../src/services/inTurn';
import type { Platform, Tabs } from '../../src/services/platform/types';
import type { DeviceStore } from '../../src/services/storage/deviceStore';

export const SERVER_ADDRESS = 'https://fire.example.com';

export class MemoryStore implements DeviceStore {
  readonly texts = new Map<string, string>();
  /** In characters. A write that would pass it fails whole. */
  capacity = Infinity;

  get size(): number {
    return [...this.texts.values()].reduce((sum, text) => sum + text.length, 0);
  }

  keys = async () => [...this.texts.keys()];

  read = async (keys: readonly string[]) => keys.map((key) => this.texts.get(key));

  write: DeviceStore['write'] = async (entries) => {
    const growth = entries.reduce((sum, [key, text]) => sum + text.length - (this.texts.get(key)?.length ?? 0), 0);
    if (growth > 0 && this.size + growth > this.capacity) throw new Error('The device is full.');
    for (const [key, text] of entries) this.texts.set(key, text);
  };

  remove: DeviceStore['remove'] = async (keys) => keys.forEach((key) => this.texts.delete(key));

  keysIn(folder: 'queue' | 'records' | 'market'): string[] {
    return [...this.texts.keys()].filter((key) => key.includes(`/${folder}/`));
  }
}

let idsMade = 0;

/** A phone or a browser: what outlives the app. Each `platform()` is one run of the app, or one tab. */
export class StandInDevice {
  readonly store = new MemoryStore();
  secret: string | undefined;
  now = () => new Date();
  newId = () => `id-${String(++idsMade).padStart(8, '0')}`;
  after: Platform['after'] = (ms, task) => {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  };
  private readonly networkListeners = new Set<(isConnected: boolean) => void>();
  private readonly tabListeners = new Set<{ tab: Tabs; topic: string; listener: () => void }>();
  private readonly locks = new Map<string, InTurn>();

  constructor(private readonly connect: (address: string, token?: string) => Api) {}

  /** What NetInfo would report. */
  reportNetwork(isConnected: boolean) {
    for (const listener of this.networkListeners) listener(isConnected);
  }

  platform(): Platform {
    return {
      store: this.store,
      vault: {
        read: async () => this.secret,
        write: async (secret) => void (this.secret = secret),
        clear: async () => void (this.secret = undefined),
      },
      tabs: this.newTab(),
      defaultAddress: SERVER_ADDRESS,
      connect: this.connect,
      watchNetwork: (_address, listener) => {
        this.networkListeners.add(listener);
        return () => this.networkListeners.delete(listener);
      },
      now: () => this.now(),
      newId: () => this.newId(),
      after: (ms, task) => this.after(ms, task),
    };
  }

  private newTab(): Tabs {
    const tab: Tabs = {
      exclusively: (name, task) => {
        if (!this.locks.has(name)) this.locks.set(name, takeTurns());
        return this.locks.get(name)!(task);
      },
      announce: (topic) => {
        for (const heard of [...this.tabListeners]) if (heard.tab !== tab && heard.topic === topic) heard.listener();
      },
      listen: (topic, listener) => {
        const heard = { tab, topic, listener };
        this.tabListeners.add(heard);
        return () => this.tabListeners.delete(heard);
      },
    };
    return tab;
  }
}
