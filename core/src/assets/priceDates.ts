import type { DayRange } from '../dates';
import type { RateBook } from '../market/rates';
import type { Portfolio } from '../valuation/portfolio';
import { priceNeedsOf } from './priceList';

/** The oldest and the newest date among the prices and rates that the value rests on, private assets aside. */
export function priceDatesOf(portfolio: Portfolio, rates: RateBook): DayRange | undefined {
  const dates = priceNeedsOf(portfolio, rates)
    .flatMap(({ assetClass, latest }) => (latest && assetClass !== 'private' ? latest.date : []))
    .sort();
  const [from, to] = [dates[0], dates[dates.length - 1]];
  return from && to ? { from, to } : undefined;
}
