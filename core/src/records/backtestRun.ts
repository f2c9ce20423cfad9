import * as yup from 'yup';
import { isMonth, monthsBetween, type Month } from '../dates';
import { groupDigits } from '../money';
import { problem, type Problem } from '../problems';
import { currencyField, decimalField, idField, instantField, listField, monthField, refusal } from './fields';
import { REQUIRED, shape, symbolField } from './fields';

export const BACKTEST_LIMITS = {
  symbols: 3,
  months: { min: 12, max: 1200 },
  resultCharacters: 200_000,
  resultDepth: 10,
} as const;

/** Both ends count: January to December is twelve. */
export function monthsSpanned(startMonth: Month, endMonth: Month): number {
  return monthsBetween(startMonth, endMonth) + 1;
}

function rangeFault(startMonth: unknown, endMonth: unknown): Problem | undefined {
  if (!isMonth(String(startMonth)) || !isMonth(String(endMonth))) return undefined;
  const { min, max } = BACKTEST_LIMITS.months;
  const months = monthsSpanned(String(startMonth), String(endMonth));
  if (months < min) return problem('rangeTooShort', { min });
  return months > max ? problem('rangeTooLong', { max }) : undefined;
}

function isNestedWithin(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return depth > 0 && Object.values(value).every((inner) => isNestedWithin(inner, depth - 1));
}

const { symbols: mostSymbols, resultCharacters, resultDepth } = BACKTEST_LIMITS;
const SYMBOL_COUNT = refusal('symbolCount', { max: mostSymbols });

/** What the user asks for. */
export const backtestRequestSchema = shape({
  symbols: listField(symbolField().required(REQUIRED))
    // One too many is enough to refuse a list, however long it is.
    .transform((list: unknown) => (Array.isArray(list) ? list.slice(0, mostSymbols + 1) : list))
    .required(SYMBOL_COUNT)
    .min(1, SYMBOL_COUNT)
    .max(mostSymbols, SYMBOL_COUNT)
    .test('distinct', refusal('symbolRepeated'), (list) => !list || new Set(list).size === list.length),
  startMonth: monthField().required(REQUIRED),
  endMonth: monthField()
    .required(REQUIRED)
    .test((endMonth, test) => {
      const fault = rangeFault((test.parent as { startMonth?: unknown }).startMonth, endMonth);
      return fault ? test.createError({ message: () => fault }) : true;
    }),
  monthlyAmount: decimalField({ aboveZero: true }).required(REQUIRED),
});
export type BacktestRequest = yup.InferType<typeof backtestRequestSchema>;

export const backtestRunSchema = backtestRequestSchema.shape({
  id: idField().required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  /** Any JSON, as a script may keep its own. `readBacktestResults` tells whether it is the app's. */
  results: yup
    .mixed()
    .transform((value: unknown) => value ?? undefined)
    .test(
      'bounded',
      refusal('resultsTooLarge', { max: groupDigits(resultCharacters), depth: resultDepth }),
      (value) => isNestedWithin(value, resultDepth) && JSON.stringify(value ?? null).length <= resultCharacters,
    ),
  createdAt: instantField().required(REQUIRED),
});
export type BacktestRun = yup.InferType<typeof backtestRunSchema>;
