import { describe, expect, test } from 'vitest';
import { buildLedger, historyFaults, portfolioReport, valuePortfolio } from '../src';
import { householdQuotes, householdTransactions, marketOf, REFERENCE_DIR, referenceJson } from './support';

describe.skipIf(!REFERENCE_DIR)('six years of a household', () => {
  test('gives the figures that were worked out in exact fractions', () => {
    const expected = referenceJson('cases/household.expected.json').portfolio;
    const transactions = householdTransactions();
    const market = marketOf(householdQuotes());
    const portfolio = valuePortfolio(buildLedger(transactions), market, 'KRW', '2027-01-06');
    const report = portfolioReport(portfolio, new Map(), market.rates);

    expect(historyFaults([], transactions)).toEqual([]);
    expect(Number(report.netWorth)).toBeCloseTo(Number(expected.netWorth), 4);
    expect(report.cash).toEqual(expected.cash);
    expect(report.holdings).toHaveLength(expected.holdings.length);
    expected.holdings.forEach(({ account, symbol, currency, quantity, ...amounts }, index) => {
      expect(report.holdings[index]).toMatchObject({ account, symbol, currency, quantity });
      for (const [field, amount] of Object.entries(amounts)) {
        expect(Number(report.holdings[index][field]), `${symbol} ${field}`).toBeCloseTo(Number(amount), 4);
      }
    });
  });
});
