import { groupBy } from '../collections';
import { countThrough, type Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import type { Position } from '../ledger/position';
import type { Quote } from '../market/prices';
import { perShareOn, type SplitHistory } from '../ledger/splits';
import { floatOf } from '../money';
import type { Market } from '../valuation/portfolio';
import { currenciesInLedger } from './snapshot';

/** One float per day asked for, in the base currency. */
export interface ValueSeries {
  total: Float64Array;
  invested: Float64Array;
  /** 1 on days whose figures leave something out for want of a rate. */
  lacksRate: Uint8Array;
  /** Currencies that were held on such a day. */
  missingRates: string[];
  /** Symbols that were held with no price, and so valued at cost, on any of the days. */
  atCost: string[];
}

/** How many of the rising `days` come before `day`. */
function countBefore(days: readonly Day[], day: Day): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle]! < day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Calls `visit` with each date-sorted item that is the latest on some days, and those days' indexes. */
function sweep<T extends { date: Day }>(
  items: readonly T[],
  days: readonly Day[],
  visit: (item: T, start: number, end: number) => void,
) {
  for (let index = items.length - 1, end = days.length; index >= 0 && end > 0; index--) {
    const start = countBefore(days, items[index]!.date);
    if (start < end) visit(items[index]!, start, end);
    end = start;
  }
}

function addOver(series: Float64Array, start: number, end: number, amount: number) {
  for (let index = start; index < end; index++) series[index]! += amount;
}

function addPricedOver(series: Float64Array, start: number, end: number, quantity: number, prices: Float64Array) {
  for (let index = start; index < end; index++) series[index]! += quantity * prices[index]!;
}

/** Each day's price in that day's shares, from the first quote on. */
function pricesOver(quotes: readonly Quote[], splits: SplitHistory | undefined, days: readonly Day[]): Float64Array {
  const prices = new Float64Array(days.length);
  const factors = new Map<number, number>();
  const splitFactor = (history: SplitHistory, day: Day, givenAsOf: Day) => {
    const eras = countThrough(history, day) * (history.length + 1) + countThrough(history, givenAsOf);
    if (!factors.has(eras)) factors.set(eras, perShareOn(day, 1, givenAsOf, history).toNumber());
    return factors.get(eras)!;
  };
  let known = countThrough(quotes, days[0] ?? '');
  for (let index = 0; index < days.length; index++) {
    const day = days[index]!;
    // Most days have a close of their own, and testing texts for equality is much cheaper than ordering them.
    if (quotes[known]?.date === day) known++;
    else while (known < quotes.length && quotes[known]!.date <= day) known++;
    if (known === 0) continue;
    const { price, adjustedThrough } = quotes[known - 1]!;
    prices[index] = Number(price) * (splits ? splitFactor(splits, day, adjustedThrough) : 1);
  }
  return prices;
}

/** Everything held in one currency, in that currency. */
class Holdings {
  readonly value: Float64Array;
  readonly invested: Float64Array;
  readonly held: Uint8Array;

  constructor(private readonly days: readonly Day[]) {
    this.value = new Float64Array(days.length);
    this.invested = new Float64Array(days.length);
    this.held = new Uint8Array(days.length);
  }

  addCash({ steps }: Ledger['cash'][number]) {
    sweep(steps, this.days, ({ balance }, start, end) => {
      if (balance.isZero()) return;
      const amount = floatOf(balance);
      addOver(this.value, start, end, amount);
      addOver(this.invested, start, end, amount);
      this.held.fill(1, start, end);
    });
  }

  /** Returns whether it was ever valued at cost. */
  addPosition({ steps }: Position, prices: Float64Array, firstPriced: number): boolean {
    let atCost = false;
    sweep(steps, this.days, (step, start, end) => {
      if (step.quantity.isZero()) return;
      const cost = floatOf(step.cost);
      const priced = Math.min(Math.max(start, firstPriced), end);
      atCost ||= start < priced;
      addOver(this.value, start, priced, cost);
      addPricedOver(this.value, priced, end, floatOf(step.quantity), prices);
      addOver(this.invested, start, end, cost);
      this.held.fill(1, start, end);
    });
    return atCost;
  }
}

/**
 * The totals of `valuePortfolio` for many days at once, as floats: one pass over the ledger's steps and each
 * symbol's quotes. `days` are in rising order and need not be consecutive.
 */
export function valueOverDays(ledger: Ledger, market: Market, baseCurrency: string, days: readonly Day[]): ValueSeries {
  const byCurrency = new Map(currenciesInLedger(ledger).map((currency) => [currency, new Holdings(days)]));
  const atCost = new Set<string>();
  for (const cash of ledger.cash) byCurrency.get(cash.currency)!.addCash(cash);
  for (const [symbol, positions] of groupBy(ledger.positions, (position) => position.symbol)) {
    const { currency } = positions[0]!;
    const quotes = market.prices.series(symbol, currency);
    const prices = pricesOver(quotes, ledger.splits.get(symbol), days);
    const firstPriced = quotes[0] ? countBefore(days, quotes[0].date) : days.length;
    for (const position of positions) {
      if (byCurrency.get(currency)!.addPosition(position, prices, firstPriced)) atCost.add(symbol);
    }
  }

  const total = new Float64Array(days.length);
  const invested = new Float64Array(days.length);
  const lacksRate = new Uint8Array(days.length);
  const missingRates = new Set<string>();
  for (const [currency, holdings] of byCurrency) {
    days.forEach((day, index) => {
      if (!holdings.held[index]) return;
      const rate = currency === baseCurrency ? 1 : market.rates.rateOn(currency, baseCurrency, day)?.rate.toNumber();
      if (rate === undefined) {
        lacksRate[index] = 1;
        missingRates.add(currency);
      } else {
        total[index]! += holdings.value[index]! * rate;
        invested[index]! += holdings.invested[index]! * rate;
      }
    });
  }
  return { total, invested, lacksRate, missingRates: [...missingRates], atCost: [...atCost].sort() };
}
