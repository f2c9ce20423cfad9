import { lastThrough, type Day } from '../dates';
import { quantityPlaces, type SecurityClass } from '../market/symbols';
import { dec, roundDown, ZERO, type Dec } from '../money';
import { inLedgerOrder, isSplit, type CashMove, type Split, type Trade } from '../records/transaction';
import { parseRatio } from './splits';

/** Amounts are in the position's own currency. Realised P/L and dividends are running totals. */
export interface PositionState {
  quantity: Dec;
  cost: Dec;
  realisedPL: Dec;
  dividends: Dec;
}

/** The state after one transaction. */
export interface PositionStep extends PositionState {
  date: Day;
  transaction: Trade | Split;
  /** See `netAmountOf`. Zero for a split. */
  amount: Dec;
}

/** One symbol in one account, over its whole history. */
export interface Position {
  accountId: string;
  symbol: string;
  currency: string;
  assetClass: SecurityClass;
  steps: readonly PositionStep[];
  /** Sells of more than was held. They are left out of the steps. */
  oversells: readonly { transaction: Trade; held: Dec }[];
}

export const NOTHING_HELD: PositionState = { quantity: ZERO, cost: ZERO, realisedPL: ZERO, dividends: ZERO };

function netAmount(transaction: Trade | CashMove, quantity: Dec): Dec {
  const { type, price, fee } = transaction;
  const gross = quantity.times(price);
  if (type === 'buy' || type === 'withdraw') return (fee === '0' ? gross : gross.plus(fee)).neg();
  return fee === '0' ? gross : gross.minus(fee);
}

/** The money that a transaction brings to cash, after its fee: negative for a buy or a withdrawal. */
export function netAmountOf(transaction: Trade | CashMove): Dec {
  return netAmount(transaction, dec(transaction.quantity));
}

export function averageCostOf({ cost, quantity }: PositionState): Dec {
  return quantity.isZero() ? ZERO : cost.div(quantity);
}

/** At the end of `day`, or after the last transaction. */
export function positionOn(position: Position, day?: Day): PositionState {
  return (day ? lastThrough(position.steps, day) : position.steps[position.steps.length - 1]) ?? NOTHING_HELD;
}

export function replayPosition(trades: readonly Trade[], splits: readonly Split[]): Position {
  const steps: PositionStep[] = [];
  const oversells: Position['oversells'][number][] = [];
  let { quantity, cost, realisedPL, dividends } = NOTHING_HELD;
  let latest = trades[0]!;

  for (const transaction of [...trades, ...splits].sort(inLedgerOrder)) {
    let amount = ZERO;
    if (isSplit(transaction)) {
      if (quantity.isZero()) continue;
      const { newShares, oldShares } = parseRatio(transaction.ratio)!;
      quantity = roundDown(quantity.times(newShares).div(oldShares), quantityPlaces(latest.assetClass));
      if (quantity.isZero()) [realisedPL, cost] = [realisedPL.minus(cost), ZERO];
    } else {
      const traded = dec(transaction.quantity);
      amount = netAmount(transaction, traded);
      if (transaction.type === 'buy') {
        quantity = quantity.plus(traded);
        cost = cost.minus(amount);
      } else if (transaction.type === 'dividend') {
        dividends = dividends.plus(amount);
      } else if (traded.gt(quantity)) {
        oversells.push({ transaction, held: quantity });
        continue;
      } else {
        const left = quantity.minus(traded);
        const costSold = left.isZero() ? cost : cost.times(traded).div(quantity);
        realisedPL = realisedPL.plus(amount.minus(costSold));
        cost = cost.minus(costSold);
        quantity = left;
      }
      latest = transaction;
    }
    steps.push({ date: transaction.date, transaction, amount, quantity, cost, realisedPL, dividends });
  }

  const { accountId, symbol, currency, assetClass } = latest;
  return { accountId, symbol, currency, assetClass, steps, oversells };
}
