import type { Market } from '@fire/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { marketOf } from '../services/market/figures';
import { useRecords } from './useRecords';
import { useObserved, useWorkspace } from './useWorkspace';

/** The server's newest prices and its rate history, with everything that the user typed. */
export function useMarket(): Market {
  const { state } = useWorkspace().market;
  const prices = useObserved(state, (feed) => feed.prices);
  const rates = useObserved(state, (feed) => feed.rates);
  const rateHistory = useObserved(state, (feed) => feed.rateHistory);
  return marketOf({ prices, rates, rateHistory }, useRecords('typed-prices'));
}

export interface MarketStatus {
  /** This device has had an answer about prices, in this run or an earlier one. */
  hasPrices: boolean;
  offline: boolean;
  /** Since the app started, the records and their symbols' prices have been fetched, or that has failed. */
  settled: boolean;
}

export function useMarketStatus(): MarketStatus {
  const { market, syncer } = useWorkspace();
  const hasPrices = useObserved(market.state, (feed) => feed.asOf !== undefined);
  const failed = useObserved(market.state, (feed) => feed.failed);
  const settled = useObserved(market.state, (feed) => feed.settled);
  const online = useObserved(syncer.connection, (connection) => connection.online);
  const hasTried = useObserved(syncer.connection, (connection) => connection.hasTried);
  return { hasPrices, offline: failed || !online, settled: settled && hasTried };
}

/** When prices were last fetched. It changes with every refresh, so only what shows it should ask. */
export function useFetchTime(): string | undefined {
  return useObserved(useWorkspace().market.state, (feed) => feed.asOf);
}

export function useRefreshOnFocus() {
  const { market } = useWorkspace();
  useFocusEffect(useCallback(() => void market.refreshPrices(), [market]));
}
