import { ProblemError, type RangeQuery, type SignInAnswer } from '@fire/core';
import { ApiError, type Api, type ApiRequest } from '../api/client';
import { fetchSnapshots } from '../api/records';
import { MarketFeed } from '../market/marketFeed';
import type { Platform } from '../platform/types';
import { UserStorage } from '../storage/userStorage';
import { Exchange } from '../sync/exchange';
import { LocalData } from '../sync/localData';
import { Saver } from '../sync/saver';
import { Syncer } from '../sync/syncer';

export interface SignIn extends SignInAnswer {
  address: string;
  email: string;
}

export interface WorkspaceEvents {
  onEnded(reason: 'notSignedIn' | 'dataDeleted'): void;
  onError(error: unknown): void;
}

/** Everything that lives for as long as one sign-in. */
export class Workspace {
  readonly storage: UserStorage;
  readonly api: Api;
  readonly local: LocalData;
  readonly syncer: Syncer;
  readonly saver: Saver;
  readonly market: MarketFeed;
  private readonly cleanUps: (() => void)[] = [];

  constructor(
    readonly platform: Platform,
    readonly signIn: SignIn,
    private readonly events: WorkspaceEvents,
  ) {
    const { address, token, userId, epoch } = signIn;
    const server = platform.connect(address, token);
    this.api = {
      call: <T>(request: ApiRequest) =>
        server.call<T>(request).catch((error: unknown) => {
          if (error instanceof ApiError && error.status === 401) events.onEnded('notSignedIn');
          throw error;
        }),
    };
    this.storage = new UserStorage(platform.store, address, userId);
    this.local = new LocalData(platform, this.storage, epoch);
    const exchange = new Exchange(platform, this.api, this.local, epoch);
    const round = async () => {
      await platform.tabs.exclusively(this.storage.name, () => exchange.run());
      platform.tabs.announce(this.storage.name);
    };
    this.syncer = new Syncer(platform, round, (error) => this.roundFailed(error));
    this.saver = new Saver(platform, this.local, this.syncer);
    this.market = new MarketFeed(this);
  }

  /** Resolves once the device has been read. The first sync goes on behind it. */
  async open() {
    const { platform, local, syncer } = this;
    this.onClose(platform.tabs.listen(this.storage.name, () => void local.read().catch(this.events.onError)));
    await Promise.all([local.read().catch(this.events.onError), this.market.open()]);
    this.onClose(platform.watchNetwork(this.signIn.address, (isConnected) => syncer.networkChanged(isConnected)));
    void syncer.sync();
  }

  /** They join the stored records, and reach the disk with the next round. */
  async loadSnapshots(range: RangeQuery) {
    const before = this.local.cache.replica.records;
    this.local.cache.merge(await fetchSnapshots(this.api, range));
    if (this.local.cache.replica.records.snapshots === before.snapshots) return;
    this.local.publish();
    void this.syncer.sync();
  }

  onClose(cleanUp: () => void) {
    this.cleanUps.push(cleanUp);
  }

  close() {
    this.storage.close();
    this.syncer.stop();
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
  }

  private roundFailed(error: unknown) {
    if (!(error instanceof ProblemError)) return this.events.onError(error);
    const { code } = error.problem;
    if (code === 'dataDeleted' || code === 'notSignedIn') this.events.onEnded(code);
  }
}
