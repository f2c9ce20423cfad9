import { dayNumber, monthOf, shiftMonth, type Month } from '../dates';
import { MONTHS_PER_YEAR } from '../goal/recurrence';
import type { SplitHistory } from '../ledger/splits';
import type { Quote } from '../market/prices';
import { dec } from '../money';
import { monthsSpanned, type BacktestRequest } from '../records/backtestRun';
import { xirr, type CashFlow } from '../valuation/xirr';
import { sharedHistoryOf, type Close } from './history';
import type { BacktestOutcome, BacktestResults } from './results';

export interface Backtest extends BacktestRequest {
  currency: string;
  results: BacktestResults;
}

function outcomeOf(symbol: string, closes: readonly Close[], amount: number): BacktestOutcome {
  const flows: CashFlow[] = [];
  const curve: number[] = [];
  let shares = 0;
  let peak = 0;
  let deepestFall = 0;
  let month = '';
  for (const { date, price } of closes) {
    if (monthOf(date) !== month) {
      month = monthOf(date);
      shares += amount / price;
      flows.push({ day: dayNumber(date), amount: -amount });
    }
    const value = shares * price;
    curve[flows.length - 1] = value;
    peak = Math.max(peak, value);
    deepestFall = Math.max(deepestFall, 1 - value / peak);
  }
  const months = flows.length;
  const finalValue = curve[months - 1]!;
  const yearly = xirr([...flows, { day: dayNumber(closes[closes.length - 1]!.date), amount: finalValue }]);
  return {
    symbol,
    finalValue,
    cagrPct: ((finalValue / (amount * months)) ** (MONTHS_PER_YEAR / months) - 1) * 100,
    xirrPct: yearly === undefined ? undefined : yearly * 100,
    maxDrawdownPct: deepestFall * 100,
    curve: curve.map((value) => Math.round(value * 100) / 100),
  };
}

/** Buys each symbol at every month's first close. Throws a ProblemError where the history does not allow it. */
export function runBacktest(
  request: BacktestRequest,
  quotes: readonly Quote[],
  splits?: ReadonlyMap<string, SplitHistory>,
): Backtest {
  const { from, to, currency, closes } = sharedHistoryOf(request, quotes, splits);
  const months = monthsSpanned(monthOf(from), monthOf(to));
  const invested = dec(request.monthlyAmount).times(months).toNumber();
  const amount = Number(request.monthlyAmount);
  const outcomes = request.symbols.map((symbol, index) => outcomeOf(symbol, closes[index]!, amount));
  return { ...request, currency, results: { from, to, months, invested, outcomes } };
}

/** Whether the history covered fewer months than were asked for. */
export function isClipped({ startMonth, endMonth, results }: Backtest): boolean {
  return monthOf(results.from) !== startMonth || monthOf(results.to) !== endMonth;
}

/** The month of each point of the curves, and what had been invested by its end. */
export function investedCurveOf({ from, months, invested }: BacktestResults): { month: Month; invested: number }[] {
  return Array.from({ length: months }, (_, index) => ({
    month: shiftMonth(monthOf(from), index),
    invested: (invested * (index + 1)) / months,
  }));
}
