import * as yup from 'yup';
import { currencyField, decimalField, idField, instantField, listField, monthField, REQUIRED } from './fields';
import { shape, symbolField } from './fields';

export const backtestRunSchema = shape({
  id: idField().required(REQUIRED),
  symbols: listField(symbolField().required(REQUIRED)).required(REQUIRED),
  startMonth: monthField().required(REQUIRED),
  endMonth: monthField().required(REQUIRED),
  monthlyAmount: decimalField({ aboveZero: true }).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  results: yup.mixed(),
  createdAt: instantField().required(REQUIRED),
});
export type BacktestRun = yup.InferType<typeof backtestRunSchema>;
