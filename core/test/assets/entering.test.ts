import { describe, expect, test } from 'vitest';
import { accountNameRefusal, buildLedger, cashAfter, previewBalance, setBalanceOf, CREATED_LAST } from '../../src';
import { filterTransactions, heldBefore, lastSettledCash, likelyAccount, movedAccounts, newestFirst } from '../../src';
import { parseRecord, previewSplit, previewTrade, privateAssetRecords, privateSymbolFor } from '../../src';
import { realisedBy, symbolHistoryOf } from '../../src';
import { account, buy, deposit, dividend, portfolioOf, quote, recordSetOf, sell, split } from '../support';

const historyOf = (transactions, editedId?: string) => symbolHistoryOf(recordSetOf({ transactions }), 'ACME', editedId);
const stake = ({ quantity, avgCost }) => `${quantity} at ${avgCost}`;

describe('the preview', () => {
  const held = buy('2026-01-05', 10, 100);

  test('of a buy gives the total and the new average', () => {
    const { total, position } = previewTrade(historyOf([held]), buy('2026-02-05', 10, 120, { fee: 10 }) as never);
    expect([String(total), stake(position.before), stake(position.after)]).toEqual([
      '1210',
      '10 at 100',
      '20 at 110.5',
    ]);
  });

  test('of a sell gives what it realises', () => {
    const { total, realisedPL } = previewTrade(historyOf([held]), sell('2026-02-05', 5, 130, { fee: 2 }) as never);
    expect([String(total), String(realisedPL)]).toEqual(['648', '148']);
  });

  test('of too large a sell has no position', () => {
    expect(previewTrade(historyOf([held]), sell('2026-02-05', 11, 130) as never).position).toBeUndefined();
  });

  test('of an edit leaves the old row out', () => {
    const { position } = previewTrade(historyOf([held], held.id), { ...held, quantity: '4' } as never);
    expect(stake(position.after)).toBe('4 at 100');
  });

  test('of a split covers every account', () => {
    const history = historyOf([buy('2026-01-05', 10, 500), buy('2026-01-05', 5, 500, { accountId: 'other' })]);
    expect(stake(previewSplit(history, split('2026-06-01', '10-for-1') as never).after)).toBe('150 at 50');
  });

  test('of cash swaps the edited row for the draft', () => {
    const paid = buy('2026-01-06', 10, 100, { settlesCash: true });
    const ledger = buildLedger([deposit('2026-01-05', 5000), paid]);
    expect(String(cashAfter(ledger, { ...paid, quantity: '20' } as never))).toBe('3000');
    expect(String(cashAfter(ledger, { ...paid, settlesCash: false } as never))).toBe('5000');
  });
});

describe('sell all', () => {
  const sold = sell('2026-07-01', 5, 50);
  const rows = [buy('2026-01-05', 20, 100), split('2026-06-01', '1-for-3'), sold, buy('2026-07-01', 1, 50)];
  const place = { id: 'new', accountId: 'main', createdAt: CREATED_LAST };

  test.each([
    ['2026-01-04', '0'],
    ['2026-05-31', '20'],
    ['2026-06-01', '6.6666'],
    ['2026-07-01', '2.6666'],
    ['2026-02-30', '0'],
  ])('on %s is %s', (date, quantity) => {
    expect(String(heldBefore(historyOf(rows), { ...place, date }))).toBe(quantity);
  });

  test('of an edited sell counts only what came before it that day', () => {
    expect(String(heldBefore(historyOf(rows, sold.id), sold as never))).toBe('6.6666');
  });
});

describe('setting a cash balance', () => {
  const target = (date: string, balance: string) => ({ accountId: 'main', currency: 'USD', date, balance });
  const set = (date: string, balance: string) => ({ ...deposit(date, 1), ...setBalanceOf(target(date, balance)) });
  const moves = [deposit('2026-01-05', 1000), deposit('2026-03-05', 500)];

  test.each([
    ['2026-12-31', '2000', ['1500', '500', '2000']],
    ['2026-12-31', '-0.5', ['1500', '-1500.5', '-0.5']],
    ['2026-02-01', '900', ['1000', '-100', '1400']],
    ['2026-03-05', '1500', ['1500', '0', '1500']],
  ])('on %s at %s shows what was recorded, the change and today: %j', (date, balance, figures) => {
    const preview = previewBalance(buildLedger(moves), target(date, balance), { id: 'new', createdAt: CREATED_LAST });
    expect(Object.values(preview).map(String)).toEqual(figures);
  });

  test.each([
    ['an earlier deposit', deposit('2026-05-01', 700), '3000'],
    ['an earlier balance', set('2026-05-01', '35000'), '3000'],
    ['the same balance from another device', set('2026-06-01', '3000'), '3000'],
    ['a later deposit', deposit('2026-07-01', 700), '3700'],
    ['a later balance of nothing', set('2026-07-01', '0'), '0'],
  ])('of 3,000, with %s', (_, entered, balance) => {
    const ledger = buildLedger([...moves, set('2026-06-01', '3000')]);
    expect(String(cashAfter(ledger, entered))).toBe(balance);
  });
});

