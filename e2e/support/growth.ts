import { expect, type Page } from '@playwright/test';
import { signIn } from './auth';
import type { ApiUser } from './user';

export const [MON, TUE, WED, THU] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06'];

/** Ten shares of SPY bought at $90 in January 2025. */
export async function holdTenShares(user: ApiUser) {
  const account = await user.addAccount();
  const trade = { accountId: account.id, type: 'buy', symbol: 'SPY', quantity: 10, price: 90, date: '2025-01-02' };
  await user.addTransaction(trade);
  return account;
}

/** The snapshot of those shares that the app would have written that day: in won if there is a rate. */
export function recordTenShares(user: ApiUser, date: string, price: number, usdKrw?: number) {
  const dated = { date, adjustedThrough: date, source: 'typed' };
  return user.put('snapshots', {
    id: date,
    date,
    currency: usdKrw ? 'KRW' : 'USD',
    totalValue: 10 * price * (usdKrw ?? 1),
    invested: 900 * (usdKrw ?? 1),
    valuedAt: `${date}T00:00:00Z`,
    quotes: [
      { ...dated, symbol: 'SPY', currency: 'USD', price },
      ...(usdKrw ? [{ ...dated, symbol: 'USD/KRW', currency: 'KRW', price: usdKrw }] : []),
    ],
  });
}

/** Signs in on a device whose clock starts at `instant` and runs on. */
export async function openAt(page: Page, user: ApiUser, instant: string) {
  await page.clock.install({ time: new Date(instant) });
  await signIn(page, user);
}

export async function openGrowth(page: Page) {
  await page.getByRole('button', { name: 'Growth', exact: true }).click();
  await page.getByRole('radio', { name: 'Daily' }).waitFor();
}

/** Each key is a figure's test id after `prefix`. */
export async function expectFigures(page: Page, prefix: string, figures: Record<string, string | RegExp>) {
  for (const [name, text] of Object.entries(figures)) {
    await expect(page.getByTestId(`${prefix}-${name}`)).toContainText(text);
  }
}

/** Waits for the server to hold exactly these totals, by date. */
export function expectSnapshots(user: ApiUser, totals: Record<string, string>) {
  const stored = async () => (await user.list('snapshots')).map(({ date, totalValue }) => [date, totalValue]);
  return expect.poll(async () => Object.fromEntries(await stored())).toEqual(totals);
}
