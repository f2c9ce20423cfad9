import { LIMITS } from '../limits';
import { coinOf, currencyPlaces, dec, roundDown, type Dec, type Numeric } from '../money';
import { RETURN_PCT_RANGE } from '../records/goal';
import { roundStep } from '../steps';
import { MONTHS_PER_YEAR, monthsToGoal, valueAfter, type GoalPlan, type Wait } from './recurrence';

export type DateShift =
  { kind: 'sooner' | 'later'; months: number } | { kind: 'same' | 'nowReachable' | 'nowUnreachable' };

export function dateShiftOf(before: Wait, after: Wait): DateShift {
  if (before === after) return { kind: 'same' };
  if (before === undefined) return { kind: 'nowReachable' };
  if (after === undefined) return { kind: 'nowUnreachable' };
  return { kind: after < before ? 'sooner' : 'later', months: Math.abs(after - before) };
}

const reachesWithin = (plan: GoalPlan, months: number) => monthsToGoal(plan, months) !== undefined;

/** The least monthly amount, in whole coins, that reaches the target in time. Undefined past what a goal can hold. */
export function monthlyNeeded(plan: GoalPlan, months: number, currency: string): number | undefined {
  const withoutSaving = { ...plan, monthly: 0 };
  if (reachesWithin(withoutSaving, months)) return 0;
  if (months < 1) return undefined;
  // The recurrence is linear: what today's assets become, and so much for each unit added a month.
  const perUnit = valueAfter({ ...plan, current: 0, monthly: 1 }, months);
  const exact = (plan.target - valueAfter(withoutSaving, months)) / perUnit;
  const coins = 10 ** currencyPlaces(currency);
  const needed = [0, 1, 2]
    .map((extra) => (Math.floor(exact * coins) + extra) / coins)
    .find((monthly) => reachesWithin({ ...plan, monthly }, months));
  return needed !== undefined && needed <= LIMITS.amount ? needed : undefined;
}

/** The least return, to a tenth of a percent and no lower than the plan's, that reaches the target in time. */
function returnNeeded(plan: GoalPlan, months: number): number | undefined {
  for (let tenths = Math.ceil(plan.returnPct * 10); tenths <= RETURN_PCT_RANGE.max * 10; tenths++) {
    if (reachesWithin({ ...plan, returnPct: tenths / 10 }, months)) return tenths / 10;
  }
  return undefined;
}

export const REMEDY_YEARS = 30;

/** Changes of which any one reaches the goal within `REMEDY_YEARS`. */
export interface Remedies {
  monthly?: number;
  returnPct?: number;
  target?: number;
}

export function remediesOf(plan: GoalPlan, currency: string): Remedies {
  const months = REMEDY_YEARS * MONTHS_PER_YEAR;
  const target = roundDown(dec(valueAfter(plan, months)), currencyPlaces(currency)).toNumber();
  return {
    monthly: monthlyNeeded(plan, months, currency),
    returnPct: returnNeeded(plan, months),
    target: target >= 1 && target > plan.current ? target : undefined,
  };
}

export interface SliderScale {
  min: number;
  max: number;
  step: number;
}

const SLIDER_STEPS = 80;

/** From nothing to twice the saved amount or more, in round steps. With nothing saved, the target sets the scale. */
export function monthlyScaleOf(plan: GoalPlan, currency: string, reaching = 0): SliderScale {
  const usual = plan.monthly > 0 ? plan.monthly : plan.target / (REMEDY_YEARS * MONTHS_PER_YEAR);
  const rough = Math.max(coinOf(currency), Math.max(usual * 2, reaching) / SLIDER_STEPS);
  const step = roundStep(rough);
  return { min: 0, max: Math.min(LIMITS.amount, step * SLIDER_STEPS), step };
}

/** The returns that people plan with, widened to hold any that are given. */
export function returnScaleOf(...reaching: number[]): SliderScale {
  return { min: Math.floor(Math.min(0, ...reaching)), max: Math.ceil(Math.max(15, ...reaching)), step: 0.5 };
}

export const USUAL_WITHDRAWAL_PCT = 4;

/** What the assets pay each month at the usual withdrawal rate. */
export function spendingFor(assets: Numeric): Dec {
  return dec(assets)
    .times(USUAL_WITHDRAWAL_PCT)
    .div(100 * MONTHS_PER_YEAR);
}

/** The assets from which a year's spending is the given share. */
export function targetForSpending(monthlySpending: Numeric, withdrawalPct: Numeric): Dec {
  return dec(monthlySpending).times(MONTHS_PER_YEAR).times(100).div(withdrawalPct);
}
