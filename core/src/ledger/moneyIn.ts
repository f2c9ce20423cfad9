import type { Dec } from '../money';
import { isCashMove, type Transaction } from '../records/transaction';

/** What a step brought in from outside. A trade settled from cash only moves money that was already there. */
export function moneyPutInBy({ transaction, amount }: { transaction: Transaction; amount: Dec }): Dec | undefined {
  if (isCashMove(transaction)) return amount;
  if (transaction.type !== 'buy' && transaction.type !== 'sell') return undefined;
  return transaction.settlesCash ? undefined : amount.neg();
}
