import type { Quote, RangeQuery } from '@fire/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { historyQuery } from '../services/market/queries';
import { historyWithTyped } from '../services/market/range';
import { attempt, type Outcome } from '../services/outcome';
import { useByValue, useFetched, type Fetched } from './fetched';
import { useRecords } from './useRecords';
import { useWorkspace } from './useWorkspace';

const NONE: readonly Quote[] = [];

/** Closes from files and typed prices, by symbol and oldest first. */
export function useHistory(symbols: readonly string[], range: RangeQuery = {}): Fetched<readonly Quote[]> {
  const asked = useByValue({ symbols, range });
  const query = useQuery({ ...historyQuery(useWorkspace().api, symbols, range), enabled: symbols.length > 0 });
  const typed = useRecords('typed-prices');
  const quotes = useMemo(
    () => historyWithTyped(query.data ?? NONE, typed, asked.symbols, asked.range),
    [query.data, typed, asked],
  );
  return useFetched(quotes, query);
}

/** The same on demand, and always fresh. */
export function useHistoryLoader() {
  const { api, market, local } = useWorkspace();
  return useCallback(
    (symbols: readonly string[], range: RangeQuery = {}): Promise<Outcome<{ quotes: readonly Quote[] }>> =>
      attempt(async () => {
        const fetched = await market.client.fetchQuery({ ...historyQuery(api, symbols, range), staleTime: 0 });
        return { quotes: historyWithTyped(fetched, local.state.get().records['typed-prices'], symbols, range) };
      }),
    [api, market, local],
  );
}
