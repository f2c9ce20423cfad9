import { buildLedger, PriceBook, RateBook, ratePairOf, valuationOf, valuePortfolio } from '@fire/core';
import type { Day, Quote, Transaction } from '@fire/core';
import Papa from 'papaparse';
import type { ApiUser } from '../e2e/support/user';

/** Each account's id stands for its name. */
export function transactionsCsv(transactions: Partial<Transaction>[]): string {
  const columns = 'date account type symbol assetClass quantity price fee currency settlesCash'.split(' ');
  return Papa.unparse(
    transactions.map((row) => ({ ...row, account: row.accountId })),
    { columns },
  );
}

export function closesCsv(quotes: Quote[]): string {
  return ['date,symbol,close', ...quotes.map(({ date, symbol, price }) => `${date},${symbol},${price}`)].join('\n');
}

export function marketOf(quotes: Quote[]) {
  return { prices: new PriceBook(quotes), rates: new RateBook(quotes.filter(({ symbol }) => ratePairOf(symbol))) };
}

/** The snapshots that the app would have written, had it been opened on each of `days`. */
export function snapshotsOn(days: Day[], transactions: Transaction[], quotes: Quote[], baseCurrency: string) {
  const [ledger, market] = [buildLedger(transactions), marketOf(quotes)];
  return days.map((day) => ({
    ...valuationOf(valuePortfolio(ledger, market, baseCurrency, day), ledger, market.rates, day)!,
    valuedAt: `${day}T00:00:00.000Z`,
  }));
}

export async function putAll(user: ApiUser, kind: string, records: object[]) {
  for (const record of records) await user.put(kind, record);
}
