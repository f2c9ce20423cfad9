import { buildLedger, PriceBook, quoteOfTyped, RateBook, ratePairOf, sameItems } from '@fire/core';
import { valuationDay, valuePortfolio } from '@fire/core';
import type { Day, Ledger, Market, Quote, RecordSet, TypedPrice } from '@fire/core';
import { rememberLast } from '../rememberLast';
import { quotesOfSeries, type RateSeries } from './rateSeries';

/** The market data that came from the server. Each list keeps its identity while its content is the same. */
export interface ServerQuotes {
  prices: readonly Quote[];
  rates: readonly Quote[];
  rateHistory: readonly RateSeries[];
}

type TypedPrices = RecordSet['typed-prices'];

export const ledgerOf = rememberLast((transactions: RecordSet['transactions']) => buildLedger(transactions.values()));

const priceBookOf = rememberLast(
  (prices: readonly Quote[], typed: TypedPrices) =>
    new PriceBook([...prices, ...[...typed.values()].map(quoteOfTyped)]),
);

let typedRates: readonly TypedPrice[] = [];

/** Typing a share's price must leave the RateBook as it is: currency gains are remembered by its identity. */
const typedRatesOf = rememberLast((typed: TypedPrices) => {
  const rates = [...typed.values()].filter(({ symbol }) => ratePairOf(symbol));
  return (typedRates = sameItems(rates, typedRates) ? typedRates : rates);
});

const rateBookOf = rememberLast(
  (rates: readonly Quote[], history: readonly RateSeries[], typed: readonly TypedPrice[]) =>
    new RateBook([...rates, ...history.flatMap(quotesOfSeries), ...typed.map(quoteOfTyped)]),
);

const paired = rememberLast((prices: PriceBook, rates: RateBook): Market => ({ prices, rates }));

export function marketOf({ prices, rates, rateHistory }: ServerQuotes, typed: TypedPrices): Market {
  return paired(priceBookOf(prices, typed), rateBookOf(rates, rateHistory, typedRatesOf(typed)));
}

export const portfolioOf = rememberLast((ledger: Ledger, market: Market, baseCurrency: string, today: Day) =>
  valuePortfolio(ledger, market, baseCurrency, valuationDay(ledger, today)),
);

/** Closed positions too: yesterday's change still needs their price. */
export const symbolsOf = rememberLast(({ positions }: Ledger) =>
  [...new Set(positions.map(({ symbol }) => symbol))].sort(),
);
