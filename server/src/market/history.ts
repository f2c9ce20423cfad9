import { byDate, bySource, RateBook, ratePairOf, rateSymbol, rateSymbolsFor, withinRange } from '@fire/core';
import type { Day, HistoryRow, Quote, RangeQuery, HistoryOfSymbol } from '@fire/core';
import { timeSharing } from '../timeSharing';
import { quotesFor, seriesOf } from './quotes';
import type { Viewer } from './viewer';

export interface HistoryQuery extends RangeQuery {
  symbol: string;
  currency?: string;
}

/** The pair's rate on each day that brings a new one: direct, inverted or crossed. */
async function rateSeries(base: string, quote: string, legs: Quote[]): Promise<Quote[]> {
  const pause = timeSharing();
  const rates = new RateBook(legs);
  const byDay = new Map<Day, Quote>();
  for (const day of [...new Set(legs.map(({ date }) => date))].sort()) {
    await pause();
    const rate = rates.rateOn(base, quote, day);
    if (!rate || byDay.has(rate.date)) continue;
    const { date } = rate;
    const { source } = rate.legs.toSorted(bySource)[0]!;
    const price = rate.rate.toNumber();
    byDay.set(date, { symbol: rateSymbol(base, quote), currency: quote, date, price, adjustedThrough: date, source });
  }
  return [...byDay.values()];
}

export async function readHistory(viewer: Viewer, query: HistoryQuery): Promise<HistoryRow[]> {
  const pair = ratePairOf(query.symbol);
  const symbols = pair ? rateSymbolsFor([pair.base, pair.quote]) : [query.symbol];
  // A crossed rate can rest on any day's leg, also one from before the range.
  const quotes = await quotesFor(viewer, symbols, pair ? { from: query.from, to: query.to, lead: true } : query);
  return (pair ? [await rateSeries(pair.base, pair.quote, quotes)] : seriesOf(quotes))
    .flatMap((series) => withinRange(series, query))
    .filter(({ currency }) => currency === (query.currency ?? currency))
    .sort(byDate)
    .map(({ date, price, currency, adjustedThrough, source }) => {
      return { date, close: Number(price), currency, adjustedThrough, source };
    });
}

export async function readHistories(viewer: Viewer, symbols: string[], range: RangeQuery): Promise<HistoryOfSymbol[]> {
  const pause = timeSharing();
  const histories: HistoryOfSymbol[] = [];
  for (const symbol of symbols) {
    await pause();
    const rows = await readHistory(viewer, { ...range, symbol });
    if (rows.length > 0) histories.push({ symbol, rows });
  }
  return histories;
}
