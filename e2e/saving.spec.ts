import type { Page } from '@playwright/test';
import { button, expect, signIn, test, type ApiUser } from './support';
import { cutOffApi, fillStore, storedKeys } from './support/device';
import { expectNothingBroken } from './support/screens';

test.use({ baseCurrency: 'USD' });

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const status = (page: Page) => page.getByTestId('status-line').filter({ visible: true });
const netWorth = (page: Page) => page.getByTestId('net-worth');

const trade = (type: string, quantity: number) => ({ type, quantity, accountId: 'main', symbol: 'SPY', price: 100 });

/** 10 SPY, worth $1,200, on Home and on the device. */
async function openWithShares(page: Page, user: ApiUser) {
  await user.addAccount({ id: 'main' });
  await user.addTransaction({ ...trade('buy', 10), id: 'first', date: '2024-01-05' });
  await user.importMarket('date,close\n2024-01-05,100\n2024-06-03,120\n', { symbol: 'SPY' });
  await signIn(page, user);
  await expect(netWorth(page)).toHaveText('$1,200.00');
  await expect.poll(() => storedKeys(page, 'market')).toHaveLength(1);
}

async function typeTrade(page: Page, type: 'buy' | 'sell', quantity: number, symbol = 'SPY') {
  await page.goto(`/app/transaction-editor?accountId=main&symbol=${symbol}&type=${type}`);
  await field(page, 'Quantity').fill(String(quantity));
  await field(page, 'Price').fill('100');
}

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(netWorth(page)).toBeVisible();
}

async function saveTrade(...args: Parameters<typeof typeTrade>) {
  await typeTrade(...args);
  await save(args[0]);
}

/** Leaves the API cut off and one trade unsent. Gives the way to reconnect. */
async function queueTrade(page: Page, user: ApiUser, type: 'buy' | 'sell', quantity: number) {
  await openWithShares(page, user);
  const reconnect = await cutOffApi(page.context());
  await saveTrade(page, type, quantity);
  return reconnect;
}

const expectOnServer = (user: ApiUser, count: number) =>
  expect.poll(() => user.list('transactions')).toHaveLength(count);

test('an offline edit counts at once, survives a reload, and is sent when the network returns', async ({
  page,
  context,
  user,
}) => {
  const reconnect = await queueTrade(page, user, 'buy', 5);
  await page.reload();
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expect(status(page)).toContainText(/as of.*offline.*1 unsent edit/);
  await expectNothingBroken(page);

  await context.setOffline(true);
  await reconnect();
  await context.setOffline(false);
  await expect(status(page)).not.toContainText(/offline|unsent/);
  await expectOnServer(user, 2);
});

test('prices are fetched again every minute, and when a screen gains focus', async ({ page, user }) => {
  await page.clock.install();
  await openWithShares(page, user);
  await user.importMarket('date,close\n2024-06-04,130\n', { symbol: 'SPY' });
  await page.clock.fastForward(60_000);
  await expect(netWorth(page)).toHaveText('$1,300.00');
  await user.importMarket('date,close\n2024-06-05,140\n', { symbol: 'SPY' });
  await page.getByRole('tab', { name: 'Assets' }).click();
  await expect(page.getByTestId('assets-total')).toHaveText('$1,400.00');
});

test('a 401 returns to Sign in, and the queued edit is sent after it', async ({ page, user }) => {
  const reconnect = await queueTrade(page, user, 'buy', 5);
  await user.call('POST', '/auth/password', { currentPassword: user.password, newPassword: 'another password' });
  await reconnect();
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, { ...user, password: 'another password' });
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expectOnServer(user, 2);
});

test('the second of two sales of 8 of 10 needs attention, and is fixed in its editor', async ({ page, user }) => {
  const reconnect = await queueTrade(page, user, 'sell', 8);
  await user.addTransaction({ ...trade('sell', 8), date: '2024-02-05' });
  await reconnect();
  await page.reload();
  await button(page, '1 edit needs attention').click();
  await expect(page.getByTestId('attention-item')).toContainText(/Not enough shares.*Sell.*SPY.*Quantity8/);

  await button(page, 'Fix').click();
  await expect(field(page, 'Quantity')).toHaveValue('8');
  await field(page, 'Quantity').fill('2');
  await button(page, 'Save').click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await expectOnServer(user, 3);
});

