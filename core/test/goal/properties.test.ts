import fc from 'fast-check';
import { expect, test } from 'vitest';
import { forecastOf, milestonesOf, monthlyNeeded, monthsToGoal, remediesOf, type GoalPlan } from '../../src';
import { simulated } from './plans';

const SEEDED = { seed: 5, numRuns: 400 };

const amount = fc
  .tuple(fc.integer({ min: 0, max: 1000 }), fc.integer({ min: 0, max: 10 }))
  .map(([n, e]) => n * 10 ** e);
const pct = fc.integer({ min: -200, max: 500 }).map((tenths) => tenths / 10);
const solvent = fc.record({
  target: amount.map((value) => Math.max(1, value)),
  current: amount,
  monthly: amount.map((value) => value / 1000),
  returnPct: pct,
  inflationPct: fc.oneof(fc.constant(0), pct),
});
const anyPlan = fc
  .tuple(solvent, fc.boolean())
  .map(([plan, owes]) => (owes ? { ...plan, current: -plan.current } : plan));
const wait = (plan: GoalPlan) => monthsToGoal(plan) ?? Infinity;

test('saving more never delays the date', () => {
  const holds = fc.property(anyPlan, amount, (plan, more) => {
    expect(wait({ ...plan, monthly: plan.monthly + more })).toBeLessThanOrEqual(wait(plan));
  });
  fc.assert(holds, SEEDED);
});

test('a higher return never delays the date of someone who is not in debt', () => {
  const holds = fc.property(solvent, pct, (plan, other) => {
    expect(wait({ ...plan, returnPct: Math.max(other, plan.returnPct) })).toBeLessThanOrEqual(wait(plan));
  });
  fc.assert(holds, SEEDED);
});

test('with no return the wait is the gap over the monthly amount, rounded up', () => {
  const whole = fc.integer({ min: 1, max: 1e6 });
  const holds = fc.property(whole, whole, whole, (gap, current, monthly) => {
    const months = Math.ceil(gap / monthly);
    const plan = { target: current + gap, current, monthly, returnPct: 0, inflationPct: 0 };
    expect(monthsToGoal(plan)).toBe(months <= 1200 ? months : undefined);
  });
  fc.assert(holds, SEEDED);
});

test('the amount needed for a date reaches it, and a won less does not', () => {
  const holds = fc.property(solvent, fc.integer({ min: 1, max: 1200 }), (plan, months) => {
    const monthly = monthlyNeeded(plan, months, 'KRW')!;
    expect(wait({ ...plan, monthly })).toBeLessThanOrEqual(months);
    if (monthly > 0) expect(wait({ ...plan, monthly: monthly - 1 })).toBeGreaterThan(months);
  });
  fc.assert(holds, SEEDED);
});

test('each remedy reaches the goal within thirty years', () => {
  const holds = fc.property(anyPlan, (plan) => {
    fc.pre(wait(plan) === Infinity);
    const remedies = Object.entries(remediesOf(plan, 'USD')).filter(([, value]) => value !== undefined);
    expect(remedies.length).toBeGreaterThan(0);
    for (const [field, value] of remedies) expect(wait({ ...plan, [field]: value })).toBeLessThanOrEqual(360);
  });
  fc.assert(holds, { ...SEEDED, numRuns: 100 });
});

test('the forecast and the milestones agree with the timeline', () => {
  const holds = fc.property(anyPlan, (plan) => {
    const { rows, goalYear } = forecastOf(plan);
    const firstAtTarget = rows.find(({ end }) => end >= plan.target * (1 - 1e-13))?.year;
    expect(firstAtTarget).toBe(wait(plan) <= 480 ? goalYear : undefined);
    expect(rows.flatMap(Object.values).every(Number.isFinite)).toBe(true);
    expect(rows.slice(1).map(({ start }) => start)).toEqual(rows.slice(0, -1).map(({ end }) => end));
    expect(milestonesOf(plan).at(-1)!.months).toBe(monthsToGoal(plan));
  });
  fc.assert(holds, SEEDED);
});

test('at 0% volatility the simulation is the headline', () => {
  const holds = fc.property(anyPlan, (plan) => {
    const months = monthsToGoal(plan);
    expect(simulated(plan, 0)).toMatchObject({ earlier: months, middle: months, later: months });
  });
  fc.assert(holds, { ...SEEDED, numRuns: 20 });
});
