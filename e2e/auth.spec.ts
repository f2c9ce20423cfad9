import { button, expect, fillLogin, newLogin, onboard, signIn, signUp, test } from './support';

test('a new user signs up, is onboarded once, and stays signed in after a reload', async ({
  page,
  browser,
  server,
}) => {
  const login = await signUp(page, { displayName: 'Mina' });
  await expect(page.getByRole('tab')).toHaveCount(5);
  await expect(page).toHaveURL(/\/app\/home$/);
  await page.reload();
  await expect(page.getByText(/Mina/)).toBeVisible();

  const secondPhone = await browser.newPage({ baseURL: server.url });
  await signIn(secondPhone, login);
  await expect(secondPhone.getByText(/Mina/)).toBeVisible();
  await secondPhone.close();
});

test('bad sign-up input is refused beside its field', async ({ page, user }) => {
  await page.goto('/app/');
  await button(page, 'New here? Sign up').click();
  await fillLogin(page, { email: 'nobody', password: 'short' });
  await button(page, 'Sign up').click();
  await expect(page.getByRole('alert')).toHaveText(['Enter a valid e-mail address.', 'Use at least 8 characters.']);

  await fillLogin(page, user);
  await button(page, 'Sign up').click();
  await expect(page.getByRole('alert')).toContainText('cannot be used for a new login');

  await fillLogin(page, newLogin());
  await button(page, 'Sign up').click();
  await button(page, 'Get started').click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await onboard(page);
});

test('a wrong password and a lost connection are told apart, and the e-mail stays', async ({ page, user }) => {
  await page.goto('/app/');
  await fillLogin(page, { email: user.email, password: 'not the one' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');

  await page.context().setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(page.getByLabel('E-mail')).toHaveValue(user.email);
});

test('the server address can be set, and text that is no address is refused', async ({ page, user, server }) => {
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Change server' }).click();
  await fillLogin(page, user);
  await page.getByLabel('Server address').fill('not an address');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Enter an address such as');

  await page.getByLabel('Server address').fill(server.url);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test.describe('on a Korean device', () => {
  test.use({ locale: 'ko-KR' });

  test("the app and the server's refusals are in Korean", async ({ page, user }) => {
    await page.goto('/app/');
    await fillLogin(page, { email: user.email, password: 'not the one' });
    await button(page, '로그인').click();
    await expect(page.getByRole('alert')).toHaveText('이메일 또는 비밀번호가 올바르지 않습니다.');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
  });
});
