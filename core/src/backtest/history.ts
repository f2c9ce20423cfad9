import { firstDayOf, lastDayOf, monthOf, monthsIn, type Day, type DayRange } from '../dates';
import type { SplitHistory } from '../ledger/splits';
import { priceOn, winningQuotes, type Quote } from '../market/prices';
import { problem, ProblemError } from '../problems';
import { BACKTEST_LIMITS, monthsSpanned, type BacktestRequest } from '../records/backtestRun';

export interface Close {
  date: Day;
  price: number;
}

export interface SharedHistory extends DayRange {
  currency: string;
  /** For each symbol in turn, oldest first and in the shares of the last day. */
  closes: Close[][];
}

const within = <T extends { date: Day }>(rows: readonly T[], { from, to }: DayRange) =>
  rows.filter(({ date }) => date >= from && date <= to);

const spanOf = (rows: readonly { date: Day }[]): DayRange => ({ from: rows[0]!.date, to: rows[rows.length - 1]!.date });

function seriesOf(symbol: string, quotes: readonly Quote[], asked: DayRange): readonly Quote[] {
  const own = within(quotes, asked).filter((quote) => quote.symbol === symbol && Number(quote.price) > 0);
  // Files make a history. A price typed long after they end would only add a gap.
  const fromFiles = winningQuotes(own.filter(({ source }) => source !== 'typed'));
  const backbone = fromFiles.length > 0 ? fromFiles : winningQuotes(own);
  const currency = backbone[backbone.length - 1]?.currency;
  if (!currency) throw new ProblemError(problem('noHistory', { symbol }));
  const isInCurrency = (quote: Quote) => quote.currency === currency;
  return winningQuotes(within(own.filter(isInCurrency), spanOf(backbone.filter(isInCurrency))));
}

/** The closes of the days that all the symbols share. Throws a ProblemError where they cannot be compared. */
export function sharedHistoryOf(
  { symbols, startMonth, endMonth }: BacktestRequest,
  quotes: readonly Quote[],
  splits?: ReadonlyMap<string, SplitHistory>,
): SharedHistory {
  const asked = { from: firstDayOf(startMonth), to: lastDayOf(endMonth) };
  const series = symbols.map((symbol) => seriesOf(symbol, quotes, asked));

  const currencies = [...new Set(series.map((own) => own[0]!.currency))];
  if (currencies.length > 1) throw new ProblemError(problem('mixedCurrencies', { currencies: currencies.join(', ') }));

  const spans = series.map(spanOf);
  const shared = spans.reduce((a, b) => ({ from: a.from > b.from ? a.from : b.from, to: a.to < b.to ? a.to : b.to }));
  const { min } = BACKTEST_LIMITS.months;
  const months = shared.from > shared.to ? 0 : monthsSpanned(monthOf(shared.from), monthOf(shared.to));
  if (months < min) {
    const lengths = spans.map(({ from, to }) => monthsSpanned(monthOf(from), monthOf(to)));
    const symbol = symbols[lengths.indexOf(Math.min(...lengths))]!;
    throw new ProblemError(problem('sharedRangeTooShort', { min, months, symbol }));
  }

  const closes = series.map((own, index) => {
    const symbol = symbols[index]!;
    const ownSplits = splits?.get(symbol);
    const inRange = within(own, shared);
    const traded = new Set(inRange.map(({ date }) => monthOf(date)));
    const month = monthsIn(monthOf(shared.from), monthOf(shared.to)).find((each) => !traded.has(each));
    if (month) throw new ProblemError(problem('historyGap', { symbol, month }));
    return inRange.map((quote) => ({
      date: quote.date,
      price: ownSplits ? priceOn(shared.to, quote, ownSplits).toNumber() : Number(quote.price),
    }));
  });
  return { ...shared, currency: currencies[0]!, closes };
}
