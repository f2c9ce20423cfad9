import type * as yup from 'yup';
import { PRICE_SOURCES } from '../market/prices';
import { choiceField, currencyField, dayField, decimalField, idField, instantField, listField } from './fields';
import { REQUIRED, shape, symbolField } from './fields';

// Totals are worked out rather than typed, so they can pass the limits of any one record.
const computed = () => decimalField({ min: -1e39, max: 1e39, places: 60 }).required(REQUIRED);

const quoteSchema = shape({
  symbol: symbolField({ allowRate: true }).required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  date: dayField({ allowFuture: true }).required(REQUIRED),
  price: decimalField({ max: 1e39, places: 60 }).required(REQUIRED),
  adjustedThrough: dayField({ allowFuture: true }).required(REQUIRED),
  source: choiceField(PRICE_SOURCES).required(REQUIRED),
  /** Of a typed price: how many shares it valued, counted in the shares of its own day. */
  shares: decimalField({ max: 1e39, places: 60 }),
});

const heldSchema = shape({ currency: currencyField().required(REQUIRED), value: computed(), invested: computed() });

export const snapshotSchema = shape({
  id: idField().required(REQUIRED),
  date: dayField().required(REQUIRED),
  currency: currencyField().required(REQUIRED),
  totalValue: computed(),
  invested: computed(),
  /** Of two snapshots of one day, the later valuation stands. */
  valuedAt: instantField().required(REQUIRED),
  /** The prices and rates that it was valued at. */
  quotes: listField(quoteSchema).default([]),
  /** The totals before conversion. With the shares, they let a typed price or rate be corrected afterwards. */
  byCurrency: listField(heldSchema),
});
export type Snapshot = yup.InferType<typeof snapshotSchema>;
