import { describe, expect, test } from 'vitest';
import { buildLedger, dividendMonthOf, dividendRangeAround, dividendSymbolsFor, expectedDividendsOf } from '../src';
import { upcomingDividendsOf, type DatedDividend, type DividendEvent, type Transaction } from '../src';
import { buy, deposit, sell, split } from './support';

const event = (exDate: string, amountPerShare: number, overrides: Partial<DividendEvent> = {}): DividendEvent => ({
  symbol: 'ACME',
  currency: 'USD',
  exDate,
  amountPerShare,
  adjustedThrough: exDate,
  source: 'server',
  ...overrides,
});

const figuresOf = (transactions: Transaction[], paid: DividendEvent) =>
  expectedDividendsOf(buildLedger(transactions), [paid]).map(
    ({ shares, perShare, amount }) => `${shares} x ${perShare} = ${amount}`,
  );

const lineOf = ({ date, kind, event, amount }: DatedDividend) => `${date} ${kind} ${event.symbol} ${amount}`;

describe('the expected amount', () => {
  const held = buy('2026-01-05', 100, 10);
  const quarter = event('2026-03-20', 0.25);

  test('shares bought on the ex-date earn nothing', () => {
    expect(figuresOf([held, buy('2026-03-20', 50, 10)], quarter)).toEqual(['100 x 0.25 = 25']);
    expect(figuresOf([buy('2026-03-20', 50, 10)], quarter)).toEqual([]);
  });

  test('shares sold on the ex-date still earn, and those sold the day before do not', () => {
    expect(figuresOf([held, sell('2026-03-20', 100, 10)], quarter)).toEqual(['100 x 0.25 = 25']);
    expect(figuresOf([held, sell('2026-03-19', 40, 10)], quarter)).toEqual(['60 x 0.25 = 15']);
    expect(figuresOf([held, sell('2026-03-19', 100, 10)], quarter)).toEqual([]);
  });

  test('all accounts count, exactly', () => {
    const both = [buy('2026-01-05', '0.1', 10), buy('2026-01-05', '0.2', 10, { accountId: 'pension' })];
    expect(figuresOf(both, event('2026-03-20', 0.1))).toEqual(['0.3 x 0.1 = 0.03']);
  });

  test('a split before the ex-date multiplies the shares', () => {
    expect(figuresOf([held, split('2026-02-01', '10-for-1')], quarter)).toEqual(['1000 x 0.25 = 250']);
  });

  test('a split on the ex-date counts, and a buy later that day does not', () => {
    const history = [held, buy('2026-03-20', 7, 1), split('2026-03-20', '10-for-1')];
    expect(figuresOf(history, quarter)).toEqual(['1000 x 0.25 = 250']);
  });

  test('a reverse split on the ex-date rounds each account down', () => {
    const history = [buy('2026-01-05', 20, 10), buy('2026-01-05', 20, 10, { accountId: 'pension' })];
    expect(figuresOf([...history, split('2026-03-20', '1-for-3')], event('2026-03-20', 1))).toEqual([
      '13.3332 x 1 = 13.3332',
    ]);
  });

  test('an amount from a file downloaded after a later split is restated to its own day', () => {
    const history = [held, split('2026-06-10', '10-for-1')];
    const adjusted = event('2026-03-20', 0.025, { adjustedThrough: '2026-09-20' });
    expect(figuresOf(history, adjusted)).toEqual(['100 x 0.25 = 25']);
    expect(figuresOf(history, quarter)).toEqual(['100 x 0.25 = 25']);
  });

  test('crypto, private assets and an amount in another currency are skipped', () => {
    expect(figuresOf([buy('2026-01-05', 1, 10, { assetClass: 'crypto' })], quarter)).toEqual([]);
    expect(figuresOf([buy('2026-01-05', 1, 10, { assetClass: 'private' })], quarter)).toEqual([]);
    expect(figuresOf([held], event('2026-03-20', 350, { currency: 'KRW' }))).toEqual([]);
  });

  test('a typed dividend with no shares stays, so that it can be corrected', () => {
    expect(figuresOf([], event('2026-03-20', 0.25, { source: 'typed' }))).toEqual(['0 x 0.25 = 0']);
  });
});

