import { closeSync, createReadStream, createWriteStream, existsSync, fsyncSync, openSync } from 'node:fs';
import { renameSync, rmSync } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { setTimeout as pause } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { OperatorError } from '../operatorError';
import { prepareDataFolder, sqliteFileIn } from './dataFolder';
import { sqliteDialect } from './dialect';
import { migrate, MIGRATION_TABLE } from './migrate';
import type { Tables } from './schema';

const SIDE_FILES = ['-wal', '-shm'];

const isDamage = (error: unknown) =>
  error instanceof BetterSqlite.SqliteError && /^SQLITE_(CORRUPT|NOTADB)/.test(error.code);

async function withFile<T>(file: string, use: (database: BetterSqlite.Database) => T | Promise<T>): Promise<T> {
  const database = new BetterSqlite(file, { fileMustExist: true });
  try {
    return await use(database);
  } finally {
    database.close();
  }
}

/** One moment of `source`, also while it is being written. `target` appears whole or not at all. */
async function copyConsistently(source: string, target: string): Promise<void> {
  const partial = `${target}.${process.pid}.partial`;
  const descriptor = openSync(partial, 'wx', 0o600);
  try {
    await withFile(source, (database) => database.prepare('vacuum into ?').run(partial));
    fsyncSync(descriptor);
    renameSync(partial, target);
  } finally {
    closeSync(descriptor);
    rmSync(partial, { force: true });
  }
}

export async function backUp(dataDir: string, target: string): Promise<void> {
  const live = sqliteFileIn(dataDir);
  if (!existsSync(live)) throw new OperatorError(`There is no database in ${dataDir}. Is FIRE_DATA_DIR right?`);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Name a new file.`);
  await copyConsistently(live, target);
}

function isSoundBackup(database: BetterSqlite.Database): boolean {
  try {
    const tables = database.prepare('select name from sqlite_master').pluck().all();
    const isOurs = [MIGRATION_TABLE, 'records', 'users'].every((name) => tables.includes(name));
    return isOurs && database.pragma('integrity_check', { simple: true }) === 'ok';
  } catch (error) {
    if (isDamage(error)) return false;
    throw error;
  }
}

/** Checks and upgrades a copy of the backup. Its sign-ins end: some were revoked since, and every device must refetch. */
async function stage(backup: string, staged: string): Promise<void> {
  await pipeline(createReadStream(backup), createWriteStream(staged, { mode: 0o600 }));
  if (!(await withFile(staged, isSoundBackup))) {
    throw new OperatorError(`${backup} is damaged, or is not a Fire Asset Tracker backup. Nothing was changed.`);
  }
  const db = new Kysely<Tables>({ dialect: sqliteDialect(staged) });
  try {
    await migrate(db);
    await db.deleteFrom('sessions').execute();
  } finally {
    await db.destroy();
  }
}

/** A damaged database cannot be copied or written over, so its files are moved. */
async function setAside(live: string, aside: string): Promise<void> {
  try {
    await copyConsistently(live, aside);
  } catch (error) {
    if (!isDamage(error)) throw error;
    for (const end of ['', ...SIDE_FILES]) if (existsSync(live + end)) renameSync(live + end, aside + end);
  }
}

/** Replaces the data in one transaction, so a server may be running. Gives the file that holds what was replaced. */
export async function restore(dataDir: string, backup: string, now: Date): Promise<string | undefined> {
  if (!existsSync(backup)) throw new OperatorError(`${backup} does not exist.`);
  const hadData = existsSync(sqliteFileIn(dataDir));
  const live = prepareDataFolder(dataDir);
  const staged = `${live}.${process.pid}.restoring`;
  const aside = hadData ? `${live}.replaced-${now.toISOString().replace(/\D/g, '')}` : undefined;
  try {
    await stage(backup, staged);
    if (aside) await setAside(live, aside);
    prepareDataFolder(dataDir);
    await withFile(staged, async (database) => {
      // While another process holds the write lock, the library reports a finished copy of no pages.
      while ((await database.backup(live)).totalPages === 0) await pause(5);
    });
    return aside;
  } finally {
    for (const end of ['', ...SIDE_FILES]) rmSync(staged + end, { force: true });
  }
}
