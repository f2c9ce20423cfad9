import type { Page } from '@playwright/test';
import { addDays, monthOf, shiftMonth } from '../core/src';
import { button, expect, signIn, test, utcToday, type ApiUser } from './support';

const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const rows = (page: Page) => page.getByTestId('listed-dividends').getByTestId('dividend');
const marks = (page: Page, day: string, kind: string) => page.getByTestId(`day-${day}`).getByTestId(`mark-${kind}`);

const dayIn = (monthsAhead: number, day: number) => `${shiftMonth(monthOf(utcToday()), monthsAhead)}-${day}`;

async function hold(user: ApiUser, symbol: string, quantity: number, trade = {}) {
  const { id } = await user.addAccount({ name: `${symbol} ${quantity}` });
  await user.addTransaction({
    accountId: id,
    type: 'buy',
    symbol,
    quantity,
    price: 100,
    date: dayIn(-12, 10),
    ...trade,
  });
  return id;
}

const importDividends = (user: ApiUser, symbol: string, currency: string, lines: string[]) =>
  user.importMarket(['Ex,Pay,Div', ...lines].join('\n'), { symbol, currency });

async function openCalendar(page: Page, user: ApiUser) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Tools' }).click();
  await button(page, /Dividend calendar/).click();
}

test('check 8: next month has a dot on the ex-date, and quantity × amount per share', async ({ page, user }) => {
  await hold(user, 'SCHD', 100);
  await hold(user, 'SCHD', 20);
  const [exDate, payDate] = [dayIn(1, 10), dayIn(1, 15)];
  await importDividends(user, 'SCHD', 'USD', [`${exDate},${payDate},1.26453`]);
  await openCalendar(page, user);
  await button(page, 'Next month').click();

  await expect(marks(page, exDate, 'exDate')).toBeVisible();
  await expect(marks(page, exDate, 'payDate')).toHaveCount(0);
  await expect(marks(page, payDate, 'payDate')).toBeVisible();
  await expect(rows(page)).toHaveText([/SCHD.*Ex-date · 10.*Pay date · 15.*\$151\.74/]);
  await page.getByTestId(`day-${exDate}`).click();
  await expect(rows(page)).toContainText(/SCHD.*120 × \$1\.26453 a share.*Ex-date.*\$151\.74USD/);
  await page.getByTestId(`day-${dayIn(1, 11)}`).click();
  await expect(page.getByText('No dividends on this day.')).toBeVisible();
});

test('a payment months after its ex-date is for the shares held then, though sold since', async ({ page, user }) => {
  const accountId = await hold(user, '005930', 10);
  await user.addTransaction({
    accountId,
    type: 'sell',
    symbol: '005930',
    quantity: 10,
    price: 100,
    date: dayIn(-3, 10),
  });
  await importDividends(user, '005930', 'KRW', [`${dayIn(-4, 27)},${dayIn(0, 17)},361`]);
  await openCalendar(page, user);

  await expect(marks(page, dayIn(0, 17), 'payDate')).toBeVisible();
  await expect(rows(page)).toContainText(/005930.*10 × ₩361 a share.*Pay date.*₩3,610KRW/);
});

test('Home shows the next three, and each leads to its day', async ({ page, user }) => {
  await hold(user, 'SPY', 10);
  const lines = [-2, 1, 4, 7, 10].map((months, index) => `${dayIn(months, 10)},${dayIn(months, 20)},${index + 1}`);
  await importDividends(user, 'SPY', 'USD', lines);
  await signIn(page, user);

  const upcoming = page.getByTestId('upcoming-dividends').getByTestId('dividend');
  await expect(upcoming).toContainText(['$20.00', '$30.00', '$40.00']);
  await expect(upcoming).toHaveCount(3);
  await upcoming.nth(1).click();
  await expect(marks(page, dayIn(4, 10), 'exDate')).toBeVisible();
  await expect(rows(page)).toContainText('$30.00');
});

test('a symbol with no data says so, and its dividend is added, moved and deleted by hand', async ({
  page,
  context,
  user,
}) => {
  await hold(user, 'SPY', 10);
  await hold(user, 'BTC-USD', 1);
  await openCalendar(page, user);
  const withoutData = page.getByTestId('without-dividends');
  await expect(withoutData).toContainText('SPY');
  await expect(withoutData).not.toContainText('BTC');
  await button(page, 'Import a file for SPY').click();
  await expect(page).toHaveURL(/import-market\?symbol=SPY&currency=USD/);
  await button(page, 'Back').click();

  await button(page, 'Add a dividend for SPY').click();
  await context.setOffline(true);
  await field(page, 'Ex-date').fill(dayIn(0, 20));
  await field(page, 'Amount per share').fill('1.75');
  await button(page, 'Save').click();
  await expect(rows(page)).toContainText('$17.50');
  await expect(withoutData).toHaveCount(0);

  await context.setOffline(false);
  await rows(page).click();
  await field(page, 'Ex-date').fill(dayIn(0, 21));
  await button(page, 'Save').click();
  await expect(marks(page, dayIn(0, 21), 'exDate')).toBeVisible();
  await expect(marks(page, dayIn(0, 20), 'exDate')).toHaveCount(0);
  await expect
    .poll(() => user.list('typed-dividends'), { timeout: 45_000 })
    .toMatchObject([{ symbol: 'SPY', exDate: dayIn(0, 21), amountPerShare: '1.75', currency: 'USD' }]);

  await rows(page).click();
  await button(page, 'Delete dividend').click();
  await expect(withoutData).toContainText('SPY');
  await expect.poll(() => user.list('typed-dividends')).toEqual([]);
});

test('each limit shows inline as the server words it, and replacing a dividend asks first', async ({ page, user }) => {
  await hold(user, 'SPY', 10);
  const exDate = dayIn(0, 20);
  const valid = { id: `SPY@${exDate}`, symbol: 'SPY', exDate, payDate: exDate, amountPerShare: '2' };
  await user.put('typed-dividends', { ...valid, amountPerShare: '1' });
  await openCalendar(page, user);

  await button(page, 'Add dividend').click();
  await button(page, /^Symbol:/).click();
  await page.getByTestId('symbol-SPY').click();
  const labels = { exDate: 'Ex-date', payDate: 'Pay date', amountPerShare: 'Amount per share' };
  for (const [name, label] of Object.entries(labels)) await field(page, label).fill(valid[name]);
  for (const [name, value, message] of [
    ['exDate', '', 'This is required.'],
    ['payDate', addDays(exDate, -1), 'The pay date cannot be before the ex-date.'],
    ['amountPerShare', '0', 'Must be more than 0.'],
    ['amountPerShare', '10000000000001', 'Must be at most 10,000,000,000,000.'],
  ] as const) {
    await field(page, labels[name]).fill(value);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').filter({ hasText: message })).toBeVisible();
    const response = await user.request('PUT', `/typed-dividends/${valid.id}`, { ...valid, [name]: value });
    expect((await response.json()).fields[name].message).toBe(message);
    await field(page, labels[name]).fill(valid[name]);
  }

  await button(page, 'Save').click();
  await expect(page.getByText('You already added $1.00 a share for SPY')).toBeVisible();
  await button(page, 'Replace').click();
  await expect(rows(page)).toContainText('$20.00');
  await expect.poll(() => user.list('typed-dividends')).toMatchObject([valid]);
});
