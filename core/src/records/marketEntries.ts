import type * as yup from 'yup';
import { ratePairOf, SECURITY_CLASSES } from '../market/symbols';
import { choiceField, currencyField, dayField, decimalField, idField, refusal, REQUIRED } from './fields';
import { shape, symbolField, textField } from './fields';

/** A price or a rate that the user typed. */
export const typedPriceSchema = shape({
  id: idField().required(REQUIRED),
  symbol: symbolField({ allowRate: true }).required(REQUIRED),
  date: dayField().required(REQUIRED),
  // A holding can become worthless; a currency cannot.
  price: decimalField()
    .required(REQUIRED)
    .test('rate', refusal('notAboveZero'), (price, { parent }) => price !== '0' || !ratePairOf(String(parent.symbol))),
  currency: currencyField().required(REQUIRED),
});
export type TypedPrice = yup.InferType<typeof typedPriceSchema>;

export const typedPriceId = ({ symbol, date }: Pick<TypedPrice, 'symbol' | 'date'>) => `${symbol}@${date}`;

/** An announced dividend that the user typed. */
export const typedDividendSchema = shape({
  id: idField().required(REQUIRED),
  symbol: symbolField().required(REQUIRED),
  exDate: dayField({ allowFuture: true }).required(REQUIRED),
  payDate: dayField({ allowFuture: true }).test(
    'order',
    refusal('paidBeforeExDate'),
    (payDate, { parent }) => !(payDate && payDate < parent.exDate),
  ),
  amountPerShare: decimalField({ aboveZero: true }).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
});
export type TypedDividend = yup.InferType<typeof typedDividendSchema>;

/** A symbol or private asset that the user added. */
export const ownInstrumentSchema = shape({
  id: idField().required(REQUIRED),
  symbol: symbolField().required(REQUIRED),
  name: textField(120).required(REQUIRED),
  exchange: textField(40, 0).default(''),
  assetClass: choiceField(SECURITY_CLASSES).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
});
export type OwnInstrument = yup.InferType<typeof ownInstrumentSchema>;
