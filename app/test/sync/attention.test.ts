import { describe, expect, test } from 'vitest';
import { down, household, restart, sharedServer, trade, type App } from './support';

const server = sharedServer();

const reasons = (app: App) => app.state.needsAttention.map(({ problem }) => problem.code);
const firstItem = (app: App) => app.state.needsAttention[0]!;
const main = (name: string) => ({ id: 'main', name, currency: 'USD' });

/** Two offline devices each sell 8 of 10, and the laptop comes back first. */
async function doubleSale() {
  const home = await household(server());
  for (const { app, connect } of [home.laptop, home.phone]) {
    await connect(down);
    await app.put('transactions', trade('sell', 8));
  }
  await home.laptop.connect();
  return home;
}

describe('a refusal on a later retry', () => {
  test('of two offline sales of 8 of 10, the first succeeds and the second needs attention', async () => {
    const { phone, user } = await doubleSale();
    await phone.connect();
    const app = await restart(phone.app, phone.device);
    expect(reasons(app)).toEqual(['notEnoughShares']);
    expect(firstItem(app).edit.record).toMatchObject({ type: 'sell', quantity: '8' });
    expect([app.state.unsentCount, app.records.transactions.size]).toEqual([0, 2]);
    expect((await user.get('/portfolio')).body.holdings).toMatchObject([{ quantity: '2' }]);
  });

  test('is fixed in an editor that opens on its values', async () => {
    const { phone, onServer } = await doubleSale();
    await phone.connect();
    const editor = phone.app.edit('transactions', { fixEditId: firstItem(phone.app).id });
    expect(editor).toMatchObject({ initial: { quantity: '8' }, refusal: { code: 'notEnoughShares' }, isNew: true });
    expect((await editor.save(trade('sell', 3))).ok).toBe(false);
    expect(reasons(phone.app)).toHaveLength(1);
    expect((await editor.save(trade('sell', 2))).ok).toBe(true);
    expect(phone.device.store.keysIn('queue')).toEqual([]);
    expect(await onServer('transactions')).toHaveLength(3);
  });

  test('stays, with the new values, when the server refuses its fix too', async () => {
    const { phone, laptop } = await doubleSale();
    await phone.connect();
    await laptop.app.put('transactions', trade('sell', 1));
    const editor = phone.app.edit('transactions', { fixEditId: firstItem(phone.app).id });
    expect((await editor.save(trade('sell', 2))).ok).toBe(false);
    expect(phone.app.state.needsAttention).toMatchObject([{ edit: { record: { quantity: '2' } } }]);
    expect((await editor.save(trade('sell', 1))).ok).toBe(true);
    expect(reasons(phone.app)).toEqual([]);
  });

  test('can be discarded', async () => {
    const { phone, onServer } = await doubleSale();
    await phone.connect();
    await phone.app.workspace.saver.discard(firstItem(phone.app).id);
    expect(phone.device.store.keysIn('queue')).toEqual([]);
    expect(await onServer('transactions')).toHaveLength(2);
  });

  test('can be tried again once its cause is gone', async () => {
    const { phone } = await doubleSale();
    await phone.connect();
    const { id } = firstItem(phone.app);
    expect((await phone.app.workspace.saver.retry(id)).ok).toBe(false);
    await phone.app.put('transactions', trade('buy', 6));
    expect((await phone.app.workspace.saver.retry(id)).ok).toBe(true);
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
  });

  test('shows the latest of several edits of its row, and is resolved with them', async () => {
    const { phone } = await doubleSale();
    const sale = [...phone.app.records.transactions.values()].at(-1)!;
    await phone.app.put('transactions', { ...sale, quantity: 7 });
    await phone.app.put('transactions', { ...sale, quantity: 6 });
    await phone.connect();
    expect(phone.app.state.needsAttention).toMatchObject([{ edit: { record: { quantity: '6' } } }]);
    await phone.app.edit('transactions', { fixEditId: firstItem(phone.app).id }).save(trade('sell', 2));
    expect(phone.device.store.keysIn('queue')).toEqual([]);
    expect(phone.app.records.transactions.get(sale.id)).toMatchObject({ quantity: '2' });
  });
});

