import { compareText, groupBy } from '../collections';
import { monthsIn, shiftMonth, type Month } from '../dates';
import { sumOf, type Dec } from '../money';
import { budgetTotalsOf, type EntriesByMonth } from './month';

export const SPENDING_TREND_MONTHS = 6;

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

const TENTHS_IN_WHOLE = 1000;

/** Rounds each share down, then gives the tenths left over to those that lost the most. */
function sharesAddingUp(amounts: readonly Dec[], total: Dec): number[] {
  const shares = amounts.map((amount) => {
    const scaled = amount.times(TENTHS_IN_WHOLE);
    return { tenths: scaled.divToInt(total).toNumber(), lost: scaled.mod(total) };
  });
  const spare = shares.reduce((left, { tenths }) => left - tenths, TENTHS_IN_WHOLE);
  const byLoss = [...shares].sort((a, b) => b.lost.comparedTo(a.lost));
  for (const share of byLoss.slice(0, spare)) share.tenths += 1;
  return shares.map(({ tenths }) => tenths / 10);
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
  const shares = sharesAddingUp(
    ranked.map(({ amount }) => amount),
    spent.amount,
  );
  return {
    ...spent,
    ranking: ranked.map((row, index) => ({ ...row, sharePct: shares[index]! })),
    trend,
    trendLeftOut: trend.reduce((count, { leftOut }) => count + leftOut, 0),
  };
}
