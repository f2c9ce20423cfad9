import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { expect, importHousehold, REFERENCE_DIR, test, type ApiUser } from './support';
import { expectFigures, expectSnapshots, holdTenShares, openAt, openGrowth, recordTenShares } from './support/growth';
import { MON, THU, TUE, WED } from './support/growth';

const line = (page: Page) => page.getByTestId('growth-line').getByRole('img').first();
const bars = (page: Page) => page.getByTestId('growth-bars').getByRole('img').first();
const strokes = (page: Page) => line(page).locator('path[stroke-linejoin]');
const tableRows = (page: Page) => page.getByTestId('growth-table').getByRole('group').getByRole('button');
const estimateSwitch = (page: Page) => page.getByRole('switch', { name: 'Estimate from trades' });

/** Snapshots at these prices, and the report opened on the last of their days. */
async function reportOn(page: Page, user: ApiUser, prices: Record<string, number>) {
  const account = await holdTenShares(user);
  const days = Object.keys(prices);
  const today = days.pop()!;
  for (const day of days) await recordTenShares(user, day, prices[day]);
  await user.typePrice('SPY', prices[today], today);
  await openAt(page, user, `${today}T12:00:00Z`);
  await openGrowth(page);
  return account;
}

async function exportedRows(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export CSV/ }).click();
  const text = readFileSync(await (await download).path(), 'utf8');
  return text.trim().split('\r\n');
}

test.describe('in dollars', () => {
  test.use({ baseCurrency: 'USD' });

  test('one point is a dot, and the report explains itself and offers the estimate', async ({ page, user }) => {
    await user.importMarket('Date,Close\n2025-02-03,95\n2025-02-28,99\n', { symbol: 'SPY', currency: 'USD' });
    await reportOn(page, user, { [WED]: 100 });
    await expect(page.getByText('Your history starts here')).toBeVisible();
    await expect(page.getByTestId('growth-total')).toHaveText('$1,000.00');
    await expect(line(page).locator('circle').last()).toBeVisible();
    await expect(strokes(page)).toHaveCount(0);
    await expect(estimateSwitch(page)).not.toBeChecked();

    await estimateSwitch(page).click();
    await expect(line(page).locator('path[stroke-dasharray]')).toHaveCount(2);
    await expect(page.getByText('Valued at cost where no price is known: SPY.')).toBeVisible();
    await expectFigures(page, 'summary', { start: '$900.00', change: '+$100.00', market: '+$50.00' });
    await expectSnapshots(user, { [WED]: '1000' });
    await page.reload();
    await expect(estimateSwitch(page)).toBeChecked();
  });

  test('a missing day breaks the line and gives one bar since the day before it', async ({ page, user }) => {
    await reportOn(page, user, { [MON]: 100, [WED]: 106 });
    await expect(tableRows(page)).toHaveText([/^5 Marsince 3 Mar\$1,060.00\+\$60.00/, /^3 Mar\$1,000.00—/]);
    await expect(strokes(page)).toHaveCount(0);
    await expect(line(page).locator('circle')).toHaveCount(4);
    expect(await exportedRows(page)).toEqual([
      'date,since,baseCurrency,total,invested,change,market,currency,added,returnPct,source',
      `${MON},,USD,1000,900,,,,,,snapshot`,
      `${WED},${MON},USD,1060,900,60,60,0,0,6,snapshot`,
    ]);
  });

  test('a flat line is drawn level, with no best or worst day', async ({ page, user }) => {
    await reportOn(page, user, { [MON]: 100, [TUE]: 100, [WED]: 100 });
    await expectFigures(page, 'summary', { change: 'Change$0.00', return: /[^\d+-]0\.00%/ });
    await expect(strokes(page).last()).toHaveAttribute('d', /^M[\d.]+ ([\d.]+)(L[\d.]+ \1)+$/);
    await expect(page.getByTestId('summary-best')).toBeHidden();
  });

  test('losses hang below zero, and a deposit does not hide them', async ({ page, user }) => {
    const account = await reportOn(page, user, { [MON]: 100, [TUE]: 90, [WED]: 81, [THU]: 72.9 });
    await user.addTransaction({ accountId: account.id, type: 'deposit', quantity: 810, date: THU });
    await page.reload();
    await expectFigures(page, 'summary', {
      change: '+$539.00',
      market: '-$271.00',
      added: '+$810.00',
      return: '-23.05%',
      best: '-5.00%6 Mar 2025',
      worst: '-10.00%',
    });
    await expect(bars(page).locator('text', { hasText: /^-/ }).first()).toBeVisible();

    await page.getByTestId('summary-best').click();
    await expectFigures(page, 'step', { change: '+$729.00', movers: '-$81.00', transactions: '$810.00' });
    await page.getByTestId('step-movers').getByRole('button', { name: /SPY/ }).click();
    await expect(page).toHaveURL(/holding-detail\?symbol=SPY/);
  });

  test('one cursor follows the pointer over both charts', async ({ page, user }) => {
    await reportOn(page, user, { '2025-01-03': 90, '2025-02-03': 100, [WED]: 106 });
    const heading = page.getByTestId('growth-heading');
    const cursorOf = (chart) => chart.locator('svg').last().locator('line').getAttribute('x1');
    await line(page).tap({ position: { x: 130, y: 60 } });
    await expect(heading).toContainText('3 Jan 2025');
    await bars(page).hover({ position: { x: 210, y: 60 } });
    await expect(heading).toContainText(/3 Feb 2025.*\$1,000.00\+\$100.00since 3 Jan/);
    expect(await cursorOf(line(page))).toBe(await cursorOf(bars(page)));

    await page.getByRole('button', { name: 'Later point' }).click();
    await expectFigures(page, 'step', { market: '+$60.00' });
    await page.getByRole('button', { name: 'Clear selection' }).click();
    await expect(page.getByTestId('growth-step')).toBeHidden();
  });

  test('each view fetches only the snapshots that it draws', async ({ page, user }) => {
    const fetched = new Set<string>();
    page.on('response', async (response) => {
      if (!response.url().includes('/snapshots?')) return;
      for (const { date } of (await response.json()).items) if (date !== WED) fetched.add(date);
    });
    const days = ['2022-06-01', '2023-03-31', '2024-06-10', '2024-06-20', '2024-11-01', '2025-01-15', WED];
    await reportOn(page, user, Object.fromEntries(days.map((day) => [day, 100])));
    await expect(tableRows(page)).toHaveCount(2);
    await expect.poll(() => [...fetched].sort()).toEqual(['2024-11-01', '2025-01-15']);

    await page.getByRole('radio', { name: 'Monthly' }).click();
    await expect(tableRows(page)).toHaveText([/^Mar 2025/, /^Jan 2025/, /^Nov 2024/, /^Jun 2024/]);
    await expect.poll(() => [...fetched].sort()).toEqual(['2023-03-31', '2024-06-20', '2024-11-01', '2025-01-15']);
  });
});