describe('edits behind a refused one', () => {
  /** The phone's buy is refused, as the laptop has changed it; its sale of 30 needs that buy, and the goal does not. */
  async function blockedSale() {
    const home = await household(server());
    await home.phone.connect(down);
    await home.phone.app.put('transactions', trade('buy', 30, { id: 'first' }));
    await home.phone.app.put('transactions', trade('sell', 30, { id: 'sale' }));
    await home.phone.app.put('goal', { targetAmount: 1000, monthlyContribution: 1, annualReturnPct: 5 });
    await home.laptop.app.put('transactions', trade('buy', 11, { id: 'first' }));
    await home.phone.connect();
    return home;
  }

  test('wait only if they depend on it', async () => {
    const { phone, user } = await blockedSale();
    expect(reasons(phone.app)).toEqual(['staleCopy']);
    expect(phone.app.state).toMatchObject({ unsentCount: 1, waitingCount: 1 });
    expect((await user.get('/goal')).status).toBe(200);
    expect(phone.device.requests.some(({ body }: any) => body?.id === 'sale')).toBe(false);
  });

  test('follow its fix', async () => {
    const { phone, onServer } = await blockedSale();
    await phone.app.workspace.saver.retry(firstItem(phone.app).id);
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
    expect((await onServer('transactions')).map(({ quantity }) => quantity)).toEqual(['30', '30']);
  });

  test('need attention themselves when it is discarded', async () => {
    const { phone } = await blockedSale();
    await phone.app.workspace.saver.discard(firstItem(phone.app).id);
    await phone.app.sync();
    expect(reasons(phone.app)).toEqual(['notEnoughShares']);
  });
});

