import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allocationOf, apportion, arrangeGroups, baseFiguresOf, dec, gainsByYear, groupAssets } from '../../src';
import { GROUPINGS, ownFiguresOf, partOf, performanceOf, roundMoney, statementOf, sumOf, weightPctOf } from '../../src';
import { account, buy, deposit, dividend, marketOf, portfolioOf, quote, sell, withdraw } from '../support';

const shown = (figures) => Object.fromEntries(Object.entries(figures).map(([name, value]) => [name, String(value)]));
const statement = (...args: Parameters<typeof portfolioOf>) => statementOf(portfolioOf(...args));
const WON = quote('USD/KRW', '2026-12-30', 1400);

test('a part has a weight only while all of it is counted, and P/L only once some of it has a price', () => {
  const held = statement(
    [
      buy('2026-01-05', 1, 100, { accountId: 'priced' }),
      buy('2026-01-05', 1, 50, { accountId: 'unpriced', symbol: 'NONE' }),
      deposit('2026-01-05', 10, { accountId: 'euros', currency: 'EUR' }),
    ],
    [quote('ACME', '2026-12-30', 150)],
  );
  const parts = ['priced', 'unpriced', 'euros'].map((accountId) => partOf(held, { accountId }));
  expect(parts.map((part) => weightPctOf(part, partOf(held, {})))).toEqual([75, 25, undefined]);
  expect(parts.map(({ isUnpriced }) => isUnpriced)).toEqual([false, true, false]);
});

describe('apportion', () => {
  test('makes thirds add up', () => {
    const third = dec(100).div(3);
    expect(apportion([third, third, third], dec(100), 2).map(String)).toEqual(['33.34', '33.33', '33.33']);
  });

  test('leaves a round amount alone', () => {
    expect(apportion([dec(500), dec('0.6'), dec('0.6')], dec(501), 0).map(String)).toEqual(['500', '1', '0']);
  });

  test('handles losses', () => {
    expect(apportion([dec('-0.4'), dec('-0.4'), dec('-0.3')], dec(-1), 0).map(Number)).toEqual([0, -1, 0]);
  });
});

