import { dayNumber } from '@fire/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { barPath, barSpans } from '../../src/components/charts/geometry/bars';
import {
  areaPath,
  clearEndOf,
  runsOf,
  stackLayers,
  strokePaths,
  thinned,
} from '../../src/components/charts/geometry/paths';
import { arcPath, wedgesOf, wedgeToward } from '../../src/components/charts/geometry/pie';
import { extentOf, linearScale, nearestIndex, valueAxis } from '../../src/components/charts/geometry/scale';
import { labelWidth, positionOf, xAt, xLabels } from '../../src/components/charts/geometry/xAxis';
import { formats } from '../../src/utils/format';

const SEEDED = { seed: 1, numRuns: 300 };
const samples = (...ys: (number | null)[]) => ys.map((y, x) => ({ x, y }));

describe('the value axis', () => {
  test.each([
    [
      [0, 97],
      [0, 50, 100],
    ],
    [
      [-130, 260],
      [-200, -100, 0, 100, 200, 300],
    ],
    [
      [0.1, 0.3],
      [0.1, 0.15, 0.2, 0.25, 0.3],
    ],
    [
      [100, 100],
      [98, 99, 100, 101, 102],
    ],
    [
      [0, 0],
      [0, 0.5, 1],
    ],
  ])('%j has round ticks', (extent: any, ticks) => expect(valueAxis(extent, 4).ticks).toEqual(ticks));

  test('encloses any data in a few ticks that all read differently', () => {
    const cents = fc.integer({ min: -1e15, max: 1e15 }).map((value) => value / 100);
    fc.assert(
      fc.property(cents, cents.map(Math.abs), fc.constantFrom('en', 'ko'), (low, span, language) => {
        const { ticks, step, domain } = valueAxis([low, low + span], 4);
        const slack = step * 1e-4;
        expect(domain[0]).toBeLessThanOrEqual(low + slack);
        expect(domain[1]).toBeGreaterThanOrEqual(low + span - slack);
        expect(ticks.length).toBeLessThanOrEqual(7);
        expect(new Set(ticks.map((tick) => formats[language].compact(tick, { step }))).size).toBe(ticks.length);
      }),
      SEEDED,
    );
  });

  test('values that are missing or not finite have no extent', () => {
    expect(extentOf([null, NaN, Infinity])).toBeUndefined();
    expect(extentOf([3, null, -1, NaN])).toEqual([-1, 3]);
  });
});

describe('the x axis', () => {
  const WIDTH = 294;
  const labels = (axis, from: number, to: number, language = 'en') =>
    xLabels(axis, [from, to], linearScale([from, to], [55, WIDTH - 7]), WIDTH, formats[language]);
  const dayTexts = (from: string, to: string) => labels('day', dayNumber(from), dayNumber(to)).map(({ text }) => text);

  test('follows the calendar', () => {
    expect(dayTexts('2025-03-01', '2025-03-31')).toEqual(['3 Mar', '17 Mar', '31 Mar']);
    expect(dayTexts('2024-10-15', '2025-02-10')).toEqual(['Nov', 'Dec', 'Jan', 'Feb']);
    expect(dayTexts('2023-03-01', '2025-02-10')).toEqual(['Jul', '2024', 'Jul', '2025']);
    expect(dayTexts('2027-01-06', '2041-03-01')).toEqual(['2030', '2035', '2040']);
    expect(dayTexts('2025-03-03', '2025-03-03')).toEqual(['3 Mar']);
  });

  test('always has labels, and none collides or is cut on a small phone', () => {
    const range = fc.oneof(
      fc.tuple(fc.constant('day'), fc.integer({ min: 0, max: 25_000 }), fc.oneof(fc.nat(200), fc.nat(40_000))),
      fc.tuple(fc.constant('month'), fc.integer({ min: 23_000, max: 25_000 }), fc.oneof(fc.nat(30), fc.nat(1200))),
      fc.tuple(fc.constant('number'), fc.nat(3), fc.nat(1200)),
    );
    fc.assert(
      fc.property(range, fc.constantFrom('en', 'ko'), ([axis, from, length], language) => {
        const placed = labels(axis, from, from + length, language);
        const edges = [
          0,
          ...placed.flatMap(({ centre, text }) => [centre - labelWidth(text) / 2, centre + labelWidth(text) / 2]),
          WIDTH,
        ];
        expect(placed.length).toBeGreaterThan(0);
        expect(edges.filter((edge, index) => edge < edges[index - 1] - 1e-9)).toEqual([]);
      }),
      SEEDED,
    );
  });

  test('positions turn back into the same days and months', () => {
    expect(xAt('day', positionOf('day', '2024-02-29'))).toBe('2024-02-29');
    expect(xAt('month', positionOf('month', '2024-12') + 1)).toBe('2025-01');
  });

  test('the cursor goes to the nearest stop', () => {
    expect([-5, 1.4, 1.6, 7, 99].map((x) => nearestIndex([1, 2, 10], x))).toEqual([0, 0, 1, 2, 2]);
  });
});

