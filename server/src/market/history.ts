import { byDate, bySource, monthOf, RateBook, ratePairOf, rateSymbol, rateSymbolsFor } from '@fire/core';
import type { Day, HistoryRow, Quote, RangeQuery } from '@fire/core';
import { FIRST_DAY } from '../db/schema';
import { timeSharing } from '../timeSharing';
import { quotesAround, quotesWithin, seriesOf } from './quotes';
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

function narrowed(series: readonly Quote[], { from = FIRST_DAY, lastOf, lead }: RangeQuery): Quote[] {
  const before = series.filter(({ date }) => date < from);
  const within = series.slice(before.length);
  const endsMonth = ({ date }: Quote, index: number) => !within[index + 1]?.date.startsWith(monthOf(date));
  return [...(lead ? before.slice(-1) : []), ...(lastOf ? within.filter(endsMonth) : within)];
}

export async function readHistory(viewer: Viewer, query: HistoryQuery): Promise<HistoryRow[]> {
  const pair = ratePairOf(query.symbol);
  const symbols = pair ? rateSymbolsFor([pair.base, pair.quote]) : [query.symbol];
  // A crossed rate can rest on a leg from before the range.
  const quotes = await (pair || query.lead ? quotesAround : quotesWithin)(viewer, symbols, query.from, query.to);
  return (pair ? [await rateSeries(pair.base, pair.quote, quotes)] : seriesOf(quotes))
    .flatMap((series) => narrowed(series, query))
    .filter(({ currency }) => currency === (query.currency ?? currency))
    .sort(byDate)
    .map(({ date, price, currency, adjustedThrough, source }) => {
      return { date, close: Number(price), currency, adjustedThrough, source };
    });
}
