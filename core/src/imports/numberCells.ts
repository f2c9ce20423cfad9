import { decimalText } from '../money';
import { problem } from '../problems';
import { DECIMAL_MARKS, QuestionError, wordChoices, type DecimalMark } from './questions';
import { excerptOf, type Cell } from './table';
import { currencyOfUnit } from './units';

export interface Amount {
  /** Plain decimal text. */
  value: string;
  /** The currency code written beside it, or `$`, which several currencies use. */
  unit?: string;
}

const LONGEST_NUMBER = 100;
const PLAIN = /^\d{1,40}(\.\d{1,60})?$/;
const DRESSED =
  /^([-+]?)(US\$|[$₩\\€£]|[A-Z]{3})? ?(-?)([\d.,][\d.,' ]*?)([eE][-+]?\d\d?)? ?([$₩€£원주개]|달러|[A-Z]{3}|shares?)?$/;

const SHAPES: Record<DecimalMark, RegExp> = {
  point: /^(?=.*\d)(\d*|[1-9]\d{0,2}([,' ]\d{3})+)(\.\d*)?$/,
  comma: /^(?=.*\d)(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d*)?$/,
};

/** The ways in which files say that there is no value. */
export const isNothing = (cell: Cell) => typeof cell === 'string' && /^(|-{1,2}|—|\.|null|nan|#?n\/?a|nd)$/i.test(cell);

function undress(written: string) {
  if (written.length > LONGEST_NUMBER) return undefined;
  const text = written.normalize('NFKC').replace('−', '-').replace(/’/g, "'");
  const bracketed = /^\((.*)\)$/.exec(text)?.[1];
  const [, sign, before, innerSign, digits, exponent = '', after] = DRESSED.exec(bracketed ?? text) ?? [];
  if (digits === undefined) return undefined;
  const negative = bracketed !== undefined || sign === '-' || innerSign === '-';
  return { negative, digits, exponent, unit: currencyOfUnit(before ?? after ?? '') };
}

export function readAmount(cell: Cell, mark: DecimalMark): Amount | undefined {
  // A spreadsheet shows 15 digits. Those after them are the noise of binary fractions.
  if (typeof cell === 'number') return { value: decimalText(cell.toPrecision(15)) };
  if (mark === 'point' && PLAIN.test(cell)) return { value: cell };
  const parts = undress(cell);
  if (!parts || !SHAPES[mark].test(parts.digits)) return undefined;
  const digits = parts.digits.replace(mark === 'point' ? /[,' ]/g : /[.' ]/g, '').replace(',', '.');
  return { value: decimalText(`${parts.negative ? '-' : ''}${digits}${parts.exponent}`), unit: parts.unit };
}

/** Shown every number of a file, it settles whether 1.234 is about one or about a thousand. */
export class NumberSurvey {
  private readonly proofs = { point: 0, comma: 0 };
  private doubtful?: { cell: string; row: number };

  see(cell: Cell, row: number) {
    if (typeof cell === 'number' || /^\d*$/.test(cell)) return;
    const parts = PLAIN.test(cell) ? { digits: cell, unit: undefined } : undress(cell);
    if (!parts || !/[.,]/.test(parts.digits)) return;
    const [point, comma] = [SHAPES.point.test(parts.digits), SHAPES.comma.test(parts.digits)];
    if (point !== comma) this.proofs[point ? 'point' : 'comma'] += 1;
    else if (point && parts.unit === 'KRW') this.proofs[parts.digits.includes(',') ? 'point' : 'comma'] += 1;
    else if (point) this.doubtful ??= { cell, row };
  }

  /** `customary` is the mark that the file's separator or language implies. Throws a QuestionError. */
  mark(customary?: DecimalMark): DecimalMark {
    const { point, comma } = this.proofs;
    const proven = comma > point ? 'comma' : 'point';
    if (!this.doubtful || point > 0 !== comma > 0) return proven;
    if (customary && (point + comma === 0 || customary === proven)) return customary;
    const { cell, row } = this.doubtful;
    const cause = problem('whichDecimalMark', { value: excerptOf(cell) });
    throw new QuestionError({ option: 'decimal', problem: cause, choices: wordChoices(DECIMAL_MARKS), row });
  }
}
