import type { Instrument } from '../market/symbols';
import type { ValidationContext } from '../records/fields';
import type { RecordSet } from '../records/recordSet';
import type { Answers } from './questions';

export interface ReadingContext extends ValidationContext {
  answers: Answers;
  directory: readonly Instrument[];
  /** The importing user's. The operator has none. */
  records?: RecordSet;
  /** Awaited between pieces of a long job, so that other users' requests are served meanwhile. */
  pause(): Promise<void>;
}

export interface TransactionContext extends ReadingContext {
  /** At least the profile, accounts, transactions, own symbols and typed prices. */
  records: RecordSet;
  now: Date;
  newId(): string;
}
