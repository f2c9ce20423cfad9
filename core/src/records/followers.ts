import { netAmountOf } from '../ledger/position';
import { decimalText, ZERO, type Dec } from '../money';
import type { RecordSet } from './recordSet';
import { inLedgerOrder, isCashMove, isTrade, type CashMove, type Trade, type Transaction } from './transaction';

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

export const setsBalance = (row: Transaction | null | undefined): row is CashMove =>
  !!row && isCashMove(row) && row.setsBalance === true;

export const cashMoveOf = (change: Dec) =>
  ({ type: change.lt(0) ? 'withdraw' : 'deposit', quantity: decimalText(change.abs()) }) as const;

function nextSetBalance(transactions: Transactions, after: CashMove): CashMove | undefined {
  const isAlike = (row: CashMove) => row.accountId === after.accountId && row.currency === after.currency;
  return [...transactions.values()]
    .filter(setsBalance)
    .filter((row) => row.id !== after.id && isAlike(row) && inLedgerOrder(after, row) < 0)
    .sort(inLedgerOrder)[0];
}

/** When a set balance is added, edited or deleted, the next one takes up the difference, and so still holds. */
export function balancesThatFollow(transactions: Transactions, id: string, edited: Transaction | null): CashMove[] {
  const shifts = new Map<CashMove, Dec>();
  const shift = (row: Transaction | null | undefined, sign: 1 | -1) => {
    const next = setsBalance(row) && nextSetBalance(transactions, row);
    if (next)
      shifts.set(
        next,
        netAmountOf(row)
          .times(sign)
          .plus(shifts.get(next) ?? ZERO),
      );
  };
  shift(transactions.get(id), 1);
  shift(edited, -1);
  return [...shifts]
    .filter(([, amount]) => !amount.isZero())
    .map(([row, amount]) => ({ ...row, ...cashMoveOf(netAmountOf(row).plus(amount)), fee: '0' }));
}
