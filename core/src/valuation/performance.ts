import { dayNumber, type Day } from '../dates';
import type { Position } from '../ledger/position';
import { isStale } from '../market/prices';
import type { RateBook } from '../market/rates';
import { floatOf, sumOf, ZERO, type Dec } from '../money';
import type { Transaction } from '../records/transaction';
import type { Holding } from './portfolio';
import { DAYS_PER_YEAR, xirr, type CashFlow } from './xirr';

/** Where and when holdings are measured. A Portfolio is one. */
export interface Viewpoint {
  baseCurrency: string;
  day: Day;
}

export const isOpening = ({ transaction }: { transaction: Transaction }) =>
  transaction.type === 'buy' && transaction.opening === true;

const stepsThrough = (position: Position, day: Day) => position.steps.filter(({ date }) => date <= day);

export function tradeDateRate(rates: RateBook, from: string, into: string, date: Day): Dec | undefined {
  const known = rates.rateOn(from, into, date);
  return known && !isStale(known.date, date) ? known.rate : undefined;
}

/** Keeps a figure of a position's history until the position, the rates or the viewpoint change. */
function perPosition<T>(workOut: (position: Position, rates: RateBook, currency: string, day: Day) => T) {
  const known = new WeakMap<Position, { rates: RateBook; figures: Map<string, T> }>();
  return (position: Position, rates: RateBook, currency: string, day: Day): T => {
    if (known.get(position)?.rates !== rates) known.set(position, { rates, figures: new Map() });
    const { figures } = known.get(position)!;
    if (!figures.has(currency + day)) figures.set(currency + day, workOut(position, rates, currency, day));
    return figures.get(currency + day) as T;
  };
}

const costAtTradeDateRates = perPosition((position, rates, into, day): Dec | undefined => {
  let converted: Dec | undefined = ZERO;
  let costBefore = ZERO;
  for (const step of stepsThrough(position, day)) {
    if (step.cost.isZero()) converted = ZERO;
    else if (step.transaction.type === 'buy') {
      const rate = isOpening(step) ? undefined : tradeDateRate(rates, position.currency, into, step.date);
      converted = rate && converted?.minus(step.amount.times(rate));
    } else if (step.transaction.type === 'sell') converted = converted?.times(step.cost).div(costBefore);
    costBefore = step.cost;
  }
  return converted;
});

const flowsIn = perPosition((position, rates, into, day): CashFlow[] | undefined => {
  const flows: CashFlow[] = [];
  for (const step of stepsThrough(position, day)) {
    if (isOpening(step)) return undefined;
    if (step.transaction.type === 'split') continue;
    const rate = tradeDateRate(rates, position.currency, into, step.date);
    if (!rate) return undefined;
    flows.push({ day: dayNumber(step.date), amount: floatOf(step.amount) * floatOf(rate) });
  }
  return flows;
});

/** Open cost at today's rate less the same cost at its trade-date rates, in the base currency. */
export function currencyGainOf(holdings: readonly Holding[], rates: RateBook, view: Viewpoint): Dec | undefined {
  const gains = holdings.map(({ position, currency, cost, rate }) => {
    if (currency === view.baseCurrency || cost.isZero()) return ZERO;
    const paid = costAtTradeDateRates(position, rates, view.baseCurrency, view.day);
    return paid && rate?.rate.times(cost).minus(paid);
  });
  return gains.includes(undefined) ? undefined : sumOf(gains, (gain) => gain!);
}

/**
 * XIRR as a percentage, in `view.baseCurrency` at trade-date rates: pass a holding's own currency for its own return.
 * Undefined under a year of history, with an opening position, or where a rate is missing.
 */
export function yearlyReturnPctOf(holdings: readonly Holding[], rates: RateBook, view: Viewpoint): number | undefined {
  const { baseCurrency, day } = view;
  const flows: CashFlow[] = [];
  for (const { position, currency, value, isOpen } of holdings) {
    const history = flowsIn(position, rates, baseCurrency, day);
    const worth = isOpen ? rates.convert({ amount: value, currency }, baseCurrency, day) : ZERO;
    if (!history || !worth) return undefined;
    for (const flow of history) flows.push(flow);
    if (isOpen) flows.push({ day: dayNumber(day), amount: worth.toNumber() });
  }
  const first = flows.reduce((earliest, flow) => Math.min(earliest, flow.day), Infinity);
  const last = flows.reduce((latest, flow) => Math.max(latest, flow.day), -Infinity);
  const rate = last - first >= DAYS_PER_YEAR ? xirr(flows) : undefined;
  return rate === undefined ? undefined : rate * 100;
}
