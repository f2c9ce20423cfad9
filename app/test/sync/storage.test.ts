import { NO_RECORDS, putChange, type StoredChange } from '@fire/core';
import { account, buy } from '@fire/core/testing';
import { describe, expect, test, vi } from 'vitest';
import { upgradeStorage } from '../../src/services/storage/version';
import { RecordCache } from '../../src/services/sync/recordCache';
import { MemoryStore } from '../standIns/device';
import version1 from './storageVersion1.json';
import { down, household, launch, restart, sharedServer, TestDevice, trade, working } from './support';

const server = sharedServer();

describe('the record cache', () => {
  let made = 0;
  const cacheOn = (store: MemoryStore) =>
    new RecordCache(
      store,
      () => `chunk-${++made}`,
      () => NO_RECORDS,
    );

  async function add(cache: RecordCache, kind: any, records: any[]) {
    const { cursor = 0 } = cache.replica;
    cache.merge(
      records.map((record, index): StoredChange => ({ ...putChange(kind, record), revision: cursor + index + 1 })),
    );
    cache.replica.cursor = cursor + records.length;
    await cache.write();
  }

  async function reopened(store: MemoryStore) {
    const cache = cacheOn(store);
    await cache.read();
    return cache.replica;
  }

  test('holds 20,000 trades in chunks under 1 MB, and one more rewrites next to nothing', async () => {
    const store = new MemoryStore();
    const cache = cacheOn(store);
    const note = (index: number) => (index < 2000 ? '가'.repeat(500) : undefined);
    await add(
      cache,
      'transactions',
      Array.from({ length: 20_000 }, (_, index) => buy('2026-01-05', 1, 1, { note: note(index) })),
    );
    expect(Math.max(...[...store.texts.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(1_000_000);

    const write = vi.spyOn(store, 'write');
    await add(cache, 'transactions', [buy('2026-01-06', 1, 1)]);
    await cache.write();
    expect(JSON.stringify(write.mock.calls).length).toBeLessThan(70_000);
    expect(await reopened(store)).toMatchObject({ cursor: 20_001, records: { transactions: { size: 20_001 } } });
  });

  test.each([0, 1])(
    'is the old state or the new after a crash at write %i, never a cursor without its rows',
    async (crashAt) => {
      const store = new MemoryStore();
      const cache = cacheOn(store);
      await add(cache, 'accounts', [account('old')]);
      const { write, remove } = store;
      let writes = 0;
      store.write = (entries) => (writes++ < crashAt ? write(entries) : Promise.reject(new Error('crash')));
      store.remove = async () => undefined;
      await expect(add(cache, 'accounts', [account('new')])).rejects.toThrow('crash');
      expect(await reopened(store)).toMatchObject({ cursor: 1, records: { accounts: { size: 1 } } });

      Object.assign(store, { write, remove });
      await cache.write();
      expect(await reopened(store)).toMatchObject({ cursor: 2, records: { accounts: { size: 2 } } });
      expect(store.texts.size).toBe(2);
    },
  );

  test('does not grow without end when one row changes again and again', async () => {
    const store = new MemoryStore();
    const cache = cacheOn(store);
    for (let edit = 0; edit < 400; edit++)
      await add(cache, 'accounts', [account('main', { name: `${edit}`.repeat(5000) })]);
    expect(store.size).toBeLessThan(1_100_000);
    expect((await reopened(store)).records).toEqual(cache.replica.records);
  });

  test('keeps recent snapshots and the last of each older month', async () => {
    const store = new MemoryStore();
    const days = Array.from({ length: 365 }, (_, day) =>
      new Date(Date.UTC(2026, 0, day + 1)).toISOString().slice(0, 10),
    );
    await add(
      cacheOn(store),
      'snapshots',
      days.map((id) => ({ id })),
    );
    const kept = [...(await reopened(store)).records.snapshots.keys()];
    expect(kept.slice(0, 2)).toEqual(['2026-01-31', '2026-02-28']);
    expect(kept.slice(-90)).toEqual(days.slice(-90));
  });
});

describe('a damaged cache', () => {
  test.each([
    ['cut short', (text: string) => text.slice(0, 40)],
    ['of the wrong shape', () => '{"a":1}'],
    ['null', () => 'null'],
    ['empty', () => '[]'],
  ])('%s is fetched again, and costs no queued edit', async (_, damage) => {
    for (const isDamaged of [/manifest/, /records\/id-/, /market/]) {
      const { phone, onServer } = await household(server());
      await phone.app.workspace.market.refresh();
      await phone.connect(down);
      await phone.app.put('transactions', trade('sell', 4));
      await phone.app.session.stop();
      const { texts } = phone.device.store;
      const keys = [...texts.keys()].filter((key) => isDamaged.test(key));
      expect(keys).not.toEqual([]);
      for (const key of keys) texts.set(key, damage(texts.get(key)!));

      const app = await launch(phone.device);
      expect(app.state.unsentCount).toBe(1);
      phone.device.wire = working;
      await app.sync();
      expect(await onServer('transactions')).toHaveLength(2);
      phone.device.wire = down;
      expect((await restart(app, phone.device)).records.transactions.size).toBe(2);
    }
  });
});

describe('a full device', () => {
  test('gives up market data, then stored records, and only then refuses an edit, saying so', async () => {
    const { phone, onServer } = await household(server());
    const { store } = phone.device;
    await phone.app.workspace.market.refresh();
    await phone.connect(down);
    store.capacity = store.size;
    const save = () => phone.app.put('transactions', trade('buy', 1));

    expect((await save()).ok).toBe(true);
    expect([store.keysIn('market').length, store.keysIn('records').length > 0]).toEqual([0, true]);
    let saved = 1;
    let result = await save();
    for (; result.ok; result = await save()) saved += 1;
    expect(result.problem.code).toBe('deviceFull');
    expect([store.keysIn('records'), store.keysIn('queue').length]).toEqual([[], saved]);
    expect(phone.app.records.transactions.size).toBe(1 + saved);

    await phone.connect();
    expect(await onServer('transactions')).toHaveLength(1 + saved);
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
  });

  test('with no room for the records still syncs, and stores them once there is room', async () => {
    const { user, phone } = await household(server());
    await phone.app.session.signOut();
    phone.device.store.capacity = 1500;
    await phone.app.signIn(user.email);
    await phone.app.sync();
    for (const name of ['One', 'Two']) await phone.app.put('accounts', { id: 'main', name, currency: 'USD' });
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });

    phone.device.store.capacity = Infinity;
    await phone.app.sync();
    phone.device.wire = down;
    expect((await restart(phone.app, phone.device)).records.accounts.get('main')?.name).toBe('Two');
  });
});

describe('two tabs', () => {
  test("see each other's edits, and send each once", async () => {
    const { phone, onServer } = await household(server());
    const [first, second] = [phone.app, await launch(phone.device)];
    await phone.connect(down);
    await second.sync();
    await Promise.all([first.put('transactions', trade('buy', 1)), second.put('transactions', trade('buy', 2))]);
    await vi.waitFor(() => expect([first, second].map(({ state }) => state.unsentCount)).toEqual([2, 2]));
    expect((await second.put('transactions', trade('sell', 13))).ok).toBe(true);

    phone.device.wire = working;
    await Promise.all([first.sync(), second.sync()]);
    expect(phone.device.requests.filter(({ path }) => path === '/edits')).toHaveLength(3);
    expect(await onServer('transactions')).toHaveLength(4);
    expect(second.records).toEqual(first.records);
  });

  test('share what one of them has synced, also when the other cannot', async () => {
    const { phone, laptop } = await household(server());
    const second = await launch(phone.device);
    await laptop.app.put('transactions', trade('buy', 1));
    await phone.app.sync();
    await vi.waitFor(() => expect(second.records.transactions.size).toBe(2));
  });

  test('sign out and in together', async () => {
    const { user, phone } = await household(server());
    const second = await launch(phone.device);
    await phone.app.session.signOut();
    await vi.waitFor(() => expect(second.workspace).toBeUndefined());
    expect(phone.device.store.size).toBe(0);
    await second.signIn(user.email);
    await vi.waitFor(() => expect(phone.app.records.transactions.size).toBe(1));
  });
});

describe("the storage's version", () => {
  /** The sample was written by version 1 of the app. It must never be edited: every later version has to open it. */
  function deviceWithVersion1() {
    const device = new TestDevice(server());
    device.wire = down;
    device.secret = version1.secret;
    for (const [key, text] of Object.entries(version1.store)) device.store.texts.set(key, text);
    return device;
  }

  test('1 opens whole: records, queued edits, one that needs attention, and prices', async () => {
    const app = await launch(deviceWithVersion1());
    const sizes = Object.entries(app.records).flatMap(([kind, { size }]) => (size ? [[kind, size]] : []));
    expect(Object.fromEntries(sizes)).toEqual({
      profile: 1,
      goal: 1,
      accounts: 1,
      transactions: 3,
      snapshots: 1,
      'budget-categories': 12,
      'typed-prices': 1,
    });
    expect(app.state).toMatchObject({ unsentCount: 2, needsAttention: [{ problem: { code: 'staleCopy' } }] });
    expect(app.workspace.market.state.get().prices).toMatchObject([{ symbol: 'ACME', price: 120 }]);
    expect(app.faults).toEqual([]);
  });

  test('that is newer than the app is refused, and not touched', async () => {
    const device = deviceWithVersion1();
    device.store.texts.set('fire/version', '99');
    const before = [device.secret, ...device.store.texts];
    const app = await launch(device);
    expect(app.session.state.get()).toMatchObject({ phase: 'newerStorage', workspace: undefined });
    expect([device.secret, ...device.store.texts]).toEqual(before);
  });

  test('goes up one migration at a time, and carries on after one that failed', async () => {
    const store = new MemoryStore();
    const [second, third] = [vi.fn(), vi.fn().mockRejectedValueOnce(new Error('killed'))];
    await expect(upgradeStorage(store, [second, third])).rejects.toThrow('killed');
    expect(await upgradeStorage(store, [second, third])).toBe(true);
    expect([second.mock.calls.length, third.mock.calls.length, store.texts.get('version')]).toEqual([1, 2, '3']);
    expect(await upgradeStorage(store, [second])).toBe(false);
  });
});
