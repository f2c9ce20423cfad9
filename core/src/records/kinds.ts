import { accountSchema, type Account } from './account';
import { backtestRunSchema, type BacktestRun } from './backtestRun';
import { budgetCategorySchema, budgetEntrySchema, type BudgetCategory, type BudgetEntry } from './budget';
import { validate, type ValidationContext } from './fields';
import { goalSchema, type Goal } from './goal';
import { ownInstrumentSchema, typedDividendSchema, typedPriceId, typedPriceSchema } from './marketEntries';
import type { OwnInstrument, TypedDividend, TypedPrice } from './marketEntries';
import { feedbackSchema, profileSchema, type Feedback, type Profile } from './profile';
import { snapshotSchema, type Snapshot } from './snapshot';
import { transactionSchema, type Transaction } from './transaction';

/** Every kind of record. A kind's name is also its path in the API. */
export interface RecordTypes {
  profile: Profile;
  goal: Goal;
  accounts: Account;
  transactions: Transaction;
  snapshots: Snapshot;
  'backtest-runs': BacktestRun;
  'budget-categories': BudgetCategory;
  'budget-entries': BudgetEntry;
  'typed-prices': TypedPrice;
  'typed-dividends': TypedDividend;
  'own-instruments': OwnInstrument;
  feedback: Feedback;
}

export type Kind = keyof RecordTypes;

/** The id of the one profile and the one goal that each user has. */
export const SINGLETON_ID = '00000000-0000-4000-8000-000000000001';

interface KindRules<T> {
  schema: Parameters<typeof validate<T>>[0];
  /** Where the content decides the id, so that two devices cannot make two rows for one fact. */
  naturalId?: (record: T) => string;
  singleton?: true;
  /** Left out of `GET /changes`. */
  fetchedApart?: true;
}

export const KINDS: { [K in Kind]: KindRules<RecordTypes[K]> } = {
  profile: { schema: profileSchema, singleton: true, naturalId: () => SINGLETON_ID },
  goal: { schema: goalSchema, singleton: true, naturalId: () => SINGLETON_ID },
  accounts: { schema: accountSchema },
  transactions: { schema: transactionSchema },
  snapshots: { schema: snapshotSchema, naturalId: ({ date }) => date, fetchedApart: true },
  'backtest-runs': { schema: backtestRunSchema },
  'budget-categories': { schema: budgetCategorySchema },
  'budget-entries': { schema: budgetEntrySchema },
  'typed-prices': { schema: typedPriceSchema, naturalId: typedPriceId },
  'typed-dividends': { schema: typedDividendSchema, naturalId: ({ symbol, exDate }) => `${symbol}@${exDate}` },
  'own-instruments': { schema: ownInstrumentSchema, naturalId: ({ symbol }) => symbol },
  feedback: { schema: feedbackSchema, fetchedApart: true },
};

export const KIND_NAMES = Object.keys(KINDS) as Kind[];

/** The validated record, under its natural id where it has one. Throws a ProblemError. */
export function parseRecord<K extends Kind>(kind: K, input: object, context: ValidationContext): RecordTypes[K] {
  const { schema, naturalId } = KINDS[kind];
  if (!naturalId) return validate(schema, input, context);
  const record = validate(schema, { ...input, id: SINGLETON_ID }, context);
  return { ...record, id: naturalId(record) };
}
