/** A workbook gives numbers, which need no decimal mark to be known. Everything else is trimmed text. */
export type Cell = string | number;

export interface Row {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: readonly Cell[];
}

/** The rows of a file that are not blank. */
export interface Table {
  /** The first rows, among which the header is. */
  head: readonly Row[];
  /** Of a text file. */
  separator?: string;
  /** Visits every row, letting other work run in between. It can be called again, and a visitor can throw to stop it. */
  scan(visit: (row: Row) => void): Promise<void>;
}

export const HEAD_ROWS = 40;

export const textOf = (cell: Cell | undefined): string => (cell === undefined ? '' : String(cell));

/** For quoting a cell in a message. */
export function excerptOf(cell: Cell | undefined): string {
  const text = textOf(cell);
  return text.length > 40 ? `${text.slice(0, 40)}…` : text;
}

/** What is left of a column name or a type word when case, width, spacing and punctuation are ignored. */
export function wordKey(cell: Cell | undefined): string {
  return excerptOf(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%]/gu, '');
}

/** A look-up from each meaning's spellings, written with `|` between them. */
export function vocabulary<T extends string>(spellings: Partial<Record<T, string>>): ReadonlyMap<string, T> {
  return new Map(
    (Object.entries(spellings) as [T, string][]).flatMap(([meaning, words]) =>
      words.split('|').map((word) => [wordKey(word), meaning] as const),
    ),
  );
}

export const MOST_REMEMBERED = 100_000;

/** Files repeat their dates, words and symbols many times over. */
export function remembered<K, V>(work: (key: K) => V): (key: K) => V {
  const known = new Map<K, V>();
  return (key) => {
    if (known.size > MOST_REMEMBERED) known.clear();
    if (!known.has(key)) known.set(key, work(key));
    return known.get(key) as V;
  };
}
