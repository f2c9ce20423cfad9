import type { DayRange, DividendEvent } from '@fire/core';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { dividendsQuery, knownDividendEvents } from '../services/market/queries';
import { dividendsWithTyped } from '../services/market/range';
import { useByValue, useFetched, type Fetched } from './fetched';
import { useRecords } from './useRecords';
import { useWorkspace } from './useWorkspace';

/** Events from files and typed ones whose ex-date or pay date is in the range. */
export function useDividendEvents(symbols: readonly string[], range: DayRange): Fetched<readonly DividendEvent[]> {
  const { api, market } = useWorkspace();
  const asked = useByValue({ symbols, range });
  const query = useQuery({ ...dividendsQuery(api, symbols, range), enabled: symbols.length > 0 });
  const typed = useRecords('typed-dividends');
  const events = useMemo(
    () => dividendsWithTyped(query.data ?? knownDividendEvents(market.client), typed, asked.symbols, asked.range),
    [query.data, market, typed, asked],
  );
  return useFetched(events, query);
}
