import type { Page } from '@playwright/test';

/** Signs in through the app's own screen and waits for the tabs. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.goto('/app/');
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('tab', { name: 'Assets' }).waitFor();
}
