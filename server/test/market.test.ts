import { householdQuotes, householdTransactions, REFERENCE_DIR, referenceJson } from '@fire/core/testing';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { OPERATOR } from '../src/db/schema';
import { storeCloses, storeDividends, storeInstruments } from '../src/market/store';
import { addAccount, addCloses, addTrade, startTestServer, succeeded, type TestServer, type TestUser } from './support';

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await server.signUp({ baseCurrency: 'KRW' });
});
afterEach(() => server.close());

const get = (path: string) => succeeded(user.get(path));
const typePrice = (symbol: string, date: string, price: number, currency?: string) =>
  succeeded(user.post('/typed-prices', { symbol, date, price, currency }));
const closesOf = async (query: string) => (await get(`/history?${query}`)).map((row) => `${row.date} ${row.close}`);

describe('prices', () => {
  test('the newest date wins; on one date what was typed, then the own file, then the operator', async () => {
    const newest = async (query = '') => (await get(`/prices?symbols=spy,UNKNOWN${query}`)).map((row) => row.price);
    expect(await newest()).toEqual([]);
    await addCloses(server, 'SPY', { '2026-01-02': 1, '2026-01-05': 512.3 });
    expect(await get('/prices?symbols=SPY')).toMatchObject([
      { symbol: 'SPY', price: 512.3, currency: 'USD', asOf: '2026-01-05T00:00:00Z', source: 'server' },
    ]);
    await addCloses(server, 'SPY', { '2026-01-05': 2 }, { ownerId: user.userId });
    expect(await newest()).toEqual([2]);
    await typePrice('SPY', '2026-01-05', 3);
    expect([await newest(), await newest('&typed=false')]).toEqual([[3], [2]]);
    await addCloses(server, 'SPY', { '2026-01-06': 4 });
    expect(await newest()).toEqual([4]);
  });

  test('a history narrows to a range, to the last of each month, and with the one before', async () => {
    await addCloses(server, 'SPY', {
      '2026-01-02': 1,
      '2026-01-30': 2,
      '2026-02-02': 3,
      '2026-03-02': 5,
      '2026-03-09': 6,
    });
    await typePrice('SPY', '2026-02-27', 4);
    await typePrice('SPY', '2026-02-28', 9, 'EUR');
    const range = 'symbol=SPY&currency=USD&from=2026-02-01&to=2026-03-05';
    expect(await closesOf(range)).toEqual(['2026-02-02 3', '2026-02-27 4', '2026-03-02 5']);
    expect(await closesOf(`${range}&lastOf=month&lead=true`)).toEqual(['2026-01-30 2', '2026-02-27 4', '2026-03-02 5']);
    expect(await closesOf('symbol=SPY&typed=false')).toHaveLength(5);
    expect(await get('/histories?symbols=spy,NONE&lastOf=month&from=2026-03-01')).toMatchObject([
      { symbol: 'SPY', rows: [{ date: '2026-03-09', close: 6 }] },
    ]);
  });

  test.each([
    ['/prices', 'symbols'],
    [`/prices?symbols=${Array.from({ length: 1001 }, (_, index) => `S${index}`)}`, 'symbols'],
    [`/histories?symbols=${Array.from({ length: 21 }, (_, index) => `S${index}`)}`, 'symbols'],
    ['/fx?base=dollar&quote=KRW', 'base'],
    ['/history?symbol=SPY&from=2026-02-30', 'from'],
    ['/dividends?symbols=SPY&to=soon', 'to'],
    ['/instruments?q=%00', 'q'],
  ])('a bad query names its field (%#)', async (path, field) => {
    const { status, body } = await user.get(path);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });
});

describe('rates', () => {
  test('an unknown rate is never 1', async () => {
    expect(await user.get('/fx?base=USD&quote=KRW')).toMatchObject({ status: 404, body: { code: 'noRate' } });
  });

  test('are inverted and crossed, today and through history', async () => {
    await addCloses(server, 'USD/KRW', { '2026-01-02': 1250, '2026-01-05': 1600 });
    await addCloses(server, 'EUR/USD', { '2026-01-02': 1.2, '2026-01-05': 1.25, '2026-01-06': 1.5 });
    expect(await get('/fx?base=usd&quote=KRW')).toEqual({ base: 'USD', quote: 'KRW', date: '2026-01-05', rate: 1600 });
    expect((await get('/fx?base=KRW&quote=USD&date=2026-01-04')).rate).toBe(0.0008);
    expect(await get('/fx?base=EUR&quote=KRW')).toMatchObject({ date: '2026-01-05', rate: 2400 });
    expect(await closesOf('symbol=KRW/USD')).toEqual(['2026-01-02 0.0008', '2026-01-05 0.000625']);
    expect(await closesOf('symbol=EUR/KRW&from=2026-01-03')).toEqual(['2026-01-05 2000']);
    expect(await closesOf('symbol=EUR/KRW&from=2026-01-03&to=2026-01-04&lead=true')).toEqual(['2026-01-02 1500']);
  });

  test('the list has the newest of each pair, and no prices', async () => {
    await addCloses(server, 'USD/KRW', { '2026-01-02': 1250, '2026-01-05': 1400 });
    await addCloses(server, 'SPY', { '2026-01-05': 500 });
    await typePrice('JPY/KRW', '2026-01-05', 9);
    const pairs = async (path: string) => (await get(path)).map(({ symbol, price }) => `${symbol} ${price}`).sort();
    expect(await pairs('/rates')).toEqual(['JPY/KRW 9', 'USD/KRW 1400']);
    expect(await pairs('/rates?typed=false')).toEqual(['USD/KRW 1400']);
  });
});

