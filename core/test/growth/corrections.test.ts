import { expect, test } from 'vitest';
import { buildLedger, withCorrectedPrices } from '../../src';
import { buy, deposit, quote } from '../support';
import { MON, snapshotOn } from './support';

const transactions = [buy('2025-01-02', 100, 500), deposit('2025-01-02', 1000)];
const typedOn = (price: number, rate: number) => [
  quote('ACME', MON, price, { source: 'typed' }),
  quote('USD/KRW', MON, rate, { source: 'typed' }),
];
const corrected = (snapshot, quotes) => {
  const typed = quotes.map((each) => [`${each.symbol}@${each.date}`, { ...each, price: String(each.price) }]);
  return withCorrectedPrices(snapshot, new Map(typed), buildLedger(transactions));
};

test.each([
  [6050, 1400],
  [605, 14_000],
  [6050, 140],
])('a snapshot at a mistyped %s and %s reads as if they had been typed right', (price, rate) => {
  const right = typedOn(605, 1400);
  const mistyped = snapshotOn(MON, transactions, typedOn(price, rate), 'KRW');
  expect(corrected(mistyped, right)).toEqual(snapshotOn(MON, transactions, right, 'KRW'));
});

test('a snapshot whose typed prices stand, or were deleted, is left alone', () => {
  const snapshot = snapshotOn(MON, transactions, typedOn(605, 1400), 'KRW');
  expect(corrected(snapshot, typedOn(605, 1400))).toBe(snapshot);
  expect(corrected(snapshot, [])).toBe(snapshot);
});
