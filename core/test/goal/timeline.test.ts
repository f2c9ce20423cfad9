import { describe, expect, test } from 'vitest';
import { chartHorizonOf, chartMonthsOf, coastPointOf, dateShiftOf, forecastOf, goalProgressPct } from '../../src';
import { milestonesOf, monthlyNeeded, monthlyScaleOf, monthsToGoal, projectionAt, realReturnPct } from '../../src';
import {
  coastYearsOf,
  pathToGoal,
  remediesOf,
  roundedForecastRow,
  spendingFor,
  targetForSpending,
  valueAfter,
} from '../../src';
import { large, simulated, small } from './plans';

describe('the timeline', () => {
  test('1,000,000 from 100,000 with 10,000 a month at 7% takes 70 months', () => {
    expect(monthsToGoal(small)).toBe(70);
    expect(valueAfter(small, 61)).toBeCloseTo(867_032.29, 2);
    expect(valueAfter(small, 69)).toBeCloseTo(988_637.05, 2);
    expect(valueAfter(small, 70)).toBeCloseTo(1_004_226.95, 2);
  });

  test.each([
    [{ inflationPct: 2 }, 75],
    [{ returnPct: 0 }, 90],
    [{ returnPct: 3, inflationPct: 3 }, 90],
    [{ returnPct: -5 }, 120],
    [{ returnPct: -20 }, undefined],
    [{ returnPct: 0, monthly: 0 }, undefined],
    [{ current: 1_000_000, returnPct: -20, monthly: 0 }, 0],
    [{ target: 108_000, returnPct: 8, monthly: 0 }, 12],
    [{ target: 1200, current: 0, monthly: 1, returnPct: 0 }, 1200],
    [{ target: 1201, current: 0, monthly: 1, returnPct: 0 }, undefined],
    [{ target: 1, current: 0, monthly: 0.1, returnPct: 0 }, 10],
    [{ target: 1e13, current: 1e13 - 1, monthly: 0, returnPct: 0 }, undefined],
    [{ target: 1e13, current: 1e13 - 3, monthly: 1, returnPct: 0 }, 3],
    [{ current: -100_000, returnPct: 0 }, 110],
    [{ current: -2_000_000 }, undefined],
  ])('with %o it takes %s', (change, months) => {
    expect(monthsToGoal({ ...small, ...change })).toBe(months);
  });

  test('inflation divides the return', () => {
    expect(realReturnPct({ ...small, inflationPct: 2 })).toBeCloseTo(4.902, 3);
  });

  test('progress is never below 0, and 100 only once reached', () => {
    const progress = [-5, 290_000, 999_999.99, 3_000_000].map((current) => goalProgressPct({ ...small, current }));
    expect(progress).toEqual([0, 29, 99.9, 100]);
  });

  test('the chart keeps money put in apart from growth', () => {
    const [today, inAYear] = projectionAt(small, [0, 12]);
    expect(today).toEqual({ month: 0, value: 100_000, putIn: 100_000, growth: 0 });
    expect(inAYear.putIn).toBe(220_000);
    expect(inAYear.growth).toBeCloseTo(10_802.97, 2);
  });

  test('a path ends at the goal, or at the horizon before it', () => {
    expect([84, 48].map((horizon) => pathToGoal(small, horizon).at(-1)!.month)).toEqual([70, 48]);
  });

  test.each([undefined, 0, 1, 70, 159, 700, 1200])('the chart of a wait of %s months holds the goal', (wait) => {
    const months = chartMonthsOf(chartHorizonOf(wait));
    expect(months.at(-1)).toBe(chartHorizonOf(wait));
    expect(months.at(-1)).toBeGreaterThanOrEqual(wait ?? 0);
    expect(months.length).toBeLessThanOrEqual(101);
  });
});

