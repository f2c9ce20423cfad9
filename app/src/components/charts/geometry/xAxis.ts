import { dayFromNumber, dayNumber, firstDayOf, monthOf, monthsBetween } from '@fire/core';
import type { Format } from '../../../utils/format';
import type { Extent, Scale } from './scale';

export type Axis = 'day' | 'month' | 'number';

/** A Day, a Month or a number, as the axis says. */
export type XOf<A extends Axis> = A extends 'number' ? number : string;

const monthNumber = (month: string) => monthsBetween('0000-01', month);
const monthFromNumber = (months: number) => `${Math.floor(months / 12)}-${String((months % 12) + 1).padStart(2, '0')}`;

/** Neighbouring days, and neighbouring months, are one apart. */
export function positionOf(axis: Axis, x: string | number): number {
  if (typeof x === 'number') return x;
  return axis === 'day' ? dayNumber(x) : monthNumber(x);
}

export function xAt<A extends Axis>(axis: A, position: number): XOf<A> {
  return (axis === 'day' ? dayFromNumber(position) : axis === 'month' ? monthFromNumber(position) : position) as XOf<A>;
}

export const LABEL_SIZE = 11;
const LABEL_GAP = 8;
const MOST_LABELS = 12;

/** Errs on the wide side of Inter's widths, and of a Korean font's. */
export function labelWidth(text: string): number {
  const ems = [...text].map((letter) => (/[ ,.]/.test(letter) ? 0.3 : /[MW₩m\u1100-\uffff]/.test(letter) ? 1 : 0.66));
  return LABEL_SIZE * ems.reduce((total, em) => total + em, 0);
}

function multiples(step: number, [low, high]: Extent, offset = 0): number[] | undefined {
  const first = Math.ceil((low - offset) / step);
  const count = Math.floor((high - offset) / step) - first + 1;
  return count > MOST_LABELS ? undefined : Array.from({ length: count }, (_, index) => (first + index) * step + offset);
}

interface Tick {
  position: number;
  text: string;
}

type TickFormat = Pick<Format, 'dayTick' | 'monthName'>;

const A_MONDAY = 4;
const DAY_STEPS = [1, 2, 7, 14];
const MONTH_STEPS = [1, 2, 3, 6, ...[1, 2, 5, 10, 20, 25, 50, 100, 200, 500].map((years) => years * 12)];
const NUMBER_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** Ways to tick the axis, finest first. Those with too many ticks are undefined. */
function tickings(axis: Axis, extent: Extent, format: TickFormat): (Tick[] | undefined)[] {
  if (axis === 'number') {
    return NUMBER_STEPS.map((step) =>
      multiples(step, extent)?.map((position) => ({ position, text: String(position) })),
    );
  }
  const spansYears = extent[1] - extent[0] >= (axis === 'day' ? 365 : 12);
  const monthText = (months: number) =>
    spansYears && months % 12 === 0 ? `${months / 12}` : format.monthName(monthFromNumber(months));
  const byMonth = (months: Extent, place: (months: number) => number) =>
    MONTH_STEPS.map((step) =>
      multiples(step, months)?.map((month) => ({ position: place(month), text: monthText(month) })),
    );
  if (axis === 'month') return byMonth(extent, (months) => months);

  const monthAt = (day: number) => monthNumber(monthOf(dayFromNumber(day)));
  const months: Extent = [monthAt(Math.ceil(extent[0]) - 1) + 1, monthAt(Math.floor(extent[1]))];
  return [
    ...DAY_STEPS.map((step) =>
      multiples(step, extent, A_MONDAY)?.map((position) => ({
        position,
        text: format.dayTick(dayFromNumber(position)),
      })),
    ),
    ...byMonth(months, (month) => dayNumber(firstDayOf(monthFromNumber(month)))),
  ];
}

export interface XLabel {
  text: string;
  centre: number;
}

/** The finest calendar labels that neither touch each other nor pass the chart's edges. */
export function xLabels(axis: Axis, extent: Extent, scale: Scale, chartWidth: number, format: TickFormat): XLabel[] {
  const place = ({ position, text }: Tick) => {
    const half = labelWidth(text) / 2;
    return { text, half, centre: Math.min(chartWidth - half, Math.max(half, scale(position))) };
  };
  const fitting = tickings(axis, extent, format)
    .map((ticks) => ticks?.map(place))
    .find((labels) =>
      labels
        ?.slice(1)
        .every(({ centre, half }, index) => centre - half >= labels[index]!.centre + labels[index]!.half + LABEL_GAP),
    );
  return fitting ?? [];
}
