import type { Day } from '../dates';
import { dec, decimalText } from '../money';
import { fieldProblem, invalidFields, problem, ProblemError, type ProblemCode, type ProblemParams } from '../problems';
import { DateSurvey } from './dateCells';
import type { Layout } from './layout';
import { NumberSurvey, readAmount, type Amount } from './numberCells';
import type { Answers, DateOrder, DecimalMark } from './questions';
import { excerptOf, textOf, vocabulary, wordKey, type Cell, type Row, type Table } from './table';
import { columnUnitsOf, currencyOfCell, type ColumnUnit } from './units';

const FLAGS = vocabulary({ yes: 'true|yes|y|1|예|네', no: 'false|no|n|0|아니오|아니요' });

/** A refusal of one field, in the shape that a record's validation gives. */
export function cellError(field: string, code: ProblemCode, params?: ProblemParams): ProblemError {
  return new ProblemError(invalidFields(fieldProblem(field, code, params).fields!));
}

/** Reads the cells of one file by field, in the date order and with the decimal mark that its whole content proves. */
export class CellReader<F extends string> {
  private readonly units: ColumnUnit[];

  constructor(
    readonly layout: Layout<F>,
    readonly dayOf: (cell: Cell) => Day | undefined,
    readonly mark: DecimalMark,
  ) {
    this.units = columnUnitsOf(layout.header);
  }

  has(field: F): boolean {
    return this.layout.columns[field] !== undefined;
  }

  cell(row: Row, field: F): Cell {
    return row.cells[this.layout.columns[field] ?? -1] ?? '';
  }

  text(row: Row, field: F): string | undefined {
    return textOf(this.cell(row, field)) || undefined;
  }

  day(row: Row, field: F): Day | undefined {
    const cell = this.cell(row, field);
    const day = this.dayOf(cell);
    if (day || cell === '') return day;
    throw cellError(field, 'cellNotADate', { value: excerptOf(cell) });
  }

  amount(row: Row, field: F, column = this.layout.columns[field] ?? -1): Amount | undefined {
    const cell = row.cells[column] ?? '';
    if (cell === '' || cell === '-' || cell === '--' || cell === '—') return undefined;
    const amount = readAmount(cell, this.mark);
    if (!amount) throw cellError(field, 'cellNotANumber', { value: excerptOf(cell) });
    const { unit, scale, currencyColumn } = this.units[column]!;
    if (scale) amount.value = decimalText(dec(amount.value).times(scale));
    if (currencyColumn !== undefined) amount.unit = currencyOfCell(row.cells[currencyColumn] ?? '') ?? amount.unit;
    amount.unit ??= unit;
    return amount;
  }

  /** Those of every column that holds the field. */
  amounts(row: Row, field: F): Amount[] {
    const columns = [this.layout.columns[field], ...(this.layout.furtherColumns?.[field] ?? [])];
    return columns.flatMap((column) => this.amount(row, field, column) ?? []);
  }

  /** What the field's column counts in: 10,000 for 만원. */
  scaleOf(field: F): number {
    return Number(this.units[this.layout.columns[field] ?? -1]?.scale ?? 1);
  }

  currency(row: Row, field: F): string | undefined {
    return currencyOfCell(this.cell(row, field));
  }

  flag(row: Row, field: F): boolean | undefined {
    const cell = this.cell(row, field);
    if (cell === '') return undefined;
    const flag = FLAGS.get(wordKey(cell));
    if (flag) return flag === 'yes';
    throw cellError(field, 'cellNotYesOrNo', { value: excerptOf(cell) });
  }

  /** An unquoted `1,259.59` would shift every cell after it. */
  refuseExtraCells({ cells }: Row) {
    const width = this.layout.header.length;
    if (cells.length > width && cells.slice(width).some((cell) => cell !== '')) {
      throw new ProblemError(problem('rowHasExtraCells'));
    }
  }
}

export const isKorean = ({ header }: Layout<string>) => header.some((name) => /[가-힣]/.test(textOf(name)));

/** Looks through the whole table once. Throws a QuestionError where its dates or numbers stay ambiguous. */
export async function surveyCells<F extends string>(
  table: Table,
  layout: Layout<F>,
  columns: { dates: (number | undefined)[]; numbers: (number | undefined)[] },
  answers: Answers,
): Promise<CellReader<F>> {
  const [dates, numbers] = [new DateSurvey(), new NumberSurvey()];
  await table.scan(({ number, cells }) => {
    if (number <= layout.headerRow) return;
    for (const column of columns.dates) if (column !== undefined) dates.see(cells[column] ?? '', number);
    for (const column of columns.numbers) if (column !== undefined) numbers.see(cells[column] ?? '', number);
  });
  // Where decimals follow a comma, spreadsheets separate with semicolons.
  const customary = table.separator === ',' || (isKorean(layout) && table.separator !== ';') ? 'point' : undefined;
  return new CellReader(
    layout,
    dates.reader(answers.dateOrder as DateOrder | undefined),
    (answers.decimal as DecimalMark | undefined) ?? numbers.mark(customary),
  );
}
