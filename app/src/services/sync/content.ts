import type { RecordChange, RecordSet } from '@fire/core';

type Fields = Record<string, unknown>;

const hasFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** Equal as JSON, whatever the order of the fields. Null and undefined both mean "none". */
export function sameContent(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (!hasFields(a) || !hasFields(b)) return a == null && b == null;
  return Object.keys({ ...a, ...b }).every((field) => sameContent(a[field], b[field]));
}

/** Keeps the object that screens already hold where the content is the same, as the ledger remembers by identity. */
export function reusing<T extends RecordChange>(shown: RecordSet, change: T): T {
  const record = shown[change.kind].get(change.id);
  return record && record !== change.record && sameContent(record, change.record) ? { ...change, record } : change;
}

export function isSameRow(a: Pick<RecordChange, 'kind' | 'id'>, b: Pick<RecordChange, 'kind' | 'id'>): boolean {
  return a.kind === b.kind && a.id === b.id;
}
