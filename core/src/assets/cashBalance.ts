import type { Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { LIMITS } from '../limits';
import { dec } from '../money';
import { currencyField, dayField, decimalField, idField, REQUIRED, shape } from '../records/fields';
import { cashMoveOf, setsBalance } from '../records/followers';
import { cashBalanceOf } from './preview';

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

/** The move that brings the cash at the end of a day to a stated balance, and today's balance after it. */
export function balanceSettingOf(ledger: Ledger, { balance, ...place }: CashTarget) {
  const { accountId, currency, date } = place;
  const change = dec(balance).minus(cashBalanceOf(ledger, accountId, currency, date));
  const isSetLater = ledger.cash
    .find((held) => held.accountId === accountId && held.currency === currency)
    ?.steps.some((step) => step.date > date && setsBalance(step.transaction));
  return {
    move: { ...place, ...cashMoveOf(change), setsBalance: true },
    balanceNow: cashBalanceOf(ledger, accountId, currency).plus(isSetLater ? 0 : change),
  };
}