describe('a private asset', () => {
  test('never shares a symbol with a listed stock or another asset', () => {
    const records = recordSetOf({ transactions: [buy('2026-01-05', 1, 1, { symbol: '~CAR' })] });
    expect(privateSymbolFor('Car', recordSetOf({}))).toBe('~CAR');
    expect(privateSymbolFor('car', records)).toBe('~CAR-2');
  });

  const today = '2026-12-31';
  const savedFor = (name: string, value: string, held?) =>
    privateAssetRecords({ accountId: 'main', name, currency: 'USD', value }, recordSetOf({}), today, held);

  test.each(['전세 보증금', 'Flat 3/4, Mapo @ Seoul', 'ß'.repeat(40), '🏠'.repeat(40), '///'])(
    '%s is valid',
    (name) => {
      const stamp = { id: 'x', createdAt: '2026-12-31T00:00:00Z' };
      const saved = savedFor(name, '300').map(({ kind, input }) =>
        parseRecord(kind, { ...input, ...stamp }, { latestDay: today }),
      );
      const symbol = privateSymbolFor(name, recordSetOf({}));
      expect(saved).toMatchObject([
        { symbol, name },
        { symbol, quantity: '1', price: '300', opening: true },
        { symbol, price: '300' },
      ]);
    },
  );

  test.each([
    ['2026-01-05', '300', ['own-instruments']],
    ['2026-01-05', '350', ['own-instruments', 'typed-prices']],
    [today, '350', ['own-instruments', 'transactions', 'typed-prices']],
  ])('opened on %s at 300 and saved at %s, changes %j', (date, value, kinds) => {
    const [held] = portfolioOf([buy(date, 1, 300, { opening: true })], [quote('ACME', date, 300)]).holdings;
    expect(savedFor('Flat', value, held).map(({ kind }) => kind)).toEqual(kinds);
  });

  test("today's new valuation can still be declared a payment", () => {
    const [held] = portfolioOf([buy('2026-01-05', 1, 300)], [quote('ACME', today, 350)], 'USD', today).holdings;
    const asset = { accountId: 'main', name: 'Flat', currency: 'USD', value: '350', cause: 'paid' } as const;
    expect(privateAssetRecords(asset, recordSetOf({}), today, held).slice(1, 3)).toMatchObject([
      { input: { type: 'sell', price: '300' } },
      { input: { type: 'buy', price: '350' } },
    ]);
  });

  test('a second value on the day of a payment corrects that payment, and is no loss', () => {
    const payment = [sell(today, 1, 300), buy(today, 1, 3500)];
    const [held] = portfolioOf([buy('2026-01-05', 1, 300), ...payment], [quote('ACME', today, 3500)]).holdings;
    expect(savedFor('Flat', '350', held)[1].input).toEqual({ ...payment[1], price: '350' });
  });
});

