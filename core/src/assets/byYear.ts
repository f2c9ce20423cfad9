import { yearOf } from '../dates';
import { NOTHING_HELD, type Position } from '../ledger/position';
import { currencyPlaces, ONE, ZERO, type Dec } from '../money';
import type { Holding } from '../valuation/portfolio';
import { apportion } from './apportion';
import type { Figures } from './statement';

export interface YearOfGains {
  year: number;
  realisedPL: Dec;
  dividends: Dec;
}

function yearsOf({ steps }: Position): YearOfGains[] {
  const yearEnds = steps.filter(({ date }, index) => yearOf(date) !== yearOf(steps[index + 1]?.date ?? ''));
  return yearEnds.map((end, index) => {
    const start = yearEnds[index - 1] ?? NOTHING_HELD;
    return {
      year: yearOf(end.date),
      realisedPL: end.realisedPL.minus(start.realisedPL),
      dividends: end.dividends.minus(start.dividends),
    };
  });
}

/** Newest year first, at today's rates, adding up to `figures`: those of the same holdings. */
export function gainsByYear(holdings: readonly Holding[], figures: Figures): YearOfGains[] {
  const totals = new Map<number, YearOfGains>();
  for (const holding of holdings) {
    const rate = holding.currency === figures.currency ? ONE : holding.rate?.rate;
    if (!rate) continue;
    for (const { year, realisedPL, dividends } of yearsOf(holding.position)) {
      if (realisedPL.isZero() && dividends.isZero()) continue;
      const total = totals.get(year);
      totals.set(year, {
        year,
        realisedPL: realisedPL.times(rate).plus(total?.realisedPL ?? ZERO),
        dividends: dividends.times(rate).plus(total?.dividends ?? ZERO),
      });
    }
  }
  const years = [...totals.values()].sort((a, b) => b.year - a.year);
  const shown = (field: 'realisedPL' | 'dividends') =>
    apportion(
      years.map((year) => year[field]),
      figures[field],
      currencyPlaces(figures.currency),
    );
  const [realised, dividends] = [shown('realisedPL'), shown('dividends')];
  return years.map(({ year }, index) => ({ year, realisedPL: realised[index]!, dividends: dividends[index]! }));
}
