import { fieldProblem, problem, ProblemError } from '../problems';
import { columnKey, keysOf, likeliestHeader, type ColumnNames } from './columnNames';
import { looksLikeDate } from './dateCells';
import { QuestionError, type Answers } from './questions';
import { excerptOf, textOf, wordKey, type Cell, type Row, type Table } from './table';

export interface Layout<F extends string> {
  /** Empty names where the file has no header. */
  header: readonly Cell[];
  /** The number of the last row before the data. */
  headerRow: number;
  /** The index of each field's column. */
  columns: Partial<Record<F, number>>;
  /** Of a field that is the sum of several columns, those after the first. */
  furtherColumns?: Partial<Record<F, number[]>>;
  firstRow?: Row;
  /** The rows are what was held on one day, not transactions. */
  isHoldingsList?: boolean;
}

export interface ColumnReport {
  name: string;
  sample: string;
  field?: string;
}

/** The answer to `column.<field>` that leaves the field unread. Any other is a column's number, from 1, or its name. */
export const NO_COLUMN = 'none';

const filledCount = ({ cells }: Row) => cells.filter((cell) => cell !== '').length;
const hasDate = ({ cells }: Row) => cells.some((cell) => typeof cell === 'string' && looksLikeDate(cell));

function headerOf(head: readonly Row[]): Pick<Layout<string>, 'header' | 'headerRow'> {
  const candidates = head.filter((row) => filledCount(row) > 1 && !hasDate(row));
  const firstDated = head.find((row) => filledCount(row) > 1 && hasDate(row));
  const aboveData = candidates.filter(({ number }) => number < (firstDated?.number ?? Infinity));
  const row =
    likeliestHeader(candidates, ({ cells }) => cells) ??
    aboveData.reduce<Row | undefined>((a, b) => (a && filledCount(a) >= filledCount(b) ? a : b), undefined);
  if (row) return { header: row.cells, headerRow: row.number };
  if (!firstDated) throw new ProblemError(problem(head.length > 0 ? 'fileNotATable' : 'fileEmpty'));
  return { header: firstDated.cells.map(() => ''), headerRow: firstDated.number - 1 };
}

function answeredColumn(header: readonly Cell[], option: string, answer: string): number {
  const index = /^\d+$/.test(answer)
    ? Number(answer) - 1
    : header.findIndex((name) => wordKey(name) === wordKey(answer));
  if (index >= 0 && index < header.length) return index;
  throw new ProblemError(fieldProblem(option, 'notAChoice', { choices: `1–${header.length}, ${NO_COLUMN}` }));
}

/** Finds the header below any titles, and each field's column by the user's answer or else by its name. */
export function layoutOf<F extends string>({ head }: Table, names: ColumnNames<F>, answers: Answers): Layout<F> {
  const { header, headerRow } = headerOf(head);
  const fields = Object.keys(names) as F[];
  const columns: Partial<Record<F, number>> = {};
  const free: (string | undefined)[] = header.map(columnKey);
  const answerFor = (field: F) => answers[`column.${field}`];
  const assign = (field: F, index: number) => {
    columns[field] = index;
    free[index] = undefined;
  };

  for (const field of fields) {
    const answer = answerFor(field);
    if (answer && answer !== NO_COLUMN) assign(field, answeredColumn(header, `column.${field}`, answer));
  }
  for (const field of fields.filter((unanswered) => !answerFor(unanswered))) {
    const key = keysOf(names[field]).find((name) => free.includes(name));
    if (key) assign(field, free.indexOf(key));
  }
  return { header, headerRow, columns, firstRow: head.find(({ number }) => number > headerRow) };
}

export function columnReports<F extends string>(layout: Layout<F>): ColumnReport[] {
  const { header, columns, furtherColumns, firstRow } = layout;
  const holds = (field: F, index: number) => columns[field] === index || furtherColumns?.[field]?.includes(index);
  return header.map((name, index) => ({
    name: excerptOf(name),
    sample: excerptOf(firstRow?.cells[index]),
    field: (Object.keys(columns) as F[]).find((field) => holds(field, index)),
  }));
}

export function columnQuestion<F extends string>(layout: Layout<F>, field: F): QuestionError {
  const choices = columnReports(layout).flatMap(({ name, sample }, index) =>
    name || sample ? { value: String(index + 1), label: [name, sample].filter(Boolean).join(': ') } : [],
  );
  const cause = problem('whichColumn', { field });
  return new QuestionError({ option: `column.${field}`, problem: cause, choices, row: layout.headerRow || 1 });
}

const TOTAL =
  /^(\p{L}+ )?((sub|grand )?totals?( value| assets| amount| balance)?|net worth|sum|(합\s?|소|총|누)?계|총합|총액|(총|순)\s?자산)\s?:?$/iu;
// Not `#VALUE!` or `#####`, which stand where a spreadsheet lost a date.
const REMARK = /^(#+ |```|\*|※|file creation time)/i;

/** A total, a footnote, a row of units or the header again: a row without a date that holds no data. */
export function isRemark<F extends string>(row: Row, layout: Layout<F>): boolean {
  const texts = row.cells.map(textOf).filter(Boolean);
  if (REMARK.test(texts[0]!) || TOTAL.test(texts[0]!)) return true;
  if (row.cells.every((cell, index) => cell === layout.header[index])) return true;
  const isUnits = row.number <= layout.headerRow + 2 && !texts.some((text) => /\d/.test(text));
  const isFootnote = texts.length === 1 && /\p{L}{2}.* .* /u.test(excerptOf(texts[0]));
  return isUnits || isFootnote;
}
