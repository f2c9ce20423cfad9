import { expect, signIn, test } from './support';
import { expectFigures, holdTenShares, MON, openAt, recordTenShares, TUE, WED } from './support/growth';

test('acceptance check 1: a new account sees a net worth of 0 and is asked for a first account', async ({
  page,
  user,
}) => {
  await signIn(page, user);
  await expect(page.getByTestId('net-worth')).toHaveText('₩0');
  await page.getByRole('button', { name: 'Add your first account' }).click();
  await expect(page).toHaveURL(/account-editor/);
  expect(await user.list('snapshots')).toEqual([]);
});

test("today's change tells the market, the rate and a deposit apart", async ({ page, user }) => {
  const account = await holdTenShares(user);
  await recordTenShares(user, TUE, 100, 1400);
  await user.typePrice('SPY', 102, WED);
  await user.typePrice('USD/KRW', 1410, WED);
  await user.addTransaction({ accountId: account.id, type: 'deposit', currency: 'KRW', quantity: 1e6, date: WED });
  await openAt(page, user, `${WED}T12:00:00Z`);

  await expect(page.getByTestId('net-worth')).toHaveText('₩2,438,200');
  await expectFigures(page, 'todays', {
    change: '+₩1,038,200today',
    market: '+₩28,200',
    currency: '+₩10,000',
    added: '+₩1,000,000',
  });
  await page.getByRole('button', { name: 'Growth report' }).click();
  await expectFigures(page, 'summary', { change: '+₩1,038,200', return: '+1.59%' });
});

test.describe('in dollars', () => {
  test.use({ baseCurrency: 'USD' });

  test('the change is a dash with no earlier snapshot, and names the day of an older one', async ({ page, user }) => {
    await holdTenShares(user);
    await user.typePrice('SPY', 106, WED);
    await openAt(page, user, `${WED}T12:00:00Z`);
    await expect(page.getByTestId('net-worth')).toHaveText('$1,060.00');
    await expect(page.getByTestId('todays-change')).toContainText('—');

    await recordTenShares(user, MON, 100);
    await page.reload();
    await expect(page.getByTestId('todays-change')).toHaveText('+$60.00since 3 Mar');
  });
});
