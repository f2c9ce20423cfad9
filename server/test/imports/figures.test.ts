import { describe, expect, test } from 'vitest';
import { succeeded } from '../support';
import { importWorld, lines, recordsOf } from './support';

const world = importWorld();

const send = (rows: string[], answers = {}) => world.transactions(lines(...rows), { account: 'Main', ...answers });

/** What the rows were saved as: `type quantity × price + fee currency`. */
async function saved(rows: string[], answers = {}) {
  await succeeded(send(rows, answers));
  return (await world.ledger()).map(({ type, quantity, price, fee, currency, ratio }) =>
    ratio ? ratio : `${type} ${quantity} × ${price} + ${fee} ${currency}`,
  );
}
const refused = async (rows: string[], answers = {}) => (await send(rows, answers)).body.errors.map(({ code }) => code);
const holdings = async () => (await world.user.get('/portfolio')).body.holdings;

describe("an amount's currency", () => {
  test.each([
    ['KRW', 'KRW'],
    ['$CASH-EUR', 'EUR'],
    ['현금(원)', 'KRW'],
    ['Cash ISA', 'USD'],
  ])('of a deposit under the symbol %s, beside dollar trades, is %s', async (symbol, currency) => {
    const rows = ['date,type,symbol,quantity,price', '2024-01-05,buy,SPY,1,470', `2024-01-06,deposit,${symbol},5000,1`];
    expect((await saved(rows))[1]).toBe(`deposit 5000 × 1 + 0 ${currency}`);
  });

  test.each([
    ['날짜,구분,종목코드,통화,수량,단가,수수료(원)', '2024-01-05,매수,SPY,USD,10,470,6500'],
    ['날짜,구분,종목코드,수량,단가,수수료(원)', '2024-01-05,매수,SPY,10,470,6500'],
    ['date,type,symbol,currency,Amount (KRW)', '2024-04-30,dividend,SPY,USD,21000'],
    ['date,type,symbol,currency,quantity,price', '2024-01-05,buy,SPY,USD,10,"₩650,000"'],
    ['date,type,symbol,currency,amount', '2024-01-05,deposit,USD,KRW,5000'],
  ])('is never taken for another: %s / %s', async (header, row) => {
    expect(await refused([header, row])).toEqual(['rowMixesCurrencies']);
  });

  test('can have a column of its own', async () => {
    expect(
      await saved([
        'Action,Time,Ticker,No. of shares,Price / share,Currency (Price / share),Total,Currency (Total)',
        'Deposit,2024-01-04 10:00:00,,,,,5000,EUR',
        'Market buy,2024-01-05 15:00:00,AAPL,10,180,USD,1650,EUR',
      ]),
    ).toEqual(['deposit 5000 × 1 + 0 EUR', 'buy 10 × 180 + 0 USD']);
  });

  test('is not an abbreviation in the header', async () => {
    const rows = ['date,type,symbol,quantity,Price (AVG)', '2024-01-05,buy,SPY,10,470'];
    expect(await saved(rows)).toEqual(['buy 10 × 470 + 0 USD']);
  });

  test('tells pence from pounds, in trades and in closes', async () => {
    await saved(['date,type,symbol,quantity,price,currency', '2024-01-05,buy,VOD.L,100,70,GBp']);
    await succeeded(world.market(lines('date,symbol,close,currency', '2024-01-08,VOD.L,72,GBp')));
    expect(await holdings()).toMatchObject([{ currency: 'GBX', value: '7200' }]);
  });
});

describe('amounts in thousands', () => {
  test.each([
    ['금액(만원)', '3000000 × 1 + 0 KRW'],
    ['금액 (단위: 천원)', '300000 × 1 + 0 KRW'],
    ['금액[백만원]', '300000000 × 1 + 0 KRW'],
    ['Amount ($000)', '300000 × 1 + 0 USD'],
  ])('300 under %s is %s', async (name, deposit) => {
    expect(await saved([`날짜,구분,${name}`, '2024-01-05,입금,300'])).toEqual([`deposit ${deposit}`]);
  });

  test('are refused where only a title says so', async () => {
    const rows = ['날짜,구분,금액,통화', '2024-01-05,입금,300,KRW'];
    expect((await send(['(단위: 만원)', ...rows])).body.code).toBe('scaleInTitle');
    expect(await saved(['(단위: 원)', ...rows])).toEqual(['deposit 300 × 1 + 0 KRW']);
  });
});

