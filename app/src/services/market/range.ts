import { eventOfTyped, groupBy, mergeDividendEvents, quoteOfTyped, winningQuotes, withinRange } from '@fire/core';
import type { Day, DayRange, DividendEvent, Quote, RangeQuery, RecordSet } from '@fire/core';

export function historyWithTyped(
  fetched: readonly Quote[],
  typed: RecordSet['typed-prices'],
  symbols: readonly string[],
  range: RangeQuery,
): readonly Quote[] {
  const own = [...typed.values()].filter(({ symbol }) => symbols.includes(symbol)).map(quoteOfTyped);
  if (own.length === 0) return fetched;
  const series = groupBy([...fetched, ...own], ({ symbol, currency }) => `${symbol}@${currency}`);
  return [...series.values()].flatMap((quotes) => withinRange(winningQuotes(quotes), range));
}

export function dividendsWithTyped(
  fetched: readonly DividendEvent[],
  typed: RecordSet['typed-dividends'],
  symbols: readonly string[],
  { from, to }: DayRange,
): DividendEvent[] {
  const isInside = (day?: Day) => day !== undefined && day >= from && day <= to;
  return mergeDividendEvents([...fetched, ...[...typed.values()].map(eventOfTyped)]).filter(
    ({ symbol, exDate, payDate }) => symbols.includes(symbol) && (isInside(exDate) || isInside(payDate)),
  );
}
