import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { addAccount, addCloses, addTrade, succeeded } from '../support';
import { importWorld, lines } from './support';

const world = importWorld();

const SPY = { symbol: 'SPY' };
const TWO_DAYS = { '2024-01-12': 1010.5, '2024-01-16': 1020 };
const closesFile = (closes: Record<string, number>) =>
  lines('Date,Close', ...Object.entries(closes).map((row) => row.join()));
const currencies = ({ series }) => Object.fromEntries(series.map(({ symbol, currency }) => [symbol, currency]));

describe('one reader takes every layout by its column names', () => {
  test.each<[string, string | Buffer, object]>([
    [
      'Close beside Adj Close, with null rows',
      lines(
        'Date,Open,Adj Close,Close,Volume',
        '2024-01-12,1,9,1010.5,5',
        '2024-01-15,null,null,null,null',
        '2024-01-16,1,9,1020,5',
      ),
      SPY,
    ],
    [
      'a holiday filler',
      lines(
        'Date,Close,High,Low,Volume',
        '2024-01-12,1010.5,1011,1009,5',
        '2024-01-15,1010.5,1010.5,1010.5,0',
        '2024-01-16,1020,1021,1019,5',
      ),
      SPY,
    ],
    [
      'a fund, which never has volume',
      lines('Date,Close,High,Low,Volume', '2024-01-12,1010.5,1010.5,1010.5,0', '2024-01-16,1020,1020,1020,0'),
      SPY,
    ],
    [
      'three header rows',
      lines(
        'Price,Adj Close,Close,Close',
        'Ticker,SPY,QQQ,SPY',
        'Date,,,',
        '2024-01-12,9,7,1010.5',
        '2024-01-16,9,7,1020',
      ),
      {},
    ],
    [
      'times with a zone',
      lines('Date,Close', '2024-01-12 00:00:00+09:00,1010.5', '2024-01-16 23:00:00-05:00,1020'),
      SPY,
    ],
    [
      'newest first with dollar signs',
      lines('Date,Close/Last,Volume', '01/16/2024,$1020.00,5', '01/12/2024,$1010.50,5'),
      SPY,
    ],
    [
      'quoted and grouped',
      lines(
        '\uFEFF"Date","Price","Vol.","Change %"',
        '"01/16/2024","1,020.00","4.2M","1%"',
        '"01/12/2024","1,010.50","4.1M","1%"',
      ),
      SPY,
    ],
    [
      'Korean in CP949',
      iconv.encode(
        lines('날짜,시가,종가,거래량', '2024- 01- 12,1,"1,010.5",1K', '2024- 01- 16,1,"1,020.0",1K'),
        'cp949',
      ),
      SPY,
    ],
    ['semicolons under a title', lines('Kurse', '', 'Date;Close', '12.01.2024;1.010,5', '16.01.2024;1.020'), SPY],
    [
      'many symbols',
      lines(
        'date,symbol,close',
        '2024-01-12,spy,1010.5',
        '2024-01-12,QQQ,7',
        '2024-01-16,SPY,1020',
        '2024-01-16,SPY,1020',
      ),
      {},
    ],
    ['a column for each symbol', lines('Date,QQQ,SPY', '2024-01-12,,1010.5', '2024-01-16,7,1020'), {}],
  ])('%s', async (_, file, answers) => {
    await succeeded(world.market(file, answers));
    expect(await world.closes('SPY')).toEqual(TWO_DAYS);
  });

  test("an exchange's one day, whose date is given", async () => {
    const file = lines(
      '종목코드,종목명,시장구분,종가,고가,저가,거래량',
      '123450,가나,KOSPI,500,0,0,0',
      '7770,다라,KOSDAQ,800,810,790,9',
    );
    expect((await world.market(file)).body.message).toMatch(/no date column.*date=/);
    await succeeded(world.market(file, { date: '2024-01-12' }));
    expect([await world.closes('123450'), await world.closes('007770')]).toEqual([
      { '2024-01-12': 500 },
      { '2024-01-12': 800 },
    ]);
  });

  test('rates named by their column', async () => {
    await succeeded(world.market(lines('observation_date,DEXKOUS', '2024-01-12,1300.5', '2024-01-15,')));
    await succeeded(world.market(lines('Date, USD, JPY, GBP, ', '12 January 2024, 1.25, 160, N/A, ')));
    expect(await world.closes('USD/KRW')).toEqual({ '2024-01-12': 1300.5 });
    expect((await world.user.get('/fx?base=USD&quote=JPY')).body.rate).toBe(128);
  });

  test('dividends merge by ex-date, keep a pay date and leave out zeros', async () => {
    await succeeded(world.market(lines('Ex,Pay,Dec,Div', '2024-03-15,2024-04-30,2024-01-02,1.51'), SPY));
    await succeeded(world.market(lines('Date,Dividends', '2024-06-21,1.7', '2024-05-01,0.0', '2024-03-15,1.5'), SPY));
    expect((await world.user.get('/dividends?symbols=SPY&from=2024-01-01&to=2024-12-31')).body).toMatchObject([
      { exDate: '2024-03-15', payDate: '2024-04-30', amountPerShare: 1.5, adjustedThrough: '2024-06-21' },
      { exDate: '2024-06-21', amountPerShare: 1.7 },
    ]);
  });

  test('a directory, without its test listings', async () => {
    const file = lines(
      'Symbol|Security Name|Market Category|Test Issue|ETF',
      'NA|Quokka Fund|G|N|Y',
      'ZQT|Quokka Test|G|Y|N',
      'File Creation Time: 0101202400:00||||',
    );
    expect((await world.market(file)).body).toMatchObject({ listings: 1, skipped: 2 });
    expect((await world.user.get('/instruments?q=quokka')).body).toEqual([
      { symbol: 'NA', name: 'Quokka Fund', exchange: 'NASDAQ', assetClass: 'etf', currency: 'USD' },
    ]);
  });
});

