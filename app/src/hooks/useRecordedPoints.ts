import { recordedPoints, valuationOf, withCorrectedPrices } from '@fire/core';
import type { GrowthPeriod, GrowthPoint, RangeQuery, Valuation } from '@fire/core';
import { useMemo } from 'react';
import type { Fetched } from './fetched';
import { useMarket, useMarketStatus } from './useMarket';
import { useLedger, usePortfolio } from './usePortfolio';
import { useBaseCurrency, useRecords } from './useRecords';
import { useSnapshots } from './useSnapshots';
import { useToday } from './useToday';

/** This device has never had an answer about prices, and something held would be valued at cost for want of one. */
export function useLacksFirstPrices(): boolean {
  const { holdings } = usePortfolio();
  const { hasPrices } = useMarketStatus();
  return !hasPrices && holdings.some(({ isOpen, quote }) => isOpen && !quote);
}

/** What today's snapshot would hold now. There is none with no accounts, or while a needed rate is missing. */
export function useLiveValuation(): Valuation | undefined {
  const portfolio = usePortfolio();
  const ledger = useLedger();
  const { rates } = useMarket();
  const today = useToday();
  const hasAccounts = useRecords('accounts').size > 0;
  const lacksFirstPrices = useLacksFirstPrices();
  return useMemo(
    () => (hasAccounts && !lacksFirstPrices ? valuationOf(portfolio, ledger, rates, today) : undefined),
    [hasAccounts, lacksFirstPrices, portfolio, ledger, rates, today],
  );
}

/** Asks for one row per day or month of the period, and the last one before it. */
export function rangeQueryOf({ view, from, to }: GrowthPeriod): RangeQuery {
  return { from, to, lead: true, ...(view === 'monthly' && { lastOf: 'month' }) };
}

export interface RecordedPoints extends Omit<Fetched<unknown>, 'data'> {
  /** Oldest first, from the last one before the period. Today's is the live value. */
  points: readonly GrowthPoint[];
  live?: GrowthPoint;
}

/** Recorded net worth over a period that ends today, in the base currency. Fetches only the snapshots that it needs. */
export function useRecordedPoints(period: GrowthPeriod): RecordedPoints {
  const { data, ...status } = useSnapshots(rangeQueryOf(period));
  const valuation = useLiveValuation();
  const baseCurrency = useBaseCurrency();
  const { rates } = useMarket();
  const typed = useRecords('typed-prices');
  const corrected = useMemo(() => data.map((snapshot) => withCorrectedPrices(snapshot, typed)), [data, typed]);
  const stored = useMemo(() => recordedPoints(corrected, baseCurrency, rates), [corrected, baseCurrency, rates]);
  const recorded = useMemo(() => {
    const [live] = recordedPoints(valuation ? [valuation] : [], baseCurrency, rates);
    return { live, points: live ? [...stored.filter(({ date }) => date < live.date), live] : stored };
  }, [stored, valuation, baseCurrency, rates]);
  return { ...status, ...recorded };
}
