import type { Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { LIMITS } from '../limits';
import { dec, decimalText, type Dec } from '../money';
import { currencyField, dayField, decimalField, idField, REQUIRED, shape } from '../records/fields';
import { isCashMove } from '../records/transaction';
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

const moveOf = (change: Dec) =>
  ({ type: change.gt(0) ? 'deposit' : 'withdraw', quantity: decimalText(change.abs()) }) as const;

/**
 * What brings the cash at the end of a day to a stated balance, or nothing if it is there already. A balance that was
 * set for a later day still holds, so that day's move takes up the difference, and goes if nothing is left of it.
 */
export function balanceSettingOf(ledger: Ledger, { balance, ...place }: CashTarget) {
  const { accountId, currency, date } = place;
  const change = dec(balance).minus(cashBalanceOf(ledger, accountId, currency, date));
  if (change.isZero()) return undefined;
  const later = ledger.cash
    .find((held) => held.accountId === accountId && held.currency === currency)
    ?.steps.find((step) => step.date > date && isCashMove(step.transaction) && step.transaction.setsBalance);
  const left = later?.amount.minus(change);
  return {
    move: { ...place, ...moveOf(change), setsBalance: true },
    later: later && {
      id: later.transaction.id,
      record: left!.isZero() ? undefined : { ...later.transaction, ...moveOf(left!), fee: '0' },
    },
    balanceNow: cashBalanceOf(ledger, accountId, currency).plus(later ? 0 : change),
  };
}
