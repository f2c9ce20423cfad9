import type { DayRange, DividendEvent, HistoryRow, Instrument, PriceAnswer, Quote, RangeQuery } from '@fire/core';
import type { Api } from './client';

/** The device merges in its own copy of what the user typed, which also holds the unsent. */
const FILES_ONLY = { typed: false };
const SYMBOLS_PER_CALL = 50;
/** A portfolio's histories are asked for together, and wait their turn for a connection. */
const HISTORY_TIMEOUT_MS = 60_000;

async function callForSymbols<T>(api: Api, path: string, symbols: readonly string[], query?: object): Promise<T[]> {
  const calls: Promise<T[]>[] = [];
  for (let start = 0; start < symbols.length; start += SYMBOLS_PER_CALL) {
    const some = symbols.slice(start, start + SYMBOLS_PER_CALL).join(',');
    calls.push(api.call({ path, query: { ...query, ...FILES_ONLY, symbols: some } }));
  }
  return (await Promise.all(calls)).flat();
}

const quoteOfAnswer = ({ asOf, ...quote }: PriceAnswer): Quote => quote;

export async function fetchPrices(api: Api, symbols: readonly string[]): Promise<Quote[]> {
  return (await callForSymbols<PriceAnswer>(api, '/prices', symbols)).map(quoteOfAnswer);
}

export async function fetchRates(api: Api): Promise<Quote[]> {
  return (await api.call<PriceAnswer[]>({ path: '/rates', query: FILES_ONLY })).map(quoteOfAnswer);
}

export async function fetchHistory(api: Api, symbol: string, range: RangeQuery): Promise<Quote[]> {
  const query = { ...range, ...FILES_ONLY, symbol };
  const rows = await api.call<HistoryRow[]>({ path: '/history', query, timeoutMs: HISTORY_TIMEOUT_MS });
  return rows.map(({ close, ...row }) => ({ ...row, symbol, price: close }));
}

export function fetchDividendEvents(api: Api, symbols: readonly string[], range: DayRange): Promise<DividendEvent[]> {
  return callForSymbols(api, '/dividends', symbols, range);
}

export function fetchInstruments(api: Api, q: string): Promise<Instrument[]> {
  return api.call({ path: '/instruments', query: { ...FILES_ONLY, q } });
}

/** Null where the server does not know it. */
export async function fetchInstrument(api: Api, symbol: string): Promise<Instrument | null> {
  return (await fetchInstruments(api, symbol)).find((found) => found.symbol === symbol) ?? null;
}
