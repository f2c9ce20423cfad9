import { growthReport, lastDays, lastMonths, PriceBook, withLeadSlot } from '@fire/core';
import type { GrowthPeriod, Ledger } from '@fire/core';
import { useEffect, useMemo, useState } from 'react';
import type { GrowthOptions } from './useGrowthOptions';
import { useHistory } from './useHistory';
import { useMarket } from './useMarket';
import { useLedger } from './usePortfolio';
import { rangeQueryOf, useRecordedPoints } from './useRecordedPoints';
import { useBaseCurrency } from './useRecords';
import { useToday } from './useToday';

/** The closes that the estimate reads, fetched only while it is asked for. */
function usePriceHistory(ledger: Ledger, period: GrowthPeriod, wanted: boolean) {
  const symbols = useMemo(() => [...new Set(ledger.positions.map(({ symbol }) => symbol))].sort(), [ledger]);
  const { data, ...status } = useHistory(wanted ? symbols : [], rangeQueryOf(withLeadSlot(period)));
  const { rates } = useMarket();
  // Without the server's closes every holding would be drawn at cost.
  const answered = !status.loading && (!status.problem || data.some(({ source }) => source !== 'typed'));
  const usable = wanted && answered;
  const history = useMemo(() => (usable ? { prices: new PriceBook(data), rates } : undefined), [usable, data, rates]);
  return { history, status };
}

const PATIENCE_MS = 500;

/** True for the first moments of a wait. */
function useBriefWait(waiting: boolean): boolean {
  const [overdue, setOverdue] = useState(false);
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setOverdue(true), PATIENCE_MS);
    return () => {
      clearTimeout(timer);
      setOverdue(false);
    };
  }, [waiting]);
  return waiting && !overdue;
}

export function useGrowthReport({ view, estimating, sinceFirstTrade }: GrowthOptions) {
  const today = useToday();
  const ledger = useLedger();
  const baseCurrency = useBaseCurrency();
  const reachBackTo = estimating && sinceFirstTrade ? ledger.firstDate : undefined;
  const period = useMemo(
    () => (view === 'daily' ? lastDays(today) : lastMonths(today, reachBackTo)),
    [view, today, reachBackTo],
  );
  const snapshots = useRecordedPoints(period);
  const { history, status: historyStatus } = usePriceHistory(ledger, period, estimating);
  const { points } = snapshots;
  // The device may hold only the period's end. That is drawn if the server is slow, but not flashed before its answer.
  const mayBePartial = snapshots.loading && !points.some(({ date }) => date < period.from);
  const awaited = useBriefWait(mayBePartial) || (snapshots.loading && points.length < 2);
  // Turning the estimate on widens the period, and must not take its own switch off the screen.
  const loading = awaited && !estimating;
  const report = useMemo(
    () => growthReport(period, { ledger, baseCurrency, recorded: loading ? [] : points, history }),
    [period, ledger, baseCurrency, loading, points, history],
  );
  return {
    report,
    loading,
    snapshots,
    historyStatus,
    canReachBack: view === 'monthly' && lastMonths(today, ledger.firstDate).from < lastMonths(today).from,
  };
}
