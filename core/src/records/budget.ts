import type * as yup from 'yup';
import { LIMITS } from '../limits';
import { choiceField, currencyField, dayField, decimalField, flagField, idField, REQUIRED } from './fields';
import { shape, textField } from './fields';

export const BUDGET_KINDS = ['expense', 'income'] as const;
export type BudgetKind = (typeof BUDGET_KINDS)[number];

export const budgetCategorySchema = shape({
  id: idField().required(REQUIRED),
  name: textField(20).required(REQUIRED),
  kind: choiceField(BUDGET_KINDS).required(REQUIRED),
  isDefault: flagField().default(false),
});
export type BudgetCategory = yup.InferType<typeof budgetCategorySchema>;

export const budgetEntrySchema = shape({
  id: idField().required(REQUIRED),
  type: choiceField(BUDGET_KINDS).required(REQUIRED),
  amount: decimalField({ aboveZero: true, places: 4 }).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  categoryId: idField().required(REQUIRED),
  date: dayField({ allowFuture: true }).required(REQUIRED),
  memo: textField(LIMITS.noteLength),
  accountId: idField(),
});
export type BudgetEntry = yup.InferType<typeof budgetEntrySchema>;

const SEEDED_NAMES = {
  expense: ['Food', 'Housing', 'Transport', 'Utilities', 'Health', 'Shopping', 'Leisure', 'Other expense'],
  income: ['Salary', 'Bonus', 'Investments', 'Other income'],
} as const;
export type SeededName = (typeof SEEDED_NAMES)[BudgetKind][number];

/** Ids are fixed, so the device and the server seed the same rows. */
export const DEFAULT_CATEGORIES: readonly (BudgetCategory & { name: SeededName })[] = BUDGET_KINDS.flatMap((kind) =>
  SEEDED_NAMES[kind].map((name) => ({
    id: `default-${name.toLowerCase().replace(' ', '-')}`,
    name,
    kind,
    isDefault: true,
  })),
);
