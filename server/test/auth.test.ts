import { afterEach, describe, expect, test } from 'vitest';
import { removeExpiredRows } from '../src/housekeeping';
import { PASSWORD, startTestServer, succeeded, wholeDatabase, type TestServer } from './support';

const DAY = 86_400_000;
const email = 'saver@example.com';

let server: TestServer;

const start = async (env = {}) => (server = await startTestServer({ env }));
afterEach(() => server.close());

/** The addresses are only what the server is told. No socket is opened. */
const signIn = (who: string, password: string, address = '192.0.2.1') =>
  server.from(address).anonymous.post('/auth/sign-in', { email: who, password });

const signUp = (who: string, address = '127.0.0.1', password = PASSWORD) =>
  server.from(address).anonymous.post('/auth/sign-up', { email: who, password });

describe('logins', () => {
  test('keep only an argon2id hash of the password and a digest of the token', async () => {
    const { token } = await (await start()).signUp();
    const stored = JSON.stringify(await wholeDatabase(server.db));
    expect(stored).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(token);
  });

  test('an e-mail has one login, whatever its case and however many ask at once', async () => {
    await start();
    const answers = await Promise.all([email, ' Saver@Example.com', email].map((who) => signUp(who)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    expect((await signIn('SAVER@example.com', PASSWORD)).status).toBe(200);
  });

  test('a short password and a bad e-mail are each named', async () => {
    await start();
    expect(await signUp('saver', undefined, '1234567')).toMatchObject({
      status: 400,
      body: { fields: { email: { code: 'notAnEmail' }, password: { code: 'tooShort', params: { min: 8 } } } },
    });
  });

  test('a Korean password matches however its letters are composed', async () => {
    await start();
    await succeeded(signUp(email, undefined, '경제적 자유를 향해'.normalize('NFD')));
    expect((await signIn(email, '경제적 자유를 향해')).status).toBe(200);
  });

  test('closed sign-up gives every e-mail the same refusal, and sign-in goes on', async () => {
    await (await start()).signUp({ email });
    const closed = await startTestServer({ storage: server.storage, env: { FIRE_SIGN_UP: 'closed' } });
    for (const who of [email, 'new@example.com']) {
      const answer = await closed.anonymous.post('/auth/sign-up', { email: who, password: PASSWORD });
      expect(answer).toMatchObject({ status: 403, body: { code: 'signUpClosed' } });
    }
    await closed.signIn(email);
    await closed.close();
  });
});

describe('sign-ins', () => {
  test('signing out ends that one only', async () => {
    const phone = await (await start()).signUp({ email });
    const laptop = await server.signIn(email);
    expect((await phone.post('/auth/sign-out')).status).toBe(204);
    expect([(await phone.get('/profile')).status, (await laptop.get('/profile')).status]).toEqual([401, 200]);
  });

  test('one lasts while it is used, ends after 90 idle days, and is then cleared away', async () => {
    const user = await (await start()).signUp();
    for (const [days, status] of [
      [89, 200],
      [89, 200],
      [90, 401],
    ]) {
      server.clock.advance(days * DAY);
      await removeExpiredRows(server.services);
      expect((await user.get('/profile')).status).toBe(status);
    }
    expect((await wholeDatabase(server.db)).sessions).toEqual([]);
  });

  test('changing the password ends the others', async () => {
    const phone = await (await start()).signUp({ email });
    const laptop = await server.signIn(email);
    const wrong = await phone.post('/auth/password', { currentPassword: 'guess', newPassword: 'a new password' });
    expect([wrong.status, wrong.body.fields.currentPassword.code]).toEqual([422, 'wrongPassword']);
    expect((await laptop.get('/profile')).status).toBe(200);

    await succeeded(phone.post('/auth/password', { currentPassword: PASSWORD, newPassword: 'a new password' }));
    expect([(await phone.get('/profile')).status, (await laptop.get('/profile')).status]).toEqual([200, 401]);
    expect((await signIn(email, PASSWORD)).status).toBe(401);
    expect((await signIn(email, 'a new password')).status).toBe(200);
  });
});

describe('throttling', () => {
  test('an account takes ten wrong passwords from anywhere, and answers as an unknown e-mail does', async () => {
    await (await start()).signUp({ email });
    for (let attempt = 1; attempt <= 11; attempt += 1) {
      const known = await signIn(email, 'wrong', `192.0.2.${attempt}`);
      const unknown = await signIn('nobody@example.com', 'wrong', `192.0.2.${attempt}`);
      expect(known.status).toBe(attempt <= 10 ? 401 : 429);
      expect([unknown.status, unknown.body]).toEqual([known.status, known.body]);
    }
    server.clock.advance(600_000);
    const waiting = await signIn(email, PASSWORD);
    expect([waiting.status, waiting.headers['retry-after'], waiting.body.params]).toEqual([
      429,
      '300',
      { seconds: 300 },
    ]);
    server.clock.advance(300_000);
    expect((await signIn(email, 'wrong')).status).toBe(401);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test('wrong passwords sent at once do not outrun the count', async () => {
    await (await start({ FIRE_ATTEMPTS_PER_ACCOUNT: '3' })).signUp({ email });
    const answers = await Promise.all(Array.from({ length: 12 }, () => signIn(email, 'wrong')));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(3);
    expect(answers.filter(({ status }) => status === 429)).toHaveLength(9);
  });

  test.each([
    ['192.0.2.1', '::ffff:192.0.2.1', '192.0.2.2'],
    ['2001:db8::1', '2001:db8:0:0:5:6:7:8', '2001:db8:0:1::1'],
  ])('an address is counted across accounts: %s with %s, apart from %s', async (address, same, other) => {
    await (await start({ FIRE_ATTEMPTS_PER_ADDRESS: '3' })).signUp({ email });
    for (const name of ['a', 'b', 'c'])
      expect((await signIn(`${name}@example.com`, 'wrong', address)).status).toBe(401);
    expect((await signIn(email, PASSWORD, same)).status).toBe(429);
    expect((await signIn(email, PASSWORD, other)).status).toBe(200);
  });

  test('the count is shared by the servers of one database, and by the password change', async () => {
    const user = await (await start({ FIRE_ATTEMPTS_PER_ACCOUNT: '2' })).signUp({ email });
    const second = await startTestServer({ storage: server.storage });
    await second.anonymous.post('/auth/sign-in', { email, password: 'wrong' });
    await second.close();
    await user.post('/auth/password', { currentPassword: 'wrong', newPassword: 'a new password' });
    expect((await signIn(email, PASSWORD)).status).toBe(429);
  });

  test('sign-ups are limited from afar, while local ones and right passwords never are', async () => {
    await start({ FIRE_SIGN_UPS_PER_ADDRESS: '2', FIRE_ATTEMPTS_PER_ADDRESS: '2', FIRE_ATTEMPTS_PER_ACCOUNT: '2' });
    for (const [index, status] of [200, 200, 429, 429].entries()) {
      expect((await signUp(`far${index}@example.com`, '192.0.2.9')).status).toBe(status);
      expect((await signUp(`near${index}@example.com`)).status).toBe(200);
      expect((await signIn('near0@example.com', PASSWORD)).status).toBe(200);
    }
  });

  test('an address learns of at most ten e-mails a window whether they are taken, also in a burst', async () => {
    await (await start()).signUp({ email });
    const burst = await Promise.all(Array.from({ length: 14 }, () => signUp(email, '192.0.2.9')));
    expect(burst.map(({ status }) => status).sort()).toEqual([...Array(10).fill(409), ...Array(4).fill(429)]);
    const [taken, free] = [await signUp(email, '192.0.2.9'), await signUp('free@example.com', '192.0.2.9')];
    expect([taken.status, taken.body]).toEqual([429, free.body]);
    expect((await signIn(email, PASSWORD, '192.0.2.9')).status).toBe(200);
  });

  test('a forwarded address counts only when a declared proxy gives it', async () => {
    await start({ FIRE_ATTEMPTS_PER_ADDRESS: '1', FIRE_TLS_PROXY: '127.0.0.2' });
    const through = async (hop: string, client: string) => {
      const headers = { 'x-forwarded-for': client, 'x-forwarded-proto': 'https' };
      return (await server.from(hop).anonymous.send('POST', '/auth/sign-in', { email, password: 'x' }, headers)).status;
    };
    expect([await through('127.0.0.2', '192.0.2.1'), await through('127.0.0.2', '192.0.2.2')]).toEqual([401, 401]);
    expect(await through('127.0.0.2', '192.0.2.1')).toBe(429);
    expect([await through('127.0.0.1', '192.0.2.3'), await through('127.0.0.1', '192.0.2.4')]).toEqual([401, 429]);
  });
});
