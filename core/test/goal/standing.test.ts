import { describe, expect, test } from 'vitest';
import { buildLedger, editingViewOf, goalAsShown, goalStandingOf, goalViewOf, monthsToGoal } from '../../src';
import { practiceOf, reviseGoal, type GoalTerms } from '../../src';
import { account, buy, deposit, dividend, marketOf, portfolioOf, quote, sell, withdraw } from '../support';

const TODAY = '2026-12-31';
const RATE = [quote('USD/KRW', '2026-12-01', 1400)];
const WON = { currency: 'KRW' };
const goal: GoalTerms = { ...WON, targetAmount: '1500000000', monthlyContribution: '3000000', annualReturnPct: '7' };

const settingOf = (transactions, quotes, base) => ({
  portfolio: portfolioOf(transactions, quotes, base, TODAY),
  accounts: new Map([account(), account('home', { countsTowardGoal: false })].map((each) => [each.id, each])),
  rates: marketOf(quotes).rates,
});

describe('a goal against live holdings', () => {
  const savings = [deposit('2026-01-05', 160_000_000, WON), buy('2026-01-05', 1000, 100)];

  test('keeps its date in another base currency', () => {
    const inWon = goalStandingOf(goal, settingOf(savings, RATE, 'KRW'));
    const inDollars = goalStandingOf(goal, settingOf(savings, RATE, 'USD'));
    expect(inWon.plan.current).toBe(300_000_000);
    expect(inDollars.plan.target).toBeCloseTo(1_071_428.57, 2);
    expect([monthsToGoal(inWon.plan), monthsToGoal(inDollars.plan)]).toEqual([159, 159]);
  });

  test('without a rate stays in its own currency, and says what it left out', () => {
    const { currency, plan, excluded } = goalStandingOf(goal, settingOf(savings, [], 'USD'));
    expect(currency).toBe('KRW');
    expect(plan).toMatchObject({ target: 1.5e9, current: 160_000_000 });
    expect(excluded.map((money) => `${money.amount} ${money.currency}`)).toEqual(['100000 USD']);
  });

  test('counts what net worth counts, also with no rate into its own currency', () => {
    const yen = [deposit('2026-01-05', 10_000_000, { currency: 'JPY' })];
    const setting = settingOf(yen, [...RATE, quote('JPY/KRW', '2026-12-01', 9)], 'KRW');
    const { plan, excluded } = goalStandingOf({ ...goal, currency: 'USD' }, setting);
    expect([plan.current, excluded]).toEqual([90_000_000, []]);
  });

  test('leaves out accounts that do not count', () => {
    const withHome = [...savings, deposit('2026-01-05', 5e8, { ...WON, accountId: 'home' })];
    const standing = goalStandingOf(goal, settingOf(withHome, RATE, 'KRW'));
    expect(standing).toMatchObject({
      plan: { current: 3e8 },
      accountsLeftOut: 1,
      isOverridden: false,
      hasUnpriced: true,
    });
  });

  test('an override replaces the live value, even one of zero', () => {
    const standing = goalStandingOf({ ...goal, currentAssetsOverride: '0' }, settingOf(savings, RATE, 'KRW'));
    expect(standing).toMatchObject({ plan: { current: 0 }, isOverridden: true });
    expect(standing.live.toFixed()).toBe('300000000');
  });
});

describe('editing a won goal in dollars', () => {
  const setting = settingOf([], RATE, 'USD');
  const view = editingViewOf(goal, setting);
  const shown = goalAsShown(goal, view);

  test('saving it untouched changes nothing', () => {
    expect(shown).toMatchObject({ currency: 'USD', targetAmount: '1071428.57', monthlyContribution: '2142.86' });
    expect(reviseGoal(goal, view, shown)).toEqual(goal);
    expect(reviseGoal(goal, view, { ...shown, annualReturnPct: '5' })).toEqual({ ...goal, annualReturnPct: '5' });
  });

  test('a new monthly amount leaves the target in won', () => {
    const revised = reviseGoal(goal, view, { ...shown, monthlyContribution: '2500', currentAssetsOverride: '10' });
    expect(revised).toEqual({ ...goal, monthlyContribution: '3500000', currentAssetsOverride: '14000' });
  });

  test('a new target moves the goal to dollars', () => {
    expect(reviseGoal(goal, view, { ...shown, targetAmount: '1000000' })).toMatchObject({
      currency: 'USD',
      targetAmount: '1000000',
      monthlyContribution: '2142.8571428571',
    });
  });

  test('a goal that would not fit the fields is edited as it is kept', () => {
    expect(editingViewOf({ ...goal, targetAmount: '1' }, setting).currency).toBe('KRW');
    const vast = { ...goal, currency: 'USD', targetAmount: '10000000000000' };
    expect(editingViewOf(vast, settingOf([], RATE, 'KRW')).currency).toBe('USD');
  });
});

describe('plan against practice', () => {
  const practice = (transactions, quotes = RATE, base = 'USD') => {
    const setting = settingOf(transactions, quotes, base);
    return practiceOf(buildLedger(transactions), goalViewOf(base, setting), setting, TODAY);
  };

  test('counts only money that came from outside, in full months after the first', () => {
    const { months, average } = practice([
      deposit('2026-08-31', 50_000),
      deposit('2026-09-01', 1000),
      buy('2026-09-02', 10, 100, { fee: 5 }),
      buy('2026-09-03', 10, 100, { settlesCash: true }),
      buy('2026-09-04', 10, 100, { opening: true }),
      dividend('2026-10-05', 30, 1),
      deposit('2026-10-06', 9000, { accountId: 'new' }),
      withdraw('2026-11-07', 300),
      sell('2026-11-30', 2, 110, { fee: 15 }),
      deposit('2026-12-01', 7000),
      deposit('2026-01-01', 1, { accountId: 'home' }),
      deposit('2026-11-01', 8000, { accountId: 'home' }),
    ]);
    expect(months).toEqual([
      { month: '2026-09', added: 2005 },
      { month: '2026-10', added: 0 },
      { month: '2026-11', added: -505 },
    ]);
    expect(average).toBe(500);
  });

  test('waits for three months, and looks back twelve at most', () => {
    expect(practice([])).toEqual({ months: [], average: undefined, excluded: [] });
    expect(practice([deposit('2026-09-01', 1), deposit('2026-10-01', 1)]).average).toBeUndefined();
    const { months, average } = practice(['2020-01-01', '2025-11-30', '2025-12-01'].map((day) => deposit(day, 1200)));
    expect([months.length, months[0].month, average]).toEqual([12, '2025-12', 100]);
  });

  test('converts, or says what it could not', () => {
    const transactions = [deposit('2026-08-01', 1), deposit('2026-09-01', 300)];
    expect(practice(transactions, RATE, 'KRW').average).toBe(140_000);
    const { average, excluded } = practice(transactions, [], 'KRW');
    expect([average, excluded[0].amount.toFixed()]).toEqual([0, '300']);
  });
});
