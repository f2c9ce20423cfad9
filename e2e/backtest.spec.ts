import { readFileSync } from 'node:fs';
import { daysIn } from '@fire/core';
import { REFERENCE_DIR, referenceJson, referencePath } from '@fire/core/testing';
import type { Page } from '@playwright/test';
import { button, expect, signIn, test, type ApiUser } from './support';
import { expectNothingBroken, pickMonth } from './support/screens';

async function fillIn(page: Page, user: ApiUser, symbols: string[], from: string, to: string, amount = '1000') {
  await signIn(page, user);
  await page.goto('/app/tools/backtest');
  for (const symbol of symbols) {
    await button(page, 'Add an ETF').click();
    const sheet = page.getByRole('dialog');
    await sheet.getByRole('textbox').fill(symbol);
    await sheet.getByTestId(`symbol-${symbol}`).click();
  }
  await pickMonth(page, 'Start month', from);
  await pickMonth(page, 'End month', to);
  await page.getByRole('textbox', { name: 'Monthly amount' }).fill(amount);
  await button(page, 'Run backtest').click();
}

/** 10 all through 2024, and 20 on its last day. */
const MADE_UP_CLOSES = [
  'Date,Close',
  ...daysIn({ from: '2024-01-02', to: '2024-12-30' }).map((day) => `${day},10`),
  '2024-12-31,20',
].join('\n');

test('acceptance 10: six months are refused', async ({ page, user }) => {
  await fillIn(page, user, ['SPY'], '2024-01', '2024-06');
  await expect(page.getByRole('alert')).toHaveText('At least 12 months are needed.');
  const run = { symbols: ['SPY'], startMonth: '2024-01', endMonth: '2024-06', monthlyAmount: 1000 };
  await expect(user.put('backtest-runs', run)).rejects.toThrow('At least 12 months are needed.');
});

test('a symbol with no history leads to importing a file', async ({ page, user }) => {
  await fillIn(page, user, ['QQQ'], '2024-01', '2024-12');
  await expect(page.getByRole('alert')).toContainText('QQQ has no price history');
  await button(page, 'Import prices for QQQ').click();
  await expect(page).toHaveURL(/import-market\?symbol=QQQ/);
});

test('a clipped run is saved, reopens without the history, and is deleted', async ({ page, user }) => {
  await user.importMarket(MADE_UP_CLOSES, { symbol: 'SPY', currency: 'USD' });
  await fillIn(page, user, ['SPY'], '2023-06', '2025-02', '10000000000000');
  const outcome = page.getByTestId('backtest-SPY');
  await expect(page.getByText('this run covers Jan 2024 to Dec 2024')).toBeInViewport();
  await expect(page.getByTestId('backtest-summary')).toBeInViewport({ ratio: 1 });
  await expect(outcome).toContainText('$240,000,000,000,000.00');
  await expect(outcome).toContainText('+100.00%');
  await expectNothingBroken(page);
  const figures = await outcome.textContent();
  await button(page, 'Save this run').click();
  await expect.poll(() => user.list('backtest-runs')).toHaveLength(1);

  await page.route('**/histories*', (route) => route.abort());
  await page.reload();
  await page.getByTestId('backtest-saved').getByRole('button', { name: /^SPY/ }).click();
  await expect(outcome).toHaveText(figures!);
  await button(page, 'Delete the run of SPY').click();
  await button(page, 'Undo').click();
  await button(page, 'Delete the run of SPY').click();
  await expect.poll(() => user.list('backtest-runs')).toEqual([]);
});

test("a script's own results ask for a new run", async ({ page, user }) => {
  const run = { symbols: ['SPY'], startMonth: '2024-01', endMonth: '2024-12', monthlyAmount: 500 };
  await user.put('backtest-runs', { ...run, results: { outcomes: [null] } });
  await signIn(page, user);
  await page.goto('/app/tools/backtest');
  await page.getByTestId('backtest-saved').getByRole('button', { name: /^SPY/ }).click();
  await expect(page.getByText('run it again')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Monthly amount' })).toHaveValue('500');
});

test('real closes give the figures that another program worked out', async ({ page, user }) => {
  test.skip(!REFERENCE_DIR, 'needs the reference files');
  const runs = referenceJson('cases/backtest.expected.json').runs.filter((run) => run.startMonth === '2015-01');
  const symbols = runs.map((run) => run.symbol);
  for (const symbol of symbols) {
    await user.importMarket(readFileSync(referencePath(`data/prices/yfinance_${symbol}.csv`)), { symbol });
  }
  await fillIn(page, user, symbols, '2015-01', '2024-12');
  await expect(page.getByTestId('backtest-summary')).toContainText('Amount invested$120,000.00');
  for (const { symbol, finalValue, cagrPct, maxDrawdownPct } of runs) {
    const outcome = page.getByTestId(`backtest-${symbol}`);
    await expect(outcome).toContainText(finalValue.toLocaleString('en-US', { style: 'currency', currency: 'USD' }));
    await expect(outcome).toContainText(`+${cagrPct.toFixed(2)}%`);
    await expect(outcome).toContainText(`-${maxDrawdownPct.toFixed(2)}%`);
  }
});
