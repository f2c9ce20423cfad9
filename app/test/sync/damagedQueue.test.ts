import { expect, test } from 'vitest';
import { down, household, launch, restart, sharedServer, trade, working } from './support';

const server = sharedServer();

const changing = (change: object) => (text: string) => JSON.stringify({ ...JSON.parse(text), ...change });

test.each([
  ['cut short', (text: string) => text.slice(0, 120)],
  ['empty', () => ''],
  ['of an unknown kind', changing({ edit: { kind: 'loans', id: 'a', record: null } })],
  ['without its row', changing({ edit: { kind: 'transactions', id: 'a', record: {} } })],
  ['without its epoch', changing({ epoch: null })],
  ['under the wrong key', changing({ id: 'other' })],
])('a queued edit that is %s is kept and shown until it is discarded, and the others are sent', async (_, damage) => {
  const { phone, onServer } = await household(server());
  const { store } = phone.device;
  await phone.connect(down);
  for (const quantity of [1, 2]) await phone.app.put('transactions', trade('buy', quantity));
  await phone.app.sync();
  await phone.app.session.stop();
  const [key] = store.keysIn('queue');
  const text = damage(store.texts.get(key)!);
  store.texts.set(key, text);

  phone.device.wire = working;
  const app = await restart(await launch(phone.device), phone.device);
  expect((await onServer('transactions')).map(({ quantity }) => quantity).sort()).toEqual(['10', '2']);
  expect(app.state).toMatchObject({ unsentCount: 0, needsAttention: [{ text, problem: { code: 'damagedEdit' } }] });

  await app.workspace.saver.discard(app.state.needsAttention[0].id);
  expect([app.state.needsAttention, store.keysIn('queue'), app.faults]).toEqual([[], [], []]);
});

test('a damaged snapshot needs no attention', async () => {
  const { phone } = await household(server());
  await phone.connect(down);
  await phone.app.put('snapshots', { date: '2026-03-01', currency: 'USD', totalValue: 1, invested: 1 });
  const [key] = phone.device.store.keysIn('queue');
  phone.device.store.texts.set(key, '{');
  expect([key, (await restart(phone.app, phone.device)).state.needsAttention]).toEqual([
    expect.stringContaining('snapshot'),
    [],
  ]);
});
