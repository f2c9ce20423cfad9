import type { Page } from '@playwright/test';
import { button, expect, signIn, test, utcToday, type ApiUser } from './support';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });

const addEntry = (user: ApiUser, entry = {}) =>
  user.put('budget-entries', {
    type: 'expense',
    amount: 50_000,
    categoryId: 'default-food',
    date: utcToday(),
    ...entry,
  });

async function openBudget(page: Page, user: ApiUser) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Budget' }).click();
}

async function typeEntry(page: Page, amount: string, category: string) {
  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill(amount);
  await choose(page, category);
  await button(page, 'Save').click();
}

test('check 9: a 50,000 Food expense is in the list, 100% of the stats, and on the calendar', async ({
  page,
  user,
}) => {
  await openBudget(page, user);
  await expect(page.getByText('No entries this month')).toBeVisible();
  await typeEntry(page, '50000', 'Food');
  await expect(page.getByText('Entry saved for')).toBeVisible();

  await expect(page.getByTestId('budget-entry')).toContainText(/Food.*-₩50,000/);
  await expect(page.getByTestId('budget-expense')).toContainText('₩50,000');
  await expect(page.getByTestId('budget-balance')).toContainText('-₩50,000');

  await choose(page, 'Stats');
  await expect(page.getByTestId('category-spending')).toContainText(/Food.*₩50,000.*100%/);

  await choose(page, 'Calendar');
  const cell = page.getByTestId(`day-${utcToday()}`);
  await expect(cell).toContainText('-50,000');
  await expect(cell).toHaveAccessibleName(/Expense ₩50,000/);
  await cell.click();
  await expect(page.getByTestId('budget-entry')).toContainText('-₩50,000');
  await expect
    .poll(() => user.list('budget-entries'))
    .toMatchObject([{ amount: '50000', currency: 'KRW', categoryId: 'default-food', date: utcToday() }]);
});

test('an entry is edited, deleted and brought back, and its account link moves no cash', async ({ page, user }) => {
  const bank = await user.addAccount({ name: 'Everyday', currency: 'KRW', type: 'bank' });
  const { id } = await addEntry(user, { memo: 'Lunch' });
  await openBudget(page, user);

  await page.getByTestId('budget-entry').click();
  await choose(page, 'Income');
  await button(page, 'Save').click();
  await expect(alert(page, 'This is required.')).toBeVisible();
  await choose(page, 'Salary');
  await field(page, 'Memo').fill('');
  await button(page, /^Account:/).click();
  await choose(page, 'Everyday');
  await button(page, 'Save').click();
  await expect(page.getByTestId('budget-entry')).toContainText(/SalaryEveryday\+₩50,000/);
  expect(await user.list('transactions')).toEqual([]);

  await page.getByTestId('budget-entry').click();
  await button(page, 'Delete entry').click();
  await expect(page.getByText('No entries this month')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByTestId('budget-income')).toContainText('₩50,000');
  await expect.poll(() => user.list('budget-entries')).toMatchObject([{ id, type: 'income', accountId: bank.id }]);
});

test('offline, an entry in a new category counts at once and is sent later', async ({ page, context, user }) => {
  await openBudget(page, user);
  await context.setOffline(true);

  await button(page, 'Add entry').click();
  await field(page, 'Amount').fill('12000');
  await button(page, 'Edit categories').click();
  await button(page, 'Add category: Expense').click();
  await field(page, 'Name').fill('Pets');
  await button(page, 'Save').click();
  await expect(button(page, /Pets/)).toBeVisible();
  await button(page, 'Back').click();
  await choose(page, 'Pets');
  await button(page, 'Save').click();

  await expect(page.getByTestId('budget-expense')).toContainText('₩12,000');
  await expect(page.getByTestId('budget').getByText('2 unsent')).toBeVisible();
  expect(await user.list('budget-entries')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => user.list('budget-entries'), { timeout: 45_000 }).toMatchObject([{ amount: '12000' }]);
});

test('a category in use is deleted only once its entries have somewhere to go', async ({ page, user }) => {
  await addEntry(user);
  await addEntry(user, { amount: 10_000 });
  expect(await (await user.request('DELETE', '/budget-categories/default-food')).json()).toMatchObject({
    code: 'categoryInUse',
  });
  await openBudget(page, user);
  await button(page, 'Categories').click();

  await button(page, /Food.*2 entries/).click();
  await button(page, 'Delete category').click();
  await expect(page.getByText('2 entries use this category.')).toBeVisible();
  await button(page, 'Move entries and delete').click();
  await expect(alert(page, 'Move the entries of this category to another one first.')).toBeVisible();
  await button(page, /^Move entries to:/).click();
  await expect(page.getByRole('radio', { name: /Food|Salary/ })).toHaveCount(0);
  await choose(page, 'Leisure');
  await button(page, 'Move entries and delete').click();
  await expect(button(page, /Leisure.*2 entries/)).toBeVisible();

  await button(page, /Health/).click();
  await button(page, 'Delete category').click();
  await button(page, 'Delete').click();
  await expect(button(page, /Leisure/)).toBeVisible();
  await expect(button(page, /Food|Health/)).toHaveCount(0);
  await expect.poll(() => user.list('budget-categories')).toHaveLength(10);
  expect((await user.list('budget-entries')).map((entry) => entry.categoryId)).toEqual([
    'default-leisure',
    'default-leisure',
  ]);
});

