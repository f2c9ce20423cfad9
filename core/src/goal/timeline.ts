import { monthOf, monthsBetween, shiftMonth, yearOf, type Day, type Month } from '../dates';
import { finishLine, MAX_GOAL_MONTHS, monthlyGrowth, MONTHS_PER_YEAR, monthsToGoal } from './recurrence';
import { projectValues, type GoalPlan, type Wait } from './recurrence';

/** From 0 to 100, rounded down to a tenth so that 100 means reached. */
export function goalProgressPct({ current, target }: GoalPlan): number {
  if (current >= target) return 100;
  return Math.min(99.9, Math.max(0, Math.floor((current / target) * 1000 + 1e-9) / 10));
}

export function monthAfter(today: Day, months: number): Month {
  return shiftMonth(monthOf(today), months);
}

export interface Milestone {
  pct: number;
  amount: number;
  months: Wait;
}

export function milestonesOf(plan: GoalPlan): Milestone[] {
  return [25, 50, 75, 100].map((pct) => {
    const amount = plan.target * (pct / 100);
    return { pct, amount, months: monthsToGoal({ ...plan, target: amount }) };
  });
}

export type CoastPoint =
  /** `amount` is the least that does it in that month. */
  | { kind: 'found'; months: number; amount: number }
  /** Without growth there is nothing to coast on. */
  | { kind: 'noGrowth' }
  /** Even investing until then does not reach the target. */
  | { kind: 'yearTooSoon' };

/** The first month from which growth alone reaches the target by December of `year`. */
export function coastPointOf(plan: GoalPlan, today: Day, year: number): CoastPoint {
  const growth = monthlyGrowth(plan);
  if (growth <= 1) return { kind: 'noGrowth' };
  const horizon = Math.min(MAX_GOAL_MONTHS, Math.max(0, monthsBetween(today, `${year}-12`)));
  const values = projectValues(plan, horizon);
  const line = finishLine(plan, horizon);
  const months = values.findIndex((value, month) => value * growth ** (horizon - month) >= line);
  return months < 0
    ? { kind: 'yearTooSoon' }
    : { kind: 'found', months, amount: plan.target / growth ** (horizon - months) };
}

const USUAL_COAST_YEARS = 10;

/**
 * The picked year, or else ten years after the goal's, and the years to choose from. Those before the goal's leave no
 * time to coast, and are not offered.
 */
export function coastYearsOf(plan: GoalPlan, today: Day, picked?: number): { years: number[]; year: number } {
  const ahead = Array.from({ length: MAX_GOAL_MONTHS / MONTHS_PER_YEAR }, (_, index) => yearOf(today) + index);
  const goalYear = yearOf(monthAfter(today, monthsToGoal(plan) ?? MAX_GOAL_MONTHS));
  const usual = Math.min(goalYear + USUAL_COAST_YEARS, ahead[ahead.length - 1]!);
  const year = picked !== undefined && ahead.includes(picked) ? picked : usual;
  return { years: ahead.filter((other) => other >= goalYear || other === year), year };
}

export interface ProjectedPoint {
  month: number;
  value: number;
  /** Today's assets and the contributions since. */
  putIn: number;
  growth: number;
}

/** The projection at the given months, which must rise. */
export function projectionAt(plan: GoalPlan, months: readonly number[]): ProjectedPoint[] {
  const values = projectValues(plan, months[months.length - 1] ?? 0);
  return months.map((month) => {
    const putIn = plan.current + plan.monthly * month;
    return { month, value: values[month]!, putIn, growth: values[month]! - putIn };
  });
}

const CHART_YEARS = { reached: 5, unreachable: 30, least: 2, mostAfter: 4 };

/** Whole years that show the goal with room after it. */
export function chartHorizonOf(wait: Wait): number {
  if (wait === undefined) return CHART_YEARS.unreachable * MONTHS_PER_YEAR;
  if (wait === 0) return CHART_YEARS.reached * MONTHS_PER_YEAR;
  const room = Math.min(wait / 5, CHART_YEARS.mostAfter * MONTHS_PER_YEAR);
  const years = Math.max(CHART_YEARS.least, Math.ceil((wait + room) / MONTHS_PER_YEAR));
  return Math.min(MAX_GOAL_MONTHS, years * MONTHS_PER_YEAR);
}

/** From 0 to a horizon of whole years, in a step that divides a year and keeps the points few. */
export function chartMonthsOf(horizon: number, mostPoints = 72): number[] {
  const step = [1, 2, 3, 6].find((months) => horizon / months <= mostPoints) ?? MONTHS_PER_YEAR;
  return Array.from({ length: Math.floor(horizon / step) + 1 }, (_, index) => index * step);
}

const PATH_POINTS = 36;

/** The projection until it meets the target, or else until the horizon. */
export function pathToGoal(plan: GoalPlan, horizon: number): { month: number; value: number }[] {
  const end = monthsToGoal(plan, horizon) ?? horizon;
  return projectionAt(plan, [...chartMonthsOf(horizon, PATH_POINTS).filter((month) => month < end), end]);
}
