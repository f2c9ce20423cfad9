import { withinRange } from '@fire/core';
import { quote } from '@fire/core/testing';
import { describe, expect, test, vi } from 'vitest';
import { storeInstruments } from '../../../server/src/market/store';
import { addCloses } from '../../../server/test/support';
import { ledgerOf, marketOf, portfolioOf } from '../../src/services/market/figures';
import { dividendsQuery, historyQuery } from '../../src/services/market/queries';
import { dividendsWithTyped, historyWithTyped } from '../../src/services/market/range';
import { answering, down, household, restart, sharedServer, trade, working, type App } from './support';

const server = sharedServer();
const TODAY = '2026-12-31';

const feed = (app: App) => app.workspace.market.state.get();
const market = (app: App) => marketOf(feed(app), app.records['typed-prices']);
const portfolio = (app: App) => portfolioOf(ledgerOf(app.records.transactions), market(app), 'KRW', TODAY);
const netWorth = (app: App) => portfolio(app).totals.value.toFixed();

/** 10 ACME at $120, and ₩1,400 to the dollar, from the user's own files. */
async function priced() {
  const home = await household(server());
  const ownerId = home.user.userId;
  await addCloses(server(), 'ACME', { '2026-11-30': 105, '2026-12-29': 110, '2026-12-30': 120 }, { ownerId });
  await addCloses(server(), 'USD/KRW', { '2026-01-02': 1100, '2026-12-30': 1400 }, { ownerId });
  await home.phone.app.workspace.market.refresh();
  return { ...home, closes: (symbol: string, closes: any) => addCloses(server(), symbol, closes, { ownerId }) };
}

describe('prices and rates', () => {
  test('value the holdings, with the rate of each trade date at hand', async () => {
    const { app } = (await priced()).phone;
    expect(netWorth(app)).toBe('1680000');
    expect(market(app).rates.rateOn('USD', 'KRW', '2026-01-05')?.rate.toFixed()).toBe('1100');
    expect(feed(app)).toMatchObject({ asOf: '2026-12-31T12:00:00.000Z', failed: false, settled: true });
  });

  test('are still there after 40 days and several starts offline, with their "as of" time', async () => {
    const { phone } = await priced();
    await phone.connect(down);
    vi.setSystemTime(Date.now() + 40 * 86_400_000);
    let { app } = phone;
    for (let start = 0; start < 2; start++) {
      app = await restart(app, phone.device);
      await app.workspace.market.refreshPrices();
    }
    vi.useRealTimers();
    expect(netWorth(app)).toBe('1680000');
    expect(market(app).rates.rateOn('USD', 'KRW', '2026-01-05')).toBeDefined();
    expect(feed(app)).toMatchObject({ asOf: '2026-12-31T12:00:00.000Z', failed: true, settled: true });
  });

  test('are fetched for a new holding, and offline a new holding hides none of the others', async () => {
    const { phone, closes } = await priced();
    await closes('BOLT', { '2026-12-30': 50 });
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 1, { symbol: 'BOLT' }));
    await vi.waitFor(() => expect(feed(phone.app)).toMatchObject({ settled: true, failed: true }));
    expect(netWorth(phone.app)).toBe(String((1200 + 100) * 1400));
    await phone.connect();
    await vi.waitFor(() => expect(netWorth(phone.app)).toBe(String((1200 + 50) * 1400)));
  });

  test('that the user typed win on their date, unsent too, and leave no trace once deleted', async () => {
    const { phone } = await priced();
    await phone.app.put('typed-prices', { symbol: 'ACME', date: '2026-12-30', price: 130 });
    await phone.app.workspace.market.refresh();
    await phone.connect(down);
    await phone.app.put('typed-prices', { symbol: 'USD/KRW', date: TODAY, price: 1500 });
    expect(netWorth(phone.app)).toBe('1950000');
    await phone.app.remove('typed-prices', 'ACME@2026-12-30');
    expect(netWorth(phone.app)).toBe('1800000');
  });

  test('that have not changed recompute nothing, and a new price keeps the ledger and the rates', async () => {
    const { phone, closes } = await priced();
    const { app } = phone;
    const [before, { rates }] = [portfolio(app), market(app)];
    await app.workspace.market.refresh();
    expect(portfolio(app)).toBe(before);

    await closes('ACME', { [TODAY]: 125 });
    await app.workspace.market.refreshPrices();
    await app.put('typed-prices', { symbol: 'ACME', date: '2026-06-01', price: 1 });
    expect(netWorth(app)).toBe('1750000');
    expect(portfolio(app).holdings[0]!.position).toBe(before.holdings[0]!.position);
    expect(market(app).rates).toBe(rates);
  });

  test('are kept on the device with dividends, but price histories are not', async () => {
    const { phone } = await priced();
    const { api, market } = phone.app.workspace;
    expect(await market.client.fetchQuery(historyQuery(api, ['ACME'], { lastOf: 'month' }))).toMatchObject([
      { symbol: 'ACME', date: '2026-11-30', price: 105 },
      { symbol: 'ACME', date: '2026-12-30', price: 120 },
    ]);
    await market.client.fetchQuery(dividendsQuery(api, ['ACME'], { from: TODAY, to: '2027-12-31' }));
    const { store } = phone.device;
    await vi.waitFor(() => expect(store.texts.get(store.keysIn('market')[0]!)).toContain('dividends'));
    expect(store.texts.get(store.keysIn('market')[0]!)).not.toContain('2026-11-30');
  });
});

