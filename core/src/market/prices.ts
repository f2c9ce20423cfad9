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
  return daysBetween(date, today) > STALE_AFTER_DAYS;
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

/** Quotes from any mix of sources, looked up by symbol, currency and day. */
export class PriceBook {
  private readonly bySymbol = new Map<string, Map<string, readonly Quote[]>>();

  constructor(quotes: Iterable<Quote> = []) {
    const lists = new Map<string, Quote[]>();
    for (const quote of quotes) {
      const list = lists.get(quote.symbol);
      if (list) list.push(quote);
      else lists.set(quote.symbol, [quote]);
    }
    for (const [symbol, list] of lists) {
      const byCurrency = new Map<string, readonly Quote[]>();
      for (const { currency } of list) {
        if (byCurrency.has(currency)) continue;
        byCurrency.set(currency, winningQuotes(list.filter((quote) => quote.currency === currency)));
      }
      this.bySymbol.set(symbol, byCurrency);
    }
  }

  /** Oldest first. A price in another currency is never among them. */
  series(symbol: string, currency: string): readonly Quote[] {
    return this.bySymbol.get(symbol)?.get(currency) ?? [];
  }

  /** The newest quote on or before `day`. */
  quoteOn(symbol: string, currency: string, day: Day): Quote | undefined {
    return lastThrough(this.series(symbol, currency), day);
  }
}
