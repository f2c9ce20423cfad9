import type { Page } from '@playwright/test';
import { button, expect, radio, test, utcToday } from './support';
import {
  choose,
  expectFigures,
  field,
  fillFields,
  holdSpy,
  open,
  pickSymbol,
  saveAndClose,
  shown,
} from './support/assets';

test.use({ baseCurrency: 'USD' });

const alert = (page: Page, text: string) => page.getByRole('alert').filter({ hasText: text });
const summary = (page: Page) => shown(page, 'transaction-summary');

test('check 4: buying 10 at 120 on top of 10 at 100 gives 20 at 110', async ({ page, user }) => {
  await holdSpy(user);
  await open(page, user, 'assets');
  await shown(page, 'asset-SPY').click();
  await button(page, 'Buy').click();
  await fillFields(page, { Quantity: '10', Price: '120', Fee: '0' });
  await expect(summary(page)).toContainText('$1,200.00');
  await expect(summary(page)).toContainText('20 at $110.00');
  await saveAndClose(page);
  await expectFigures(page, { quantity: '20', avgCost: '$110.00' });
  await expect
    .poll(async () => (await user.call('GET', '/portfolio')).holdings)
    .toMatchObject([{ quantity: '20', avgCost: '110' }]);
});

test('check 5: selling 25 of 20 is refused, and selling all closes the position', async ({ page, user }) => {
  await holdSpy(user, 20);
  await open(page, user, 'assets/holding-detail?symbol=SPY');
  await button(page, 'Sell').click();
  await fillFields(page, { Quantity: '25', Price: '130' });
  await button(page, 'Save').click();
  await expect(alert(page, 'Not enough shares')).toBeVisible();
  expect(await user.list('transactions')).toHaveLength(1);

  await button(page, 'Sell all 20').click();
  await expect(summary(page)).toContainText('+$600.00');
  await saveAndClose(page);
  await expectFigures(page, { quantity: /0$/, realisedPL: '+$600.00' });
});

test('bad input is refused beside its field and nothing is saved', async ({ page, user }) => {
  await user.addAccount();
  await open(page, user, 'transaction-editor');
  await button(page, 'Save').click();
  await expect(alert(page, 'This is required.')).toHaveCount(3);

  await pickSymbol(page, 'BTC-USD', 'bitcoin');
  await fillFields(page, { Quantity: '0.123456789', Price: '50000' });
  await expect(alert(page, 'Use at most 8 decimal places.')).toBeVisible();
  await fillFields(page, { Quantity: '0.12345678', Date: '2999-01-01' });
  await button(page, 'Save').click();
  await expect(alert(page, 'The date cannot be in the future.')).toBeVisible();

  await field(page, 'Date').fill('');
  await field(page, 'Date').pressSequentially('02302025');
  await button(page, 'Save').click();
  await expect(field(page, 'Date')).toHaveAttribute('aria-invalid', 'true');
  await expect(alert(page, 'Enter a real date, with its day, month and year.')).toBeVisible();
  expect(await user.list('transactions')).toEqual([]);

  await field(page, 'Date').fill('2025-02-28');
  await saveAndClose(page);
  await expect
    .poll(() => user.list('transactions'))
    .toMatchObject([{ assetClass: 'crypto', quantity: '0.12345678', date: '2025-02-28' }]);
});

test('cash moves only with the switch on, and the switch is remembered', async ({ page, user }) => {
  await user.addAccount();
  await open(page, user, 'assets');
  await button(page, 'Add transaction').click();
  await radio(page, 'Deposit').click();
  await fillFields(page, { Amount: '10000' });
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Amount')).toHaveValue('');

  await radio(page, 'Buy').click();
  await pickSymbol(page, 'SPY');
  await fillFields(page, { Quantity: '10', Price: '700' });
  await expect(page.getByText('Cash stays unchanged, at $10,000.00.')).toBeVisible();
  await page.getByRole('switch', { name: 'Pay from this account’s cash' }).click();
  await expect(summary(page)).toContainText('$3,000.00');
  await saveAndClose(page);
  await expect(shown(page, 'assets-total')).toHaveText('$10,000.00');

  await button(page, 'Add transaction').click();
  await radio(page, 'Dividend').click();
  await pickSymbol(page, 'SPY');
  await expect(page.getByRole('switch', { name: 'Add to this account’s cash' })).toBeChecked();
  await button(page, 'All 10 held').click();
  await fillFields(page, { 'Per share': '7.5', 'Tax withheld': '11.25' });
  await saveAndClose(page);
  await expect(shown(page, 'asset-USD')).toContainText('$3,063.75');
});

