import { buildLedger, isAccountEmpty } from '../ledger/ledger';
import { firstHistoryFault } from '../ledger/guard';
import { LIMITS } from '../limits';
import { groupDigits } from '../money';
import { fieldProblem, problem, type Problem } from '../problems';
import type { Account } from './account';
import type { BudgetCategory, BudgetEntry } from './budget';
import { entriesOfCategory, ownChange, transactionsOfAccount, type Edit } from './edits';
import { tradesThatFollow } from './holdingMove';
import type { RecordSet } from './recordSet';
import { isSplit, type Transaction } from './transaction';

export function transactionCountRefusal(count: number): Problem | undefined {
  const max = LIMITS.transactionsPerUser;
  return count > max ? problem('tooManyTransactions', { max: groupDigits(max) }) : undefined;
}

function transactionRefusal(
  records: RecordSet,
  { id, withHolding }: Edit,
  edited: Transaction | null,
): Problem | undefined {
  const existing = records.transactions.get(id);
  if (edited?.accountId && !records.accounts.has(edited.accountId)) return fieldProblem('accountId', 'accountMissing');
  for (const row of [edited, existing]) {
    const account = row?.accountId ? records.accounts.get(row.accountId) : undefined;
    if (account?.archived) return fieldProblem('accountId', 'accountArchived', { account: account.name });
  }
  const overLimit = edited && !existing && transactionCountRefusal(records.transactions.size + 1);
  if (overLimit) return overLimit;

  const following = edited && withHolding ? tradesThatFollow(records.transactions, edited) : [];
  const moved = new Map(following.map((trade) => [trade.id, trade]));
  const history = [...records.transactions.values()]
    .filter((row) => row.id !== id && row.symbol && (row.symbol === edited?.symbol || row.symbol === existing?.symbol))
    .map((row) => moved.get(row.id) ?? row);
  return firstHistoryFault(history, edited ? [edited] : []);
}

function accountRefusal(records: RecordSet, edit: Edit, edited: Account | null): Problem | undefined {
  if (edited && !edited.archived) return undefined;
  const transactions = transactionsOfAccount(records, edit.id);
  if (!edited) {
    const count = transactions.length;
    return count > (edit.transactionCount ?? count) ? problem('accountGainedTransactions', { count }) : undefined;
  }
  const ledger = buildLedger([...transactions, ...[...records.transactions.values()].filter(isSplit)]);
  return isAccountEmpty(ledger, edit.id) ? undefined : fieldProblem('archived', 'accountNotEmpty');
}

function categoryRefusal(records: RecordSet, edit: Edit, edited: BudgetCategory | null): Problem | undefined {
  const [entry] = entriesOfCategory(records, edit.id);
  if (!entry) return undefined;
  if (edited) return edited.kind === entry.type ? undefined : fieldProblem('kind', 'categoryKindDiffers');
  if (!edit.reassignTo || edit.reassignTo === edit.id) return problem('categoryInUse');
  return categoryChoiceRefusal(records, 'reassignTo', edit.reassignTo, entry);
}

function categoryChoiceRefusal(records: RecordSet, field: string, categoryId: string, entry: BudgetEntry) {
  const category = records['budget-categories'].get(categoryId);
  if (!category) return fieldProblem(field, 'categoryMissing');
  return category.kind === entry.type ? undefined : fieldProblem(field, 'categoryKindDiffers');
}

function entryRefusal(records: RecordSet, entry: BudgetEntry): Problem | undefined {
  if (entry.accountId && !records.accounts.has(entry.accountId)) return fieldProblem('accountId', 'accountMissing');
  return categoryChoiceRefusal(records, 'categoryId', entry.categoryId, entry);
}

/** Why a valid record cannot join the user's other records, if it cannot. */
export function refusalOf(records: RecordSet, edit: Edit): Problem | undefined {
  const change = ownChange(records, edit);
  switch (change.kind) {
    case 'transactions':
      return transactionRefusal(records, edit, change.record);
    case 'accounts':
      return accountRefusal(records, edit, change.record);
    case 'budget-categories':
      return categoryRefusal(records, edit, change.record);
    case 'budget-entries':
      return change.record ? entryRefusal(records, change.record) : undefined;
    case 'profile':
      return change.record ? undefined : problem('cannotDelete');
    default:
      return undefined;
  }
}

/**
 * Why an edit made on `baseRevision` cannot apply to the row as the server has it. Null means that the row was new to
 * the editor; undefined, that the caller does not take part in sync and overwrites.
 */
export function stalenessOf(
  edit: Edit,
  baseRevision: number | null | undefined,
  stored: { revision: number; deleted: boolean } | undefined,
): Problem | undefined {
  if (baseRevision === undefined || edit.kind === 'snapshots') return undefined;
  if ((stored?.revision ?? null) === baseRevision) return undefined;
  if (stored && !stored.deleted) return problem('staleCopy');
  return edit.record ? problem('deletedElsewhere') : undefined;
}
