import { expect, type Page } from '@playwright/test';
import { signIn } from './auth';
import { button } from './controls';
import type { ApiUser } from './user';

/** Signs in and goes straight to a screen. */
export async function open(page: Page, user: ApiUser, path: string) {
  await signIn(page, user);
  await page.goto(`/app/${path}`);
}

/** An account that bought SPY on 5 January 2024, and a way to add more trades like it. */
export async function holdSpy(user: ApiUser, quantity = 10, price = 100) {
  const { id: accountId } = await user.addAccount();
  const trade = (more) => user.addTransaction({ accountId, type: 'buy', symbol: 'SPY', quantity, price, ...more });
  await trade({ date: '2024-01-05' });
  return { accountId, trade };
}

export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Picks from a field that opens a list. */
export async function choose(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').getByRole('radio', { name: option }).click();
}

export async function pickSymbol(page: Page, symbol: string, query = symbol) {
  await button(page, /^Symbol:/).click();
  await field(page, 'Search by symbol or name').fill(query);
  await page.getByTestId(`symbol-${symbol}`).click();
}

/** Presses a button that closes the editor. The browser goes back a little later, which would undo a `goto`. */
export async function saveAndClose(page: Page, label = 'Save') {
  const editorAddress = page.url();
  await button(page, label).click();
  await expect(button(page, label)).toBeHidden();
  await expect(page).not.toHaveURL(editorAddress);
}

export async function expectFigures(page: Page, figures: Record<string, string | RegExp>) {
  for (const [name, text] of Object.entries(figures))
    await expect(shown(page, `figure-${name}`).first()).toContainText(text);
}

/** A figure of the screen, read as a number, is within `tolerance` of the expected one. */
export async function expectFigureNear(page: Page, name: string, expected: string, tolerance: number) {
  const error = async () => {
    const [written] = /-?[$₩]?\d[\d,.]*/.exec(await shown(page, `figure-${name}`).first().innerText()) ?? [];
    return Math.abs(Number(written?.replace(/[$₩,]/g, '')) - Number(expected));
  };
  await expect.poll(error, `${name} of ${expected}`).toBeLessThanOrEqual(tolerance);
}
