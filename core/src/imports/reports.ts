import type { Day } from '../dates';
import type { Transaction } from '../records/transaction';
import type { ColumnReport } from './layout';
import type { Question, RowOrder, RowProblem } from './questions';
import type { TypeWord } from './typeWords';

export interface FileReport {
  /** Rows that cannot be saved. Unless `skipErrors` is given, one is enough for nothing to be saved. */
  errors: RowProblem[];
  questions: Question[];
  /** No row can be read until a question is answered. */
  blocked: boolean;
  columns: ColumnReport[];
  /** Of a text file. */
  encoding?: string;
}

export type PreviewRow = Transaction & { row: number; account?: string };

/** `POST /imports/transactions`. */
export interface TransactionReport extends FileReport {
  added: number;
  duplicates: number;
  /** Totals, remarks, and rows of a type that the user chose to leave out. */
  ignored: RowProblem[];
  newAccounts: string[];
  words: TypeWord[];
  order?: RowOrder;
  /** Of a dry run: what would be saved, and what is already stored, oldest first. */
  rows?: PreviewRow[];
  duplicateRows?: PreviewRow[];
  /** Of a saved import: what undoes it. */
  importId?: string;
}

/** An item of `GET /imports`. */
export interface PastImport {
  id: string;
  createdAt: string;
  fileName?: string;
  added: number;
}

export interface SeriesSummary {
  kind: 'closes' | 'dividends';
  symbol: string;
  currency: string;
  count: number;
  from: Day;
  to: Day;
}

/** `POST /imports/market`. */
export interface MarketReport extends FileReport {
  /** Closes, rates, dividends and listings together. */
  added: number;
  /** Null rows, holiday fillers, zero dividends, test listings and remarks. */
  skipped: number;
  listings: number;
  series: SeriesSummary[];
  /** Symbols whose stored closes gave way to the file's. */
  replaced: string[];
  /** Symbols that nothing but their look says are quoted in dollars. */
  takenAsDollars: string[];
}
