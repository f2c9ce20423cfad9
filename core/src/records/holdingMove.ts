import type { RecordSet } from './recordSet';
import { inLedgerOrder, isTrade, type Trade, type Transaction } from './transaction';

type Transactions = RecordSet['transactions'];

/** In the order of replay. */
export function tradesOfHolding(transactions: Transactions, symbol: string, accountId: string): Trade[] {
  return [...transactions.values()]
    .filter((row): row is Trade => isTrade(row) && row.symbol === symbol && row.accountId === accountId)
    .sort(inLedgerOrder);
}

/** The other trades of a holding, as they are once they have followed one of them to its new account. */
export function tradesThatFollow(transactions: Transactions, edited: Transaction): Trade[] {
  const existing = transactions.get(edited.id);
  if (!existing || !isTrade(existing) || !isTrade(edited) || existing.accountId === edited.accountId) return [];
  return tradesOfHolding(transactions, existing.symbol, existing.accountId)
    .filter(({ id }) => id !== edited.id)
    .map((trade) => ({ ...trade, accountId: edited.accountId }));
}
