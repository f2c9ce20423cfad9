import { ValidationError } from 'yup';
import { compareText, groupBy } from '../collections';
import { isDay, type Day } from '../dates';
import type { SplitHistory } from '../ledger/splits';
import { isStale, priceOn, type PriceBook, type PriceSource } from '../market/prices';
import type { RateBook } from '../market/rates';
import { ratePairOf, rateSymbol, type SecurityClass } from '../market/symbols';
import { dec, isDecimalText, type Dec } from '../money';
import { isProblem, type Problem } from '../problems';
import { typedPriceSchema, type TypedPrice } from '../records/marketEntries';
import type { Portfolio } from '../valuation/portfolio';
import { currenciesOf } from './statement';

/** A symbol or a rate that the portfolio's value depends on. */
export interface PriceNeed {
  symbol: string;
  currency: string;
  /** A rate has none. */
  assetClass?: SecurityClass;
  /** In today's shares. */
  latest?: { price: Dec; date: Day; source: PriceSource };
}

// The order in which markets quote: EUR/USD and USD/KRW, never USD/EUR or KRW/USD.
const QUOTED_FIRST = ['EUR', 'GBP', 'AUD', 'NZD', 'USD'];

/** The rate between two currencies, the way round that people read it. */
export function usualRateSymbol(currency: string, baseCurrency: string): string {
  const rank = (code: string) => (code === 'KRW' ? 99 : QUOTED_FIRST.indexOf(code) + 1 || 50);
  return rank(baseCurrency) < rank(currency) ? rateSymbol(baseCurrency, currency) : rateSymbol(currency, baseCurrency);
}

export function rateNeedOf(symbol: string, rates: RateBook, day: Day): PriceNeed | undefined {
  const pair = ratePairOf(symbol);
  if (!pair || pair.base === pair.quote) return undefined;
  const known = rates.rateOn(pair.base, pair.quote, day);
  const latest = known && { price: known.rate, date: known.date, source: known.legs[0]!.source };
  return { symbol, currency: pair.quote, latest };
}

/**
 * Every held symbol and needed rate: those with no price first, then the oldest. `asked` is listed too, and on top,
 * even if it is a closed position or a rate that no holding needs.
 */
export function priceNeedsOf(portfolio: Portfolio, rates: RateBook, asked?: string): PriceNeed[] {
  const { baseCurrency, day } = portfolio;
  const held = portfolio.holdings.filter(({ isOpen, symbol }) => isOpen || symbol === asked);
  const prices = [...groupBy(held, ({ symbol }) => symbol).values()].map((holdings): PriceNeed => {
    const { symbol, currency, assetClass, quote, price } = holdings[0]!;
    return { symbol, currency, assetClass, latest: quote && { price, date: quote.date, source: quote.source } };
  });
  const pairs = currenciesOf(portfolio).map((currency) => usualRateSymbol(currency, baseCurrency));
  const askedPair = ratePairOf(asked ?? '');
  const first = askedPair ? usualRateSymbol(askedPair.base, askedPair.quote) : asked;
  const neededRates = [...new Set([...pairs, first ?? ''])].flatMap((symbol) => rateNeedOf(symbol, rates, day) ?? []);
  return [...neededRates, ...prices].sort(
    (a, b) =>
      Number(b.symbol === first) - Number(a.symbol === first) ||
      compareText(a.latest?.date ?? '', b.latest?.date ?? '') ||
      Number(!!a.assetClass) - Number(!!b.assetClass) ||
      compareText(a.symbol, b.symbol),
  );
}

/** A change this large, in percent, is more often a slip of the thumb or a split than a market move. */
const SURPRISING_MOVE_PCT = 30;

/** How far a typed price is from a known one. */
export function moveFrom(known: Dec | undefined, typed: string): { pct: number; isSurprising: boolean } | undefined {
  if (!known?.gt(0) || !isDecimalText(typed)) return undefined;
  const pct = dec(typed).minus(known).div(known).toNumber() * 100;
  return { pct, isSurprising: Math.abs(pct) >= SURPRISING_MOVE_PCT };
}

const SUGGESTED_PLACES = 8;

/** A market price from the week up to a trade's day, in that day's shares. */
export function priceAround(
  prices: PriceBook,
  { symbol, currency, date }: { symbol: string; currency: string; date: Day },
  splits?: SplitHistory,
): { price: Dec; date: Day } | undefined {
  const quote = isDay(date) ? prices.quoteOn(symbol, currency, date) : undefined;
  if (!quote || isStale(quote.date, date)) return undefined;
  return { price: priceOn(date, quote, splits).toDecimalPlaces(SUGGESTED_PLACES), date: quote.date };
}

/** The held symbols that have no price, and the symbols and rates whose price is old. A private asset ages slowly. */
export function priceGapsOf(portfolio: Portfolio, rates: RateBook): { unpriced: string[]; stale: string[] } {
  const needs = priceNeedsOf(portfolio, rates);
  const symbolsOf = (counts: (need: PriceNeed) => boolean) => needs.filter(counts).map(({ symbol }) => symbol);
  return {
    unpriced: symbolsOf(({ assetClass, latest }) => !!assetClass && !latest),
    stale: symbolsOf(
      ({ assetClass, latest }) => assetClass !== 'private' && !!latest && isStale(latest.date, portfolio.day),
    ),
  };
}

export interface PriceEntry {
  prices: Omit<TypedPrice, 'id'>[];
  /** By symbol. */
  faults: Map<string, Problem>;
  dateFault?: Problem;
}

/** The records for whatever was typed into the list, and what is wrong with the rest. Blank fields are skipped. */
export function typedPricesOf(
  needs: readonly PriceNeed[],
  typed: Readonly<Record<string, string>>,
  date: Day,
  today: Day,
): PriceEntry {
  const faultOf = (field: 'price' | 'date', input: object): Problem | undefined => {
    try {
      typedPriceSchema.validateSyncAt(field, input, { context: { latestDay: today }, disableStackTrace: true });
      return undefined;
    } catch (error) {
      if (ValidationError.isError(error) && isProblem(error.errors[0])) return error.errors[0];
      throw error;
    }
  };
  const entry: PriceEntry = { prices: [], faults: new Map(), dateFault: faultOf('date', { date }) };
  for (const { symbol, currency } of needs) {
    const price = typed[symbol]?.trim();
    if (!price) continue;
    const fault = faultOf('price', { symbol, price });
    if (fault) entry.faults.set(symbol, fault);
    else entry.prices.push({ symbol, currency, date, price });
  }
  return entry;
}
