import { expect, signIn, test } from './support';

test('every tab works under the content security policy, which stops an inline script', async ({ page, user }) => {
  const violations: string[] = [];
  await page.exposeFunction('reportViolation', (directive: string) => violations.push(directive));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => window['reportViolation'](event.effectiveDirective)),
  );

  await signIn(page, user);
  for (const name of ['Assets', 'Budget', 'Tools', 'Settings', 'Home']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('tab', { name })).toHaveAttribute('aria-selected', 'true');
  }
  await page.goto('/app/tools/forecast');
  await expect(page.getByRole('heading', { name: 'Forecast', exact: true })).toBeVisible();
  expect(await page.evaluate(() => [...document.fonts].some(({ status }) => status === 'loaded'))).toBe(true);
  expect(violations).toEqual([]);

  await page.evaluate(() =>
    document.head.append(Object.assign(document.createElement('script'), { text: 'document.title = "ran"' })),
  );
  await expect.poll(() => violations).toEqual(['script-src-elem']);
  await expect(page).not.toHaveTitle('ran');
});
