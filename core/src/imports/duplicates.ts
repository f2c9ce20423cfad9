import { groupBy } from '../collections';
import { inLedgerOrder, isSetBalance, isSplit, type Transaction } from '../records/transaction';
import type { Candidate } from './rowReader';

function matchKey(transaction: Transaction): string {
  if (isSplit(transaction)) return `${transaction.date} ${transaction.ratio} ${transaction.symbol}`;
  const { accountId, date, type, symbol, currency, quantity, price, fee } = transaction;
  return `${date} ${isSetBalance(transaction) ? `balance ${type}` : type} ${quantity} ${price} ${fee} ${currency} ${symbol ?? ''}@${accountId}`;
}

/**
 * Parts a file's rows, oldest first, into those already stored and the surplus. Each stored transaction answers for
 * one row, so two identical trades in a file both count. A split is one fact, however many accounts report it.
 */
export function withoutStored(candidates: readonly Candidate[], stored: readonly Transaction[]) {
  const unmatched = groupBy(stored, matchKey);
  for (const twins of unmatched.values()) twins.sort((a, b) => inLedgerOrder(b, a));
  const splitsSeen = new Set<string>();
  const fresh: Candidate[] = [];
  const duplicates: Candidate[] = [];
  let sinceLastMatch = 0;

  for (const candidate of candidates) {
    const key = matchKey(candidate.transaction);
    const twin = unmatched.get(key)?.pop();
    (twin || splitsSeen.has(key) ? duplicates : fresh).push(candidate);
    if (isSplit(candidate.transaction)) splitsSeen.add(key);
    else if (twin) {
      placeBefore(twin, fresh, sinceLastMatch);
      sinceLastMatch = fresh.length;
    }
  }
  return { fresh, duplicates };
}

/** A row that was left out last time goes back to its place in the day, before the stored row that follows it. */
function placeBefore(twin: Transaction, fresh: Candidate[], from: number) {
  for (let index = fresh.length - 1; index >= from && fresh[index]!.transaction.date === twin.date; index--) {
    const createdAt = new Date(Date.parse(twin.createdAt) - (fresh.length - index)).toISOString();
    fresh[index] = { ...fresh[index]!, transaction: { ...fresh[index]!.transaction, createdAt } };
  }
}
