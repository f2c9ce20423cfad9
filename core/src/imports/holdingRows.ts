import { problem, ProblemError } from '../problems';
import { cellError, type CellReader } from './cellReader';
import type { TransactionField } from './columnNames';
import { columnQuestion } from './layout';
import type { Row } from './table';
import { assetClassOfWord } from './typeWords';
import { isCashWord } from './units';

type Cells = CellReader<TransactionField>;

export const labelOfHolding = (cells: Cells, row: Row) => cells.text(row, 'symbol') ?? cells.text(row, 'name');

export const missingSymbol = (cells: Cells) =>
  cells.has('symbol') ? cellError('symbol', 'required') : columnQuestion(cells.layout, 'symbol');

/** A row of figures with no words at all, as a spreadsheet's sum is. */
export const isUnlabelledSum = (cells: Cells, row: Row) =>
  !labelOfHolding(cells, row) &&
  !cells.text(row, 'account') &&
  !cells.text(row, 'quantity') &&
  (['symbol', 'name', 'account'] as const).some((field) => cells.has(field));

/** Whether a row of a list of holdings is cash rather than shares. Throws a ProblemError where it does not say. */
export function isCashHolding(cells: Cells, row: Row): boolean {
  const label = labelOfHolding(cells, row);
  if (label && isCashWord(label)) return true;
  if (/[1-9]/.test(cells.text(row, 'quantity') ?? '')) {
    // Beside shares, a type of "Cash" only means that they were not bought on margin.
    if (label) return false;
    throw missingSymbol(cells);
  }
  if (assetClassOfWord(cells.cell(row, 'assetClass')) === 'cash') return true;
  if (!label && (cells.has('symbol') || cells.has('name'))) throw new ProblemError(problem('holdingNotNamed'));
  return !label;
}