describe('a stale copy', () => {
  test.each([
    ['mine', 'Mine'],
    ['theirs', 'Theirs'],
  ])('needs attention whatever the clocks say, and the user keeps %s', async (choice, name) => {
    const { phone, laptop, onServer } = await household(server());
    phone.device.now = () => new Date('2030-01-01T00:00:00Z');
    await phone.connect(down);
    await phone.app.put('accounts', main('Mine'));
    await laptop.app.put('accounts', main('Theirs'));
    await phone.connect();
    expect([reasons(phone.app), phone.app.records.accounts.get('main')?.name]).toEqual([['staleCopy'], 'Theirs']);
    await phone.app.workspace.saver[choice === 'mine' ? 'retry' : 'discard'](firstItem(phone.app).id);
    expect(reasons(phone.app)).toEqual([]);
    expect(await onServer('accounts')).toMatchObject([{ name }]);
  });

  test('never revives a deleted row', async () => {
    const { phone, laptop, onServer } = await household(server());
    const editor = phone.app.edit('transactions', { id: 'first' });
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 12, { id: 'first' }));
    await laptop.app.remove('transactions', 'first');
    await phone.connect();
    expect(reasons(phone.app)).toEqual(['deletedElsewhere']);
    for (const quantity of [13, 13]) {
      expect(await editor.save(trade('buy', quantity))).toMatchObject({ problem: { code: 'deletedElsewhere' } });
    }
    expect(await onServer('transactions')).toEqual([]);
  });

  test('is no conflict where both devices made the same change', async () => {
    const { phone, laptop } = await household(server());
    const price = { symbol: 'ACME', date: '2026-03-01', price: 120 };
    await phone.connect(down);
    await phone.app.put('typed-prices', price);
    await laptop.app.put('typed-prices', price);
    await phone.connect();
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
  });

  test.each([true, false])(
    'in an open editor is caught (synced meanwhile: %s), then saved on request',
    async (synced) => {
      const { phone, laptop, onServer } = await household(server());
      const editor = phone.app.edit('accounts', { id: 'main' });
      await laptop.app.put('accounts', main('Theirs'));
      if (synced) await phone.app.sync();
      expect(await editor.save(main('Mine'))).toMatchObject({ problem: { code: 'changedWhileOpen' } });
      expect(await onServer('accounts')).toMatchObject([{ name: 'Theirs' }]);
      expect(phone.device.store.keysIn('queue')).toEqual([]);
      expect((await editor.save(main('Mine'))).ok).toBe(true);
      expect(await onServer('accounts')).toMatchObject([{ name: 'Mine' }]);
    },
  );

  test('of an account does not delete transactions that its user has not seen', async () => {
    const { phone, laptop, onServer } = await household(server());
    await phone.connect(down);
    await phone.app.remove('accounts', 'main');
    await laptop.app.put('transactions', trade('buy', 5));
    await phone.connect();
    expect(reasons(phone.app)).toEqual(['accountGainedTransactions']);
    expect(await onServer('transactions')).toHaveLength(2);
    await phone.app.workspace.saver.retry(firstItem(phone.app).id);
    expect(await onServer('transactions')).toEqual([]);
  });

  test.each([
    ['was refused for another reason', ({ app }) => app.put('accounts', main('Renamed'))],
    ['named fewer of them', ({ app }) => app.put('transactions', trade('buy', 1))],
  ])('of an account asks again before it deletes transactions, where the deletion %s', async (_, interfere) => {
    const { phone, laptop, onServer } = await household(server());
    await phone.connect(down);
    await phone.app.remove('accounts', 'main');
    await interfere(laptop);
    await phone.connect();
    await laptop.app.put('transactions', trade('buy', 5));
    await phone.app.sync();

    const { length: count } = await onServer('transactions');
    expect((await phone.app.workspace.saver.retry(firstItem(phone.app).id)).ok).toBe(false);
    expect(firstItem(phone.app).problem).toMatchObject({ code: 'accountGainedTransactions', params: { count } });
    expect(await onServer('transactions')).toHaveLength(count);
    await phone.app.workspace.saver.retry(firstItem(phone.app).id);
    expect(await onServer('accounts')).toEqual([]);
  });

  test('that cannot be kept as it is can then be fixed', async () => {
    const { phone, laptop, onServer } = await household(server());
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 5, { id: 'first' }));
    await laptop.app.put('transactions', trade('buy', 11, { id: 'first' }));
    await laptop.app.put('transactions', trade('sell', 8));
    await phone.connect();
    await phone.app.workspace.saver.retry(firstItem(phone.app).id);
    expect(firstItem(phone.app)).toMatchObject({ isConflict: false, problem: { code: 'laterSellNeedsShares' } });

    const editor = phone.app.edit('transactions', { fixEditId: firstItem(phone.app).id });
    expect((await editor.save(trade('buy', 9))).ok).toBe(true);
    expect(await onServer('transactions')).toContainEqual(expect.objectContaining({ id: 'first', quantity: '9' }));
  });
});

describe('an editor', () => {
  test("keeps the row's creation time, and may save twice", async () => {
    const { phone } = await household(server());
    const { createdAt } = phone.app.records.transactions.get('first')!;
    const editor = phone.app.edit('transactions', { id: 'first' });
    for (const quantity of [11, 12]) expect((await editor.save(trade('buy', quantity))).ok).toBe(true);
    expect(phone.app.records.transactions.get('first')).toMatchObject({ createdAt, quantity: '12' });
  });

  test('moves a row whose content is its id', async () => {
    const { phone, onServer } = await household(server());
    const dividend = (exDate: string) => ({ symbol: 'ACME', exDate, amountPerShare: 1 });
    await phone.app.edit('typed-dividends').save(dividend('2027-02-01'));
    await phone.app.edit('typed-dividends', { id: 'ACME@2027-02-01' }).save(dividend('2027-02-02'));
    expect(await onServer('typed-dividends')).toMatchObject([{ id: 'ACME@2027-02-02' }]);
  });

  test('knows when there is nothing to open', async () => {
    const { app } = (await household(server())).phone;
    const opened = [{ id: 'gone' }, { fixEditId: 'gone' }, { id: 'main' }, {}];
    expect(opened.map((params) => app.edit('accounts', params).missing)).toEqual([true, true, false, false]);
  });
});