describe('milestones', () => {
  test('each quarter has its month, and one that is passed has none to wait', () => {
    const months = (plan) => milestonesOf(plan).map((milestone) => milestone.months);
    expect(months({ ...small, returnPct: 0 })).toEqual([15, 40, 65, 90]);
    expect(months({ ...small, current: 500_000, returnPct: 0 })).toEqual([0, 0, 25, 50]);
    expect(months({ ...small, returnPct: -20 }).map((wait) => wait !== undefined)).toEqual([true, true, false, false]);
  });

  test('the coast point is the first month from which growth alone is in time', () => {
    const coast = coastPointOf(large, '2027-01-06', 2045) as any;
    const horizon = 18 * 12 + 11;
    const stoppingAfter = (months) => monthsToGoal({ ...large, current: valueAfter(large, months), monthly: 0 })!;
    expect(valueAfter({ ...large, current: coast.amount, monthly: 0 }, horizon - coast.months)).toBeCloseTo(1.5e9, 2);
    expect(coast.months + stoppingAfter(coast.months)).toBeLessThanOrEqual(horizon);
    expect(coast.months - 1 + stoppingAfter(coast.months - 1)).toBeGreaterThan(horizon);
  });

  test("its year is the picked one while that is still ahead, or else ten after the goal's", () => {
    const years = [undefined, 2045, 2026].map((picked) => coastYearsOf(large, '2027-01-06', picked).year);
    expect(years).toEqual([2050, 2045, 2050]);
    expect(coastYearsOf(large, '2027-01-06', 2035).years.slice(0, 3)).toEqual([2035, 2040, 2041]);
  });

  test('it may be passed already, too late for the year, or without growth to coast on', () => {
    expect(coastPointOf(large, '2027-01-06', 2060)).toEqual({
      kind: 'found',
      months: 0,
      amount: expect.closeTo(1.5e9 / 1.07 ** (33 + 11 / 12), 2),
    });
    expect(coastPointOf(large, '2027-01-06', 2035)).toEqual({ kind: 'yearTooSoon' });
    expect(coastPointOf({ ...large, inflationPct: 7 }, '2027-01-06', 2090)).toEqual({ kind: 'noGrowth' });
  });
});

describe('what would change it', () => {
  test('₩500,000 more is 10 months sooner; 5% gives 190 months and 9% gives 138', () => {
    expect(monthsToGoal(large)).toBe(159);
    expect(dateShiftOf(159, monthsToGoal({ ...large, monthly: 3.5e6 }))).toEqual({ kind: 'sooner', months: 10 });
    expect(monthsToGoal({ ...large, returnPct: 5 })).toBe(190);
    expect(monthsToGoal({ ...large, returnPct: 9 })).toBe(138);
    expect(dateShiftOf(159, 190)).toEqual({ kind: 'later', months: 31 });
    expect(dateShiftOf(undefined, 190)).toEqual({ kind: 'nowReachable' });
    expect(dateShiftOf(159, undefined)).toEqual({ kind: 'nowUnreachable' });
  });

  test('the amount needed is in whole coins, and nothing where growth is enough', () => {
    expect(monthlyNeeded({ ...small, returnPct: 0 }, 90, 'KRW')).toBe(10_000);
    expect(monthlyNeeded({ ...small, returnPct: 0 }, 7, 'KRW')).toBe(128_572);
    expect(monthlyNeeded({ ...small, returnPct: 0 }, 7, 'USD')).toBe(128_571.43);
    expect(monthlyNeeded({ ...small, target: 108_000, returnPct: 8 }, 12, 'USD')).toBe(0);
    expect(monthlyNeeded(small, 0, 'USD')).toBeUndefined();
    expect(monthlyNeeded({ ...small, target: 1e13, current: -1e13 }, 1, 'KRW')).toBeUndefined();
  });

  test('an unreachable goal has remedies that reach it in thirty years', () => {
    const stuck = { ...small, monthly: 0, returnPct: 0 };
    expect(remediesOf(stuck, 'KRW')).toEqual({ monthly: 2500, returnPct: 8, target: undefined });
    expect(remediesOf({ ...stuck, current: 0 }, 'KRW').returnPct).toBeUndefined();
    expect(remediesOf({ ...stuck, monthly: 100 }, 'KRW').target).toBe(136_000);
  });

  test('the slider moves in round steps and can reach any amount', () => {
    expect(monthlyScaleOf(large, 'KRW')).toEqual({ min: 0, max: 8e6, step: 1e5 });
    expect(monthlyScaleOf({ ...large, monthly: 3.5e6 }, 'KRW').step).toBe(1e5);
    expect(monthlyScaleOf(large, 'KRW', 2e7).max).toBe(4e7);
    expect(monthlyScaleOf({ ...large, monthly: 0, target: 1 }, 'KRW')).toEqual({ min: 0, max: 80, step: 1 });
    expect(monthlyScaleOf({ ...large, monthly: 1e13 }, 'KRW').max).toBe(1e13);
  });

  test('spending ₩3,000,000 a month at 4% needs ₩900,000,000', () => {
    expect(targetForSpending('3000000', '4').toFixed()).toBe('900000000');
  });
});

