import type { Day } from '../dates';
import { currencyInSymbol, likelyAssetClass, type Instrument } from '../market/symbols';
import { problem, ProblemError } from '../problems';
import { isKorean, surveyCells } from './cellReader';
import { MARKET_COLUMNS, type MarketField } from './columnNames';
import type { ReadingContext } from './context';
import { looksLikeDate } from './dateCells';
import { columnQuestion, columnReports, layoutOf, type Layout } from './layout';
import { tickerRowOf, valueColumnsOf, type ValueColumn } from './marketLayout';
import { checkedSymbol, MarketRows } from './marketRows';
import { blockedBy, currencyQuestion, Findings, QuestionError, rowsRefusal } from './questions';
import type { MarketReport } from './reports';
import { frequencyFault, summaryOf, tidiedSeries, type RawSeries, type Series } from './series';
import { SymbolBook, tidySymbol } from './symbolCells';
import type { Table } from './table';
import { usesDollarSign } from './units';

export interface MarketPlan {
  report: MarketReport;
  series: Series[];
  listings: Instrument[];
  /** The file's newest date: downloads are adjusted for the splits up to it. */
  adjustedThrough: Day;
}

/** A file with this many bad rows is not a market file, and listing them all would help nobody. */
const MOST_ERRORS = 1000;
const US_TICKER = /^[A-Z]{1,5}([.-][A-C])?$/;

export function blockedMarketReport(error: QuestionError): MarketReport {
  const nothing = { added: 0, skipped: 0, listings: 0, series: [], replaced: [], takenAsDollars: [] };
  return { ...blockedBy(error), columns: [], ...nothing };
}

function requireDateAndSymbol(
  layout: Layout<MarketField>,
  values: readonly ValueColumn[],
  { answers }: ReadingContext,
) {
  if (values.length === 0) return;
  if (layout.columns.date === undefined && !answers.date) {
    const isHistory = layout.columns.symbol === undefined && layout.firstRow?.cells.some(looksLikeDate);
    if (isHistory) throw columnQuestion(layout, 'date');
    throw new QuestionError({ option: 'date', problem: problem('whichDate'), choices: [], open: true });
  }
  if (layout.columns.symbol === undefined && !values[0]!.symbol && !answers.symbol) {
    throw new QuestionError({ option: 'symbol', problem: problem('whichSymbol'), choices: [], open: true });
  }
}

/**
 * The file's own word, then the symbol's form, then what the user's trades or the directory know. The `currency`
 * answer outranks those two for a file of one symbol, and in a file of many covers the symbols that they do not know.
 */
function knownCurrency(raw: RawSeries, isAlone: boolean, symbols: SymbolBook, { answers }: ReadingContext) {
  const { symbol } = raw;
  const [formal, given] = [currencyInSymbol(symbol), isAlone ? answers.currency : undefined];
  const currency = formal ?? raw.currency ?? given ?? symbols.currencyOf(symbol) ?? answers.currency;
  const dollars = raw.hasDollarSign && !usesDollarSign(currency ?? '') ? '$' : undefined;
  const rival = [raw.currency, given, dollars].find((stated) => stated && stated !== currency);
  if (currency && rival) throw new ProblemError(problem('currencyContradicted', { symbol, currency, given: rival }));
  return currency;
}

async function readMarket(table: Table, found: Layout<MarketField>, context: ReadingContext): Promise<MarketPlan> {
  const { answers } = context;
  const symbols = new SymbolBook(context.directory, answers, context.records);
  const stated = { currency: answers.currency };
  const given = answers.symbol && checkedSymbol(symbols.resolve(answers.symbol, stated));
  const { layout, values } = tickerRowOf(table, found) ?? {
    layout: found,
    values: valueColumnsOf(found, symbols, answers.symbol && tidySymbol(answers.symbol)),
  };
  requireDateAndSymbol(layout, values, context);

  const { date, payDate, open } = layout.columns;
  const numbers = [open, ...values.map(({ column }) => column)];
  const cells = await surveyCells(table, layout, { dates: [date, payDate], numbers }, answers);
  const rows = new MarketRows(cells, values, symbols, context, given);
  const findings = new Findings();
  await table.scan((row) => {
    if (row.number <= layout.headerRow) return;
    findings.attempt(row.number, () => rows.take(row));
    if (findings.errors.length < MOST_ERRORS) return;
    const [question] = findings.questions;
    throw question ? new QuestionError(question) : new ProblemError(rowsRefusal(findings.errors, `${MOST_ERRORS}+`));
  });
  if (given && rows.series.size === 0 && rows.symbolsFound.size > 0) {
    const names = [...rows.symbolsFound].slice(0, 3).join(', ');
    throw new ProblemError(problem('otherSymbolInFile', { found: names, symbol: given }));
  }

  const series: Series[] = [];
  const takenAsDollars = new Set<string>();
  const isAlone = new Set([...rows.series.values()].map(({ symbol }) => symbol)).size === 1;
  let { skipped } = rows;
  for (const raw of rows.series.values()) {
    await context.pause();
    const { symbol } = raw;
    const isCoin = (symbols.get(symbol)?.assetClass ?? likelyAssetClass(symbol, undefined)) === 'crypto';
    const tidied = tidiedSeries(raw, isCoin, (row, cause) => findings.errors.push({ ...cause, row }));
    const fault = frequencyFault(tidied);
    if (fault) throw new ProblemError(fault);
    let currency = knownCurrency(raw, isAlone, symbols, context);
    if (!currency) {
      // Sites write US tickers bare and add a suffix to all others. A dollar price reaches only a holding in dollars.
      const isAmerican = US_TICKER.test(symbol) && (raw.hasDollarSign || (cells.has('symbol') && !isKorean(layout)));
      if (!isAmerican) throw currencyQuestion('currency', symbol);
      currency = 'USD';
      takenAsDollars.add(symbol);
    }
    skipped += raw.dates.length - tidied.dates.length;
    series.push({ ...tidied, currency });
  }

  const listings = [...rows.listings.values()];
  const added = series.reduce((count, { dates }) => count + dates.length, listings.length);
  if (added + findings.errors.length === 0) throw new ProblemError(problem('fileEmpty'));
  const report: MarketReport = {
    added,
    skipped,
    errors: findings.errors.sort((a, b) => a.row - b.row),
    questions: findings.questions,
    blocked: false,
    columns: columnReports(layout),
    listings: listings.length,
    series: series.map(summaryOf),
    replaced: [],
    takenAsDollars: [...takenAsDollars],
  };
  return { report, series, listings, adjustedThrough: rows.newestDay };
}

/** The closes, rates, dividends or listings in a table. Throws a ProblemError that refuses the whole file. */
export async function planMarket(table: Table, context: ReadingContext): Promise<MarketPlan> {
  const layout = layoutOf(table, MARKET_COLUMNS, context.answers);
  try {
    return await readMarket(table, layout, context);
  } catch (error) {
    if (!(error instanceof QuestionError)) throw error;
    const report = { ...blockedMarketReport(error), columns: columnReports(layout) };
    return { report, series: [], listings: [], adjustedThrough: '' };
  }
}
