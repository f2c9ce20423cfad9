import { decimalText } from '../money';
import { fieldProblem, type Problem } from '../problems';
import { inLedgerOrder, isSplit, isTrade, type Transaction } from '../records/transaction';
import { buildLedger } from './ledger';

export interface HistoryFault {
  /** The transaction that cannot stand. A starved sell may be one of those kept. */
  transaction: Transaction;
  problem: Problem;
}

function clashes(kept: readonly Transaction[], added: readonly Transaction[]): HistoryFault[] {
  const faults: HistoryFault[] = [];
  const currencies = new Map<string, string>();
  const splitDays = new Set<string>();
  for (const transaction of [...kept, ...added]) {
    if (isSplit(transaction)) {
      const { symbol, date } = transaction;
      const day = `${symbol}@${date}`;
      if (splitDays.has(day)) {
        faults.push({ transaction, problem: fieldProblem('date', 'splitAlreadyRecorded', { symbol, date }) });
      }
      splitDays.add(day);
    } else if (isTrade(transaction)) {
      const { symbol } = transaction;
      const currency = currencies.get(symbol);
      if (currency === undefined) currencies.set(symbol, transaction.currency);
      else if (currency !== transaction.currency) {
        faults.push({ transaction, problem: fieldProblem('currency', 'symbolCurrencyDiffers', { symbol, currency }) });
      }
    }
  }
  return faults;
}

/**
 * Everything wrong with a history made of `kept` and `added`: a symbol in two currencies, two splits on a day, and
 * sells of more than is held. The history is sound without the transactions named.
 */
export function historyFaults(kept: readonly Transaction[], added: readonly Transaction[]): HistoryFault[] {
  const clashing = clashes(kept, added);
  const leftOut = new Set(clashing.map(({ transaction }) => transaction));
  const isAdded = new Set(added);
  const oversells = buildLedger([...kept, ...added].filter((transaction) => !leftOut.has(transaction)))
    .positions.flatMap((position) => position.oversells)
    .sort((a, b) => inLedgerOrder(a.transaction, b.transaction))
    .map(({ transaction, held }) => {
      const { id, symbol, date, quantity } = transaction;
      const problem = isAdded.has(transaction)
        ? fieldProblem('quantity', 'notEnoughShares', { symbol, date, held: decimalText(held) })
        : fieldProblem('quantity', 'laterSellNeedsShares', { id, symbol, date, quantity });
      return { transaction, problem };
    });
  return [...clashing, ...oversells];
}

export function firstHistoryFault(kept: readonly Transaction[], added: readonly Transaction[]): Problem | undefined {
  return historyFaults(kept, added)[0]?.problem;
}
