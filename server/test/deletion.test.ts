import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { withUserLock } from '../src/records/userLock';
import { addCloses, fillEverything, MARKS, PASSWORD, POSTGRES_URL, rowsThatMention } from './support';
import { startTestServer, succeeded, wholeDatabase, type TestServer, type TestUser } from './support';

let server: TestServer;
let user: TestUser;
let withoutUser: Record<string, string[]>;

beforeEach(async () => {
  server = await startTestServer();
  await server.signUp();
  await addCloses(server, 'SPY', { '2026-01-02': 500 });
  await server.anonymous.post('/auth/sign-in', { email: 'nobody@example.com', password: 'wrong' });
  withoutUser = await wholeDatabase(server.db);

  user = await server.signUp({ baseCurrency: null });
  await fillEverything(server, user);
  await user.post('/auth/password', { currentPassword: 'wrong', newPassword: PASSWORD });
});
afterEach(() => server.close());

/** The count of failures from the test's address belongs to no user, so only the keys of attempts are compared. */
const comparable = ({ attempts, ...tables }: Record<string, string[]>) => ({
  ...tables,
  attempts: attempts.map((row) => JSON.parse(row).keyHash),
});

test('the user has rows in every table, so the tests below walk them all', async () => {
  for (const [table, rows] of Object.entries(await wholeDatabase(server.db))) {
    expect(rows.length, table).toBeGreaterThan(withoutUser[table].length);
  }
});

test("deleting leaves only the login, and everyone else's rows", async () => {
  expect((await user.delete('/me')).status).toBe(204);
  const { users, ...rest } = await wholeDatabase(server.db);
  expect(comparable({ ...rest, users: users.filter((row) => !row.includes(user.userId)) })).toEqual(
    comparable(withoutUser),
  );
  expect(await rowsThatMention(server.db, MARKS)).toEqual({});

  const again = await server.signIn(user.email);
  expect((await again.get('/profile')).status).toBe(404);
  expect((await again.get('/changes')).body).toMatchObject({ epoch: user.epoch + 1, changes: [] });
});

test.each([
  ['/me?closeLogin=true', undefined],
  ['/me', { closeLogin: true }],
])('closing the login too leaves nothing (%s)', async (path, body) => {
  await succeeded(user.delete(path, body));
  expect(comparable(await wholeDatabase(server.db))).toEqual(comparable(withoutUser));
  expect((await server.anonymous.post('/auth/sign-in', { email: user.email, password: PASSWORD })).status).toBe(401);
  expect((await server.signUp({ email: user.email })).userId).not.toBe(user.userId);
});

test("it ends every sign-in, and another device's queue cannot bring the data back", async () => {
  const otherDevice = await server.signIn(user.email);
  await succeeded(user.delete('/me'));
  for (const device of [user, otherDevice]) expect((await device.get('/accounts')).status).toBe(401);

  const again = await server.signIn(user.email);
  const before = await wholeDatabase(server.db);
  const queued = {
    kind: 'accounts',
    id: 'a',
    record: { name: 'Old', currency: 'USD' },
    editId: 'e',
    epoch: user.epoch,
  };
  expect(await again.post('/edits', queued)).toMatchObject({ status: 409, body: { code: 'dataDeleted' } });
  expect(await wholeDatabase(server.db)).toEqual(before);
  await succeeded(again.post('/edits', { ...queued, epoch: again.epoch }));
});

test('a write whose token was checked just before the deletion is refused', async () => {
  await succeeded(user.delete('/me'));
  const late = withUserLock(server.db, { id: user.userId, epoch: user.epoch }, async () => {});
  await expect(late).rejects.toMatchObject({ problem: { code: 'dataDeleted' } });
});

test.skipIf(POSTGRES_URL)("SQLite's files keep no trace either", async () => {
  const { dataDir } = server.services.settings;
  const hasTrace = () => readdirSync(dataDir).some((name) => MARKS.test(readFileSync(join(dataDir, name), 'latin1')));
  expect(hasTrace()).toBe(true);
  await succeeded(user.delete('/me'));
  expect(hasTrace()).toBe(false);
});
