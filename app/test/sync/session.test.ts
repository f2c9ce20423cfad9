import { cpSync } from 'node:fs';
import { profileOf } from '@fire/core';
import { describe, expect, test, vi } from 'vitest';
import { freshStorage, PASSWORD, startTestServer } from '../../../server/test/support';
import { ApiError } from '../../src/services/api/client';
import { answering, down, household, launch, restart, sharedServer, signedIn, TestDevice, trade } from './support';
import { working } from './support';

const server = sharedServer();

describe('signing in', () => {
  test('shows onboarding only once the server is known to have no profile', async () => {
    const device = new TestDevice(server());
    device.wire = (request, deliver) => (request.path === '/changes' ? down(request, deliver) : deliver());
    const app = await launch(device);
    await app.session.signUp({ email: 'new@example.com', password: PASSWORD });
    await app.sync();
    expect(app.state.isLoaded).toBe(false);
    device.wire = working;
    await app.sync();
    expect([app.state.isLoaded, profileOf(app.records)]).toEqual([true, undefined]);

    await app.put('profile', { displayName: 'Saver', baseCurrency: 'KRW' });
    const second = await signedIn(server(), 'new@example.com');
    expect(profileOf(second.app.records)?.displayName).toBe('Saver');
    expect(second.app.records['budget-categories']).toEqual(app.records['budget-categories']);
  });

  test('gives a refusal as a value, and keeps the token out of ordinary storage', async () => {
    const { user, phone } = await household(server());
    const app = await launch(new TestDevice(server()));
    const wrong = await app.session.signIn({ email: user.email, password: 'not the one' });
    expect(wrong).toMatchObject({ ok: false, problem: { code: 'wrongCredentials' } });
    expect([...phone.device.store.texts].join()).not.toContain(phone.app.workspace.signIn.token);
  });

  test('never sends a password to a plain http address', async () => {
    const device = new TestDevice(server());
    const platform = device.platform();
    device.platform = () => ({ ...platform, defaultAddress: 'http://fire.example.com' });
    const app = await launch(device);
    expect(await app.signIn('someone@example.com')).toMatchObject({ problem: { code: 'insecureAddress' } });
    expect(device.requests).toEqual([]);
  });

  test('remembers the server address', async () => {
    const device = new TestDevice(server());
    const app = await launch(device);
    await app.session.setServerAddress('Money.example.org/app/');
    expect((await restart(app, device)).session.state.get().serverAddress).toBe('https://money.example.org');
  });
});

describe('a 401', () => {
  test('returns to Sign in and keeps the queue, for that user only', async () => {
    const { user, phone, laptop, onServer } = await household(server());
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 5));
    await laptop.app.session.changePassword({ currentPassword: PASSWORD, newPassword: PASSWORD });
    await phone.connect();
    expect(phone.app.session.state.get()).toMatchObject({ workspace: undefined, expired: true, email: user.email });
    expect([phone.device.secret, phone.device.store.keysIn('records')]).toEqual([undefined, []]);

    const stranger = await server().signUp();
    await phone.app.signIn(stranger.email);
    await phone.app.sync();
    expect([phone.app.state.unsentCount, phone.app.records.transactions.size]).toEqual([0, 0]);
    await phone.app.session.signOut();

    Object.assign(user, await server().signIn(user.email));
    await phone.app.signIn(user.email);
    await phone.app.sync();
    expect(await onServer('transactions')).toHaveLength(2);
  });

  test('during a save keeps that edit', async () => {
    const { phone } = await household(server());
    phone.device.wire = answering(401);
    expect((await phone.app.put('transactions', trade('buy', 5))).ok).toBe(true);
    await vi.waitFor(() => expect(phone.app.workspace).toBeUndefined());
    expect(phone.device.store.keysIn('queue')).toHaveLength(1);
  });

  test('that arrives late does not end the next sign-in', async () => {
    const { user, phone } = await household(server());
    const earlier = phone.app.workspace;
    await phone.app.session.signOut();
    await phone.app.signIn(user.email);
    await expect(earlier.api.call({ path: '/profile' })).rejects.toBeInstanceOf(ApiError);
    await phone.app.sync();
    expect(phone.app.state.isLoaded).toBe(true);
  });

  test('is not what a wrong current password gives', async () => {
    const { app } = (await household(server())).phone;
    const result = await app.session.changePassword({ currentPassword: 'not the one', newPassword: 'another one' });
    await app.sync();
    expect([result.ok, app.online]).toEqual([false, true]);
  });
});

