import { undoChanges, type Kind, type MadeRecords, type PastImport, type TransactionReport } from '@fire/core';
import type { User } from '../auth/sessions';
import type { Database } from '../db/schema';
import { refuse } from '../http/errors';
import { readKinds } from '../records/read';
import { withUserLock, type LockedUser } from '../records/userLock';

interface Summary {
  report: TransactionReport & { importId: string };
  fileName?: string;
}

const LISTED = 20;
const KINDS_UNDONE: Kind[] = ['accounts', 'transactions', 'own-instruments', 'typed-prices', 'budget-entries'];

const importsOf = (db: Database, userId: string) => db.selectFrom('imports').where('userId', '=', userId);

export async function rememberImport({ trx, userId }: LockedUser, summary: Summary, made: MadeRecords, now: Date) {
  const stored = { summary: JSON.stringify(summary), made: JSON.stringify(made), createdAt: now.toISOString() };
  await trx
    .insertInto('imports')
    .values({ userId, id: summary.report.importId, ...stored })
    .execute();
}

/** The first answer, for a client that never got it. */
export async function repeatedImport(db: Database, userId: string, id: string | undefined) {
  const row = id && (await importsOf(db, userId).select('summary').where('id', '=', id).executeTakeFirst());
  return row ? (JSON.parse(row.summary) as Summary).report : undefined;
}

/** Newest first. */
export async function recentImports(db: Database, userId: string, limit = LISTED): Promise<PastImport[]> {
  const rows = await importsOf(db, userId)
    .select(['id', 'createdAt', 'summary'])
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
  return rows.map(({ id, createdAt, summary }) => {
    const { report, fileName } = JSON.parse(summary) as Summary;
    return { id, createdAt, fileName, added: report.added };
  });
}

/** Answers how many transactions went. */
export function undoImport(db: Database, user: User, id: string): Promise<number> {
  return withUserLock(db, user, async (locked) => {
    const row = await importsOf(locked.trx, user.id).select('made').where('id', '=', id).executeTakeFirst();
    if (!row) throw refuse('importMissing');
    const records = await readKinds(locked.trx, user.id, KINDS_UNDONE);
    const changes = undoChanges(records, JSON.parse(row.made) as MadeRecords);
    await locked.write(changes, records);
    await locked.trx.deleteFrom('imports').where('userId', '=', user.id).where('id', '=', id).execute();
    return changes.filter(({ kind }) => kind === 'transactions').length;
  });
}
