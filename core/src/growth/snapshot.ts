import { compareText, groupBy } from '../collections';
import type { Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { sharesOn } from '../ledger/splits';
import type { Quote } from '../market/prices';
import type { RateBook } from '../market/rates';
import { decimalText, sumOf, type Dec } from '../money';
import type { Snapshot } from '../records/snapshot';
import type { Portfolio } from '../valuation/portfolio';

/** A day's snapshot before it is stamped with the time. */
export type Valuation = Omit<Snapshot, 'valuedAt'>;

// A total at an inverted rate has no end to its digits.
const STORED_PLACES = 24;
const storedTotal = (amount: Dec) => decimalText(amount.toDecimalPlaces(STORED_PLACES));

const storedQuote = ({ symbol, currency, date, price, adjustedThrough, source }: Quote) => ({
  symbol,
  currency,
  date,
  price: decimalText(price),
  adjustedThrough,
  source,
});

function heldByCurrency({ holdings, cash }: Portfolio) {
  const amounts = [
    ...holdings
      .filter(({ isOpen }) => isOpen)
      .map(({ currency, value, cost }) => ({ currency, value, invested: cost })),
    ...cash.map(({ currency, balance }) => ({ currency, value: balance, invested: balance })),
  ];
  return [...groupBy(amounts, ({ currency }) => currency)]
    .map(([currency, own]) => ({
      currency,
      value: storedTotal(sumOf(own, ({ value }) => value)),
      invested: storedTotal(sumOf(own, ({ invested }) => invested)),
    }))
    .sort((a, b) => compareText(a.currency, b.currency));
}

export function currenciesInLedger({ positions, cash }: Ledger): string[] {
  return [...new Set([...positions, ...cash].map(({ currency }) => currency))];
}

/**
 * What a snapshot of `date` records, or undefined while something held has no rate. It also keeps the rates of
 * currencies no longer held, since the step that sold the last of one is converted at them.
 */
export function valuationOf(portfolio: Portfolio, ledger: Ledger, rates: RateBook, date: Day): Valuation | undefined {
  const { baseCurrency, day, totals } = portfolio;
  const open = portfolio.holdings.filter(({ isOpen }) => isOpen);
  if ([...open, ...portfolio.cash].some(({ rate }) => !rate)) return undefined;

  const rateQuotes = [
    rates.rateOn('USD', 'KRW', day),
    ...currenciesInLedger(ledger).map((currency) => rates.rateOn(currency, baseCurrency, day)),
  ].flatMap((rate) => rate?.legs ?? []);
  const used = new Set([...open.flatMap(({ quote }) => quote ?? []), ...rateQuotes]);
  const valuedBy = groupBy(open, ({ quote }) => quote);
  const withShares = (quote: Quote) => {
    const valued = quote.source === 'typed' && valuedBy.get(quote);
    if (!valued) return storedQuote(quote);
    const shares = sharesOn(
      quote.adjustedThrough,
      sumOf(valued, ({ quantity }) => quantity),
      day,
      ledger.splits.get(quote.symbol),
    );
    return { ...storedQuote(quote), shares: storedTotal(shares) };
  };
  return {
    id: date,
    date,
    currency: baseCurrency,
    totalValue: storedTotal(totals.value),
    invested: storedTotal(totals.invested),
    quotes: [...used].map(withShares).sort((a, b) => compareText(a.symbol, b.symbol)),
    byCurrency: heldByCurrency(portfolio),
  };
}

/** Equal for two valuations exactly when storing one over the other would change nothing but the time. */
export function fingerprintOf({ date, currency, totalValue, invested, quotes }: Valuation): string {
  return JSON.stringify([date, currency, totalValue, invested, quotes.map(storedQuote)]);
}