describe('a row whose amount is not quantity × price', () => {
  const HEADER = 'date,type,symbol,quantity,price,fee,amount,currency';

  test.each([
    ['buy,912797GK7,10000,97.50,,-9750', 'buy 10000 × 0.975', 'buy 10000 × 97.5'],
    ['dividend,SPY,10,502,,15.95', 'dividend 1 × 15.95', 'dividend 10 × 502'],
    ['deposit,USD,1000,,,1300000', 'deposit 1300000 × 1', 'deposit 1000 × 1'],
    ['buy,SPY,10,0,,4700', 'buy 10 × 470', 'buy 10 × 0'],
  ])('is asked about: %s', async (row, byAmount, byPrice) => {
    const rows = [HEADER, `2024-01-05,${row},USD`];
    expect((await send(rows)).body.questions).toMatchObject([{ option: 'trust', problem: { code: 'whichFigure' } }]);
    await saved(rows, { trust: 'amount' });
    expect(await saved(rows, { trust: 'price' })).toEqual([`${byAmount} + 0 USD`, `${byPrice} + 0 USD`]);
  });

  test('is not, where the fee, rounding or another currency explains it', async () => {
    const rows = ['SPY,1,100,9.99,-109.99', 'SPY,0.025,73.89,,-1.85', 'SPY,10,470,,"₩6,200,000"', 'SPY,1,470,,N/A'];
    expect(await saved([HEADER, ...rows.map((row) => `2024-01-05,buy,${row},USD`)])).toHaveLength(4);
  });
});

test.each([
  ['수량,단가,금액(원)', 'AAPL,10,180,2340000'],
  ['수량,단가,금액', 'SPY,0.003,520,1.75'],
  ['수량,단가,금액(만원)', '005930,1,71500,7'],
])('%s / %s needs no question', async (names, cells) => {
  expect(await saved([`날짜,구분,종목코드,${names}`, `2024-01-05,매수,${cells}`])).toHaveLength(1);
});

test.each([
  ['매수가,매도가', '100,', '100,130'],
  ['Amount,Avg cost', '1000,100', '1300,100'],
])('under %s a sell has its own price, not the cost', async (names, bought, sold) => {
  await saved([
    `date,type,symbol,quantity,${names}`,
    `2024-01-05,buy,SPY,10,${bought}`,
    `2024-01-06,sell,SPY,10,${sold}`,
  ]);
  expect(await holdings()).toMatchObject([{ realisedPL: '300' }]);
});

describe('fees and taxes', () => {
  test('are taken once from a net amount', async () => {
    expect(
      await saved([
        'date,type,symbol,quantity,fee,net amount,currency',
        '2024-01-05,deposit,,,10,990,USD',
        '2024-01-06,withdrawal,,,25,-525,USD',
        '2024-01-07,buy,SPY,2,5,-945,USD',
        '2024-01-08,sell,SPY,2,5,955,USD',
      ]),
    ).toEqual([
      'deposit 1000 × 1 + 10 USD',
      'withdraw 500 × 1 + 25 USD',
      'buy 2 × 470 + 5 USD',
      'sell 2 × 480 + 5 USD',
    ]);
  });

  test.each([
    ['수수료,거래세,농특세', '1000,2400,12000', 15_400],
    ['거래세/농특세,소득세/주민세', '720,550', 1270],
    ['거래세,세금', '720,0', 720],
    ['Tax,Withholding Tax', '0,11.25', 11.25],
    ['수수료,거래세,농특세,제세금', '1000,2400,12000,14400', 15_400],
  ])('add up over %s', async (names, cells, fee) => {
    const rows = [`date,type,symbol,quantity,price,${names}`, `2024-01-05,buy,005930,100,70000,${cells}`];
    expect(await saved(rows)).toEqual([`buy 100 × 70000 + ${fee} KRW`]);
  });
});

