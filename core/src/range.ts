import type { RangeQuery } from './api';
import { monthOf, type Day } from './dates';

/** The rows that a range asks for, out of rows that are oldest first. */
export function withinRange<T extends { date: Day }>(
  rows: readonly T[],
  { from = '', to, lastOf, lead }: RangeQuery,
): T[] {
  const through = rows.filter(({ date }) => to === undefined || date <= to);
  const inside = through.filter(({ date }) => date >= from);
  const before = lead ? through.slice(0, through.length - inside.length).slice(-1) : [];
  const endsMonth = ({ date }: T, index: number) => monthOf(date) !== monthOf(inside[index + 1]?.date ?? '');
  return [...before, ...(lastOf ? inside.filter(endsMonth) : inside)];
}
