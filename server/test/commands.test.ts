import { afterEach, beforeEach, expect, test } from 'vitest';
import { PASSWORD, runCommand, startTestServer, succeeded, type TestServer } from './support';

const email = 'saver@example.com';

let server: TestServer;

beforeEach(async () => void (server = await startTestServer({ env: { FIRE_ATTEMPTS_PER_ACCOUNT: '1' } })));
afterEach(() => server.close());

const run = (...args: string[]) => runCommand(server.storage.env, ...args);
const passwordIn = ({ stdout }: { stdout: string }) => stdout.trim().split(' ').at(-1);

test("feedback list prints each message in order, and no user's text can steer the terminal", async () => {
  expect((await run('feedback', 'list')).stdout).toBe('No feedback.\n');
  const user = await server.signUp({ email });
  await succeeded(user.post('/feedback', { message: '배당 달력이 좋아요!\nThanks', replyTo: 'me@example.com' }));
  server.clock.set('2027-01-02T00:00:00.000Z');
  await succeeded(user.post('/feedback', { message: 'Red \x1b[31m, back\r, flip \u202e.', appVersion: '1\n2' }));

  const second = `2027-01-02T00:00:00.000Z  ${email}  app 1\\u000a2\n    Red \\u001b[31m, back\\u000d, flip \\u202e.\n\n`;
  expect((await run('feedback', 'list')).stdout).toBe(
    `2026-12-31T12:00:00.000Z  ${email}  app unknown  reply to me@example.com\n    배당 달력이 좋아요!\n    Thanks\n\n${second}`,
  );
  expect((await run('feedback', 'list', '--since', '2027-01-01')).stdout).toBe(second);
});

test('user reset-password lets a locked-out user in, ends their sign-ins and keeps their data', async () => {
  const user = await server.signUp({ email });
  await server.anonymous.post('/auth/sign-in', { email, password: 'forgotten' });
  expect((await server.anonymous.post('/auth/sign-in', { email, password: PASSWORD })).status).toBe(429);

  const again = await server.signIn(email, passwordIn(await run('user', 'reset-password', 'Saver@example.com')));
  expect([(await again.get('/profile')).status, (await user.get('/profile')).status]).toEqual([200, 401]);
  expect((await server.anonymous.post('/auth/sign-in', { email, password: PASSWORD })).status).toBe(401);
  expect(await run('user', 'reset-password', 'nobody@example.com')).toMatchObject({
    status: 1,
    stderr: 'error: nobody@example.com has no login.\n',
  });
});

test('user add makes a login once', async () => {
  await server.signIn(email, passwordIn(await run('user', 'add', email)));
  expect(await run('user', 'add', email)).toMatchObject({
    status: 1,
    stderr: `error: ${email} already has a login.\n`,
  });
});
