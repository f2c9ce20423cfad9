import * as yup from 'yup';
import { compareText } from '../collections';
import type { Day } from '../dates';
import { LIMITS } from '../limits';
import { quantityPlaces, SECURITY_CLASSES, type SecurityClass } from '../market/symbols';
import { parseRatio, ratioTextOf } from '../ledger/splits';
import { choiceField, currencyField, dayField, decimalField, flagField, idField, instantField } from './fields';
import { patternField, refusal, REQUIRED, shape, symbolField, textField } from './fields';

export const TRANSACTION_TYPES = ['buy', 'sell', 'deposit', 'withdraw', 'dividend', 'split'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

interface Dated {
  id: string;
  date: Day;
  createdAt: string;
  note?: string;
}

interface InAccount extends Dated {
  accountId: string;
  currency: string;
  quantity: string;
  price: string;
  fee: string;
}

export interface Trade extends InAccount {
  type: 'buy' | 'sell' | 'dividend';
  symbol: string;
  assetClass: SecurityClass;
  /** Moves the account's cash in the trade's currency. */
  settlesCash?: boolean;
  /** A buy that stands for shares whose true dates are unknown. */
  opening?: boolean;
}

export interface CashMove extends InAccount {
  type: 'deposit' | 'withdraw';
  assetClass: 'cash';
  symbol?: undefined;
  /** The quantity is the balance that the user saw, negative for a withdrawal. The move is whatever reaches it. */
  setsBalance?: boolean;
}

export interface Split extends Dated {
  type: 'split';
  symbol: string;
  ratio: string;
  accountId?: undefined;
}

export type Transaction = Trade | CashMove | Split;

export const isTrade = (transaction: Transaction): transaction is Trade =>
  transaction.type === 'buy' || transaction.type === 'sell' || transaction.type === 'dividend';

export const isCashMove = (transaction: Transaction): transaction is CashMove =>
  transaction.type === 'deposit' || transaction.type === 'withdraw';

export const isSetBalance = (transaction: Transaction): transaction is CashMove & { setsBalance: true } =>
  isCashMove(transaction) && !!transaction.setsBalance;

export const isSplit = (transaction: Transaction): transaction is Split => transaction.type === 'split';

/** The order of replay: by date; on one date splits first, then by creation, then by id. */
export function inLedgerOrder(a: Transaction, b: Transaction): number {
  return (
    compareText(a.date, b.date) ||
    Number(isSplit(b)) - Number(isSplit(a)) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/** Later than every given transaction, so that a slow clock cannot put a sell before its buy. */
export function nextCreatedAt(now: Date, transactions: Iterable<Transaction>): string {
  let latest = '';
  for (const { createdAt } of transactions) if (createdAt > latest) latest = createdAt;
  return new Date(Math.max(now.getTime(), latest ? Date.parse(latest) + 1 : 0)).toISOString();
}

const dated = {
  id: idField().required(REQUIRED),
  type: choiceField(TRANSACTION_TYPES).required(REQUIRED),
  date: dayField().required(REQUIRED),
  createdAt: instantField().required(REQUIRED),
  note: textField(LIMITS.noteLength),
};

const inAccount = {
  ...dated,
  accountId: idField().required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  fee: decimalField().default('0'),
};

const onlyWhenTrue = () => flagField().transform((value: unknown) => (value === false ? undefined : value));

const tradeSchema = (places: number) =>
  shape({
    ...inAccount,
    symbol: symbolField().required(REQUIRED),
    assetClass: choiceField(SECURITY_CLASSES).required(REQUIRED),
    quantity: decimalField({ aboveZero: true, places }).required(REQUIRED),
    price: decimalField().required(REQUIRED),
    settlesCash: onlyWhenTrue(),
  });

const tradeSchemas = (assetClass: SecurityClass) => {
  const other = tradeSchema(quantityPlaces(assetClass));
  return { other, buy: other.shape({ opening: onlyWhenTrue() }) };
};

const coinSchemas = tradeSchemas('crypto');
const shareSchemas = tradeSchemas('overseas_stock');

// A balance built from settled trades has the places of a quantity times a price, and must be withdrawable in full.
const CASH_PLACES = 24;

const cashMoveSchema = shape({
  ...inAccount,
  symbol: symbolField().test('none', refusal('cashHasNoSymbol'), (symbol) => symbol === undefined),
  assetClass: choiceField(['cash']).default('cash'),
  quantity: decimalField({ aboveZero: true, places: CASH_PLACES }).required(REQUIRED),
  price: decimalField().oneOf(['1'], refusal('cashPriceNotOne')).default('1'),
  setsBalance: onlyWhenTrue(),
});

const setBalanceSchema = cashMoveSchema.shape({ quantity: decimalField({ places: CASH_PLACES }).required(REQUIRED) });

const splitSchema = shape({
  ...dated,
  symbol: symbolField().required(REQUIRED),
  ratio: patternField((text) => parseRatio(text) !== undefined, 'notARatio', ratioTextOf).required(REQUIRED),
});

export const transactionSchema = yup.lazy(
  (input?: { type?: unknown; assetClass?: unknown; setsBalance?: unknown } | null) => {
    const type = dated.type.cast(input?.type, { assert: false });
    if (type === 'split') return splitSchema;
    if (type === 'deposit' || type === 'withdraw')
      return input?.setsBalance === true ? setBalanceSchema : cashMoveSchema;
    const schemas = input?.assetClass === 'crypto' ? coinSchemas : shareSchemas;
    return type === 'buy' ? schemas.buy : schemas.other;
  },
) as unknown as yup.Lazy<Transaction>;
