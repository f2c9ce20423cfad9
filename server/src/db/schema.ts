import type { Day, Kind, SecurityClass } from '@fire/core';
import type { Kysely } from 'kysely';

/** The `ownerId` of market data that every user sees. Any other is a user's id, and the data is theirs alone. */
export const OPERATOR = 'operator';

/** The ends of a range that is left open. Dates are text, and compare as text. */
export const FIRST_DAY = '0000-01-01';
export const LAST_DAY = '9999-12-31';

interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  epoch: number;
  /** The last revision given to any of the user's rows. */
  revision: number;
  transactionCount: number;
}

interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: string;
}

interface AttemptRow {
  keyHash: string;
  count: number;
  windowEndsAt: string;
}

export interface RecordRow {
  userId: string;
  kind: Kind;
  id: string;
  revision: number;
  /** The record as JSON. Null in a tombstone. */
  data: string | null;
  // Copied out of `data`, to be indexed.
  symbol: string | null;
  accountId: string | null;
  categoryId: string | null;
  type: string | null;
}

interface ReceiptRow {
  userId: string;
  editId: string;
  outcome: string;
  createdAt: string;
}

/** A transaction import, kept so that it can be undone and safely repeated. `summary` and `made` are JSON. */
interface ImportRow {
  userId: string;
  id: string;
  createdAt: string;
  summary: string;
  made: string;
}

/** One symbol's closes in one currency. Listing these spares a scan of the closes themselves. */
export interface Series {
  ownerId: string;
  symbol: string;
  currency: string;
}

export interface CloseRow extends Series {
  date: Day;
  close: string;
  adjustedThrough: Day;
}

export interface DividendRow extends Series {
  exDate: Day;
  payDate: Day | null;
  amountPerShare: string;
  adjustedThrough: Day;
}

interface InstrumentRow extends Series {
  name: string;
  nameKo: string | null;
  exchange: string;
  assetClass: SecurityClass;
  searchText: string;
}

/** Made anew, at random, with each change to an owner's closes or dividends. A count could repeat after a restore. */
interface EditionRow {
  ownerId: string;
  edition: string;
}

export interface Tables {
  users: UserRow;
  sessions: SessionRow;
  attempts: AttemptRow;
  records: RecordRow;
  receipts: ReceiptRow;
  imports: ImportRow;
  editions: EditionRow;
  series: Series;
  closes: CloseRow;
  dividends: DividendRow;
  instruments: InstrumentRow;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
