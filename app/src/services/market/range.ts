import { eventOfTyped, groupBy, mergeDividendEvents, monthOf, quoteOfTyped, winningQuotes } from '@fire/core';
import type { Day, DayRange, DividendEvent, Quote, RangeQuery, RecordSet } from '@fire/core';

/** What the server would answer for `range`, from rows that the device holds, oldest first. */
export function withinRange<T extends { date: Day }>(
  rows: readonly T[],
  { from = '', to, lastOf, lead }: RangeQuery,
): T[] {
  const through = rows.filter(({ date }) => to === undefined || date <= to);
  const inside = through.filter(({ date }) => date >= from);
  const before = lead ? through.slice(0, through.length - inside.length).slice(-1) : [];
  const endsMonth = ({ date }: T, index: number) => monthOf(date) !== monthOf(inside[index + 1]?.date ?? '');
  return [...before, ...(lastOf ? inside.filter(endsMonth) : inside)];
}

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
