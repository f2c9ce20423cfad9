import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dec, floatOf, sumOf } from '../src/money';

test.each(['0', '1', '-1', '0.1', '0.00000001', '9999999', '10000000', '512.3', '-334547779', '9999999999999'])(
  'floatOf(%s) is the nearest float',
  (text) => expect(floatOf(dec(text))).toBe(Number(text)),
);

test('floatOf agrees with toNumber to 15 digits on quotients of any size', () => {
  const digits = fc.bigInt({ min: -(10n ** 22n), max: 10n ** 22n }).filter((value) => value !== 0n);
  fc.assert(
    fc.property(digits, digits, (dividend, divisor) => {
      const quotient = dec(String(dividend)).div(String(divisor));
      expect(Math.abs(floatOf(quotient) / quotient.toNumber() - 1)).toBeLessThan(1e-15);
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test('sums are exact, and zero with nothing to add', () => {
  expect(sumOf([0.1, '0.2'], (amount) => amount).toFixed()).toBe('0.3');
  expect(sumOf([], dec).toFixed()).toBe('0');
});
