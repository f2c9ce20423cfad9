import type { Page } from '@playwright/test';
import { expect, test } from './support';
import { expectSnapshots, holdTenShares, openAt, THU, TUE, WED } from './support/growth';

test.use({ baseCurrency: 'USD' });

const netWorth = (page: Page) => page.getByTestId('net-worth');

/** Lets the minute's price refresh come round, and any write after it. */
async function passAMinute(page: Page) {
  const refreshed = page.waitForResponse(/\/prices\?/);
  await page.clock.fastForward('01:01');
  await refreshed;
}

for (const [timezoneId, instant] of [
  ['Asia/Seoul', `${WED}T08:30:00+09:00`],
  ['America/Los_Angeles', `${WED}T23:30:00-08:00`],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test(`at ${instant.slice(11, 16)} the snapshot takes the device's date, not UTC's`, async ({ page, user }) => {
      await holdTenShares(user);
      await user.typePrice('SPY', 100, TUE);
      await openAt(page, user, instant);
      await expectSnapshots(user, { [WED]: '1000' });
    });
  });
}

test("a new price overwrites the day's snapshot, and midnight starts the next", async ({ page, user }) => {
  await holdTenShares(user);
  await user.typePrice('SPY', 100, TUE);
  await openAt(page, user, `${TUE}T23:50:00Z`);
  await expectSnapshots(user, { [TUE]: '1000' });

  await user.typePrice('SPY', 101, TUE);
  await passAMinute(page);
  await expectSnapshots(user, { [TUE]: '1010' });

  await user.typePrice('SPY', 105, WED);
  await page.clock.fastForward('10:00');
  await expectSnapshots(user, { [TUE]: '1010', [WED]: '1050' });
  await expect(page.getByTestId('todays-change')).toHaveText('+$40.00today');
});

test('a day spent offline is recorded, and sent on reconnecting', async ({ page, context, user }) => {
  await holdTenShares(user);
  await user.typePrice('SPY', 100, TUE);
  await openAt(page, user, `${TUE}T23:50:00Z`);
  await expectSnapshots(user, { [TUE]: '1000' });

  await context.setOffline(true);
  await page.clock.fastForward('11:00');
  await expect(page.getByTestId('todays-change')).toHaveText('$0.00today');
  const onDevice = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await expect.poll(onDevice).toMatch(new RegExp(`valuedAt\\W+${WED}`));
  await page.clock.fastForward('24:00:00');
  await expect(page.getByText('Thu, 6 Mar 2025')).toBeVisible();
  await expect(page.getByTestId('todays-change')).toHaveText('$0.00today');

  await context.setOffline(false);
  await expectSnapshots(user, { [TUE]: '1000', [WED]: '1000', [THU]: '1000' });
});

test('a second device waits for its prices, and does not rewrite an equal snapshot', async ({
  page,
  browser,
  user,
}) => {
  await holdTenShares(user);
  await user.importMarket(`Date,Close\n${TUE},100\n`, { symbol: 'SPY', currency: 'USD' });
  await openAt(page, user, `${WED}T09:00:00Z`);
  await expectSnapshots(user, { [WED]: '1000' });
  const written = await user.list('snapshots');

  const second = await browser.newPage();
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await second.route(/\/prices\?/, (route) => released.then(() => route.continue()));
  await openAt(second, user, `${WED}T10:00:00Z`);
  await second.clock.runFor(2000);
  await expect(netWorth(second)).toBeHidden();
  release();
  await expect(netWorth(second)).toHaveText('$1,000.00');
  await second.clock.runFor(2000);
  await passAMinute(second);
  expect(await user.list('snapshots')).toEqual(written);
  await second.close();
});

test.describe('in won', () => {
  test.use({ baseCurrency: 'KRW' });

  test('none is written until the missing rate is known', async ({ page, user }) => {
    await holdTenShares(user);
    await openAt(page, user, `${WED}T09:00:00Z`);
    await expect(netWorth(page)).toHaveText('₩0');
    await page.clock.runFor(2000);
    await passAMinute(page);
    expect(await user.list('snapshots')).toEqual([]);

    await user.typePrice('USD/KRW', 1400, WED);
    await passAMinute(page);
    await expectSnapshots(user, { [WED]: '1260000' });
  });
});
