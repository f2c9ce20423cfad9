import type { Day } from '../dates';
import { LIMITS } from '../limits';
import type { RateBook } from '../market/rates';
import { dec, ONE, sumOf, totalsByCurrency, type Dec, type Money } from '../money';
import type { Account } from '../records/account';
import type { Goal } from '../records/goal';
import { assetsTowardGoal, type Portfolio } from '../valuation/portfolio';
import type { GoalPlan } from './recurrence';

export type GoalTerms = Omit<Goal, 'id' | 'updatedAt'>;

/** What a goal is measured against. */
export interface GoalSetting {
  portfolio: Portfolio;
  accounts: ReadonlyMap<string, Account>;
  rates: RateBook;
}

/** How a goal that is kept in one currency is shown. */
export interface GoalView {
  keptIn: string;
  /** The base currency, or `keptIn` where no rate joins the two. */
  currency: string;
  /** One unit of `keptIn` in `currency`. */
  rate: Dec;
}

export interface GoalStanding extends GoalView {
  /** In `currency`. */
  plan: GoalPlan;
  /** The accounts that count toward the goal, in `currency`. */
  live: Dec;
  isOverridden: boolean;
  /** Left out of `live` for want of a rate. */
  excluded: Money[];
  /** How many accounts with something in them do not count toward the goal. */
  accountsLeftOut: number;
  /** Some of `live` is at average cost, for want of a price. */
  hasUnpriced: boolean;
}

export function goalViewOf(keptIn: string, { portfolio, rates }: GoalSetting): GoalView {
  const rate = rates.rateOn(keptIn, portfolio.baseCurrency, portfolio.day)?.rate;
  return rate ? { keptIn, currency: portfolio.baseCurrency, rate } : ownViewOf(keptIn);
}

const ownViewOf = (keptIn: string): GoalView => ({ keptIn, currency: keptIn, rate: ONE });

/** As `goalViewOf`, except that a goal whose converted amounts would break a field's limits stays as it is kept. */
export function editingViewOf(goal: GoalTerms, setting: GoalSetting): GoalView {
  const view = goalViewOf(goal.currency, setting);
  const amounts = [goal.targetAmount, goal.monthlyContribution, goal.currentAssetsOverride ?? 0];
  const fits = amounts.every((amount) => view.rate.times(amount).abs().lte(LIMITS.amount));
  return fits && view.rate.times(goal.targetAmount).gte(1) ? view : ownViewOf(goal.currency);
}

/** Amounts pass through the goal's own currency, so that no date depends on the currency in which it is shown. */
export function totalInView(amounts: Iterable<Money>, view: GoalView, rates: RateBook, day: Day) {
  const converted = totalsByCurrency(amounts).map((money) => ({
    money,
    kept: rates.convert(money, view.keptIn, day) ?? rates.convert(money, view.currency, day)?.div(view.rate),
  }));
  return {
    total: sumOf(converted, ({ kept }) => kept ?? 0).times(view.rate),
    excluded: converted.filter(({ kept }) => !kept).map(({ money }) => money),
  };
}

export function liveAssetsOf(view: GoalView, { portfolio, accounts, rates }: GoalSetting) {
  const { holdings, cash } = assetsTowardGoal(portfolio, accounts);
  const amounts = [
    ...holdings.map(({ value, currency }) => ({ amount: value, currency })),
    ...cash.map(({ balance, currency }) => ({ amount: balance, currency })),
  ];
  return totalInView(amounts, view, rates, portfolio.day);
}

function accountsLeftOutOf({ portfolio, accounts }: GoalSetting): number {
  const inUse = [...portfolio.holdings.filter(({ isOpen }) => isOpen), ...portfolio.cash];
  const ids = new Set(inUse.map(({ accountId }) => accountId));
  return [...ids].filter((id) => accounts.get(id)?.countsTowardGoal === false).length;
}

export function goalStandingOf(goal: GoalTerms, setting: GoalSetting): GoalStanding {
  const view = goalViewOf(goal.currency, setting);
  const { total: live, excluded } = liveAssetsOf(view, setting);
  const shown = (amount: string) => dec(amount).times(view.rate).toNumber();
  const override = goal.currentAssetsOverride;
  return {
    ...view,
    plan: {
      target: shown(goal.targetAmount),
      current: override === undefined ? live.toNumber() : shown(override),
      monthly: shown(goal.monthlyContribution),
      returnPct: Number(goal.annualReturnPct),
      inflationPct: Number(goal.inflationPct ?? 0),
    },
    live,
    isOverridden: override !== undefined,
    excluded,
    accountsLeftOut: accountsLeftOutOf(setting),
    hasUnpriced: assetsTowardGoal(setting.portfolio, setting.accounts).holdings.some(
      ({ isOpen, quote }) => isOpen && !quote,
    ),
  };
}
