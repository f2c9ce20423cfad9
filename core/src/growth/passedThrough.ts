import { countThrough } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { moneyPutInBy } from '../ledger/moneyIn';
import { floatOf } from '../money';
import { inLedgerOrder, type Transaction } from '../records/transaction';
import type { GrowthPoint } from './point';
import type { SymbolMove } from './symbolMove';

/** The most money that was put in after `from` and taken out again by `to`, in the base currency. */
export function passedThrough(
  ledger: Ledger,
  moves: readonly SymbolMove[],
  from: GrowthPoint,
  to: GrowthPoint,
): number {
  const cash = ledger.cash.map(({ currency, steps }) => ({
    currency,
    steps: steps.slice(countThrough(steps, from.date), countThrough(steps, to.date)),
  }));
  const flows: { transaction: Transaction; putIn: number }[] = [];
  for (const { currency, steps } of [...moves, ...cash]) {
    for (const step of steps) {
      const amount = moneyPutInBy(step);
      const rate = amount && to.rateOf(currency);
      if (rate) flows.push({ transaction: step.transaction, putIn: floatOf(amount) * floatOf(rate) });
    }
  }
  let [net, peak] = [0, 0];
  for (const { putIn } of flows.sort((a, b) => inLedgerOrder(a.transaction, b.transaction))) {
    net += putIn;
    peak = Math.max(peak, net);
  }
  return peak - Math.max(net, 0);
}
