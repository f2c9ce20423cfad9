import { button, expect, radio, test } from './support';
import { choose, expectFigures, field, fillFields, holdSpy, open, saveAndClose, shown } from './support/assets';
import { expectSnapshots, holdTenShares, openAt, openGrowth, recordTenShares, MON, TUE } from './support/growth';

test.use({ baseCurrency: 'USD' });

test('correcting a mistyped price mends the days that were recorded with it', async ({ page, user }) => {
  await holdTenShares(user);
  await recordTenShares(user, MON, 100);
  await user.typePrice('SPY', 1050, TUE);
  await openAt(page, user, `${TUE}T12:00:00Z`);
  await expectSnapshots(user, { [MON]: '1000', [TUE]: '10500' });
  await page.clock.fastForward('24:00:00');
  await page.goto(`/app/price-editor?id=SPY@${TUE}`);
  await field(page, 'Price').fill('105');
  await saveAndClose(page);
  await openGrowth(page);
  const rows = page.getByTestId('growth-table').getByRole('group').getByRole('button');
  await expect(rows).toHaveText([/^5 Mar\$1,050.00\$0.00/, /^4 Mar\$1,050.00\+\$50.00/, /^3 Mar\$1,000.00/]);
});

test('a balance set for an earlier day leaves the one set for today', async ({ page, user }) => {
  const { id } = await user.addAccount({ type: 'bank' });
  await open(page, user, `cash-balance-editor?accountId=${id}`);
  await field(page, 'Actual balance').fill('3010');
  await saveAndClose(page);
  await page.goto(`/app/cash-balance-editor?accountId=${id}`);
  await fillFields(page, { 'Actual balance': '3500', Date: '' });
  await expect(page.getByText('Adds a deposit of')).toBeHidden();
  await field(page, 'Date').fill('2024-12-01');
  await expect(page.getByText('Balance today$3,010.00')).toBeVisible();
  await saveAndClose(page);
  await expect(shown(page, 'net-worth')).toHaveText('$3,010.00');

  await page.goto('/app/assets/transactions');
  await expect(shown(page, 'transaction')).toHaveText([/Balance set\$3,010.00/, /Balance set\$3,500.00/]);
  await shown(page, 'transaction').first().click();
  await expect(page.getByText('Recorded balance$3,500.00')).toBeVisible();
  await field(page, 'Date').fill('2024-11-01');
  await saveAndClose(page);
  await expect.poll(async () => (await user.call('GET', '/portfolio')).netWorth).toBe('3500');
});

test('money paid into a private asset is added, not gained', async ({ page, user }) => {
  const { id: accountId } = await user.addAccount();
  const asset = { symbol: '~FLAT', assetClass: 'private', currency: 'USD' };
  await user.addTransaction({ ...asset, accountId, type: 'buy', quantity: 1, price: 200, opening: true, date: MON });
  await user.typePrice('~FLAT', 200, MON);
  await openAt(page, user, `${TUE}T12:00:00Z`);
  await expect.poll(() => user.list('snapshots')).toHaveLength(1);
  await page.clock.fastForward('24:00:00');
  await page.goto('/app/private-asset-editor?symbol=~FLAT');
  await field(page, 'Value').fill('250');
  await radio(page, 'Paid in or out').click();
  await saveAndClose(page);
  await openGrowth(page);
  await expect(page.getByTestId('summary-added')).toContainText('+$50.00');
  await expect(page.getByTestId('summary-market')).toContainText(/[^\d]\$0.00/);
});

test('a holding with a sell moves whole to another account, also offline', async ({ page, user, context }) => {
  const { trade } = await holdSpy(user, 10, 100);
  await trade({ type: 'sell', price: 130, date: '2024-02-05' });
  await trade({ price: 120, date: '2024-02-05' });
  for (const name of ['Pension', 'Savings']) await user.addAccount({ name });
  await open(page, user, 'assets/holding-detail?symbol=SPY');
  await button(page, 'Move to another account').click();
  await button(page, 'Move').click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await choose(page, 'To', 'Pension');
  await context.setOffline(true);
  await saveAndClose(page, 'Move');
  await expectFigures(page, { quantity: '10', avgCost: '$120.00', realisedPL: '$300.00' });

  await context.setOffline(false);
  await expect
    .poll(async () => (await user.call('GET', '/portfolio')).holdings)
    .toMatchObject([{ account: 'Pension', quantity: '10', avgCost: '120', realisedPL: '300' }]);
});
