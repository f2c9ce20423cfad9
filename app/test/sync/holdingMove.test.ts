import { describe, expect, test } from 'vitest';
import { down, household, sharedServer, trade } from './support';

const server = sharedServer();

describe('moving a holding', () => {
  async function withSecondAccount() {
    const home = await household(server());
    await home.user.put('/accounts/other', { name: 'Other', currency: 'USD' });
    await home.user.put('/transactions/sold', trade('sell', 4));
    for (const { app } of [home.phone, home.laptop]) await app.sync();
    const move = ({ app }) => {
      const input = { ...app.records.transactions.get('first'), accountId: 'other' };
      return app.workspace.saver.save([{ kind: 'transactions', input, withHolding: true }]);
    };
    const held = async () =>
      (await home.user.get('/portfolio')).body.holdings.map(({ account, quantity }) => `${account} ${quantity}`);
    return { ...home, move, held };
  }

  test('on two devices moves it once', async () => {
    const { phone, laptop, move, held } = await withSecondAccount();
    await phone.connect(down);
    for (const device of [phone, laptop]) expect((await move(device)).ok).toBe(true);
    await phone.connect();
    expect(await held()).toEqual(['Other 6']);
    expect(phone.app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
  });

  test('offline takes along a sell that another device made meanwhile', async () => {
    const { phone, laptop, move, held } = await withSecondAccount();
    await phone.connect(down);
    await move(phone);
    await laptop.app.put('transactions', trade('sell', 5));
    await phone.connect();
    expect(await held()).toEqual(['Other 1']);
  });

  test('on a stale copy moves nothing until the user keeps theirs, and then all of it', async () => {
    const { phone, laptop, move, held } = await withSecondAccount();
    await phone.connect(down);
    await move(phone);
    await laptop.app.put('transactions', trade('buy', 10, { id: 'first', note: 'Edited' }));
    await phone.connect();
    expect(await held()).toEqual(['Main 6']);
    await phone.app.workspace.saver.retry(phone.app.state.needsAttention[0].id);
    expect(await held()).toEqual(['Other 6']);
  });

  test('that was refused moves whole when it is fixed', async () => {
    const { user, phone, move, held } = await withSecondAccount();
    await user.put('/accounts/third', { name: 'Third', currency: 'USD' });
    await phone.connect(down);
    await move(phone);
    await user.put('/accounts/other', { name: 'Other', currency: 'USD', archived: true });
    await phone.connect();
    const editor = phone.app.edit('transactions', { fixEditId: phone.app.state.needsAttention[0].id });
    expect((await editor.save({ ...editor.initial, accountId: 'third' })).ok).toBe(true);
    expect(await held()).toEqual(['Third 6']);
  });
});
