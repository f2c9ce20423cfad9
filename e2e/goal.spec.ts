import type { Page } from '@playwright/test';
import { button, expect, signIn, test, utcToday, type ApiUser } from './support';
import { expectNothingBroken, pickMonth } from './support/screens';

const LARGE = { targetAmount: 1_500_000_000, monthlyContribution: 3_000_000, annualReturnPct: 7 };

function inMonths(months: number) {
  const [year, month] = utcToday().split('-').map(Number);
  const date = new Date(Date.UTC(year, month - 1 + months));
  const named = (style) => date.toLocaleDateString('en-US', { month: style, year: 'numeric', timeZone: 'UTC' });
  return { day: date.toISOString().slice(0, 10), long: named('long'), short: named('short') };
}

/** ₩300,000,000 in the bank, and a goal that is 159 months away. */
async function seedSaver(user: ApiUser, goal = {}, date = utcToday()) {
  const bank = await user.addAccount({ name: 'Bank', type: 'bank', currency: 'KRW' });
  await user.addTransaction({ type: 'deposit', accountId: bank.id, quantity: 300_000_000, date });
  await user.call('PUT', '/goal', { ...LARGE, ...goal });
  return bank;
}

async function open(page: Page, user: ApiUser, path: string) {
  await signIn(page, user);
  await page.goto(`/app/${path}`);
}

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

test('acceptance 2: the editor shows 70 months as it is typed, and saving returns to Home', async ({ page, user }) => {
  await signIn(page, user);
  await button(page, 'Set your goal').click();
  await field(page, 'Target amount').fill('1000000');
  await field(page, 'Current assets').fill('100000');
  await field(page, 'Monthly investment').fill('10000');
  await field(page, 'Annual return').fill('7');
  const preview = page.getByTestId('goal-preview');
  await expect(preview).toContainText(`${inMonths(70).long}5 years 10 months to go (70 months)`);
  await field(page, 'Inflation').fill('2');
  await expect(preview).toContainText("(75 months)After inflation, in today's money");
  await field(page, 'Inflation').fill('');
  await button(page, 'Save').click();

  const card = page.getByTestId('goal-card');
  await expect(card).toContainText('(70 months)');
  await expect(card).toContainText('₩100,000 of ₩1,000,000');
  await expect(card).toContainText('current assets that you typed');
  await button(page, 'Use the live value').click();
  await expect(card).toContainText('₩0 of ₩1,000,000');
  await expect.poll(async () => (await user.call('GET', '/goal')).currentAssetsOverride).toBeUndefined();
});

test('acceptance 3: with nothing added and no return it is not reachable, and says what would do', async ({
  page,
  user,
}) => {
  const goal = { targetAmount: 1_000_000, currentAssetsOverride: 100_000, monthlyContribution: 0, annualReturnPct: 0 };
  await user.call('PUT', '/goal', goal);
  await signIn(page, user);
  await page.getByRole('button', { name: /Not reachable with these inputs/ }).click();
  await expect(page.getByTestId('goal-headline')).toContainText('Not reachable with these inputs');
  await expect(page.getByTestId('goal-remedies')).toContainText('Monthly investment₩2,500Annual return8%');
});

test('a reached goal says what it pays, and leads to the next', async ({ page, user }) => {
  await seedSaver(user, { targetAmount: 300_000_000 });
  await open(page, user, 'tools/goal');
  await expect(page.getByTestId('goal-headline')).toContainText(/Reached.*₩1,000,000 a month/);
  await button(page, 'Set a new target').click();
  await expect(field(page, 'Target amount')).toHaveValue('300,000,000');
});

test('the editor refuses figures past their limits, and finds a target from spending', async ({ page, user }) => {
  await open(page, user, 'goal-editor');
  await field(page, 'Target amount').fill('10000000000001');
  await field(page, 'Monthly investment').fill('-1');
  await field(page, 'Annual return').fill('50.1');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/at most 10,000,000,000,000/, /at least 0/, /at most 50/]);
  expect((await user.request('GET', '/goal')).status).toBe(404);

  await button(page, "Don't know your number?").click();
  await field(page, 'Monthly spending').fill('3000000');
  await button(page, 'Use as target').click();
  await expect(field(page, 'Target amount')).toHaveValue('900,000,000');
  await expect(page.getByText('900 million')).toBeVisible();
});

