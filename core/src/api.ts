import type { Day } from './dates';
import type { PriceSource } from './market/prices';
import type { Edit } from './records/edits';
import type { RecordChange } from './records/recordSet';

/** `POST /auth/sign-up` and `/auth/sign-in`. */
export interface SignInAnswer {
  token: string;
  userId: string;
  /** Rises each time that the user deletes their data. */
  epoch: number;
}

/** `POST /edits`. A repeat of an `editId` gets the first answer and has no second effect. */
export type EditRequest = Edit & {
  editId: string;
  epoch: number;
  /** The revision of the row, or of its tombstone, that the edit was made on. Null for a new row. */
  baseRevision: number | null;
};

/** Every changed row takes a revision of its own. */
export type StoredChange = RecordChange & { revision: number };

export interface EditAnswer {
  /** The edited row and those that changed with it. For an outdated snapshot, the one that stands. */
  changes: StoredChange[];
}

/** `GET /changes?since=`, oldest first. */
export interface ChangesPage {
  epoch: number;
  changes: StoredChange[];
  /** The next call's `since`. */
  revision: number;
  more: boolean;
}

/** `GET /<kind>?after=`. Each item also carries its `userId` and `revision`. */
export interface ListPage<T> {
  items: (T & { userId: string; revision: number })[];
  next?: string;
}

/** Narrows `GET /snapshots` and `GET /history`. */
export interface RangeQuery {
  from?: Day;
  to?: Day;
  /** Only the last row of each month. */
  lastOf?: 'month';
  /** Also the last row before `from`. */
  lead?: boolean;
}

interface Provenance {
  currency: string;
  adjustedThrough: Day;
  source: PriceSource;
}

/*
 * Market calls include what the user typed unless they are given `typed=false`. The app gives that, and merges in its
 * own copy of the typed records, which also holds those not yet sent.
 */

/** `GET /prices?symbols=` has the newest of each symbol and currency; `GET /rates`, of each stored pair. */
export interface PriceAnswer extends Provenance {
  symbol: string;
  price: number;
  date: Day;
  asOf: string;
}

/** `GET /fx?base=&quote=`. */
export interface FxAnswer {
  base: string;
  quote: string;
  date: Day;
  rate: number;
}

/** `GET /history?symbol=`, oldest first. */
export interface HistoryRow extends Provenance {
  date: Day;
  close: number;
}

/** An item of `GET /histories?symbols=`. */
export interface HistoryOfSymbol {
  symbol: string;
  rows: HistoryRow[];
}
