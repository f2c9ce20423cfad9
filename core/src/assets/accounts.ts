import { compareText } from '../collections';
import { fieldProblem, type Problem } from '../problems';
import { nameKey, type Account } from '../records/account';
import type { RecordSet } from '../records/recordSet';
import { isCashMove, isTrade, type Trade, type Transaction } from '../records/transaction';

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

interface Hints extends Partial<Pick<Trade, 'accountId' | 'symbol' | 'assetClass' | 'currency'>> {
  movesCashOnly?: boolean;
}

/**
 * Where a new transaction belongs: the account asked for, else the one last used for the symbol, for its like (a coin
 * or not, in its currency, or a cash move), or at all.
 */
export function likelyAccount(records: RecordSet, hints: Hints = {}): Account | undefined {
  const { accountId, symbol, assetClass, currency, movesCashOnly } = hints;
  const usable = (id = '') => (records.accounts.get(id)?.archived === false ? records.accounts.get(id) : undefined);
  const lastUsed = (counts: (row: Transaction) => boolean) =>
    usable(lastEntered(records, (row) => counts(row) && !!usable(row.accountId))?.accountId);
  const isAlike = (row: Transaction) =>
    movesCashOnly
      ? isCashMove(row)
      : isTrade(row) && row.currency === currency && (row.assetClass === 'crypto') === (assetClass === 'crypto');
  return (
    usable(accountId) ??
    lastUsed((row) => !!symbol && row.symbol === symbol) ??
    lastUsed(isAlike) ??
    lastUsed(() => true) ??
    activeAccounts(records.accounts)[0]
  );
}

/** How the account's cash switch was last left. Opening positions never show it, so they say nothing. */
export function lastSettledCash(records: RecordSet, accountId: string): boolean {
  const last = lastEntered(records, (row) => row.accountId === accountId && isTrade(row) && !row.opening);
  return last !== undefined && isTrade(last) && last.settlesCash === true;
}
