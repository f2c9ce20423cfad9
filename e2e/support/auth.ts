import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button } from './controls';

interface Login {
  email: string;
  password: string;
}

/** These helpers work in English and in Korean. */
const tabs = (page: Page) => page.getByRole('tablist');

export const newLogin = (): Login => ({ email: `${randomUUID()}@example.com`, password: 'correct horse' });

export async function fillLogin(page: Page, { email, password }: Login) {
  await page.getByLabel(/^(E-mail|이메일)$/).fill(email);
  await page.getByLabel(/^(Password|비밀번호)$/).fill(password);
}

/** Signs in through the app's own screen and waits for the tabs. */
export async function signIn(page: Page, login: Login) {
  await page.goto('/app/');
  await fillLogin(page, login);
  await button(page, /^(Sign in|로그인)$/).click();
  await tabs(page).waitFor();
}

export async function onboard(page: Page, { displayName = 'Saver', baseCurrency = 'KRW' } = {}) {
  await page.getByLabel(/^(Display name|표시 이름)$/).fill(displayName);
  await page.getByRole('radio', { name: baseCurrency === 'KRW' ? '₩' : '$' }).click();
  await button(page, /^(Get started|시작하기)$/).click();
  await tabs(page).waitFor();
}

/** Signs up and onboards a new user through the app's own screens. */
export async function signUp(page: Page, profile: Parameters<typeof onboard>[1] = {}, login = newLogin()) {
  await page.goto('/app/');
  await button(page, /\? (Sign up|회원가입)$/).click();
  await fillLogin(page, login);
  await button(page, /^(Sign up|회원가입)$/).click();
  await onboard(page, profile);
  return login;
}