test('a symbol that search does not know can be added, in its own currency', async ({ page, user }) => {
  await user.addAccount();
  await open(page, user, 'transaction-editor');
  await button(page, /^Symbol:/).click();
  await field(page, 'Search by symbol or name').fill('zzyx');
  await button(page, /Add “ZZYX”/).click();
  await field(page, 'Name').fill('Zzyx Holdings');
  await choose(page, 'Currency', 'EUR');
  await button(page, 'Add symbol').click();
  await expect(button(page, 'Symbol: ZZYX · Zzyx Holdings')).toBeVisible();
  await fillFields(page, { Quantity: '2', Price: '50' });
  await saveAndClose(page);
  await expect.poll(() => user.list('transactions')).toMatchObject([{ symbol: 'ZZYX', currency: 'EUR' }]);

  await page.goto('/app/assets/holding-detail?symbol=ZZYX');
  await button(page, 'Edit symbol').click();
  await field(page, 'Name').fill('Zzyx Group');
  await saveAndClose(page);
  await expect(page.getByText('Zzyx Group · Overseas stock')).toBeVisible();

  await shown(page, 'transaction').click();
  await saveAndClose(page, 'Delete transaction');
  await expect.poll(() => user.list('transactions')).toEqual([]);
  await page.goto('/app/transaction-editor');
  await button(page, /^Symbol:/).click();
  await field(page, 'Search by symbol or name').fill('zzyx');
  await button(page, 'Remove ZZYX from my symbols').click();
  await expect.poll(() => user.list('own-instruments')).toEqual([]);
});

test('a price far from the market’s is pointed out, and a double tap saves once', async ({ page, user }) => {
  await holdSpy(user);
  await user.typePrice('SPY', 110);
  await open(page, user, 'transaction-editor?symbol=SPY');
  await fillFields(page, { Quantity: '1', Price: '1100' });
  await expect(page.getByText(/The price is \+900% from the market’s/)).toBeVisible();
  await button(page, /^\$110\.00 on/).click();
  await expect(page.getByText(/from the market’s/)).toBeHidden();
  await button(page, 'Save').dblclick();
  await expect(button(page, 'Save')).toBeHidden();
  await expect.poll(async () => (await user.call('GET', '/portfolio')).holdings).toMatchObject([{ quantity: '11' }]);
});

test('the dividend editor’s search offers no coin', async ({ page, user }) => {
  const { trade } = await holdSpy(user);
  await trade({ symbol: 'BTC-USD' });
  await open(page, user, 'dividend-editor');
  await button(page, /^Symbol:/).click();
  await expect(shown(page, 'symbol-SPY')).toContainText('Held');
  await expect(shown(page, 'symbol-BTC-USD')).toBeHidden();
});

test('a long amount stays beside its title, and whole in its field', async ({ page, user }) => {
  const { id: accountId } = await user.addAccount({ currency: 'KRW' });
  await user.addTransaction({ accountId, type: 'buy', symbol: '005930', quantity: 20_000, price: 70_000 });
  await open(page, user, 'assets/transactions');
  const topOf = async (text: string) => (await shown(page, 'transaction').getByText(text).boundingBox())!.y;
  const drop = async () => (await topOf('₩1,400,000,000')) - (await topOf('Samsung Electronics'));
  await expect.poll(drop).toBeLessThan(4);

  await shown(page, 'transaction').click();
  await field(page, 'Price').fill('1500000000');
  await expect.poll(() => field(page, 'Price').evaluate((input) => input.scrollWidth - input.clientWidth)).toBe(0);
});

test('editing keeps the place in the day, and a deposit keeps its currency in another account', async ({
  page,
  user,
}) => {
  await holdSpy(user);
  await user.addAccount({ name: 'Won savings', currency: 'KRW' });
  const [before] = await user.list('transactions');
  await open(page, user, 'assets/transactions');
  await shown(page, 'transaction').click();
  await fillFields(page, { Price: '90', Note: '=SUM(A1)' });
  await saveAndClose(page);
  await expect
    .poll(() => user.list('transactions'))
    .toMatchObject([{ price: '90', note: '=SUM(A1)', createdAt: before.createdAt }]);

  await shown(page, 'transaction').click();
  await radio(page, 'Deposit').click();
  await saveAndClose(page);
  await expect(shown(page, 'transaction')).toContainText('+$10.00');

  await shown(page, 'transaction').click();
  await choose(page, 'Account', 'Won savings');
  await saveAndClose(page);
  await expect(shown(page, 'transaction')).toContainText(/\+\$10\.00.*Won savings/);
});