describe('splits', () => {
  const HEADER = 'date,account,type,symbol,quantity,price,ratio';
  const nvidia = (account: string, word: string, ratio: string, date = '2024-06-10') => [
    HEADER,
    `2024-01-05,${account},buy,NVDA,10,500,`,
    `${date},${account},${word},NVDA,,,${ratio}`,
  ];

  test.each([
    ['액면병합', '5:1', '1-for-5'],
    ['액면병합', '1:5', '1-for-5'],
    ['Reverse Split', '5-for-1', '1-for-5'],
    ['액면분할', '1:5', '5-for-1'],
    ['Split', '5:1', '5-for-1'],
    ['Split', '1-for-5', '1-for-5'],
  ])('%s %s is %s', async (word, written, ratio) => {
    expect((await saved(nvidia('Main', word, written)))[1]).toBe(ratio);
  });

  test('1:5 under a word that gives no direction is asked about', async () => {
    const rows = nvidia('Main', 'Split', '1:5');
    expect((await send(rows)).body.questions[0].choices.map(({ value }) => value)).toEqual(['1-for-5', '5-for-1']);
    expect((await saved(rows, { 'ratio.NVDA@2024-06-10': '1:5' }))[1]).toBe('1-for-5');
  });

  test('one that two brokers date differently is applied once', async () => {
    await saved(nvidia('One', 'split', '10-for-1'));
    expect(await refused(nvidia('Two', 'split', '10:1', '2024-06-07'))).toEqual(['splitNearby']);
  });

  test('an undo keeps the split that a later import rests on', async () => {
    const { importId } = await succeeded(send(nvidia('One', 'split', '10-for-1')));
    await saved(nvidia('Two', 'split', '10-for-1'));
    await succeeded(world.user.delete(`/imports/${importId}`));
    expect(await holdings()).toMatchObject([{ account: 'Two', quantity: '100' }]);
  });

  test('an undo takes back a split that was imported over older trades', async () => {
    const [, trade, split] = nvidia('One', 'split', '10-for-1');
    await saved([HEADER, trade]);
    const { importId } = await succeeded(send([HEADER, split]));
    await succeeded(world.user.delete(`/imports/${importId}`));
    expect(await holdings()).toMatchObject([{ quantity: '10' }]);
  });

  test.each(['0700', '5930'])('that of the foreign code %s stays with it, also through an export', async (code) => {
    const rows = [`2014-05-15,split,${code},,,,5-for-1`, `2014-01-06,buy,${code},100,500,HKD,`];
    await saved(['date,type,symbol,quantity,price,currency,ratio', ...rows]);
    const exported = (await world.user.get('/exports/transactions.csv')).body;
    world.user = await world.server.signUp({ baseCurrency: 'KRW' });
    await succeeded(world.transactions(exported));
    expect(await holdings()).toMatchObject([{ symbol: code, quantity: '500' }]);
  });
});

describe("a day's order", () => {
  const [BUY, SELL, REBUY] = ['buy,SPY,10,100', 'sell,SPY,10,130', 'buy,SPY,10,120'];

  test.each([
    ['times against the rows', [`2024-01-05 10:00,${BUY}`, `2024-02-05 15:00,${REBUY}`, `2024-02-05 10:00,${SELL}`]],
    [
      'falling days and rising times',
      [`2024-02-05 10:00,${SELL}`, `2024-02-05 15:00,${REBUY}`, '2024-01-20,buy,QQQ,1,1', `2024-01-05 10:00,${BUY}`],
    ],
    [
      'rows grouped by symbol',
      [
        '2024-06-05,buy,QQQ,1,1',
        '2024-03-05,buy,VOO,1,1',
        `2024-01-05,${BUY}`,
        `2024-02-05,${SELL}`,
        `2024-02-05,${REBUY}`,
      ],
    ],
  ])('survives %s', async (_, rows) => {
    await saved(['date,type,symbol,quantity,price', ...rows]);
    expect((await holdings()).find(({ symbol }) => symbol === 'SPY')).toMatchObject({
      realisedPL: '300',
      avgCost: '120',
    });
  });
});

test.each([
  [{ account: '' }, ['U1', 'U2']],
  [{}, ['Main']],
])("a broker's account ids name the accounts, unless the user names one: %o", async (answers, names) => {
  const rows = [
    'Date,Account ID,Action,Symbol,Quantity,Price',
    '2024-01-05,U1,Buy,SPY,1,470',
    '2024-01-05,U2,Buy,SPY,1,470',
  ];
  await saved(rows, answers);
  expect((await recordsOf(world.user, 'accounts')).map(({ name }) => name).sort()).toEqual(names);
});

describe('market files', () => {
  test('may quote the yen by the hundred', async () => {
    await succeeded(world.market(lines('날짜,매매기준율(100엔)', '2024-01-05,906'), { symbol: 'JPY/KRW' }));
    expect(await world.closes('JPY/KRW')).toEqual({ '2024-01-05': 9.06 });
  });

  test('are adjusted through their newest row, even one with no value', async () => {
    const file = lines('Date,Dividends,Stock Splits', '2024-03-05,0.004,0.0', '2024-06-10,0.0,10.0');
    await succeeded(world.market(file, { symbol: 'NVDA' }));
    const { body } = await world.user.get('/dividends?symbols=NVDA&from=2024-01-01&to=2024-12-31');
    expect(body).toMatchObject([{ adjustedThrough: '2024-06-10' }]);
  });

  test.each([
    ['Date,SPY,LOW,HD', ['SPY', 'LOW', 'HD']],
    ['DATE,SPY,HIGH,LOW', ['SPY']],
  ])('%s has closes of %s', async (header, symbols) => {
    const { series } = await succeeded(world.market(lines(header, '2024-01-05,470,472,340'), { currency: 'USD' }));
    expect(series.map(({ symbol }) => symbol)).toEqual(symbols);
  });
});
