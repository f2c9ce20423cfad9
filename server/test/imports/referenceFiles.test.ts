import { readdirSync, readFileSync } from 'node:fs';
import { REFERENCE_DIR, referenceJson, referencePath } from '@fire/core/testing';
import { describe, expect, test } from 'vitest';
import { succeeded } from '../support';
import { importWorld } from './support';

const bytesOf = (path: string) => readFileSync(referencePath(path));

/** Each file, what has to be said about it, and how many values it holds. */
const MARKET_FILES: [string, object, number][] = [
  ['prices/investing-en_SPY.csv', { symbol: 'SPY' }, 3615],
  ['prices/investing-ko_BTC-USD.csv', { symbol: 'BTC-USD' }, 1219],
  ['prices/krx-all-stocks_data_3404_20260120.csv', { date: '2026-01-20' }, 2894],
  ['prices/nasdaqcom_SPY.csv', { symbol: 'SPY' }, 1255],
  ['prices/pykrx_069500.csv', { symbol: '069500' }, 319],
  ['prices/stooq_spy_us_d.csv', { symbol: 'SPY' }, 5260],
  ['prices/yahoo_005930.KS_nulls.csv', { symbol: '005930.KS' }, 1214],
  ['prices/yahoo_NVDA_before-2024-split.csv', { symbol: 'NVDA' }, 1259],
  ['prices/yfinance-multiheader_SPY.csv', {}, 2888],
  ['prices/yfinance_005930.KS.csv', { symbol: '005930.KS' }, 6474],
  ['prices/yfinance_BTC-USD.csv', { symbol: 'BTC-USD' }, 5848],
  ['prices/yfinance_NVDA.csv', { symbol: 'NVDA' }, 6880],
  ['prices/yfinance_QQQ.csv', { symbol: 'QQQ' }, 6906],
  ['prices/yfinance_SCHD.csv', { symbol: 'SCHD' }, 3730],
  ['prices/yfinance_SPY.csv', { symbol: 'SPY' }, 8448],
  ['fx/eurofxref.csv', {}, 29],
  ['fx/fred_DEXKOUS.csv', {}, 11236],
  ['dividends/paydate_SPY.csv', { symbol: 'SPY' }, 20],
  ['dividends/yahoo_SPY_dividends_unsorted.csv', { symbol: 'SPY' }, 106],
  ['dividends/yfinance_005930.KS_dividends.csv', { symbol: '005930.KS' }, 59],
  ['dividends/yfinance_SCHD_dividends.csv', { symbol: 'SCHD' }, 58],
  ['dividends/yfinance_SPY_dividends.csv', { symbol: 'SPY' }, 134],
  ['symbols/krx-stocks_data_3420_20260120.csv', {}, 2894],
  ['symbols/nasdaqlisted.txt', {}, 5024],
  ['symbols/otherlisted.txt', {}, 6620],
];
const WEEKLY = 'prices/investing-en_SPY_weekly.csv';

describe.skipIf(!REFERENCE_DIR)('real files', () => {
  const world = importWorld();
  const upload = (path: string, answers = MARKET_FILES.find(([name]) => name === path)![1]) =>
    world.market(bytesOf(`data/${path}`), answers);

  test('none is missing from the list', () => {
    const found = ['prices', 'fx', 'dividends', 'symbols'].flatMap((folder) =>
      readdirSync(referencePath(`data/${folder}`)).map((name) => `${folder}/${name}`),
    );
    expect(found.sort()).toEqual([...MARKET_FILES.map(([path]) => path), WEEKLY].sort());
  });

  test.each(MARKET_FILES)('%s on an empty store', async (path, _, added) => {
    expect(await succeeded(upload(path))).toMatchObject({ added, errors: [], takenAsDollars: [] });
  });

  test('the weekly file is refused', async () => {
    expect((await upload(WEEKLY, { symbol: 'SPY' })).body.code).toBe('notDailyWeekly');
  });

  // Only the right column, date order and decimal mark can make two publishers agree.
  test.each([
    ['yfinance_SPY.csv', 'investing-en_SPY.csv', undefined],
    ['yfinance_SPY.csv', 'nasdaqcom_SPY.csv', undefined],
    ['yfinance_SPY.csv', 'yfinance-multiheader_SPY.csv', undefined],
    ['yfinance_BTC-USD.csv', 'investing-ko_BTC-USD.csv', undefined],
    ['yfinance_005930.KS.csv', 'yahoo_005930.KS_nulls.csv', undefined],
    ['yfinance_005930.KS.csv', 'krx-all-stocks_data_3404_20260120.csv', undefined],
    ['yfinance_SPY.csv', 'stooq_spy_us_d.csv', 'closesDisagree'],
    ['yfinance_NVDA.csv', 'yahoo_NVDA_before-2024-split.csv', 'closesDisagree'],
  ])('%s, then %s: %s', async (first, second, code) => {
    await succeeded(upload(`prices/${first}`));
    expect((await upload(`prices/${second}`)).body.code).toBe(code);
  });

  test.each([
    ['e2g_schwab.csv', 120, 85],
    ['wealthfolio_sample-import.csv', 14, 8],
    ['wealthfolio_schwab-with-title-row.csv', 21, 10],
  ])('every row of %s is saved or listed with its cause', async (name, rows, saved) => {
    const send = () =>
      succeeded(world.transactions(bytesOf(`data/trades/${name}`), { account: 'Broker', skipErrors: true }));
    const { added, errors, ignored } = await send();
    expect([added, new Set([...errors, ...ignored].map(({ row }) => row)).size]).toEqual([saved, rows - saved]);
    expect(await world.ledger()).toHaveLength(saved);
    expect(await send()).toMatchObject({ added: 0, duplicates: saved });
  });

  test('the household comes to its net worth', async () => {
    const { marketFiles, portfolio } = referenceJson('cases/household.expected.json');
    for (const [symbol, { file }] of Object.entries<any>(marketFiles))
      await succeeded(world.market(bytesOf(file), { symbol }));
    expect(await succeeded(world.transactions(bytesOf('cases/household.csv')))).toMatchObject({
      added: 460,
      errors: [],
    });
    expect(Number((await succeeded(world.user.get('/portfolio'))).netWorth)).toBeCloseTo(Number(portfolio.netWorth), 2);
  });
});
