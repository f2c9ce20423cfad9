import { describe, expect, test } from 'vitest';
import { buildLedger, chartWithin, holdingChartOf, missingSplitHint, priceChangePct } from '../../src';
import { buy, dividend, quote, sell, split } from '../support';

function chartOf(history, quotes) {
  const ledger = buildLedger(history);
  return holdingChartOf(ledger.positions, quotes, ledger.splits.get('ACME'), '2026-12-31');
}

describe('the holding chart', () => {
  test('draws everything in today’s shares', () => {
    const history = [buy('2024-01-05', 10, 500), split('2024-06-10', '10-for-1'), sell('2024-07-01', 50, 120)];
    const quotes = [
      quote('ACME', '2024-01-05', 500),
      quote('ACME', '2024-06-07', 90, { adjustedThrough: '2025-01-01' }),
      quote('ACME', '2024-07-01', 120),
    ];
    const { closes, trades, averageCost } = chartOf(history, quotes);
    expect(closes.map(({ price }) => price)).toEqual([50, 90, 120]);
    expect(trades).toEqual([
      { date: '2024-01-05', type: 'buy', price: 50, quantity: 100 },
      { date: '2024-07-01', type: 'sell', price: 120, quantity: 50 },
    ]);
    expect(averageCost.map(({ price }) => price)).toEqual([50, 50, 50]);
  });

  test('averages cost over accounts, breaks while nothing is held, and marks no opening position', () => {
    const history = [
      buy('2024-01-05', 10, 100, { opening: true }),
      buy('2024-02-05', 30, 120, { accountId: 'other' }),
      dividend('2024-02-20', 10, 1),
      sell('2024-03-05', 10, 130),
      sell('2024-03-05', 30, 130, { accountId: 'other' }),
    ];
    const { trades, averageCost } = chartOf(history, []);
    expect(averageCost.map(({ price }) => price)).toEqual([100, 115, undefined]);
    expect(trades.map(({ type }) => type)).toEqual(['buy', 'sell', 'sell']);
  });

  test('a range ends at the newest close, and carries the average cost across it', () => {
    const quotes = [
      quote('ACME', '2024-01-05', 100),
      quote('ACME', '2025-05-31', 120),
      quote('ACME', '2025-06-30', 150),
    ];
    const month = chartWithin(chartOf([buy('2024-01-05', 10, 100)], quotes), '1M');
    expect(month.closes.map(({ date }) => date)).toEqual(['2025-05-31', '2025-06-30']);
    expect(month.trades).toEqual([]);
    expect(month.averageCost).toEqual([
      { date: '2025-05-30', price: 100 },
      { date: '2025-05-31', price: 100 },
      { date: '2025-06-30', price: 100 },
    ]);
    expect(priceChangePct(month)).toBe(25);
  });
});

describe('the missing-split hint', () => {
  const downloaded = [quote('ACME', '2024-01-05', 50, { adjustedThrough: '2025-01-01' })];
  function hintOf(history) {
    const ledger = buildLedger(history);
    return missingSplitHint(ledger.positions, downloaded, ledger.splits.get('ACME'));
  }

  test('shows until the split is recorded', () => {
    const bought = buy('2024-01-05', 10, 500);
    expect(hintOf([bought])?.buy).toBe(bought);
    expect(hintOf([bought, split('2024-06-10', '10-for-1')])).toBeUndefined();
  });

  test.each([
    [70, false],
    [70.01, true],
    [35, false],
    [34.99, true],
  ])('a buy at %s against a close of 50: %s', (price, hinted) => {
    expect(hintOf([buy('2024-01-05', 1, price)]) !== undefined).toBe(hinted);
  });

  test('ignores an opening position, and a buy with no close near its day', () => {
    expect(hintOf([buy('2024-01-05', 10, 500, { opening: true }), buy('2024-02-05', 1, 500)])).toBeUndefined();
    expect(hintOf([buy('2024-01-06', 1, 500)])).toBeDefined();
  });
});