test('after a change of base currency, won entries stay won and are counted as left out', async ({ page, user }) => {
  await addEntry(user);
  await user.typePrice('USD/KRW', 1400);
  await user.call('PUT', '/profile', { displayName: 'Saver', baseCurrency: 'USD' });
  await openBudget(page, user);
  await typeEntry(page, '12.5', 'Transport');

  const leftOut = page.getByText('1 entry in another currency is not in these USD totals.');
  await expect(page.getByTestId('budget-expense')).toContainText('$12.50');
  await expect(leftOut).toBeVisible();

  await button(page, /Food/).click();
  await field(page, 'Amount').fill('60000');
  await button(page, 'Save').click();
  await expect(button(page, /Food/)).toContainText('-₩60,000');
  await expect(page.getByTestId('budget-expense')).toContainText('$12.50');

  await choose(page, 'Stats');
  await expect(page.getByTestId('category-spending')).toContainText(/Transport.*\$12\.50.*100%/);
  await expect(leftOut.first()).toBeVisible();
});

test('each limit shows inline, and the server refuses in the same words', async ({ page, user }) => {
  async function expectRefusal(kind: string, record: object, name: string, message: string) {
    await button(page, 'Save').click();
    await expect(alert(page, message)).toBeVisible();
    const response = await user.request('PUT', `/${kind}/refused`, record);
    expect((await response.json()).fields[name].message).toBe(message);
  }
  await openBudget(page, user);

  await button(page, 'Add entry').click();
  const entry = { type: 'expense', amount: '1', categoryId: 'default-food', date: utcToday(), memo: '' };
  await field(page, 'Amount').fill(entry.amount);
  await expectRefusal('budget-entries', { ...entry, categoryId: '' }, 'categoryId', 'This is required.');
  await choose(page, 'Food');
  for (const [label, name, value, message] of [
    ['Amount', 'amount', '', 'This is required.'],
    ['Amount', 'amount', '0', 'Must be more than 0.'],
    ['Amount', 'amount', '10000000000001', 'Must be at most 10,000,000,000,000.'],
    ['Amount', 'amount', '1.00001', 'Use at most 4 decimal places.'],
    ['Date', 'date', '', 'This is required.'],
    ['Memo', 'memo', 'm'.repeat(501), 'Use at most 500 characters.'],
  ] as const) {
    await field(page, label).fill(value);
    await expectRefusal('budget-entries', { ...entry, [name]: value }, name, message);
    await field(page, label).fill(entry[name]);
  }

  await button(page, 'Edit categories').click();
  await button(page, 'Add category: Expense').click();
  for (const [name, message] of [
    [' ', 'This is required.'],
    ['n'.repeat(21), 'Use at most 20 characters.'],
  ] as const) {
    await field(page, 'Name').fill(name);
    await expectRefusal('budget-categories', { kind: 'expense', name }, 'name', message);
  }
  await field(page, 'Name').fill('FOOD');
  await button(page, 'Save').click();
  await expect(alert(page, 'You already have a category with this name.')).toBeVisible();
  expect(await user.list('budget-entries')).toEqual([]);
  expect(await user.list('budget-categories')).toHaveLength(12);
});

test.describe('in Korean', () => {
  test.use({ locale: 'ko-KR' });

  test('seeded categories are translated until they are renamed', async ({ page, user }) => {
    await signIn(page, user);
    await page.goto('/app/budget/categories');

    await button(page, /식비/).click();
    await expect(field(page, '이름')).toHaveValue('식비');
    await button(page, '저장').click();
    await button(page, /교통/).click();
    await field(page, '이름').fill('식비');
    await button(page, '저장').click();
    await expect(page.getByRole('alert')).toBeVisible();
    await field(page, '이름').fill('자동차');
    await button(page, '저장').click();

    await expect(button(page, /자동차/)).toBeVisible();
    await expect.poll(() => user.call('GET', '/budget-categories/default-transport')).toMatchObject({ name: '자동차' });
    expect(await user.call('GET', '/budget-categories/default-food')).toMatchObject({ name: 'Food' });
  });
});
