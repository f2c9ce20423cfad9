// Figures from the test suites of Ghostfolio and Portfolio Performance, restated under this product's rules.
import { expect, test } from 'vitest';
import { currencyGainOf, dayNumber, xirr } from '../src';
import { buy, marketOf, portfolioOf, quote, sell, split } from './support';

function figuresOf(trades, price?) {
  const [held] = portfolioOf(trades, price ? [quote('ACME', '2026-01-01', price)] : []).holdings;
  return [held.quantity, held.avgCost, held.cost, held.realisedPL, held.unrealisedPL].map((amount) => amount.toFixed());
}

const rateOf = (flows: Record<string, number>) =>
  xirr(Object.entries(flows).map(([date, amount]) => ({ day: dayNumber(date), amount })));

test('a partial sell that is listed before its buy', () => {
  const trades = [sell('2022-04-08', 1, 85.73, { fee: 1.3 }), buy('2022-03-07', 2, 75.8, { fee: 2.95 })];
  expect(figuresOf(trades, 87.8)).toEqual(['1', '77.275', '77.275', '7.155', '10.525']);
});

test('a position closed and reopened on one day', () => {
  const fee = { fee: 1 };
  const trades = [
    buy('2025-12-11', 9, 209.45, fee),
    sell('2025-12-18', 9, 210, fee),
    buy('2025-12-18', 10, 204.11, fee),
    sell('2025-12-28', 10, 208.01, fee),
  ];
  expect(figuresOf(trades.slice(0, 3)).slice(0, 4)).toEqual(['10', '204.21', '2042.1', '2.95']);
  expect(figuresOf(trades, 237.8)).toEqual(['0', '0', '0', '39.95', '0']);
});

test('a sell on the day of a split', () => {
  const trades = [buy('2020-01-01', 10, 100), split('2021-01-01', '2-for-1'), sell('2021-01-01', 5, 60)];
  expect(figuresOf(trades).slice(0, 4)).toEqual(['15', '50', '750', '50']);
});

test('a holding in a foreign currency', () => {
  const trades = [buy('2023-01-03', 1, 89.12, { fee: 1 })];
  const quotes = [
    quote('ACME', '2023-07-10', 116.45),
    quote('USD/CHF', '2023-01-03', 0.9238),
    quote('USD/CHF', '2023-07-10', 0.8854),
  ];
  const portfolio = portfolioOf(trades, quotes, 'CHF');
  expect(figuresOf(trades, 116.45)).toEqual(['1', '90.12', '90.12', '0', '26.33']);
  expect(portfolio.totals.value.toFixed()).toBe('103.10483');
  expect(portfolio.totals.unrealisedPL.toFixed()).toBe('23.312582');
  expect(currencyGainOf(portfolio.holdings, marketOf(quotes).rates, portfolio).toFixed()).toBe('-3.460608');
});

test('XIRR with a dividend, across a leap year', () => {
  expect(rateOf({ '2015-12-31': -1000, '2016-06-01': 150, '2016-12-31': 1230 })).toBeCloseTo(0.412128784, 8);
});

test('XIRR of a near total loss', () => {
  expect(rateOf({ '2019-05-24': -1560.94, '2020-01-13': -1160, '2020-06-29': 42.8 })).toBeCloseTo(-0.999251643, 8);
});
