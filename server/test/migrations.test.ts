import { readFileSync } from 'node:fs';
import { parseRecord } from '@fire/core';
import { Kysely, Migrator, sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { prepareDataFolder, sqliteFileIn } from '../src/db/dataFolder';
import { postgresDialect, sqliteDialect } from '../src/db/dialect';
import * as initial from '../src/db/migrations/001-initial';
import { allChanges, freshStorage, POSTGRES_URL, runCommand, startTestServer, succeeded, trade } from './support';
import { wholeDatabase, type Storage } from './support';

const SAMPLE = readFileSync(new URL('samples/version-1.sql', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line.endsWith(';'));

let storage: Storage;

beforeEach(async () => void (storage = await freshStorage()));
afterEach(() => storage.remove());

/** A connection that migrates nothing. */
async function withDatabase<T>(use: (db: Kysely<any>) => Promise<T>): Promise<T> {
  const { DATABASE_URL, FIRE_DATA_DIR } = storage.env;
  const dialect = DATABASE_URL ? postgresDialect(DATABASE_URL) : sqliteDialect(prepareDataFolder(FIRE_DATA_DIR));
  const db = new Kysely<any>({ dialect });
  return use(db).finally(() => db.destroy());
}

const migrateToVersion1 = (db: Kysely<any>) =>
  new Migrator({ db, provider: { getMigrations: async () => ({ '001-initial': initial }) } }).migrateToLatest();

/** The sample's schema is SQLite's, so PostgreSQL takes only its rows. */
async function loadSample(db: Kysely<any>) {
  if (POSTGRES_URL) await migrateToVersion1(db);
  for (const statement of SAMPLE.filter((line) => !POSTGRES_URL || /^INSERT INTO (?!kysely)/.test(line))) {
    await sql.raw(statement).execute(db);
  }
}

test('a version 1 database opens whole', async () => {
  const stored = await withDatabase(async (db) => {
    await loadSample(db);
    return db.selectFrom('records').selectAll().where('data', 'is not', null).execute();
  });
  expect(new Set(stored.map(({ kind }) => kind)).size).toBe(12);

  const server = await startTestServer({ storage });
  try {
    const user = await server.signIn('sample@example.com');
    for (const { kind, id, revision, data } of stored) {
      const path = ['profile', 'goal'].includes(kind) ? `/${kind}` : `/${kind}/${encodeURIComponent(id)}`;
      const served = await succeeded(user.get(path));
      expect(served).toMatchObject({ ...JSON.parse(data), revision });
      expect(parseRecord(kind, served, { latestDay: '2026-12-31' })).toMatchObject(JSON.parse(data));
    }
    const { changes, revision } = await allChanges(user);
    expect(changes.at(-1)).toMatchObject({ id: 'gone', record: null });
    expect(await succeeded(user.get('/history?symbol=SPY'))).toMatchObject([{ close: 100.5 }, { close: 101.25 }]);
    expect(await succeeded(user.get('/dividends?symbols=QUOKKA'))).toHaveLength(2);
    expect((await succeeded(user.get('/imports'))).items).toHaveLength(1);
    const { holdings, cash } = await succeeded(user.get('/portfolio'));
    expect(holdings.find(({ symbol }) => symbol === 'SPY')).toMatchObject({ quantity: '5', price: '50.625' });
    expect(cash).toMatchObject([{ balance: '599.5' }]);

    const sale = trade('sell', 5, 60, { accountId: 'account-1', symbol: 'SPY', date: '2026-04-01' });
    expect((await succeeded(user.post('/transactions', sale))).revision).toBe(revision + 1);
  } finally {
    await server.close();
  }
});

test.skipIf(POSTGRES_URL)('the first migration still makes the schema of the version 1 sample', async () => {
  const { rows } = await withDatabase(async (db) => {
    await migrateToVersion1(db);
    return sql<{ sql: string }>`select sql from sqlite_master where sql is not null order by rowid`.execute(db);
  });
  const schema = rows.map((row) => `${row.sql.replace(/\s+/g, ' ').trim()};`);
  expect(schema).toEqual(SAMPLE.filter((line) => line.startsWith('CREATE')));
});

test('a migration that fails leaves none of its tables', async () => {
  await withDatabase((db) => sql`create table instruments (id text)`.execute(db));
  await expect(startTestServer({ storage })).rejects.toThrow('already exists');
  expect(Object.keys(await withDatabase(wholeDatabase))).toEqual(['instruments']);
});

test('a newer database is refused, and not touched', async () => {
  await withDatabase(async (db) => {
    await loadSample(db);
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  });
  const contents = () =>
    POSTGRES_URL ? withDatabase(wholeDatabase) : readFileSync(sqliteFileIn(storage.env.FIRE_DATA_DIR), 'base64');
  const before = await contents();
  for (const command of ['serve', 'user reset-password sample@example.com']) {
    const { status, stderr } = await runCommand(storage.env, ...command.split(' '));
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^error: .*newer version.*999-future.*\n$/)]);
  }
  expect(await contents()).toEqual(before);
});
