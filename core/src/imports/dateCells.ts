import { addDays, isDay, type Day } from '../dates';
import { problem } from '../problems';
import { DATE_ORDERS, QuestionError, wordChoices, type DateOrder } from './questions';
import { excerptOf, MOST_REMEMBERED, remembered, textOf, type Cell } from './table';

/** The day that a cell names under each order of its parts. */
type Readings = Partial<Record<DateOrder, Day>>;

const MONTHS = 'january february march april may june july august september october november december'.split(' ');
const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 80;

const TIME = /(?:T|\s)(?:(오전|오후)\s?)?(\d{1,2}):(\d\d)(?::(\d\d))?(?:\.\d+)?\s?([ap]m)?.*$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,?\s|\s?\(?[월화수목금토일]요일\)?|\s?\(\p{L}{1,3}\)/iu;

function dayOf(year: string, month: string, day: string): Day | undefined {
  const fullYear = year.length === 2 ? `${year < '70' ? 20 : 19}${year}` : year;
  const text = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isDay(text) ? text : undefined;
}

const inAnyOrder = (day: Day | undefined): Readings => (day ? { ymd: day, mdy: day, dmy: day } : {});

function withMonthName(parts: string[]): Readings {
  const at = parts.findIndex((part) => /^[a-z]{3}/.test(part));
  const month = String(MONTHS.findIndex((name) => name.startsWith(parts[at]!)) + 1);
  const [first = '', second = ''] = parts.filter((_, index) => index !== at);
  return inAnyOrder(first.length === 4 ? dayOf(first, month, second) : dayOf(second, month, first));
}

/** The date as written: a time and its zone are dropped, never applied. */
function readingsOf(cell: Cell): Readings {
  const written = textOf(cell);
  if (isDay(written)) return inAnyOrder(written);
  if (written.length > LONGEST_DATE) return {};
  const text = written
    .normalize('NFKC')
    .replace(/ as of .*/i, '')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .toLowerCase();
  if (/^[2-7]\d{4}([.,]\d+)?$/.test(text)) return inAnyOrder(addDays(SPREADSHEET_DAY_ZERO, parseInt(text)));
  if (/^\d{8}$/.test(text)) return inAnyOrder(dayOf(text.slice(0, 4), text.slice(4, 6), text.slice(6)));

  const parts = text
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[-./,\s년월일]+/)
    .filter(Boolean);
  if (parts.length !== 3) return {};
  if (parts.some((part) => /^[a-z]{3}/.test(part))) return withMonthName(parts);
  const [a, b, c] = parts as [string, string, string];
  if (a.length === 4 || text.includes('년')) return inAnyOrder(dayOf(a, b, c));
  return { ymd: dayOf(a, b, c), mdy: dayOf(c, a, b), dmy: dayOf(c, b, a) };
}

export const looksLikeDate = (cell: Cell) => Object.values(readingsOf(cell)).some(Boolean);

/** Seconds since midnight, where the cell gives a time. */
export function timeOfDay(cell: Cell | undefined): number | undefined {
  const [, korean, hours, minutes, seconds = '0', english] = TIME.exec(excerptOf(cell)) ?? [];
  if (hours === undefined) return undefined;
  const half = korean ?? english?.toLowerCase();
  const hour = half ? (Number(hours) % 12) + (half === '오후' || half === 'pm' ? 12 : 0) : Number(hours);
  return hour * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Shown every date of a file, it settles the one order that fits them all. */
export class DateSurvey {
  private readonly readings = remembered(readingsOf);
  private fitting: readonly DateOrder[] = DATE_ORDERS;
  private readonly doubtful = new Map<Cell, number>();

  see(cell: Cell, row: number) {
    const readings = this.readings(cell);
    if ((readings.ymd === readings.mdy && readings.mdy === readings.dmy) || this.doubtful.has(cell)) return;
    if (this.doubtful.size < MOST_REMEMBERED) this.doubtful.set(cell, row);
    this.fitting = this.fitting.filter((order) => readings[order]);
  }

  /** Throws a QuestionError where no order fits, or several that read a date differently. */
  reader(answer?: DateOrder): (cell: Cell) => Day | undefined {
    const order = answer ?? this.onlyOrder();
    return (cell) => this.readings(cell)[order];
  }

  private onlyOrder(): DateOrder {
    const orders = this.fitting.length > 0 ? this.fitting : DATE_ORDERS;
    for (const [cell, row] of this.doubtful) {
      if (new Set(orders.map((order) => this.readings(cell)[order])).size === 1) continue;
      const cause = problem('whichDateOrder', { value: excerptOf(cell) });
      throw new QuestionError({ option: 'dateOrder', problem: cause, choices: wordChoices(orders), row });
    }
    return orders[0]!;
  }
}
