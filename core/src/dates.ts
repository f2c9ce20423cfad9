import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';

/** A calendar day, `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;
/** A calendar month, `YYYY-MM`. */
export type Month = string;

export interface DayRange {
  from: Day;
  to: Day;
}

const MS_PER_DAY = 86_400_000;

const partsOf = (day: Day) => [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8, 10))] as const;

export function isDay(text: string): boolean {
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && isExists(...partsOf(text));
}

export function isMonth(text: string): boolean {
  return isDay(`${text}-01`);
}

/** The day that an instant falls on in the device's time zone. */
export function localDayOf(instant: Date): Day {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function utcDayOf(instant: Date): Day {
  return instant.toISOString().slice(0, 10);
}

/** Local noon, which no daylight-saving change moves to another day. For pickers and formatters. */
export function localDateOf(day: Day): Date {
  return new Date(...partsOf(day), 12);
}

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(day) / MS_PER_DAY;
}

export function dayFromNumber(days: number): Day {
  return utcDayOf(new Date(days * MS_PER_DAY));
}

export function addDays(day: Day, days: number): Day {
  return dayFromNumber(dayNumber(day) + days);
}

export function daysBetween(from: Day, to: Day): number {
  return dayNumber(to) - dayNumber(from);
}

/** Clamps to the month's end: 31 January and one month is 28 February. */
export function addMonths(day: Day, months: number): Day {
  return localDayOf(addCalendarMonths(localDateOf(day), months));
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function yearOf(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(0, 4));
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
  return addDays(addMonths(firstDayOf(month), 1), -1);
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(addMonths(firstDayOf(month), months));
}

export function monthsBetween(from: Month, to: Month): number {
  return (yearOf(to) - yearOf(from)) * 12 + Number(to.slice(5, 7)) - Number(from.slice(5, 7));
}

export function daysIn({ from, to }: DayRange): Day[] {
  const first = dayNumber(from);
  return Array.from({ length: Math.max(0, dayNumber(to) - first + 1) }, (_, offset) => dayFromNumber(first + offset));
}

export function monthsIn(from: Month, to: Month): Month[] {
  return Array.from({ length: Math.max(0, monthsBetween(from, to) + 1) }, (_, offset) => shiftMonth(from, offset));
}

/** How many of the date-sorted items fall on or before `day`. */
export function countThrough(sorted: readonly { date: Day }[], day: Day): number {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle]!.date <= day) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The last of the date-sorted items on or before `day`. */
export function lastThrough<T extends { date: Day }>(sorted: readonly T[], day: Day): T | undefined {
  return sorted[countThrough(sorted, day) - 1];
}
