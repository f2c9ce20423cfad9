import { addDays, groupBy, quoteOfTyped, winningQuotes, type Day, type Quote, type RangeQuery } from '@fire/core';
import { sql } from 'kysely';
import { selectInBatches } from '../db/batches';
import { compiledOnce } from '../db/compiledOnce';
import { FIRST_DAY, LAST_DAY, type CloseRow, type Database, type Series } from '../db/schema';
import { readRecords } from '../records/read';
import type { Close } from './store';
import { ownersSeenBy, sourceOf, type Viewer } from './viewer';

/** Written into the SQL as it is, which lets the index of rates serve it. */
const RATE_PATTERN = '___/___';

function quoteOf({ date, close, adjustedThrough }: Close, { ownerId, symbol, currency }: Series): Quote {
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
  db.selectFrom('series').where('series.ownerId', 'in', ownersSeenBy(userId)).selectAll('series');

const seriesNamed = (db: Database, userId: string, symbols: string[]) =>
  seriesSeenBy(db, userId).where('series.symbol', 'in', symbols);

const storedSeries = compiledOnce(seriesNamed);

/** By index lookups, however long a series is. A series that starts after `through` gives a row of nulls. */
const withNewestClose = (series: ReturnType<typeof seriesNamed>, through: Day) =>
  series.select((eb) => {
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
  });

const newestCloses = compiledOnce((db, userId: string, symbols: string[], through: Day) =>
  withNewestClose(seriesNamed(db, userId, symbols), through),
);

const newestRateCloses = compiledOnce((db, userId: string, through: Day) =>
  withNewestClose(seriesSeenBy(db, userId).where('series.symbol', 'like', sql.lit(RATE_PATTERN)), through),
);

const closesBetween = (onlyMonthEnds: boolean) =>
  compiledOnce((db, ownerId: string, symbol: string, currency: string, from: Day, to: Day) => {
    const series = db
      .selectFrom('closes')
      .where('ownerId', '=', ownerId)
      .where('symbol', '=', symbol)
      .where('currency', '=', currency);
    const inRange = series.where('date', '>=', from).where('date', '<=', to);
    const monthEnds = inRange.select(sql<string>`max(date)`.as('date')).groupBy(sql`substr(date, 1, 7)`);
    return (onlyMonthEnds ? series.where('date', 'in', monthEnds) : inRange)
      .select(['date', 'close', 'adjustedThrough'])
      .orderBy('date');
  });

const [dailyCloses, monthEndCloses] = [closesBetween(false), closesBetween(true)];

const typedRateSymbols = compiledOnce((db, userId: string) =>
  db
    .selectFrom('records')
    .select('symbol')
    .distinct()
    .where('userId', '=', userId)
    .where('kind', '=', 'typed-prices')
    .where('symbol', 'like', sql.lit(RATE_PATTERN))
    .$castTo<{ symbol: string }>(),
);

function newestOf(closes: Awaited<ReturnType<typeof newestCloses>>, typed: Quote[], through: Day): Quote[] {
  const stored = closes.filter((close): close is CloseRow => close.date !== null).map((row) => quoteOf(row, row));
  return seriesOf([...stored, ...typed.filter(({ date }) => date <= through)]).map((series) => series.at(-1)!);
}

/** The newest quote of each symbol and currency. */
export async function newestQuotes(viewer: Viewer, symbols: string[], through: Day): Promise<Quote[]> {
  const closes = await selectInBatches(symbols, (batch) => newestCloses(viewer.db, viewer.userId, batch, through));
  return newestOf(closes, await typedQuotes(viewer, symbols), through);
}

/** The newest quote of each pair that has a rate. */
export async function newestRates(viewer: Viewer, through: Day): Promise<Quote[]> {
  const { db, userId } = viewer;
  const typedPairs = viewer.typed ? (await typedRateSymbols(db, userId)).map(({ symbol }) => symbol) : [];
  return newestOf(await newestRateCloses(db, userId, through), await typedQuotes(viewer, typedPairs), through);
}

/** In no order, each source's quotes that the range can keep. Which of them wins is still open. */
export async function quotesFor(viewer: Viewer, symbols: string[], range: RangeQuery): Promise<Quote[]> {
  const { db, userId } = viewer;
  const { from = FIRST_DAY, to = LAST_DAY } = range;
  const lists = [(await typedQuotes(viewer, symbols)).filter(({ date }) => date >= from && date <= to)];
  if (range.lead && range.from) lists.push(await newestQuotes(viewer, symbols, addDays(from, -1)));
  for (const series of await selectInBatches(symbols, (batch) => storedSeries(db, userId, batch))) {
    const { ownerId, symbol, currency } = series;
    const closes = await (range.lastOf ? monthEndCloses : dailyCloses)(db, ownerId, symbol, currency, from, to);
    lists.push(closes.map((close) => quoteOf(close, series)));
  }
  return lists.flat();
}
