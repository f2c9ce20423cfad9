import { describe, expect, test } from 'vitest';
import { buildLedger, fingerprintOf, parseRecord, pointOfSnapshot, RateBook } from '../../src';
import { stepBetween } from '../../src';
import { buy, deposit, quote, sell } from '../support';
import { figures, MON, NO_RATES, snapshotOn, TUE, WED } from './support';

const won = deposit(MON, 1_400_000, { currency: 'KRW' });
const rate = quote('USD/KRW', MON, 1400);
const stored = (snapshot: object) =>
  parseRecord('snapshots', { ...snapshot, valuedAt: '2025-03-05T00:00:00Z' }, { latestDay: WED });

describe('a snapshot', () => {
  test('keeps its totals and only the prices that it used', () => {
    const trades = [won, buy(MON, 10, 90), buy(MON, 1, 5, { symbol: 'GONE' }), sell(MON, 1, 5, { symbol: 'GONE' })];
    const snapshot = snapshotOn(TUE, trades, [rate, quote('ACME', MON, 100), quote('GONE', MON, 5)], 'KRW');
    expect(snapshot).toMatchObject({ id: TUE, currency: 'KRW', totalValue: '2800000', invested: '2660000' });
    expect(snapshot.quotes.map(({ symbol, date, price }) => [symbol, date, price])).toEqual([
      ['ACME', MON, '100'],
      ['USD/KRW', MON, '1400'],
    ]);
  });

  test('keeps USD/KRW even when nothing needs it', () => {
    expect(snapshotOn(MON, [won], [rate], 'KRW').quotes).toMatchObject([{ symbol: 'USD/KRW' }]);
  });

  test('is not made while something held has no rate', () => {
    expect(snapshotOn(MON, [buy(MON, 1, 1)], [], 'KRW')).toBeUndefined();
    expect(snapshotOn(MON, [buy(MON, 1, 1), sell(MON, 1, 1)], [], 'KRW')).toMatchObject({ totalValue: '0' });
  });

  test('has the same fingerprint once stored, and another after a new price', () => {
    const valued = (price: number) =>
      snapshotOn(MON, [won, buy(MON, 1, 1)], [quote('USD/KRW', MON, 1377.77), quote('ACME', MON, price)]);
    expect(fingerprintOf(stored(valued(3)))).toBe(fingerprintOf(valued(3)));
    expect(fingerprintOf(valued(4))).not.toBe(fingerprintOf(valued(3)));
  });
});

describe('after a change of base currency', () => {
  const later = new RateBook([quote('USD/KRW', '2025-06-01', 1000)]);
  const dated = new RateBook([quote('USD/KRW', '2025-03-01', 1250), quote('USD/KRW', '2025-06-01', 1000)]);
  const inDollars = (snapshot, rates: RateBook) => {
    const point = pointOfSnapshot(snapshot, 'USD', rates);
    return point && [point.total.toFixed(2), point.atLatestRate];
  };

  test("it converts at its own rate, else at its date's, else at the latest, flagged", () => {
    const [withRate, without] = [snapshotOn(MON, [won], [rate], 'KRW'), snapshotOn(MON, [won], [], 'KRW')];
    expect(inDollars(withRate, dated)).toEqual(['1000.00', false]);
    expect(inDollars(without, dated)).toEqual(['1120.00', false]);
    expect(inDollars(without, later)).toEqual(['1400.00', true]);
    expect(inDollars(without, NO_RATES)).toBeUndefined();
  });

  test('the step across the change has no cliff, and won is now the foreign currency', () => {
    const quotes = [rate, quote('USD/KRW', WED, 1250)];
    const [from, to] = [snapshotOn(MON, [won], quotes, 'KRW'), snapshotOn(WED, [won], quotes, 'USD')].map((snapshot) =>
      pointOfSnapshot(snapshot, 'USD', NO_RATES)!,
    );
    const { rounded } = stepBetween(buildLedger([won]), from, to);
    expect(figures(rounded)).toEqual({ change: 120, market: 0, currency: 120, added: 0 });
  });
});

test('snapshots stored with no quotes chart their totals and claim no market gain', () => {
  const [from, to] = [
    { date: MON, totalValue: 100 },
    { date: WED, totalValue: 106 },
  ].map((row) => pointOfSnapshot(stored({ ...row, currency: 'KRW', invested: 90 }), 'KRW', NO_RATES)!);
  const step = stepBetween(buildLedger([buy(MON, 1, 90)]), from, to);
  expect(figures(step.rounded)).toEqual({ change: 6, market: 0, currency: 0, added: 6 });
  expect(step.unpriced).toEqual(['ACME']);
});
