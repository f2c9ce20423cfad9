import { dec, decimalText, roundMoney, type Dec } from '../money';
import type { GoalTerms, GoalView } from './standing';

const AMOUNT_FIELDS = ['targetAmount', 'monthlyContribution', 'currentAssetsOverride'] as const;

// Far below any coin, so that a converted amount reads back as it was typed.
const CONVERTED_PLACES = 10;

/** The goal as an editor shows it: in the view's currency, where converted amounts are rounded to its coins. */
export function goalAsShown(goal: GoalTerms, view: GoalView): GoalTerms {
  const shown = { ...goal, currency: view.currency };
  for (const field of AMOUNT_FIELDS) {
    const kept = goal[field];
    if (kept !== undefined) shown[field] = decimalText(roundMoney(view.rate.times(kept), view.currency));
  }
  return shown;
}

/**
 * The goal to store after an editor that began with `goalAsShown` ended with `edited`. An amount that was left alone
 * keeps its worth and not its rounding. The goal stays in the currency in which its target was last typed.
 */
export function reviseGoal(goal: GoalTerms, view: GoalView, edited: GoalTerms): GoalTerms {
  const shown = goalAsShown(goal, view);
  const isUntouched = (field: (typeof AMOUNT_FIELDS)[number]) =>
    shown[field] !== undefined && edited[field] !== undefined && dec(shown[field]).eq(edited[field]);
  const currency = isUntouched('targetAmount') ? goal.currency : view.currency;
  const converted = (amount: Dec) => decimalText(amount.toDecimalPlaces(CONVERTED_PLACES));

  const revised = { ...edited, currency };
  for (const field of AMOUNT_FIELDS) {
    const typed = edited[field];
    if (typed === undefined) continue;
    if (isUntouched(field)) {
      const kept = goal[field]!;
      revised[field] = currency === goal.currency ? kept : converted(view.rate.times(kept));
    } else if (currency !== view.currency) {
      revised[field] = converted(dec(typed).div(view.rate));
    }
  }
  return revised;
}
