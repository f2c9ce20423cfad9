import type { Ledger } from '../ledger/ledger';
import { PriceBook, type Quote } from '../market/prices';
import { RateBook } from '../market/rates';
import { ratePairOf } from '../market/symbols';
import { decimalText } from '../money';
import { typedPriceId } from '../records/marketEntries';
import type { RecordSet } from '../records/recordSet';
import { valuePortfolio } from '../valuation/portfolio';
import type { Valuation } from './snapshot';

/** The snapshot as it would be had its typed prices and rates read then as they do now. Itself where they did. */
export function withCorrectedPrices(snapshot: Valuation, typed: RecordSet['typed-prices'], ledger: Ledger): Valuation {
  const corrected = new Set<string>();
  const quotes = snapshot.quotes.map((quote) => {
    const now = quote.source === 'typed' ? typed.get(typedPriceId(quote)) : undefined;
    if (now?.currency !== quote.currency || now.price === quote.price) return quote;
    corrected.add(quote.symbol);
    return { ...quote, price: now.price };
  });
  if (corrected.size === 0) return snapshot;

  const affected = [...corrected].some(ratePairOf)
    ? ledger
    : { ...ledger, cash: [], positions: ledger.positions.filter(({ symbol }) => corrected.has(symbol)) };
  const totalsAt = (used: readonly Quote[]) => {
    const market = { prices: new PriceBook(used), rates: new RateBook(used) };
    return valuePortfolio(affected, market, snapshot.currency, snapshot.date).totals;
  };
  const [before, after] = [totalsAt(snapshot.quotes), totalsAt(quotes)];
  return {
    ...snapshot,
    quotes,
    totalValue: decimalText(after.value.minus(before.value).plus(snapshot.totalValue)),
    invested: decimalText(after.invested.minus(before.invested).plus(snapshot.invested)),
  };
}
