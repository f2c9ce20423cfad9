import type { Day } from '../dates';
import type { Ledger } from '../ledger/ledger';
import { LIMITS } from '../limits';
import { normaliseSymbol } from '../market/symbols';
import { dec, decimalText } from '../money';
import { currencyField, dayField, decimalField, idField, REQUIRED, shape, textField } from '../records/fields';
import type { Kind } from '../records/kinds';
import type { RecordSet } from '../records/recordSet';
import { isOpening } from '../valuation/performance';
import type { Holding } from '../valuation/portfolio';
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

/** The deposit or withdrawal that brings the cash at the end of a day to a stated balance. None if it is there already. */
export function cashMoveToReach(ledger: Ledger, { balance, ...place }: CashTarget) {
  const change = dec(balance).minus(cashBalanceOf(ledger, place.accountId, place.currency, place.date));
  if (change.isZero()) return undefined;
  return { ...place, type: change.gt(0) ? 'deposit' : 'withdraw', quantity: decimalText(change.abs()) } as const;
}

export const privateAssetSchema = shape({
  accountId: idField().required(REQUIRED),
  name: textField(LIMITS.symbolLength).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  value: decimalField().required(REQUIRED),
});

export interface PrivateAsset {
  accountId: string;
  name: string;
  currency: string;
  value: string;
}

// No exchange lists a symbol that starts so. Without it an asset named "Car" would take the price of the stock CAR.
const PRIVATE_MARK = '~';

/** A symbol made from the name, which no transaction of the user has yet. */
export function privateSymbolFor(name: string, records: RecordSet): string {
  const taken = new Set([...records.transactions.values()].map(({ symbol }) => symbol));
  const words = normaliseSymbol(name.replace(/[,/@\s\p{Cc}]+/gu, ' ')).replace(/ /g, '-');
  for (let copy = 1; ; copy++) {
    const suffix = copy > 1 ? `-${copy}` : '';
    const symbol = [...(PRIVATE_MARK + words)].slice(0, LIMITS.symbolLength - suffix.length).join('') + suffix;
    if (!taken.has(symbol)) return symbol;
  }
}

/**
 * The records to save for a private asset: one unit of a symbol of the user's own, opened at its value and priced at
 * it. For one that is `held`, a new value is a new price; on the day it was opened it is a correction, and no gain.
 */
export function privateAssetRecords(asset: PrivateAsset, records: RecordSet, today: Day, held?: Holding) {
  const { accountId, name, currency, value } = asset;
  const named = { symbol: held?.symbol ?? privateSymbolFor(name, records), currency };
  const priced = { ...named, date: today, price: value };
  const saved: { kind: Kind; input: object }[] = [
    { kind: 'own-instruments', input: { ...named, name, assetClass: 'private' } },
  ];
  if (held?.quote && held.price.eq(value)) return saved;

  const [first, second] = held?.position.steps ?? [];
  if (!first) {
    const opening = { ...priced, accountId, type: 'buy', opening: true, assetClass: 'private', quantity: '1' };
    saved.push({ kind: 'transactions', input: opening });
  } else if (!second && isOpening(first) && first.date === today) {
    saved.push({ kind: 'transactions', input: { ...first.transaction, price: value } });
  }
  saved.push({ kind: 'typed-prices', input: priced });
  return saved;
}
