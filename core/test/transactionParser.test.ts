import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRecord, TRANSACTION_TYPES, transactionSchema } from '../src';
import { transactionParser } from '../src/imports/transactionParser';

const context = { latestDay: '2026-12-31' };

const mostly = (good: unknown[], bad: unknown[]) =>
  fc.oneof({ weight: 12, arbitrary: fc.constantFrom(...good) }, { weight: 1, arbitrary: fc.constantFrom(...bad) });

const inputs = fc.record({
  id: fc.constant('row'),
  createdAt: fc.constant('2026-01-01T09:00:00+09:00'),
  type: mostly([...TRANSACTION_TYPES], ['gift', undefined]),
  date: mostly(['2024-01-05'], ['2099-01-01', '2024-02-30']),
  accountId: mostly(['main'], [undefined]),
  symbol: mostly([' spy ', '005930', undefined], ['A,B']),
  assetClass: mostly(['etf', 'crypto', undefined], ['cash']),
  currency: mostly(['usd', 'KRW'], ['dollars', '']),
  quantity: mostly(['1.50', '0.00000001', 3], ['0', '-1', undefined]),
  price: mostly(['1', '100.10'], ['-1', undefined]),
  fee: mostly([undefined, '0', '4.950'], ['-1']),
  ratio: mostly(['10:1', '1 for 3'], ['twice', undefined]),
  note: mostly([undefined, '', ' 첫 매수 '], ['x'.repeat(501)]),
  settlesCash: mostly([true, false, undefined], ['maybe']),
  opening: mostly([true, false, undefined], ['maybe']),
});

function outcomeOf(parse: () => unknown) {
  try {
    return parse();
  } catch (error: any) {
    return error.problem;
  }
}

test("a file's rows are accepted, tidied and refused exactly as typed transactions are", () => {
  const parse = transactionParser(context);
  const acceptedTypes = new Set();
  for (const input of fc.sample(inputs, { seed: 1, numRuns: 2000 })) {
    const outcome = outcomeOf(() => parse(input));
    expect(outcome).toStrictEqual(outcomeOf(() => parseRecord('transactions', input, context)));
    if (outcome.id) acceptedTypes.add(outcome.type);
  }
  expect(acceptedTypes).toEqual(new Set(TRANSACTION_TYPES));
});

test.each(TRANSACTION_TYPES)('no rule of a %s spans two fields, where checking each alone would miss it', (type) => {
  const schema: any = transactionSchema.resolve({ value: { type } });
  expect(schema.tests).toEqual([]);
  expect(Object.values(schema.fields).flatMap(({ deps }: any) => deps)).toEqual([]);
});