test('while a rate is missing, the report says why today is not on it', async ({ page, user }) => {
  await reportOn(page, user, { [WED]: 100 });
  await expect(page.getByText('$1,000.00 not included').filter({ visible: true })).toBeVisible();
  await expect(page.getByTestId('growth-total')).toBeHidden();
});

test('a switch from won to dollars leaves no cliff and rewrites no earlier day', async ({ page, user }) => {
  await holdTenShares(user);
  await recordTenShares(user, MON, 100, 1400);
  await recordTenShares(user, TUE, 101, 1300);
  await user.typePrice('SPY', 102, WED);
  await user.typePrice('USD/KRW', 1500, WED);
  await openAt(page, user, `${WED}T12:00:00Z`);
  await expectSnapshots(user, { [MON]: '1400000', [TUE]: '1313000', [WED]: '1530000' });

  await user.call('PUT', '/profile', { displayName: 'Saver', baseCurrency: 'USD' });
  await page.reload();
  await openGrowth(page);
  await expect(tableRows(page)).toHaveText([/\$1,020.00\+\$10.00/, /\$1,010.00\+\$10.00/, /\$1,000.00/]);
  await expectFigures(page, 'summary', { market: '+$20.00', currency: '$0.00', added: '$0.00' });
  await expectSnapshots(user, { [MON]: '1400000', [TUE]: '1313000', [WED]: '1020' });
});

test('six imported years show at once, and their month ends match to the won', async ({ page, user }) => {
  test.skip(!REFERENCE_DIR, 'needs the reference files');
  const { monthEnds } = await importHousehold(user);
  await openAt(page, user, '2026-09-01T12:00:00Z');
  await openGrowth(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await estimateSwitch(page).click();
  await expectFigures(page, 'summary', { start: '31 Jan 2020' });
  await expect(tableRows(page).nth(1)).toContainText('Estimated');

  const rows = new Map((await exportedRows(page)).map((row) => [row.slice(0, 10), row.split(',').map(Number)]));
  for (const { date, ...expected } of monthEnds.slice(1)) {
    const [, , , total, , change, market, currency, added] = rows.get(date)!;
    expect([total, market, currency]).toEqual([expected.total, expected.market, expected.currency].map(Math.round));
    expect(Math.abs(change - expected.change)).toBeLessThanOrEqual(1);
    expect(market + currency + added).toBe(change);
  }
});
