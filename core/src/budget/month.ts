import { byDate, compareText, groupBy } from '../collections';
import { monthOf, type Day, type Month } from '../dates';
import { dec, sumOf, type Dec } from '../money';
import type { BudgetEntry, BudgetKind } from '../records/budget';

export type EntriesByMonth = ReadonlyMap<Month, readonly BudgetEntry[]>;

/** Of the entries in the base currency. Others are never converted. */
export interface BudgetTotals {
  income: Dec;
  expense: Dec;
  balance: Dec;
  /** How many entries are in another currency, and so in none of these totals. */
  leftOut: number;
}

export interface BudgetDay {
  date: Day;
  /** In every currency: income first, then the largest. */
  entries: BudgetEntry[];
  totals: BudgetTotals;
}

export interface BudgetMonth {
  /** The days that have entries, newest first. */
  days: BudgetDay[];
  totals: BudgetTotals;
}

export function entriesByMonth(entries: Iterable<BudgetEntry>): EntriesByMonth {
  return groupBy(entries, ({ date }) => monthOf(date));
}

/** Negative for an expense. */
export function signedEntryAmount({ type, amount }: BudgetEntry): Dec {
  return type === 'expense' ? dec(amount).neg() : dec(amount);
}

export function budgetTotalsOf(entries: readonly BudgetEntry[], baseCurrency: string): BudgetTotals {
  const counted = entries.filter(({ currency }) => currency === baseCurrency);
  const totalOf = (kind: BudgetKind) => sumOf(counted, ({ type, amount }) => (type === kind ? amount : 0));
  const [income, expense] = [totalOf('income'), totalOf('expense')];
  return { income, expense, balance: income.minus(expense), leftOut: entries.length - counted.length };
}

function inDayOrder(a: BudgetEntry, b: BudgetEntry): number {
  if (a.type !== b.type) return a.type === 'income' ? -1 : 1;
  return dec(b.amount).comparedTo(a.amount) || compareText(a.id, b.id);
}

export function budgetMonthOf(book: EntriesByMonth, month: Month, baseCurrency: string): BudgetMonth {
  const entries = book.get(month) ?? [];
  const days = [...groupBy(entries, ({ date }) => date)].map(([date, own]) => ({
    date,
    entries: own.sort(inDayOrder),
    totals: budgetTotalsOf(own, baseCurrency),
  }));
  return { days: days.sort((a, b) => byDate(b, a)), totals: budgetTotalsOf(entries, baseCurrency) };
}
