import { compareText } from '../collections';
import type { AssetClass } from '../market/symbols';
import { fieldProblem, type Problem } from '../problems';
import { nameKey, type Account, type AccountType } from '../records/account';
import type { RecordSet } from '../records/recordSet';
import { isSplit, isTrade, type Transaction } from '../records/transaction';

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

interface Hints {
  accountId?: string;
  symbol?: string;
  assetClass?: AssetClass;
  currency?: string;
}

/** The kind of account in which such things are kept. */
function usualHomeOf(assetClass: AssetClass): AccountType {
  const homes: Partial<Record<AssetClass, AccountType>> = { cash: 'bank', crypto: 'crypto_exchange', private: 'other' };
  return homes[assetClass] ?? 'brokerage';
}

/**
 * Where a new transaction belongs: the account asked for, else the one last used for the symbol or for its like, else
 * one of the kind that keeps such things, else the one last used at all.
 */
export function likelyAccount(records: RecordSet, hints: Hints = {}): Account | undefined {
  const { accountId, symbol, assetClass, currency } = hints;
  const usable = (id = '') => (records.accounts.get(id)?.archived === false ? records.accounts.get(id) : undefined);
  const lastUsed = (counts: (row: Transaction) => boolean) =>
    usable(lastEntered(records, (row) => counts(row) && !!usable(row.accountId))?.accountId);
  const home = assetClass && usualHomeOf(assetClass);
  const isAlike = (row: Transaction) =>
    !isSplit(row) && usualHomeOf(row.assetClass) === home && (!currency || row.currency === currency);
  const active = activeAccounts(records.accounts);
  const ofType = (wanted?: AccountType) => {
    const accounts = active.filter(({ type }) => type === wanted);
    return accounts.find((account) => account.currency === currency) ?? accounts[0];
  };
  return (
    usable(accountId) ??
    lastUsed((row) => !!symbol && row.symbol === symbol) ??
    lastUsed(isAlike) ??
    ofType(home) ??
    (assetClass === 'private' ? ofType('bank') : undefined) ??
    (assetClass === 'crypto' ? ofType('brokerage') : undefined) ??
    lastUsed(() => true) ??
    active[0]
  );
}

/** How the account's cash switch was last left. Opening positions never show it, so they say nothing. */
export function lastSettledCash(records: RecordSet, accountId: string): boolean {
  const last = lastEntered(records, (row) => row.accountId === accountId && isTrade(row) && !row.opening);
  return last !== undefined && isTrade(last) && last.settlesCash === true;
}
