import { isDay, type Day } from '../dates';
import { balanceOn, replayCash, type CashHolding } from '../ledger/cash';
import type { Ledger } from '../ledger/ledger';
import { averageCostOf, netAmountOf, NOTHING_HELD, positionOn, replayPosition } from '../ledger/position';
import type { Position, PositionState } from '../ledger/position';
import { parseRatio } from '../ledger/splits';
import { groupBy } from '../collections';
import { isDecimalText, sumOf, ZERO, type Dec, type Money } from '../money';
import type { RecordSet } from '../records/recordSet';
import { inLedgerOrder, isSplit, isTrade } from '../records/transaction';
import type { CashMove, Split, Trade, Transaction } from '../records/transaction';

/** What the transactions of a symbol are apart from the one being edited. */
export interface SymbolHistory {
  /** By account. */
  trades: ReadonlyMap<string, readonly Trade[]>;
  splits: readonly Split[];
}

export function symbolHistoryOf(records: RecordSet, symbol: string, editedId?: string): SymbolHistory {
  const rows = [...records.transactions.values()].filter((row) => row.symbol === symbol && row.id !== editedId);
  return { trades: groupBy(rows.filter(isTrade), (trade) => trade.accountId), splits: rows.filter(isSplit) };
}

const stateAfter = (trades: readonly Trade[], splits: readonly Split[]): PositionState =>
  trades.length > 0 ? positionOn(replayPosition(trades, splits)) : NOTHING_HELD;

/** A new transaction comes after all others of its day. */
export const CREATED_LAST = '9999-12-31T23:59:59.999Z';

export interface LedgerPlace {
  id: string;
  accountId: string;
  date: Day;
  createdAt: string;
}

/** The shares that a sell in this place could sell. */
export function heldBefore({ trades, splits }: SymbolHistory, place: LedgerPlace): Dec {
  if (!isDay(place.date)) return ZERO;
  const isEarlier = (row: Transaction) => inLedgerOrder(row, { ...place, type: 'sell' } as Trade) < 0;
  return stateAfter((trades.get(place.accountId) ?? []).filter(isEarlier), splits.filter(isEarlier)).quantity;
}

export interface Stake {
  quantity: Dec;
  avgCost: Dec;
}

export interface TradePreview {
  total: Dec;
  /** Today's position without the transaction, and with it. There is none where a sell would lack shares. */
  position?: { before: Stake; after: Stake };
  /** Of this sell. */
  realisedPL?: Dec;
}

const stakeOf = (state: PositionState): Stake => ({ quantity: state.quantity, avgCost: averageCostOf(state) });

/** Whether a half-typed transaction says enough to be worked out. */
export function canPreview(draft: Transaction): boolean {
  if (!isDay(draft.date)) return false;
  if (isSplit(draft)) return parseRatio(draft.ratio) !== undefined;
  return [draft.quantity, draft.price, draft.fee].every(isDecimalText) && Number(draft.quantity) > 0;
}

/** Paid or received, after the fee. */
export const totalOf = (trade: Trade): Dec => (trade.type === 'buy' ? netAmountOf(trade).neg() : netAmountOf(trade));

function realisedIn({ steps }: Position, sell: Trade): Dec | undefined {
  const index = steps.findIndex(({ transaction }) => transaction.id === sell.id);
  return steps[index]?.realisedPL.minus(steps[index - 1]?.realisedPL ?? ZERO);
}

/** What one recorded sell gained or lost. */
export function realisedBy({ positions }: Ledger, sell: Trade): Dec | undefined {
  const position = positions.find(({ accountId, symbol }) => accountId === sell.accountId && symbol === sell.symbol);
  return position && realisedIn(position, sell);
}

export function previewTrade({ trades, splits }: SymbolHistory, draft: Trade): TradePreview {
  const others = trades.get(draft.accountId) ?? [];
  const total = totalOf(draft);
  const withDraft = replayPosition([...others, draft], splits);
  if (withDraft.oversells.length > 0) return { total };
  return {
    total,
    position: { before: stakeOf(stateAfter(others, splits)), after: stakeOf(positionOn(withDraft)) },
    realisedPL: draft.type === 'sell' ? realisedIn(withDraft, draft) : undefined,
  };
}

/** Today's shares over all accounts, without the split and with it. */
export function previewSplit({ trades, splits }: SymbolHistory, draft: Split): { before: Stake; after: Stake } {
  const stakeWith = (applied: readonly Split[]) => {
    const states = [...trades.values()].map((own) => stateAfter(own, applied));
    const [quantity, cost] = [sumOf(states, (state) => state.quantity), sumOf(states, (state) => state.cost)];
    return stakeOf({ ...NOTHING_HELD, quantity, cost });
  };
  return { before: stakeWith(splits), after: stakeWith([...splits, draft]) };
}

/** What the account has now, in each currency in which it has any. */
export function cashHeldIn(ledger: Ledger, accountId: string): Money[] {
  return ledger.cash
    .filter((cash) => cash.accountId === accountId)
    .map((cash) => ({ currency: cash.currency, amount: balanceOn(cash) }))
    .filter(({ amount }) => !amount.isZero());
}

const movesCash = (row: Trade | CashMove) => !isTrade(row) || !!row.settlesCash;

/** The history of the account's cash in the draft's currency, once the draft is in it or has replaced its old self. */
export function cashWith(ledger: Ledger, draft: Trade | CashMove): CashHolding | undefined {
  const held = ledger.cash.find(
    ({ accountId, currency }) => accountId === draft.accountId && currency === draft.currency,
  );
  const others = (held?.steps ?? []).map(({ transaction }) => transaction).filter(({ id }) => id !== draft.id);
  const moves = movesCash(draft) ? [...others, draft] : others;
  return moves.length > 0 ? replayCash(moves) : undefined;
}

export function cashAfter(ledger: Ledger, draft: Trade | CashMove): Dec {
  const cash = cashWith(ledger, draft);
  return cash ? balanceOn(cash) : ZERO;
}

export interface TransactionPreview {
  total?: Dec;
  realisedPL?: Dec;
  /** What would be held afterwards, where the transaction changes that. */
  stake?: Stake | 'tooFewShares';
  cash?: Dec;
}

/** What saving `draft` would do, as far as it has been typed. */
export function previewTransaction(
  ledger: Ledger,
  history: SymbolHistory,
  draft: Transaction,
): TransactionPreview | undefined {
  if (!canPreview(draft)) return undefined;
  if (isSplit(draft)) return draft.symbol ? { stake: previewSplit(history, draft).after } : undefined;
  const cash = movesCash(draft) ? cashAfter(ledger, draft) : undefined;
  if (!isTrade(draft)) return { cash };
  const { total, realisedPL, position } = previewTrade(history, draft);
  const changesStake = !!draft.symbol && draft.type !== 'dividend';
  return { total, realisedPL, cash, stake: changesStake ? (position?.after ?? 'tooFewShares') : undefined };
}
