import { isDay, type Day } from '../dates';
import { nameKey } from '../records/account';
import { inLedgerOrder, type Transaction, type TransactionType } from '../records/transaction';

export interface TransactionFilter {
  accountId?: string;
  symbol?: string;
  type?: TransactionType;
  from?: Day;
  to?: Day;
  /** Looked for in the symbol, its name and the note. */
  text?: string;
}

const sortedLists = new WeakMap<ReadonlyMap<string, Transaction>, Transaction[]>();

export function newestFirst(transactions: ReadonlyMap<string, Transaction>): readonly Transaction[] {
  if (!sortedLists.has(transactions)) {
    sortedLists.set(transactions, [...transactions.values()].sort(inLedgerOrder).reverse());
  }
  return sortedLists.get(transactions)!;
}

export type FilterDates = Pick<TransactionFilter, 'from' | 'to'>;

/** Leaves out a date that is still being typed: one that is no day yet, or a last day before the first. */
export function settledDates(dates: FilterDates): FilterDates {
  const [from, to] = [dates.from, dates.to].map((day) => (day && isDay(day) ? day : undefined));
  return { from, to: from && to && to < from ? undefined : to };
}

/** Keeps the order. A split has no account, so it is listed under each account that has traded its symbol. */
export function filterTransactions(
  transactions: readonly Transaction[],
  { accountId, symbol, type, from, to, text = '' }: TransactionFilter,
  nameOf: (symbol: string) => string = () => '',
): Transaction[] {
  const accountSymbols = new Set(accountId ? transactions.map((row) => row.accountId === accountId && row.symbol) : []);
  const { from: first, to: last } = settledDates({ from, to });
  const wanted = nameKey(text);
  const mentions = (words?: string) => words !== undefined && nameKey(words).includes(wanted);
  const symbols = wanted ? [...new Set(transactions.map((row) => row.symbol))] : [];
  const mentioned = new Set(symbols.filter((each) => each && (mentions(each) || mentions(nameOf(each)))));
  return transactions.filter(
    (row) =>
      (!accountId || (row.accountId ? row.accountId === accountId : accountSymbols.has(row.symbol))) &&
      (!symbol || row.symbol === symbol) &&
      (!type || row.type === type) &&
      (!first || row.date >= first) &&
      (!last || row.date <= last) &&
      (!wanted || mentioned.has(row.symbol) || mentions(row.note)),
  );
}
