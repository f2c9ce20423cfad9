import { expect, type Page } from '@playwright/test';
import { button } from './controls';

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

/** Presses Save and waits for the editor to close. */
export async function saveAndClose(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

export async function expectFigures(page: Page, figures: Record<string, string | RegExp>) {
  for (const [name, text] of Object.entries(figures))
    await expect(shown(page, `figure-${name}`).first()).toContainText(text);
}
