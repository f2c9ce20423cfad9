import * as yup from 'yup';
import type { Day } from '../dates';
import type { SecurityClass } from '../market/symbols';
import { transactionSchema, type Transaction, type TransactionType } from '../records/transaction';

/** Every field of every type, so that switching type loses nothing that was typed. */
export interface TransactionForm {
  type: TransactionType;
  accountId: string;
  symbol: string;
  assetClass: SecurityClass;
  currency: string;
  date: Day;
  quantity: string;
  price: string;
  fee: string;
  ratio: string;
  note: string;
  settlesCash: boolean;
  opening: boolean;
}

const OF_CASH = ['type', 'date', 'note', 'accountId', 'currency', 'quantity', 'fee'] as const;
const OF_TRADE = [...OF_CASH, 'symbol', 'assetClass', 'price', 'settlesCash'] as const;

const FIELDS: Record<TransactionType, readonly (keyof TransactionForm)[]> = {
  buy: [...OF_TRADE, 'opening'],
  sell: OF_TRADE,
  dividend: OF_TRADE,
  deposit: OF_CASH,
  withdraw: OF_CASH,
  split: ['type', 'date', 'note', 'symbol', 'ratio'],
};

export const isCashType = (type: TransactionType) => type === 'deposit' || type === 'withdraw';

/** The record's own rules, on the fields that the chosen type shows. */
export const transactionFormSchema = yup.lazy((form: TransactionForm) => {
  const ofType = transactionSchema.resolve({ value: form }) as unknown as yup.AnyObjectSchema;
  return ofType.pick([...FIELDS[form.type]]);
}) as unknown as yup.Lazy<TransactionForm>;

/** The fields that the form's type has. */
export function transactionInputOf(form: TransactionForm): Partial<TransactionForm> {
  return Object.fromEntries(FIELDS[form.type].map((field) => [field, form[field]]));
}

/** A stored transaction as the form holds it. A fee of nothing is a blank field. */
export function formFieldsOf(transaction: Transaction): Partial<TransactionForm> {
  const fields = Object.entries(transactionInputOf(transaction as unknown as TransactionForm));
  return Object.fromEntries(
    fields.filter(([field, value]) => value !== undefined && !(field === 'fee' && value === '0')),
  );
}

/** What the form would save, before any check: see `canPreview`. */
export function draftOf(form: TransactionForm, stamp: Pick<Transaction, 'id' | 'createdAt'>): Transaction {
  const cash = isCashType(form.type) && { assetClass: 'cash', price: '1' };
  // While "12." is being typed it is 12.
  const [quantity, price, fee] = [form.quantity, form.price, form.fee || '0'].map((text) =>
    text.replace(/\.$/, '').replace(/^\./, '0.'),
  );
  return { ...transactionInputOf(form), quantity, price, fee, ...cash, ...stamp } as Transaction;
}
