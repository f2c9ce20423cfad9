import { compareText } from '../collections';
import { timeOfDay } from './dateCells';
import type { RowOrder } from './questions';
import type { Draft, RowReader } from './rowReader';

/** Room between one day's rows, for a row that is corrected and imported later. */
const SPACING_MS = 20;

function orderOf(drafts: readonly Draft[], { cells }: RowReader): RowOrder {
  const timeOf = ({ row }: Draft) => timeOfDay(cells.cell(row, 'date')) ?? 0;
  let rising = 0;
  for (let index = 1; index < drafts.length; index++) {
    const [before, after] = [drafts[index - 1]!, drafts[index]!];
    rising += compareText(after.fields.date, before.fields.date) || Math.sign(timeOf(after) - timeOf(before));
  }
  return rising < 0 ? 'newestFirst' : 'oldestFirst';
}

/** Oldest first, each with the `createdAt` that keeps its place among the rows of its day. */
export function inTimeOrder(drafts: readonly Draft[], reader: RowReader, start: string, answer?: RowOrder) {
  const order = answer ?? orderOf(drafts, reader);
  const sorted = (order === 'newestFirst' ? [...drafts].reverse() : [...drafts]).sort((a, b) =>
    compareText(a.fields.date, b.fields.date),
  );
  const startMs = Date.parse(start) + SPACING_MS;
  const stamps: string[] = [];
  let place = 0;
  const stamped = sorted.map((draft, index) => {
    place = draft.fields.date === sorted[index - 1]?.fields.date ? place + 1 : 0;
    return { draft, createdAt: (stamps[place] ??= new Date(startMs + place * SPACING_MS).toISOString()) };
  });
  return { order, stamped };
}
