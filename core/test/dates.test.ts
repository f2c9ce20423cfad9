import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addMonths, isDay, lastDayOf, localDayOf, monthsIn } from '../src';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Asia/Seoul', '2024-03-04T23:30:00Z', '2024-03-05'],
  ['America/Los_Angeles', '2024-03-06T07:30:00Z', '2024-03-05'],
])('today in %s is the local day, and day arithmetic ignores the zone', (zone, instant, day) => {
  vi.stubEnv('TZ', zone);
  expect(localDayOf(new Date(instant))).toBe(day);
  expect([addDays('2024-03-09', 2), addMonths('2024-02-10', 1)]).toEqual(['2024-03-11', '2024-03-10']);
});

test('adding months clamps to the end of the month', () => {
  expect([addMonths('2024-01-31', 1), addMonths('2023-01-31', 1), lastDayOf('2024-12')]).toEqual([
    '2024-02-29',
    '2023-02-28',
    '2024-12-31',
  ]);
  expect(monthsIn('2023-12', '2024-02')).toEqual(['2023-12', '2024-01', '2024-02']);
});

test('only real calendar days are days', () => {
  expect(['2024-02-29', '2023-02-29', '2024-02-30', '2024-13-01', '24-01-01', '2024-1-1'].filter(isDay)).toEqual([
    '2024-02-29',
  ]);
});
