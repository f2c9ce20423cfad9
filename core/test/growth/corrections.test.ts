import { expect, test } from 'vitest';
import { withCorrectedPrices } from '../../src';
import { buy, deposit, quote, split } from '../support';
import { MON, snapshotOn, TUE, WED } from './support';

const transactions = [
  buy('2025-01-02', 100, 500),
  buy('2025-01-02', 3, 7, { symbol: 'UNPRICED' }),
  deposit('2025-01-02', 1000),
  deposit('2025-01-02', 5000, { currency: 'KRW' }),
  split(TUE, '10-for-1'),
];
const typedOn = (price: number, rate: number) => [
  quote('ACME', MON, price, { source: 'typed' }),
  quote('USD/KRW', MON, rate, { source: 'typed' }),
];
const corrected = (snapshot, quotes) => {
  const typed = quotes.map((each) => [`${each.symbol}@${each.date}`, { ...each, price: String(each.price) }]);
  return withCorrectedPrices(snapshot, new Map(typed));
};

test.each([
  [6050, 1250, 'KRW'],
  [605, 12_500, 'KRW'],
  [0, 125, 'USD'],
])('a snapshot at a mistyped %s and %s reads in %s as if they had been typed right', (price, rate, base) => {
  const right = typedOn(605, 1250);
  for (const day of [MON, WED]) {
    const { totalValue, invested, quotes } = snapshotOn(day, transactions, right, base);
    const mistyped = snapshotOn(day, transactions, typedOn(price, rate), base);
    expect(corrected(mistyped, right)).toMatchObject({ totalValue, invested, quotes });
  }
});

test('a snapshot is left alone if its typed prices stand or were deleted, or if it has only totals', () => {
  const snapshot = snapshotOn(MON, transactions, typedOn(605, 1400), 'KRW');
  expect(corrected(snapshot, typedOn(605, 1400))).toBe(snapshot);
  expect(corrected(snapshot, [])).toBe(snapshot);
  const bare = { ...snapshot, byCurrency: undefined };
  expect(corrected(bare, typedOn(1, 1))).toBe(bare);
});
