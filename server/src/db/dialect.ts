import BetterSqlite from 'better-sqlite3';
import { CompiledQuery, PostgresAdapter, PostgresDialect, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, Dialect, Kysely } from 'kysely';
import pg from 'pg';

/** How long a write waits for another process, such as a large `market import`. */
const SQLITE_BUSY_MS = 120_000;
const POSTGRES_CONNECTIONS = 20;

/** Takes the write lock at the start, so that a transaction waits for another process instead of failing midway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Makes Kysely run migrations in a transaction, so that a crash cannot leave half a schema. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new BetterSqlite(file, { timeout: SQLITE_BUSY_MS });
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON', 'secure_delete = ON']) {
    database.pragma(pragma);
  }
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateDriver({ database }),
    createAdapter: () => new AtomicAdapter(),
  });
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({ connectionString, max: POSTGRES_CONNECTIONS, connectionTimeoutMillis: 30_000 });
  // A lost connection fails its query and leaves the pool. Unheard, its error event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}

export function isPostgres<T>(db: Kysely<T>): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}
