import type { Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { dec } from '../money';
import type { Market } from '../valuation/portfolio';
import type { GrowthPoint } from './point';
import { valueOverDays } from './valueOverDays';

export interface Estimate {
  points: GrowthPoint[];
  /** Symbols that had no price on some day and were valued at cost. */
  atCost: string[];
  /** Currencies that had no rate on some day. Those days have no point, as they would have had no snapshot. */
  missingRates: string[];
}

// All that a float holds for certain, so that an unchanged total does not show a change in its last bit.
const FLOAT_DIGITS = 15;

/** What the ledger and the price history imply for `days`, in rising order, from the first transaction on. */
export function estimateOn(ledger: Ledger, history: Market, baseCurrency: string, days: readonly Day[]): Estimate {
  const { firstDate } = ledger;
  const sinceFirst = days.filter((day) => firstDate !== undefined && day >= firstDate);
  const { total, invested, lacksRate, atCost, missingRates } = valueOverDays(ledger, history, baseCurrency, sinceFirst);
  const points = sinceFirst.map((date, index): GrowthPoint => ({
    date,
    currency: baseCurrency,
    total: dec(total[index]!.toPrecision(FLOAT_DIGITS)),
    invested: dec(invested[index]!.toPrecision(FLOAT_DIGITS)),
    estimated: true,
    atLatestRate: false,
    quoteOf: (symbol, currency) => history.prices.quoteOn(symbol, currency, date),
    rateOf: (currency) => history.rates.rateOn(currency, baseCurrency, date)?.rate,
  }));
  return { points: points.filter((_, index) => !lacksRate[index]), atCost, missingRates };
}
