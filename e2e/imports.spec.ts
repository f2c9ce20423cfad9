import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import type { Page } from '@playwright/test';
import {
  button,
  createUser,
  expect,
  REFERENCE_DIR,
  referenceJson,
  referencePath,
  signIn,
  signUp,
  test,
} from './support';
import { expectFigureNear } from './support/assets';

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const csv = (name: string, ...lines: string[]) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});

async function chooseFiles(page: Page, label: string, files: any) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles(files);
}

async function select(page: Page, field: RegExp, option: string) {
  await page.getByRole('button', { name: field }).click();
  await page.getByRole('radio', { name: option, exact: true }).click();
}

async function openFromSettings(page: Page, link: string | RegExp) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: link }).click();
}

test('six years of a household go from an empty app to every expected figure, by the screens alone', async ({
  page,
}) => {
  test.skip(!REFERENCE_DIR, 'needs the reference files');
  const { marketFiles, portfolio } = referenceJson('cases/household.expected.json');
  await signUp(page);
  await button(page, 'Import from a file').click();
  await chooseFiles(page, 'Choose a file', referencePath('cases/household.csv'));
  await expect(shown(page, /^5 new accounts/)).toBeVisible();
  await button(page, 'Import 460 transactions').click();
  await page.getByRole('button', { name: 'Import price files' }).click();

  const files = Object.entries<any>(marketFiles);
  await chooseFiles(
    page,
    'Choose files',
    files.map(([, { file }]) => referencePath(file)),
  );
  for (const [symbol, { file }] of files) {
    const card = page.getByTestId(`market-file-${basename(file)}`);
    if (symbol === 'USD/KRW') await expect(card).toContainText(/USD\/KRW: [\d,]+ rates/);
    else await expect(card.getByRole('textbox', { name: 'Symbol' })).toHaveValue(symbol);
  }
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Import 6 files').click();
  await expect(shown(page, /: [\d,]+ prices in/)).toHaveCount(6);
  await button(page, 'Done').click();
  await button(page, 'See my assets').click();

  for (const holding of portfolio.holdings) {
    const row = page.getByTestId(`asset-${holding.symbol}`);
    const account = page.getByRole('button', { name: holding.account });
    if ((await account.getAttribute('aria-expanded')) === 'false') await account.click();
    await row.click();
    await expectFigureNear(page, 'quantity', holding.quantity, 0);
    for (const figure of ['avgCost', 'value', 'unrealisedPL', 'realisedPL', 'dividends']) {
      await expectFigureNear(page, figure, holding[figure], holding.currency === 'KRW' ? 0.5 : 0.005);
    }
    if (holding.currency !== 'KRW') await expectFigureNear(page, 'currencyGain', holding.currencyGain, 0.5);
    await button(page, 'Back').click();
  }
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByTestId('net-worth')).toHaveText('₩334,547,779');
});

test('pasted cells are asked about, previewed, saved without the skipped row, and undone', async ({ page, user }) => {
  await signIn(page, user);
  await button(page, 'Import from a file').click();
  await button(page, 'Paste cells').click();
  await page
    .getByLabel('Cells, with their header row')
    .fill(
      [
        '날짜\t구분\t종목코드\t개수\t단가',
        '03/04/2024\t매수\t5930\t10\t70,000',
        '03/05/2024\t샀음\t5930\t2\t71,000',
        '03/06/2024\t매도\t5930\t99\t72,000',
      ].join('\n'),
    );
  await button(page, 'Preview').click();
  await select(page, /^Which column holds the quantity/, '개수: 10');
  await page.getByRole('radio', { name: 'Month, day, year' }).click();
  await page.getByRole('textbox', { name: 'Account name' }).fill('ISA');
  await page.getByRole('textbox', { name: 'Account name' }).blur();
  await select(page, /^What kind of transaction is "샀음"/, 'Buy');

  await expect(shown(page, '2 × ₩71,000')).toBeVisible();
  await expect(shown(page, '4 Mar 2024 · ISA')).toBeVisible();
  await expect(button(page, 'Import 2 transactions')).toBeDisabled();
  await page.getByRole('radio', { name: 'Left out 1' }).click();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await expect(shown(page, /Not enough shares: 12 005930 are held/)).toBeVisible();
  expect(await user.list('transactions')).toEqual([]);

  await page.getByRole('switch', { name: 'Skip the row that is left out' }).click();
  await button(page, 'Import 2 transactions').click();
  await expect(shown(page, '2 transactions imported')).toBeVisible();
  expect((await user.list('transactions')).map(({ symbol, date }) => `${symbol} ${date}`).sort()).toEqual([
    '005930 2024-03-04',
    '005930 2024-03-05',
  ]);

  await page.getByRole('button', { name: 'Import another file' }).click();
  await button(page, 'Undo Pasted cells').click();
  await button(page, 'Undo').click();
  await expect(shown(page, '2 transactions removed')).toBeVisible();
  expect([await user.list('transactions'), await user.list('accounts')]).toEqual([[], []]);
});

