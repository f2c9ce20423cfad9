import { LIMITS } from '@fire/core';
import type { DayRange, DividendEvent, Instrument, PriceAnswer, Quote, RangeQuery, HistoryOfSymbol } from '@fire/core';
import type { Api } from './client';

/** The device merges in its own copy of what the user typed, which also holds the unsent. */
const FILES_ONLY = { typed: false };
const USUAL_CALL: { symbols: number; timeoutMs?: number } = { symbols: 50 };
/** Histories are long, and a portfolio's wait their turn for a connection. */
const HISTORIES_CALL = { symbols: LIMITS.historiesPerCall, timeoutMs: 60_000 };

async function callForSymbols<T>(
  api: Api,
  path: string,
  symbols: readonly string[],
  query?: object,
  each = USUAL_CALL,
): Promise<T[]> {
  const calls: Promise<T[]>[] = [];
  for (let start = 0; start < symbols.length; start += each.symbols) {
    const some = symbols.slice(start, start + each.symbols).join(',');
    calls.push(api.call({ path, query: { ...query, ...FILES_ONLY, symbols: some }, timeoutMs: each.timeoutMs }));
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

export async function fetchHistories(api: Api, symbols: readonly string[], range: RangeQuery): Promise<Quote[]> {
  const histories = await callForSymbols<HistoryOfSymbol>(api, '/histories', symbols, range, HISTORIES_CALL);
  return histories.flatMap(({ symbol, rows }) =>
    rows.map(({ date, close, currency, adjustedThrough, source }) => {
      return { symbol, currency, date, price: close, adjustedThrough, source };
    }),
  );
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