describe('signing out', () => {
  test.each([
    ['online', working, 401],
    ['offline', down, 200],
  ])('%s clears the device', async (_, wire, status) => {
    const { phone } = await household(server());
    const { token } = phone.app.workspace.signIn;
    await phone.connect(down);
    await phone.app.put('transactions', trade('buy', 5));
    await phone.app.sync();
    phone.device.wire = wire;
    await phone.app.session.signOut();
    expect(phone.app.session.state.get()).toMatchObject({ workspace: undefined, expired: false, email: undefined });
    expect([phone.device.secret, phone.device.store.size, phone.device.pendingDelays]).toEqual([undefined, 0, []]);
    expect((await server().withToken(token).get('/profile')).status).toBe(status);
  });

  test('leaves nothing behind when a sync answers afterwards', async () => {
    const { phone, laptop } = await household(server());
    await laptop.app.put('transactions', trade('buy', 5));
    phone.device.wire = async ({ path }, deliver) => {
      const answer = await deliver();
      if (path === '/changes') await phone.app.session.signOut();
      return answer;
    };
    await phone.app.sync();
    expect(phone.device.store.size).toBe(0);
  });
});

describe('deleting the data', () => {
  test('needs a connection', async () => {
    const { phone } = await household(server());
    await phone.connect(down);
    expect(await phone.app.session.deleteData({ closeLogin: false })).toMatchObject({
      problem: { code: 'unreachable' },
    });
    expect(phone.app.records.transactions.size).toBe(1);
  });

  test("ends every sign-in, and another device's queue cannot bring it back", async () => {
    const { user, phone, laptop } = await household(server());
    await phone.connect(down);
    await phone.app.put('accounts', { name: 'Queued', currency: 'USD' });
    expect(await laptop.app.session.deleteData({ closeLogin: false })).toEqual({ ok: true });
    expect([laptop.app.workspace, laptop.device.store.size]).toEqual([undefined, 0]);

    await phone.connect();
    expect(phone.app.workspace).toBeUndefined();
    await phone.app.signIn(user.email);
    await phone.app.sync();
    expect(phone.app.state).toMatchObject({ isLoaded: true, unsentCount: 0, needsAttention: [] });
    expect([phone.app.records.accounts.size, phone.app.records.profile.size]).toEqual([0, 0]);
    expect([...phone.device.store.texts.values()].join()).not.toMatch(/Queued|Main/);
  });

  test('can close the login too', async () => {
    const { user, phone } = await household(server());
    await phone.app.session.deleteData({ closeLogin: true });
    expect(await phone.app.signIn(user.email)).toMatchObject({ problem: { code: 'wrongCredentials' } });
  });
});

test('a server put back to an older copy of its database is synced afresh, and still gets the queue', async () => {
  const [live, copy] = [await freshStorage({ postgres: false }), await freshStorage({ postgres: false })];
  const original = await startTestServer({ storage: live });
  const { phone } = await household(original);
  cpSync(live.env.FIRE_DATA_DIR, copy.env.FIRE_DATA_DIR, { recursive: true });
  await phone.app.put('transactions', trade('buy', 1, { id: 'after-the-backup' }));
  await phone.connect(down);
  await phone.app.put('transactions', trade('buy', 2, { id: 'queued' }));
  await phone.app.sync();

  const restored = await startTestServer({ storage: copy });
  phone.device.server = restored;
  await phone.connect();
  phone.device.wire = down;
  const app = await restart(phone.app, phone.device);
  expect([...app.records.transactions.keys()]).toEqual(['first', 'queued']);
  expect(app.state).toMatchObject({ unsentCount: 0, needsAttention: [] });
  await Promise.all([original.close(), restored.close()]);
  await Promise.all([live.remove(), copy.remove()]);
});
