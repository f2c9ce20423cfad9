import type { Page } from '@playwright/test';
import { expect, signIn, test } from './support';

async function drag(page: Page, from: { x: number; y: number }, by: { x: number; y: number }) {
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  for (let step = 1; step <= 10; step++) {
    const touchPoints = [{ x: from.x + (by.x * step) / 10, y: from.y + (by.y * step) / 10 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, user }) => {
  const goal = { targetAmount: 1_000_000, currentAssetsOverride: 100_000, monthlyContribution: 10_000 };
  await user.call('PUT', '/goal', { ...goal, annualReturnPct: 7 });
  await signIn(page, user);
  await page.goto('/app/tools/forecast');
});

const chartOf = (page: Page) => page.getByRole('img', { name: /lowest/ });

test('a chart follows a sideways finger and the arrow keys', async ({ page }) => {
  await chartOf(page).scrollIntoViewIfNeeded();
  const box = (await chartOf(page).boundingBox())!;
  await drag(page, { x: box.x + 200, y: box.y + 60 }, { x: -190, y: 4 });
  await expect(page.getByTestId('chart-readout')).toContainText('₩100,000');

  await chartOf(page).press('ArrowRight');
  await expect(page.getByTestId('chart-readout')).toContainText('₩230,803');
});

test('a finger that moves up a chart scrolls the page', async ({ page }) => {
  await chartOf(page).scrollIntoViewIfNeeded();
  const box = (await chartOf(page).boundingBox())!;
  await drag(page, { x: box.x + 150, y: box.y + 150 }, { x: 4, y: -140 });
  await expect.poll(async () => (await chartOf(page).boundingBox())!.y).toBeLessThan(box.y - 50);
  await expect(page.getByTestId('chart-readout')).toHaveCount(0);
});
