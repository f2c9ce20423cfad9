import { applyChanges, buildLedger, NO_RECORDS, PriceBook, putChange, RateBook, valuePortfolio } from '../../src';
import type { Account, Kind, Quote, RecordSet, Transaction } from '../../src';

let made = 0;

/** Ids and creation times rise in the order in which a test makes its records. */
function stamp() {
  made += 1;
  return { id: `t${String(made).padStart(7, '0')}`, createdAt: new Date(Date.UTC(2020, 0, 1) + made).toISOString() };
}

type Amount = string | number;
type Overrides = Record<string, unknown>;

const trade =
  (type: string) =>
  (date: string, quantity: Amount, price: Amount, overrides: Overrides = {}) =>
    ({
      ...stamp(),
      type,
      date,
      accountId: 'main',
      symbol: 'ACME',
      assetClass: 'overseas_stock',
      currency: 'USD',
      quantity: String(quantity),
      price: String(price),
      ...overrides,
      fee: String(overrides.fee ?? 0),
    }) as Transaction;

export const buy = trade('buy');
export const sell = trade('sell');
export const dividend = trade('dividend');

const cashMove =
  (type: string) =>
  (date: string, amount: Amount, overrides: Overrides = {}) =>
    trade(type)(date, amount, 1, { symbol: undefined, assetClass: 'cash', ...overrides });

export const deposit = cashMove('deposit');
export const withdraw = cashMove('withdraw');

export const split = (date: string, ratio: string, symbol = 'ACME') =>
  ({ ...stamp(), type: 'split', date, symbol, ratio }) as Transaction;

export const account = (id = 'main', overrides: Partial<Account> = {}): Account => ({
  id,
  name: id,
  type: 'brokerage',
  currency: 'USD',
  sortOrder: 0,
  archived: false,
  countsTowardGoal: true,
  ...overrides,
});

export const quote = (symbol: string, date: string, price: Amount, overrides: Partial<Quote> = {}): Quote => ({
  symbol,
  currency: symbol.split('/')[1] ?? 'USD',
  date,
  price,
  adjustedThrough: date,
  source: 'typed',
  ...overrides,
});

export const marketOf = (quotes: Quote[]) => ({
  prices: new PriceBook(quotes),
  rates: new RateBook(quotes.filter(({ symbol }) => symbol.includes('/'))),
});

export const portfolioOf = (transactions: Transaction[], quotes: Quote[] = [], base = 'USD', day = '2026-12-31') =>
  valuePortfolio(buildLedger(transactions), marketOf(quotes), base, day);

export const recordSetOf = (records: Partial<Record<Kind, any[]>>): RecordSet =>
  applyChanges(
    NO_RECORDS,
    Object.entries(records).flatMap(([kind, rows]) => rows.map((row) => putChange(kind as Kind, row))),
  );
