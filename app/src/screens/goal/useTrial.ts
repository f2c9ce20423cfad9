import { decimalText, monthlyNeeded, monthsBetween, type Month } from '@fire/core';
import { useMemo, useState } from 'react';
import type { LiveGoal } from '../../hooks/useGoalStanding';
import { useToday } from '../../hooks/useToday';

export interface Trial {
  monthly?: number;
  returnPct?: number;
  /** The date that the monthly amount was worked out for, until a slider moves. */
  wanted?: { month: Month; needs?: number };
  /** Keeps the slider's scale from shrinking under the thumb. */
  highest?: number;
}

/** Figures that are being tried and are not saved. The actions keep their identity while a slider moves. */
export function useTrial({ plan, currency }: LiveGoal) {
  const today = useToday();
  const [trial, setTrial] = useState<Trial>({});
  const actions = useMemo(() => {
    const slide = (moved: Trial) => setTrial((before) => ({ ...before, ...moved, wanted: undefined }));
    return {
      setMonthly: (monthly: number) => slide({ monthly }),
      setReturn: (returnPct: number) => slide({ returnPct }),
      aimFor: (month: Month) =>
        setTrial((before) => {
          const aimed = { ...plan, returnPct: before.returnPct ?? plan.returnPct };
          const needs = monthlyNeeded(aimed, monthsBetween(today, month), currency);
          const highest = needs ?? before.highest;
          return { ...before, monthly: needs ?? before.monthly, highest, wanted: { month, needs } };
        }),
      reset: () => setTrial({}),
      /** Unless a slider has moved since it was applied. */
      forget: (applied: Trial) => setTrial((latest) => (latest === applied ? {} : latest)),
    };
  }, [plan, currency, today]);
  return { trial, ...actions };
}

/** Only what was tried, so that applying it leaves the rest of the goal exactly as it is. */
export function termsOf({ monthly, returnPct }: Trial) {
  return {
    ...(monthly !== undefined && { monthlyContribution: decimalText(monthly) }),
    ...(returnPct !== undefined && { annualReturnPct: decimalText(returnPct) }),
  };
}