const TRADES = csv(
  'trades.csv',
  'date,account,type,symbol,quantity,price,cost,note',
  '2024-01-05,Main,buy,SPY,10,470,1.5,=1+1',
);

test('a column is remapped, and a save whose answer is lost can be repeated', async ({ page, user }) => {
  await signIn(page, user);
  await openFromSettings(page, 'Import transactions');
  await chooseFiles(page, 'Choose a file', TRADES);
  await expect(shown(page, '10 × $470.00')).toBeVisible();
  await button(page, 'Columns and format').click();
  await select(page, /^cost:/, 'Fee');
  await button(page, 'Done').click();
  await expect(shown(page, /fee \$1\.50/)).toBeVisible();

  await page.route(/importId=/, async (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import 1 transaction').click();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await button(page, 'Import 1 transaction').click();
  await expect(shown(page, '1 transaction imported')).toBeVisible();
  expect(await user.list('transactions')).toMatchObject([{ symbol: 'SPY', fee: '1.5' }]);
});

test('market files are prefilled from their names, refused with a cause, and replace only when asked', async ({
  page,
  user,
}) => {
  await user.importMarket('Date,Close\n2024-01-02,470\n2024-01-03,471', { symbol: 'SPY' });
  await signIn(page, user);
  await openFromSettings(page, 'Import market data');
  await chooseFiles(page, 'Choose files', [
    csv('spy_us_d.csv', 'Date,Close', '2024-01-03,450', '2024-01-04,451'),
    csv('weekly.csv', 'date,symbol,close', ...['07', '14', '21', '28'].map((day) => `2024-01-${day},QQQ,400`)),
  ]);
  await expect(page.getByTestId('market-file-weekly.csv')).toContainText('weekly values for QQQ');
  await expect(page.getByRole('textbox', { name: 'Symbol' })).toHaveValue('SPY');
  await button(page, 'Import').click();
  await expect(shown(page, /differ from the stored ones by a median of 4.46%/)).toBeVisible();
  await button(page, 'Replace the stored history').click();
  await expect(shown(page, /SPY: 2 prices in USD/)).toBeVisible();
  expect((await user.call('GET', '/history?symbol=SPY')).map(({ close }) => close)).toEqual([450, 451]);
});

test('the exported CSV imports back to the same portfolio, and the JSON has the records', async ({
  page,
  user,
  server,
}) => {
  await user.importTransactions(TRADES.buffer);
  await signIn(page, user);
  await openFromSettings(page, /^Export/);
  const downloaded = async (label: string) => {
    const download = page.waitForEvent('download');
    await button(page, label).click();
    return readFileSync(await (await download).path(), 'utf8');
  };

  const text = await downloaded('Export CSV');
  expect(text).toContain(",'=1+1,");
  const other = await createUser(server.url);
  await other.importTransactions(text);
  expect(await other.call('GET', '/portfolio')).toEqual(await user.call('GET', '/portfolio'));
  expect(JSON.parse(await downloaded('Export JSON'))).toMatchObject({
    email: user.email,
    transactions: [{ note: '=1+1' }],
  });
});

test.describe('in dollars', () => {
  test.use({ baseCurrency: 'USD' });

  test('a list of holdings is on Home after one question', async ({ page, user }) => {
    await signIn(page, user);
    await button(page, 'Import from a file').click();
    const rows = ['Account,Ticker,Shares,Avg cost,Current price,Market value', 'Main,VTI,120,210.50,290.10,34812'];
    await chooseFiles(page, 'Choose a file', csv('holdings.csv', ...rows, 'Main,Cash,,,,5000'));
    await expect(shown(page, /^This is a list of holdings/)).toBeVisible();
    await page.getByTestId('question-date').getByRole('button').click();
    await expect(button(page, 'Import 2 transactions')).toBeVisible();
    await button(page, 'Import 2 transactions').click();
    await expect(shown(page, '2 transactions imported')).toBeVisible();
    await page.goto('/app/');
    await expect(page.getByTestId('net-worth')).toHaveText('$39,812.00');
  });

  test('a row whose amount is not quantity × price is asked about', async ({ page, user }) => {
    await signIn(page, user);
    await button(page, 'Import from a file').click();
    const rows = ['Date,Account,Action,Symbol,Quantity,Price,Amount', '2024-01-25,Main,Buy,SPY,10000,97.50,-9750'];
    await chooseFiles(page, 'Choose a file', csv('bills.csv', ...rows));
    await page.getByRole('radio', { name: 'The amount' }).waitFor();
    await page.getByRole('radio', { name: 'The amount' }).click();
    await button(page, 'Import 1 transaction').click();
    await expect.poll(() => user.list('transactions')).toMatchObject([{ quantity: '10000', price: '0.975' }]);
  });
});
