import {
  ProblemError,
  transactionCountRefusal,
  type RecordChange,
  type RecordSet,
  type StoredChange,
} from '@fire/core';
import { compiledOnce } from '../db/compiledOnce';
import type { Database, RecordRow } from '../db/schema';
import { committed } from '../db/sharedCommit';
import { upsertInto } from '../db/upsert';
import { refuse } from '../http/errors';
import { oneAtATime } from '../oneAtATime';

function* rowsOf(userId: string, changes: StoredChange[]): Generator<RecordRow> {
  for (const { kind, id, revision, record } of changes) {
    const indexed: { id?: string; symbol?: string; accountId?: string; categoryId?: string; type?: string } =
      record ?? {};
    const { symbol = null, accountId = null, categoryId = null, type = null } = indexed;
    yield { userId, kind, id, revision, data: record && JSON.stringify(record), symbol, accountId, categoryId, type };
  }
}

const storeRows = upsertInto(
  'records',
  ['userId', 'kind', 'id'],
  ['revision', 'data', 'symbol', 'accountId', 'categoryId', 'type'],
);

/** An update that changes nothing is the row lock that both databases have. */
const lockUser = compiledOnce((db, id: string, epoch: number) =>
  db
    .updateTable('users')
    .set({ epoch })
    .where('id', '=', id)
    .where('epoch', '=', epoch)
    .returning(['revision', 'transactionCount']),
);

const saveCounters = compiledOnce((db, id: string, revision: number, transactionCount: number) =>
  db.updateTable('users').set({ revision, transactionCount }).where('id', '=', id),
);

function transactionsGained(changes: readonly RecordChange[], before: RecordSet): number {
  return changes
    .filter(({ kind }) => kind === 'transactions')
    .reduce((gained, { id, record }) => gained + Number(record !== null) - Number(before.transactions.has(id)), 0);
}

/** A transaction in which nobody else, on any server, can write this user's rows. */
export class LockedUser {
  constructor(
    /** Use only this while the lock is held: SQLite has one connection, and a query on any other handle waits for it. */
    readonly trx: Database,
    readonly userId: string,
    private counters: { revision: number; transactionCount: number },
  ) {}

  /**
   * Stores checked changes, at most one to a row, each under the user's next revision. `before` holds every transaction
   * that they replace or delete.
   */
  async write(changes: readonly RecordChange[], before: RecordSet): Promise<StoredChange[]> {
    const transactionCount = this.counters.transactionCount + transactionsGained(changes, before);
    const overLimit = transactionCountRefusal(transactionCount);
    if (overLimit) throw new ProblemError(overLimit);

    const stored = changes.map((change, index) => ({ ...change, revision: this.counters.revision + index + 1 }));
    await storeRows(this.trx, rowsOf(this.userId, stored));
    this.counters = { revision: this.counters.revision + stored.length, transactionCount };
    await saveCounters(this.trx, this.userId, this.counters.revision, transactionCount);
    return stored;
  }
}

/** A user's writes wait here and not in the database, where they could use up the connections that others need. */
const inLine = oneAtATime();

/** Runs `work` in one transaction, which a throw undoes. Refuses if the user's data was deleted since `epoch`. */
export function withUserLock<T>(
  db: Database,
  { id, epoch }: { id: string; epoch: number },
  work: (locked: LockedUser) => Promise<T>,
): Promise<T> {
  return inLine(id, () =>
    committed(db, async (trx) => {
      const [counters] = await lockUser(trx, id, epoch);
      if (!counters) throw refuse('dataDeleted');
      return work(new LockedUser(trx, id, counters));
    }),
  );
}
