import { describe, expect, test } from 'vitest';
import { buildLedger, daysOfChange, todaysChange, topMovers } from '../../src';
import { buy, deposit, dividend, quote, sell, split, withdraw } from '../support';
import { figures, MON, pointOn, stepOf, TUE, WED } from './support';

const EARLIER = '2025-01-02';
const held = buy(EARLIER, 10, 90);
const prices = (monday: number, wednesday: number) => [quote('ACME', MON, monday), quote('ACME', WED, wednesday)];
const rates = [quote('USD/KRW', MON, 1400), quote('USD/KRW', WED, 1410)];
const parts = (...args: Parameters<typeof stepOf>) => figures(stepOf(...args).rounded);

describe('the three parts of a change', () => {
  test('a price rise, a stronger dollar and a deposit are told apart', () => {
    const step = stepOf([held, deposit(TUE, 1_000_000, { currency: 'KRW' })], [...prices(100, 102), ...rates], 'KRW');
    expect(figures(step.exact)).toEqual({ change: 1_038_200, market: 28_200, currency: 10_000, added: 1_000_000 });
    expect(step.returnPct).toBeCloseTo((38_200 / 2_400_000) * 100, 10);
  });

  test('foreign cash moves with the rate', () => {
    expect(parts([deposit(EARLIER, 500)], rates, 'KRW')).toEqual({ change: 5000, market: 0, currency: 5000, added: 0 });
  });

  test('foreign cash withdrawn in full still has its currency part', () => {
    const euros = { currency: 'EUR' };
    const moves = [deposit(EARLIER, 100, euros), withdraw(TUE, 100, euros)];
    const euroRates = [quote('EUR/USD', MON, 1.1), quote('EUR/USD', WED, 1.2)];
    expect(parts(moves, euroRates)).toEqual({ change: -110, market: 0, currency: 10, added: -120 });
  });

  test('a buy gains from its own price, less its fee', () => {
    expect(parts([held, buy(TUE, 5, 101, { fee: 2 })], prices(100, 102))).toMatchObject({ market: 23, added: 507 });
  });

  test('a trade paid from cash adds nothing', () => {
    const trades = [deposit(EARLIER, 1000), buy(TUE, 5, 101, { fee: 2, settlesCash: true })];
    expect(parts(trades, prices(100, 102))).toEqual({ change: 3, market: 3, currency: 0, added: 0 });
  });

  test('a position sold in full gains up to its sale, with or without a newer price', () => {
    const trades = [held, sell(TUE, 10, 130, { fee: 1 })];
    expect(parts(trades, prices(100, 500))).toMatchObject({ market: 299, added: -1299 });
    expect(parts(trades, [quote('ACME', MON, 100)])).toMatchObject({ market: 299, added: -1299 });
  });

  test('a dividend is a market gain only when paid into cash', () => {
    expect(parts([held, dividend(TUE, 10, 1, { settlesCash: true })], prices(100, 100)).market).toBe(10);
    expect(parts([held, dividend(TUE, 10, 1)], prices(100, 100))).toMatchObject({ change: 0, market: 0 });
  });

  test('added absorbs display rounding', () => {
    const step = stepOf([buy(EARLIER, 1, 1)], [...prices(1.0004, 1.0408), ...rates], 'KRW');
    expect(figures(step.rounded)).toEqual({ change: 67, market: 57, currency: 10, added: 0 });
    const tiny = stepOf([buy(EARLIER, 1, 1)], prices(1.004, 1.006));
    expect(figures(tiny.rounded)).toEqual({ change: 0.01, market: 0, currency: 0, added: 0.01 });
  });
});

