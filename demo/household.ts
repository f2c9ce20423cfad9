import { addDays, addMonths, daysIn, firstDayOf, monthOf, monthsIn, weekdayOf, type Day } from '@fire/core';
import type { ApiUser } from '../e2e/support/user';
import { closesCsv, marketOf, putAll, snapshotsOn, transactionsCsv } from './furnish';
import { madeUpPrices, seededRandom } from './madeUpPrices';

const ACCOUNTS = [
  { name: 'US brokerage', type: 'brokerage', currency: 'USD' },
  { name: 'Korea brokerage', type: 'brokerage', currency: 'KRW' },
  { name: 'Crypto exchange', type: 'crypto_exchange', currency: 'USD' },
  { name: 'Bank', type: 'bank', currency: 'KRW' },
];

// prettier-ignore
const SECURITIES = [
  { symbol: 'DEMO-WORLD', name: 'Made-up world ETF', assetClass: 'etf', account: 0, start: 80, yearlyGrowth: 0.1, volatility: 0.15, monthly: 1100, yieldPct: 1.6 },
  { symbol: 'DEMO-INCOME', name: 'Made-up dividend ETF', assetClass: 'etf', account: 0, start: 24, yearlyGrowth: 0.06, volatility: 0.12, monthly: 400, yieldPct: 3.6 },
  { symbol: 'DEMO-CHIPS', name: 'Made-up chip maker', assetClass: 'overseas_stock', account: 0, start: 45, yearlyGrowth: 0.18, volatility: 0.35, monthly: 200, yieldPct: 0 },
  { symbol: 'DEMO-SEOUL', name: 'Made-up Korean stock', assetClass: 'domestic_stock', account: 1, start: 58_000, yearlyGrowth: 0.04, volatility: 0.22, monthly: 600_000, yieldPct: 2.4 },
  { symbol: 'DEMO-COIN', name: 'Made-up coin', assetClass: 'crypto', account: 2, start: 18_000, yearlyGrowth: 0.2, volatility: 0.5, monthly: 100, yieldPct: 0 },
].map((security) => ({ ...security, currency: ACCOUNTS[security.account].currency }));

const RATE = { symbol: 'USD/KRW', currency: 'KRW', start: 1220, yearlyGrowth: 0.025, volatility: 0.06 };

const MONTHLY_ENTRIES = [
  ['income', 'salary', 1, 6_200_000, 'Pay'],
  ['expense', 'housing', 1, 950_000, 'Rent'],
  ['expense', 'food', 2, 148_000, 'Groceries'],
  ['expense', 'transport', 3, 96_000, 'Transit card'],
  ['expense', 'leisure', 4, 72_000, 'Cinema and dinner'],
  ['expense', 'utilities', 5, 185_000, 'Gas, power and water'],
  ['expense', 'food', 12, 210_000, 'Groceries'],
  ['expense', 'shopping', 17, 240_000, 'Clothes'],
  ['expense', 'food', 22, 165_000, 'Groceries'],
] as const;

/** Five years of monthly investing at made-up prices, two years of snapshots, a goal and a budget. In won. */
export async function furnishHousehold(user: ApiUser, today: Day) {
  const random = seededRandom(11);
  const firstDay = firstDayOf(monthOf(addMonths(today, -60)));
  const days = daysIn({ from: firstDay, to: today });
  const tradingDays = days.filter((day) => day === firstDay || day === today || weekdayOf(day) % 6 !== 0);
  const series = [...SECURITIES, RATE].map((walk) => madeUpPrices(walk, tradingDays, random));
  const { prices } = marketOf(series.flat());
  const months = monthsIn(monthOf(firstDay), monthOf(addMonths(today, 6)));

  const transactions = [];
  const dividends = [];
  for (const { symbol, currency, assetClass, account, monthly, yieldPct } of SECURITIES) {
    const trade = { accountId: ACCOUNTS[account].name, symbol, assetClass, currency };
    const [sharePlaces, moneyPlaces] = currency === 'KRW' ? [0, 0] : [4, 2];
    let held = 0;
    months.forEach((month, index) => {
      const date = firstDayOf(month);
      const price = Number(prices.quoteOn(symbol, currency, date).price);
      const sells = index % 20 === 15 - account;
      const quantity = (sells ? held / 12 : monthly / price).toFixed(sharePlaces);
      held += sells ? -quantity : +quantity;
      const fee = (monthly / 1000).toFixed(moneyPlaces);
      transactions.push({ ...trade, type: sells ? 'sell' : 'buy', date, quantity, price, fee, settlesCash: sells });
      if (yieldPct === 0 || index % 3 !== 0) return;
      const amountPerShare = ((price * yieldPct) / 400).toFixed(moneyPlaces);
      const exDate = addDays(date, 9 + symbol.length);
      const payDate = addDays(exDate, 6);
      dividends.push({ symbol, currency, exDate, payDate, amountPerShare });
      const tax = (held * +amountPerShare * 0.15).toFixed(moneyPlaces);
      const shares = held.toFixed(sharePlaces);
      transactions.push({
        ...trade,
        type: 'dividend',
        date: payDate,
        quantity: shares,
        price: amountPerShare,
        fee: tax,
      });
    });
  }
  for (const month of months) {
    transactions.push({ accountId: 'Bank', type: 'deposit', date: `${month}-25`, quantity: 400_000, currency: 'KRW' });
  }

  await putAll(
    user,
    'accounts',
    ACCOUNTS.map((account, sortOrder) => ({ ...account, id: `demo-${sortOrder}`, sortOrder })),
  );
  await putAll(user, 'own-instruments', SECURITIES);
  await putAll(user, 'typed-dividends', dividends);
  for (const quotes of series) await user.importMarket(closesCsv(quotes), { currency: quotes[0].currency });
  await user.importTransactions(transactionsCsv(transactions.filter(({ date }) => date <= today)));

  const stored = await user.list('transactions');
  const openedOn = days.slice(-731, -1).filter((day) => day === addDays(today, -1) || random() > 0.06);
  await putAll(user, 'snapshots', snapshotsOn(openedOn, stored, series.flat(), 'KRW'));

  const goal = { targetAmount: 1_200_000_000, monthlyContribution: 3_500_000, annualReturnPct: 7, inflationPct: 2 };
  await user.call('PUT', '/goal', goal);

  const entries = monthsIn(monthOf(addMonths(today, -7)), monthOf(today)).flatMap((month) =>
    MONTHLY_ENTRIES.map(([type, category, day, usual, memo]) => ({
      type,
      memo,
      categoryId: `default-${category}`,
      date: addDays(firstDayOf(month), day - 1),
      amount: day === 1 ? usual : Math.round((usual * (0.6 + random() * 0.8)) / 100) * 100,
    })),
  );
  await putAll(
    user,
    'budget-entries',
    entries.filter(({ date }) => date <= today),
  );
}
