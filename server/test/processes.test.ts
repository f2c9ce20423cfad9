import { setTimeout as pause } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { addAccount, addTrade, allChanges, freshStorage, startServerProcess, trade } from './support';
import type { Answer, ServerProcess, Storage } from './support';

let storage: Storage;
let servers: ServerProcess[];

beforeEach(async () => {
  storage = await freshStorage();
  servers = [];
});
afterEach(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await storage.remove();
});

async function start() {
  const server = await startServerProcess(storage.env);
  servers.push(server);
  return server;
}

const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

describe('two servers on one database', () => {
  async function oneUserOnBoth() {
    const [first, second] = await Promise.all([start(), start()]);
    const user = await first.signUp();
    await addAccount(user);
    return [user, second.withToken(user.token)];
  }

  test('cannot together oversell a holding', async () => {
    const both = await oneUserOnBoth();
    for (const symbol of times(10, (round) => `S${round}`)) {
      await addTrade(both[0], 'buy', 10, 1, { symbol });
      const sells = await Promise.all(
        times(10, (n) => both[n % 2].post('/transactions', trade('sell', 3, 1, { symbol }))),
      );
      expect(sells.map(({ status }) => status).sort()).toEqual([...times(3, () => 201), ...times(7, () => 422)]);
    }
    expect((await both[1].get('/portfolio')).body.holdings.map(({ quantity }) => quantity)).toEqual(
      times(10, () => '1'),
    );
  });

  test('cannot make sync miss a change', async () => {
    const both = await oneUserOnBoth();
    let isWriting = true;
    const writers = times(8, async (writer) => {
      for (let n = 0; n < 40; n += 1) await addAccount(both[writer % 2], `account-${writer}-${n}`);
    });
    const writing = Promise.all(writers).finally(() => (isWriting = false));
    const followers = both.map(async (client) => {
      const seen: number[] = [];
      for (let since = 0, isLast = false; !isLast;) {
        isLast = !isWriting;
        const { changes, revision } = await allChanges(client, since, 7);
        seen.push(...changes.map((change) => change.revision));
        since = revision;
      }
      return seen;
    });
    await writing;
    const { revision } = await allChanges(both[0]);
    expect(revision).toBeGreaterThan(320);
    for (const seen of await Promise.all(followers)) expect(seen).toEqual(times(revision, (index) => index + 1));
  });
});

test('killed 20 times during writes and imports, it loses no acknowledged write and halves no import', async () => {
  // More than one statement's worth, so that a kill can fall between two of them.
  const ROWS = 1500;
  const fileOf = (symbol: string) =>
    [
      'date,account,type,symbol,quantity,price,currency',
      ...times(ROWS, (row) => `2026-01-05,main,buy,${symbol},1,${row + 1},USD`),
    ].join('\n');

  let server = await start();
  const tried = { writes: 0, imports: 0 };
  for (let kill = 0; kill < 20; kill += 1) {
    const [writer, importer] = await Promise.all([server.signUp(), server.signUp()]);
    await Promise.all([addAccount(writer), addAccount(importer)]);
    const edit = (n: number) => ({ kind: 'transactions', id: `t${n}`, record: trade('buy', 1, 1), editId: `e${n}` });

    /** Calls until the server is gone, and gives how many calls it acknowledged. */
    async function untilKilled(call: (n: number) => Promise<Answer>, onAnswer = () => {}) {
      for (let n = 0; ; n += 1) {
        const answer = await call(n).catch(() => undefined);
        if (!answer) return n;
        expect(answer.status).toBe(200);
        onAnswer();
      }
    }
    // Each kill falls at another point of an import, going by how long the one before it took.
    const answered: number[] = [];
    const running = Promise.all([
      untilKilled((n) => writer.post('/edits', edit(n))),
      untilKilled(
        (n) => importer.post('/imports/transactions', fileOf(`S${n}`)),
        () => answered.push(performance.now()),
      ),
    ]);
    while (answered.length < 2) await Promise.race([pause(2), running]);
    await pause(((answered[1] - answered[0]) * kill) / 20);
    await server.stop('SIGKILL');
    const [writes, imports] = await running;
    tried.writes += writes;
    tried.imports += imports;

    server = await start();
    const heldBy = async ({ token }: { token: string }) =>
      (await server.withToken(token).get('/portfolio')).body.holdings.map(({ quantity }) => Number(quantity));
    const imported = await heldBy(importer);
    expect([imports, imports + 1]).toContain(imported.length);
    expect(imported).toEqual(times(imported.length, () => ROWS));

    // The edit that was in flight is sent again, as a device would, and must count once.
    expect((await server.withToken(writer.token).post('/edits', edit(writes))).status).toBe(200);
    expect(await heldBy(writer)).toEqual([writes + 1]);
  }
  expect(Math.min(tried.writes, tried.imports)).toBeGreaterThanOrEqual(20);
}, 300_000);
