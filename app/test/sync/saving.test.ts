import { buildLedger, positionOn, problem } from '@fire/core';
import { describe, expect, test, vi } from 'vitest';
import { answering, down, forEdits, household, losingAnswers, restart, sharedServer, trade } from './support';
import { working, type App } from './support';

const server = sharedServer();

const held = (app: App) => positionOn(buildLedger(app.records.transactions.values()).positions[0]!).quantity.toFixed();
const refusalIn = (result: any) => result.problem?.code;

describe('save', () => {
  test('reaches the server, and through it the other device', async () => {
    const { phone, laptop, onServer } = await household(server());
    expect(await phone.app.put('transactions', trade('buy', 5, { id: 'more' }))).toEqual({ ok: true, ids: ['more'] });
    expect(phone.app.state.unsentCount).toBe(0);
    expect(phone.device.store.keysIn('queue')).toEqual([]);
    expect(await onServer('transactions')).toHaveLength(2);
    await laptop.app.sync();
    expect(held(laptop.app)).toBe('15');
  });

  test('validates first, and a bad edit is neither queued nor sent', async () => {
    const { phone } = await household(server());
    const invalid: any = await phone.app.put('transactions', trade('buy', 0, { date: '2026-02-30' }));
    expect(Object.keys(invalid.problem.fields).sort()).toEqual(['date', 'quantity']);
    expect(refusalIn(await phone.app.put('transactions', trade('sell', 25)))).toBe('notEnoughShares');
    expect(phone.device.store.keysIn('queue')).toEqual([]);
    expect(phone.device.requests.filter(({ path }) => path === '/edits')).toEqual([]);
  });

  test('is on the disk and in the totals before the server answers, and waits one second at most', async () => {
    const { phone } = await household(server());
    phone.device.wire = forEdits(() => new Promise(() => undefined));
    const saving = phone.app.put('transactions', trade('buy', 5));
    await vi.waitFor(() => expect(phone.device.pendingDelays).toEqual([1000]));
    expect(held(phone.app)).toBe('15');
    expect(phone.device.store.keysIn('queue')).toHaveLength(1);
    phone.device.fireTimers();
    expect((await saving).ok).toBe(true);
    expect(phone.app.state.unsentCount).toBe(1);
  });

  test('does not wait at all offline', async () => {
    const { phone } = await household(server());
    phone.device.wire = () => new Promise(() => undefined);
    phone.device.reportNetwork(false);
    expect((await phone.app.put('transactions', trade('buy', 5))).ok).toBe(true);
  });

  test('queued edits count in the totals, survive a restart, and go when the network returns', async () => {
    const { phone, onServer } = await household(server());
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 5));
    await phone.app.put('transactions', trade('sell', 12));
    const app = await restart(phone.app, phone.device);
    expect([held(app), app.state.unsentCount, app.online]).toEqual(['3', 2, false]);

    phone.device.wire = working;
    phone.device.reportNetwork(true);
    await vi.waitFor(() => expect(app.state.unsentCount).toBe(0));
    expect(await onServer('transactions')).toHaveLength(3);
  });

  test('of several drafts checks each on top of those before it, and saves all or none', async () => {
    const { phone, onServer } = await household(server());
    const drafts = (sold: number): any[] => [
      { kind: 'accounts', input: { id: 'second', name: 'Second', currency: 'USD' } },
      { kind: 'transactions', input: trade('buy', 3, { accountId: 'second' }) },
      { kind: 'transactions', input: trade('sell', sold, { accountId: 'second', date: '2026-01-05' }) },
    ];
    expect(refusalIn(await phone.app.workspace.saver.save(drafts(4)))).toBe('notEnoughShares');
    expect(phone.app.records.accounts.size).toBe(1);
    expect((await phone.app.workspace.saver.save(drafts(3))).ok).toBe(true);
    expect(await onServer('transactions')).toHaveLength(3);
  });

  test('twice at once cannot sell the same shares twice', async () => {
    const { phone } = await household(server());
    await phone.connect(down);
    const results = await Promise.all([1, 2].map(() => phone.app.put('transactions', trade('sell', 8))));
    expect(results.map(refusalIn)).toEqual([undefined, 'notEnoughShares']);
  });

  test('keeps the identity of everything that it does not change, also when the server accepts it', async () => {
    const { phone } = await household(server());
    const before = phone.app.records;
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 5));
    const queued = phone.app.records;
    expect(queued.accounts).toBe(before.accounts);
    expect(queued.transactions.get('first')).toBe(before.transactions.get('first'));
    await phone.connect();
    await phone.app.sync();
    expect(phone.app.records).toBe(queued);
  });

  test('of feedback is sent and not kept', async () => {
    const { phone } = await household(server());
    expect((await phone.app.put('feedback', { message: 'A question about fees' })).ok).toBe(true);
    expect([phone.app.state.unsentCount, phone.app.records.feedback.size]).toEqual([0, 0]);
    expect([...phone.device.store.texts.values()].join()).not.toContain('about fees');
  });
});