describe('currency', () => {
  const MANY = lines(
    'date,symbol,close',
    ...['005930.KS', 'SPY', 'MINE', 'ZZAA'].map((symbol) => `2024-01-12,${symbol},5`),
  );

  test("comes from the symbol's form, the user's trades and the directory before the option", async () => {
    await addAccount(world.user);
    await addTrade(world.user, 'buy', 1, 1, { symbol: 'MINE', currency: 'EUR' });
    const known = { '005930': 'KRW', SPY: 'USD', MINE: 'EUR' };
    expect(currencies(await succeeded(world.market(MANY, { currency: 'CAD' })))).toEqual({ ...known, ZZAA: 'CAD' });
    const bare = await succeeded(world.market(MANY));
    expect([currencies(bare), bare.takenAsDollars]).toEqual([{ ...known, ZZAA: 'USD' }, ['ZZAA']]);
  });

  test.each([
    [lines('date,symbol,close', '2024-01-12,TD.TO,5'), {}],
    [closesFile(TWO_DAYS), { symbol: 'ZZAA' }],
  ])('is asked for where nothing tells it', async (file, answers) => {
    expect((await world.market(file, answers)).body.questions).toMatchObject([{ option: 'currency' }]);
  });
});

describe('a refusal names its cause and stores nothing', () => {
  const every = (dates: string[]) => closesFile(Object.fromEntries(dates.map((date) => [date, 5])));
  test.each([
    [every(['2024-01-07', '2024-01-14', '2024-01-21', '2024-01-28', '2024-01-30']), SPY, /weekly/],
    [every(['2024-01-01', '2024-02-01', '2024-03-01', '2024-04-01']), SPY, /monthly/],
    [closesFile(TWO_DAYS), {}, /names no symbol.*symbol=/],
    [closesFile(TWO_DAYS), { symbol: 'BTC' }, /the coin, or the listed/],
    [closesFile(TWO_DAYS), { symbol: '005930', currency: 'USD' }, /quoted in KRW, not USD/],
    [lines('Date,Adj Close', '2024-01-12,5'), SPY, /Which column holds the close/],
    [lines('observation_date,DEXKOUS', '2024-01-12,1300'), { symbol: 'KRW/USD' }, /is for USD\/KRW, not KRW\/USD/],
    [lines('Date,Close', '2024-01-12,5', '2024-01-16,-5'), SPY, /Row 3: close: Must be more than 0/],
    [lines('Date,Close', '2024-01-12,5', '2099-01-16,5'), SPY, /Row 3: date: .* future/],
    [lines('Date,Close', '2024-01-12,5', '2024-01-12,6'), SPY, /Row 3: SPY has another value/],
    [lines('date,type,symbol,quantity,price', '2024-01-12,buy,SPY,1,5'), {}, /holds transactions/],
  ])('%#: %s', async (file, answers, message) => {
    expect(await world.market(file, answers)).toMatchObject({
      status: 422,
      body: { message: expect.stringMatching(message) },
    });
    expect(await world.closes('SPY')).toEqual({});
  });

  test('a few prices on scattered days are not a weekly file', async () => {
    expect(
      (await world.market(every(['2023-01-03', '2023-03-17', '2023-03-31', '2023-09-05', '2023-12-29']), SPY)).body
        .added,
    ).toBe(5);
  });
});

describe('against the stored closes', () => {
  const STORED = { '2024-01-10': 100, '2024-01-11': 100, '2024-01-12': 100 };

  test('a median of 1% merges, even when replacing is allowed', async () => {
    await world.market(closesFile(STORED), SPY);
    await succeeded(world.market(closesFile({ '2024-01-12': 101, '2024-01-16': 102 }), { ...SPY, replace: true }));
    expect(await world.closes('SPY')).toEqual({ ...STORED, '2024-01-12': 101, '2024-01-16': 102 });
  });

  test('more is refused, and replacing leaves only the new file', async () => {
    await world.market(closesFile(STORED), SPY);
    const adjusted = { '2024-01-11': 98, '2024-01-12': 98 };
    expect((await world.market(closesFile(adjusted), SPY)).body.message).toMatch(
      /median of 2% on 2 shared days.*replace=true/,
    );
    expect(await world.closes('SPY')).toEqual(STORED);
    expect((await world.market(closesFile(adjusted), { ...SPY, replace: true })).body.replaced).toEqual(['SPY']);
    expect(await world.closes('SPY')).toEqual(adjusted);
  });

  test("an upload is checked against the operator's, and changes nothing for anyone else", async () => {
    await addCloses(world.server, 'VTI', STORED);
    const file = closesFile({ '2024-01-12': 50 });
    expect((await world.market(file, { symbol: 'VTI' })).body.code).toBe('closesDisagree');
    await succeeded(world.market(file, { symbol: 'VTI', replace: true }));
    expect((await world.closes('VTI'))['2024-01-12']).toBe(50);
    world.user = await world.server.signUp();
    expect(await world.closes('VTI')).toEqual(STORED);
  });
});
