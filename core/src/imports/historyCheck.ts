import { historyFaults, type HistoryFault } from '../ledger/guard';
import { parseRatio } from '../ledger/splits';
import { problem, type Problem } from '../problems';
import { inLedgerOrder, isSplit, type Transaction } from '../records/transaction';

/** Whether `added` takes shares away from the holding before its stored sell. */
function starves(added: Transaction, sell: Transaction): boolean {
  if (inLedgerOrder(added, sell) > 0) return false;
  if (!isSplit(added)) return added.type === 'sell' && added.accountId === sell.accountId;
  const { newShares, oldShares } = parseRatio(added.ratio)!;
  return newShares.lt(oldShares);
}

const explained = ({ problem: { code, params } }: HistoryFault) =>
  problem(code === 'notEnoughShares' ? 'soldBeforeBought' : code, params);

/** The rows of one symbol that cannot join its stored history, each with its cause. The rest can. */
export function refusedByHistory(stored: readonly Transaction[], added: readonly Transaction[]) {
  const refused = new Map<Transaction, Problem>();
  const isAdded = new Set(added);
  for (;;) {
    const remaining = added.filter((transaction) => !refused.has(transaction));
    const faults = historyFaults(stored, remaining);
    const starved = faults.find(({ transaction }) => !isAdded.has(transaction));
    const ownFaults = faults.filter(({ transaction }) => isAdded.has(transaction));
    if (!starved)
      return new Map([...refused, ...ownFaults.map((fault) => [fault.transaction, explained(fault)] as const)]);

    const takers = remaining.filter((transaction) => starves(transaction, starved.transaction));
    // Without a taker, it is a split's rounding or a changed asset class that leaves the sell short.
    for (const transaction of takers.length > 0 ? takers : remaining) refused.set(transaction, explained(starved));
    if (remaining.length === 0) return refused;
  }
}
