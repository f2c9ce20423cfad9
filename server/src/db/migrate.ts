import { Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operatorError';
import * as initial from './migrations/001-initial';
import type { Database } from './schema';

/** Applied in the order of their names. A released migration is never edited: add another. */
const MIGRATIONS: Record<string, Migration> = { '001-initial': initial };

export const MIGRATION_TABLE = 'kysely_migration';

export function assertKnownMigrations(applied: { name: string }[]): void {
  const unknown = applied.find(({ name }) => !(name in MIGRATIONS));
  if (!unknown) return;
  throw new OperatorError(
    `This database was written by a newer version of Fire Asset Tracker (it has migration ${unknown.name}). ` +
      'Nothing was changed. Upgrade, or restore an older backup.',
  );
}

async function appliedMigrations(db: Database): Promise<{ name: string }[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === MIGRATION_TABLE)) return [];
  return (await sql<{ name: string }>`select name from ${sql.table(MIGRATION_TABLE)}`.execute(db)).rows;
}

export async function migrate(db: Database): Promise<void> {
  const applied = await appliedMigrations(db);
  assertKnownMigrations(applied);
  if (applied.length === Object.keys(MIGRATIONS).length) return;
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
