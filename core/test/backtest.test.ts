import { describe, expect, test } from 'vitest';
import { buildLedger, daysIn, investedCurveOf, isClipped, monthsIn, parseRecord } from '../src';
import { readBacktestResults, runBacktest } from '../src';
import { quote, REFERENCE_DIR, referenceCloses, referenceJson, split } from './support';

const request = { symbols: ['AAA'], startMonth: '2020-01', endMonth: '2020-12', monthlyAmount: '100' };

const closes = (symbol, from, to, priceOf: (day: string, index: number) => number = () => 10, overrides = {}) =>
  daysIn({ from, to }).map((day, index) =>
    quote(symbol, day, priceOf(day, index), { source: 'server', adjustedThrough: to, ...overrides }),
  );

function refusalOf(action: () => unknown) {
  try {
    action();
  } catch (error: any) {
    return error.problem;
  }
  throw new Error('Nothing was refused.');
}

describe('a backtest', () => {
  test("buys at each month's first close and measures the fall from the daily curve", () => {
    const priceOf = (day) => (day === '2020-06-15' ? 4 : day > '2020-12-01' ? 20 : 10);
    const backtest = runBacktest(request, closes('AAA', '2019-01-01', '2021-06-30', priceOf));
    expect(backtest.results).toMatchObject({ from: '2020-01-01', to: '2020-12-31', months: 12, invested: 1200 });
    expect(backtest.results.outcomes[0]).toMatchObject({ finalValue: 2400, cagrPct: 100, maxDrawdownPct: 60 });
    expect(backtest.results.outcomes[0].curve.slice(-2)).toEqual([1100, 2400]);
    expect(investedCurveOf(backtest.results)[1]).toEqual({ month: '2020-02', invested: 200 });
    expect(isClipped(backtest)).toBe(false);
  });

  test('a steady 10% shows a CAGR of 5.32% over ten years, and an XIRR of 10%', () => {
    const steady = closes('AAA', '2015-01-01', '2024-12-31', (_, index) => 1.1 ** (index / 365));
    const [outcome] = runBacktest({ ...request, startMonth: '2015-01', endMonth: '2024-12' }, steady).results.outcomes;
    expect(outcome.cagrPct).toBeCloseTo(5.32, 1.7);
    expect(outcome.xirrPct).toBeCloseTo(10, 6);
  });

  test('clips every symbol to the days that they share, at either end', () => {
    const quotes = [...closes('AAA', '2018-01-01', '2021-03-10'), ...closes('BBB', '2019-10-20', '2023-01-01')];
    const asked = { ...request, symbols: ['AAA', 'BBB'], startMonth: '2015-01', endMonth: '2024-12' };
    const backtest = runBacktest(asked, quotes);
    expect(backtest.results).toMatchObject({ from: '2019-10-20', to: '2021-03-10', months: 18, invested: 1800 });
    expect(isClipped(backtest)).toBe(true);
  });

  test('a price typed after the files end does not stretch the range', () => {
    const quotes = [...closes('AAA', '2020-01-01', '2020-12-31'), quote('AAA', '2022-05-05', 99)];
    expect(runBacktest({ ...request, endMonth: '2022-12' }, quotes).results.to).toBe('2020-12-31');
  });

  test('a recorded split joins files from before and after it', () => {
    const quotes = [
      ...closes('AAA', '2020-01-01', '2020-06-30', () => 100),
      ...closes('AAA', '2020-07-01', '2020-12-31'),
    ];
    const { splits } = buildLedger([split('2020-07-01', '10-for-1', 'AAA')]);
    expect(runBacktest(request, quotes, splits).results.outcomes[0]).toMatchObject({
      finalValue: 1200,
      maxDrawdownPct: 0,
    });
  });

  test.each([
    ['noHistory', { symbol: 'BBB' }, []],
    ['sharedRangeTooShort', { months: 11, symbol: 'BBB' }, closes('BBB', '2020-02-01', '2021-12-31')],
    [
      'mixedCurrencies',
      { currencies: 'USD, KRW' },
      closes('BBB', '2020-01-01', '2020-12-31', () => 1, { currency: 'KRW' }),
    ],
    [
      'historyGap',
      { symbol: 'BBB', month: '2020-04' },
      [...closes('BBB', '2020-01-01', '2020-03-31'), ...closes('BBB', '2020-05-01', '2020-12-31')],
    ],
  ])('refuses with %s', (code, params, other) => {
    const quotes = [...closes('AAA', '2020-01-01', '2020-12-31'), ...other];
    expect(refusalOf(() => runBacktest({ ...request, symbols: ['AAA', 'BBB'] }, quotes))).toMatchObject({
      code,
      params,
    });
  });
});

