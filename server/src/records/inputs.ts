import { choiceField, flagField, idField, KIND_NAMES, REQUIRED, shape, wholeNumberField } from '@fire/core';
import { rangeQuerySchema } from '../http/input';
import { PAGE_SIZE } from './read';

const counter = () => wholeNumberField(0, 2 ** 31 - 1);
const limit = wholeNumberField(1, PAGE_SIZE).default(PAGE_SIZE);

export const idSchema = shape({ id: idField().required(REQUIRED) });

/** What may go with any write. */
export const editOptionsSchema = shape({
  editId: idField(),
  epoch: counter(),
  baseRevision: counter()
    .nullable()
    .transform((value: unknown, original: unknown) => (original === null ? null : value)),
  reassignTo: idField(),
  transactionCount: counter(),
  withHolding: flagField(),
});

export const editSchema = editOptionsSchema.shape({
  kind: choiceField(KIND_NAMES).required(REQUIRED),
  id: idField().required(REQUIRED),
});

export const changesQuerySchema = shape({ since: counter().default(0), limit });

export const pageQuerySchema = shape({ after: idField(), limit });

export const snapshotQuerySchema = rangeQuerySchema.concat(pageQuerySchema);
