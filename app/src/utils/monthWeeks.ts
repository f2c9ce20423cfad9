import { daysIn, firstDayOf, lastDayOf, weekdayOf, type Day, type Month } from '@fire/core';

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** The month's days in weeks from Sunday, with undefined in the places of other months' days. */
export function monthWeeks(month: Month): (Day | undefined)[][] {
  const first = firstDayOf(month);
  const days = daysIn({ from: first, to: lastDayOf(month) });
  const lead = weekdayOf(first);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    WEEKDAYS.map((weekday) => days[week * 7 + weekday - lead]),
  );
}
