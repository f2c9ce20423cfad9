import type { Api } from '../api/client';
import type { DeviceStore } from '../storage/deviceStore';

/** One secret, in the safest place that the platform has. */
export interface Vault {
  read(): Promise<string | undefined>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** The other copies of the app that share this storage: a browser's tabs. */
export interface Tabs {
  /** Runs while no other tab runs a task of the same name. */
  exclusively<T>(name: string, task: () => Promise<T>): Promise<T>;
  announce(topic: string): void;
  /** Hears other tabs only. Returns the way to stop. */
  listen(topic: string, listener: () => void): () => void;
}

/** Everything outside the services, so that they run unchanged on a phone, in a browser and in a test. */
export interface Platform {
  store: DeviceStore;
  vault: Vault;
  tabs: Tabs;
  defaultAddress: string;
  connect(address: string, token?: string): Api;
  /** Returns the way to stop. */
  watchNetwork(address: string, listener: (isConnected: boolean) => void): () => void;
  now(): Date;
  newId(): string;
  /** Returns the way to cancel. */
  after(ms: number, task: () => void): () => void;
}

/** The part that differs between a phone and a browser. */
export type Device = Pick<Platform, 'store' | 'vault' | 'tabs' | 'defaultAddress'>;
