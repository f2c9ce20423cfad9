/** What a projection needs. Amounts are floats in any one currency. */
export interface GoalPlan {
  target: number;
  current: number;
  monthly: number;
  returnPct: number;
  inflationPct: number;
}

/** Months from today: 0 where it is already so, undefined where it does not happen within `MAX_GOAL_MONTHS`. */
export type Wait = number | undefined;

export const MONTHS_PER_YEAR = 12;
export const MAX_GOAL_MONTHS = 100 * MONTHS_PER_YEAR;

const yearlyGrowth = ({ returnPct, inflationPct }: GoalPlan) => (100 + returnPct) / (100 + inflationPct);

/** The yearly return after inflation. */
export function realReturnPct(plan: GoalPlan): number {
  return (yearlyGrowth(plan) - 1) * 100;
}

/** 1 + the monthly rate. */
export function monthlyGrowth(plan: GoalPlan): number {
  return yearlyGrowth(plan) ** (1 / MONTHS_PER_YEAR);
}

/** The recurrence behind every projection: a month's growth, then that month's contribution. */
export function nextValue(value: number, growth: number, monthly: number): number {
  return value * growth + monthly;
}

/**
 * The least value that counts as the target after so many steps. It forgives the rounding that floats can gather in
 * those steps and no more, so one won short of ten trillion is still short.
 */
export function finishLine({ target }: GoalPlan, months: number): number {
  return target * (1 - 4 * Number.EPSILON * months);
}

/** Today's value, then each month's end. */
export function projectValues(plan: GoalPlan, months: number): number[] {
  const growth = monthlyGrowth(plan);
  const values = [plan.current];
  for (let month = 0; month < months; month++) values.push(nextValue(values[month]!, growth, plan.monthly));
  return values;
}

export function valueAfter(plan: GoalPlan, months: number): number {
  return projectValues(plan, months)[months]!;
}

export function monthsToGoal(plan: GoalPlan, within = MAX_GOAL_MONTHS): Wait {
  if (plan.current >= plan.target) return 0;
  const growth = monthlyGrowth(plan);
  let value = plan.current;
  for (let month = 1; month <= within; month++) {
    const next = nextValue(value, growth, plan.monthly);
    if (hasArrived(value, next, finishLine(plan, month))) return month;
    value = next;
  }
  return undefined;
}

/** Only a rise can arrive: a value that stands still just short of the target never does. */
export function hasArrived(before: number, after: number, line: number): boolean {
  return after >= line && after > before;
}
