import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { prepareDataFolder } from './dataFolder';
import { postgresDialect, sqliteDialect } from './dialect';
import { migrate } from './migrate';
import type { Database, Tables } from './schema';

export type DatabaseSettings = Pick<Settings, 'dataDir' | 'databaseUrl'>;

/** Connects and brings the schema up to date. End with `destroy()`. */
export async function openDatabase({ dataDir, databaseUrl }: DatabaseSettings): Promise<Database> {
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(prepareDataFolder(dataDir));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
