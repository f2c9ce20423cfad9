import { compareText, groupBy } from '../collections';
import { timeOfDay } from './dateCells';
import type { RowOrder } from './questions';
import type { Draft, RowReader } from './rowReader';

/** Room between one day's rows, for a row that is corrected and imported later. */
const SPACING_MS = 20;

interface Timed {
  draft: Draft;
  time: number | undefined;
}

const byMoment = (a: Timed, b: Timed) =>
  compareText(a.draft.fields.date, b.draft.fields.date) || Math.sign((a.time ?? 0) - (b.time ?? 0));

const risingIn = (rows: readonly Timed[]) =>
  rows.reduce((rising, row, index) => rising + byMoment(row, rows[index - 1] ?? row), 0);

/** Judged holding by holding first, as a file may be grouped by account or symbol. */
function orderOf(rows: readonly Timed[]): RowOrder {
  const holdings = groupBy(rows, ({ draft }) => `${draft.account?.id} ${draft.fields.symbol}`);
  const rising = [...holdings.values()].reduce((sum, own) => sum + risingIn(own), 0) || risingIn(rows);
  return rising < 0 ? 'newestFirst' : 'oldestFirst';
}

/** Oldest first, each with the `createdAt` that keeps its place among the rows of its day. */
export function inTimeOrder(drafts: readonly Draft[], { cells }: RowReader, start: string, answer?: RowOrder) {
  const rows = drafts.map((draft): Timed => ({ draft, time: timeOfDay(cells.cell(draft.row, 'date')) }));
  const order = answer ?? orderOf(rows);
  if (order === 'newestFirst') rows.reverse();
  rows.forEach((row, index) => {
    const before = rows[index - 1];
    if (before?.draft.fields.date === row.draft.fields.date) row.time ??= before.time;
  });
  const sorted = rows.sort(byMoment).map(({ draft }) => draft);
  const startMs = Date.parse(start) + SPACING_MS;
  const stamps: string[] = [];
  let place = 0;
  const stamped = sorted.map((draft, index) => {
    place = draft.fields.date === sorted[index - 1]?.fields.date ? place + 1 : 0;
    return { draft, createdAt: (stamps[place] ??= new Date(startMs + place * SPACING_MS).toISOString()) };
  });
  return { order, stamped };
}
