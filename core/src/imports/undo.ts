import { firstHistoryFault } from '../ledger/guard';
import { problem, ProblemError } from '../problems';
import { effectsOf } from '../records/edits';
import type { Kind } from '../records/kinds';
import { applyChanges, type RecordChange, type RecordSet } from '../records/recordSet';

/** The ids of the records that one import made. */
export type MadeRecords = Partial<Record<Kind, string[]>>;

export function madeBy(changes: readonly RecordChange[]): MadeRecords {
  const made: MadeRecords = {};
  for (const { kind, id } of changes) (made[kind] ??= []).push(id);
  return made;
}

/**
 * Deletes what an import made, but not the accounts and symbols that other transactions have since come to use.
 * Throws a ProblemError where a later sell needs the imported shares.
 */
export function undoChanges(records: RecordSet, made: MadeRecords): RecordChange[] {
  const deletions = (kind: Kind, ids = made[kind] ?? []) =>
    ids.filter((id) => records[kind].has(id)).map((id) => ({ kind, id, record: null }) as RecordChange);

  const removed = (made.transactions ?? []).flatMap((id) => records.transactions.get(id) ?? []);
  const archived = removed.map((row) => records.accounts.get(row.accountId ?? '')).find((row) => row?.archived);
  if (archived) throw new ProblemError(problem('accountArchived', { account: archived.name }));

  const after = applyChanges(records, deletions('transactions'));
  const kept = [...after.transactions.values()];
  const touched = new Set(removed.map(({ symbol }) => symbol));
  const affected = kept.filter(({ symbol }) => symbol && touched.has(symbol));
  const fault = firstHistoryFault(affected, []);
  if (fault) throw new ProblemError(problem(fault.code, fault.params));

  const usedAccounts = new Set(kept.map(({ accountId }) => accountId));
  const usedSymbols = new Set(kept.map(({ symbol }) => symbol));
  return [
    ...deletions('transactions'),
    ...(['own-instruments', 'typed-prices'] as const).flatMap((kind) =>
      deletions(kind).filter(({ id }) => !usedSymbols.has(records[kind].get(id)!.symbol)),
    ),
    ...deletions('accounts')
      .filter(({ id }) => !usedAccounts.has(id))
      .flatMap((deletion) => effectsOf(after, deletion)),
  ];
}
