import { isDecimalText } from '../money';

export type CsvCell = string | number | boolean | null | undefined;

/** What a spreadsheet would run, behind any apostrophes that the text already has. */
const FORMULA = /^'*[=+\-@\t\r＝＋－＠]/;

function csvCell(cell: CsvCell): string {
  const text = String(cell ?? '');
  if (typeof cell === 'number' || isDecimalText(text)) return text;
  const inert = FORMULA.test(text) ? `'${text}` : text;
  // Semicolons and tabs too: a spreadsheet set to another separator would start a new cell after them.
  return /[",;\t\r\n]/.test(inert) ? `"${inert.replace(/"/g, '""')}"` : inert;
}

export const csvLine = (row: readonly CsvCell[]) => `${row.map(csvCell).join(',')}\r\n`;

/** CSV that spreadsheets open as UTF-8, and in which no text runs as a formula. Numbers stay numbers. */
export function csvText(rows: readonly (readonly CsvCell[])[]): string {
  return `\uFEFF${rows.map(csvLine).join('')}`;
}

/** Takes off the apostrophe that `csvText` adds, and the `="005930"` with which exports protect leading zeros. */
export function unguardedCell(text: string): string {
  if (text[0] === "'") return FORMULA.test(text) ? text.slice(1) : text;
  return text[0] === '=' ? text.replace(/^="([^"]*)"$/, '$1') : text;
}
