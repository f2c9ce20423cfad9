import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { committed } from '../src/db/sharedCommit';
import { addAccount, runCommand, startTestServer, succeeded, trade, type TestServer } from './support';

let server: TestServer;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('of writes that arrive together, one that fails midway loses its own rows and no others', async () => {
  const write = (keyHash: string) =>
    committed(server.db, async (trx) => {
      await trx.insertInto('attempts').values({ keyHash, count: 1, windowEndsAt: '' }).execute();
      if (keyHash === 'second') throw new Error('midway');
      return keyHash;
    });
  expect(await Promise.allSettled(['first', 'second', 'third'].map(write))).toMatchObject([
    { value: 'first' },
    { reason: { message: 'midway' } },
    { value: 'third' },
  ]);
  const kept = await server.db.selectFrom('attempts').select('keyHash').orderBy('keyHash').execute();
  expect(kept).toEqual([{ keyHash: 'first' }, { keyHash: 'third' }]);
});

test('calls that arrive together are each answered as their own user, or refused', async () => {
  const users = await Promise.all(Array.from({ length: 15 }, () => server.signUp()));
  await Promise.all(users.map((user) => addAccount(user)));
  await Promise.all(users.filter((_, index) => index % 3 === 0).map((user) => user.post('/auth/sign-out')));

  const typeOf = (index: number) => (index % 3 === 1 ? 'buy' : 'sell');
  const answers = await Promise.all(users.map((user, index) => user.post('/transactions', trade(typeOf(index), 1, 5))));
  expect(answers.map(({ body }) => body.userId ?? body.code)).toEqual(
    users.map(({ userId }, index) => ['notSignedIn', userId, 'notEnoughShares'][index % 3]),
  );
});

test("a kept market answer gives way to any process's import, and is never another user's", async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  const file = (close: number) =>
    `date,symbol,close,dividend\n2024-01-02,SPY,${close},${close}\n2024-01-02,USD/KRW,${close},\n`;
  const seenBy = async (viewer: typeof user) => {
    const paths = ['/prices?symbols=SPY&', '/rates?', '/dividends?symbols=SPY&'];
    const answers = await Promise.all(paths.map((path) => succeeded(viewer.get(`${path}typed=false`))));
    return answers.flat().map(({ price, amountPerShare }) => price ?? amountPerShare);
  };
  expect(await seenBy(user)).toEqual([]);

  for (const close of [100, 100.5]) {
    const path = join(server.storage.folder, 'prices.csv');
    writeFileSync(path, file(close));
    expect((await runCommand(server.storage.env, 'market', 'import', path)).status).toBe(0);
    expect(await seenBy(user)).toEqual([close, close, close]);
  }

  await succeeded(user.post('/imports/market', file(101)));
  expect(await seenBy(user)).toEqual([101, 101, 101]);
  expect(await seenBy(other)).toEqual([100.5, 100.5, 100.5]);
  await succeeded(user.post('/imports/market', 'date,symbol,dividend\n2024-01-02,SPY,2\n'));
  expect(await seenBy(user)).toEqual([101, 101, 2]);

  await succeeded(user.delete('/me'));
  expect(await seenBy(await server.signIn(user.email))).toEqual([100.5, 100.5, 100.5]);
});
