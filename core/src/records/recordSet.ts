import { KIND_NAMES, SINGLETON_ID, type Kind, type RecordTypes } from './kinds';

/** One user's records by kind and id. Never changed in place, so identity tells what changed. */
export type RecordSet = { readonly [K in Kind]: ReadonlyMap<string, RecordTypes[K]> };

/** A row's new content, or null where it is deleted. */
export type RecordChange<K extends Kind = Kind> = {
  [P in K]: { kind: P; id: string; record: RecordTypes[P] | null };
}[K];

export const NO_RECORDS = Object.fromEntries(KIND_NAMES.map((kind) => [kind, new Map()])) as unknown as RecordSet;

/** Kinds that no change touches keep their map. */
export function applyChanges(records: RecordSet, changes: Iterable<RecordChange>): RecordSet {
  const touched: Partial<Record<Kind, Map<string, RecordTypes[Kind]>>> = {};
  for (const { kind, id, record } of changes) {
    const rows = (touched[kind] ??= new Map<string, RecordTypes[Kind]>(records[kind]));
    if (record) rows.set(id, record);
    else rows.delete(id);
  }
  return { ...records, ...touched } as RecordSet;
}

export function putChange<K extends Kind>(kind: K, record: RecordTypes[K]): RecordChange {
  return { kind, id: record.id, record } as RecordChange;
}

export const profileOf = (records: RecordSet) => records.profile.get(SINGLETON_ID);
export const goalOf = (records: RecordSet) => records.goal.get(SINGLETON_ID);
