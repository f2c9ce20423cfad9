import { sumOf } from '../money';
import { changeBetween, type Change, type GrowthStep } from './step';

export interface GrowthSummary extends Change {
  /** By return. Undefined where no step has one. */
  best?: GrowthStep;
  worst?: GrowthStep;
}

/** Chains the steps' returns, skipping those that have none. */
export function chainedReturnPct(steps: readonly GrowthStep[]): number | undefined {
  const returns = steps.flatMap(({ returnPct }) => returnPct ?? []);
  if (returns.length === 0) return undefined;
  return returns.reduce((soFar, next) => soFar + next + (soFar * next) / 100);
}

/** Of consecutive steps, oldest first. */
export function summaryOf(steps: readonly GrowthStep[]): GrowthSummary | undefined {
  const [first, last] = [steps[0], steps[steps.length - 1]];
  if (!first || !last) return undefined;
  const market = sumOf(steps, ({ exact }) => exact.market);
  const currency = sumOf(steps, ({ exact }) => exact.currency);
  const ranked = steps.filter(({ returnPct }) => returnPct !== undefined).sort((a, b) => b.returnPct! - a.returnPct!);
  return {
    ...changeBetween(first.from, last.to, market, currency),
    returnPct: chainedReturnPct(steps),
    best: ranked[0],
    worst: ranked[ranked.length - 1],
  };
}
