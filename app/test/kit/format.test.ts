import { dec, problem } from '@fire/core';
import { describe, expect, test } from 'vitest';
import { formats } from '../../src/utils/format';
import { monthWeeks } from '../../src/utils/monthWeeks';
import { problemText } from '../../src/utils/problemText';

const { en, ko } = formats;

describe('figures', () => {
  test.each([
    [en.money('9999999999999', 'KRW'), '₩9,999,999,999,999'],
    [en.money('1234.5', 'KRW'), '₩1,235'],
    [en.money(dec(1500000000).div(1400), 'USD'), '$1,071,428.57'],
    [en.money('90071992547409.935', 'USD'), '$90,071,992,547,409.94'],
    [en.money(1.005, 'USD'), '$1.01'],
    [en.money(5, 'CHF'), 'CHF\u00a05.00'],
    [en.money(1038200, 'KRW', { signed: true }), '+₩1,038,200'],
    [en.money(-12.5, 'USD'), '-$12.50'],
    [en.price('110.5', 'USD'), '$110.50'],
    [en.price('110.12345', 'USD'), '$110.1235'],
    [en.price('0.00001234', 'USD'), '$0.00001234'],
    [en.price('71000', 'KRW'), '₩71,000'],
    [en.price('72638.65', 'KRW'), '₩72,639'],
    [en.asEntered('1423.45', 'KRW'), '₩1,423.45'],
    [en.asEntered('110.123456', 'USD'), '$110.123456'],
    [en.asEntered('5', 'USD'), '$5.00'],
    [en.price('78572.5938', 'USD'), '$78,572.59'],
    [en.quantity('1234.00000001'), '1,234.00000001'],
    [en.rate(dec(1).div(1400)), '0.00071429'],
    [en.percent(17.647, { signed: true }), '+17.65%'],
    [en.percent(7, { trim: true }), '7%'],
  ])('%s', (written, expected) => expect(written).toBe(expected));

  test('what rounds to zero has no sign', () => {
    expect(en.money(-0.004, 'USD', { signed: true })).toBe('$0.00');
    expect(en.money(0.4, 'KRW', { signed: true })).toBe('₩0');
    expect(en.percent(-0, { signed: true })).toBe('0.00%');
  });

  test.each([undefined, null, NaN, Infinity, '', '-', 'abc'])('%s is a dash', (value) => {
    expect([en.money(value, 'USD'), en.price(value, 'USD'), en.percent(value), en.compact(value)]).toEqual(
      Array(4).fill('—'),
    );
  });

  test.each([
    [0, '0', '0'],
    [950, '950', '950'],
    [12_500, '12.5K', '1.25만'],
    [999_999, '1M', '100만'],
    [-25_000_000, '-25M', '-2,500만'],
    [1_500_000_000, '1.5B', '15억'],
    [1e13, '10T', '10조'],
    [2.5e15, '2.5×10¹⁵', '2,500조'],
    [-4e30, '-4×10³⁰', '-4×10³⁰'],
  ])('compact %d', (value, english, korean) =>
    expect([en.compact(value), ko.compact(value)]).toEqual([english, korean]),
  );

  test('past the last unit, the sign still comes before the currency', () => {
    expect(en.compact(-1.5e21, { currency: 'KRW' })).toBe('-₩1.5×10²¹');
    expect(en.compact(1.5e21, { currency: 'USD', signed: true })).toBe('+$1.5×10²¹');
  });

  test.each([
    [1_200_000_000, 'KRW', '1.2 billion', '12억 원'],
    [1_234_500_000, 'KRW', '1.2345 billion', '12억 3,450만 원'],
    [100_000_001, 'KRW', '100.000001 million', '1억 1원'],
    [1e13, 'KRW', '10 trillion', '10조 원'],
    ['1071428.57', 'USD', '1.071428 million', '107만 1,428달러'],
    [9_999, 'KRW', undefined, undefined],
    ['12x', 'KRW', undefined, undefined],
  ])('%s %s is read out with its units', (value, currency, english, korean) =>
    expect([en.inWords(value, currency), ko.inWords(value, currency)]).toEqual([english, korean]),
  );

  test('a calendar cell has the whole figure while it is short', () => {
    expect([172_800, 6_200_000].map((won) => ko.brief(won, 'KRW'))).toEqual(['172,800', '620만']);
    expect([12.5, 1234.5].map((dollars) => en.brief(dollars, 'USD'))).toEqual(['12.50', '1.23K']);
  });

  test('compact labels keep the digits that tell neighbours apart', () => {
    expect(ko.compact(334_520_000, { step: 20_000, currency: 'KRW' })).toBe('₩3.3452억');
  });
});

test('days, months and durations in both languages', () => {
  const texts = (format) => [
    format.day('2025-03-03'),
    format.dayShort('2025-03-03'),
    format.month('2025-03'),
    format.weekday(0),
  ];
  expect(texts(en)).toEqual(['3 Mar 2025', '3 Mar', 'March 2025', 'Sun']);
  expect(texts(ko)).toEqual(['2025년 3월 3일', '3월 3일', '2025년 3월', '일']);
  expect([0, 1, 12, 13, 70].map(en.duration)).toEqual([
    '0 months',
    '1 month',
    '1 year',
    '1 year 1 month',
    '5 years 10 months',
  ]);
  expect(ko.duration(70)).toBe('5년 10개월');
});

test('a day or month that is not real is a dash', () => {
  expect([en.day('2025-02-30'), en.day('soon'), en.month('2025-13'), en.time('soon')]).toEqual(Array(4).fill('—'));
});

test('a month is laid out in weeks from Sunday', () => {
  const weeks = monthWeeks('2025-03');
  expect(weeks).toHaveLength(6);
  expect(weeks[0]).toEqual([...Array(6).fill(undefined), '2025-03-01']);
  expect(weeks[5].slice(0, 3)).toEqual(['2025-03-30', '2025-03-31', undefined]);
  expect(monthWeeks('2026-02')).toHaveLength(4);
});

describe('refusals', () => {
  test('figures and dates are written out, and a symbol is left as it is', () => {
    const refusal = problem('laterSellNeedsShares', { quantity: '1500', symbol: '005930', date: '2025-03-03' });
    expect(problemText(refusal, 'en')).toContain('1,500 005930 on 3 Mar 2025');
    expect(problemText(refusal, 'ko')).toContain('2025년 3월 3일의 005930');
  });

  test("a user's text stays text", () => {
    const account = 'S&P <b> $t(common.save) {{account}}';
    expect(problemText(problem('accountArchived', { account }), 'en')).toContain(account);
  });

  test("a newer server's refusal is shown in its own words", () => {
    expect(problemText({ code: 'somethingNew' as any, message: 'Not today.' }, 'ko')).toBe('Not today.');
  });
});
