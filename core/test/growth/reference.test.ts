import { describe, expect, test } from 'vitest';
import { buildLedger, chainedReturnPct, dec, growthReport, lastDays, lastMonths, priceOn, ZERO } from '../../src';
import { buy, deposit, householdQuotes, householdTransactions, marketOf, quote, withdraw } from '../support';
import { REFERENCE_DIR, referenceJson } from '../support';
import { pointOn } from './support';

describe.skipIf(!REFERENCE_DIR)('25 month ends of a household, across two splits', () => {
  function household() {
    const { monthEnds, marketFiles } = referenceJson('cases/household.expected.json');
    const transactions = householdTransactions();
    const ledger = buildLedger(transactions);
    return { monthEnds, marketFiles, transactions, ledger, history: marketOf(householdQuotes()) };
  }

  function expectMonthEnds(monthEnds, inputs) {
    const { slots, summary } = growthReport(lastMonths(monthEnds.at(-1).date), { baseCurrency: 'KRW', ...inputs });
    expect(summary!.from.total.toNumber()).toBeCloseTo(Number(monthEnds[0].total), 1);
    expect(slots).toHaveLength(24);
    slots.forEach(({ point, step }, index) => {
      const { date, usdKrw, ...expected } = monthEnds[index + 1];
      const actual = { total: point!.total, ...step!.exact };
      expect(point!.date).toBe(date);
      for (const name in actual) expect(actual[name].toNumber(), `${date} ${name}`).toBeCloseTo(+expected[name], 1);
    });
  }

  test('snapshots at the prices then traded give every total and part', () => {
    const { monthEnds, marketFiles, transactions, ledger, history } = household();
    const recorded = monthEnds.map(({ date, usdKrw }) => {
      const traded = Object.entries<any>(marketFiles).flatMap(([symbol, { currency }]) => {
        const close = history.prices.quoteOn(symbol, currency, date);
        const price = close && priceOn(close.date, close, ledger.splits.get(symbol)).toFixed();
        return close ? quote(symbol, close.date, price!, { currency }) : [];
      });
      return pointOn(date, transactions, [...traded, quote('USD/KRW', date, usdKrw)], 'KRW');
    });
    expectMonthEnds(monthEnds, { ledger, recorded });
  });

  test('the estimate from trades gives the same', () => {
    const { monthEnds, ledger, history } = household();
    expectMonthEnds(monthEnds, { ledger, recorded: [], history });
  });
});

// From Portfolio Performance's ClientIndexTest: the day, money in or out, the closing value, and the return so far.
const TIME_WEIGHTED = [
  ['2011-12-31', 0, 10000, undefined],
  ['2012-01-01', 0, 10230, 0.023],
  ['2012-01-02', 200, 10630, 0.042616491],
  ['2012-01-03', -400, 9995.59, 0.019624983],
  ['2012-01-04', 0, 10289.58, 0.049614163],
  ['2012-01-05', 0, 10583.57, 0.079603343],
  ['2012-01-06', 5400, 16179.56, 0.092841403],
  ['2012-01-07', -3697.04, 11600, 0.03323197],
  ['2012-01-08', 0, 10596.15, -0.056182678],
] as const;

test("chained returns match Portfolio Performance's time-weighted return", () => {
  const transactions = [buy('2011-12-31', 1, 10000)];
  let cash = ZERO;
  const recorded = TIME_WEIGHTED.map(([day, flow, value]) => {
    if (flow !== 0) transactions.push((flow > 0 ? deposit : withdraw)(day, Math.abs(flow)));
    cash = cash.plus(flow);
    return pointOn(day, transactions, [quote('ACME', day, dec(value).minus(cash).toFixed())]);
  });
  const inputs = { ledger: buildLedger(transactions), baseCurrency: 'USD', recorded };
  const steps = growthReport(lastDays('2012-01-08', 8), inputs).slots.map(({ step }) => step!);
  TIME_WEIGHTED.slice(1).forEach(([, , , soFar], index) => {
    expect(chainedReturnPct(steps.slice(0, index + 1))! / 100).toBeCloseTo(soFar!, 8);
  });
});
