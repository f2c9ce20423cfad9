import { lastThrough, type Day } from '../dates';
import { ZERO, type Dec } from '../money';
import { inLedgerOrder, isSetBalance, type CashMove, type Trade } from '../records/transaction';
import { netAmountOf } from './position';

export interface CashStep {
  date: Day;
  transaction: CashMove | Trade;
  amount: Dec;
  balance: Dec;
}

/** One currency in one account, over its whole history. */
export interface CashHolding {
  accountId: string;
  currency: string;
  steps: readonly CashStep[];
}

export function replayCash(moves: readonly (CashMove | Trade)[]): CashHolding {
  let balance = ZERO;
  const steps = [...moves].sort(inLedgerOrder).map((transaction) => {
    const amount = isSetBalance(transaction) ? netAmountOf(transaction).minus(balance) : netAmountOf(transaction);
    balance = balance.plus(amount);
    return { date: transaction.date, transaction, amount, balance };
  });
  const { accountId, currency } = moves[0]!;
  return { accountId, currency, steps };
}

/** At the end of `day`, or after the last transaction. */
export function balanceOn(cash: CashHolding, day?: Day): Dec {
  return (day ? lastThrough(cash.steps, day) : cash.steps[cash.steps.length - 1])?.balance ?? ZERO;
}
