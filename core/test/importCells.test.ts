import { describe, expect, test } from 'vitest';
import { csvText, hintsInFileName, unguardedCell } from '../src';
import { DateSurvey, timeOfDay } from '../src/imports/dateCells';
import { NumberSurvey, readAmount } from '../src/imports/numberCells';
import { tidySymbol } from '../src/imports/symbolCells';

function surveyed<S extends DateSurvey | NumberSurvey>(survey: S, cells: (string | number)[]) {
  cells.forEach((cell, index) => survey.see(cell, index + 2));
  return survey;
}
const daysOf = (...cells: (string | number)[]) => cells.map(surveyed(new DateSurvey(), cells).reader());
const markOf = (...cells: string[]) => surveyed(new NumberSurvey(), cells).mark();

describe('dates', () => {
  test.each([
    '2024-01-05',
    '2024/1/5',
    '2024. 1. 5.',
    '2024- 01- 05',
    '2024년 1월 5일',
    '2024. 1. 5. 오후 11:30:00',
    '2024.01.05 (금)',
    '20240105',
    20240105,
    45296,
    '5 January 2024',
    'Jan 5, 2024',
    'Friday, January 5th, 2024',
    '05-Jan-24',
    '2024-01-05 00:00:00+09:00',
    '2024-01-05T23:30:00-08:00',
    '2024-01-05 as of 2024-01-02',
  ])('%s is 5 January 2024', (cell) => expect(daysOf(cell)).toEqual(['2024-01-05']));

  test.each(['2024-02-30', '31/31/2024', '2024-01', '1234', 'Foo 5, 2024', 'soon'])('%s is no date', (cell) =>
    expect(daysOf(cell)).toEqual([undefined]),
  );

  test('one day over 12 settles the order of a whole file', () => {
    expect(daysOf('01/02/2024', '13/02/2024')).toEqual(['2024-02-01', '2024-02-13']);
    expect(daysOf('01/02/2024', '02/13/2024')).toEqual(['2024-01-02', '2024-02-13']);
    expect(daysOf('03/03/2024')).toEqual(['2024-03-03']);
  });

  test.each([[['01/02/2024', '03/04/2024']], [['24.01.05']], [['13/01/2024', '01/13/2024']]])(
    '%j is asked about',
    (cells) => expect(() => daysOf(...cells)).toThrow(/more than one date/),
  );

  test('times of day', () => {
    expect(['1/5/2024 12:01 AM', '2024. 1. 5. 오후 1:00', '2024-01-05'].map(timeOfDay)).toEqual([
      60,
      46_800,
      undefined,
    ]);
  });
});

describe('numbers', () => {
  test.each([
    ['$1,259.59', 'point', '1259.59', '$'],
    ['-$694.48', 'point', '-694.48', '$'],
    ['($5.00)', 'point', '-5', '$'],
    ['₩70,000', 'point', '70000', 'KRW'],
    ['70,000원', 'point', '70000', 'KRW'],
    ['10주', 'point', '10', undefined],
    ['1.5E-07', 'point', '0.00000015', undefined],
    ['１２.５', 'point', '12.5', undefined],
    ['1.259,59 €', 'comma', '1259.59', 'EUR'],
    ['1\u00a0259,5', 'comma', '1259.5', undefined],
    [0.1 + 0.2, 'comma', '0.3', undefined],
  ] as const)('%s', (cell, mark, value, unit) => expect(readAmount(cell, mark)).toEqual({ value, unit }));

  test.each(['12,5', '1,23,456', '1.2.3', '44.02M', '5%', 'about 5', '#DIV/0!', '1e999', '.'])(
    '%s is refused',
    (cell) => expect(readAmount(cell, 'point')).toBeUndefined(),
  );

  test('any one unambiguous number settles the mark, and none is a question', () => {
    expect([markOf('1.234', '0,5'), markOf('1,234', '0.125'), markOf('1,234,567'), markOf('₩70,000')]).toEqual([
      'comma',
      'point',
      'point',
      'point',
    ]);
    expect(() => markOf('10', '1.234')).toThrow(/"1.234" can be read as more than one number/);
    expect(() => markOf('1.234', '1,5', '2.5')).toThrow(/more than one number/);
  });
});

test('symbols as other sites write them', () => {
  const written = ['005930.ks', 'A005930', 'KRX:005930', 'NYSEARCA:SPY', 'KRW-BTC', 'KRW=X', 'EURUSD=X'];
  expect(written.map(tidySymbol)).toEqual(['005930', '005930', '005930', 'SPY', 'BTC-KRW', 'USD/KRW', 'EUR/USD']);
});

test.each([
  ['spy_us_d.csv', 'SPY', undefined],
  ['HistoricalData_SPY_5Y.csv', 'SPY', undefined],
  ['ACME ETF Stock Price History.csv', 'ACME', undefined],
  ['005930.KS (1).csv', '005930', undefined],
  ['BTC_USD 과거 데이터.csv', 'BTC-USD', undefined],
  ['USD_KRW Historical Data.csv', 'USD/KRW', undefined],
  ['data_1234_20250304.csv', undefined, '2025-03-04'],
])('the name %s suggests %s and %s', (name, symbol, date) => {
  expect(hintsInFileName(name, (known) => known === 'SPY')).toEqual({ symbol, date });
});

describe('written CSV', () => {
  test('keeps numbers as numbers and formulas as text', () => {
    expect(csvText([[-5, '-1.5', '=1+1', '+82 10', '@me', '-x', 'a;=b', 'say "hi"', undefined]])).toBe(
      `\uFEFF-5,-1.5,'=1+1,'+82 10,'@me,'-x,"a;=b","say ""hi""",\r\n`,
    );
  });

  test.each(['=1+1', "'=1+1", "''-", "'tis", '-'])('%s reads back as it was', (text) => {
    expect(unguardedCell(csvText([[text]]).trim())).toBe(text);
  });
});
