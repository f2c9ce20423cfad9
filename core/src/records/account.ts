import type * as yup from 'yup';
import { choiceField, currencyField, flagField, idField, REQUIRED, shape, textField, wholeNumberField } from './fields';

export const ACCOUNT_TYPES = ['brokerage', 'crypto_exchange', 'bank', 'other'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export const accountSchema = shape({
  id: idField().required(REQUIRED),
  name: textField(40).required(REQUIRED),
  type: choiceField(ACCOUNT_TYPES).default('brokerage'),
  currency: currencyField().required(REQUIRED),
  sortOrder: wholeNumberField(-1_000_000, 1_000_000).default(0),
  archived: flagField().default(false),
  countsTowardGoal: flagField().default(true),
});
export type Account = yup.InferType<typeof accountSchema>;

/** Names that differ only in case, in width or in how their letters are composed are one name. */
export function nameKey(name: string): string {
  return name.trim().normalize('NFKC').toLowerCase();
}
