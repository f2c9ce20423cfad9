import { groupBy } from '../collections';
import { countThrough, type Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Position, PositionState, PositionStep } from '../ledger/position';
import { priceOn, quoteOfTyped, type Quote } from '../market/prices';
import { sumOf, ZERO, type Dec } from '../money';
import { inLedgerOrder, isTrade } from '../records/transaction';
import type { GrowthPoint } from './point';

/** What one symbol, over all accounts, did between two points. Amounts are in its own currency. */
export interface SymbolMove {
  symbol: string;
  currency: string;
  startValue: Dec;
  putIn: Dec;
  steps: readonly PositionStep[];
  /** Undefined where it had no market price at an end where it was held. */
  gain?: Dec;
}

// Restating a price across a 3-for-1 split and back leaves dust in the fortieth digit.
const GAIN_PLACES = 18;

function spanOf(positions: readonly Position[], from: Day, to: Day) {
  const atStart: PositionState[] = [];
  const between: PositionStep[] = [];
  let heldAtEnd = false;
  for (const { steps } of positions) {
    const [first, end] = [countThrough(steps, from), countThrough(steps, to)];
    if (steps[first - 1]?.quantity.isZero() === false) atStart.push(steps[first - 1]!);
    heldAtEnd ||= steps[end - 1]?.quantity.isZero() === false;
    for (let index = first; index < end; index++) between.push(steps[index]!);
  }
  return { atStart, between, heldAtEnd };
}

/** A position closed during a step ends at the price that its last shares fetched. */
function lastSaleQuote(steps: readonly PositionStep[]): Quote | undefined {
  const sales = steps.flatMap(({ transaction }) => (transaction.type === 'sell' ? transaction : []));
  const last = sales.sort(inLedgerOrder)[sales.length - 1];
  return last && quoteOfTyped(last);
}

/**
 * The gain is value at the end, less value at the start, less money put in. It is summed lot by lot, which comes to
 * the same and keeps the fraction that a split rounds away out of it.
 */
function moveOf(positions: readonly Position[], ledger: Ledger, from: GrowthPoint, to: GrowthPoint) {
  const { atStart, between, heldAtEnd } = spanOf(positions, from.date, to.date);
  if (atStart.length === 0 && between.length === 0) return [];
  const { symbol, currency } = positions[0]!;
  const splits = ledger.splits.get(symbol);
  const startQuote = from.quoteOf(symbol, currency);
  const endQuote = heldAtEnd ? to.quoteOf(symbol, currency) : (lastSaleQuote(between) ?? startQuote);
  const worthAtEnd = (shares: Dec | string, day: Day) => endQuote && priceOn(day, endQuote, splits).times(shares);

  const startShares = sumOf(atStart, ({ quantity }) => quantity);
  const startValue = startQuote
    ? priceOn(from.date, startQuote, splits).times(startShares)
    : sumOf(atStart, ({ cost }) => cost);
  let endValue = worthAtEnd(startShares, from.date) ?? ZERO;
  let putIn = ZERO;
  for (const { transaction: trade, amount } of between) {
    if (!isTrade(trade)) continue;
    if (trade.type === 'dividend') {
      if (trade.settlesCash) putIn = putIn.minus(amount);
      continue;
    }
    const worth = worthAtEnd(trade.type === 'buy' ? trade.quantity : `-${trade.quantity}`, trade.date);
    const countsAtEndPrice = trade.opening || (endQuote && trade.date > endQuote.date);
    putIn = worth && countsAtEndPrice ? putIn.plus(worth) : putIn.minus(amount);
    endValue = endValue.plus(worth ?? ZERO);
  }

  const unpriced = (atStart.length > 0 && !startQuote) || (heldAtEnd && !endQuote);
  const gain = unpriced ? undefined : endValue.minus(startValue).minus(putIn).toDecimalPlaces(GAIN_PLACES);
  return [{ symbol, currency, startValue, putIn, steps: between, gain }];
}

/** Quantities and flows come from the ledger as it is now, prices from the two points. */
export function symbolMoves(ledger: Ledger, from: GrowthPoint, to: GrowthPoint): SymbolMove[] {
  const bySymbol = groupBy(ledger.positions, ({ symbol }) => symbol);
  return [...bySymbol.values()].flatMap((positions) => moveOf(positions, ledger, from, to));
}
