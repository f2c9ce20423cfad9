import { roundMoney } from '../money';
import { MONTHS_PER_YEAR, monthsToGoal, projectValues, type GoalPlan, type Wait } from './recurrence';

export const FORECAST_YEARS = 40;

export interface ForecastRow {
  year: number;
  start: number;
  contributions: number;
  growth: number;
  end: number;
}

export interface Forecast {
  /** Years 0 to 40. Year 0 is today. */
  rows: ForecastRow[];
  wait: Wait;
  /** The year in which the target is reached, which may be past the last row. */
  goalYear?: number;
}

export function forecastOf(plan: GoalPlan): Forecast {
  const values = projectValues(plan, FORECAST_YEARS * MONTHS_PER_YEAR);
  const rows = Array.from({ length: FORECAST_YEARS + 1 }, (_, year) => {
    const start = values[Math.max(0, year - 1) * MONTHS_PER_YEAR]!;
    const end = values[year * MONTHS_PER_YEAR]!;
    const contributions = year === 0 ? 0 : plan.monthly * MONTHS_PER_YEAR;
    return { year, start, contributions, growth: end - start - contributions, end };
  });
  const wait = monthsToGoal(plan);
  return { rows, wait, goalYear: wait === undefined ? undefined : Math.ceil(wait / MONTHS_PER_YEAR) };
}

/** In whole coins. Growth absorbs the rounding, so that the row adds up as it is shown. */
export function roundedForecastRow({ year, ...exact }: ForecastRow, currency: string): ForecastRow {
  const start = roundMoney(exact.start, currency);
  const contributions = roundMoney(exact.contributions, currency);
  const end = roundMoney(exact.end, currency);
  return {
    year,
    start: start.toNumber(),
    contributions: contributions.toNumber(),
    growth: end.minus(start).minus(contributions).toNumber(),
    end: end.toNumber(),
  };
}