describe('the calendar', () => {
  const linesOf = (transactions: Transaction[], events: DividendEvent[], month: string) =>
    [...dividendMonthOf(buildLedger(transactions), events, month).days.values()].flat().map(lineOf);

  test("the month's list has each dividend once, though both of its dates are in it", () => {
    const events = [
      event('2026-03-10', 1, { payDate: '2026-03-20' }),
      event('2026-02-27', 1, { payDate: '2026-03-01' }),
    ];
    const { dividends } = dividendMonthOf(buildLedger([buy('2025-01-05', 100, 10)]), events, '2026-03');
    expect(dividends.map(({ date }) => date)).toEqual(['2026-03-01', '2026-03-10']);
  });

  test('marks the ex-date and the pay date, each in its own month', () => {
    const history = [buy('2025-01-05', 100, 10)];
    const events = [
      event('2026-02-27', 1, { payDate: '2026-03-01' }),
      event('2026-03-31', 2, { payDate: '2026-03-31' }),
    ];
    expect(linesOf(history, events, '2026-02')).toEqual(['2026-02-27 exDate ACME 100']);
    expect(linesOf(history, events, '2026-03')).toEqual([
      '2026-03-01 payDate ACME 100',
      '2026-03-31 exDate ACME 200',
      '2026-03-31 payDate ACME 200',
    ]);
  });

  test('a December dividend paid in April is for the shares of December, though sold since', () => {
    const history = [buy('2025-06-02', 10, 10), sell('2026-01-05', 10, 10)];
    expect(dividendSymbolsFor(buildLedger(history), dividendRangeAround('2026-04'))).toEqual(['ACME']);
    expect(linesOf(history, [event('2025-12-29', 3, { payDate: '2026-04-17' })], '2026-04')).toEqual([
      '2026-04-17 payDate ACME 30',
    ]);
  });

  test('asks for the month on either side, and only for stocks and ETFs that may pay the user', () => {
    const range = dividendRangeAround('2026-01');
    expect(range).toEqual({ from: '2025-12-01', to: '2026-02-28' });
    const ledger = buildLedger([
      buy('2025-01-06', 1, 1, { symbol: 'FUND', assetClass: 'etf' }),
      buy('2025-01-06', 1, 1, { symbol: 'FUND', assetClass: 'etf', accountId: 'pension' }),
      buy('2025-01-06', 1, 1, { symbol: 'BTC-USD', assetClass: 'crypto' }),
      buy('2025-01-06', 1, 1, { symbol: 'FLAT', assetClass: 'private' }),
      buy('2026-03-01', 1, 1, { symbol: 'LATER' }),
      buy('2020-01-06', 1, 1, { symbol: 'GONE' }),
      sell('2021-01-06', 1, 1, { symbol: 'GONE' }),
      deposit('2025-01-06', 100),
    ]);
    expect(dividendSymbolsFor(ledger, range)).toEqual(['FUND']);
  });

  test('names the held symbols with no dividend known around the month', () => {
    const symbols = ['ACME', 'NONE', 'OLD', 'SOLD', 'WON'];
    const ledger = buildLedger([
      ...symbols.map((symbol) => buy('2025-01-06', 1, 1, { symbol })),
      sell('2026-02-28', 1, 1, { symbol: 'SOLD' }),
    ]);
    const events = [
      event('2026-04-30', 1),
      event('2026-01-31', 1, { symbol: 'OLD' }),
      event('2026-03-10', 1, { symbol: 'WON', currency: 'KRW' }),
    ];
    const { withoutData } = dividendMonthOf(ledger, events, '2026-03');
    expect(withoutData.map(({ symbol }) => symbol)).toEqual(['NONE', 'OLD', 'WON']);
  });
});

describe('the next three', () => {
  const ledger = buildLedger([buy('2025-01-05', 10, 10)]);
  const upcoming = (...events: DividendEvent[]) => upcomingDividendsOf(ledger, events, '2026-03-15').map(lineOf);

  test('lists each dividend once, by its next date', () => {
    expect(
      upcoming(
        event('2026-02-10', 1, { payDate: '2026-03-14' }),
        event('2026-03-10', 2, { payDate: '2026-04-30' }),
        event('2026-03-15', 3, { payDate: '2026-03-20' }),
        event('2026-06-15', 4),
        event('2026-09-15', 5),
      ),
    ).toEqual(['2026-03-15 exDate ACME 30', '2026-04-30 payDate ACME 20', '2026-06-15 exDate ACME 40']);
  });

  test('looks twelve months ahead and no further', () => {
    expect(upcoming(event('2027-03-15', 1), event('2027-03-16', 2))).toEqual(['2027-03-15 exDate ACME 10']);
  });

  test('leaves out a typed dividend that the user has no shares for', () => {
    expect(upcoming(event('2026-04-01', 1, { symbol: 'OTHER', source: 'typed' }))).toEqual([]);
  });
});