test('a deposit moves the date', async ({ page, user }) => {
  const bank = await seedSaver(user);
  await signIn(page, user);
  await expect(page.getByTestId('goal-card')).toContainText('(159 months)');
  await page.goto(`/app/transaction-editor?type=deposit&accountId=${bank.id}`);
  await field(page, 'Amount').fill('100000000');
  await button(page, 'Save').click();
  await expect(page.getByTestId('goal-card')).toContainText('(139 months)');
});

test('another base currency keeps the date, and saving untouched keeps the goal', async ({ page, user }) => {
  await seedSaver(user);
  await user.typePrice('USD/KRW', 1400);
  const { updatedAt, revision, ...before } = await user.call('GET', '/goal');
  await open(page, user, 'settings');
  await page.getByRole('button', { name: /Base currency/ }).click();
  await page.getByRole('radio', { name: /US dollar/ }).click();
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  const card = page.getByTestId('goal-card');
  await expect(card).toContainText('$214,285.71 of $1,071,428.57');
  await expect(card).toContainText(`${inMonths(159).long}13 years 3 months to go`);

  await card.getByRole('button').click();
  await button(page, 'Edit goal').click();
  await expect(field(page, 'Target amount')).toHaveValue('1,071,428.57');
  await expect(field(page, 'Current assets')).toHaveValue('214,285.71');
  await button(page, 'Save').click();
  await expect.poll(async () => (await user.call('GET', '/goal')).revision).toBeGreaterThan(revision);
  const { updatedAt: savedAt, revision: savedRevision, ...after } = await user.call('GET', '/goal');
  expect(after).toEqual(before);
  expect(savedAt > updatedAt && savedRevision > revision).toBe(true);
});

test('without a rate, the goal stays in its own currency and says what is left out', async ({ page, user }) => {
  const bank = await seedSaver(user);
  await user.addTransaction({ type: 'deposit', accountId: bank.id, quantity: 1100, currency: 'USD' });
  await user.call('PUT', '/profile', { displayName: 'Saver', baseCurrency: 'USD' });
  await open(page, user, 'tools/goal');
  await expect(page.getByTestId('goal-headline')).toContainText('₩300,000,000 of ₩1,500,000,000');
  await expect(page.getByText('Your goal is shown in KRW')).toBeVisible();
  await expect(page.getByText('$1,100.00 not included')).toBeVisible();
});

test('sliders move the date and the chart at once, and save only on Apply', async ({ page, user }) => {
  await seedSaver(user);
  await open(page, user, 'tools/goal');
  const whatIf = page.getByTestId('goal-what-if');
  const headline = page.getByTestId('goal-headline');
  const monthly = page.getByRole('slider', { name: 'Monthly investment' });
  for (const [pct, months] of [
    [5, 190],
    [9, 138],
  ]) {
    await page.getByRole('slider', { name: 'Annual return' }).fill(String(pct));
    await expect(whatIf).toContainText(inMonths(months).long);
  }
  await button(page, 'Reset').click();
  await monthly.fill('3500000');
  await expect(whatIf).toContainText('10 months sooner');
  await expect(whatIf.getByRole('img').first()).toHaveAccessibleName(new RegExp(`Trying:[^.]*${inMonths(149).long}`));
  await expect(headline).toContainText('(159 months)');
  expect((await user.call('GET', '/goal')).monthlyContribution).toBe('3000000');

  await button(page, 'Apply').click();
  await expect(headline).toContainText('(149 months)');
  await button(page, 'Undo').click();
  await expect(headline).toContainText('(159 months)');

  await pickMonth(page, 'Or pick a date to reach it by', inMonths(24).day);
  await expect(whatIf).toContainText(`₩45,128,977 a month gets you there by ${inMonths(24).long}.`);
  await button(page, 'Apply').click();
  await expect(headline).toContainText('(24 months)');
  await expect.poll(async () => (await user.call('GET', '/goal')).monthlyContribution).toBe('45128977');
});

test('offline, the timeline works and an applied change waits for the connection', async ({ page, context, user }) => {
  await seedSaver(user);
  await signIn(page, user);
  await expect(page.getByTestId('goal-card')).toContainText('(159 months)');
  await context.setOffline(true);
  await page.getByTestId('goal-card').getByRole('button').click();
  await page.getByRole('slider', { name: 'Annual return' }).fill('9');
  await button(page, 'Apply').click();
  await expect(page.getByTestId('goal-headline')).toContainText('(138 months)');
  await context.setOffline(false);
  await expect.poll(async () => (await user.call('GET', '/goal')).annualReturnPct).toBe('9');
});

