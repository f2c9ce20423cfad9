import { button, expect, signIn, test } from './support';
import { cutOffApi } from './support/device';
import { expectOnServer, field, netWorth, openWithShares, queueTrade, save, status, trade } from './support/saving';
import { expectNothingBroken } from './support/screens';

test.use({ baseCurrency: 'USD' });

test('an offline edit counts at once, survives a reload, and is sent when the network returns', async ({
  page,
  context,
  user,
}) => {
  const reconnect = await queueTrade(page, user, 'buy', 5);
  await page.reload();
  await expect(netWorth(page)).toHaveText('$1,800.00');
  await expect(status(page)).toContainText(/Prices as of 3 Jun 2024.*Checked .*\d\d:\d\d.*offline.*1 unsent edit/);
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
    await expect.poll(() => user.list('transactions')).toMatchObject([{ quantity }]);
  });
}

test('the date of the prices is their own, and not that of the fetch', async ({ page, user }) => {
  await openWithShares(page, user);
  await expect(status(page)).toHaveText('Prices as of 3 Jun 2024');
  await user.addTransaction({ ...trade('buy', 1), symbol: 'QQQ' });
  await user.typePrice('QQQ', 400, '2024-07-01');
  await page.reload();
  await expect(status(page)).toHaveText('Prices as of 3 Jun 2024 – 1 Jul 2024');
});

test('a tab that was out of view during an edit never paints its old total', async ({ page, user }) => {
  await openWithShares(page, user);
  await page.getByRole('tab', { name: 'Assets' }).click();
  await page.getByTestId('asset-SPY').click();
  await button(page, 'Buy').click();
  await field(page, 'Quantity').fill('5');
  await field(page, 'Price').fill('100');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();

  const watch = await netWorth(page).evaluateHandle((total) => ({
    firstPainted: new Promise((resolve) => {
      const look = () => (total.checkVisibility() ? resolve(total.textContent) : requestAnimationFrame(look));
      look();
    }),
  }));
  await page.getByRole('tab', { name: 'Home' }).click();
  expect(await watch.evaluate(({ firstPainted }) => firstPainted)).toBe('$1,800.00');
});
