import { addDays, groupBy, quoteOfTyped, winningQuotes, type Day, type Quote } from '@fire/core';
import { selectInBatches } from '../db/batches';
import type { CloseRow } from '../db/schema';
import { readRecords } from '../records/read';
import { ownersSeenBy, sourceOf, type Viewer } from './viewer';

export const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';

function quoteOf({ ownerId, symbol, currency, date, close, adjustedThrough }: CloseRow): Quote {
  return { symbol, currency, date, price: close, adjustedThrough, source: sourceOf(ownerId) };
}

async function typedQuotes({ db, userId, typed }: Viewer, symbols: string[]): Promise<Quote[]> {
  if (!typed) return [];
  const prices = await readRecords(db, userId, { kind: 'typed-prices', where: { field: 'symbol', values: symbols } });
  return prices.map(quoteOfTyped);
}

/** One list per symbol and currency, oldest first, with the quote that wins on each date. */
export function seriesOf(quotes: Quote[]): (readonly Quote[])[] {
  return [...groupBy(quotes, ({ symbol, currency }) => `${symbol}@${currency}`).values()].map(winningQuotes);
}

function seriesSeenBy({ db, userId }: Viewer) {
  return db.selectFrom('series').where('series.ownerId', 'in', ownersSeenBy(userId));
}

/** The newest quote of each symbol and currency, by index lookups, however long its series is. */
export async function newestQuotes(viewer: Viewer, symbols: string[], through: Day): Promise<Quote[]> {
  const closes = await selectInBatches(symbols, (batch) =>
    seriesSeenBy(viewer)
      .where('series.symbol', 'in', batch)
      .selectAll('series')
      .select((eb) => {
        const newest = eb
          .selectFrom('closes')
          .whereRef('closes.ownerId', '=', 'series.ownerId')
          .whereRef('closes.symbol', '=', 'series.symbol')
          .whereRef('closes.currency', '=', 'series.currency')
          .where('date', '<=', through)
          .orderBy('date', 'desc')
          .limit(1);
        return [
          newest.select('date').as('date'),
          newest.select('close').as('close'),
          newest.select('adjustedThrough').as('adjustedThrough'),
        ];
      })
      .execute(),
  );
  const stored = closes.filter((close): close is CloseRow => close.date !== null).map(quoteOf);
  const typed = (await typedQuotes(viewer, symbols)).filter(({ date }) => date <= through);
  return seriesOf([...stored, ...typed]).map((series) => series.at(-1)!);
}

/** Every source's quotes from `from` to `to`, and the newest before them, in no order. */
export async function quotesAround(viewer: Viewer, symbols: string[], from?: Day, to: Day = LAST_DAY) {
  const first = from ?? FIRST_DAY;
  const lists = [(await typedQuotes(viewer, symbols)).filter(({ date }) => date >= first && date <= to)];
  if (from) lists.push(await newestQuotes(viewer, symbols, addDays(from, -1)));

  const stored = await selectInBatches(symbols, (batch) =>
    seriesSeenBy(viewer).selectAll().where('symbol', 'in', batch).execute(),
  );
  for (const series of stored) {
    const closes = await viewer.db
      .selectFrom('closes')
      .select(['date', 'close', 'adjustedThrough'])
      .where((eb) => eb.and(series))
      .where('date', '>=', first)
      .where('date', '<=', to)
      .orderBy('date')
      .execute();
    lists.push(closes.map((close) => quoteOf(Object.assign(close, series))));
  }
  return lists.flat();
}

/** The symbols of all pairs that have a rate. */
export async function knownRateSymbols(viewer: Viewer): Promise<string[]> {
  const typed = viewer.db
    .selectFrom('records')
    .select('symbol')
    .where('userId', '=', viewer.userId)
    .where('kind', '=', 'typed-prices')
    .where('symbol', 'like', '___/___')
    .$castTo<{ symbol: string }>();
  const rows = await seriesSeenBy(viewer).select('symbol').where('symbol', 'like', '___/___').union(typed).execute();
  return rows.map(({ symbol }) => symbol);
}
