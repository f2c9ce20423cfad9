import { expect, type Page } from '@playwright/test';
import { signIn } from './auth';
import { button } from './controls';
import { cutOffApi, expectStoredForOffline } from './device';
import type { ApiUser } from './user';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const status = (page: Page) => page.getByTestId('status-line').filter({ visible: true });
export const netWorth = (page: Page) => page.getByTestId('net-worth');

export const trade = (type: string, quantity: number) => ({
  type,
  quantity,
  accountId: 'main',
  symbol: 'SPY',
  price: 100,
});

/** 10 SPY, worth $1,200, on Home and on the device. */
export async function openWithShares(page: Page, user: ApiUser) {
  await user.addAccount({ id: 'main' });
  await user.addTransaction({ ...trade('buy', 10), id: 'first', date: '2024-01-05' });
  await user.importMarket('date,close\n2024-01-05,100\n2024-06-03,120\n', { symbol: 'SPY' });
  await signIn(page, user);
  await expect(netWorth(page)).toHaveText('$1,200.00');
  await expectStoredForOffline(page);
}

export async function typeTrade(page: Page, type: 'buy' | 'sell', quantity: number, symbol = 'SPY') {
  await page.goto(`/app/transaction-editor?accountId=main&symbol=${symbol}&type=${type}`);
  await field(page, 'Quantity').fill(String(quantity));
  await field(page, 'Price').fill('100');
}

export async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(netWorth(page)).toBeVisible();
}

export async function saveTrade(...args: Parameters<typeof typeTrade>) {
  await typeTrade(...args);
  await save(args[0]);
}

/** Leaves the API cut off and one trade unsent. Gives the way to reconnect. */
export async function queueTrade(page: Page, user: ApiUser, type: 'buy' | 'sell', quantity: number) {
  await openWithShares(page, user);
  const reconnect = await cutOffApi(page.context());
  await saveTrade(page, type, quantity);
  return reconnect;
}

export const expectOnServer = (user: ApiUser, count: number) =>
  expect.poll(() => user.list('transactions')).toHaveLength(count);
