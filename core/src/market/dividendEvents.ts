import { compareText, groupBy } from '../collections';
import type { Day } from '../dates';
import type { TypedDividend } from '../records/marketEntries';
import { bySource, type PriceSource } from './prices';

export interface DividendEvent {
  symbol: string;
  exDate: Day;
  payDate?: Day;
  amountPerShare: number | string;
  currency: string;
  /** The day whose shares the amount is given in. */
  adjustedThrough: Day;
  source: PriceSource;
}

export function eventOfTyped({ id, ...typed }: TypedDividend): DividendEvent {
  return { ...typed, adjustedThrough: typed.exDate, source: 'typed' };
}

/** One event per symbol and ex-date, oldest first: the winning source's, with any pay date that another knows. */
export function mergeDividendEvents(events: Iterable<DividendEvent>): DividendEvent[] {
  return [...groupBy(events, ({ symbol, currency, exDate }) => `${symbol}@${currency}@${exDate}`).values()]
    .map((rivals) => {
      rivals.sort(bySource);
      return { ...rivals[0]!, payDate: rivals.find(({ payDate }) => payDate)?.payDate };
    })
    .sort((a, b) => compareText(a.exDate, b.exDate) || compareText(a.symbol, b.symbol));
}