test('₩900,000,000 pays ₩3,000,000 a month at 4%', () => {
  expect(spendingFor(9e8).toFixed()).toBe('3000000');
});

describe('the forecast', () => {
  test('year 0 is today, year 1 ends at 230,802.97, and the goal falls in year 6', () => {
    const { rows, goalYear } = forecastOf(small);
    expect(rows).toHaveLength(41);
    expect(rows[0]).toEqual({ year: 0, start: 100_000, contributions: 0, growth: 0, end: 100_000 });
    expect(rows[1]).toMatchObject({ start: 100_000, contributions: 120_000 });
    expect(rows[1].growth).toBeCloseTo(10_802.97, 2);
    expect(rows[1].end).toBeCloseTo(230_802.97, 2);
    expect(goalYear).toBe(6);
  });

  test('every row adds up in whole won', () => {
    for (const row of forecastOf(large).rows) {
      const { start, contributions, growth, end } = roundedForecastRow(row, 'KRW');
      expect([start + contributions + growth, end]).toEqual([Math.round(row.end), Math.round(row.end)]);
    }
  });

  test('it uses the real return, and tells of a goal past its last year', () => {
    expect(forecastOf({ ...small, inflationPct: 2 }).goalYear).toBe(7);
    expect(forecastOf({ ...small, returnPct: 0, monthly: 1500 }).goalYear).toBe(50);
    expect(forecastOf({ ...small, returnPct: -20 }).goalYear).toBeUndefined();
  });
});

describe('the simulation', () => {
  test('spreads around the headline, the same each time', () => {
    const { earlier, middle, later } = simulated(large, 15);
    // A separate program, with 20,000 paths of its own, found 98, 147 and 226.
    expect(Math.max(...[earlier! - 98, middle! - 147, later! - 226].map(Math.abs))).toBeLessThanOrEqual(4);
    expect(simulated(large, 15, [0, 600])).toMatchObject({ earlier, middle, later });
  });

  test("its band is the log-normal's: the goal's return in the middle, 1.28 deviations each way", () => {
    const [today, { low, high }] = simulated({ ...small, monthly: 0 }, 15, [0, 120]).band;
    expect(today).toEqual({ month: 0, low: 100_000, high: 100_000 });
    expect(Math.sqrt(low * high) / (100_000 * 1.07 ** 10)).toBeCloseTo(1, 2);
    expect(Math.log(high / low) / 2 / (0.15 * Math.sqrt(10))).toBeCloseTo(1.28, 0.7);
  });

  test('a date that too few paths reach is left open', () => {
    expect(simulated({ ...small, monthly: 0, returnPct: 1 }, 15)).toMatchObject({
      earlier: expect.any(Number),
      later: undefined,
    });
  });
});
