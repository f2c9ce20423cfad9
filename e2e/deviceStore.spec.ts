import type { Page } from '@playwright/test';
import { button, expect, signIn, test, type ApiUser } from './support';
import { cutOffApi, expectStoredForOffline, fillStore, limitStore, stored } from './support/device';
import { expectOnServer, field, netWorth, openWithShares, queueTrade, save, saveTrade } from './support/saving';
import { status, typeTrade } from './support/saving';
import { expectNothingBroken } from './support/screens';

test.use({ baseCurrency: 'USD' });

/** One share a trade at $100, over 50 symbols. Only S0 has a price, of $110. */
async function openWithTrades(page: Page, user: ApiUser, length: number) {
  await user.addAccount({ id: 'main' });
  const rows = Array.from({ length }, (_, row) => {
    const date = new Date(Date.UTC(2006, 0, 1 + Math.floor(row / 3))).toISOString().slice(0, 10);
    return `${date},Brokerage,buy,S${row % 50},etf,USD,1,100`;
  });
  await user.importTransactions(['date,account,type,symbol,assetClass,currency,quantity,price', ...rows].join('\n'));
  await user.importMarket('date,close\n2024-06-03,110\n', { symbol: 'S0', currency: 'USD' });
  await signIn(page, user);
  await expectStoredForOffline(page);
}

test('a cold start after 30 days with the API unreachable shows 20,000 trades and the queued edit', async ({
  page,
  context,
  user,
}) => {
  test.slow();
  await openWithTrades(page, user, 20_000);
  await expect(netWorth(page)).toHaveText('$2,004,000.00');
  const reconnect = await cutOffApi(context);
  await saveTrade(page, 'buy', 1, 'S0');
  await page.close();

  await context.clock.install({ time: Date.now() + 31 * 86_400_000 });
  const later = await context.newPage();
  await later.goto('/app/');
  await expect(netWorth(later)).toHaveText('$2,004,110.00');
  await expect(status(later)).toContainText(/as of 3 Jun 2024.*Checked.*offline.*1 unsent edit/);
  await reconnect();
  await later.reload();
  await expect(status(later)).not.toContainText(/offline|unsent/);
  await expectOnServer(user, 20_001);
});

test('a store that is filled to its quota still takes an edit', async ({ page, context, user, server }) => {
  await limitStore(page, server.url);
  await openWithTrades(page, user, 5000);
  const reconnect = await cutOffApi(context);
  await typeTrade(page, 'buy', 1, 'S0');
  await fillStore(page);
  // The browser counts room as free some time after a deletion, so the first press may still be refused.
  await expect(async () => {
    if (await button(page, 'Save').isVisible()) await button(page, 'Save').click({ timeout: 3000 });
    await expect(netWorth(page)).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(status(page)).toContainText('1 unsent edit');
  expect(Object.values(await stored(page, 'queue')).join()).toContain('"S0"');

  await reconnect();
  await page.reload();
  await expect(netWorth(page)).toHaveText('$501,110.00');
  await expectOnServer(user, 5001);
});

test('a store with no room at all says so, keeps the form, and keeps the earlier edit', async ({
  page,
  user,
  server,
}) => {
  const setQuota = await limitStore(page, server.url);
  const reconnect = await queueTrade(page, user, 'buy', 5);
  await typeTrade(page, 'buy', 7);
  await fillStore(page);
  await setQuota(1);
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
  for (const folder of ['records', 'market'] as const) expect(await stored(page, folder, '{"cut')).not.toEqual({});
  await page.reload();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  await expect(page.getByText('1 edit is stored on this device')).toBeVisible();
  await reconnect();
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expectOnServer(user, 2);
});

test('a damaged edit is shown, and counted when signing out, until it is discarded', async ({ page, user }) => {
  await queueTrade(page, user, 'buy', 5);
  await stored(page, 'queue', '{"edit":{"symbol":"SPY","quantity":"5"');
  await page.goto('/app/settings');
  await button(page, /^Sign out/).click();
  await expect(page.getByText('1 edit has not reached the server')).toBeVisible();

  await page.goto('/app/');
  await button(page, '1 edit needs attention').click();
  await expect(page.getByTestId('attention-item')).toContainText(/Damaged edit.*"quantity":"5"/);
  await expectNothingBroken(page);
  await button(page, 'Discard').click();
  await page.getByRole('dialog').or(page.getByRole('alertdialog')).getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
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
