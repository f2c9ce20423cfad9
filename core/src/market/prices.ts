import { byDate } from '../collections';
import { daysBetween, lastThrough, type Day } from '../dates';
import { perShareOn, type SplitHistory } from '../ledger/splits';
import type { Dec } from '../money';
import type { TypedPrice } from '../records/marketEntries';

/** In the order in which they win on one date: typed, the user's files, the operator's files. */
export const PRICE_SOURCES = ['typed', 'imported', 'server'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

/** A close, or under a symbol such as `USD/KRW`, a rate. */
export interface Quote {
  symbol: string;
  currency: string;
  date: Day;
  price: number | string;
  /** The day whose shares the price is given in. */
  adjustedThrough: Day;
  source: PriceSource;
}

export const STALE_AFTER_DAYS = 7;

export function isStale(date: Day, today: Day): boolean {
  return date !== today && daysBetween(date, today) > STALE_AFTER_DAYS;
}

export function quoteOfTyped({ symbol, currency, date, price }: TypedPrice): Quote {
  return { symbol, currency, date, price, adjustedThrough: date, source: 'typed' };
}

/** The quote's price in the shares of `day`. */
export function priceOn(day: Day, quote: Quote, splits?: SplitHistory): Dec {
  return perShareOn(day, quote.price, quote.adjustedThrough, splits);
}

export function bySource(a: { source: PriceSource }, b: { source: PriceSource }): number {
  return PRICE_SOURCES.indexOf(a.source) - PRICE_SOURCES.indexOf(b.source);
}

/** Oldest first, with the one quote that wins on each date. */
export function winningQuotes<T extends Pick<Quote, 'date' | 'source'>>(quotes: readonly T[]): readonly T[] {
  if (quotes.every((quote, index) => index === 0 || quotes[index - 1]!.date < quote.date)) return quotes;
  return [...quotes]
    .sort((a, b) => byDate(a, b) || bySource(a, b))
    .filter((quote, index, sorted) => quote.date !== sorted[index - 1]?.date);
}

const seriesKey = (symbol: string, currency: string) => currency + symbol;

function endOfRun(quotes: readonly Quote[], start: number): number {
  const { symbol, currency } = quotes[start]!;
  let end = start + 1;
  for (let before = quotes[start]!; end < quotes.length; before = quotes[end++]!) {
    const quote = quotes[end]!;
    if (quote.symbol !== symbol || quote.currency !== currency || quote.date <= before.date) break;
  }
  return end;
}

/** Quotes from any mix of sources, looked up by symbol, currency and day. */
export class PriceBook {
  private readonly bySeries = new Map<string, Quote[]>();

  constructor(quotes: readonly Quote[] = []) {
    const unsettled = new Set<string>();
    // Histories arrive as long runs of one symbol in date order, which are taken whole.
    for (let start = 0, end = 0; start < quotes.length; start = end) {
      end = endOfRun(quotes, start);
      const key = seriesKey(quotes[start]!.symbol, quotes[start]!.currency);
      const known = this.bySeries.get(key);
      if (!known) this.bySeries.set(key, quotes.slice(start, end));
      else {
        for (let index = start; index < end; index++) known.push(quotes[index]!);
        unsettled.add(key);
      }
    }
    for (const key of unsettled) this.bySeries.set(key, [...winningQuotes(this.bySeries.get(key)!)]);
  }

  /** Oldest first. A price in another currency is never among them. */
  series(symbol: string, currency: string): readonly Quote[] {
    return this.bySeries.get(seriesKey(symbol, currency)) ?? [];
  }

  /** The newest quote on or before `day`. */
  quoteOn(symbol: string, currency: string, day: Day): Quote | undefined {
    return lastThrough(this.series(symbol, currency), day);
  }
}