describe("the server's answer", () => {
  test.each([undefined, 408, 429, 500, 503])('%s keeps the edits queued, to be retried in order', async (status) => {
    const { phone, onServer } = await household(server());
    phone.device.wire = answering(status!);
    expect((await phone.app.put('transactions', trade('buy', 5, { id: 'a' }))).ok).toBe(true);
    await phone.app.put('transactions', trade('sell', 15, { id: 'b' }));
    await phone.app.sync();
    expect(phone.app.state).toMatchObject({ unsentCount: 2, needsAttention: [] });

    phone.device.wire = working;
    phone.device.fireTimers();
    await vi.waitFor(() => expect(phone.app.state.unsentCount).toBe(0));
    const byRevision = (await onServer('transactions')).sort((a, b) => a.revision - b.revision);
    expect(byRevision.map(({ id }) => id)).toEqual(['first', 'a', 'b']);
  });

  test('of 200 from something that is not our server loses nothing', async () => {
    const { phone } = await household(server());
    phone.device.wire = forEdits(async () => '<html>Welcome to the hotel</html>');
    await phone.app.put('transactions', trade('buy', 5));
    expect(phone.app.state.unsentCount).toBe(1);
  });

  test('that keeps failing is retried with back-off, up to a minute', async () => {
    const { phone } = await household(server());
    const delays = [];
    for (let failure = 0; failure < 8; failure++) {
      await phone.connect(down);
      delays.push(...phone.device.pendingDelays);
    }
    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60].map((seconds) => seconds * 1000));
    await phone.connect();
    expect(phone.device.pendingDelays).toEqual([]);
  });

  test('that is lost has no second effect, even after another device has changed the row', async () => {
    const { phone, laptop, onServer } = await household(server());
    phone.device.wire = losingAnswers;
    await phone.app.put('transactions', trade('sell', 8, { id: 'sale' }));
    await phone.app.sync();
    expect(held(phone.app)).toBe('2');
    await laptop.app.sync();
    await laptop.app.edit('transactions', { id: 'sale' }).save(trade('sell', 7));

    await phone.connect();
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
    expect(held(phone.app)).toBe('3');
    expect((await onServer('transactions')).map(({ quantity }) => quantity).sort()).toEqual(['10', '7']);
  });

  test('that is lost does not make a later edit of the row a conflict, nor hide a real one', async () => {
    const { phone, laptop } = await household(server());
    const rename = (app: App, name: string) => app.put('accounts', { id: 'main', name, currency: 'USD' });
    phone.device.wire = losingAnswers;
    await rename(phone.app, 'One');
    await phone.app.sync();
    await rename(phone.app, 'Two');
    await phone.connect();
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });

    phone.device.wire = losingAnswers;
    await rename(phone.app, 'Three');
    await laptop.app.sync();
    await rename(laptop.app, 'Theirs');
    await phone.app.sync();
    await rename(phone.app, 'Four');
    await phone.connect();
    expect(phone.app.state.needsAttention.map(refusalIn)).toEqual(['staleCopy']);
    expect(phone.app.records.accounts.get('main')?.name).toBe('Theirs');
  });

  test('4xx with the editor open shows inline, and nothing is queued', async () => {
    const { phone, laptop } = await household(server());
    await laptop.app.put('transactions', trade('sell', 8));
    const attentionCounts = new Set<number>();
    phone.app.workspace.local.state.subscribe(() => attentionCounts.add(phone.app.state.needsAttention.length));
    const result: any = await phone.app.put('transactions', trade('sell', 8));
    expect(result.problem.fields.quantity.message).toBe('Not enough shares');
    expect(held(phone.app)).toBe('2');
    expect(phone.device.store.keysIn('queue')).toEqual([]);
    expect([...attentionCounts]).toEqual([0]);
  });

  test('4xx after the editor has stopped waiting needs attention', async () => {
    const { phone } = await household(server());
    let answer!: () => void;
    const late = new Promise<void>((resolve) => (answer = resolve));
    phone.device.wire = forEdits((...call) => late.then(() => answering(422, problem('accountMissing'))(...call)));
    const saving = phone.app.put('transactions', trade('buy', 5));
    await vi.waitFor(() => expect(phone.device.pendingDelays).toEqual([1000]));
    phone.device.fireTimers();
    expect((await saving).ok).toBe(true);
    answer();
    await phone.app.sync();
    expect(phone.app.state.needsAttention.map(refusalIn)).toEqual(['accountMissing']);
    expect(held(phone.app)).toBe('10');
  });
});

