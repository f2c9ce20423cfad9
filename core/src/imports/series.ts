import { compareText } from '../collections';
import { daysBetween, type Day } from '../dates';
import { problem, type Problem } from '../problems';
import type { Question } from './questions';
import type { SeriesSummary } from './reports';

/** One symbol's closes or dividends from one file, oldest first. Lists rather than objects: there can be millions. */
export interface Series extends Pick<SeriesSummary, 'kind' | 'symbol' | 'currency'> {
  dates: Day[];
  values: number[];
  payDates?: (Day | undefined)[];
}

/** A series while it is being read, in the file's order. */
export interface RawSeries extends Omit<Series, 'currency'> {
  currency?: string;
  rows: number[];
  /** Indexes of the days on which nothing traded. */
  idle: Set<number>;
  hasVolume: boolean;
  hasDollarSign?: boolean;
}

const FEWEST_GAPS = 3;
const SHARE_OF_GAPS = 0.8;
const DISAGREEMENT_PERCENT = 1;

/** Sorted, with one value a day and without holiday fillers. `clash` hears of a day that has two different values. */
export function tidiedSeries(raw: RawSeries, tradesDaily: boolean, clash: (row: number, cause: Problem) => void) {
  const { kind, symbol, dates, values, payDates } = raw;
  // Funds and rates never have a volume, and a coin has no holidays.
  const fillers = raw.hasVolume && !tradesDaily ? raw.idle : new Set<number>();
  const kept = [...dates.keys()]
    .filter((index) => !fillers.has(index))
    .sort((a, b) => compareText(dates[a]!, dates[b]!))
    .filter((index, place, sorted) => {
      const previous = sorted[place - 1];
      if (previous === undefined || dates[previous] !== dates[index]) return true;
      if (values[previous] !== values[index]) {
        clash(raw.rows[index]!, problem('twoValuesOnOneDay', { symbol, date: dates[index]! }));
      }
      return false;
    });
  const pick = <T>(list: T[]) => kept.map((index) => list[index]!);
  return { kind, symbol, dates: pick(dates), values: pick(values), payDates: payDates && pick(payDates) };
}

/** Weekly and monthly files date a close by the start of its period, so every value would land on a wrong day. */
export function frequencyFault({ kind, symbol, dates }: Omit<Series, 'currency'>): Problem | undefined {
  const gapCount = dates.length - 1;
  if (kind !== 'closes' || gapCount < FEWEST_GAPS || daysBetween(dates[0]!, dates[gapCount]!) < gapCount * 4)
    return undefined;
  const gaps = dates.slice(1).map((date, index) => daysBetween(dates[index]!, date));
  // The last row of such a download is the period in progress.
  const mostlyWithin = (least: number, most: number) =>
    gaps.filter((gap) => gap >= least && gap <= most).length >= Math.max(FEWEST_GAPS, (gapCount - 1) * SHARE_OF_GAPS);
  if (mostlyWithin(5, 9)) return problem('notDailyWeekly', { symbol });
  return mostlyWithin(26, 35) ? problem('notDailyMonthly', { symbol }) : undefined;
}

/** Where the file's closes differ from the stored ones by a median of over 1%, the question whether to replace them. */
export function disagreementOf(
  { symbol, dates, values }: Series,
  stored: ReadonlyMap<Day, number>,
): Question | undefined {
  const gaps = dates
    .flatMap((date, index) => {
      const close = stored.get(date);
      return close ? (Math.abs(values[index]! - close) / close) * 100 : [];
    })
    .sort((a, b) => a - b);
  if (gaps.length === 0) return undefined;
  const median = Number(((gaps[(gaps.length - 1) >> 1]! + gaps[gaps.length >> 1]!) / 2).toFixed(6));
  if (median <= DISAGREEMENT_PERCENT) return undefined;
  const cause = problem('closesDisagree', { symbol, percent: Number(median.toFixed(2)), count: gaps.length });
  return { option: 'replace', problem: cause, choices: [{ value: 'true' }] };
}

export function summaryOf({ kind, symbol, currency, dates }: Series): SeriesSummary {
  return { kind, symbol, currency, count: dates.length, from: dates[0]!, to: dates[dates.length - 1]! };
}
