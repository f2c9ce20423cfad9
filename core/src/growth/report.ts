import { addDays, daysIn, firstDayOf, lastDayOf, lastThrough, monthOf, monthsIn, shiftMonth } from '../dates';
import type { Day, DayRange, Month } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Market } from '../valuation/portfolio';
import { estimateOn, type Estimate } from './estimate';
import type { GrowthPoint } from './point';
import { stepBetween, type GrowthStep } from './step';
import { summaryOf, type GrowthSummary } from './summary';

export const GROWTH_VIEWS = ['daily', 'monthly'] as const;
export type GrowthView = (typeof GROWTH_VIEWS)[number];

export const REPORT_DAYS = 90;
export const REPORT_MONTHS = 24;

export interface GrowthPeriod extends DayRange {
  view: GrowthView;
}

/** One day or month on the time axis. With no point it is a gap. */
export interface GrowthSlot {
  key: Day | Month;
  point?: GrowthPoint;
  /** From the point before it, however long ago that was. */
  step?: GrowthStep;
  /** The step starts earlier than the day or month before. */
  spansGap: boolean;
}

export interface GrowthReport {
  period: GrowthPeriod;
  slots: GrowthSlot[];
  summary?: GrowthSummary;
  estimate?: Estimate;
}

export function lastDays(today: Day, count = REPORT_DAYS): GrowthPeriod {
  return { view: 'daily', from: addDays(today, 1 - count), to: today };
}

/** The last 24 months, or back to the month of `reachBackTo` if that is earlier. */
export function lastMonths(today: Day, reachBackTo: Day = today): GrowthPeriod {
  const usual = shiftMonth(monthOf(today), 1 - REPORT_MONTHS);
  return { view: 'monthly', from: firstDayOf(reachBackTo < usual ? monthOf(reachBackTo) : usual), to: today };
}

export function slotKeyOf(view: GrowthView, day: Day): Day | Month {
  return view === 'daily' ? day : monthOf(day);
}

/** The period and the day or month before it, which its first step starts from. */
export function withLeadSlot(period: GrowthPeriod): GrowthPeriod {
  const dayBefore = addDays(period.from, -1);
  return { ...period, from: period.view === 'daily' ? dayBefore : firstDayOf(monthOf(dayBefore)) };
}

/** The day on which each slot ends. */
function closingDays({ view, from, to }: GrowthPeriod): Day[] {
  if (view === 'daily') return daysIn({ from, to });
  return monthsIn(monthOf(from), monthOf(to)).map((month) => (month === monthOf(to) ? to : lastDayOf(month)));
}

/** Each slot's last point, from points that are oldest first. */
function pointsBySlot({ view, to }: GrowthPeriod, points: readonly GrowthPoint[]) {
  return new Map(points.filter(({ date }) => date <= to).map((point) => [slotKeyOf(view, point.date), point]));
}

/** A point or a gap for each slot: the line without its steps. */
export function pointsOver(period: GrowthPeriod, recorded: readonly GrowthPoint[]): (GrowthPoint | undefined)[] {
  const points = pointsBySlot(period, recorded);
  return closingDays(period).map((day) => points.get(slotKeyOf(period.view, day)));
}

export interface GrowthInputs {
  ledger: Ledger;
  baseCurrency: string;
  /** Oldest first: those of the period, and the last one before it. */
  recorded: readonly GrowthPoint[];
  /** Given to estimate the slots that have no snapshot. */
  history?: Market;
}

export function growthReport(period: GrowthPeriod, inputs: GrowthInputs): GrowthReport {
  const { ledger, baseCurrency, recorded, history } = inputs;
  const keyOf = (day: Day) => slotKeyOf(period.view, day);
  const days = closingDays(withLeadSlot(period));
  const points = pointsBySlot(period, recorded);
  const unrecorded = days.filter((day) => !points.has(keyOf(day)));
  const estimate = history && estimateOn(ledger, history, baseCurrency, unrecorded);
  for (const point of estimate?.points ?? []) points.set(keyOf(point.date), point);

  let previous = points.get(keyOf(days[0]!)) ?? lastThrough(recorded, days[0]!);
  const slots = days.slice(1).map((day, index): GrowthSlot => {
    const point = points.get(keyOf(day));
    const step = point && previous && stepBetween(ledger, previous, point);
    previous = point ?? previous;
    return { key: keyOf(day), point, step, spansGap: !!step && keyOf(step.from.date) !== keyOf(days[index]!) };
  });
  return { period, slots, summary: summaryOf(slots.flatMap(({ step }) => step ?? [])), estimate };
}
