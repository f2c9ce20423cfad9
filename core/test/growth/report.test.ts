import { describe, expect, test } from 'vitest';
import { buildLedger, growthReport, growthRows, lastDays, lastMonths, pointsOver, recordedPoints } from '../../src';
import { buy, deposit, marketOf, quote, split } from '../support';
import { figures, MON, pointOn, snapshotOn, THU, TUE, WED } from './support';

function reportOf(period, transactions, quotes, days: string[], { estimate = false, base = 'USD' } = {}) {
  return growthReport(period, {
    ledger: buildLedger(transactions),
    baseCurrency: base,
    recorded: days.map((day) => pointOn(day, transactions, quotes, base)),
    history: estimate ? marketOf(quotes) : undefined,
  });
}

const one = [buy('2020-01-02', 1, 80)];
const closes = (byDay: Record<string, number>) =>
  Object.entries(byDay).map(([day, close]) => quote('ACME', day, close));
const recordedOn = (period, byDay: Record<string, number>) => reportOf(period, one, closes(byDay), Object.keys(byDay));
const totals = ({ slots }) => slots.map(({ point }) => point?.total.toNumber());

describe('the daily view', () => {
  test('has 90 days that end today', () => {
    const { slots, summary } = recordedOn(lastDays(WED), { [WED]: 100 });
    expect([slots.length, slots[0].key, slots[89].key]).toEqual([90, '2024-12-06', WED]);
    expect([slots[89].step, summary]).toEqual([undefined, undefined]);
  });

  test('leaves a missing day as a gap, with one bar since the day before it', () => {
    const report = recordedOn(lastDays(WED, 3), { [MON]: 100, [WED]: 106 });
    expect(totals(report)).toEqual([100, undefined, 106]);
    expect(report.slots.map(({ step }) => step?.rounded.change.toNumber())).toEqual([undefined, undefined, 6]);
    expect(report.slots[2]).toMatchObject({ spansGap: true, step: { from: { date: MON } } });
  });

  test("starts its first bar before the period, and ignores another time zone's tomorrow", () => {
    const report = recordedOn(lastDays(WED, 2), { [MON]: 100, [TUE]: 101, [WED]: 103, [THU]: 999 });
    expect(totals(report)).toEqual([101, 103]);
    expect(report.slots[0].spansGap).toBe(false);
    expect(report.summary!.rounded.change.toNumber()).toBe(3);
  });

  test('gives the trend line the same points', () => {
    const points = [MON, WED].map((day) => pointOn(day, one));
    expect(pointsOver(lastDays(WED, 3), points)).toEqual([points[0], undefined, points[1]]);
  });
});

describe('the monthly view', () => {
  test('has 24 months, or reaches back to a given day', () => {
    expect(lastMonths(WED).from).toBe('2023-04-01');
    expect(lastMonths(WED, '2023-04-20').from).toBe('2023-04-01');
    expect(lastMonths(WED, '2020-01-02').from).toBe('2020-01-01');
  });

  test("takes a month's last snapshot, and one step rather than its days summed", () => {
    const trades = [...one, buy('2025-02-10', 1, 50, { symbol: 'NEW' })];
    const quotes = [...closes({ '2025-01-30': 100, '2025-02-20': 110 }), quote('NEW', '2025-02-20', 70)];
    const { slots } = reportOf(lastMonths(WED), trades, quotes, ['2025-01-30', '2025-02-10', '2025-02-20']);
    expect(slots).toHaveLength(24);
    expect(slots[22]).toMatchObject({ key: '2025-02', point: { date: '2025-02-20' }, spansGap: false });
    // Day by day, NEW's first price would have been added rather than gained.
    expect(figures(slots[22].step!.rounded)).toEqual({ change: 80, market: 30, currency: 0, added: 50 });
  });
});

test('the summary chains returns, so that a deposit is no gain, and ranks steps by return', () => {
  const quotes = closes({ [MON]: 100, [TUE]: 110, [WED]: 110, [THU]: 9 });
  const { summary } = reportOf(lastDays(THU), [...one, deposit(WED, 900)], quotes, [MON, TUE, WED, THU]);
  expect(figures(summary!.rounded)).toEqual({ change: 809, market: -91, currency: 0, added: 900 });
  expect(summary!.returnPct).toBeCloseTo(-1, 10);
  expect([summary!.from.date, summary!.best!.to.date, summary!.worst!.to.date]).toEqual([MON, TUE, THU]);
});

test('a report drawn again follows an edit, a new rate and a new base currency', () => {
  const snapshots = [MON, WED].map((day) => snapshotOn(day, one, closes({ [MON]: 100, [WED]: 106 })));
  const ledger = buildLedger(one);
  const stepOf = (today, baseCurrency: string, usdKrw: number) => {
    const recorded = recordedPoints(snapshots, baseCurrency, marketOf([quote('USD/KRW', MON, usdKrw)]).rates);
    return growthReport(lastDays(WED, 1), { ledger: today, baseCurrency, recorded }).slots[0].step!;
  };
  expect(stepOf(ledger, 'USD', 1400)).toBe(stepOf(ledger, 'USD', 1500));
  expect(stepOf(buildLedger([...one, buy(MON, 1, 100)]), 'USD', 1400).rounded.market.toNumber()).toBe(12);
  expect(stepOf(ledger, 'KRW', 1400).rounded.market.toNumber()).toBe(8400);
  expect(stepOf(ledger, 'KRW', 1500).rounded.market.toNumber()).toBe(9000);
  expect(stepOf(ledger, 'USD', 1500).rounded.market.toNumber()).toBe(6);
});

describe('the estimate from trades', () => {
  const estimate = { estimate: true };

  test('fills only days with no snapshot, from the first transaction on', () => {
    const report = reportOf(lastDays(THU, 5), [buy(MON, 1, 80)], closes({ [MON]: 100, [WED]: 106 }), [WED], estimate);
    expect(totals(report)).toEqual([undefined, 100, 100, 106, 106]);
    expect(report.slots.map(({ point }) => point?.estimated)).toEqual([undefined, true, true, false, true]);
  });

  test('reads split-adjusted closes in the shares of their day', () => {
    const adjusted = [MON, WED].map((day) => quote('ACME', day, 90, { adjustedThrough: WED }));
    const report = reportOf(lastDays(WED, 3), [...one, split(TUE, '10-for-1')], adjusted, [], estimate);
    expect(totals(report)).toEqual([900, 900, 900]);
  });

  test('names what it valued at cost, and skips days with no rate', () => {
    const report = reportOf(lastDays(WED, 3), one, [quote('USD/KRW', TUE, 1400)], [], { ...estimate, base: 'KRW' });
    expect(totals(report)).toEqual([undefined, 112_000, 112_000]);
    expect(report.estimate).toMatchObject({ atCost: ['ACME'], missingRates: ['USD'] });
  });
});

test('the table has the figures as shown, and no row for a gap', () => {
  expect(growthRows(recordedOn(lastDays(WED), { [MON]: 100, [WED]: 93.996 })).map(Object.values)).toEqual([
    [MON, '', 'USD', '100', '80', '', '', '', '', '', 'snapshot'],
    [WED, MON, 'USD', '94', '80', '-6', '-6', '0', '0', '-6.004', 'snapshot'],
  ]);
});
