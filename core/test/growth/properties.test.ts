import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, buildLedger, CHANGE_PARTS, daysIn, isSplit, perShareOn, stepBetween, sumOf } from '../../src';
import { valueOverDays, valuePortfolio, type Transaction } from '../../src';
import { buy, deposit, dividend, marketOf, quote, sell, split, withdraw } from '../support';
import { pointOn } from './support';

const RUNS = { seed: 4, numRuns: 200 };
const day = (offset: number) => addDays('2025-03-01', offset);
const [START, END] = [day(10), day(20)];
const CURRENCIES = { ACME: 'USD', BETA: 'USD', '005930': 'KRW' };

const symbols = fc.constantFrom(...(Object.keys(CURRENCIES) as (keyof typeof CURRENCIES)[]));
const cents = fc.integer({ min: 1, max: 99_999 }).map((count) => count / 100);
const dates = fc.integer({ min: 0, max: 20 }).map(day);

const entries = fc.array(
  fc.record({
    make: fc.constantFrom(buy, buy, buy, sell, sell, dividend, deposit, withdraw, split),
    date: dates,
    symbol: symbols,
    accountId: fc.constantFrom('main', 'ira'),
    quantity: fc.integer({ min: 1, max: 30 }),
    price: cents,
    fee: cents,
    ratio: fc.constantFrom('2-for-1', '3-for-1', '1-for-3', '3-for-2'),
    settlesCash: fc.boolean(),
    opening: fc.boolean(),
    enteredLate: fc.boolean(),
  }),
  { maxLength: 30, size: 'max' },
);

function transactionOf({ make, date, symbol, accountId, quantity, price, fee, ratio, settlesCash, opening }: any) {
  const inAccount = { accountId, currency: CURRENCIES[symbol] };
  if (make === split) return split(date, ratio, symbol);
  if (make === deposit || make === withdraw) return make(date, quantity, inAccount) as Transaction;
  const flags = { settlesCash, opening: opening && make === buy };
  return make(date, quantity, price, { ...inAccount, ...flags, symbol, fee }) as Transaction;
}

const closes = fc.array(
  fc
    .tuple(symbols, dates, cents, fc.boolean())
    .map(([symbol, date, price, adjusted]) =>
      quote(symbol, date, price, { currency: CURRENCIES[symbol], adjustedThrough: adjusted ? END : date }),
    ),
  { maxLength: 15, size: 'max' },
);
const rateOn = (date: fc.Arbitrary<string>) =>
  fc.tuple(date, cents).map(([on, above]) => quote('USD/KRW', on, (1000 + above).toFixed(2)));
const bases = fc.constantFrom('KRW', 'USD');

test('the parts sum to the change, exactly and as displayed', () => {
  const rates = fc.tuple(rateOn(fc.constant(START)), rateOn(fc.constant(END)));
  fc.assert(
    fc.property(entries, closes, rates, bases, (rows, prices, twoRates, base) => {
      const transactions = rows.map(transactionOf);
      const [from, to] = [START, END].map((date) => pointOn(date, transactions, [...prices, ...twoRates], base));
      const { exact, rounded } = stepBetween(buildLedger(transactions), from, to);
      const gap = (parts) => sumOf(CHANGE_PARTS, (part) => parts[part]).minus(parts.change);
      expect(exact.change.eq(to.total.minus(from.total))).toBe(true);
      expect(gap(exact).abs().lt(1e-24)).toBe(true);
      expect(gap(rounded).isZero()).toBe(true);
      expect(
        rounded.added
          .minus(exact.added)
          .abs()
          .lte(base === 'KRW' ? 2 : 0.02),
      ).toBe(true);
    }),
    RUNS,
  );
});

test('with prices and rates unchanged, nothing that is entered gives a market or currency change', () => {
  fc.assert(
    fc.property(entries, bases, fc.boolean(), (all, base, freshPrices) => {
      const rows = all.filter(({ make }) => make !== dividend);
      const { splits } = buildLedger(rows.map(transactionOf));
      const unchanged = (symbol: string, date: string) => perShareOn(date, 540, day(-1), splits.get(symbol)).toFixed();
      const transactions = rows.map((row) => {
        const atAnyPrice = row.date <= START || (row.opening && row.make === buy);
        return transactionOf(atAnyPrice ? row : { ...row, fee: 0, price: unchanged(row.symbol, row.date) });
      });
      const quotes = [
        quote('USD/KRW', START, 1400),
        ...Object.entries(CURRENCIES).flatMap(([symbol, currency]) =>
          (freshPrices ? [START, END] : [START]).map((on) => quote(symbol, on, unchanged(symbol, on), { currency })),
        ),
      ];
      const knownAtStart = transactions.filter((entry, index) => isSplit(entry) || !rows[index].enteredLate);
      const [from, to] = [pointOn(START, knownAtStart, quotes, base), pointOn(END, transactions, quotes, base)];
      const { exact } = stepBetween(buildLedger(transactions), from, to);
      expect([exact.market.isZero(), exact.currency.isZero()]).toEqual([true, true]);
    }),
    RUNS,
  );
});

test('with everything priced and no money moving, nothing is added', () => {
  fc.assert(
    fc.property(entries, fc.array(cents, { minLength: 8, maxLength: 8 }), (rows, figures) => {
      const transactions = rows
        .filter(({ make, date }) => make !== split && (date <= START || (make !== deposit && make !== withdraw)))
        .map((row) => transactionOf({ ...row, settlesCash: true, opening: false }));
      const ledger = buildLedger(transactions);
      const accepted = transactions.filter((entry) =>
        ledger.positions.every(({ oversells }) => oversells.every(({ transaction }) => transaction !== entry)),
      );
      const quotes = Object.entries({ ...CURRENCIES, 'USD/KRW': 'KRW' }).flatMap(([symbol, currency], index) =>
        [START, END].map((date, end) => quote(symbol, date, figures[index * 2 + end], { currency })),
      );
      const [from, to] = [START, END].map((date) => pointOn(date, accepted, quotes, 'KRW'));
      expect(stepBetween(buildLedger(accepted), from, to).exact.added.abs().lt(1e-12)).toBe(true);
    }),
    RUNS,
  );
});

test('the value over days agrees with valuing each day alone', () => {
  const someDays = fc.subarray(daysIn({ from: day(-1), to: day(22) }));
  const rates = fc.array(rateOn(dates), { maxLength: 3 });
  fc.assert(
    fc.property(entries, closes, rates, bases, someDays, (rows, prices, someRates, base, days) => {
      const ledger = buildLedger(rows.map(transactionOf));
      const market = marketOf([...prices, ...someRates]);
      const series = valueOverDays(ledger, market, base, days);
      const atCost = new Set<string>();
      days.forEach((date, index) => {
        const { totals, holdings, cash } = valuePortfolio(ledger, market, base, date);
        const open = holdings.filter(({ isOpen }) => isOpen);
        for (const holding of open) if (!holding.quote) atCost.add(holding.symbol);
        expect(series.total[index]).toBeCloseTo(totals.value.toNumber(), 4);
        expect(series.invested[index]).toBeCloseTo(totals.invested.toNumber(), 4);
        expect(series.lacksRate[index] === 1).toBe([...open, ...cash].some(({ rate }) => !rate));
      });
      expect(series.atCost).toEqual([...atCost].sort());
    }),
    RUNS,
  );
});