for (const [choice, quantity] of [
  ['Keep mine', '12'],
  ['Keep theirs', '11'],
] as const) {
  test(`an edit made on a stale copy shows both versions: ${choice}`, async ({ page, context, user }) => {
    await openWithShares(page, user);
    const reconnect = await cutOffApi(context);
    await page.goto('/app/transaction-editor?id=first');
    await field(page, 'Quantity').fill('12');
    await save(page);
    await user.addTransaction({ ...trade('buy', 11), id: 'first', date: '2024-01-05' });
    await reconnect();
    await page.reload();
    await button(page, '1 edit needs attention').click();
    await expect(page.getByTestId('differences')).toHaveText('QuantityMine12Other device11');
    await expectNothingBroken(page);

    await button(page, choice).click();
    if (choice === 'Keep theirs') await button(page, 'Discard').click();
    await expect(page.getByText('The server has all of your edits.')).toBeVisible();
    expect(await user.list('transactions')).toMatchObject([{ quantity }]);
  });
}

test('a cold start after 30 days with the API unreachable shows 20,000 trades and the queued edit', async ({
  page,
  context,
  user,
}) => {
  test.slow();
  await user.addAccount({ id: 'main' });
  const rows = Array.from({ length: 20_000 }, (_, row) => {
    const date = new Date(Date.UTC(2006, 0, 1 + Math.floor(row / 3))).toISOString().slice(0, 10);
    return `${date},Brokerage,buy,S${row % 50},etf,USD,1,100`;
  });
  await user.importTransactions(['date,account,type,symbol,assetClass,currency,quantity,price', ...rows].join('\n'));
  await user.importMarket('date,close\n2024-06-03,110\n', { symbol: 'S0', currency: 'USD' });
  await signIn(page, user);
  await expect(netWorth(page)).toHaveText('$2,004,000.00');
  await expect.poll(() => storedKeys(page, 'market')).toHaveLength(1);
  await expect.poll(() => storedKeys(page, 'records')).toContainEqual(expect.stringContaining('manifest'));
  const reconnect = await cutOffApi(context);
  await saveTrade(page, 'buy', 1, 'S0');
  await page.close();

  await context.clock.install({ time: Date.now() + 31 * 86_400_000 });
  const later = await context.newPage();
  await later.goto('/app/');
  await expect(netWorth(later)).toHaveText('$2,004,110.00');
  await expect(status(later)).toContainText(/as of.*offline.*1 unsent edit/);
  await reconnect();
  await later.reload();
  await expect(status(later)).not.toContainText(/offline|unsent/);
  expect(await user.list('transactions')).toHaveLength(20_001);
});

test('a full store gives up its caches for an edit', async ({ page, context, user }) => {
  await openWithShares(page, user);
  const reconnect = await cutOffApi(context);
  await typeTrade(page, 'buy', 5);
  await fillStore(page, 'records go');
  await save(page);
  expect(await storedKeys(page, 'queue')).toHaveLength(1);
  await reconnect();
  await page.reload();
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expectOnServer(user, 2);
});

test('a store with no room at all says so, keeps the form, and keeps the earlier edit', async ({ page, user }) => {
  const reconnect = await queueTrade(page, user, 'buy', 5);
  await typeTrade(page, 'buy', 7);
  await fillStore(page, 'reload');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('no room to store the edit');
  await expect(field(page, 'Quantity')).toHaveValue('7');

  await reconnect();
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto('/app/');
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expectOnServer(user, 2);
});

test('a corrupt cache is fetched again, and costs no queued edit', async ({ page, user }) => {
  const reconnect = await queueTrade(page, user, 'buy', 5);
  for (const folder of ['records', 'market'] as const) expect(await storedKeys(page, folder, '{"cut')).not.toEqual([]);
  await page.reload();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await reconnect();
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expectOnServer(user, 2);
});

test("two tabs see each other's offline edits, and each edit is applied once", async ({ page, context, user }) => {
  await openWithShares(page, user);
  const reconnect = await cutOffApi(context);
  const tabs = [page, await context.newPage()];
  for (const [index, tab] of tabs.entries()) await typeTrade(tab, 'buy', index + 1);
  await Promise.all(tabs.map(save));
  for (const tab of tabs) {
    await expect(netWorth(tab)).toHaveText('$1,560.00');
    await expect(status(tab)).toContainText('2 unsent edits');
  }
  await reconnect();
  await page.reload();
  for (const tab of tabs) await expect(status(tab)).not.toContainText('unsent');
  for (const tab of tabs) await expect(netWorth(tab)).toHaveText('$1,560.00');
  await expectOnServer(user, 3);
});
