import { apportion } from '../assets/apportion';
import { compareText, groupBy } from '../collections';
import { monthsIn, shiftMonth, type Month } from '../dates';
import { dec, sumOf, type Dec } from '../money';
import { budgetTotalsOf, type EntriesByMonth } from './month';

const SPENDING_TREND_MONTHS = 6;

export interface CategorySpending {
  categoryId: string;
  amount: Dec;
  /** To one decimal place. A month's shares add up to exactly 100. */
  sharePct: number;
}

export interface MonthSpending {
  month: Month;
  amount: Dec;
  /** How many expenses are in another currency, and so not in the amount. */
  leftOut: number;
}

export interface SpendingStats extends MonthSpending {
  /** Largest first. */
  ranking: CategorySpending[];
  /** Oldest first, ending with this month. */
  trend: MonthSpending[];
  trendLeftOut: number;
}

/** Expenses only, and the base currency only. */
export function spendingStatsOf(book: EntriesByMonth, month: Month, baseCurrency: string): SpendingStats {
  const expensesIn = (shown: Month) => (book.get(shown) ?? []).filter(({ type }) => type === 'expense');
  const trend = monthsIn(shiftMonth(month, 1 - SPENDING_TREND_MONTHS), month).map((shown) => {
    const { expense, leftOut } = budgetTotalsOf(expensesIn(shown), baseCurrency);
    return { month: shown, amount: expense, leftOut };
  });
  const spent = trend[trend.length - 1]!;

  const counted = expensesIn(month).filter(({ currency }) => currency === baseCurrency);
  const ranked = [...groupBy(counted, ({ categoryId }) => categoryId)]
    .map(([categoryId, entries]) => ({ categoryId, amount: sumOf(entries, ({ amount }) => amount) }))
    .sort((a, b) => b.amount.comparedTo(a.amount) || compareText(a.categoryId, b.categoryId));
  const exactShares = ranked.map(({ amount }) => amount.times(100).div(spent.amount));
  const shares = apportion(exactShares, dec(100), 1);
  return {
    ...spent,
    ranking: ranked.map((row, index) => ({ ...row, sharePct: shares[index]!.toNumber() })),
    trend,
    trendLeftOut: trend.reduce((count, { leftOut }) => count + leftOut, 0),
  };
}
