import { dividendMonthOf, dividendRangeAround, dividendSymbolsFor, upcomingDividendRange } from '@fire/core';
import { upcomingDividendsOf, type DatedDividend, type DividendMonth, type Month } from '@fire/core';
import { useMemo } from 'react';
import type { Fetched } from './fetched';
import { useDividendEvents } from './useDividendEvents';
import { useLedger } from './usePortfolio';
import { useRecords } from './useRecords';
import { useToday } from './useToday';

export function useDividendMonth(month: Month): Fetched<DividendMonth> {
  const ledger = useLedger();
  const typed = useRecords('typed-dividends');
  const range = useMemo(() => dividendRangeAround(month), [month]);
  const symbols = useMemo(
    () => [...new Set([...dividendSymbolsFor(ledger, range), ...[...typed.values()].map(({ symbol }) => symbol)])],
    [ledger, range, typed],
  );
  const events = useDividendEvents(symbols, range);
  const data = useMemo(() => dividendMonthOf(ledger, events.data, month), [ledger, events.data, month]);
  return { ...events, data };
}

export function useUpcomingDividends(): Fetched<DatedDividend[]> {
  const ledger = useLedger();
  const today = useToday();
  const range = useMemo(() => upcomingDividendRange(today), [today]);
  const symbols = useMemo(() => dividendSymbolsFor(ledger, range), [ledger, range]);
  const events = useDividendEvents(symbols, range);
  const data = useMemo(() => upcomingDividendsOf(ledger, events.data, today), [ledger, events.data, today]);
  return { ...events, data };
}
