import { monthAfter, MONTHS_PER_YEAR, realReturnPct, type DateShift, type GoalPlan, type Wait } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

/** Floats hold no more digits than this. */
const EXACT_BELOW = 1e15;

/** How waits, shifts and projected amounts are put, the same on every goal screen. */
export function useGoalWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  return useMemo(() => {
    const dateAs = (write: typeof format.month, never: string) => (wait: Wait) =>
      wait === undefined ? never : wait === 0 ? t('goal.reached') : write(monthAfter(today, wait));
    const pct = (value: number) => format.percent(value, { trim: true });
    return {
      headline: dateAs(format.month, t('goal.unreachable')),
      date: dateAs(format.monthShort, t('goal.overACentury')),
      within: (wait: Wait) => (wait ? t('goal.within', { duration: format.duration(wait) }) : undefined),
      timeLeft: (months: number) =>
        t(months < MONTHS_PER_YEAR ? 'goal.timeLeft' : 'goal.timeLeftWithMonths', {
          duration: format.duration(months),
          months: format.number(months),
        }),
      shift: (shift: DateShift) =>
        t(`goal.shift.${shift.kind}`, { duration: 'months' in shift ? format.duration(shift.months) : '' }),
      pct,
      inflation: (plan: GoalPlan) =>
        t('goal.assumes.inflation', { inflation: pct(plan.inflationPct), real: pct(realReturnPct(plan)) }),
      projected: (value: number, currency: string, signed = false) =>
        Math.abs(value) < EXACT_BELOW
          ? format.money(value, currency, { signed })
          : format.compact(value, { currency, signed }),
    };
  }, [t, format, today]);
}