describe('figures', () => {
  test('of a holding, with fees, a sell and a dividend', () => {
    const history = [
      buy('2026-01-05', 10, 100, { fee: 5 }),
      buy('2026-02-05', 10, 120, { fee: 5 }),
      sell('2026-03-05', 5, 130, { fee: 2 }),
      dividend('2026-04-05', 300, 0.25, { fee: 11.25 }),
    ];
    const { own, base, shares } = partOf(statement(history, [quote('ACME', '2026-12-30', 130), WON], 'KRW'), {
      symbol: 'ACME',
    });
    expect(shown(own)).toMatchObject({
      value: '1950',
      cost: '1657.5',
      unrealisedPL: '292.5',
      realisedPL: '95.5',
      dividends: '63.75',
      totalGain: '451.75',
    });
    expect(own.returnPct).toBeCloseTo(17.65, 2);
    expect(shown(base)).toMatchObject({ currency: 'KRW', value: '2730000', unrealisedPL: '409500' });
    expect(shown(shares)).toMatchObject({ quantity: '15', avgCost: '110.5' });
  });

  test("an account's return leaves its cash out", () => {
    const all = statement(
      [buy('2026-01-05', 10, 100), deposit('2026-01-05', 9000)],
      [quote('ACME', '2026-12-30', 110)],
    );
    expect(shown(partOf(all, { accountId: 'main' }).base)).toMatchObject({ value: '10100', returnPct: '10' });
  });

  test('a holding with no price shows no gain, however its value is rounded', () => {
    const buys = ['A', 'B', 'C'].map((symbol) => buy('2026-01-05', 1, '0.335', { symbol }));
    const all = statement(buys);
    expect(['A', 'B', 'C'].map((symbol) => Number(partOf(all, { symbol }).base.unrealisedPL))).toEqual([0, 0, 0]);
    expect(String(partOf(all, {}).base.value)).toBe('1.01');
  });

  test('a currency with no rate is named, left out of the base figures and kept in its own', () => {
    const all = statement([buy('2026-01-05', 10, 110), deposit('2026-01-05', 5000, { currency: 'KRW' })], [], 'KRW');
    const whole = partOf(all, {});
    expect([String(whole.base.value), whole.missingRates]).toEqual(['5000', ['USD']]);
    expect(String(ownFiguresOf(all, whole.assets, 'USD').value)).toBe('1100');
  });

  test('every grouping adds up to the net worth, and each line is within a unit of the truth', () => {
    const amount = fc.integer({ min: 1, max: 9_999_999 }).map((units) => units / 10_000);
    const row = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.integer({ min: 0, max: 5 }), amount, amount);
    const check = (rows, prices: number[], base: string) => {
      const currencyOf = (index: number) => (index % 2 ? 'KRW' : 'USD');
      const history = rows.flatMap(([accountId, index, quantity, price]) => {
        const place = { accountId, currency: currencyOf(index) };
        const traded = { ...place, symbol: `S${index}`, assetClass: index < 3 ? 'etf' : 'crypto' };
        return [
          buy('2024-01-05', quantity + 1, price, traded),
          sell(`202${4 + (index % 3)}-02-05`, 1, quantity, traded),
          dividend('2025-03-05', quantity, price, traded),
          deposit('2026-01-05', price, place),
        ];
      });
      const quotes = prices.map((price, index) =>
        quote(`S${index}`, '2026-12-30', price, { currency: currencyOf(index) }),
      );
      const all = statement(history, [...quotes, quote('USD/KRW', '2026-12-30', 1387.33)], base);
      const whole = baseFiguresOf(all, all.portfolio);
      expect(String(whole.value)).toBe(String(roundMoney(all.portfolio.totals.value, base)));

      for (const grouping of GROUPINGS) {
        const groups = groupAssets(all, grouping, [account('a'), account('b'), account('c')]);
        for (const field of ['value', 'cost', 'unrealisedPL', 'realisedPL', 'dividends']) {
          expect(String(sumOf(groups, (group) => group.base[field]))).toBe(String(whole[field]));
          for (const group of groups) {
            expect(String(sumOf(group.rows, (part) => part.base[field]))).toBe(String(group.base[field]));
          }
        }
      }
      for (const holding of all.portfolio.holdings) {
        const error = all.inBase.get(holding).value.minus(holding.value.times(holding.rate.rate)).abs();
        expect(error.toNumber()).toBeLessThan(base === 'KRW' ? 1 : 0.01);
      }
      const years = gainsByYear(all.portfolio.holdings, whole);
      expect(String(sumOf(years, (year) => year.realisedPL))).toBe(String(whole.realisedPL));
      expect(String(sumOf(years, (year) => year.dividends))).toBe(String(whole.dividends));
    };
    const rows = fc.array(row, { minLength: 1, maxLength: 12 });
    fc.assert(fc.property(rows, fc.array(amount, { maxLength: 6 }), fc.constantFrom('KRW', 'USD'), check), {
      seed: 3,
      numRuns: 60,
    });
  });
});

