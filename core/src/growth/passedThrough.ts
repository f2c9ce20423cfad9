import { countThrough } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { floatOf } from '../money';
import { inLedgerOrder, isCashMove, type Transaction } from '../records/transaction';
import type { GrowthPoint } from './point';
import type { SymbolMove } from './symbolMove';

/** The most money that was put in after `from` and taken out again by `to`, in the base currency. */
export function passedThrough(
  ledger: Ledger,
  moves: readonly SymbolMove[],
  from: GrowthPoint,
  to: GrowthPoint,
): number {
  const flows: { transaction: Transaction; putIn: number }[] = [];
  const add = (transaction: Transaction, currency: string, amount: number) => {
    const rate = to.rateOf(currency);
    if (rate) flows.push({ transaction, putIn: amount * floatOf(rate) });
  };
  for (const { transaction, amount } of moves.flatMap(({ steps }) => steps)) {
    const isTrading = transaction.type === 'buy' || transaction.type === 'sell';
    if (isTrading && !transaction.settlesCash) add(transaction, transaction.currency, -floatOf(amount));
  }
  for (const { steps, currency } of ledger.cash) {
    for (const { transaction, amount } of steps.slice(countThrough(steps, from.date), countThrough(steps, to.date))) {
      if (isCashMove(transaction)) add(transaction, currency, floatOf(amount));
    }
  }
  let [net, peak] = [0, 0];
  for (const { putIn } of flows.sort((a, b) => inLedgerOrder(a.transaction, b.transaction))) {
    net += putIn;
    peak = Math.max(peak, net);
  }
  return peak - Math.max(net, 0);
}