test('names of traded symbols are asked for once, and kept for a start offline', async () => {
  const { user, phone } = await household(server());
  const bolt = { symbol: 'BOLT', name: 'Bolt Works', exchange: 'NYSE', assetClass: 'etf', currency: 'USD' } as const;
  await storeInstruments(server().db, user.userId, [bolt]);
  for (const symbol of ['SPY', 'BOLT']) await phone.app.put('transactions', trade('buy', 1, { symbol }));
  await phone.app.workspace.market.refreshPrices();
  await vi.waitFor(() => expect([...phone.device.store.texts.values()].join()).toContain('Bolt Works'));
  const app = await restart(phone.app, phone.device);
  expect(app.workspace.market.directory.state.get().found).toEqual([bolt]);
  await app.workspace.market.directory.learn(['ACME', 'BOLT', 'SPY']);
  const asked = phone.device.requests.filter(({ path }) => path === '/instruments');
  expect(asked.map(({ query }: any) => query.q)).toEqual(['ACME', 'BOLT']);
});

describe('snapshots', () => {
  const snapshot = (totalValue: number, hour: number, date = TODAY) => {
    return { date, totalValue, invested: 0, valuedAt: `${date}T0${hour}:00:00Z` };
  };

  test('of one day take one place in the queue, the latest valuation, and are not counted as unsent', async () => {
    const { phone, onServer } = await household(server());
    await phone.connect(down);
    for (const hour of [1, 3, 2]) await phone.app.put('snapshots', snapshot(hour * 100, hour));
    expect([phone.device.store.keysIn('queue').length, phone.app.state.unsentCount]).toEqual([1, 0]);
    await phone.connect();
    expect(await onServer('snapshots')).toMatchObject([{ totalValue: '300' }]);
  });

  test('give way to a later valuation from another device, and never need attention', async () => {
    const { phone, laptop } = await household(server());
    await laptop.app.put('snapshots', snapshot(200, 2));
    await laptop.app.sync();
    await phone.app.put('snapshots', snapshot(100, 1));
    await phone.app.sync();
    expect(phone.app.records.snapshots.get(TODAY)?.totalValue).toBe('200');

    phone.device.wire = answering(422);
    await phone.app.put('snapshots', snapshot(300, 3));
    await phone.app.sync();
    expect([phone.app.state.needsAttention, phone.device.store.keysIn('queue')]).toEqual([[], []]);
  });

  test('are fetched by range and kept for a start offline', async () => {
    const { phone, laptop } = await household(server());
    for (const date of ['2026-10-01', '2026-11-01', '2026-12-30'])
      await laptop.app.put('snapshots', snapshot(1, 1, date));
    await laptop.app.sync();
    await phone.app.workspace.loadSnapshots({ from: '2026-12-01', lead: true });
    await phone.connect(working);
    phone.device.wire = down;
    const app = await restart(phone.app, phone.device);
    expect([...app.records.snapshots.keys()]).toEqual(['2026-11-01', '2026-12-30']);
  });
});

describe('ranges on the device', () => {
  const DATES = ['2026-09-30', '2026-10-01', '2026-10-20', '2026-11-02', '2026-11-15', '2026-11-30', '2026-12-01'];

  test.each([
    {},
    { from: '2026-10-20', to: '2026-11-15' },
    { from: '2026-10-21', lead: true },
    { from: '2026-10-02', to: '2026-11-20', lastOf: 'month', lead: true },
    { from: '2026-12-02', lead: true },
  ] as const)("pick the server's rows for %j", async (range) => {
    const { user, phone } = await household(server());
    await addCloses(server(), 'ACME', Object.fromEntries(DATES.map((date) => [date, 1])), { ownerId: user.userId });
    const { api, market } = phone.app.workspace;
    const answer = await market.client.fetchQuery(historyQuery(api, ['ACME'], range));
    const rows = DATES.map((date) => ({ date }));
    expect(withinRange(rows, range)).toEqual(answer.map(({ date }) => ({ date })));
  });

  test('merge typed prices and dividends over those from files', () => {
    const typed = (...rows: any[]) =>
      new Map(rows.map((row, id) => [`${id}`, { symbol: 'ACME', currency: 'USD', ...row }]));
    const fetched = [
      quote('ACME', '2026-10-01', 1, { source: 'server' }),
      quote('ACME', '2026-10-02', 2, { source: 'server' }),
    ];
    const prices = typed({ date: '2026-10-02', price: '3' }, { date: '2026-01-01', price: '4' });
    expect(historyWithTyped(fetched, prices, ['ACME'], { from: '2026-10-01' }).map(({ price }) => price)).toEqual([
      1,
      '3',
    ]);

    const event: any = { ...fetched[0], exDate: '2026-09-28', payDate: '2026-10-05', amountPerShare: 1 };
    const dividends = typed(
      { exDate: '2026-09-28', amountPerShare: '2' },
      { exDate: '2026-11-01', amountPerShare: '3' },
    );
    expect(dividendsWithTyped([event], dividends, ['ACME'], { from: '2026-10-01', to: '2026-10-31' })).toMatchObject([
      { amountPerShare: '2', payDate: '2026-10-05' },
    ]);
  });
});