describe('a saved run', () => {
  const parse = (change) =>
    parseRecord(
      'backtest-runs',
      { ...request, id: 'run', currency: 'USD', createdAt: '2026-01-01T00:00:00Z', ...change },
      { latestDay: '2026-01-01' },
    );

  test('the longest one fits, and reopens the same', () => {
    const symbols = ['AAA', 'BBB', 'CCC'];
    const quotes = symbols.flatMap((symbol) =>
      monthsIn('1921-01', '2020-12').map((month, index) => quote(symbol, `${month}-01`, 1.01 ** index)),
    );
    const backtest = runBacktest(
      { ...request, symbols, startMonth: '1921-01', monthlyAmount: '10000000000000' },
      quotes,
    );
    expect(readBacktestResults(parse(JSON.parse(JSON.stringify(backtest))).results)).toEqual(backtest.results);
  });

  test.each([
    ['symbols', 'symbolCount', { symbols: [] }],
    ['symbols', 'symbolCount', { symbols: ['A', 'B', 'C', 'D', 'E'] }],
    ['symbols', 'symbolRepeated', { symbols: ['spy', 'SPY'] }],
    ['symbols', 'wrongType', { symbols: 7 }],
    ['endMonth', 'rangeTooShort', { endMonth: '2020-11' }],
    ['endMonth', 'rangeTooShort', { endMonth: '2018-01' }],
    ['endMonth', 'rangeTooLong', { startMonth: '1920-12' }],
    ['monthlyAmount', 'notAboveZero', { monthlyAmount: 0 }],
    ['results', 'resultsTooLarge', { results: 'x'.repeat(200_000) }],
    ['results', 'resultsTooLarge', { results: JSON.parse('['.repeat(11) + ']'.repeat(11)) }],
  ])('%s is refused with %s', (field, code, change) => {
    expect(refusalOf(() => parse(change)).fields[field].code).toBe(code);
  });

  test("a script's own results are kept, but not read", () => {
    const { results } = runBacktest(request, closes('AAA', '2020-01-01', '2020-12-31'));
    const [outcome] = results.outcomes;
    const foreign = [
      ...[undefined, null, 'text', 3, [], { SPY: 1 }],
      ...[{ invested: '1200' }, { months: 13 }, { to: 'soon' }, { to: 5 }].map((change) => ({ ...results, ...change })),
      ...[[], [null], [{ ...outcome, curve: [null] }]].map((outcomes) => ({ ...results, outcomes })),
    ];
    for (const stored of foreign) expect(readBacktestResults(parse({ results: stored }).results)).toBeUndefined();
  });
});

describe.skipIf(!REFERENCE_DIR)('on real closes', () => {
  test('gives the figures that another program worked out', () => {
    const { runs } = referenceJson('cases/backtest.expected.json');
    expect(runs).toHaveLength(4);
    for (const { symbol, startMonth, endMonth, monthlyAmount, months, invested, ...expected } of runs) {
      const quotes = referenceCloses(`data/prices/yfinance_${symbol}.csv`, symbol, 'USD');
      const { results } = runBacktest({ symbols: [symbol], startMonth, endMonth, monthlyAmount }, quotes);
      expect(results).toMatchObject({ months, invested });
      expect(results.outcomes[0].finalValue).toBeCloseTo(expected.finalValue, 2);
      expect(results.outcomes[0].cagrPct).toBeCloseTo(expected.cagrPct, 4);
      expect(results.outcomes[0].maxDrawdownPct).toBeCloseTo(expected.maxDrawdownPct, 4);
    }
  });
});
