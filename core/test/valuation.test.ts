import { describe, expect, test } from 'vitest';
import { assetsTowardGoal, currencyGainOf, isStale, mergeDividendEvents, totalsOf, yearlyReturnPctOf } from '../src';
import { account, buy, deposit, dividend, marketOf, portfolioOf, quote, sell, split } from './support';

const usdKrw = (date: string, rate: number) => quote('USD/KRW', date, rate);
const priceOf = (transactions, quotes, day?) =>
  portfolioOf(transactions, quotes, 'USD', day).holdings[0].price.toFixed();

describe('prices', () => {
  const held = buy('2024-01-01', 10, 100);

  test('the newest date wins, and on one date typed, then imported, then the server', () => {
    const on = (date, price, source) => quote('ACME', date, price, { source });
    const rivals = [on('2024-02-01', 3, 'server'), on('2024-02-01', 2, 'imported'), on('2024-02-01', 1, 'typed')];
    expect(priceOf([held], rivals)).toBe('1');
    expect(priceOf([held], rivals.slice(0, 2))).toBe('2');
    expect(priceOf([held], [on('2024-02-02', 4, 'server'), ...rivals])).toBe('4');
  });

  test('with none, or only one in another currency, a holding is valued at cost', () => {
    const [holding] = portfolioOf([held], [quote('ACME', '2024-02-01', 140_000, { currency: 'KRW' })]).holdings;
    expect([holding.quote, holding.value.toFixed(), holding.unrealisedPL.toFixed()]).toEqual([undefined, '1000', '0']);
  });

  test('are restated in the shares of the day that is valued', () => {
    const history = [held, split('2024-06-10', '10-for-1')];
    expect(priceOf(history, [quote('ACME', '2024-06-01', 500)])).toBe('50');
    expect(priceOf(history, [quote('ACME', '2024-06-10', 50)])).toBe('50');
    expect(priceOf(history, [quote('ACME', '2024-03-01', 90, { adjustedThrough: '2025-01-01' })], '2024-03-01')).toBe(
      '900',
    );
  });

  test('are old after seven days', () => {
    expect([isStale('2024-01-01', '2024-01-08'), isStale('2024-01-01', '2024-01-09')]).toEqual([false, true]);
  });
});

describe('rates', () => {
  const rateOf = (quotes, base, into) => marketOf(quotes).rates.rateOn(base, into, '2026-01-01')?.rate.toNumber();
  const viaEuro = (date) => [quote('EUR/USD', date, 1.25), quote('EUR/KRW', date, 1875)];

  test('are inverted and crossed', () => {
    expect(rateOf([usdKrw('2024-01-01', 1250)], 'KRW', 'USD')).toBe(0.0008);
    expect(rateOf(viaEuro('2024-01-01'), 'USD', 'KRW')).toBe(1500);
    expect(rateOf([usdKrw('2024-01-01', 1400), quote('USD/CAD', '2024-01-01', 1.4)], 'CAD', 'KRW')).toBe(1000);
  });

  test('the newest wins, and a direct one on a tie', () => {
    expect(rateOf([usdKrw('2024-01-01', 1400), ...viaEuro('2024-01-02')], 'USD', 'KRW')).toBe(1500);
    expect(rateOf([usdKrw('2024-01-02', 1400), ...viaEuro('2024-01-02')], 'USD', 'KRW')).toBe(1400);
  });

  test('with none, the amount is left out and named', () => {
    const transactions = [buy('2024-01-01', 10, 100), deposit('2024-01-01', 5000, { currency: 'KRW' })];
    const { totals } = portfolioOf(transactions, [quote('ACME', '2024-02-01', 110)], 'KRW');
    expect(totals.value.toFixed()).toBe('5000');
    expect(totals.excluded.map(({ amount, currency }) => `${amount} ${currency}`)).toEqual(['1100 USD']);
  });
});

