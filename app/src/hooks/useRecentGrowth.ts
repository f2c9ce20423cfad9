import { lastDays, pointsOver, todaysChange } from '@fire/core';
import { useMemo } from 'react';
import { useLedger } from './usePortfolio';
import { useRecordedPoints } from './useRecordedPoints';
import { useToday } from './useToday';

const TREND_DAYS = 30;

const fromFirstPoint = <T>(days: T[]) => days.slice(Math.max(0, days.findIndex(Boolean)));

/** Today's change, and a point or a gap for each recent day since the first that has one. */
export function useRecentGrowth() {
  const today = useToday();
  const ledger = useLedger();
  const period = useMemo(() => lastDays(today, TREND_DAYS), [today]);
  const { points, live, loading, problem } = useRecordedPoints(period);
  return useMemo(
    () => ({
      change: live && todaysChange(ledger, points, live),
      isFirstDay: points[0] === live && !!live && !loading && !problem,
      trend: fromFirstPoint(pointsOver(period, points)),
    }),
    [ledger, points, live, loading, problem, period],
  );
}
