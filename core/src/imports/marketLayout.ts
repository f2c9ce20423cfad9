import { rateSymbol } from '../market/symbols';
import { problem, ProblemError } from '../problems';
import { isColumnName, keysOf, MARKET_COLUMNS, columnKey, type MarketField } from './columnNames';
import { columnQuestion, type Layout } from './layout';
import type { SeriesSummary } from './reports';
import { tidySymbol, type SymbolBook } from './symbolCells';
import { textOf, wordKey, type Cell, type Table } from './table';

/** A column of closes or of dividends. It has a symbol of its own where the header gives one. */
export interface ValueColumn {
  kind: SeriesSummary['kind'];
  column: number;
  symbol?: string;
}

/** The country codes in the names of FRED's rates: DEXKOUS is KO per US. */
// prettier-ignore
const FRED_CURRENCIES: Record<string, string | undefined> = {
  US: 'USD', KO: 'KRW', JP: 'JPY', EU: 'EUR', UK: 'GBP', CH: 'CNY', CA: 'CAD', AL: 'AUD', NZ: 'NZD', SZ: 'CHF', HK: 'HKD',
  SI: 'SGD', TA: 'TWD', TH: 'THB', IN: 'INR', MX: 'MXN', BZ: 'BRL', SD: 'SEK', NO: 'NOK', DN: 'DKK', SF: 'ZAR', MA: 'MYR',
};

function fredRate(name: string): string | undefined {
  const [, quoted = '', based = ''] = /^D?EX(..)(..)$/.exec(name) ?? [];
  const [base, quote] = [FRED_CURRENCIES[based], FRED_CURRENCIES[quoted]];
  return base && quote && rateSymbol(base, quote);
}

/** The European Central Bank heads each column with a currency and gives what one euro buys. */
const isEuroTable = (names: readonly string[]) =>
  ['USD', 'JPY', 'GBP'].every((code) => names.includes(code)) && !names.includes('EUR');

/** yfinance writes a row of tickers and a row with the word Date below the column names. */
export function tickerRowOf(table: Table, layout: Layout<MarketField>) {
  const [tickers, dateName] = table.head.filter(({ number }) => number > layout.headerRow);
  if (wordKey(tickers?.cells[0]) !== 'ticker' || wordKey(dateName?.cells[0]) !== 'date') return undefined;
  const closeKeys = keysOf(MARKET_COLUMNS.close);
  const values = layout.header.flatMap((name, column): ValueColumn[] =>
    column > 0 && closeKeys.includes(columnKey(name))
      ? [{ kind: 'closes', column, symbol: textOf(tickers!.cells[column]) }]
      : [],
  );
  const { open, high, low, volume } = values.length === 1 ? layout.columns : ({} as Layout<MarketField>['columns']);
  const columns: Layout<MarketField>['columns'] = { date: 0, close: values[0]?.column, open, high, low, volume };
  const firstRow = table.head.find(({ number }) => number > dateName!.number);
  return { values, layout: { ...layout, headerRow: dateName!.number, columns, firstRow } };
}

/** None for a list of symbols. Throws a QuestionError where no column is known to hold closes or dividends. */
export function valueColumnsOf(layout: Layout<MarketField>, symbols: SymbolBook, given?: string): ValueColumn[] {
  const { close, dividend, date, symbol, name, nameKo, quantity } = layout.columns;
  if (quantity !== undefined) throw new ProblemError(problem('transactionsNotMarket'));
  const named: ValueColumn[] = [];
  if (close !== undefined) named.push({ kind: 'closes', column: close });
  // Beside closes, "amount" is turnover.
  if (dividend !== undefined && (close === undefined || columnKey(layout.header[dividend]) !== 'amount')) {
    named.push({ kind: 'dividends', column: dividend });
  }
  if (named.length > 0) return named;
  if (date === undefined && symbol !== undefined && (name ?? nameKo) !== undefined) return [];

  // LOW, OPEN and PAY are tickers too, unless a High beside them shows a day's range.
  const isTicker = (cell: Cell) => layout.columns.high === undefined && /^(LOW|OPEN|PAY)$/.test(textOf(cell));
  const names = layout.header.map((cell) => (isColumnName(cell) && !isTicker(cell) ? '' : tidySymbol(textOf(cell))));
  const isSymbol = (text: string) => text === given || !!fredRate(text) || !!symbols.currencyOf(text);
  const headed = names.flatMap((text, column) => (text && column !== date ? { text, column } : []));
  if (isEuroTable(names)) {
    return headed
      .filter(({ text }) => /^[A-Z]{3}$/.test(text))
      .map(({ text, column }) => ({ kind: 'closes', column, symbol: rateSymbol('EUR', text) }));
  }
  // One known symbol shows that there is a column for each symbol. The others are those written in capitals.
  if (!headed.some(({ text }) => isSymbol(text))) throw columnQuestion(layout, 'close');
  return headed
    .filter(({ text, column }) => isSymbol(text) || text === layout.header[column])
    .map(({ text, column }) => ({ kind: 'closes', column, symbol: fredRate(text) ?? text }));
}
