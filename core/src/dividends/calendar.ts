import { byDate, compareText, groupBy } from '../collections';
import { addMonths, firstDayOf, lastDayOf, shiftMonth, type Day, type DayRange, type Month } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { DividendEvent } from '../market/dividendEvents';
import { dividendPayersIn, expectedDividendsOf, type DividendPayer, type ExpectedDividend } from './expected';

export const DIVIDEND_DATE_KINDS = ['exDate', 'payDate'] as const;
export type DividendDateKind = (typeof DIVIDEND_DATE_KINDS)[number];

/** A dividend on one of its two dates. */
export interface DatedDividend extends ExpectedDividend {
  date: Day;
  kind: DividendDateKind;
}

export interface DividendMonth {
  /** Oldest first. */
  days: ReadonlyMap<Day, readonly DatedDividend[]>;
  /** Each dividend once, on the first of its dates in the month. */
  dividends: DatedDividend[];
  /** Held in the month, with no dividend known in it or in the months on either side. */
  withoutData: DividendPayer[];
}

const UPCOMING_COUNT = 3;
const UPCOMING_MONTHS = 12;
/** Shares sold this long ago may still be waiting for a payment. */
const LONGEST_WAIT_MONTHS = 12;

const monthRange = (first: Month, last: Month): DayRange => ({ from: firstDayOf(first), to: lastDayOf(last) });

/** The shown month and one on either side. */
export function dividendRangeAround(month: Month): DayRange {
  return monthRange(shiftMonth(month, -1), shiftMonth(month, 1));
}

export function upcomingDividendRange(today: Day): DayRange {
  return { from: today, to: addMonths(today, UPCOMING_MONTHS) };
}

/** The symbols whose dividends may go ex or be paid to the user in the range. */
export function dividendSymbolsFor(ledger: Ledger, { from, to }: DayRange): string[] {
  return dividendPayersIn(ledger, { from: addMonths(from, -LONGEST_WAIT_MONTHS), to }).map(({ symbol }) => symbol);
}

function datesWithin(event: DividendEvent, { from, to }: DayRange): Pick<DatedDividend, 'date' | 'kind'>[] {
  return DIVIDEND_DATE_KINDS.flatMap((kind) => {
    const date = event[kind];
    return date && date >= from && date <= to ? [{ date, kind }] : [];
  });
}

const eventsWithin = (events: readonly DividendEvent[], range: DayRange) =>
  events.filter((event) => datesWithin(event, range).length > 0);

const inCalendarOrder = (a: DatedDividend, b: DatedDividend) =>
  byDate(a, b) || compareText(a.event.symbol, b.event.symbol);

/** `events` are merged ones, covering at least `dividendRangeAround(month)`. */
export function dividendMonthOf(ledger: Ledger, events: readonly DividendEvent[], month: Month): DividendMonth {
  const shown = monthRange(month, month);
  const nearby = eventsWithin(events, dividendRangeAround(month));
  const datesOfEach = expectedDividendsOf(ledger, nearby).map((dividend) =>
    datesWithin(dividend.event, shown).map((when) => ({ ...dividend, ...when })),
  );
  const known = groupBy(nearby, ({ symbol }) => symbol);
  return {
    days: groupBy(datesOfEach.flat().sort(inCalendarOrder), ({ date }) => date),
    dividends: datesOfEach.flatMap((dates) => dates.slice(0, 1)).sort(inCalendarOrder),
    withoutData: dividendPayersIn(ledger, shown).filter(
      ({ symbol, currency }) => !known.get(symbol)?.some((event) => event.currency === currency),
    ),
  };
}

/** The next three that the user has shares for, each once: on its ex-date, or on its pay date once it has gone ex. */
export function upcomingDividendsOf(ledger: Ledger, events: readonly DividendEvent[], today: Day): DatedDividend[] {
  const range = upcomingDividendRange(today);
  return expectedDividendsOf(ledger, eventsWithin(events, range))
    .filter(({ shares }) => shares.gt(0))
    .map((dividend) => ({ ...dividend, ...datesWithin(dividend.event, range)[0]! }))
    .sort(inCalendarOrder)
    .slice(0, UPCOMING_COUNT);
}