test('dividends merge by ex-date, keep a known pay date, and are found by either date', async () => {
  const row = {
    ownerId: OPERATOR,
    symbol: '005930',
    currency: 'KRW',
    exDate: '2025-12-29',
    adjustedThrough: '2026-06-01',
  };
  await storeDividends(server.db, [{ ...row, payDate: '2026-04-17', amountPerShare: '360' }]);
  await storeDividends(server.db, [{ ...row, payDate: null, amountPerShare: '361' }]);
  const april = '/dividends?symbols=005930&from=2026-04-01&to=2026-04-30';
  expect(await get(april)).toMatchObject([{ exDate: '2025-12-29', payDate: '2026-04-17', amountPerShare: 361 }]);
  await succeeded(user.post('/typed-dividends', { symbol: '005930', exDate: '2025-12-29', amountPerShare: 566 }));
  expect(await get(april)).toMatchObject([{ payDate: '2026-04-17', amountPerShare: 566, source: 'typed' }]);
  expect(await get('/dividends?symbols=005930&from=2026-01-01&to=2026-03-31')).toEqual([]);
});

test("search covers the built-in directory, imported ones and the user's own symbols", async () => {
  const listing = { exchange: 'NYSE', assetClass: 'overseas_stock', currency: 'USD' } as const;
  const crowd = Array.from({ length: 400 }, (_, index) => ({
    ...listing,
    symbol: `A${index}`,
    name: 'Amazing Things',
  }));
  await storeInstruments(server.db, OPERATOR, [...crowd, { ...listing, symbol: 'ZING', name: 'Zest Holdings' }]);
  await succeeded(
    user.post('/own-instruments', {
      symbol: '전세',
      name: '전세 보증금',
      assetClass: 'private',
      currency: 'KRW',
      exchange: 'none',
    }),
  );
  const first = async (text: string) => (await get(`/instruments?q=${encodeURIComponent(text)}`))[0]?.symbol;
  expect(await Promise.all(['삼성', 'zing', 'zest hold', '보증금', '%', '_'].map(first))).toEqual([
    '005930',
    'ZING',
    'ZING',
    '전세',
    undefined,
    undefined,
  ]);
});

describe('the portfolio', () => {
  test('is in the base currency, with splits applied and the currency gain beside it', async () => {
    await addAccount(user, 'main', { name: 'US brokerage' });
    await addTrade(user, 'buy', 1, 1000);
    await typePrice('ACME', '2026-02-01', 1100);
    await succeeded(
      user.post('/transactions', { type: 'split', symbol: 'ACME', date: '2026-03-01', ratio: '10-for-1' }),
    );
    await addCloses(server, 'USD/KRW', { '2026-01-02': 1100, '2026-06-01': 1400 });
    expect(await get('/portfolio')).toMatchObject({
      netWorth: '1540000',
      holdings: [
        { account: 'US brokerage', quantity: '10', price: '110', unrealisedPL: '100', currencyGain: '300000' },
      ],
    });
  });

  test.skipIf(!REFERENCE_DIR)('of a six-year household, saved trade by trade, matches exact fractions', async () => {
    const expected = referenceJson('cases/household.expected.json').portfolio;
    const transactions = householdTransactions();
    for (const id of new Set(transactions.flatMap(({ accountId }) => accountId ?? []))) await addAccount(user, id);
    for (const transaction of transactions) await succeeded(user.post('/transactions', transaction));
    await storeCloses(
      server.db,
      householdQuotes().map(({ price, source, ...quote }) => ({ ...quote, ownerId: OPERATOR, close: String(price) })),
    );
    const report = await get('/portfolio');
    expect(Number(report.netWorth)).toBeCloseTo(Number(expected.netWorth), 4);
    expected.holdings.forEach(({ currencyGain }, index: number) => {
      expect(Number(report.holdings[index].currencyGain)).toBeCloseTo(Number(currencyGain), 4);
    });
  });
});

test.each(['/instruments?limit=2', '/instruments?limit=2&q='])('%s gives the start of the directory', async (path) => {
  expect(await get(path)).toHaveLength(2);
});
