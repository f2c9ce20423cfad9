import { compareText, groupBy } from '../collections';
import { addDays, countThrough, type Day, type DayRange } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Position } from '../ledger/position';
import { perShareOn } from '../ledger/splits';
import type { DividendEvent } from '../market/dividendEvents';
import { sumOf, ZERO, type Dec } from '../money';
import { isSplit } from '../records/transaction';

/** An event applied to the user's shares. `shares` and `perShare` are both in the shares of the ex-date. */
export interface ExpectedDividend {
  event: DividendEvent;
  /** In all accounts together. */
  shares: Dec;
  perShare: Dec;
  /** Before tax, in the event's currency. */
  amount: Dec;
}

export type DividendPayer = Pick<Position, 'symbol' | 'currency'>;

function payingPositions({ positions }: Ledger): Position[] {
  return positions.filter(paysDividends);
}

export const paysDividends = ({ assetClass }: Pick<Position, 'assetClass'>) =>
  assetClass !== 'crypto' && assetClass !== 'private';

/** A split takes effect before the day opens; that day's trades come after. */
function sharesAtOpen({ steps }: Position, day: Day): Dec {
  const before = countThrough(steps, addDays(day, -1));
  const next = steps[before];
  const opening = next?.date === day && isSplit(next.transaction) ? next : steps[before - 1];
  return opening?.quantity ?? ZERO;
}

function isHeldDuring({ steps }: Position, { from, to }: DayRange): boolean {
  const carriedIn = Math.max(0, countThrough(steps, addDays(from, -1)) - 1);
  return steps.slice(carriedIn, countThrough(steps, to)).some(({ quantity }) => quantity.gt(0));
}

/** The stocks and ETFs held at some time in the range, by symbol. */
export function dividendPayersIn(ledger: Ledger, range: DayRange): DividendPayer[] {
  const held = payingPositions(ledger).filter((position) => isHeldDuring(position, range));
  return [...new Map(held.map(({ symbol, currency }) => [symbol, { symbol, currency }])).values()].sort((a, b) =>
    compareText(a.symbol, b.symbol),
  );
}

/**
 * The events that the user has shares for. One that they typed stays even with no shares, so that it can still be
 * found, corrected or deleted.
 */
export function expectedDividendsOf(ledger: Ledger, events: readonly DividendEvent[]): ExpectedDividend[] {
  const positions = groupBy(payingPositions(ledger), ({ symbol }) => symbol);
  return events.flatMap((event) => {
    const { symbol, currency, exDate, amountPerShare, adjustedThrough } = event;
    const earning = positions.get(symbol)?.filter((position) => position.currency === currency) ?? [];
    const shares = sumOf(earning, (position) => sharesAtOpen(position, exDate));
    if (shares.isZero() && event.source !== 'typed') return [];
    const perShare = perShareOn(exDate, amountPerShare, adjustedThrough, ledger.splits.get(symbol));
    return [{ event, shares, perShare, amount: shares.times(perShare) }];
  });
}
