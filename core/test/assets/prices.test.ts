import { describe, expect, test } from 'vitest';
import {
  moveFrom,
  priceAround,
  priceDatesOf,
  priceGapsOf,
  priceNeedsOf,
  readPastedPrices,
  usualRateSymbol,
} from '../../src';
import { buy, deposit, marketOf, portfolioOf, quote, sell, split } from '../support';

describe('the list of prices to update', () => {
  const history = [
    ...['NEW', 'OLD', 'NONE', 'GONE'].map((symbol) => buy('2026-01-05', 10, 100, { symbol })),
    buy('2026-01-05', 10, 100, { symbol: 'OLD', accountId: 'other' }),
    sell('2026-02-05', 10, 100, { symbol: 'GONE' }),
    split('2026-07-01', '10-for-1', 'OLD'),
    deposit('2026-01-05', 100, { currency: 'EUR' }),
  ];
  const quotes = [quote('NEW', '2026-12-24', 1), quote('OLD', '2026-06-01', 500), quote('USD/KRW', '2026-12-23', 1400)];
  const [portfolio, { rates }] = [portfolioOf(history, quotes, 'KRW'), marketOf(quotes)];
  const listed = (asked?: string) => priceNeedsOf(portfolio, rates, asked).map(({ symbol }) => symbol);

  test('has each held symbol and needed rate once, the missing and then the oldest first', () => {
    expect(listed()).toEqual(['EUR/KRW', 'NONE', 'OLD', 'USD/KRW', 'NEW']);
  });

  test('puts what was asked for on top', () => {
    expect([listed('GONE')[0], listed('KRW/USD')[0], listed('JPY/KRW')[0]]).toEqual(['GONE', 'USD/KRW', 'JPY/KRW']);
  });

  test('compares a typed price with the last one in today’s shares', () => {
    const old = priceNeedsOf(portfolio, rates).find(({ symbol }) => symbol === 'OLD');
    expect(['55', '35', ''].map((typed) => moveFrom(old.latest.price, typed))).toEqual([
      { pct: 10, isSurprising: false },
      { pct: -30, isSurprising: true },
      undefined,
    ]);
  });

  test('offers a trade only a price from the week up to its day', () => {
    const { prices } = marketOf([quote('ACME', '2026-03-02', 90)]);
    const on = (date) => priceAround(prices, { symbol: 'ACME', currency: 'USD', date })?.price.toNumber();
    expect(['2026-03-01', '2026-03-09', '2026-03-10', ''].map(on)).toEqual([undefined, 90, undefined, undefined]);
  });

  test('tells the unpriced from those over seven days old', () => {
    expect(priceGapsOf(portfolio, rates)).toEqual({ unpriced: ['NONE'], stale: ['OLD', 'USD/KRW'] });
  });

  test('spans the dates of the prices and rates in use, and not those of closed or private holdings', () => {
    const more = [...quotes, quote('GONE', '2026-02-05', 1), quote('HOME', '2026-01-05', 1)];
    const home = buy('2026-01-05', 1, 1, { symbol: 'HOME', assetClass: 'private' });
    const dates = priceDatesOf(portfolioOf([...history, home], more, 'KRW'), rates);
    expect(dates).toEqual({ from: '2026-06-01', to: '2026-12-24' });
    expect(priceDatesOf(portfolioOf(history, [], 'KRW'), marketOf([]).rates)).toBeUndefined();
  });

  test('asks for a rate the way round that people read it', () => {
    const pairs = ['KRW USD', 'USD KRW', 'EUR USD', 'JPY USD', 'JPY KRW'].map((pair) => pair.split(' '));
    expect(pairs.map(([a, b]) => usualRateSymbol(a, b))).toEqual([
      'USD/KRW',
      'USD/KRW',
      'EUR/USD',
      'USD/JPY',
      'JPY/KRW',
    ]);
  });
});

describe('pasted prices', () => {
  const needs = Object.entries({ SPY: 'USD', QQQ: 'USD', '069500': 'KRW', 'USD/KRW': 'KRW' }).map(
    ([symbol, currency]) => ({ symbol, currency }),
  );
  const read = (text: string) => readPastedPrices(text, needs, (symbol) => (symbol === '069500' ? ['KODEX 200'] : []));

  test.each([
    ['SPY 512.30', { SPY: '512.3' }],
    ['spy\t$1,512.30\r\n\r\nQQQ,400', { SPY: '1512.3', QQQ: '400' }],
    ['SPY\tSPDR S&P 500\t512.30', { SPY: '512.3' }],
    ['"SPY","1,512.30"', { SPY: '1512.3' }],
    ['SPY;512,30', { SPY: '512.3' }],
    ['SPY: 512 USD\nQQQ = 400', { SPY: '512', QQQ: '400' }],
    ['KODEX 200 35,000원', { '069500': '35000' }],
    ['069500.KS 35,000\nUSD/KRW 1,400', { '069500': '35000', 'USD/KRW': '1400' }],
    ['SPY 1,234\nQQQ 400.5', { SPY: '1234', QQQ: '400.5' }],
    ['SPY 1,234\nQQQ 400,5', { SPY: '1.234', QQQ: '400.5' }],
  ])('%j', (text, prices) => {
    expect(read(text)).toEqual({ prices: new Map(Object.entries(prices)), refused: [] });
  });

  test.each([
    ['SPY 1,234', 'ambiguousNumber'],
    ['SPY 1.234', 'ambiguousNumber'],
    ['069500 35.000', 'ambiguousNumber'],
    ['SPY\t10\t512.30', 'severalNumbers'],
    ['SPY 10 512', 'severalNumbers'],
    ['SPY,512,30', 'severalNumbers'],
    ['SPY ₩512', 'otherCurrency'],
    ['069500 $35', 'otherCurrency'],
    ['SPY', 'noPrice'],
    ['KODEX 200', 'noPrice'],
    ['SPY -5', 'noPrice'],
    ['VTI 250', 'unknownSymbol'],
    ['512.30', 'unknownSymbol'],
    ['SPY 1\nSPY 2', 'repeated'],
  ])('%j is refused: %s', (text, fault) => {
    const { prices, refused } = read(text);
    expect([prices.size, refused[0]]).toMatchObject([0, { line: 1, fault }]);
  });

  test('a whole file is refused at once', () => {
    expect(read('SPY 1\n'.repeat(5000)).refused.map(({ fault }) => fault)).toEqual(['tooManyLines']);
  });
});
