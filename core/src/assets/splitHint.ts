import { daysBetween, lastThrough } from '../dates';
import type { Position } from '../ledger/position';
import type { SplitHistory } from '../ledger/splits';
import { priceOn, type Quote } from '../market/prices';
import type { Dec } from '../money';
import type { Trade } from '../records/transaction';

const PLAUSIBLE = { lowest: '0.7', highest: '1.4' };

// A trade in New York on Friday is dated Saturday in Seoul, so a day with no close takes the one just before it.
const DAYS_WITHOUT_CLOSE = 3;

export interface SplitHint {
  buy: Trade;
  /** That day's close, in that day's shares as far as the recorded splits tell. */
  close: Dec;
}

/** The latest buy whose price is far from its day's close: a missing split came after it. */
export function missingSplitHint(
  positions: readonly Position[],
  quotes: readonly Quote[],
  splits?: SplitHistory,
): SplitHint | undefined {
  let hint: SplitHint | undefined;
  for (const { steps } of positions) {
    for (const { date, transaction } of steps) {
      if (transaction.type !== 'buy' || transaction.opening || (hint && hint.buy.date >= date)) continue;
      const quote = lastThrough(quotes, date);
      if (!quote || daysBetween(quote.date, date) > DAYS_WITHOUT_CLOSE) continue;
      const close = priceOn(date, quote, splits);
      const { price } = transaction;
      if (close.times(PLAUSIBLE.highest).lt(price) || close.times(PLAUSIBLE.lowest).gt(price)) {
        hint = { buy: transaction, close };
      }
    }
  }
  return hint;
}
