import { addDays, groupBy, quoteOfTyped, winningQuotes, type Day, type Quote } from '@fire/core';
import { sql } from 'kysely';
import { selectInBatches } from '../db/batches';
import { compiledOnce } from '../db/compiledOnce';
import type { CloseRow, Database } from '../db/schema';
import { readRecords } from '../records/read';
import { ownersSeenBy, sourceOf, type Viewer } from './viewer';

export const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';

/** Written into the SQL as it is, which lets the index of rates serve it. */
const RATE_PATTERN = '___/___';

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

const seriesSeenBy = (db: Database, userId: string) =>
  db.selectFrom('series').where('series.ownerId', 'in', ownersSeenBy(userId));

const seriesNamed = (db: Database, userId: string, symbols: string[]) =>
  seriesSeenBy(db, userId).where('series.symbol', 'in', symbols).selectAll('series');

const storedSeries = compiledOnce(seriesNamed);

/** By index lookups, however long a series is. A series that starts after `through` gives a row of nulls. */
const newestCloses = compiledOnce((db, userId: string, symbols: string[], through: Day) =>
  seriesNamed(db, userId, symbols).select((eb) => {
    const newest = eb
      .selectFrom('closes')
      .whereRef('closes.ownerId', '=', 'series.ownerId')
      .whereRef('closes.symbol', '=', 'series.symbol')
      .whereRef('closes.currency', '=', 'series.currency')
      .where('date', '<=', through)
      .orderBy('date', 'desc')
      .limit(sql.lit(1));
    return [
      newest.select('date').as('date'),
      newest.select('close').as('close'),
      newest.select('adjustedThrough').as('adjustedThrough'),
    ];
  }),
);

const closesBetween = compiledOnce((db, ownerId: string, symbol: string, currency: string, from: Day, to: Day) =>
  db
    .selectFrom('closes')
    .select(['date', 'close', 'adjustedThrough'])
    .where('ownerId', '=', ownerId)
    .where('symbol', '=', symbol)
    .where('currency', '=', currency)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date'),
);

const rateSymbols = compiledOnce((db, userId: string) => {
  const typed = db
    .selectFrom('records')
    .select('symbol')
    .where('userId', '=', userId)
    .where('kind', '=', 'typed-prices')
    .where('symbol', 'like', sql.lit(RATE_PATTERN))
    .$castTo<{ symbol: string }>();
  return seriesSeenBy(db, userId).select('symbol').where('symbol', 'like', sql.lit(RATE_PATTERN)).union(typed);
});

/** The newest quote of each symbol and currency. */
export async function newestQuotes(viewer: Viewer, symbols: string[], through: Day): Promise<Quote[]> {
  const closes = await selectInBatches(symbols, (batch) => newestCloses(viewer.db, viewer.userId, batch, through));
  const stored = closes.filter((close): close is CloseRow => close.date !== null).map(quoteOf);
  const typed = (await typedQuotes(viewer, symbols)).filter(({ date }) => date <= through);
  return seriesOf([...stored, ...typed]).map((series) => series.at(-1)!);
}

/** Every source's quotes from `from` to `to`, and the newest before them, in no order. */
export async function quotesAround(viewer: Viewer, symbols: string[], from?: Day, to: Day = LAST_DAY) {
  const { db, userId } = viewer;
  const first = from ?? FIRST_DAY;
  const lists = from ? [await newestQuotes(viewer, symbols, addDays(from, -1))] : [];
  lists.push((await typedQuotes(viewer, symbols)).filter(({ date }) => date >= first && date <= to));
  for (const series of await selectInBatches(symbols, (batch) => storedSeries(db, userId, batch))) {
    const closes = await closesBetween(db, series.ownerId, series.symbol, series.currency, first, to);
    lists.push(closes.map((close) => quoteOf(Object.assign(close, series))));
  }
  return lists.flat();
}

/** The symbols of all pairs that have a rate. */
export async function knownRateSymbols({ db, userId }: Viewer): Promise<string[]> {
  return (await rateSymbols(db, userId)).map(({ symbol }) => symbol);
}
