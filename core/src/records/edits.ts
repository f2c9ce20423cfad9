import { DEFAULT_CATEGORIES } from './budget';
import { tradesThatFollow } from './holdingMove';
import type { Kind, RecordTypes } from './kinds';
import { putChange, type RecordChange, type RecordSet } from './recordSet';

/** What a user asks for: one row's new content or its deletion. */
export type Edit = RecordChange & {
  /** Deleting a category: the one that takes its entries. */
  reassignTo?: string;
  /** Deleting an account: how many transactions the user was told would go with it. */
  transactionCount?: number;
  /** Putting a trade in another account: the other trades of its holding go with it. */
  withHolding?: boolean;
};

/** All records of a kind, or those whose `field` holds one of `values`. */
export interface RecordQuery {
  kind: Kind;
  where?: { field: 'id' | 'symbol' | 'accountId' | 'categoryId' | 'type'; values: string[] };
}

/** The part of a user's records, beside the edited row, that `refusalOf` and `effectsOf` read. */
export function recordsNeededFor(edit: Edit, existing: RecordTypes[Kind] | undefined): RecordQuery[] {
  switch (edit.kind) {
    case 'transactions': {
      const symbols = [edit.record, existing].flatMap((row) =>
        row && 'symbol' in row && row.symbol ? row.symbol : [],
      );
      return [{ kind: 'accounts' }, { kind: 'transactions', where: { field: 'symbol', values: symbols } }];
    }
    case 'accounts':
      if (edit.record && !edit.record.archived) return [];
      return [
        { kind: 'transactions', where: { field: 'accountId', values: [edit.id] } },
        { kind: 'transactions', where: { field: 'type', values: ['split'] } },
        { kind: 'budget-entries', where: { field: 'accountId', values: [edit.id] } },
      ];
    case 'budget-categories':
      return [
        { kind: 'budget-categories' },
        { kind: 'budget-entries', where: { field: 'categoryId', values: [edit.id] } },
      ];
    case 'budget-entries':
      return [{ kind: 'accounts' }, { kind: 'budget-categories' }];
    default:
      return [];
  }
}

export function transactionsOfAccount(records: RecordSet, accountId: string) {
  return [...records.transactions.values()].filter((transaction) => transaction.accountId === accountId);
}

export function entriesOfCategory(records: RecordSet, categoryId: string) {
  return [...records['budget-entries'].values()].filter((entry) => entry.categoryId === categoryId);
}

function dependentChanges(records: RecordSet, edit: Edit): RecordChange[] {
  if (edit.kind === 'transactions' && edit.record && edit.withHolding) {
    return tradesThatFollow(records.transactions, edit.record).map((trade) => putChange('transactions', trade));
  }
  if (edit.kind === 'profile' && !records.profile.has(edit.id)) {
    return DEFAULT_CATEGORIES.map((category) => putChange('budget-categories', category));
  }
  if (edit.kind === 'accounts' && !edit.record) {
    const linked = [...records['budget-entries'].values()].filter((entry) => entry.accountId === edit.id);
    return [
      ...transactionsOfAccount(records, edit.id).map(({ id }) => ({ kind: 'transactions', id, record: null }) as const),
      ...linked.map(({ accountId, ...entry }) => putChange('budget-entries', entry)),
    ];
  }
  const { reassignTo } = edit;
  if (edit.kind === 'budget-categories' && !edit.record && reassignTo) {
    return entriesOfCategory(records, edit.id).map((entry) =>
      putChange('budget-entries', { ...entry, categoryId: reassignTo }),
    );
  }
  return [];
}

/** Editing never changes `createdAt`, which orders the transactions of one day. */
export function ownChange(records: RecordSet, { kind, id, record }: Edit): RecordChange {
  const existing = records[kind].get(id);
  const kept = record && existing && 'createdAt' in existing ? { ...record, createdAt: existing.createdAt } : record;
  return { kind, id, record: kept } as RecordChange;
}

/** Every row that an accepted edit changes, its own last. */
export function effectsOf(records: RecordSet, edit: Edit): RecordChange[] {
  if (edit.kind === 'snapshots' && edit.record) {
    const stored = records.snapshots.get(edit.id);
    if (stored && stored.valuedAt > edit.record.valuedAt) return [];
  }
  return [...dependentChanges(records, edit), ownChange(records, edit)];
}
