import { addDays, addMonths, localDayOf, problem, ratePairOf, searchInstruments, withinRange } from '@fire/core';
import { WELL_KNOWN_INSTRUMENTS, type DividendEvent, type Quote } from '@fire/core';
import { ApiError } from '../../src/services/api/client';

const SERIES: [symbol: string, currency: string, closes: number[]][] = [
  ['SPY', 'USD', [505, 508.5, 510, 512.3]],
  ['005930', 'KRW', [70_000, 70_500, 70_200, 71_000]],
  ['USD/KRW', 'KRW', [1390, 1395, 1405, 1400]],
];

/** Made-up closes for the last four days, and one dividend a month from now. */
export class StandInMarket {
  failing = false;
  quotes: Quote[];
  dividends: DividendEvent[];

  constructor(today = localDayOf(new Date())) {
    const provenance = { adjustedThrough: today, source: 'server' } as const;
    this.quotes = SERIES.flatMap(([symbol, currency, closes]) =>
      closes.map((price, index) => {
        return { symbol, currency, price, date: addDays(today, index + 1 - closes.length), ...provenance };
      }),
    );
    const exDate = addMonths(today, 1);
    this.dividends = [
      { symbol: 'SPY', exDate, payDate: addDays(exDate, 7), amountPerShare: 1.75, currency: 'USD', ...provenance },
    ];
  }

  /** Undefined for a path that is not market data. */
  answer(path: string, query: any): unknown {
    const symbols: string[] = query.symbols?.split(',') ?? [];
    const newest = () =>
      [...new Map(this.quotes.map((quote) => [quote.symbol, quote])).values()].map((quote) => {
        return { ...quote, asOf: `${quote.date}T00:00:00Z` };
      });
    const historyOf = (wanted: string) =>
      withinRange(
        this.quotes.filter(({ symbol }) => symbol === wanted),
        query,
      ).map(({ symbol, price, ...row }) => ({ ...row, close: price }));
    const answers: Record<string, () => unknown> = {
      '/prices': () => newest().filter(({ symbol }) => symbols.includes(symbol)),
      '/rates': () => newest().filter(({ symbol }) => ratePairOf(symbol)),
      '/histories': () => symbols.map((symbol) => ({ symbol, rows: historyOf(symbol) })),
      '/dividends': () =>
        this.dividends.filter(
          ({ symbol, exDate, payDate = exDate }) =>
            symbols.includes(symbol) && exDate <= query.to && payDate >= query.from,
        ),
      '/instruments': () => searchInstruments(WELL_KNOWN_INSTRUMENTS, query.q),
    };
    if (this.failing && path in answers) throw new ApiError(503, problem('serverError'));
    return answers[path]?.();
  }
}
