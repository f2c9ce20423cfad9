import { problem, ProblemError } from '../problems';
import { columnKey, keysOf, SINGLE_TAXES, TRANSACTION_COLUMNS, type TransactionField } from './columnNames';
import { looksLikeDate } from './dateCells';
import { columnQuestion, layoutOf, NO_COLUMN, type Layout } from './layout';
import type { Answers, RowProblem } from './questions';
import { excerptOf, type Table } from './table';
import { isTypeWord } from './typeWords';
import { isScaleTitle } from './units';

type TransactionLayout = Layout<TransactionField>;

/** Beside one single tax, the others. A total of taxes stands alone. */
function furtherTaxColumns({ header, columns }: TransactionLayout): number[] {
  const [keys, singles, used] = [header.map(columnKey), keysOf(SINGLE_TAXES), Object.values(columns)];
  if (!singles.includes(keys[columns.tax ?? -1] ?? '')) return [];
  return singles.map((key) => keys.indexOf(key)).filter((column) => column >= 0 && !used.includes(column));
}

export function transactionLayoutOf(table: Table, answers: Answers): TransactionLayout {
  const layout = layoutOf(table, TRANSACTION_COLUMNS, answers);
  const titles = table.head.filter(({ number }) => number < layout.headerRow).flatMap(({ cells }) => cells);
  const title = titles.find(isScaleTitle);
  if (title) throw new ProblemError(problem('scaleInTitle', { title: excerptOf(title) }));
  return answers['column.tax'] ? layout : { ...layout, furtherColumns: { tax: furtherTaxColumns(layout) } };
}

/** Its symbols, names and splits mean just what they say. */
export const isOwnExport = ({ columns }: TransactionLayout) =>
  columns.accountId !== undefined && columns.countsTowardGoal !== undefined;

export function requireColumns(layout: TransactionLayout, answers: Answers) {
  const { date, type, quantity, amount, ratio } = layout.columns;
  if (date === undefined) throw columnQuestion(layout, 'date');
  if (type === undefined && answers['column.type'] !== NO_COLUMN && !answers.type) {
    const error = columnQuestion(layout, 'type');
    error.question.choices.push({ value: NO_COLUMN });
    throw error;
  }
  if ((quantity ?? amount ?? ratio) === undefined) throw columnQuestion(layout, 'quantity');
}

/** Transactions of another table further up, which must not pass for titles. */
export function rowsAboveHeader({ head }: Table, { headerRow }: TransactionLayout): RowProblem[] {
  return head
    .filter(({ number, cells }) => number < headerRow && cells.some(looksLikeDate) && cells.some(isTypeWord))
    .map(({ number }) => ({ ...problem('rowAboveHeader', { header: headerRow }), row: number }));
}
