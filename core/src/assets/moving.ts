import { idField, REQUIRED, shape } from '../records/fields';
import type { RecordSet } from '../records/recordSet';
import { inLedgerOrder, isTrade, type Trade } from '../records/transaction';

export const holdingMoveSchema = shape({ accountId: idField().required(REQUIRED) });

/** In the order of replay. */
export function tradesOfHolding(
  { transactions }: Pick<RecordSet, 'transactions'>,
  symbol: string,
  accountId: string,
): Trade[] {
  return [...transactions.values()]
    .filter((row): row is Trade => isTrade(row) && row.symbol === symbol && row.accountId === accountId)
    .sort(inLedgerOrder);
}

/**
 * Moves a holding's trades in steps that each leave every sell its shares: copies oldest first, then the deletion of
 * the originals newest first. The new ids rise, as an id settles the order of trades made in the same instant.
 */
export function holdingMoveOf(trades: readonly Trade[], accountId: string, newId: () => string) {
  const ids = trades.map(() => newId()).sort();
  return {
    copies: trades.map((trade, index): Trade => ({ ...trade, id: ids[index]!, accountId })),
    deletions: trades.map(({ id }, index) => ({ id, movedTo: ids[index]! })).reverse(),
  };
}
