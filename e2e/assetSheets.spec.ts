import { button, expect, test } from './support';
import { field, holdSpy, open } from './support/assets';
import { expectAccessible } from './support/screens';

/** A screen, and the buttons on it that open a sheet or a dialog. */
const OPENERS = {
  assets: ['Sort and show', 'Add assets'],
  'assets/breakdown': [/^Total gain/],
  'assets/transactions': [/^Type:/, /^Date:/, /^Delete Buy SPY/],
  'transaction-editor': [/^Symbol:/, /^Account:/],
  'update-prices': ['Paste'],
};

test.use({ baseCurrency: 'USD' });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the sheets and dialogs of the asset screens are accessible in ${colorScheme}`, async ({ page, user }) => {
    test.slow();
    const { accountId, trade } = await holdSpy(user);
    await trade({ type: 'sell', quantity: 1 });
    await page.emulateMedia({ colorScheme });
    const dialog = page.locator('[aria-modal=true]');
    const inspect = async (opener: string | RegExp) => {
      await button(page, opener).click();
      await expect(dialog).toHaveAttribute('role', /dialog/);
      await expectAccessible(page, String(opener));
      await page.keyboard.press('Escape');
      await expect(dialog).toHaveCount(0);
    };

    await open(page, user, `account-editor?id=${accountId}`);
    await inspect('Delete account');
    for (const [path, openers] of Object.entries(OPENERS)) {
      await page.goto(`/app/${path}`);
      for (const opener of openers) await inspect(opener);
    }
    await page.goto('/app/import-transactions');
    await button(page, 'Paste cells').click();
    await field(page, 'Cells, with their header row').fill(
      'date,account,type,symbol,quantity,price\n2024-01-05,Main,buy,SPY,1,470',
    );
    await button(page, 'Preview').click();
    await expect(button(page, 'Import 1 transaction')).toBeVisible();
    await inspect('Columns and format');
  });
}
