import { compareText } from '../collections';
import { fieldProblem, type Problem } from '../problems';
import { nameKey, type Account } from '../records/account';
import type { RecordSet } from '../records/recordSet';
import { isTrade, type Transaction } from '../records/transaction';

/** In the user's own order. */
export function accountsInOrder(accounts: ReadonlyMap<string, Account>): Account[] {
  return [...accounts.values()].sort(
    (a, b) => a.sortOrder - b.sortOrder || compareText(nameKey(a.name), nameKey(b.name)) || compareText(a.id, b.id),
  );
}

export function activeAccounts(accounts: ReadonlyMap<string, Account>): Account[] {
  return accountsInOrder(accounts).filter(({ archived }) => !archived);
}

export function nextSortOrder(accounts: ReadonlyMap<string, Account>): number {
  return (accountsInOrder(accounts).at(-1)?.sortOrder ?? -1) + 1;
}

/** The accounts whose `sortOrder` changes when one moves a place up (-1) or down (1). */
export function movedAccounts(ordered: readonly Account[], id: string, places: -1 | 1): Account[] {
  const from = ordered.findIndex((account) => account.id === id);
  const [moved, passed] = [ordered[from], ordered[from + places]];
  if (!moved || !passed) return [];
  return ordered
    .map((account) => (account === moved ? passed : account === passed ? moved : account))
    .flatMap((account, sortOrder) => (account.sortOrder === sortOrder ? [] : [{ ...account, sortOrder }]));
}

/** Checked by the editor alone: two offline devices may each make a "Bank", and neither should lose its trades. */
export function accountNameRefusal(
  accounts: ReadonlyMap<string, Account>,
  { id, name }: Pick<Account, 'id' | 'name'>,
): Problem | undefined {
  const isSameName = (account?: Account) => account !== undefined && nameKey(account.name) === nameKey(name);
  const isTaken = !isSameName(accounts.get(id)) && [...accounts.values()].some(isSameName);
  return isTaken ? fieldProblem('name', 'accountNameTaken') : undefined;
}

function lastEntered(records: RecordSet, counts: (transaction: Transaction) => boolean): Transaction | undefined {
  let last: Transaction | undefined;
  for (const transaction of records.transactions.values()) {
    if ((!last || transaction.createdAt > last.createdAt) && counts(transaction)) last = transaction;
  }
  return last;
}

/** Where a new transaction belongs: the account asked for, else the last used for the symbol, else the last used. */
export function likelyAccount(
  records: RecordSet,
  asked: { accountId?: string; symbol?: string } = {},
): Account | undefined {
  const { accountId = '', symbol } = asked;
  if (records.accounts.get(accountId)?.archived === false) return records.accounts.get(accountId);
  const accountOf = (transaction?: Transaction) => records.accounts.get(transaction?.accountId ?? '');
  const isUsable = (transaction: Transaction) => accountOf(transaction)?.archived === false;
  const ofSymbol = symbol ? lastEntered(records, (row) => row.symbol === symbol && isUsable(row)) : undefined;
  return accountOf(ofSymbol ?? lastEntered(records, isUsable)) ?? activeAccounts(records.accounts)[0];
}

/** How the account's cash switch was last left. Opening positions never show it, so they say nothing. */
export function lastSettledCash(records: RecordSet, accountId: string): boolean {
  const last = lastEntered(records, (row) => row.accountId === accountId && isTrade(row) && !row.opening);
  return last !== undefined && isTrade(last) && last.settlesCash === true;
}
