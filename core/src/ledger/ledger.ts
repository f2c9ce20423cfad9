import { byDate, sameItems } from '../collections';
import type { Day } from '../dates';
import { roundMoney } from '../money';
import { isSplit, type CashMove, type Split, type Trade, type Transaction } from '../records/transaction';
import { balanceOn, replayCash, type CashHolding } from './cash';
import { positionOn, replayPosition, type Position } from './position';
import { parseRatio, type SplitHistory } from './splits';

export interface Ledger {
  positions: readonly Position[];
  cash: readonly CashHolding[];
  splits: ReadonlyMap<string, SplitHistory>;
  firstDate?: Day;
  lastDate?: Day;
}

/** Lists by two keys. Nested maps spare building a joined key for every transaction. */
class Buckets<T> {
  private readonly outer = new Map<string, Map<string, T[]>>();

  add(first: string, second: string, item: T) {
    let inner = this.outer.get(first);
    if (!inner) this.outer.set(first, (inner = new Map()));
    const list = inner.get(second);
    if (list) list.push(item);
    else inner.set(second, [item]);
  }

  lists(): T[][] {
    return [...this.outer.values()].flatMap((inner) => [...inner.values()]);
  }
}

/**
 * Remembers a replay for as long as its first transaction lives, and reuses it while it is given the very same
 * objects. Records are never changed in place, so one edit replays only the holdings that it touches.
 */
function rememberedReplay<R>() {
  const replays = new WeakMap<Transaction, { inputs: readonly Transaction[]; result: R }>();
  return (inputs: readonly Transaction[], replay: () => R): R => {
    const known = replays.get(inputs[0]!);
    if (known && sameItems(known.inputs, inputs)) return known.result;
    const result = replay();
    replays.set(inputs[0]!, { inputs, result });
    return result;
  };
}

const rememberPosition = rememberedReplay<Position>();
const rememberCash = rememberedReplay<CashHolding>();

export function buildLedger(transactions: Iterable<Transaction>): Ledger {
  const trades = new Buckets<Trade>();
  const cashMoves = new Buckets<Trade | CashMove>();
  const splits = new Map<string, Split[]>();
  let firstDate: Day | undefined;
  let lastDate: Day | undefined;

  for (const transaction of transactions) {
    if (lastDate === undefined || transaction.date > lastDate) lastDate = transaction.date;
    if (isSplit(transaction)) {
      splits.set(transaction.symbol, [...(splits.get(transaction.symbol) ?? []), transaction]);
      continue;
    }
    if (firstDate === undefined || transaction.date < firstDate) firstDate = transaction.date;
    if (transaction.assetClass !== 'cash') trades.add(transaction.accountId, transaction.symbol, transaction);
    if (transaction.assetClass === 'cash' || transaction.settlesCash) {
      cashMoves.add(transaction.accountId, transaction.currency, transaction);
    }
  }

  return {
    positions: trades.lists().map((own) => {
      const ownSplits = splits.get(own[0]!.symbol) ?? [];
      return rememberPosition([...own, ...ownSplits], () => replayPosition(own, ownSplits));
    }),
    cash: cashMoves.lists().map((moves) => rememberCash(moves, () => replayCash(moves))),
    splits: new Map(
      [...splits].map(([symbol, rows]) => [
        symbol,
        rows.map(({ date, ratio }) => ({ date, ...parseRatio(ratio)! })).sort(byDate),
      ]),
    ),
    firstDate,
    lastDate,
  };
}

/** No shares, and no cash beyond a fraction of the smallest coin. */
export function isAccountEmpty(ledger: Ledger, accountId: string): boolean {
  return (
    ledger.positions.every((held) => held.accountId !== accountId || positionOn(held).quantity.isZero()) &&
    ledger.cash.every((cash) => cash.accountId !== accountId || roundMoney(balanceOn(cash), cash.currency).isZero())
  );
}

/** Today, unless a device in an earlier time zone has already recorded tomorrow. */
export function valuationDay(ledger: Ledger, today: Day): Day {
  return ledger.lastDate && ledger.lastDate > today ? ledger.lastDate : today;
}
