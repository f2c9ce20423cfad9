import type * as yup from 'yup';
import { LIMITS } from '../limits';
import { currencyField, decimalField, idField, instantField, REQUIRED, shape, wholeNumberField } from './fields';

export const RETURN_PCT_RANGE = { min: -20, max: 50 } as const;

export const goalSchema = shape({
  id: idField().required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  targetAmount: decimalField({ min: 1 }).required(REQUIRED),
  currentAssetsOverride: decimalField({ min: -LIMITS.amount }),
  monthlyContribution: decimalField().required(REQUIRED),
  annualReturnPct: decimalField(RETURN_PCT_RANGE).required(REQUIRED),
  inflationPct: decimalField({ min: -20, max: 50 }),
  /** The year by which growth alone should reach the target, once the user has picked one. */
  coastYear: wholeNumberField(1900, 2999),
  updatedAt: instantField().required(REQUIRED),
});
export type Goal = yup.InferType<typeof goalSchema>;

/** A goal without what saving adds. */
export const goalTermsSchema = goalSchema.omit(['id', 'updatedAt']);

/** What the editor asks of someone who does not know their target. */
export const spendingSchema = shape({
  monthlySpending: decimalField({ aboveZero: true }).required(REQUIRED),
  withdrawalPct: decimalField({ min: 0.5, max: 20 }).required(REQUIRED),
});

/** What the forecast lets the user try without saving. */
export const forecastTrialSchema = goalSchema.pick(['monthlyContribution', 'annualReturnPct']);
