import { groupBy } from '../collections';
import { firstHistoryFault } from '../ledger/guard';
import { problem, ProblemError } from '../problems';
import { effectsOf } from '../records/edits';
import type { Kind } from '../records/kinds';
import { isSplit, isTrade, type Transaction } from '../records/transaction';
import { applyChanges, type RecordChange, type RecordSet } from '../records/recordSet';

/** The ids of the records that one import made. */
export type MadeRecords = Partial<Record<Kind, string[]>>;

export function madeBy(changes: readonly RecordChange[]): MadeRecords {
  const made: MadeRecords = {};
  for (const { kind, id } of changes) (made[kind] ??= []).push(id);
  return made;
}

/** A later import skips a split that is already stored, and its shares then rest on that one. */
function withoutSplitsInUse(imported: readonly Transaction[], { transactions }: RecordSet): Transaction[] {
  const own = new Set(imported);
  const others = groupBy(
    [...transactions.values()].filter((row) => isTrade(row) && !own.has(row)),
    ({ symbol }) => symbol,
  );
  const isInUse = ({ symbol, date, createdAt }: Transaction) =>
    others.get(symbol)?.some((trade) => trade.date < date && trade.createdAt > createdAt);
  return imported.filter((row) => !isSplit(row) || !isInUse(row));
}

/**
 * Deletes what an import made, but not the accounts, symbols and splits that other transactions have since come to use.
 * Throws a ProblemError where a later sell needs the imported shares.
 */
export function undoChanges(records: RecordSet, made: MadeRecords): RecordChange[] {
  const deletions = (kind: Kind, ids = made[kind] ?? []) =>
    ids.filter((id) => records[kind].has(id)).map((id) => ({ kind, id, record: null }) as RecordChange);

  const imported = (made.transactions ?? []).flatMap((id) => records.transactions.get(id) ?? []);
  const removed = withoutSplitsInUse(imported, records);
  const removals = deletions(
    'transactions',
    removed.map(({ id }) => id),
  );
  const archived = removed.map((row) => records.accounts.get(row.accountId ?? '')).find((row) => row?.archived);
  if (archived) throw new ProblemError(problem('accountArchived', { account: archived.name }));

  const after = applyChanges(records, removals);
  const kept = [...after.transactions.values()];
  const touched = new Set(removed.map(({ symbol }) => symbol));
  const affected = kept.filter(({ symbol }) => symbol && touched.has(symbol));
  const fault = firstHistoryFault(affected, []);
  if (fault) throw new ProblemError(problem(fault.code, fault.params));

  const usedAccounts = new Set(kept.map(({ accountId }) => accountId));
  const usedSymbols = new Set(kept.map(({ symbol }) => symbol));
  return [
    ...removals,
    ...(['own-instruments', 'typed-prices'] as const).flatMap((kind) =>
      deletions(kind).filter(({ id }) => !usedSymbols.has(records[kind].get(id)!.symbol)),
    ),
    ...deletions('accounts')
      .filter(({ id }) => !usedAccounts.has(id))
      .flatMap((deletion) => effectsOf(after, deletion)),
  ];
}
