import { simulateGoal, type GoalPlan } from '../../src';

export const small: GoalPlan = { target: 1_000_000, current: 100_000, monthly: 10_000, returnPct: 7, inflationPct: 0 };
export const large: GoalPlan = { target: 1.5e9, current: 3e8, monthly: 3e6, returnPct: 7, inflationPct: 0 };

export function simulated(...args: Parameters<typeof simulateGoal>) {
  const run = simulateGoal(...args);
  for (;;) {
    const step = run.next();
    if (step.done) return step.value;
  }
}