test('a missing split is hinted at, and recording it scales the holding', async ({ page, user }) => {
  await holdSpy(user, 10, 500);
  await user.importMarket(`date,close\n2024-01-04,49\n2024-01-05,50\n2024-01-08,51\n${utcToday()},120\n`, {
    symbol: 'SPY',
    currency: 'USD',
  });
  await open(page, user, 'assets/holding-detail?symbol=SPY');
  await expect(page.getByText('Is a split missing?')).toBeVisible();
  await button(page, 'Record a split').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/two different numbers/, /required/]);
  await fillFields(page, { 'Shares after': '10', Date: '2024-06-10' });
  await expect(summary(page)).toContainText('100 at $50.00');
  await saveAndClose(page);
  await expectFigures(page, { quantity: '100', avgCost: '$50.00', unrealisedPL: '+$7,000.00' });
  await expect(page.getByText('Is a split missing?')).toBeHidden();
});

test('a swipe or the button deletes, and undo brings the same row back', async ({ page, user }) => {
  await holdSpy(user);
  const [{ id, createdAt }] = await user.list('transactions');
  await open(page, user, 'assets/transactions');
  const box = (await shown(page, 'transaction').boundingBox())!;
  await page.mouse.move(box.x + 240, box.y + 20);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, box.y + 20, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await expect.poll(() => user.list('transactions')).toEqual([]);

  await button(page, 'Undo').click();
  await expect.poll(() => user.list('transactions')).toMatchObject([{ id, createdAt }]);
  await button(page, /^Delete Buy SPY/).click();
  await expect.poll(() => user.list('transactions')).toEqual([]);
});

test('a buy that a later sell needs cannot be deleted, and the sell is named', async ({ page, user }) => {
  const { trade } = await holdSpy(user);
  await trade({ type: 'sell', quantity: 4, date: '2024-03-05' });
  await open(page, user, 'assets/transactions');
  await button(page, /^Delete Buy SPY/).click();
  await expect(page.getByText(/the sell of 4 SPY on .*2024.* depends on this/)).toBeVisible();
  await button(page, 'Open that sell').click();
  await expect(field(page, 'Quantity')).toHaveValue('4');
  expect(await user.list('transactions')).toHaveLength(2);
});

test('the list filters by account, type, date and text', async ({ page, user }) => {
  const { trade } = await holdSpy(user);
  const bank = await user.addAccount({ name: 'Savings' });
  await trade({ type: 'sell', quantity: 1, price: 130, date: '2025-03-05' });
  await user.addTransaction({ accountId: bank.id, type: 'deposit', quantity: 5, date: '2025-06-01', note: 'Bonus' });
  await open(page, user, 'assets/transactions');
  const rows = shown(page, 'transaction');
  await expect(rows).toHaveText([/Deposit/, /Sell.*Realised P\/L \+\$30\.00/, /Buy/]);

  await choose(page, 'Account', 'Brokerage');
  await expect(rows).toHaveText([/Sell/, /Buy/]);
  await button(page, /^Date:/).click();
  await field(page, 'From').fill('2025-01-01');
  await field(page, 'To').pressSequentially('0301');
  await expect(rows).toHaveText([/Sell/]);
  await field(page, 'To').fill('2024-03-01');
  await expect(alert(page, 'before the first day')).toBeVisible();
  await button(page, 'Done').click();
  await expect(rows).toHaveText([/Sell/]);
  await choose(page, 'Type', 'Dividend');
  await button(page, 'Clear filters').click();
  await field(page, 'Search symbol or note').fill('bonus');
  await expect(rows).toHaveText([/Deposit/]);
});

test('20,000 rows scroll with few of them mounted', async ({ page, user }) => {
  const dayOf = (index: number) => new Date(Date.UTC(2015, 0, 1 + Math.floor(index / 10))).toISOString().slice(0, 10);
  const lines = Array.from(
    { length: 20_000 },
    (_, index) => `${dayOf(index)},Main,buy,S${index % 300},etf,1,${index + 1},0,USD`,
  );
  await user.importTransactions(
    ['date,account,type,symbol,assetClass,quantity,price,fee,currency', ...lines].join('\n'),
  );
  await open(page, user, 'assets/transactions');
  await expect(shown(page, 'transaction-count')).toHaveText('20,000 rows');
  const rows = page.getByTestId('transaction');
  await expect(rows.first()).toContainText('$20,000.00');
  await expect(async () => {
    await page.getByTestId('transaction-list').evaluate((list) => list.scrollBy(0, 3000));
    await expect(rows.filter({ hasText: /\$19,8\d\d\.00/ }).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(await rows.count()).toBeLessThan(80);

  await page.goto('/app/assets');
  await expect(page.getByTestId('asset-S199')).toBeVisible();
  expect(await page.getByTestId(/^asset-S/).count()).toBeLessThan(80);
});
