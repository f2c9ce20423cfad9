import type { Day } from '../dates';
import { balanceOn } from '../ledger/cash';
import type { Ledger } from '../ledger/ledger';
import { LIMITS } from '../limits';
import { dec, decimalText } from '../money';
import { currencyField, dayField, decimalField, idField, REQUIRED, shape } from '../records/fields';
import type { CashMove } from '../records/transaction';
import { cashWith } from './preview';

export const cashBalanceSchema = shape({
  accountId: idField().required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  date: dayField().required(REQUIRED),
  balance: decimalField({ min: -LIMITS.amount }).required(REQUIRED),
});

export interface CashTarget {
  accountId: string;
  currency: string;
  date: Day;
  balance: string;
}

export function setBalanceOf({ balance, ...place }: CashTarget) {
  const stated = dec(balance);
  const type = stated.lt(0) ? 'withdraw' : 'deposit';
  return {
    ...place,
    type,
    quantity: decimalText(stated.abs()),
    assetClass: 'cash',
    price: '1',
    fee: '0',
    setsBalance: true,
  } as const;
}

/** What the records come to just before a set balance, by how much it changes that, and today's balance with it. */
export function previewBalance(ledger: Ledger, target: CashTarget, stamp: Pick<CashMove, 'id' | 'createdAt'>) {
  const cash = cashWith(ledger, { ...setBalanceOf(target), ...stamp })!;
  const { amount, balance } = cash.steps.find(({ transaction }) => transaction.id === stamp.id)!;
  return { recorded: balance.minus(amount), change: amount, balanceNow: balanceOn(cash) };
}
