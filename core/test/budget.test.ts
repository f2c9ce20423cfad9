import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { budgetMonthOf, categoriesOfKind, categoryNameRefusal, DEFAULT_CATEGORIES, entriesByMonth } from '../src';
import { seededNameOf, signedEntryAmount, spendingStatsOf, type BudgetCategory, type BudgetEntry } from '../src';

let made = 0;
const spent = (date: string, amount: number | string, overrides: Partial<BudgetEntry> = {}): BudgetEntry => ({
  id: `entry${++made}`,
  type: 'expense',
  amount: String(amount),
  currency: 'KRW',
  categoryId: 'food',
  date,
  ...overrides,
});
const earned = (date: string, amount: number, overrides: Partial<BudgetEntry> = {}) =>
  spent(date, amount, { type: 'income', categoryId: 'salary', ...overrides });

const plain = (value: unknown) => JSON.parse(JSON.stringify(value));

describe('a month', () => {
  const book = entriesByMonth([
    spent('2026-02-28', 999),
    spent('2026-03-01', 12_000),
    spent('2026-03-25', 8_000),
    spent('2026-03-25', 50_000),
    earned('2026-03-25', 30_000),
    spent('2026-03-31', '0.1', { currency: 'USD' }),
    spent('2026-03-31', '0.2', { currency: 'USD' }),
    spent('2026-04-01', 999),
  ]);

  test('totals the base currency and counts what it left out', () => {
    expect(plain(budgetMonthOf(book, '2026-03', 'KRW').totals)).toEqual({
      income: '30000',
      expense: '70000',
      balance: '-40000',
      leftOut: 2,
    });
  });

  test('after a change of base currency, won never count as dollars', () => {
    expect(plain(budgetMonthOf(book, '2026-03', 'USD').totals)).toEqual({
      income: '0',
      expense: '0.3',
      balance: '-0.3',
      leftOut: 4,
    });
  });

  test('lists every entry, newest day first, with the totals of each day', () => {
    const days = budgetMonthOf(book, '2026-03', 'KRW').days.map(({ date, entries, totals }) => [
      date,
      entries.map(signedEntryAmount),
      totals.income,
      totals.expense,
    ]);
    expect(plain(days)).toEqual([
      ['2026-03-31', ['-0.2', '-0.1'], '0', '0'],
      ['2026-03-25', ['30000', '-50000', '-8000'], '30000', '58000'],
      ['2026-03-01', ['-12000'], '0', '12000'],
    ]);
  });
});

describe('spending stats', () => {
  const statsOf = (entries: BudgetEntry[]) => spendingStatsOf(entriesByMonth(entries), '2026-03', 'KRW');
  const sharesOf = (amounts: number[]) =>
    statsOf(amounts.map((amount, index) => spent('2026-03-10', amount, { categoryId: `c${index}` }))).ranking.map(
      ({ sharePct }) => sharePct,
    );

  test('one expense is 100%, whatever the income and other currencies', () => {
    const stats = statsOf([
      spent('2026-03-10', 50_000),
      earned('2026-03-10', 3_000_000),
      earned('2026-03-10', 100, { currency: 'USD' }),
      spent('2026-03-10', 20, { currency: 'USD', categoryId: 'travel' }),
    ]);
    expect(plain(stats.ranking)).toEqual([{ categoryId: 'food', amount: '50000', sharePct: 100 }]);
    expect(stats.leftOut).toBe(1);
  });

  test('ranks categories by their sums', () => {
    const rent = spent('2026-03-01', 40, { categoryId: 'rent' });
    expect(plain(statsOf([rent, spent('2026-03-02', 30), spent('2026-03-03', 30)]).ranking)).toEqual([
      { categoryId: 'food', amount: '60', sharePct: 60 },
      { categoryId: 'rent', amount: '40', sharePct: 40 },
    ]);
  });

  test('thirds add up to 100, and a month with no spending has no shares', () => {
    expect(sharesOf([1, 1, 1])).toEqual([33.4, 33.3, 33.3]);
    expect(sharesOf([])).toEqual([]);
  });

  test('shares always add up, keep the ranking and stay within a tenth of the truth', () => {
    const amounts = fc.array(fc.integer({ min: 1, max: 1e13 }), { minLength: 1, maxLength: 30 });
    const holds = (values: number[]) => {
      const shares = sharesOf(values);
      const total = values.reduce((sum, value) => sum + value);
      const exact = [...values].sort((a, b) => b - a).map((value) => (value / total) * 100);
      expect(shares.reduce((sum, share) => sum + Math.round(share * 10), 0)).toBe(1000);
      expect(shares).toEqual([...shares].sort((a, b) => b - a));
      shares.forEach((share, index) => expect(Math.abs(share - exact[index]!)).toBeLessThan(0.100001));
    };
    fc.assert(fc.property(amounts, holds), { seed: 1 });
  });

  test('the trend has six months across the new year, empty ones too', () => {
    const { trend, trendLeftOut } = statsOf([
      spent('2025-09-30', 1),
      spent('2025-10-01', 2),
      spent('2026-01-15', 3),
      spent('2026-01-15', 9, { currency: 'USD' }),
      earned('2026-02-15', 4),
      spent('2026-03-31', 5),
    ]);
    expect(trend.map(({ month, amount }) => `${month} ${amount}`)).toEqual([
      '2025-10 2',
      '2025-11 0',
      '2025-12 0',
      '2026-01 3',
      '2026-02 0',
      '2026-03 5',
    ]);
    expect(trendLeftOut).toBe(1);
  });
});

describe('categories', () => {
  const food = DEFAULT_CATEGORIES[0]!;
  const own = (id: string, name: string): BudgetCategory => ({ id, name, kind: 'expense', isDefault: false });

  test('a seeded category is known by its id, not its name', () => {
    expect([food, { ...food, name: 'Groceries' }, own('a', 'Food')].map(seededNameOf)).toEqual([
      'Food',
      'Food',
      undefined,
    ]);
  });

  test("the seeded ones come first, then the user's by name", () => {
    const mixed = [own('a', 'Travel'), DEFAULT_CATEGORIES[1]!, own('b', 'pets'), food, DEFAULT_CATEGORIES.at(-1)!];
    expect(categoriesOfKind(mixed, 'expense').map(({ name }) => name)).toEqual(['Food', 'Housing', 'pets', 'Travel']);
  });

  test('a name is taken whatever its case, composition or language, within its kind', () => {
    const refusalOf = (edited: BudgetCategory) =>
      categoryNameRefusal(edited, DEFAULT_CATEGORIES, ({ id, name }) => (id === food.id ? '식비' : name))?.code;
    expect(refusalOf(own('a', ' FOOD '))).toBe('categoryNameTaken');
    expect(refusalOf(own('a', '식비'.normalize('NFD')))).toBe('categoryNameTaken');
    expect(refusalOf({ ...food, name: 'food' })).toBeUndefined();
    expect(refusalOf(own('a', 'Salary'))).toBeUndefined();
  });
});