describe('what is never a market gain', () => {
  test('a split', () => {
    expect(parts([held, split(TUE, '10-for-1')], prices(500, 50))).toMatchObject({ change: 0, market: 0 });
  });

  test('the fraction that a reverse split rounds away', () => {
    const trades = [buy(EARLIER, 20, 90), split(TUE, '1-for-3')];
    expect(parts(trades, prices(100, 300))).toMatchObject({ change: -0.02, market: 0 });
    expect(parts([...trades, sell(WED, 6.6666, 300)], prices(100, 300)).market).toBe(0);
  });

  test('an opening position, even one sold within the step', () => {
    const opening = buy(TUE, 10, 40, { opening: true });
    expect(parts([opening], prices(100, 102))).toMatchObject({ market: 0, added: 1020 });
    expect(parts([opening, sell(WED, 10, 102)], prices(100, 102)).market).toBe(0);
  });

  test('a holding back-dated to the start or before', () => {
    const cash = deposit(EARLIER, 50);
    const step = stepOf([cash, held], prices(100, 102), 'USD', [cash]);
    expect(figures(step.rounded)).toMatchObject({ market: 0, added: 1020 });
    expect(step.unpriced).toEqual(['ACME']);
  });

  test('a first price', () => {
    expect(parts([held], [quote('ACME', WED, 150)])).toMatchObject({ change: 600, market: 0, added: 600 });
  });

  test('a trade dated after the last price', () => {
    const stale = [quote('ACME', MON, 100)];
    expect(parts([held, buy(TUE, 5, 130, { fee: 3 })], stale)).toMatchObject({ market: 0, added: 500 });
    expect(parts([held, sell(TUE, 5, 130)], stale)).toMatchObject({ market: 0, added: -500 });
  });
});

describe('the return of a step', () => {
  test('is not given where the money behind it only passed through', () => {
    const roundTrip = [buy(TUE, 100, 100), sell(WED, 100, 99)];
    expect(stepOf(roundTrip, prices(100, 100)).returnPct).toBeUndefined();
    expect(stepOf([held, ...roundTrip], prices(100, 100)).returnPct).toBeUndefined();
    expect(stepOf([held, buy(TUE, 10, 110), sell(WED, 10, 110)], prices(100, 110)).returnPct).toBe(10);
  });

  test('counts money put in from the start, and money taken out until the end', () => {
    expect(stepOf([held, deposit(TUE, 1000)], prices(100, 110)).returnPct).toBe(5);
    expect(stepOf([held, sell(TUE, 5, 110)], prices(100, 110)).returnPct).toBe(10);
  });

  test("is measured on today's ledger, not on the stored total", () => {
    expect(stepOf([held, deposit(EARLIER, 1000)], prices(100, 110), 'USD', [held]).returnPct).toBe(5);
  });

  test('is missing where there was nothing to earn it on', () => {
    expect(stepOf([], []).returnPct).toBeUndefined();
    expect(stepOf([withdraw(EARLIER, 100)], []).returnPct).toBeUndefined();
  });
});

test('a step names its largest movers over all accounts, and its days', () => {
  const [other, flat] = [{ symbol: 'BETA' }, { symbol: 'FLAT' }];
  const trades = [held, buy(MON, 5, 90, { accountId: 'ira' }), buy(MON, 1, 9, other), buy(MON, 1, 9, flat)];
  const quotes = [...prices(100, 102), quote('BETA', MON, 90), quote('BETA', WED, 40), quote('FLAT', MON, 9)];
  const step = stepOf(trades, quotes);
  expect(topMovers(step, 3).map(({ symbol, amount }) => `${symbol} ${amount}`)).toEqual(['BETA -50', 'ACME 30']);
  expect(daysOfChange(step)).toEqual({ from: TUE, to: WED });
});

test("today's change starts at the last snapshot before today", () => {
  const [monday, wednesday] = [MON, WED].map((day) => pointOn(day, [held], prices(100, 102)));
  const ledger = buildLedger([held]);
  expect(todaysChange(ledger, [monday, wednesday], wednesday)?.from.date).toBe(MON);
  expect(todaysChange(ledger, [wednesday], wednesday)).toBeUndefined();
});