describe('grouping', () => {
  const history = [
    buy('2026-01-05', 10, 100, { accountId: 'a' }),
    buy('2026-01-05', 30, 120, { accountId: 'b' }),
    buy('2026-01-05', 1, 50, { accountId: 'a', symbol: 'COIN', assetClass: 'crypto' }),
    buy('2026-01-05', 1, 10, { accountId: 'a', symbol: 'GONE' }),
    sell('2026-02-05', 1, 15, { accountId: 'a', symbol: 'GONE' }),
    deposit('2026-01-05', 700, { accountId: 'a' }),
  ];
  const all = statement(history, [quote('ACME', '2026-12-30', 130), quote('COIN', '2026-12-30', 100)]);
  const nameOf = ({ scope }, level?: string) =>
    (level === 'group' && scope.accountId) || scope.symbol || scope.assetClass;
  const listed = (grouping, order = 'own', showsClosed = false) =>
    arrangeGroups(groupAssets(all, grouping, [account('a'), account('empty'), account('b')]), {
      grouping,
      order: order as never,
      showsClosed,
      nameOf,
    });

  test('by account keeps the user’s order and an empty account', () => {
    expect(listed('account').map((group) => [group.scope.accountId, group.rows.map((row) => nameOf(row))])).toEqual([
      ['a', ['ACME', 'cash', 'COIN']],
      ['empty', []],
      ['b', ['ACME']],
    ]);
  });

  test('by symbol sums one symbol across accounts', () => {
    const [acme] = listed('symbol');
    expect(shown(acme.shares)).toMatchObject({ quantity: '40', avgCost: '115', price: '130' });
    expect(acme.rows.map(({ scope, base }) => [scope.accountId, String(base.value)])).toEqual([
      ['b', '3900'],
      ['a', '1300'],
    ]);
  });

  test('by class counts the gain of a closed position that it does not list', () => {
    const [stocks] = listed('class');
    expect([stocks.rows.map((row) => nameOf(row)), String(stocks.base.realisedPL)]).toEqual([['ACME'], '5']);
    expect(listed('class', 'own', true)[0].rows.map((row) => nameOf(row))).toEqual(['ACME', 'GONE']);
  });

  test.each([
    ['value', ['ACME', 'cash', 'COIN', 'GONE']],
    ['gain', ['ACME', 'COIN', 'cash', 'GONE']],
    ['return', ['COIN', 'ACME', 'cash', 'GONE']],
    ['name', ['ACME', 'cash', 'COIN', 'GONE']],
  ])('sorts by %s, closed positions last', (order, names) => {
    expect(listed('symbol', order, true).map((group) => nameOf(group))).toEqual(names);
  });

  test('allocation leaves an overdraft out of the pie', () => {
    const cash = ['a', 'b', 'c'].map((accountId) => deposit('2026-01-05', 100, { accountId }));
    const { slices, overdrawn } = allocationOf(statement([...cash, withdraw('2026-01-05', 40)]), 'account');
    expect([slices.map(({ value }) => Number(value)), String(overdrawn)]).toEqual([[100, 100, 100], '-40']);
  });
});

describe('gains by year', () => {
  test('puts each sell and dividend in its year, newest first', () => {
    const history = [
      buy('2023-01-05', 10, 100),
      sell('2024-03-05', 2, 130),
      sell('2024-12-31', 2, 90),
      dividend('2026-01-01', 6, 0.5),
    ];
    const all = statement(history, [WON], 'KRW');
    const { assets, base } = partOf(all, {});
    expect(gainsByYear(assets.holdings, base).map(shown)).toEqual([
      { year: '2026', realisedPL: '0', dividends: '4200' },
      { year: '2024', realisedPL: '56000', dividends: '0' },
    ]);
  });
});

describe('currency gain and yearly return', () => {
  const measure = (history, quotes) => {
    const all = statement(history, quotes, 'KRW');
    return performanceOf(all, all.portfolio, marketOf(quotes).rates, 'KRW');
  };
  const today = [quote('ACME', '2026-12-30', 110), WON];

  test('stand beside the P/L', () => {
    const figures = measure([buy('2025-12-31', 10, 100)], [...today, quote('USD/KRW', '2025-12-31', 1100)]);
    expect(String(figures.currencyGain)).toBe('300000');
    expect(figures.yearlyReturnPct).toBeCloseTo(40, 6);
  });

  test('say why they are unknown', () => {
    const both = (reason: string) => ({ currencyGain: reason, yearlyReturnPct: reason });
    expect(measure([buy('2025-01-05', 10, 100, { opening: true })], today)).toEqual(both('openingPosition'));
    expect(measure([buy('2025-01-05', 10, 100)], today)).toEqual(both('noTradeDateRate'));
    expect(measure([buy('2026-12-30', 10, 100)], today).yearlyReturnPct).toBe('underAYear');
  });
});
