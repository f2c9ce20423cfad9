import { describe, expect, test } from 'vitest';
import { averageCostOf, balanceOn, buildLedger, firstHistoryFault, positionOn, valuationDay } from '../src';
import { buy, deposit, dividend, portfolioOf, quote, sell, split, withdraw } from './support';

function stateOf(transactions, day?) {
  const state = positionOn(buildLedger(transactions).positions[0], day);
  return {
    quantity: state.quantity.toFixed(),
    avgCost: averageCostOf(state).toFixed(),
    realised: state.realisedPL.toFixed(),
    dividends: state.dividends.toFixed(),
  };
}

const cashOf = (transactions) =>
  buildLedger(transactions).cash.map((cash) => `${cash.accountId} ${cash.currency} ${balanceOn(cash).toFixed()}`);

describe('average cost', () => {
  test('10 at 100 and 10 at 120 are 20 at 110', () => {
    expect(stateOf([buy('2024-01-01', 10, 100), buy('2024-01-02', 10, 120)])).toMatchObject({
      quantity: '20',
      avgCost: '110',
    });
  });

  test('buy fees raise the cost and sell fees lower the gain', () => {
    const trades = [
      buy('2024-01-01', 10, 100, { fee: 5 }),
      buy('2024-01-02', 10, 120, { fee: 5 }),
      sell('2024-01-03', 5, 130, { fee: 2 }),
    ];
    expect(stateOf(trades)).toMatchObject({ avgCost: '110.5', realised: '95.5' });
    const [holding] = portfolioOf(trades, [quote('ACME', '2024-01-03', 130)]).holdings;
    expect(holding.unrealisedPL.toFixed()).toBe('292.5');
    expect(holding.returnPct).toBeCloseTo(17.65, 2);
  });

  test('trades of one day replay in the order in which they were made', () => {
    const held = buy('2024-01-01', 10, 100);
    const sellFirst = [held, sell('2024-02-01', 10, 130), buy('2024-02-01', 10, 120)];
    const buyFirst = [held, buy('2024-02-01', 10, 120), sell('2024-02-01', 10, 130)];
    expect(stateOf(sellFirst.reverse())).toMatchObject({ realised: '300', avgCost: '120' });
    expect(stateOf(buyFirst.reverse())).toMatchObject({ realised: '200', avgCost: '110' });
  });

  test('0.3 less 0.1 of a coin leaves exactly 0.2 to sell', () => {
    const coin = { assetClass: 'crypto' };
    const trades = [
      buy('2024-01-01', 0.3, 100, coin),
      sell('2024-01-02', 0.1, 100, coin),
      sell('2024-01-03', 0.2, 150, coin),
    ];
    expect(firstHistoryFault([], trades)).toBeUndefined();
    expect(stateOf(trades)).toMatchObject({ quantity: '0', avgCost: '0', realised: '10' });
  });

  test('a past day has the state of that day', () => {
    const trades = [buy('2024-01-02', 10, 100), sell('2024-02-01', 4, 130)];
    expect(['2024-01-01', '2024-01-31', '2024-02-01'].map((day) => stateOf(trades, day).quantity)).toEqual([
      '0',
      '10',
      '6',
    ]);
  });
});

test('a dividend is income after tax, apart from cost, realised P/L and cash', () => {
  const trades = [buy('2024-01-01', 300, 10), dividend('2024-03-01', 300, 0.25, { fee: 11.25 })];
  expect(stateOf(trades)).toEqual({ quantity: '300', avgCost: '10', realised: '0', dividends: '63.75' });
  expect(cashOf(trades)).toEqual([]);
});

describe('splits', () => {
  test('scale the quantity in every account and keep the cost', () => {
    const transactions = [
      buy('2024-01-01', 10, 500),
      buy('2024-01-01', 1, 400, { accountId: 'other' }),
      split('2024-06-10', '10-for-1'),
    ];
    const { holdings } = portfolioOf(transactions, [quote('ACME', '2024-07-01', 120)]);
    expect(holdings.map((held) => [held.quantity, held.avgCost, held.unrealisedPL].map(String))).toEqual([
      ['100', '50', '7000'],
      ['10', '40', '800'],
    ]);
  });

  test('come before the trades of their day', () => {
    const trades = [buy('2024-01-01', 10, 100), sell('2024-06-10', 15, 60), split('2024-06-10', '2-for-1')];
    expect(stateOf(trades)).toMatchObject({ quantity: '5', realised: '150' });
  });

  test('round down, and selling the rounded quantity closes the position', () => {
    const held = [buy('2024-01-01', 20, 30), split('2024-02-01', '1-for-3')];
    expect(stateOf(held).quantity).toBe('6.6666');
    expect(stateOf([...held, sell('2024-03-01', '6.6666', 100)])).toMatchObject({ quantity: '0', realised: '66.66' });
    expect(stateOf([buy('2024-01-01', 20, 30, { assetClass: 'crypto' }), held[1]]).quantity).toBe('6.66666666');
  });

  test('that round a holding away realise its cost as a loss', () => {
    expect(stateOf([buy('2024-01-01', '0.0001', 1000), split('2024-02-01', '1-for-10')])).toMatchObject({
      quantity: '0',
      realised: '-0.1',
    });
  });
});

describe('cash', () => {
  test('is kept per account and currency, and may go negative', () => {
    const moves = [
      deposit('2024-01-01', 100),
      withdraw('2024-01-02', 150),
      deposit('2024-01-01', 5000, { currency: 'KRW' }),
    ];
    expect(cashOf(moves)).toEqual(['main USD -50', 'main KRW 5000']);
  });

  test('loses the fee of a deposit or a withdrawal', () => {
    expect(cashOf([deposit('2024-01-01', 100, { fee: 1 }), withdraw('2024-01-02', 10, { fee: 2 })])).toEqual([
      'main USD 87',
    ]);
  });

  test('moves only with trades that settle from it', () => {
    const funded = deposit('2024-01-01', 10_000);
    const settles = { settlesCash: true, fee: 1 };
    expect(cashOf([funded, buy('2024-01-02', 70, 100)])).toEqual(['main USD 10000']);
    expect(
      cashOf([
        funded,
        buy('2024-01-02', 70, 100, settles),
        sell('2024-01-03', 10, 110, settles),
        dividend('2024-01-04', 60, 0.5, settles),
      ]),
    ).toEqual(['main USD 4127']);
  });
});

test('an edit replays only the holding that it touches', () => {
  const [acme, other] = [buy('2024-01-01', 1, 1), buy('2024-01-01', 1, 1, { symbol: 'OTHER' })];
  const before = buildLedger([acme, other]);
  const after = buildLedger([acme, other, buy('2024-01-02', 2, 1, { symbol: 'OTHER' })]);
  expect(after.positions[0]).toBe(before.positions[0]);
  expect(positionOn(after.positions[1]).quantity.toFixed()).toBe('3');
  expect(stateOf([acme, split('2024-02-01', '2-for-1')]).quantity).toBe('2');
});

test('a trade recorded in an earlier time zone still counts', () => {
  const ledger = buildLedger([buy('2024-01-02', 1, 1)]);
  expect([valuationDay(ledger, '2024-01-01'), valuationDay(ledger, '2024-01-05')]).toEqual([
    '2024-01-02',
    '2024-01-05',
  ]);
});
