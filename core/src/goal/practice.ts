import { groupBy } from '../collections';
import { countThrough, lastDayOf, monthOf, monthsIn, shiftMonth, type Day, type Month } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { moneyPutInBy } from '../ledger/moneyIn';
import { sumOf, totalsByCurrency, type Money } from '../money';
import { isOpening } from '../valuation/performance';
import { totalInView, type GoalSetting, type GoalView } from './standing';

export const PRACTICE_MONTHS = { least: 3, most: 12 } as const;

export interface Practice {
  /** The full months that count, oldest first. */
  months: { month: Month; added: number }[];
  /** Undefined until there are enough months to go by. */
  average?: number;
  /** Left out for want of a rate. */
  excluded: Money[];
}

/** The money really added in each of the last full months, in the view's currency at the latest rates. */
export function practiceOf(ledger: Ledger, view: GoalView, setting: GoalSetting, today: Day): Practice {
  const { accounts, rates, portfolio } = setting;
  const lastMonth = shiftMonth(monthOf(today), -1);
  const beforeWindow = shiftMonth(lastMonth, -PRACTICE_MONTHS.most);
  const histories = [...ledger.positions, ...ledger.cash].filter(
    ({ accountId, steps }) => steps.length > 0 && accounts.get(accountId)?.countsTowardGoal !== false,
  );

  const flows: (Money & { month: Month })[] = [];
  let skippedThrough = lastMonth;
  for (const own of groupBy(histories, ({ accountId }) => accountId).values()) {
    // An account's first month is mostly what was there before, entered at once.
    const firstMonth = own.map(({ steps }) => monthOf(steps[0]!.date)).sort()[0]!;
    const skipped = firstMonth > beforeWindow ? firstMonth : beforeWindow;
    if (skipped < skippedThrough) skippedThrough = skipped;
    const [after, through] = [lastDayOf(skipped), lastDayOf(lastMonth)];
    for (const { steps, currency } of own) {
      for (const step of steps.slice(countThrough(steps, after), countThrough(steps, through))) {
        const amount = isOpening(step) ? undefined : moneyPutInBy(step);
        if (amount) flows.push({ month: monthOf(step.date), amount, currency });
      }
    }
  }

  const byMonth = groupBy(flows, ({ month }) => month);
  const totals = monthsIn(shiftMonth(skippedThrough, 1), lastMonth).map((month) => ({
    month,
    ...totalInView(byMonth.get(month) ?? [], view, rates, portfolio.day),
  }));
  const isEnough = totals.length >= PRACTICE_MONTHS.least;
  return {
    months: totals.map(({ month, total }) => ({ month, added: total.toNumber() })),
    average: isEnough ? sumOf(totals, ({ total }) => total).toNumber() / totals.length : undefined,
    excluded: totalsByCurrency(totals.flatMap(({ excluded }) => excluded)),
  };
}
