import type { Kind } from '@fire/core';
import { sql } from 'kysely';
import type { Database } from '../../src/db/schema';
import { storeDividends, storeInstruments } from '../../src/market/store';
import { succeeded, type TestUser } from './client';
import { addCloses, trade } from './records';
import type { TestServer } from './server';

/** Every record of `oneOfEachKind` holds one of these, so that finding neither shows that none is there. */
export const MARK = { text: 'QUOKKA', amount: 7654321 };
export const MARKS = new RegExp(`${MARK.text}|${MARK.amount}`, 'i');

const { text: symbol, amount } = MARK;
const date = '2026-01-05';

/** By kind, an id and a record, in an order in which they can be saved. */
export const oneOfEachKind: Record<Kind, [id: string, record: Record<string, unknown>]> = {
  profile: ['', { displayName: symbol, baseCurrency: 'KRW' }],
  goal: ['', { targetAmount: amount, monthlyContribution: 10, annualReturnPct: 7 }],
  accounts: ['account-1', { name: symbol, currency: 'USD' }],
  transactions: ['trade-1', trade('buy', '0.1234', amount, { accountId: 'account-1', symbol, note: '첫 매수' })],
  snapshots: [date, { date, totalValue: amount, invested: 1 }],
  'backtest-runs': ['run-1', { symbols: [symbol], startMonth: '2020-01', endMonth: '2025-12', monthlyAmount: amount }],
  'budget-categories': ['category-1', { name: symbol, kind: 'expense' }],
  'budget-entries': ['entry-1', { type: 'expense', amount, categoryId: 'category-1', accountId: 'account-1', date }],
  'typed-prices': [`${symbol}@${date}`, { symbol, date, price: amount }],
  'typed-dividends': [`${symbol}@${date}`, { symbol, exDate: date, amountPerShare: amount }],
  'own-instruments': [symbol, { symbol, name: symbol, exchange: 'OTC' }],
  feedback: ['feedback-1', { message: `A note about ${symbol}.` }],
};

export const pathOf = (kind: string, id: string) => (id ? `/${kind}/${encodeURIComponent(id)}` : `/${kind}`);

/** Gives the user a record of every kind and a row in every table. */
export async function fillEverything(server: TestServer, user: TestUser) {
  for (const [kind, [id, record]] of Object.entries(oneOfEachKind)) {
    await succeeded(user.put(pathOf(kind, id), { ...record, editId: `first-${kind}` }));
  }
  await succeeded(user.post('/typed-prices', { symbol: 'USD/KRW', date, price: amount }));

  const ownerId = user.userId;
  const series = { ownerId, symbol, currency: 'USD' };
  await addCloses(server, symbol, { '2026-01-02': amount }, { ownerId });
  await addCloses(server, 'USD/KRW', { '2026-01-02': amount }, { ownerId });
  const dividend = { exDate: '2026-01-02', payDate: null, amountPerShare: String(amount), adjustedThrough: date };
  await storeDividends(server.db, [{ ...series, ...dividend }]);
  await storeInstruments(server.db, ownerId, [{ ...series, name: symbol, exchange: '', assetClass: 'etf' }]);
  const file = `date,account,type,symbol,quantity,price,currency\n${date},${symbol},buy,${symbol},1,${amount},USD\n`;
  await succeeded(user.post('/imports/transactions', file));
}

/** Every row of every table that the database has, as sorted JSON texts by table. */
export async function wholeDatabase(db: Database): Promise<Record<string, string[]>> {
  const tables: Record<string, string[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}

export async function rowsThatMention(db: Database, pattern: RegExp): Promise<Record<string, string[]>> {
  const tables = Object.entries(await wholeDatabase(db));
  const found = tables.map(([name, rows]) => [name, rows.filter((row) => pattern.test(row))] as const);
  return Object.fromEntries(found.filter(([, rows]) => rows.length > 0));
}
