import { roundStep, withoutNoise } from '@fire/core';

export type Extent = readonly [low: number, high: number];

/** The least and greatest of the finite values, or undefined if there are none. */
export function extentOf(values: Iterable<number | null>): Extent | undefined {
  let low = Infinity;
  let high = -Infinity;
  for (const value of values) {
    if (value === null || !Number.isFinite(value)) continue;
    if (value < low) low = value;
    if (value > high) high = value;
  }
  return low <= high ? [low, high] : undefined;
}

export type Scale = (value: number) => number;

/** An extent of one value maps to the middle. */
export function linearScale([low, high]: Extent, [start, end]: Extent): Scale {
  return (value) => (high === low ? (start + end) / 2 : start + ((value - low) / (high - low)) * (end - start));
}

export interface ValueAxis {
  domain: Extent;
  step: number;
  ticks: number[];
}

const FLAT_MARGIN = 0.02;

/** Round ticks that enclose the extent in about `intervals` steps, none finer than `leastStep`. */
export function valueAxis([least, most]: Extent, intervals: number, leastStep = 0): ValueAxis {
  const size = Math.max(Math.abs(least), Math.abs(most));
  const flat = most - least <= size * 1e-9;
  const margin = flat ? size * FLAT_MARGIN : 0;
  const [low, high] = size < 1e-12 ? [0, 1] : [least - margin, most + margin];
  const step = roundStep(Math.max(leastStep, (high - low) / intervals));
  const first = Math.floor(withoutNoise(low / step));
  const last = Math.max(first + 1, Math.ceil(withoutNoise(high / step)));
  const ticks = Array.from({ length: last - first + 1 }, (_, index) => withoutNoise((first + index) * step));
  return { domain: [ticks[0]!, ticks.at(-1)!], step, ticks };
}

/** The index of the sorted value that is closest to `target`. */
export function nearestIndex(sorted: readonly number[], target: number): number {
  let low = 0;
  let high = sorted.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (target > (sorted[middle]! + sorted[middle + 1]!) / 2) low = middle + 1;
    else high = middle;
  }
  return low;
}