describe('edits on top of our own', () => {
  test('follow a cascade without a false conflict', async () => {
    const { phone, onServer } = await household(server());
    const lunch = { id: 'lunch', type: 'expense', amount: 9, categoryId: 'default-food', date: '2026-03-01' };
    await phone.app.put('budget-entries', lunch);
    await phone.connect(down);
    await phone.app.remove('budget-categories', 'default-food', { reassignTo: 'default-leisure' });
    await phone.app.put('budget-entries', { ...phone.app.records['budget-entries'].get('lunch'), amount: 12 });
    await phone.connect();
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
    expect(await onServer('budget-entries')).toMatchObject([{ amount: '12', categoryId: 'default-leisure' }]);
  });

  test("do not ride a cascade over another device's change", async () => {
    const { phone, laptop, onServer } = await household(server());
    const lunch = { id: 'lunch', type: 'expense', amount: 9, categoryId: 'default-food', date: '2026-03-01' };
    await phone.app.put('budget-entries', lunch);
    await phone.connect(down);
    await phone.app.remove('budget-categories', 'default-food', { reassignTo: 'default-leisure' });
    await phone.app.put('budget-entries', { ...lunch, categoryId: 'default-leisure', amount: 12 });
    await laptop.app.sync();
    await laptop.app.put('budget-entries', { ...lunch, memo: 'With Mina' });
    await phone.connect();
    expect(phone.app.state.needsAttention.map(refusalIn)).toEqual(['staleCopy']);
    expect(await onServer('budget-entries')).toMatchObject([{ amount: '9', memo: 'With Mina' }]);
  });

  test.each([
    ['sent', working],
    ['not sent', down],
    ['sent with its answer lost', losingAnswers],
  ])('undo a delete that was %s', async (_, wire) => {
    const { phone, onServer } = await household(server());
    const deleted = phone.app.records.transactions.get('first')!;
    await phone.connect(wire);
    await phone.app.remove('transactions', 'first');
    expect(phone.app.records.transactions.size).toBe(0);
    expect((await phone.app.put('transactions', deleted)).ok).toBe(true);
    await phone.connect();
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
    expect(await onServer('transactions')).toMatchObject([deleted]);
  });

  test('keep their order when the clock is set back', async () => {
    const { phone } = await household(server());
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 5, { date: '2026-02-05' }));
    phone.device.now = () => new Date('2026-06-01T00:00:00Z');
    await phone.app.put('transactions', trade('sell', 15));
    phone.device.wire = working;
    const app = await restart(phone.app, phone.device);
    expect(app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
    expect(held(app)).toBe('0');
  });
});
