import type { Page } from '@playwright/test';
import { button, expect, importHousehold, radio, REFERENCE_DIR, signIn, test, utcToday, type ApiUser } from './support';
import { choose, expectFigureNear, expectFigures, field, fillFields, holdSpy, open } from './support/assets';
import { pickSymbol, saveAndClose, shown } from './support/assets';
import { cutOffApi, expectStoredForOffline } from './support/device';

const total = (page: Page) => shown(page, 'assets-total');
const groups = (page: Page) => shown(page, 'asset-group');

/** $1,000 of SPY bought at 1,100 won, now worth $1,100. */
async function holdDollars(user: ApiUser) {
  const held = await holdSpy(user);
  await user.typePrice('SPY', 110);
  return held;
}

test('an account needs a name of its own, and the quick ways fill it', async ({ page, user }) => {
  await open(page, user, 'assets');
  await expect(button(page, 'Import from a file')).toBeVisible();
  await button(page, 'Add account').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('This is required.');
  await field(page, 'Name').fill('Main');
  await saveAndClose(page);

  const quickly = async (way: RegExp) => {
    await button(page, 'Add').click();
    await page.getByRole('dialog').getByRole('button', { name: way }).click();
  };
  await button(page, /^Opening position/).click();
  await pickSymbol(page, '005930', '삼성전자');
  await fillFields(page, { Quantity: '10', 'Average cost': '70000' });
  await saveAndClose(page);
  await expect(shown(page, 'asset-005930')).toContainText('No price');
  await expect(page.getByText('0.00%')).toHaveCount(0);

  await quickly(/Set cash balance/);
  await field(page, 'Actual balance').fill('1000000');
  await saveAndClose(page);
  await shown(page, 'asset-KRW').click();
  await field(page, 'Actual balance').fill('300000');
  await expect(page.getByText('Adds a withdrawal of')).toBeVisible();
  await saveAndClose(page);
  await expect(total(page)).toHaveText('₩1,000,000');

  await quickly(/Private asset/);
  await fillFields(page, { Name: 'Housing deposit', Value: '200000000' });
  await saveAndClose(page);
  await expect(total(page)).toHaveText('₩201,000,000');
  await button(page, /^Housing deposit/).click();
  await button(page, 'Update value').click();
  await fillFields(page, { Name: 'Flat', Value: '250000000' });
  await saveAndClose(page);
  await expectFigures(page, { value: '₩250,000,000', yearlyReturn: '—' });
  await button(page, 'Update value').click();
  await button(page, 'Delete asset').click();
  await expect(total(page)).toHaveText('₩1,000,000');
  await button(page, 'Undo').click();
  await expect(button(page, /^Flat/)).toContainText('₩250,000,000');

  await button(page, 'Add account').click();
  await field(page, 'Name').fill(' main ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('You already have an account with this name.');
  await expect.poll(() => user.list('accounts')).toHaveLength(1);
});

test('check 6: offline, values stay with the label and the time', async ({ page, user, context }) => {
  const { trade } = await holdDollars(user);
  await user.typePrice('USD/KRW', 1400);
  await user.importMarket(`date,close\n${utcToday()},500\n`, { symbol: 'QQQ', currency: 'USD' });
  await trade({ symbol: 'QQQ', quantity: 1, price: 400 });
  await signIn(page, user);
  await expect(page.getByText('₩2,240,000').first()).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('tab', { name: 'Assets' }).click();
  await expect(shown(page, 'totals')).toContainText(/as of .*\d\d:\d\d.*offline/i);
  await expect(total(page)).toHaveText('₩2,240,000');
  await expect(shown(page, 'asset-QQQ')).toContainText('$500.00');
});

test('check 7: dollars are left out until there is a rate, then count at the latest', async ({ page, user }) => {
  await holdDollars(user);
  await open(page, user, 'assets');
  await expect(total(page)).toHaveText('₩0');
  await expect(page.getByText('$1,100.00 not included').last()).toBeVisible();
  await button(page, 'Enter the rate').click();
  await field(page, '1 USD in KRW').fill('0');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Must be more than 0.');
  await field(page, '1 USD in KRW').fill('1400');
  await saveAndClose(page);
  await expect(total(page)).toHaveText('₩1,540,000');

  await user.typePrice('USD/KRW', 1100, '2024-01-05');
  await page.goto('/app/price-editor?symbol=USD/KRW');
  await field(page, '1 USD in KRW').fill('1410');
  await saveAndClose(page);
  await page.goto('/app/home');
  await expect(page.getByText('₩1,551,000').first()).toBeVisible();
});

test('figures stand in both currencies, and a tap shows the working', async ({ page, user }) => {
  await holdDollars(user);
  await user.typePrice('USD/KRW', 1100, '2024-01-05');
  await user.typePrice('USD/KRW', 1400);
  await open(page, user, 'assets');
  await button(page, 'Details').click();
  await expectFigures(page, { unrealisedPL: /\+\$100\.00\+₩140,000/, currencyGain: '+₩300,000', returnPct: '+10.00%' });
  await shown(page, 'figure-unrealisedPL').first().click();
  await expect(page.getByRole('dialog')).toContainText(/Value\$1,100\.00− Cost\$1,000\.00= Unrealised P\/L\+\$100\.00/);
  await expect(page.getByRole('dialog')).toContainText('converted at 1,400 KRW');
});

test('prices are typed or pasted in one go, and a wrong one can be corrected or deleted', async ({ page, user }) => {
  const { trade } = await holdDollars(user);
  await trade({ symbol: 'QQQ', quantity: 1, price: 400 });
  await user.typePrice('QQQ', 450, '2024-02-01');
  await open(page, user, 'assets');
  await button(page, 'Update prices').click();
  await expect(shown(page, 'price-row')).toHaveText([/USD\/KRW/, /QQQ/, /SPY/]);

  await button(page, 'Paste').click();
  await field(page, 'Symbols and prices').fill('QQQ\t1.234\nSPY\t1200\nVTI\t250');
  await expect(page.getByRole('dialog')).toContainText(/2 lines are left out.*Line 1.*decimal.*Line 3/s);
  await button(page, 'Fill in 1 price').click();
  await expect(page.getByText('+990.91% from the last one')).toBeVisible();
  await field(page, 'Price of USD/KRW').fill('0');
  await button(page, 'Save 2 prices').click();
  await expect(page.getByRole('alert').first()).toContainText('Must be more than 0.');
  await field(page, 'Price of USD/KRW').fill('1000');
  await button(page, 'Save 2 prices').click();
  await expect(total(page)).toHaveText('₩12,450,000');

  await shown(page, 'asset-SPY').click();
  await button(page, 'Typed prices').click();
  await button(page, /^SPY/).click();
  await field(page, 'Price').fill('120');
  await saveAndClose(page);
  await expect(button(page, /^SPY/)).toContainText('$120.00');
  await button(page, /^Delete SPY/).click();
  await button(page, 'Back').click();
  await expect(page.getByText('Valued at average cost')).toBeVisible();
});

test.describe('in dollars', () => {
  test.use({ baseCurrency: 'USD' });

  async function twoAccounts(user: ApiUser) {
    const [first, second] = [
      await user.addAccount({ name: 'Zeta' }),
      await user.addAccount({ name: 'Alpha', sortOrder: 1 }),
    ];
    const trade = ({ id }, type, symbol, quantity, price) =>
      user.addTransaction({ accountId: id, type, symbol, quantity, price });
    return { first, second, trade };
  }

  test('assets group, sort and show closed positions on request', async ({ page, user }) => {
    const { first, second, trade } = await twoAccounts(user);
    await trade(first, 'buy', 'SPY', 10, 100);
    await trade(second, 'buy', 'SPY', 30, 120);
    await trade(first, 'buy', 'BTC-USD', 1, 200);
    await trade(first, 'buy', 'QQQ', 1, 10);
    await trade(first, 'sell', 'QQQ', 1, 15);
    await user.typePrice('SPY', 130);
    await open(page, user, 'assets');
    await expect(groups(page)).toHaveText([
      /Zeta.*\$1,500\.00/,
      /Alpha.*\$3,900\.0072\.2% of all\+\$300\.00 \(\+8\.33%\)/,
    ]);

    await radio(page, 'Asset class').click();
    await expect(groups(page)).toHaveText([/ETF.*\$5,200\.00/, /Crypto.*\$200\.00/]);
    await radio(page, 'Symbol').click();
    await groups(page).first().click();
    await expect(page.getByText('40 in all, at $115.00 on average')).toBeVisible();

    await button(page, 'Sort and show').click();
    await radio(page, 'Name').click();
    await page.getByRole('switch', { name: 'Closed positions' }).click();
    await button(page, 'Close').click();
    await expect(groups(page)).toHaveText([/BTC-USD/, /SPY/, /QQQ.*Closed/]);

    const allocation = shown(page, 'allocation');
    await allocation.getByRole('radio', { name: 'Account' }).click();
    await expect(allocation).toContainText(/Alpha\$3,900\.0072\.2%Zeta\$1,500\.0027\.8%/);

    await page.reload();
    await expect(groups(page)).toHaveText([/BTC-USD/, /SPY/, /QQQ.*Closed/]);
    await expect(allocation.getByRole('radio', { name: 'Account' })).toBeChecked();
  });

  test('accounts are reordered, archived once empty, restored and deleted', async ({ page, user }) => {
    const { first, trade } = await twoAccounts(user);
    await trade(first, 'buy', 'SPY', 10, 100);
    await open(page, user, 'assets/accounts');
    await button(page, 'Move Alpha up').click();
    await expect(button(page, 'Move Alpha up')).toBeDisabled();

    await button(page, /^Zeta/).click();
    await page.getByRole('switch', { name: 'Counts toward goal' }).click();
    await choose(page, 'Type', 'Other');
    await page.getByRole('switch', { name: 'Archived' }).click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('Only an account with no holdings or cash');
    await page.getByRole('switch', { name: 'Archived' }).click();
    await saveAndClose(page);
    await page.goto('/app/assets');
    await expect(groups(page)).toHaveText([/Alpha/, /Zeta.*Not in goal/]);

    await trade(first, 'sell', 'SPY', 10, 130);
    await page.reload();
    await expect(total(page)).toHaveText('$0.00');
    await groups(page).last().click();
    await button(page, 'Edit account').click();
    await button(page, 'Delete account').click();
    await expect(page.getByText(/Its 2 transactions go with it, and its past gains leave your reports/)).toBeVisible();
    await button(page, 'Archive instead').click();
    await expect(groups(page)).toHaveText([/Alpha/]);
    await button(page, 'Breakdown').click();
    await expectFigures(page, { realisedPL: '+$300.00' });

    await page.goto('/app/assets/accounts');
    await button(page, 'Restore').click();
    await expect(button(page, 'Move Zeta up')).toBeVisible();
    await button(page, /^Zeta/).click();
    await button(page, 'Delete account').click();
    await button(page, 'Delete').click();
    await expect.poll(() => user.list('transactions')).toEqual([]);
    expect(await user.list('accounts')).toMatchObject([{ name: 'Alpha' }]);
  });
});

for (const [kind, path, label, refused, mended, property] of [
  ['accounts', 'account-editor', 'Name', 'Pension', 'Locked pension', 'name'],
  ['typed-prices', 'price-editor?symbol=SPY', 'Price', '120', '125', 'price'],
  ['own-instruments', 'symbol-editor?id=ZZYX', 'Name', 'Zzyx', 'Zzyx Group', 'name'],
]) {
  test(`a refused edit of ${kind} opens in its editor with the cause, and is mended`, async ({
    page,
    context,
    user,
  }) => {
    await holdSpy(user);
    await user.put('own-instruments', { id: 'ZZYX', symbol: 'ZZYX', name: 'Old', assetClass: 'etf', currency: 'USD' });
    await signIn(page, user);
    await expectStoredForOffline(page);
    const reconnect = await cutOffApi(context);
    await page.goto(`/app/${path}`);
    await field(page, label).fill(refused);
    await saveAndClose(page);

    const json = { code: 'unheardOf', message: 'The server will not take this.' };
    await page.route('**/edits', (route) =>
      route.request().postData()!.includes(`"${refused}"`) ? route.fulfill({ status: 422, json }) : route.fallback(),
    );
    await reconnect();
    await page.goto('/app/assets');
    await button(page, '1 edit needs attention').click();
    await button(page, 'Fix').click();
    await expect(page.getByText('This edit was not accepted')).toBeVisible();
    await expect(field(page, label)).toHaveValue(refused);
    await field(page, label).fill(mended);
    await saveAndClose(page);
    await expect(page.getByText('Nothing needs attention')).toBeVisible();
    await expect.poll(async () => (await user.list(kind)).map((row) => row[property])).toContain(mended);
  });
}

test('each holding of the reference household shows the expected figures', async ({ page, user }) => {
  test.skip(!REFERENCE_DIR, 'needs the reference files');
  const { portfolio } = await importHousehold(user);
  await open(page, user, 'assets');
  await expect(total(page)).toHaveText('₩334,547,779');
  for (const { symbol, currency, ...expected } of portfolio.holdings) {
    await page.goto(`/app/assets/holding-detail?symbol=${symbol}`);
    const figures = ['quantity', 'avgCost', 'value', 'unrealisedPL', 'realisedPL', 'dividends'];
    for (const name of currency === 'KRW' ? figures : [...figures, 'currencyGain']) {
      const unit = name === 'quantity' ? 0 : currency === 'KRW' || name === 'currencyGain' ? 1 : 0.01;
      await expectFigureNear(page, name, expected[name], unit);
    }
  }
});