test('milestones, the coast point, practice and the simulation', async ({ page, user }) => {
  const bank = await seedSaver(user, { currentAssetsOverride: 300_000_000 }, inMonths(-4).day);
  for (const ago of [1, 2, 3]) {
    await user.addTransaction({ type: 'deposit', accountId: bank.id, quantity: 3_500_000, date: inMonths(-ago).day });
  }
  await open(page, user, 'tools/goal');
  await expect(page.getByTestId('goal-milestones')).toContainText(`100%₩1.5B${inMonths(159).short}`);
  const year = inMonths(12 * 40).day.slice(0, 4);
  await page.getByRole('button', { name: /^Coast until/ }).click();
  await page.getByRole('radio', { name: year }).click();
  await expect.poll(async () => (await user.call('GET', '/goal')).coastYear).toBe(Number(year));
  await page.reload();
  await expect(page.getByTestId('goal-coast')).toContainText(new RegExp(`stop investing today.*${year}`));

  const practice = page.getByTestId('goal-practice');
  await expect(practice).toContainText(/last 3 months.*Really added.*₩3,500,000/);
  await expect(practice).toContainText(`${inMonths(149).short}10 months sooner`);

  const outcomes = ['earlier', 'middle', 'later'].map((name) => page.getByTestId(`goal-${name}`));
  await expect(outcomes[0]).toContainText(inMonths(98).short);
  await page.getByRole('slider', { name: 'Volatility' }).fill('0');
  for (const outcome of outcomes) await expect(outcome).toContainText(inMonths(159).short);
});

test.describe('in dollars', () => {
  test.use({ baseCurrency: 'USD' });

  test('the forecast leads to the editor, marks the goal year, and saves nothing', async ({ page, user }) => {
    await open(page, user, 'tools/forecast');
    await button(page, 'Set your goal').click();
    await expect(field(page, 'Target amount')).toBeVisible();
    const goal = { targetAmount: 1e6, currentAssetsOverride: 1e5, monthlyContribution: 1e4, annualReturnPct: 7 };
    await user.call('PUT', '/goal', goal);
    await page.goto('/app/tools/forecast');
    const rows = page.getByRole('row');
    await expect(rows).toHaveCount(42);
    await expect(rows.nth(2)).toContainText('$120,000.00+$10,802.97$100,000.00$230,802.97');
    await expect(rows.filter({ hasText: 'Goal' })).toContainText('6 · Goal');

    await field(page, 'Annual return').fill('0');
    await expect(rows.filter({ hasText: 'Goal' })).toContainText('8 · Goal');
    await field(page, 'Monthly investment').fill('1500');
    await expect(page.getByText(`year 50, in ${inMonths(600).long}, after the 40 years`)).toBeVisible();
    await field(page, 'Annual return').fill('51');
    await expect(page.getByRole('alert')).toContainText('at most 50');
    expect(await user.call('GET', '/goal')).toMatchObject({ annualReturnPct: '7', monthlyContribution: '10000' });
  });

  test('with every field at its limits nothing shows NaN or leaves its card', async ({ page, user }) => {
    test.slow();
    await signIn(page, user);
    const MOST = 1e13;
    const corners = [
      [MOST, 0, 0.01, 50, -20],
      [MOST, -MOST, MOST, 50, -20],
      [MOST, -MOST, 0, 50, -20],
      [MOST, MOST - 1, 0, -20, 50],
      [MOST, 0, MOST / 1200, 0, 0],
      [1, MOST, MOST, 50, -20],
      [1, 0, 0, -20, 50],
    ];
    for (const [targetAmount, currentAssetsOverride, monthly, annualReturnPct, inflationPct] of corners) {
      const monthlyContribution = Math.ceil(monthly * 100) / 100;
      const goal = { targetAmount, currentAssetsOverride, monthlyContribution, annualReturnPct, inflationPct };
      await user.call('PUT', '/goal', goal);
      const held = Math.abs(currentAssetsOverride).toLocaleString('en-US');
      await page.goto('/app/home');
      await expect(page.getByTestId('goal-card')).toContainText(
        `$${held}.00 of $${targetAmount.toLocaleString('en-US')}.00`,
      );
      await expectNothingBroken(page);
      await page.goto('/app/tools/goal');
      await page.getByTestId('goal-headline').getByRole('img').first().waitFor();
      await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
      await expectNothingBroken(page);
      await page.goto('/app/tools/forecast');
      await expect(page.getByRole('row')).toHaveCount(42);
      await expectNothingBroken(page);
      await page.goto('/app/goal-editor');
      await page.getByTestId('goal-preview').waitFor();
      await expectNothingBroken(page);
    }
  });
});
