import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { sqliteFileIn } from '../src/db/dataFolder';
import { backUp, restore } from '../src/db/backups';
import { addAccount, addTrade, allChanges, freshStorage, runCommand, startTestServer, wholeDatabase } from './support';
import type { Storage, TestServer, TestUser } from './support';

let storage: Storage;
let server: TestServer;
let user: TestUser;
let backup: string;
let dataDir: string;

beforeEach(async () => {
  storage = await freshStorage({ postgres: false });
  server = await startTestServer({ storage });
  user = await server.signUp();
  await addAccount(user);
  backup = join(storage.folder, 'backup.sqlite');
  dataDir = storage.env.FIRE_DATA_DIR;
});
afterEach(async () => {
  await server.close();
  await storage.remove();
});

const run = (...args: string[]) => runCommand(storage.env, ...args);
const accountsNow = async () =>
  (await (await server.signIn(user.email)).get('/accounts')).body.items.map(({ id }) => id);

test('a backup taken during writes holds one moment, and restores on another machine', async () => {
  await addTrade(user, 'buy', 1, 1);
  const acknowledged = await allChanges(user);
  let isRunning = true;
  const backingUp = run('backup', backup).finally(() => (isRunning = false));
  while (isRunning) await addTrade(user, 'buy', 1, 1).then(() => new Promise(setImmediate));
  expect((await backingUp).status).toBe(0);
  expect(statSync(backup).mode & 0o777).toBe(0o600);

  const elsewhere = await freshStorage({ postgres: false });
  expect((await runCommand(elsewhere.env, 'restore', backup)).status).toBe(0);
  const restored = await startTestServer({ storage: elsewhere });
  const { changes, revision } = await allChanges(await restored.signIn(user.email));
  expect(revision).toBeGreaterThan(acknowledged.revision);
  expect(changes).toEqual((await allChanges(user)).changes.slice(0, revision));
  await restored.close();
  await elsewhere.remove();
});

test('a restore under a running server takes effect at once, ends sign-ins, and can itself be undone', async () => {
  await run('backup', backup);
  await addAccount(user, 'later');
  const { stdout } = await run('restore', backup);
  expect((await user.get('/accounts')).status).toBe(401);
  expect(await accountsNow()).toEqual(['main']);

  expect((await run('restore', /is in (.*)\. Delete/.exec(stdout)![1])).status).toBe(0);
  expect(await accountsNow()).toEqual(['later', 'main']);
});

test('a restore waits for a write in progress', async () => {
  await backUp(dataDir, backup);
  await addAccount(user, 'later');
  const writing = await server.db.startTransaction().execute();
  await Promise.all([
    restore(dataDir, backup, new Date()),
    new Promise((resolve) => setTimeout(resolve, 500)).then(() => writing.commit().execute()),
  ]);
  expect(await accountsNow()).toEqual(['main']);
});

test('a restore replaces a database that is damaged', async () => {
  await run('backup', backup);
  await server.close();
  writeFileSync(sqliteFileIn(dataDir), 'damaged'.repeat(1000));
  expect((await run('restore', backup)).status).toBe(0);
  server = await startTestServer({ storage });
  expect(await accountsNow()).toEqual(['main']);
});

test.each([
  ['text', () => writeFileSync(backup, 'date,close\n'.repeat(100)), 'is not a Fire Asset Tracker backup'],
  ['empty', () => writeFileSync(backup, ''), 'is not a Fire Asset Tracker backup'],
  ['cut short', () => writeFileSync(backup, readFileSync(backup).subarray(0, 20_000)), 'is damaged'],
  ['newer', () => new BetterSqlite(backup).exec("insert into kysely_migration values ('999', '')").close(), 'newer'],
])('a backup that is %s is refused, and nothing changes', async (_, spoil, message) => {
  await backUp(dataDir, backup);
  spoil();
  const before = [readdirSync(dataDir), await wholeDatabase(server.db)];
  expect(await run('restore', backup)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
  expect([readdirSync(dataDir), await wholeDatabase(server.db)]).toEqual(before);
});

test('a backup overwrites nothing, and is not made of a database that is not there', async () => {
  const missing = await runCommand({ FIRE_DATA_DIR: join(storage.folder, 'typo') }, 'backup', backup);
  expect([missing.status, existsSync(backup)]).toEqual([1, false]);
  writeFileSync(backup, 'precious');
  expect([(await run('backup', backup)).status, readFileSync(backup, 'utf8')]).toEqual([1, 'precious']);
});
