import { describe, expect, test } from 'vitest';
import { applyChanges, effectsOf, nextCreatedAt, parseRecord, putChange, refusalOf, stalenessOf } from '../src';
import { DEFAULT_CATEGORIES, latestDayOnEarth, transactionCountRefusal, withDefaults } from '../src';
import { account, buy, deposit, recordSetOf, sell, split, withdraw } from './support';

const context = { latestDay: '2024-12-31' };
const goal = {
  currency: 'KRW',
  targetAmount: 1,
  monthlyContribution: 0,
  annualReturnPct: 7,
  updatedAt: '2024-01-01T00:00:00Z',
};
const trade = buy('2024-01-01', 1, 1);

function fieldCodes(kind, input) {
  try {
    parseRecord(kind, input, context);
    return {};
  } catch (error) {
    return Object.fromEntries(Object.entries<any>(error.problem.fields).map(([field, { code }]) => [field, code]));
  }
}

describe('validation names the field', () => {
  test.each([
    ['accounts', account(), { name: '  ' }, 'required'],
    ['accounts', account(), { name: 'x'.repeat(41) }, 'tooLong'],
    ['accounts', account(), { name: 'a\0b' }, 'badCharacter'],
    ['accounts', account(), { name: { nested: 1 } }, 'wrongType'],
    ['accounts', account(), { type: 'vault' }, 'notAChoice'],
    ['accounts', account(), { currency: 'WON!' }, 'notACurrency'],
    ['transactions', { ...trade, assetClass: 'crypto' }, { quantity: '0.123456789' }, 'tooManyPlaces'],
    ['transactions', trade, { quantity: '0.12345' }, 'tooManyPlaces'],
    ['transactions', trade, { quantity: 0 }, 'notAboveZero'],
    ['transactions', trade, { price: -1 }, 'tooSmall'],
    ['transactions', trade, { price: 'NaN' }, 'notANumber'],
    ['transactions', trade, { fee: '1,5' }, 'notANumber'],
    ['transactions', trade, { date: '2024-02-30' }, 'notADate'],
    ['transactions', trade, { date: '2025-01-01' }, 'futureDate'],
    ['transactions', trade, { note: 'x'.repeat(501) }, 'tooLong'],
    ['transactions', trade, { symbol: 'A,B' }, 'notASymbol'],
    ['transactions', trade, { type: 'gift' }, 'notAChoice'],
    ['transactions', deposit('2024-01-01', 5), { price: 2 }, 'cashPriceNotOne'],
    ['transactions', split('2024-01-01', '2-for-1'), { ratio: '0-for-1' }, 'notARatio'],
    ['goal', goal, { targetAmount: '10000000000001' }, 'tooLarge'],
    ['goal', goal, { annualReturnPct: -20.1 }, 'tooSmall'],
    ['typed-prices', { symbol: 'USD/KRW', currency: 'KRW', date: '2024-01-01' }, { price: 0 }, 'notAboveZero'],
  ])('%s %#', (kind, valid, fault, code) => {
    expect(fieldCodes(kind, { ...valid, ...fault })).toEqual({ [Object.keys(fault)[0]]: code });
  });
});

test('a record is stored in one form however it was written', () => {
  const written = {
    ...trade,
    symbol: ' 005930.ks ',
    assetClass: 'crypto',
    quantity: 1e-8,
    price: '1.50',
    fee: null,
    note: '',
    extra: 1,
  };
  expect(parseRecord('transactions', { ...written, createdAt: '2024-01-01T09:00:00+09:00' }, context)).toEqual({
    ...trade,
    symbol: '005930',
    assetClass: 'crypto',
    quantity: '0.00000001',
    price: '1.5',
    createdAt: '2024-01-01T00:00:00.000Z',
  });
  expect(parseRecord('transactions', split('2024-01-01', '10:1'), context)).toMatchObject({ ratio: '10-for-1' });
});

test('the server allows one day of slack', () => {
  expect(latestDayOnEarth(new Date('2024-12-31T23:30:00Z'))).toBe('2025-01-01');
});

test('a trade takes its currency from its symbol, and cash from its account', () => {
  const records = recordSetOf({ accounts: [account('main', { currency: 'KRW' })], transactions: [trade] });
  const filled = (input) =>
    withDefaults('transactions', { accountId: 'main', ...input }, { records, now: new Date(0) });
  expect(filled({ type: 'buy', symbol: 'acme' })).toMatchObject({ currency: 'USD', assetClass: 'overseas_stock' });
  expect(filled({ type: 'buy', symbol: 'ETH-USD' })).toMatchObject({ currency: 'USD', assetClass: 'crypto' });
  expect(filled({ type: 'deposit' })).toMatchObject({ currency: 'KRW' });
});

test('a slow clock cannot date a new transaction before an earlier one', () => {
  expect(nextCreatedAt(new Date(0), [trade]) > trade.createdAt).toBe(true);
});

const removal = (kind, id, options = {}) => ({ kind, id, record: null, ...options });

