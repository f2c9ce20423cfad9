import { buildLedger, pointOfSnapshot, RateBook, stepBetween, valuationOf, valuePortfolio } from '../../src';
import type { Quote, Transaction } from '../../src';
import { marketOf } from '../support';

export const NO_RATES = new RateBook();

/** The snapshot that the app would write on `day`, knowing these transactions and quotes. */
export function snapshotOn(day: string, transactions: Transaction[], quotes: Quote[] = [], base = 'USD') {
  const ledger = buildLedger(transactions.filter(({ date }) => date <= day));
  const market = marketOf(quotes);
  return valuationOf(valuePortfolio(ledger, market, base, day), ledger, market.rates, day)!;
}

export const pointOn = (day: string, transactions: Transaction[], quotes: Quote[] = [], base = 'USD') =>
  pointOfSnapshot(snapshotOn(day, transactions, quotes, base), base, NO_RATES)!;

export const [MON, TUE, WED, THU] = ['2025-03-03', '2025-03-04', '2025-03-05', '2025-03-06'];

/** Monday to Wednesday. `knownOnMonday` is the ledger as it stood when Monday's snapshot was written. */
export function stepOf(transactions: Transaction[], quotes: Quote[], base = 'USD', knownOnMonday = transactions) {
  const from = pointOn(MON, knownOnMonday, quotes, base);
  return stepBetween(buildLedger(transactions), from, pointOn(WED, transactions, quotes, base));
}

export const figures = (parts: object) =>
  Object.fromEntries(Object.entries(parts).map(([name, amount]) => [name, Number(amount.toFixed()) + 0]));
