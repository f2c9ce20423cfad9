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
});

test.each([3000, 35_000])('a set balance holds while an earlier one of %s comes, changes and goes', async (amount) => {
  const { phone, user } = await household(server());
  const set = (id: string, date: string, quantity: number) =>
    phone.app.put('transactions', { id, date, quantity, type: 'deposit', accountId: 'main', setsBalance: true });
  const steps = [
    () => set('later', '2026-03-01', 3000),
    () => set('earlier', '2026-02-01', amount),
    () => set('earlier', '2026-02-02', 3500),
    () => phone.app.remove('transactions', 'earlier'),
    () => set('earlier', '2026-02-01', amount),
  ];
  for (const step of steps) {
    expect((await step()).ok).toBe(true);
    expect((await user.get('/portfolio')).body.cash).toMatchObject([{ balance: '3000' }]);
  }
  const exported = (await user.get('/exports/transactions.csv')).body;
  const newcomer = await server().signUp();
  await newcomer.post('/imports/transactions', exported);
  expect((await newcomer.get('/portfolio')).body.cash).toMatchObject([{ balance: '3000' }]);
});