describe('the whole history is guarded', () => {
  const bought = buy('2024-01-01', 20, 100);
  const doubled = split('2024-02-01', '2-for-1');
  const sold = sell('2024-03-01', 30, 60);
  const records = recordSetOf({ accounts: [account(), account('other')], transactions: [bought, doubled, sold] });
  const refusal = (transaction) => refusalOf(records, putChange('transactions', transaction));

  test('against a sell of more than is held', () => {
    expect(refusal(sell('2024-04-01', 11, 60))).toMatchObject({
      code: 'notEnoughShares',
      message: 'Not enough shares',
    });
    expect(refusal(sell('2023-12-31', 1, 60))?.code).toBe('notEnoughShares');
    expect(refusal(sell('2024-04-01', 1, 60, { accountId: 'other' }))?.code).toBe('notEnoughShares');
    expect(refusal(sell('2024-04-01', 10, 60))).toBeUndefined();
  });

  test.each([
    ['deleting its buy', removal('transactions', bought.id)],
    ['deleting its split', removal('transactions', doubled.id)],
    ['moving its buy to another symbol', putChange('transactions', { ...bought, symbol: 'BOLT' })],
    ['moving its buy to another account', putChange('transactions', { ...bought, accountId: 'other' })],
    ['an earlier sell', putChange('transactions', sell('2024-01-15', 6, 100))],
  ])('against starving a later sell by %s', (_, edit) => {
    expect(refusalOf(records, edit)).toMatchObject({
      code: 'laterSellNeedsShares',
      params: { id: sold.id, date: '2024-03-01' },
    });
  });

  test('against a second currency, a second split on a day, and an unknown account', () => {
    expect(refusal(buy('2024-04-01', 1, 1, { currency: 'KRW' }))?.code).toBe('symbolCurrencyDiffers');
    expect(refusal(split('2024-02-01', '3-for-1'))?.code).toBe('splitAlreadyRecorded');
    expect(refusal(buy('2024-04-01', 1, 1, { accountId: 'nobody' }))?.code).toBe('accountMissing');
  });

  test('and editing keeps createdAt', () => {
    const edited = putChange('transactions', { ...bought, createdAt: '2030-01-01T00:00:00.000Z' });
    expect(effectsOf(records, edited)).toEqual([putChange('transactions', bought)]);
  });

  test('up to 100,000 transactions', () => {
    expect([transactionCountRefusal(100_000), transactionCountRefusal(100_001)?.code]).toEqual([
      undefined,
      'tooManyTransactions',
    ]);
  });
});

describe('accounts', () => {
  const funded = deposit('2024-01-01', 10);
  const entry = { id: 'lunch', type: 'expense', categoryId: 'default-food', accountId: 'main' };
  const records = recordSetOf({
    accounts: [account()],
    transactions: [funded],
    'budget-entries': [entry],
    snapshots: [{ id: '2024-01-01' }],
  });

  test('deleting one takes its transactions, unlinks entries and keeps snapshots', () => {
    const after = applyChanges(records, effectsOf(records, removal('accounts', 'main')));
    expect([after.accounts.size, after.transactions.size, after.snapshots.size]).toEqual([0, 0, 1]);
    expect(after['budget-entries'].get('lunch')).not.toHaveProperty('accountId');
  });

  test('deleting one never takes more transactions than the user was told', () => {
    expect(refusalOf(records, removal('accounts', 'main', { transactionCount: 0 }))?.code).toBe(
      'accountGainedTransactions',
    );
    expect(refusalOf(records, removal('accounts', 'main', { transactionCount: 1 }))).toBeUndefined();
  });

  test('only an empty one is archived, and it then takes no transactions', () => {
    const archive = putChange('accounts', account('main', { archived: true }));
    const emptied = applyChanges(records, [putChange('transactions', withdraw('2024-01-02', 10))]);
    expect(refusalOf(records, archive)?.code).toBe('accountNotEmpty');
    expect(refusalOf(emptied, archive)).toBeUndefined();
    expect(refusalOf(applyChanges(emptied, [archive]), putChange('transactions', trade))?.code).toBe('accountArchived');
  });
});

test('the first profile seeds the categories, and a later edit does not', () => {
  const profile = putChange('profile', { id: 'me', displayName: 'Saver', baseCurrency: 'KRW', createdAt: '' });
  expect(effectsOf(recordSetOf({}), profile)).toHaveLength(DEFAULT_CATEGORIES.length + 1);
  expect(effectsOf(recordSetOf({ profile: [profile.record] }), profile)).toHaveLength(1);
});

test('an edit on a stale copy is refused and never revives a deleted row', () => {
  const edit = putChange('accounts', account());
  const code = (base, stored, made = edit) => stalenessOf(made, base, stored)?.code;
  expect(code(3, { revision: 3, deleted: false })).toBeUndefined();
  expect(code(3, { revision: 4, deleted: false })).toBe('staleCopy');
  expect(code(null, { revision: 4, deleted: false })).toBe('staleCopy');
  expect(code(3, { revision: 4, deleted: true })).toBe('deletedElsewhere');
  expect(code(4, { revision: 4, deleted: true })).toBeUndefined();
  expect(code(3, { revision: 4, deleted: true }, removal('accounts', 'main'))).toBeUndefined();
});

test('a symbol of one’s own needs no exchange', () => {
  const input = { symbol: 'flat', name: 'Flat', assetClass: 'private', currency: 'KRW' };
  expect(parseRecord('own-instruments', input, context)).toEqual({
    ...input,
    id: 'FLAT',
    symbol: 'FLAT',
    exchange: '',
  });
});
