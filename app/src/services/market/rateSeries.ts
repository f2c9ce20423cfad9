import { addDays, addMonths, BASE_CURRENCIES, currenciesInLedger, groupBy, rateSymbolsFor } from '@fire/core';
import { REPORT_MONTHS, STALE_AFTER_DAYS, yearOf } from '@fire/core';
import type { Day, Ledger, PriceSource, Quote } from '@fire/core';
import type { Api } from '../api/client';
import { fetchHistories } from '../api/market';

/** One pair's rates from one source, in a fifth of the room that quotes take. */
export interface RateSeries {
  symbol: string;
  currency: string;
  source: PriceSource;
  rows: [date: Day, rate: Quote['price']][];
}

/** The history that currency gain and the growth report need. The newest rates tell when it has changed. */
export interface RateHistoryNeed {
  from: Day;
  newest: readonly Quote[];
}

export function rateHistoryNeed(ledger: Ledger, rates: readonly Quote[], today: Day): RateHistoryNeed {
  const pairs = new Set(rateSymbolsFor([...currenciesInLedger(ledger), ...BASE_CURRENCIES]));
  const reportStart = addMonths(today, -REPORT_MONTHS);
  const first = ledger.firstDate && ledger.firstDate < reportStart ? ledger.firstDate : reportStart;
  // From the start of a year, so that neither a new day nor most back-dated trades change what is needed.
  const from = `${yearOf(addDays(first, -STALE_AFTER_DAYS))}-01-01`;
  return { from, newest: rates.filter(({ symbol }) => pairs.has(symbol)) };
}

export async function fetchRateSeries(api: Api, { from, newest }: RateHistoryNeed): Promise<RateSeries[]> {
  const histories = await fetchHistories(
    api,
    newest.map(({ symbol }) => symbol),
    { from, lead: true },
  );
  return [...groupBy(histories, ({ symbol, source }) => symbol + source).values()].map((quotes) => {
    const { symbol, currency, source } = quotes[0]!;
    return { symbol, currency, source, rows: quotes.map(({ date, price }) => [date, price]) };
  });
}

export function quotesOfSeries({ symbol, currency, source, rows }: RateSeries): Quote[] {
  return rows.map(([date, price]) => ({ symbol, currency, source, date, price, adjustedThrough: date }));
}
