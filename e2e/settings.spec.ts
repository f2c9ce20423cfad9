import type { Page } from '@playwright/test';
import { button, expect, fillLogin, onboard, signIn, test } from './support';

const row = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });

async function openSettings(page: Page, user) {
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Settings' }).click();
}

/** Every key and value that the browser keeps for the app, as one text. */
function deviceStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const answer = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const found: unknown[] = [{ ...localStorage }, { ...sessionStorage }, document.cookie, await caches.keys()];
    for (const { name } of await indexedDB.databases()) {
      const database = await answer(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        found.push(await Promise.all([answer(store.getAllKeys()), answer(store.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(found);
  });
}

async function deleteData(page: Page, { closeLogin = false } = {}) {
  await row(page, 'Delete my data').click();
  if (closeLogin) await page.getByRole('switch', { name: 'Also close my login' }).press('Space');
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await expect(button(page, 'Delete my data')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my data').click();
}

test('check 11: deleting my data signs out, empties the device, and leaves an empty app', async ({ page, user }) => {
  const account = await user.addAccount({ name: 'Nest egg' });
  await user.addTransaction({ accountId: account.id, type: 'buy', symbol: 'SCHD', quantity: 7, price: 4321.75 });
  await user.typePrice('SCHD', 5432.25, undefined, 'USD');
  await openSettings(page, user);
  const traces = new RegExp(['Nest egg', 'SCHD', '4321.75', '5432.25', 'Saver', user.email, account.userId].join('|'));
  await expect.poll(() => deviceStorage(page)).toContain('Nest egg');

  await deleteData(page);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => deviceStorage(page)).not.toMatch(traces);
  await page.reload();
  await expect(page.getByLabel('E-mail')).toHaveValue('');
  expect(await deviceStorage(page)).not.toMatch(traces);

  await fillLogin(page, user);
  await button(page, 'Sign in').click();
  await onboard(page);
  await expect(page.getByRole('button', { name: 'Add your first account' })).toBeVisible();
});

test('closing the login too leaves nothing to sign in to', async ({ page, user }) => {
  await openSettings(page, user);
  await deleteData(page, { closeLogin: true });
  await fillLogin(page, user);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');
});

test('deleting needs a connection', async ({ page, user }) => {
  await openSettings(page, user);
  await page.context().setOffline(true);
  await deleteData(page);
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  expect((await user.call('GET', '/profile')).displayName).toBe('Saver');
});

test('check 12: a five-character message is blocked, and a longer one reaches the operator', async ({
  page,
  user,
  server,
}) => {
  await openSettings(page, user);
  await row(page, 'Feedback').click();
  await page.getByLabel('Message').fill('Hello');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');

  await page.getByLabel('Message').fill('Please add pension accounts.');
  await button(page, 'Send').click();
  await expect(page.getByText('Thank you for your feedback.')).toBeVisible();
  await expect.poll(() => server.cli('feedback', 'list')).toContain('Please add pension accounts.');
});

test('feedback written offline waits, warns before signing out, and is sent later', async ({ page, user, server }) => {
  await openSettings(page, user);
  await page.context().setOffline(true);
  await row(page, 'Feedback').click();
  await page.getByLabel('Message').fill('Written on a plane.');
  await button(page, 'Send').click();
  await expect(row(page, 'Needs attention')).toContainText('1 edit not sent yet');

  await row(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 edit has not reached the server');
  await button(page, 'Cancel').click();

  await page.context().setOffline(false);
  await expect(row(page, 'Needs attention')).toContainText('Everything is on the server');
  expect(await server.cli('feedback', 'list')).toContain('Written on a plane.');

  await row(page, 'Sign out').click();
  await fillLogin(page, user);
  await button(page, 'Sign in').click();
  await expect(page).toHaveURL(/\/app\/home$/);
});

test('changing the base currency asks for a rate once, and converts the total', async ({ page, user }) => {
  const account = await user.addAccount({ currency: 'KRW' });
  await user.addTransaction({ accountId: account.id, type: 'deposit', quantity: 1_400_000 });
  await openSettings(page, user);
  await row(page, 'Base currency').click();
  await page.getByRole('radio', { name: 'US dollar' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await page.getByLabel('Won per US dollar').fill('1,400');
  await button(page, 'Save').click();
  await expect(row(page, 'Base currency')).toContainText('US dollar');

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByText('$1,000.00').first()).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await row(page, 'Base currency').click();
  await page.getByRole('radio', { name: 'Korean won' }).click();
  await expect(page.getByLabel('Won per US dollar')).toHaveCount(0);
});

test('the password changes only with the current one', async ({ page, user }) => {
  await openSettings(page, user);
  await row(page, 'Change password').click();
  await page.getByLabel('Current password').fill('not the one');
  await page.getByLabel('New password').fill('a better password');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This is not your current password.');

  await page.getByLabel('Current password').fill(user.password);
  await button(page, 'Save').click();
  await row(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await signIn(page, { email: user.email, password: 'a better password' });
});

test('theme and language apply at once and outlast a reload', async ({ page, user }) => {
  await openSettings(page, user);
  await row(page, 'Theme').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await row(page, 'Language').click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(page.getByRole('tab', { name: '설정' })).toBeVisible();

  await page.reload();
  await expect(row(page, '테마')).toContainText('다크');
  await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
});