describe('totals', () => {
  test('return leaves cash out, and is absent with no cost', () => {
    const cash = deposit('2024-01-01', 9000);
    const { totals } = portfolioOf([buy('2024-01-01', 10, 100), cash], [quote('ACME', '2024-02-01', 110)]);
    expect([totals.returnPct, totals.value.toFixed(), totals.invested.toFixed()]).toEqual([10, '10100', '10000']);
    expect(portfolioOf([cash]).totals.returnPct).toBeUndefined();
  });

  test('toward the goal leave out the accounts that do not count', () => {
    const portfolio = portfolioOf([deposit('2024-01-01', 100), deposit('2024-01-01', 900, { accountId: 'pension' })]);
    const accounts = new Map([['pension', account('pension', { countsTowardGoal: false })]]);
    expect(totalsOf(assetsTowardGoal(portfolio, accounts)).value.toFixed()).toBe('100');
  });
});

function performanceOf(transactions, quotes, base, day = '2025-01-01') {
  const portfolio = portfolioOf(transactions, quotes, base, day);
  const { rates } = marketOf(quotes);
  return {
    unrealised: portfolio.totals.unrealisedPL.toFixed(),
    currencyGain: currencyGainOf(portfolio.holdings, rates, portfolio)?.toFixed(),
    yearly: yearlyReturnPctOf(portfolio.holdings, rates, portfolio),
  };
}

describe('currency gain', () => {
  const now = [quote('ACME', '2025-01-01', 110), usdKrw('2025-01-01', 1400)];

  test('stands beside P/L', () => {
    expect(performanceOf([buy('2024-01-08', 10, 100)], [usdKrw('2024-01-01', 1100), ...now], 'KRW')).toMatchObject({
      unrealised: '140000',
      currencyGain: '300000',
    });
  });

  test('is averaged like cost', () => {
    const trades = [buy('2024-01-01', 10, 100), buy('2024-02-01', 10, 100), sell('2024-03-01', 10, 500)];
    const quotes = [usdKrw('2024-01-01', 1100), usdKrw('2024-02-01', 1300), ...now];
    expect(performanceOf(trades, quotes, 'KRW').currencyGain).toBe('200000');
  });

  test('is unknown with no rate in the seven days up to a buy, or an opening position, until that cost is sold', () => {
    const quotes = [usdKrw('2024-01-01', 1100), usdKrw('2024-06-01', 1300), ...now];
    const late = buy('2024-01-09', 10, 100);
    expect(performanceOf([late], quotes, 'KRW').currencyGain).toBeUndefined();
    expect(performanceOf([buy('2024-01-01', 10, 100, { opening: true })], quotes, 'KRW').currencyGain).toBeUndefined();
    expect(
      performanceOf([late, sell('2024-02-01', 10, 100), buy('2024-06-01', 10, 100)], quotes, 'KRW').currencyGain,
    ).toBe('100000');
  });
});

describe('yearly return', () => {
  const bought = buy('2024-01-02', 10, 100);
  const price = quote('ACME', '2025-01-01', 110);

  test('needs 365 days and true dates', () => {
    expect(performanceOf([bought], [price], 'USD').yearly).toBeCloseTo(10, 6);
    expect(performanceOf([buy('2024-01-03', 10, 100)], [price], 'USD').yearly).toBeUndefined();
    expect(performanceOf([buy('2020-01-01', 10, 100, { opening: true })], [price], 'USD').yearly).toBeUndefined();
  });

  test('counts dividends, and is −100% for a worthless holding', () => {
    expect(performanceOf([bought, dividend('2025-01-01', 10, 5)], [price], 'USD').yearly).toBeCloseTo(15, 6);
    expect(performanceOf([bought], [quote('ACME', '2025-01-01', 0)], 'USD').yearly).toBe(-100);
  });

  test('in the base currency uses the rates of the trade dates', () => {
    const today = [price, usdKrw('2025-01-01', 1400)];
    expect(performanceOf([bought], [usdKrw('2024-01-02', 1100), ...today], 'KRW').yearly).toBeCloseTo(40, 6);
    expect(performanceOf([bought], today, 'KRW').yearly).toBeUndefined();
  });
});

test('dividends merge by ex-date and keep a known pay date', () => {
  const event = { symbol: 'ACME', currency: 'USD', exDate: '2024-03-01', adjustedThrough: '2024-03-01' };
  const merged = mergeDividendEvents([
    { ...event, source: 'server', amountPerShare: 1, payDate: '2024-04-01' },
    { ...event, source: 'typed', amountPerShare: 2 },
  ]);
  expect(merged).toMatchObject([{ amountPerShare: 2, payDate: '2024-04-01' }]);
});
