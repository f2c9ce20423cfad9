import { randomUUID } from 'node:crypto';
import { OPERATOR } from '../../src/db/schema';
import { storeCloses } from '../../src/market/store';
import { succeeded, type Client } from './client';
import type { TestServer } from './server';

export const addAccount = (user: Client, id = 'main', fields = {}) =>
  succeeded(user.put(`/accounts/${id}`, { name: id, currency: 'USD', ...fields }));

export const trade = (type: string, quantity: string | number, price: string | number, fields = {}) => ({
  type,
  accountId: 'main',
  symbol: 'ACME',
  date: '2026-01-05',
  quantity,
  price,
  ...fields,
});

export const addTrade = (user: Client, ...args: Parameters<typeof trade>) =>
  succeeded(user.put(`/transactions/${randomUUID()}`, trade(...args)));

/** Closes by date, as one file would bring them. */
export function addCloses({ db }: TestServer, symbol: string, closes: Record<string, number>, fields = {}) {
  const adjustedThrough = Object.keys(closes).sort().at(-1)!;
  const series = { ownerId: OPERATOR, symbol, currency: symbol.split('/')[1] ?? 'USD', adjustedThrough, ...fields };
  return storeCloses(
    db,
    Object.entries(closes).map(([date, close]) => ({ ...series, date, close: String(close) })),
  );
}

/** Every change since a revision, through as many pages as it takes. */
export async function allChanges(user: Client, since = 0, limit = 2000) {
  const changes: any[] = [];
  for (let more = true; more;) {
    const page = await succeeded(user.get(`/changes?since=${since}&limit=${limit}`));
    changes.push(...page.changes);
    ({ more, revision: since } = page);
  }
  return { changes, revision: since };
}
