import { goalAsShown, goalStandingOf, reviseGoal } from '@fire/core';
import type { Goal, GoalPlan, GoalSetting, GoalStanding, GoalTerms } from '@fire/core';
import { useMemo } from 'react';
import { useMarket } from './useMarket';
import { usePortfolio } from './usePortfolio';
import { useRecords } from './useRecords';
import { useSave } from './useSave';

export function useGoalSetting(): GoalSetting {
  const portfolio = usePortfolio();
  const accounts = useRecords('accounts');
  const { rates } = useMarket();
  return useMemo(() => ({ portfolio, accounts, rates }), [portfolio, accounts, rates]);
}

/** The same object while its figures are the same, so that a refresh that changes nothing restarts no simulation. */
function useSteadyPlan({ target, current, monthly, returnPct, inflationPct }: GoalPlan): GoalPlan {
  return useMemo(
    () => ({ target, current, monthly, returnPct, inflationPct }),
    [target, current, monthly, returnPct, inflationPct],
  );
}

export interface LiveGoal extends GoalStanding {
  goal: Goal;
}

/** The goal against today's holdings. */
export function useLiveGoal(goal: Goal): LiveGoal {
  const setting = useGoalSetting();
  const standing = useMemo(() => goalStandingOf(goal, setting), [goal, setting]);
  const plan = useSteadyPlan(standing.plan);
  return useMemo(() => ({ ...standing, plan, goal }), [standing, plan, goal]);
}

/** Saves some of the goal's terms, given in the currency in which it is shown, and can put the old ones back. */
export function useGoalChange(live: LiveGoal) {
  const { put } = useSave();
  const { id, updatedAt, ...terms } = live.goal;
  return {
    change: (change: Partial<GoalTerms>) =>
      put('goal', reviseGoal(terms, live, { ...goalAsShown(terms, live), ...change })),
    restore: () => put('goal', terms),
  };
}
