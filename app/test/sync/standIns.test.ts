import { problem } from '@fire/core';
import { expect, test } from 'vitest';
import { resetStandIns } from '../standIns/platformModule';
import { launch, trade } from './support';

async function started() {
  const standIns = resetStandIns();
  const app = await launch(standIns.device);
  await app.session.signUp({ email: 'saver@example.com', password: 'long enough' });
  await app.sync();
  await app.put('profile', { displayName: 'Saver', baseCurrency: 'KRW' });
  await app.put('accounts', { id: 'main', name: 'Main', currency: 'USD' });
  const stored = () => standIns.backend.recordsOf('saver@example.com').transactions.size;
  return {
    ...standIns,
    app,
    stored,
    buy: () => app.put('transactions', trade('buy', 1, { symbol: 'SPY', date: '2020-01-06' })),
  };
}

test.each([{ offline: true }, { failing: true }])(
  'the stand-in backend with %j leaves an edit queued',
  async (switches) => {
    const { app, backend, buy, stored } = await started();
    Object.assign(backend, switches);
    expect([(await buy()).ok, app.state.unsentCount, stored()]).toEqual([true, 1, 0]);
    Object.assign(backend, { offline: false, failing: false });
    await app.sync();
    expect([app.state.unsentCount, stored()]).toEqual([0, 1]);
  },
);

test('the stand-in backend can refuse, and can answer after the editor has stopped waiting', async () => {
  const { app, backend, device, buy, stored } = await started();
  backend.refusal = problem('accountMissing');
  expect(await buy()).toMatchObject({ ok: false, problem: { code: 'accountMissing' } });

  Object.assign(backend, { refusal: undefined, delayMs: 5 });
  device.after = (_ms, task) => (queueMicrotask(task), () => undefined);
  expect([(await buy()).ok, stored()]).toEqual([true, 0]);
  await app.sync();
  expect(stored()).toBe(1);
});

test('the stand-in market gives fixed prices, which stay when it fails', async () => {
  const { app, market, buy } = await started();
  await buy();
  const feed = app.workspace.market;
  await feed.refresh();
  market.failing = true;
  await feed.refresh();
  expect(feed.state.get()).toMatchObject({ failed: true, prices: [{ price: 512.3 }], rates: [{ price: 1400 }] });
});
