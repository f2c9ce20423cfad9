import { sql } from 'kysely';
import { isPostgres } from '../db/dialect';
import type { Database } from '../db/schema';
import { withUserLock } from '../records/userLock';
import type { User } from './sessions';
import { forgetAttempts } from './throttle';

/** Removes every row of the user's but the login, and that too if asked. The new epoch shuts out queued edits. */
export async function deleteUserData(db: Database, user: User, { closeLogin }: { closeLogin: boolean }) {
  await withUserLock(db, user, async ({ trx }) => {
    for (const table of ['records', 'receipts', 'imports', 'sessions'] as const) {
      await trx.deleteFrom(table).where('userId', '=', user.id).execute();
    }
    for (const table of ['editions', 'series', 'closes', 'dividends', 'instruments'] as const) {
      await trx.deleteFrom(table).where('ownerId', '=', user.id).execute();
    }
    await forgetAttempts(trx, user.email);
    const fresh = { epoch: user.epoch + 1, transactionCount: 0 };
    await (closeLogin
      ? trx.deleteFrom('users').where('id', '=', user.id).execute()
      : trx.updateTable('users').set(fresh).where('id', '=', user.id).execute());
  });
  // SQLite zeroes the deleted pages, but its log would still hold their earlier content.
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
