import type { DayRange, DividendEvent, RangeQuery } from '@fire/core';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { Api } from '../api/client';
import { fetchDividendEvents, fetchHistories, fetchInstrument, fetchInstruments } from '../api/market';

/** Marks a query whose answer stays on the device. React Query would otherwise forget it once no screen shows it. */
export const KEPT = { gcTime: Infinity } as const;

export const historyQuery = (api: Api, symbols: readonly string[], range: RangeQuery) =>
  queryOptions({
    queryKey: ['history', symbols, range],
    queryFn: () => fetchHistories(api, symbols, range),
  });

export const dividendsQuery = (api: Api, symbols: readonly string[], range: DayRange) =>
  queryOptions({
    ...KEPT,
    queryKey: ['dividends', symbols, range],
    queryFn: () => fetchDividendEvents(api, symbols, range),
  });

/** The answers to other questions, newest first. Offline on a new day, they are all that there is. */
export function knownDividendEvents(client: QueryClient): DividendEvent[] {
  return client
    .getQueryCache()
    .findAll({ queryKey: ['dividends'] })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as DividendEvent[] | undefined) ?? []);
}

export const instrumentSearchQuery = (api: Api, text: string) =>
  queryOptions({ queryKey: ['search', text], queryFn: () => fetchInstruments(api, text) });

export const instrumentQuery = (api: Api, symbol: string) =>
  queryOptions({ queryKey: ['instrument', symbol], queryFn: () => fetchInstrument(api, symbol) });
