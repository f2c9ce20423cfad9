import { RateBook } from '../market/rates';
import { dec, decimalText, sumOf, ZERO } from '../money';
import { typedPriceId } from '../records/marketEntries';
import type { RecordSet } from '../records/recordSet';
import type { Valuation } from './snapshot';

/** The snapshot as it would be had its typed prices and rates read then as they do now. Itself where they did. */
export function withCorrectedPrices(snapshot: Valuation, typed: RecordSet['typed-prices']): Valuation {
  const { byCurrency, quotes: used, date, currency: base } = snapshot;
  const quotes = used.map((quote) => {
    const now = quote.source === 'typed' ? typed.get(typedPriceId(quote)) : undefined;
    return now?.currency === quote.currency && now.price !== quote.price ? { ...quote, price: now.price } : quote;
  });
  if (!byCurrency || quotes.every((quote, index) => quote === used[index])) return snapshot;

  const rates = new RateBook(quotes);
  const worthIn = (currency: string, list: typeof quotes) =>
    sumOf(list, (quote) => (quote.shares && quote.currency === currency ? dec(quote.shares).times(quote.price) : ZERO));
  let [totalValue, invested] = [ZERO, ZERO];
  for (const held of byCurrency) {
    const rate = rates.rateOn(held.currency, base, date)?.rate;
    if (!rate) return snapshot;
    const value = worthIn(held.currency, quotes).minus(worthIn(held.currency, used)).plus(held.value);
    totalValue = totalValue.plus(rate.times(value));
    invested = invested.plus(rate.times(held.invested));
  }
  return { ...snapshot, quotes, totalValue: decimalText(totalValue), invested: decimalText(invested) };
}
