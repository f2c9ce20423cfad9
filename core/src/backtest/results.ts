import * as yup from 'yup';
import { BACKTEST_LIMITS } from '../records/backtestRun';
import { dayField, listField, shape, symbolField, wholeNumberField } from '../records/fields';

const figure = () => yup.number().test((value) => value === undefined || Number.isFinite(value));
const pastOrFutureDay = () => dayField({ allowFuture: true }).required();

const outcomeSchema = shape({
  symbol: symbolField().required(),
  finalValue: figure().required(),
  /** As if everything had been invested on the first day, so it understates. */
  cagrPct: figure().required(),
  xirrPct: figure(),
  maxDrawdownPct: figure().required(),
  /** The value at the end of each month. */
  curve: listField(figure().required()).required(),
});

const resultsSchema = shape({
  /** The days that every symbol's history covers, within the months asked for. */
  from: pastOrFutureDay(),
  to: pastOrFutureDay(),
  months: wholeNumberField(1, BACKTEST_LIMITS.months.max).required(),
  invested: figure().required(),
  outcomes: listField(outcomeSchema).min(1).max(BACKTEST_LIMITS.symbols).required(),
}).required();

export type BacktestOutcome = yup.InferType<typeof outcomeSchema>;
/** All that the screen shows, so that a saved run reopens the same whatever becomes of the history. */
export type BacktestResults = yup.InferType<typeof resultsSchema>;

/** Undefined for results that are not the app's own. */
export function readBacktestResults(stored: unknown): BacktestResults | undefined {
  if (!resultsSchema.isValidSync(stored, { strict: true })) return undefined;
  return stored.outcomes.every(({ curve }) => curve.length === stored.months) ? stored : undefined;
}
