import { groupBy } from '../collections';
import { addDays, lastThrough, type DayRange } from '../dates';
import { balanceOn } from '../ledger/cash';
import type { Ledger } from '../ledger/ledger';
import { floatOf, percentOf, roundMoney, sumOf, ZERO, type Dec } from '../money';
import { currenciesInLedger } from './snapshot';
import { passedThrough } from './passedThrough';
import type { GrowthPoint } from './point';
import { symbolMoves } from './symbolMove';

export const CHANGE_PARTS = ['market', 'currency', 'added'] as const;
export type ChangePart = (typeof CHANGE_PARTS)[number];

/** A change in net worth and the three parts that sum to it, in the base currency. */
export type ChangeParts = Record<'change' | ChangePart, Dec>;

export interface Change {
  from: GrowthPoint;
  to: GrowthPoint;
  exact: ChangeParts;
  /** For display: the change is that of the rounded totals, and `added` absorbs the rounding. */
  rounded: ChangeParts;
  /** Without deposits. Undefined where there was nothing to earn it on. */
  returnPct?: number;
}

/** A symbol's share of the market part, in the base currency. */
export interface Mover {
  symbol: string;
  amount: Dec;
}

export interface GrowthStep extends Change {
  movers: Mover[];
  /** Symbols with no price or rate at an end where they were held. Whatever they did counts as added. */
  unpriced: string[];
}

function partsOf(start: Dec, end: Dec, market: Dec, currency: Dec): ChangeParts {
  const change = end.minus(start);
  return { change, market, currency, added: change.minus(market).minus(currency) };
}

export function changeBetween(from: GrowthPoint, to: GrowthPoint, market: Dec, currency: Dec): Change {
  const round = (amount: Dec) => roundMoney(amount, to.currency);
  return {
    from,
    to,
    exact: partsOf(from.total, to.total, market, currency),
    rounded: partsOf(round(from.total), round(to.total), round(market), round(currency)),
  };
}

/** Beyond this many times the divisor, money that only passed through earned the gain, and no return is given. */
const MOST_PASSED_THROUGH = 2;

function workOutStep(ledger: Ledger, from: GrowthPoint, to: GrowthPoint): GrowthStep {
  const allMoves = symbolMoves(ledger, from, to);
  const movesByCurrency = groupBy(allMoves, ({ currency }) => currency);
  const movers: Mover[] = [];
  const unpriced: string[] = [];
  let [currencyPart, startValue, putIn] = [ZERO, ZERO, ZERO];

  for (const currency of currenciesInLedger(ledger)) {
    const moves = movesByCurrency.get(currency) ?? [];
    const endRate = to.rateOf(currency);
    const startRate = from.rateOf(currency) ?? endRate;
    for (const { symbol, gain } of moves) {
      if (!gain || !endRate) unpriced.push(symbol);
      else if (!gain.isZero()) movers.push({ symbol, amount: gain.times(endRate) });
    }
    if (!startRate || !endRate) continue;

    const cash = ledger.cash.filter((held) => held.currency === currency);
    const startCash = sumOf(cash, (held) => balanceOn(held, from.date));
    const cashPutIn = sumOf(cash, (held) => balanceOn(held, to.date)).minus(startCash);
    const heldAtStart = sumOf(moves, (move) => move.startValue).plus(startCash);
    currencyPart = currencyPart.plus(heldAtStart.times(endRate.minus(startRate)));
    startValue = startValue.plus(heldAtStart.times(startRate));
    putIn = putIn.plus(endRate.times(cashPutIn.plus(sumOf(moves, (move) => move.putIn))));
  }

  const market = sumOf(movers, ({ amount }) => amount);
  const divisor = putIn.gt(0) ? startValue.plus(putIn) : startValue;
  const isMeasurable = passedThrough(ledger, allMoves, from, to) <= MOST_PASSED_THROUGH * floatOf(divisor);
  const returnPct = isMeasurable ? percentOf(market.plus(currencyPart), divisor) : undefined;
  return { ...changeBetween(from, to, market, currencyPart), returnPct, movers, unpriced };
}

const stepsTo = new WeakMap<GrowthPoint, { ledger: Ledger; step: GrowthStep }>();

/** Remembered, so that a new price costs a report only its last step. */
export function stepBetween(ledger: Ledger, from: GrowthPoint, to: GrowthPoint): GrowthStep {
  const known = stepsTo.get(to);
  if (known?.ledger === ledger && known.step.from === from) return known.step;
  const step = workOutStep(ledger, from, to);
  stepsTo.set(to, { ledger, step });
  return step;
}

/** From the last recorded point before `now`'s day. `recorded` is oldest first. */
export function todaysChange(ledger: Ledger, recorded: readonly GrowthPoint[], now: GrowthPoint) {
  const before = lastThrough(recorded, addDays(now.date, -1));
  return before && stepBetween(ledger, before, now);
}

/** The largest moves up or down, without those that round to nothing. */
export function topMovers({ movers, to }: GrowthStep, count: number): Mover[] {
  return movers
    .filter(({ amount }) => !roundMoney(amount, to.currency).isZero())
    .sort((a, b) => b.amount.abs().comparedTo(a.amount.abs()))
    .slice(0, count);
}

/** The days whose transactions belong to a change. */
export function daysOfChange({ from, to }: Change): DayRange {
  return { from: addDays(from.date, 1), to: to.date };
}
