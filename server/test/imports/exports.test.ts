import {
  applyChanges,
  historyFaults,
  inLedgerOrder,
  KIND_NAMES,
  NO_RECORDS,
  parseRecord,
  putChange,
  transactionsCsv,
} from '@fire/core';
import { account } from '@fire/core/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addAccount, addTrade, succeeded } from '../support';
import { importWorld, lines, recordsOf } from './support';

const world = importWorld();

const ACCOUNTS = [
  account('a', { name: 'Main' }),
  account('b', { name: 'Main', currency: 'KRW', type: 'other', countsTowardGoal: false }),
  account('c', { name: '=SUM(A1), "합계"', type: 'bank' }),
];
const SECURITIES = [
  { symbol: 'SPY', assetClass: 'etf', currency: 'USD' },
  { symbol: '005930', assetClass: 'domestic_stock', currency: 'KRW' },
  { symbol: 'BTC', assetClass: 'crypto', currency: 'USD' },
  { symbol: 'A123456', assetClass: 'overseas_stock', currency: 'EUR' },
  { symbol: '전세 보증금', assetClass: 'private', currency: 'KRW' },
];
const NOTE_PARTS = ['=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', ' ', '1', 'Total', '한', '😀', '\uFFFD', '\\'];

const amount = fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000);
const anyTransaction = fc.record({
  type: fc.constantFrom('buy', 'buy', 'buy', 'sell', 'dividend', 'deposit', 'withdraw', 'split'),
  date: fc.constantFrom('2024-01-02', '2024-02-01', '2024-02-02'),
  accountId: fc.constantFrom('a', 'b', 'c'),
  security: fc.constantFrom(...SECURITIES),
  quantity: amount,
  price: amount,
  fee: fc.constantFrom(0, 1.234),
  ratio: fc.constantFrom('2-for-1', '1-for-3'),
  settlesCash: fc.boolean(),
  opening: fc.boolean(),
  note: fc.array(fc.constantFrom(...NOTE_PARTS), { maxLength: 5 }).map((parts) => parts.join('')),
});

function soundHistory(inputs: any[]) {
  const parsed = inputs.map(({ security, ...input }, index) => {
    const isCash = input.type === 'deposit' || input.type === 'withdraw';
    const stamp = { id: `t${index}`, createdAt: new Date(1e12 + index).toISOString() };
    const fields = { ...input, ...stamp, ...(isCash ? { currency: security.currency, price: 1 } : security) };
    return parseRecord('transactions', fields, { latestDay: '2025-01-01' });
  });
  const faulty = new Set(historyFaults([], parsed).map(({ transaction }) => transaction));
  return parsed.filter((transaction) => !faulty.has(transaction));
}

function comparable(transactions: any[], accounts: any[]) {
  const order: string[] = [];
  return transactions.toSorted(inLedgerOrder).map(({ id, createdAt, accountId, ...fields }) => {
    if (!order.includes(accountId)) order.push(accountId);
    const { id: _, sortOrder, ...owner } = accounts.find((candidate) => candidate.id === accountId) ?? {};
    return { ...fields, owner, ownerNumber: order.indexOf(accountId) };
  });
}

test('any history exports to a CSV that imports back the same, and adds nothing a second time', async () => {
  const histories = fc
    .array(anyTransaction, { minLength: 1, maxLength: 25 })
    .map(soundHistory)
    .filter(({ length }) => length > 0);
  const property = fc.asyncProperty(histories, async (history) => {
    const csv = await transactionsCsv(
      applyChanges(NO_RECORDS, [
        ...ACCOUNTS.map((row) => putChange('accounts', row)),
        ...history.map((row) => putChange('transactions', row)),
      ]),
    );
    world.user = await world.server.signUp();
    await succeeded(world.transactions(csv));
    const imported = comparable(await recordsOf(world.user, 'transactions'), await recordsOf(world.user, 'accounts'));
    expect(imported).toEqual(comparable(history, ACCOUNTS));
    expect(await succeeded(world.transactions(csv))).toMatchObject({ added: 0, duplicates: history.length });
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a private asset comes back with its name and value, also after a spreadsheet ate the zeros of a code', async () => {
  const { user } = world;
  const deposit = { symbol: 'FLAT', assetClass: 'private', currency: 'KRW' };
  await addAccount(user, 'main', { currency: 'KRW' });
  await succeeded(user.put('/own-instruments/FLAT', { ...deposit, name: '전세' }));
  await addTrade(user, 'buy', 1, 1000, { ...deposit, opening: true });
  await addTrade(user, 'buy', 2, 50, { symbol: '005930' });
  await succeeded(user.put('/typed-prices/FLAT@2026-06-01', { ...deposit, date: '2026-06-01', price: 1500 }));
  const csv: string = await succeeded(user.get('/exports/transactions.csv'));

  world.user = await world.server.signUp({ baseCurrency: 'KRW' });
  const { importId } = await succeeded(world.transactions(csv.replace('005930', '5930')));
  expect(await succeeded(world.user.get('/portfolio'))).toEqual({
    ...(await succeeded(user.get('/portfolio'))),
    netWorth: '1600',
  });
  expect(await recordsOf(world.user, 'own-instruments')).toMatchObject([{ name: '전세' }]);

  await succeeded(world.user.delete(`/imports/${importId}`));
  expect([await recordsOf(world.user, 'own-instruments'), await recordsOf(world.user, 'typed-prices')]).toEqual([
    [],
    [],
  ]);
});

test("the JSON has every kind of record and the user's uploads, and nobody else's", async () => {
  await world.transactions(lines('date,account,type,symbol,quantity,price', '2024-01-05,Main,buy,SPY,1,470'));
  await world.market(lines('date,symbol,close,dividends', '2024-01-12,SPY,476,1.5', '2024-01-12,QQQ,409,0'));
  const everything = await succeeded(world.user.get('/exports/everything.json'));
  expect(Object.keys(everything)).toEqual(expect.arrayContaining(KIND_NAMES));
  expect(everything).toMatchObject({
    email: world.user.email,
    transactions: [{ symbol: 'SPY' }],
    'imported-dividends': [{ amountPerShare: '1.5' }],
  });
  expect(everything['imported-closes'].map(({ closes }) => closes[0].close).sort()).toEqual(['409', '476']);

  const others = await succeeded((await world.server.signUp()).get('/exports/everything.json'));
  expect(others).toMatchObject({ transactions: [], imports: [], 'imported-closes': [], 'imported-dividends': [] });
});

test('set balances, also of nothing, come back as set balances', async () => {
  await succeeded(world.user.put('/accounts/bank', { name: 'Bank' }));
  for (const [date, quantity] of [
    ['2026-01-05', 0],
    ['2026-02-05', 500],
    ['2026-03-05', 300],
  ]) {
    await succeeded(
      world.user.post('/transactions', { accountId: 'bank', type: 'deposit', date, quantity, setsBalance: true }),
    );
  }
  const [ledger, { body: file }] = [await world.ledger(), await world.user.get('/exports/transactions.csv')];
  expect(await succeeded(world.transactions(file))).toMatchObject({ added: 0, duplicates: 3 });
  world.user = await world.server.signUp({ baseCurrency: 'KRW' });
  await succeeded(world.transactions(file));
  expect(await world.ledger()).toEqual(ledger);
  expect((await world.user.get('/portfolio')).body.netWorth).toBe('300');
});
