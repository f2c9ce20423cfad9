import { problem, ProblemError } from '../problems';
import {
  columnKey,
  HOLDING_COLUMNS,
  keysOf,
  SINGLE_TAXES,
  TRANSACTION_COLUMNS,
  type TransactionField,
} from './columnNames';
import { looksLikeDate } from './dateCells';
import { columnQuestion, layoutOf, NO_COLUMN, type Layout } from './layout';
import { QuestionError, type Answers, type RowProblem } from './questions';
import { excerptOf, textOf, type Cell, type Table } from './table';
import { isTypeWord } from './typeWords';
import { isScaleTitle } from './units';

type TransactionLayout = Layout<TransactionField>;

function furtherTaxColumns({ header, columns }: TransactionLayout): number[] {
  const [keys, singles, used] = [header.map(columnKey), keysOf(SINGLE_TAXES), Object.values(columns)];
  return singles.map((key) => keys.indexOf(key)).filter((column) => column >= 0 && !used.includes(column));
}

/** Not a spreadsheet's serial number: 70000 is a price far more often. */
const isWrittenDate = (cell: Cell) => !/^\d{5}([.,]\d+)?$/.test(textOf(cell)) && looksLikeDate(cell);

function likelierLayout(table: Table, answers: Answers): TransactionLayout {
  const layout = layoutOf(table, TRANSACTION_COLUMNS, answers);
  if (layout.columns.date !== undefined) return layout;
  const rows = table.head.filter(({ number }) => number > layout.headerRow);
  const hasTrades = rows.some(({ cells }) => cells.some(isTypeWord));
  const hasDates = rows.some(({ cells }) => cells.some(isWrittenDate));
  if (hasTrades || (hasDates && answers['column.date'] !== NO_COLUMN)) return layout;
  return { ...layoutOf(table, HOLDING_COLUMNS, answers), isHoldingsList: true };
}

export function transactionLayoutOf(table: Table, answers: Answers): TransactionLayout {
  const layout = likelierLayout(table, answers);
  const titles = table.head.filter(({ number }) => number < layout.headerRow).flatMap(({ cells }) => cells);
  const title = titles.find(isScaleTitle);
  if (title) throw new ProblemError(problem('scaleInTitle', { title: excerptOf(title) }));
  return answers['column.tax'] ? layout : { ...layout, furtherColumns: { tax: furtherTaxColumns(layout) } };
}

/** Its symbols, names and splits mean just what they say. */
export const isOwnExport = ({ columns }: TransactionLayout) =>
  columns.accountId !== undefined && columns.countsTowardGoal !== undefined;

function questionOrNone(layout: TransactionLayout, field: TransactionField): QuestionError {
  const error = columnQuestion(layout, field);
  error.question.choices.push({ value: NO_COLUMN });
  return error;
}

export function requireColumns(layout: TransactionLayout, answers: Answers) {
  const { date, type, quantity, amount, ratio, value } = layout.columns;
  if (layout.isHoldingsList) {
    if ((quantity ?? value) === undefined) throw columnQuestion(layout, 'quantity');
    if (answers.date) return;
    throw new QuestionError({ option: 'date', problem: problem('whichDayOfHoldings'), choices: [], open: true });
  }
  if (date === undefined) throw (type === undefined ? questionOrNone : columnQuestion)(layout, 'date');
  if (type === undefined && answers['column.type'] !== NO_COLUMN && !answers.type) throw questionOrNone(layout, 'type');
  if ((quantity ?? amount ?? ratio) === undefined) throw columnQuestion(layout, 'quantity');
}

/** Transactions of another table further up, which must not pass for titles. */
export function rowsAboveHeader({ head }: Table, { headerRow }: TransactionLayout): RowProblem[] {
  return head
    .filter(({ number, cells }) => number < headerRow && cells.some(looksLikeDate) && cells.some(isTypeWord))
    .map(({ number }) => ({ ...problem('rowAboveHeader', { header: headerRow }), row: number }));
}
