import { expect, test } from 'vitest';
import { currencyInSymbol, mergeInstruments, parseRecord, searchInstruments, WELL_KNOWN_INSTRUMENTS } from '../src';

const found = (query: string) => searchInstruments(WELL_KNOWN_INSTRUMENTS, query).map(({ symbol }) => symbol);

test('each well-known instrument is listed once, in a form that a record accepts', () => {
  expect(mergeInstruments(WELL_KNOWN_INSTRUMENTS)).toHaveLength(WELL_KNOWN_INSTRUMENTS.length);
  for (const { nameKo, ...instrument } of WELL_KNOWN_INSTRUMENTS) {
    expect(parseRecord('own-instruments', instrument, { latestDay: '2026-01-01' })).toMatchObject(instrument);
    expect(currencyInSymbol(instrument.symbol) ?? 'USD').toBe(instrument.currency);
    if (instrument.currency === 'KRW') expect(nameKo).toBeTruthy();
  }
});

test.each([
  ['qqq', ['QQQ', 'QQQM']],
  ['v', ['V', 'VOO']],
  ['삼성전자', ['005930', '005935']],
  ['삼성 전자'.normalize('NFD'), ['005930', '005935']],
  ['005930.KS', ['005930']],
  ['brk-b', ['BRK.B']],
  ['btc', ['BTC-USD', 'BTC-KRW']],
  ['비트', ['BTC-USD', 'BTC-KRW']],
  ['s&p 500', ['SPY', 'VOO']],
  ['dividend schwab', ['SCHD']],
  ['google', ['GOOGL', 'GOOG']],
  ['tiger 미국s&p', ['360750']],
])('"%s" finds %j first', (query, first) => {
  expect(found(query).slice(0, first.length)).toEqual(first);
});

test('a query of punctuation finds nothing, and an empty one the start of the list', () => {
  expect(found('%')).toEqual([]);
  expect(found(' ').slice(0, 2)).toEqual(['SPY', 'QQQ']);
});
