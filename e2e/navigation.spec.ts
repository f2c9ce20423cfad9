import { button, expect, signIn, test } from './support';

test.beforeEach(({ page, user }) => signIn(page, user));

test('a page keeps its address over a reload, and both back buttons lead to its tab', async ({ page }) => {
  await page.getByRole('tab', { name: 'Tools' }).click();
  await page.getByRole('button', { name: /^Forecast/ }).click();
  await expect(page).toHaveURL(/\/app\/tools\/forecast$/);
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Tools' })).toBeVisible();

  await page.goto('/app/tools/forecast');
  await button(page, 'Back').click();
  await expect(page).toHaveURL(/\/app\/tools$/);
});

test('an unknown address opens Home', async ({ page }) => {
  await page.goto('/app/no-such-screen');
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('an editor covers the tabs and asks before typed text is lost', async ({ page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Feedback').click();
  await expect(page.getByRole('tablist')).toBeHidden();
  await page.getByLabel('Message').fill('Half a thought');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Message')).toHaveValue('Half a thought');

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('an amount is grouped while typed, and the caret stays where it was put', async ({ page }) => {
  await page.goto('/app/profile-editor');
  await page.getByRole('radio', { name: 'US dollar' }).click();
  const rate = page.getByLabel('Won per US dollar');
  await rate.pressSequentially('1234567');
  await expect(rate).toHaveValue('1,234,567');
  for (const key of ['ArrowLeft', 'ArrowLeft', '8', '9', 'Backspace', '0']) await rate.press(key);
  await expect(rate).toHaveValue('123,458,067');
});

test('30 February is refused as no real date, and stays in the field to be corrected', async ({ page, user }) => {
  await user.addAccount();
  await page.goto('/app/transaction-editor?type=deposit');
  await page.getByLabel('Amount', { exact: true }).fill('100');
  const date = page.getByLabel('Date', { exact: true });
  await date.pressSequentially('02302024');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a real date');

  await date.click({ position: { x: 8, y: 20 } });
  await page.keyboard.type('0229');
  await expect(date).toHaveValue('2024-02-29');
  await expect(page.getByRole('alert')).toHaveCount(0);
});
