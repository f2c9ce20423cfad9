import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChanges, buildLedger, dec, effectsOf, isSplit, putChange, refusalOf, sumOf, ZERO } from '../src';
import { account, buy, dividend, portfolioOf, quote, recordSetOf, sell, split } from './support';

const SEEDED = { seed: 20270106, numRuns: 200 };

const decimal = (max: number, places: number) =>
  fc.integer({ min: 1, max }).map((units) =>
    dec(units)
      .div(10 ** places)
      .toFixed(),
  );
const day = fc.integer({ min: 1, max: 6 }).map((date) => `2024-01-0${date}`);
const symbol = fc.constantFrom('ACME', 'BOLT');

const transaction = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .tuple(
        fc.constantFrom(buy, buy, sell, sell, dividend),
        day,
        decimal(200_000, 4),
        decimal(99_999, 2),
        decimal(500, 2),
        symbol,
        fc.constantFrom('main', 'other'),
      )
      .map(([make, date, quantity, price, fee, symbol, accountId]) =>
        make(date, quantity, price, { fee, symbol, accountId }),
      ),
  },
  {
    weight: 1,
    arbitrary: fc.tuple(day, fc.constantFrom('2-for-1', '1-for-3', '3-for-2'), symbol).map((parts) => split(...parts)),
  },
);

const attempts = fc.array(fc.tuple(fc.constantFrom('add', 'add', 'add', 'replace', 'delete'), transaction, fc.nat()), {
  minLength: 10,
  maxLength: 60,
});

function acceptedHistory(tries) {
  let records = recordSetOf({ accounts: [account('main'), account('other')] });
  for (const [action, drawn, pick] of tries) {
    const ids = [...records.transactions.keys()];
    const id = action === 'add' || ids.length === 0 ? drawn.id : ids[pick % ids.length];
    const edit =
      action === 'delete' ? { kind: 'transactions', id, record: null } : putChange('transactions', { ...drawn, id });
    if (!refusalOf(records, edit)) records = applyChanges(records, effectsOf(records, edit));
  }
  return [...records.transactions.values()];
}

test('no accepted sequence of edits leaves a negative quantity or drops a sell', () => {
  fc.assert(
    fc.property(attempts, (tries) => {
      const history = acceptedHistory(tries);
      const steps = buildLedger(history).positions.flatMap((position) => position.steps);
      expect(steps.filter((step) => step.quantity.isNeg())).toEqual([]);
      expect(steps.filter((step) => !isSplit(step.transaction))).toHaveLength(
        history.filter((row) => !isSplit(row)).length,
      );
    }),
    SEEDED,
  );
});

test('for each security, realised + unrealised = value − net money in', () => {
  fc.assert(
    fc.property(attempts, decimal(99_999, 2), (tries, price) => {
      const history = acceptedHistory(tries);
      for (const holding of portfolioOf(history, [quote('ACME', '2024-02-01', price)]).holdings) {
        const moneyIn = sumOf(history, (row: any) => {
          if (row.symbol !== holding.symbol || row.accountId !== holding.accountId || row.type === 'dividend')
            return ZERO;
          return dec(row.quantity)
            .times(row.price)
            .times(row.type === 'buy' ? 1 : -1)
            .plus(row.fee);
        });
        const gap = holding.realisedPL.plus(holding.unrealisedPL).minus(holding.value.minus(moneyIn));
        expect(gap.abs().toNumber()).toBeLessThan(1e-25);
      }
    }),
    SEEDED,
  );
});

test('the order in which transactions are stored changes nothing', () => {
  const figures = (history) =>
    portfolioOf(history)
      .holdings.map((held) => [held.accountId, held.symbol, held.quantity, held.cost, held.realisedPL].join())
      .sort();
  fc.assert(
    fc.property(attempts, (tries) => {
      const history = acceptedHistory(tries);
      expect(figures([...history].reverse())).toEqual(figures(history));
    }),
    SEEDED,
  );
});
