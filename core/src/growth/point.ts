import { byDate } from '../collections';
import type { Day } from '../dates';
import { isStale, PriceBook, type Quote } from '../market/prices';
import { RateBook } from '../market/rates';
import { ratePairOf } from '../market/symbols';
import { dec, ONE, type Dec } from '../money';
import type { Valuation } from './snapshot';

/** Net worth on one day in the base currency, with the prices and rates behind it. */
export interface GrowthPoint {
  date: Day;
  currency: string;
  total: Dec;
  invested: Dec;
  /** Worked out from the ledger and price history; never stored. */
  estimated: boolean;
  /** Recorded in another base currency, with no rate of its own or of its date. */
  atLatestRate: boolean;
  quoteOf(symbol: string, currency: string): Quote | undefined;
  /** What one unit of `currency` was worth in the base currency. */
  rateOf(currency: string): Dec | undefined;
}

// Later than any quote: a snapshot's own are valid whatever their date.
const LATEST = '9999-12-31';

function conversionOf({ currency, date }: Valuation, into: string, own: RateBook, rates: RateBook) {
  const dated = rates.rateOn(currency, into, date);
  const ofItsDay = own.rateOn(currency, into, LATEST) ?? (dated && !isStale(dated.date, date) ? dated : undefined);
  const rate = ofItsDay ?? rates.rateOn(currency, into, LATEST);
  return rate && { rate: rate.rate, atLatestRate: !ofItsDay };
}

/** Converts at the snapshot's own rate, else at its date's, else at the latest. Undefined with no rate at all. */
export function pointOfSnapshot(snapshot: Valuation, baseCurrency: string, rates: RateBook): GrowthPoint | undefined {
  const ownRates = new RateBook(snapshot.quotes.filter(({ symbol }) => ratePairOf(symbol)));
  const conversion = conversionOf(snapshot, baseCurrency, ownRates, rates);
  if (!conversion) return undefined;
  let ownPrices: PriceBook | undefined;
  return {
    date: snapshot.date,
    currency: baseCurrency,
    total: dec(snapshot.totalValue).times(conversion.rate),
    invested: dec(snapshot.invested).times(conversion.rate),
    estimated: false,
    atLatestRate: conversion.atLatestRate,
    quoteOf: (symbol, currency) => (ownPrices ??= new PriceBook(snapshot.quotes)).quoteOn(symbol, currency, LATEST),
    rateOf: (currency) =>
      currency === baseCurrency
        ? ONE
        : ownRates.rateOn(currency, snapshot.currency, LATEST)?.rate.times(conversion.rate),
  };
}

// A point keeps its identity while nothing that it depends on changes, and so its step is not worked out again.
const converted = new WeakMap<Valuation, { rates: RateBook; point: GrowthPoint }>();

/** Recorded net worth in the base currency, oldest first, without snapshots that no rate converts. */
export function recordedPoints(snapshots: Iterable<Valuation>, baseCurrency: string, rates: RateBook): GrowthPoint[] {
  return [...snapshots].sort(byDate).flatMap((snapshot) => {
    const known = converted.get(snapshot);
    const sameRate = snapshot.currency === baseCurrency || known?.rates === rates;
    if (known?.point.currency === baseCurrency && sameRate) return known.point;
    const point = pointOfSnapshot(snapshot, baseCurrency, rates);
    if (point) converted.set(snapshot, { rates, point });
    return point ?? [];
  });
}