test('a won axis has no half won, even when every value is zero', () => {
  expect(valueAxis([0, 0], 2, 1).ticks).toEqual([0, 1]);
});

describe('lines', () => {
  test("a level's label keeps out of the line's way", () => {
    const [risingFromIt, risingToIt] = [samples(95, 80, 50, 10), samples(180, 160, 130, 100)].map(
      (line) => runsOf(line)[0],
    );
    expect([clearEndOf(risingFromIt, 100), clearEndOf(risingToIt, 100)]).toEqual(['end', 'start']);
  });

  test('break at a missing value, leaving lone points', () => {
    expect(runsOf(samples(100, null, 106, 107, NaN)).map((run) => run.length)).toEqual([1, 2]);
    expect(areaPath(runsOf(samples(100)), 0)).toBe('');
  });

  test('are dashed on both sides of a dashed point', () => {
    const run = [0, 1, 2, 3].map((x) => ({ x, y: 0, dashed: x === 1 }));
    expect(strokePaths([run])).toEqual({ dashed: 'M0.0 0.0L1.0 0.0L2.0 0.0', solid: 'M2.0 0.0L3.0 0.0' });
  });

  test('thinning keeps the ends and the extremes, in two points a pixel', () => {
    const run = Array.from({ length: 10_000 }, (_, index) => ({ x: index / 40, y: Math.sin(index) * index }));
    const kept = thinned(run);
    expect(kept.length).toBeLessThanOrEqual(502);
    expect([kept[0], kept.at(-1)]).toEqual([run[0], run.at(-1)]);
    expect(extentOf(kept.map(({ y }) => y))).toEqual(extentOf(run.map(({ y }) => y)));
  });

  test('stacked layers lie on each other', () => {
    expect(stackLayers([samples(1, 2), samples(10, -1)])[1]).toEqual([
      { x: 0, base: 1, y: 11 },
      { x: 1, base: 2, y: 1 },
    ]);
  });
});

test('stacked bars pile gains above zero and losses below, and a tiny one still shows', () => {
  expect(barSpans([5, -2, 0, 3, -1, null]).map(({ from, to }) => [from, to])).toEqual([
    [0, 5],
    [0, -2],
    [5, 8],
    [-2, -3],
  ]);
  expect(barPath(0, 10, 50, 49.99, false)).toMatch(/^M0 50v-1q/);
});

test('a pie leaves out what is not above zero, and one slice is a whole ring', () => {
  const wedges = wedgesOf([1, -5, 3, 0]);
  expect(wedges).toEqual([
    { index: 0, share: 0.25, start: 0 },
    { index: 2, share: 0.75, start: 0.25 },
  ]);
  expect([wedgeToward(wedges, 1, -1)?.index, wedgeToward(wedges, -1, -1)?.index]).toEqual([0, 2]);
  expect(arcPath(wedgesOf([7])[0], 10)).toContain('0.00 10.00A');
});
