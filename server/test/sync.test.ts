import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { withUserLock } from '../src/records/userLock';
import { addAccount, addTrade, allChanges, POSTGRES_URL, startTestServer, succeeded, trade } from './support';
import type { TestServer, TestUser } from './support';

let server: TestServer;
let user: TestUser;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  user = await server.signUp();
  await addAccount(user);
});

const edit = (id: string, record: object | null, baseRevision: number | null, editId: string = randomUUID()) =>
  user.post('/edits', { kind: 'transactions', id, record, baseRevision, editId, epoch: user.epoch });

const revisionOf = async (call: ReturnType<typeof edit>) => (await succeeded(call)).changes.at(-1).revision;

test('a repeat gets the first answer and has no second effect, even after later edits', async () => {
  const first = await edit('t', trade('buy', 1, 1), null, 'once');
  await succeeded(edit('t', trade('buy', 2, 1), first.body.changes[0].revision));
  const before = await allChanges(user);
  expect((await edit('t', trade('buy', 1, 1), 999, 'once')).body).toEqual(first.body);
  expect(await allChanges(user)).toEqual(before);
});

test('repeats that arrive together are applied once', async () => {
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => revisionOf(edit('t', trade('buy', 1, 1), null, 'e'))),
  );
  expect(new Set(answers).size).toBe(1);
});

test('a late copy of a refused edit stays refused', async () => {
  expect((await edit('s', trade('sell', 5, 1, { date: '2026-02-01' }), null, 'late')).status).toBe(422);
  await addTrade(user, 'buy', 5, 1);
  expect((await edit('s', trade('sell', 5, 1, { date: '2026-02-01' }), null, 'late')).status).toBe(422);
});

test('of two devices that each sell 8 of 10, one succeeds', async () => {
  await addTrade(user, 'buy', 10, 100);
  const answers = await Promise.all(['a', 'b'].map((id) => edit(id, trade('sell', 8, 100), null)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect((await user.get('/portfolio')).body.holdings[0].quantity).toBe('2');
});

test('an edit of a stale copy is refused, and never revives a deleted row', async () => {
  const first = await revisionOf(edit('t', trade('buy', 1, 1), null));
  const second = await revisionOf(edit('t', trade('buy', 2, 1), first));
  expect(await edit('t', trade('buy', 3, 1), first)).toMatchObject({ status: 409, body: { code: 'staleCopy' } });
  expect(await edit('t', null, first)).toMatchObject({ status: 409, body: { code: 'staleCopy' } });
  expect((await user.put('/transactions/t', trade('buy', 3, 1, { baseRevision: null }))).status).toBe(409);
  expect((await user.delete(`/transactions/t?baseRevision=${first}`)).status).toBe(409);

  const tombstone = await revisionOf(edit('t', null, second));
  expect(await edit('t', trade('buy', 3, 1), second)).toMatchObject({
    status: 409,
    body: { code: 'deletedElsewhere' },
  });
  expect(await revisionOf(edit('t', null, second))).toBe(tombstone);
  expect(await revisionOf(edit('t', trade('buy', 2, 1), tombstone))).toBe(tombstone + 1);
});

test('deleting a row that never was changes nothing', async () => {
  expect(await edit('never', null, null)).toMatchObject({ status: 200, body: { changes: [] } });
  expect((await user.delete('/transactions/never')).status).toBe(404);
});

test('an edit that lacks its record is not taken for a deletion', async () => {
  const answer = await user.post('/edits', { kind: 'accounts', id: 'main' });
  expect([answer.status, answer.body.fields.record.code]).toEqual([400, 'required']);
});

test('changes come oldest first in pages, with tombstones and without snapshots or feedback', async () => {
  const { revision: since } = await allChanges(user);
  for (const id of ['a', 'b', 'c']) await succeeded(user.put(`/transactions/${id}`, trade('buy', 1, 1)));
  await succeeded(user.delete('/transactions/a'));
  await succeeded(user.post('/snapshots', { date: '2026-01-05', totalValue: 1, invested: 1 }));
  await succeeded(user.post('/feedback', { message: 'A question or an idea.' }));

  const { changes, revision } = await allChanges(user, since, 2);
  expect(changes.map(({ id, record }) => `${id} ${record?.type ?? 'gone'}`)).toEqual(['b buy', 'c buy', 'a gone']);
  expect(revision).toBe(since + 6);
  expect((await user.get(`/changes?since=${revision + 50}`)).body).toMatchObject({ changes: [], revision });
});

test.runIf(POSTGRES_URL)("writes that wait behind a user's own long one hold up nobody else", async () => {
  const other = await server.signUp();
  let waiting: Promise<unknown>[] = [];
  await withUserLock(server.db, { id: user.userId, epoch: user.epoch }, async () => {
    waiting = Array.from({ length: 40 }, () => addTrade(user, 'buy', 1, 1));
    for (const id of ['a', 'b', 'c']) await addAccount(other, id);
  });
  expect(await Promise.all(waiting)).toHaveLength(40);
});
