import { simulateGoal, type GoalPlan, type Simulation } from '@fire/core';
import { useEffect, useState } from 'react';

const SLICE_MS = 5;
/** Lets the screen that asked for a run be painted first. */
const HEAD_START_MS = 50;

/** Runs in short slices between frames. Until a run ends, `simulation` is the one before it. */
export function useSimulation(plan: GoalPlan, volatilityPct: number, bandMonths: readonly number[]) {
  const [last, setLast] = useState<{ plan: GoalPlan; volatilityPct: number; simulation: Simulation }>();

  useEffect(() => {
    const run = simulateGoal(plan, volatilityPct, bandMonths);
    const work = () => {
      const until = performance.now() + SLICE_MS;
      let step = run.next();
      while (!step.done && performance.now() < until) step = run.next();
      if (step.done) setLast({ plan, volatilityPct, simulation: step.value });
      else timer = setTimeout(work);
    };
    let timer = setTimeout(work, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [plan, volatilityPct, bandMonths]);

  return { simulation: last?.simulation, running: last?.plan !== plan || last.volatilityPct !== volatilityPct };
}
