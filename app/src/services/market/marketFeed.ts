import { localDayOf, type Quote } from '@fire/core';
import { QueryClient } from '@tanstack/react-query';
import { fetchPrices, fetchRates } from '../api/market';
import { Observable } from '../observable';
import type { Workspace } from '../session/workspace';
import { sameContent } from '../sync/content';
import { Directory } from './directory';
import { ledgerOf, symbolsOf, type ServerQuotes } from './figures';
import { keepOnDevice } from './persistence';
import { KEPT } from './queries';
import { fetchRateSeries, rateHistoryNeed, type RateHistoryNeed, type RateSeries } from './rateSeries';

export interface FeedState extends ServerQuotes {
  /** When prices were last fetched. */
  asOf: string | undefined;
  failed: boolean;
  /** Prices have been fetched, or have failed, for every symbol in the ledger. */
  settled: boolean;
}

interface Latest {
  prices: Quote[];
  rates: Quote[];
  asOf: string;
}

// One key each, whatever the symbols: a new holding must not hide the prices that are already on the device.
const LATEST = ['latest'];
const RATE_HISTORY = ['rateHistory'];

const NONE: never[] = [];
const MINUTE_MS = 60_000;

/** Keeps the newest prices and the rates for one user's ledger, and owns the cache of all their market queries. */
export class MarketFeed {
  readonly client = new QueryClient({
    // Requests are always tried: a server on this very machine answers when the device has no network.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: MINUTE_MS, gcTime: 5 * MINUTE_MS } },
  });
  readonly state = new Observable<FeedState>({
    prices: NONE,
    rates: NONE,
    rateHistory: NONE,
    asOf: undefined,
    failed: false,
    settled: false,
  });
  readonly directory: Directory;
  private askedSymbols: ReadonlySet<string> | undefined;
  private askedHistory: RateHistoryNeed | undefined;
  private latestRequest = 0;

  constructor(private readonly workspace: Workspace) {
    this.directory = new Directory(workspace.api, this.client);
  }

  async open() {
    const { workspace, client } = this;
    workspace.onClose(await keepOnDevice(client, workspace.storage.market));
    this.publish();
    this.directory.publish();
    workspace.onClose(workspace.local.state.subscribe(() => this.followLedger()));
    workspace.onClose(() => void client.cancelQueries());
    let wasOnline = true;
    workspace.onClose(
      workspace.syncer.connection.subscribe(() => {
        const { online } = workspace.syncer.connection.get();
        if (online && !wasOnline) void this.refetchEverything();
        wasOnline = online;
      }),
    );
    this.followLedger();
  }

  /** On focus, and every minute. */
  readonly refreshPrices = async (): Promise<void> => {
    await Promise.all([
      this.workspace.syncer.sync(),
      this.client.isFetching({ queryKey: LATEST }) || this.fetchLatest(),
    ]);
  };

  /** On the user's request, and after an import. */
  readonly refresh = async (): Promise<void> => {
    await this.workspace.syncer.sync();
    await this.refetchEverything();
    void this.directory.learn(symbolsOf(this.ledger), true);
  };

  private async refetchEverything() {
    this.askedHistory = undefined;
    await Promise.all([this.fetchLatest(), this.client.invalidateQueries({ predicate: isScreenQuery })]);
  }

  private get ledger() {
    return ledgerOf(this.workspace.local.state.get().records.transactions);
  }

  private followLedger() {
    if (!this.workspace.local.state.get().isLoaded) return;
    const asked = this.askedSymbols;
    if (!asked || symbolsOf(this.ledger).some((symbol) => !asked.has(symbol))) void this.fetchLatest();
    else if (this.state.get().settled) void this.fetchRateHistory();
  }

  private async fetchLatest() {
    const { api, platform, local } = this.workspace;
    if (!local.state.get().isLoaded) return;
    const request = ++this.latestRequest;
    const symbols = symbolsOf(this.ledger);
    const isNewQuestion = symbols.some((symbol) => !this.askedSymbols?.has(symbol));
    this.askedSymbols = new Set(symbols);
    if (isNewQuestion) this.state.update({ settled: false });

    const before = this.state.get();
    const failed = await this.fetchAnew<Latest>(LATEST, async () => {
      const [prices, rates] = await Promise.all([fetchPrices(api, symbols), fetchRates(api)]);
      return { prices, rates, asOf: platform.now().toISOString() };
    });
    if (request !== this.latestRequest) return;
    this.publish({ failed, settled: true });
    if (failed) return;
    void this.directory.learn(symbols);
    // New closes mean a new file, which may have brought history and dividends too.
    const hasNews = before.settled && (before.failed || before.prices !== this.state.get().prices);
    if (hasNews) void this.client.invalidateQueries({ predicate: isScreenQuery }, { cancelRefetch: false });
    if (before.failed) this.askedHistory = undefined;
    await this.fetchRateHistory();
  }

  private async fetchRateHistory() {
    const { api, platform } = this.workspace;
    const need = rateHistoryNeed(this.ledger, this.state.get().rates, localDayOf(platform.now()));
    if (sameContent(need, this.askedHistory)) return;
    this.askedHistory = need;
    const failed = await this.fetchAnew(RATE_HISTORY, () => fetchRateSeries(api, need));
    if (failed && this.askedHistory === need) this.askedHistory = undefined;
    this.publish();
  }

  /** Takes the place of a fetch that is under way. Resolves to whether it failed; the last answer then stays. */
  private async fetchAnew<T>(queryKey: string[], queryFn: () => Promise<T>): Promise<boolean> {
    void this.client.cancelQueries({ queryKey });
    return this.client.fetchQuery({ ...KEPT, queryKey, queryFn, staleTime: 0 }).then(
      () => false,
      () => true,
    );
  }

  private publish(status?: Partial<FeedState>) {
    const { prices = NONE, rates = NONE, asOf } = this.client.getQueryData<Latest>(LATEST) ?? {};
    const rateHistory = this.client.getQueryData<RateSeries[]>(RATE_HISTORY) ?? NONE;
    this.state.update({ prices, rates, asOf, rateHistory, ...status });
  }
}

/** Those that hooks make, as against the feed's own.*/
function isScreenQuery({ queryKey: [name] }: { queryKey: readonly unknown[] }): boolean {
  return name !== LATEST[0] && name !== RATE_HISTORY[0];
}