describe('accounts', () => {
  const accounts = [account('a'), account('b'), account('old', { archived: true })];

  test('a new transaction starts in the account last used, for its symbol if it has one', () => {
    const transactions = [
      buy('2026-05-05', 1, 1, { accountId: 'b' }),
      deposit('2026-01-05', 1, { accountId: 'a' }),
      deposit('2026-01-05', 1, { accountId: 'old' }),
    ];
    const records = recordSetOf({ accounts, transactions });
    expect([likelyAccount(records).id, likelyAccount(records, { symbol: 'ACME' }).id]).toEqual(['a', 'b']);
    expect(likelyAccount(recordSetOf({ accounts })).id).toBe('a');
  });

  test('a new symbol goes where its like went, and a cash balance where cash went', () => {
    const transactions = [
      deposit('2026-01-05', 1, { accountId: 'a' }),
      buy('2026-01-05', 1, 1, { accountId: 'a' }),
      buy('2026-01-05', 1, 1, { accountId: 'b', symbol: 'BTC-USD', assetClass: 'crypto' }),
    ];
    const idFor = (hints) => likelyAccount(recordSetOf({ accounts, transactions }), hints).id;
    expect(idFor({ symbol: 'QQQ', assetClass: 'etf', currency: 'USD' })).toBe('a');
    expect(idFor({ symbol: 'ETH-USD', assetClass: 'crypto', currency: 'USD' })).toBe('b');
    expect(idFor({ assetClass: 'cash' })).toBe('a');
  });

  test('the first of its kind goes to an account of the kind that keeps it', () => {
    const kinds = [
      account('dollars'),
      account('won', { currency: 'KRW' }),
      account('coins', { type: 'crypto_exchange' }),
      account('bank', { type: 'bank' }),
    ];
    const records = recordSetOf({ accounts: kinds, transactions: [buy('2026-01-05', 1, 1, { accountId: 'dollars' })] });
    const idFor = (assetClass, currency?) => likelyAccount(records, { assetClass, currency }).id;
    expect([idFor('domestic_stock', 'KRW'), idFor('crypto', 'USD'), idFor('cash'), idFor('private')]).toEqual([
      'won',
      'coins',
      'bank',
      'bank',
    ]);
    const noExchange = {
      accounts: [kinds[3], kinds[0]],
      transactions: [deposit('2026-01-05', 1, { accountId: 'bank' })],
    };
    expect(likelyAccount(recordSetOf(noExchange), { assetClass: 'crypto' }).id).toBe('dollars');
  });

  test('the cash switch starts off, and is remembered per account', () => {
    const transactions = [
      buy('2026-01-05', 1, 1, { accountId: 'a', settlesCash: true }),
      buy('2026-01-05', 1, 1, { accountId: 'a', opening: true }),
    ];
    const records = recordSetOf({ accounts, transactions });
    expect([lastSettledCash(records, 'a'), lastSettledCash(records, 'b')]).toEqual([true, false]);
  });

  test('a taken name is refused, but an existing twin can still be edited', () => {
    const all = recordSetOf({ accounts: [account('a', { name: 'Bank' }), account('b', { name: 'Bank' })] }).accounts;
    expect(accountNameRefusal(all, { id: 'new', name: ' bank ' })?.fields.name.code).toBe('accountNameTaken');
    expect(accountNameRefusal(all, { id: 'b', name: 'Bank' })).toBeUndefined();
  });

  test('moving one works even where all share a sort order', () => {
    const moved = movedAccounts([account('a'), account('b'), account('c')], 'c', -1);
    expect(moved.map(({ id, sortOrder }) => id + sortOrder)).toEqual(['c1', 'b2']);
    expect(movedAccounts([account('a')], 'a', -1)).toEqual([]);
  });
});

describe('the transaction list', () => {
  const transactions = [
    buy('2026-01-05', 1, 1, { note: 'First Bonus' }),
    deposit('2026-02-05', 1, { accountId: 'bank' }),
    split('2026-03-05', '2-for-1'),
    dividend('2026-03-05', 2, 1),
  ];
  const list = newestFirst(recordSetOf({ transactions }).transactions);

  test.each([
    [{}, ['dividend', 'split', 'deposit', 'buy']],
    [{ accountId: 'main' }, ['dividend', 'split', 'buy']],
    [{ accountId: 'bank' }, ['deposit']],
    [{ type: 'buy' }, ['buy']],
    [{ from: '2026-02-05', to: '2026-03-04' }, ['deposit']],
    [{ to: '0000-00-00' }, ['dividend', 'split', 'deposit', 'buy']],
    [{ from: '2026-02-05', to: '2026-01-31' }, ['dividend', 'split', 'deposit']],
    [{ text: 'bonus' }, ['buy']],
    [{ text: 'anvil', to: '2026-01-05' }, ['buy']],
  ])('filtered by %j', (filter, types) => {
    expect(filterTransactions(list, filter as never, () => 'Acme Anvils').map(({ type }) => type)).toEqual(types);
  });
});

test('each sell has its own realised P/L, at the average cost of its time', () => {
  const sells = [sell('2026-02-05', 5, 130, { fee: 2 }), sell('2026-04-05', 5, 100)];
  const ledger = buildLedger([buy('2026-01-05', 10, 100), buy('2026-03-05', 5, 120), ...sells]);
  expect(sells.map((each) => String(realisedBy(ledger, each as never)))).toEqual(['148', '-50']);
});
