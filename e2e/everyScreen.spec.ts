import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { furnishHousehold } from '../demo/household';
import { expect, signIn, test, utcToday } from './support';
import { expectAccessible, expectNothingBroken } from './support/screens';

const SCREENS_FOLDER = join(import.meta.dirname, '../app/src/screens');
const QUERIES = {
  'holding-detail': '?symbol=DEMO-WORLD',
  'holding-move': '?symbol=DEMO-WORLD&accountId=demo-0',
  'price-editor': '?symbol=DEMO-WORLD',
  'symbol-editor': '?id=DEMO-WORLD',
};

/** Read from the route tables, so that a new screen is checked without being listed here. */
const screens = readdirSync(SCREENS_FOLDER, { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('routes.ts'))
  .flatMap((file) => [...readFileSync(join(SCREENS_FOLDER, file), 'utf8').matchAll(/kind: '(\w+)',\s+name: '(\w+)'/g)])
  .map(([, kind, route]) => {
    const name = route.replace(/\B[A-Z]/g, '-$&').toLowerCase();
    return { name, path: `/app/${kind === 'page' ? 'tools/' : ''}${name}${QUERIES[name] ?? ''}` };
  });

async function inspect(page: Page, name: string, variant: string) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await expectNothingBroken(page);
  await expectAccessible(page, name);
  if (process.env.SCREENSHOT_DIR)
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIR, variant, `${name}.png`) });
}

// Tall enough that nothing is scrolled out of axe's sight.
const HEIGHT = 2400;

for (const [colorScheme, locale, width] of [
  ['light', 'en-US', 360],
  ['dark', 'ko-KR', 360],
  ['dark', 'en-US', 1280],
  ['light', 'ko-KR', 1280],
] as const) {
  const variant = `${colorScheme}-${locale}-${width}`;
  test.describe(variant, () => {
    test.use({ colorScheme, locale, viewport: { width, height: HEIGHT } });

    test('every screen fits and has no serious accessibility violation', async ({ page, user }) => {
      test.setTimeout(600_000);
      expect(screens.length).toBeGreaterThan(30);
      await furnishHousehold(user, utcToday());
      await page.goto('/app/');
      await inspect(page, 'sign-in', variant);
      await signIn(page, user);
      for (const { name, path } of screens) {
        await test.step(name, async () => {
          await page.goto(path);
          await inspect(page, name, variant);
          expect(new URL(page.url()).pathname).toBe(path.split('?')[0]);
        });
      }
    });
  });
}
