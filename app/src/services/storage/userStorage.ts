import { problem, ProblemError } from '@fire/core';
import { empty, folderOf, type DeviceStore } from './deviceStore';

/** What one user of one server keeps on this device. Only the queue cannot be fetched again. */
export class UserStorage {
  readonly name: string;
  readonly queue: DeviceStore;
  readonly records: DeviceStore;
  readonly market: DeviceStore;
  private isClosed = false;

  constructor(store: DeviceStore, address: string, userId: string) {
    this.name = `users/${encodeURIComponent(address)}/${encodeURIComponent(userId)}`;
    const own = folderOf(store, this.name);
    const whileOpen: DeviceStore = {
      ...own,
      write: async (entries) => {
        if (this.isClosed) throw new ProblemError(problem('notSignedIn'));
        await own.write(entries);
      },
    };
    this.queue = folderOf(whileOpen, 'queue');
    this.records = folderOf(whileOpen, 'records');
    this.market = folderOf(whileOpen, 'market');
  }

  /** From now on an answer that arrives late cannot put anything back on the device. */
  close() {
    this.isClosed = true;
  }

  async clearCaches() {
    await empty(this.records);
    await empty(this.market);
  }

  /** Runs a write, and each time that it fails gives up another cache, the cheapest to lose first. */
  async makingRoom(write: () => Promise<void>, caches = [this.market, this.records]): Promise<void> {
    try {
      await write();
    } catch (error) {
      if (error instanceof ProblemError) throw error;
      const [cache, ...others] = caches;
      if (!cache) throw new ProblemError(problem('deviceFull'));
      await empty(cache);
      await this.makingRoom(write, others);
    }
  }
}
