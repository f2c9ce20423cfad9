import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { assertEncryptedBeyondLoopback, readSettings } from '../src/settings';
import { freshStorage, POSTGRES_URL, runCommand, startServerProcess, startTestServer, visitorOf } from './support';
import type { Storage, Transport } from './support';

let storage: Storage;

beforeEach(async () => void (storage = await freshStorage()));
afterEach(() => storage.remove());

async function serve(env = {}) {
  const server = await startServerProcess({ ...storage.env, ...env });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test('prints its real address, stops cleanly, and keeps data and sign-ins across a restart', async () => {
  const first = await serve();
  expect(first.address).toMatch(/^http:\/\/127\.0\.0\.1:[1-9]\d+$/);
  const { token } = await first.signUp();
  expect((await first.stop()).status).toBe(0);
  expect((await (await serve()).withToken(token).get('/profile')).status).toBe(200);
});

test('stops although a browser holds a spare connection open', async () => {
  const server = await serve();
  const spare = connect(Number(new URL(server.address).port), '127.0.0.1').on('error', () => {});
  await once(spare, 'connect');
  await server.anonymous.get('/health');
  expect((await server.stop()).status).toBe(0);
});

test('a port in use and a bad setting each end in one line that names the cause', async () => {
  const PORT = new URL((await serve()).address).port;
  expect(await runCommand({ ...storage.env, PORT }, 'serve')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/error: .*address already in use.*\n$/),
  });
  expect(await runCommand({ ...storage.env, PORT: 'eighty' }, 'serve')).toMatchObject({
    status: 1,
    stderr: 'error: PORT must be a whole number from 0 to 65535, not "eighty".\n',
  });
});

test.each([
  [{ FIRE_SIGN_UP: 'no' }, 'FIRE_SIGN_UP must be one of open, closed'],
  [{ FIRE_TLS_CERT: 'cert.pem' }, 'Set both'],
  [{ FIRE_TLS_PROXY: 'true' }, 'FIRE_TLS_PROXY takes a list'],
  [{ FIRE_ALLOWED_ORIGINS: '*' }, 'FIRE_ALLOWED_ORIGINS takes a list'],
  [{ DATABASE_URL: 'fire.db' }, 'DATABASE_URL must start with'],
])('%o is refused', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.skipIf(POSTGRES_URL)("the data folder and its files are their owner's alone", async () => {
  const folder = storage.env.FIRE_DATA_DIR;
  mkdirSync(folder, { mode: 0o755 });
  await (await serve()).signUp();
  const modeOf = (name: string) => (statSync(join(folder, name)).mode & 0o777).toString(8);
  expect(['.', ...readdirSync(folder)].map(modeOf)).toEqual(['700', '600', '600', '600']);
});

describe('TLS', () => {
  const check = (env: Record<string, string>) => () => assertEncryptedBeyondLoopback(readSettings(env));

  test.each(['0.0.0.0', '::', '192.0.2.1', 'fire.example.com', '127.0.0.1.example.com'])('is needed on %s', (HOST) => {
    expect(check({ HOST })).toThrow('without TLS');
    expect(check({ HOST, FIRE_TLS_CERT: 'cert.pem', FIRE_TLS_KEY: 'key.pem' })).not.toThrow();
    expect(check({ HOST, FIRE_TLS_PROXY: '192.0.2.0/24' })).not.toThrow();
  });

  test.each(['', '127.0.0.1', '127.8.0.1', '::1', 'localhost'])('is not needed on "%s"', (HOST) => {
    expect(check({ HOST })).not.toThrow();
  });

  test('the command refuses before it opens anything', async () => {
    // With a file for its data folder the server could not go on to listen, even if the refusal were broken.
    const FIRE_DATA_DIR = join(storage.folder, 'file');
    writeFileSync(FIRE_DATA_DIR, '');
    const { status, stderr } = await runCommand({ HOST: '0.0.0.0', FIRE_DATA_DIR }, 'serve');
    expect([status, stderr]).toEqual([1, expect.stringContaining('Refusing to listen on 0.0.0.0 without TLS')]);
  });

  test('with a certificate and key, it is all that the server speaks', async () => {
    const [cert, key] = [join(storage.folder, 'cert.pem'), join(storage.folder, 'key.pem')];
    const certificate = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...certificate.split(' '), '-out', cert, '-keyout', key], { stdio: 'ignore' });
    const { address } = await serve({ FIRE_TLS_CERT: cert, FIRE_TLS_KEY: key });
    const overTls: Transport = async ({ url, payload, ...options }) => {
      const call = request(address + url, { ...options, ca: readFileSync(cert), agent: false }).end(payload);
      const [response] = await once(call, 'response');
      return { status: response.statusCode, headers: response.headers, bytes: await buffer(response) };
    };

    const profile = await (await visitorOf(overTls).signUp()).get('/profile');
    expect([profile.status, profile.headers['strict-transport-security']]).toEqual([200, 'max-age=31536000']);
    await expect(fetch(`${address.replace('https', 'http')}/health`)).rejects.toThrow();

    const swapped = await runCommand({ ...storage.env, FIRE_TLS_CERT: key, FIRE_TLS_KEY: cert }, 'serve');
    expect([swapped.status, swapped.stderr]).toEqual([1, expect.stringContaining('FIRE_TLS_KEY cannot be used')]);
  });

  test('behind a declared proxy, only what it received over https is served', async () => {
    const server = await startTestServer({ storage, env: { FIRE_TLS_PROXY: '192.0.2.1' } });
    const statusOf = async (hop: string, protocol: string, path = '/profile') => {
      const headers = { 'x-forwarded-proto': protocol, 'x-forwarded-for': '198.51.100.7' };
      return (await server.from(hop).anonymous.send('GET', path, undefined, headers)).status;
    };
    expect(await statusOf('192.0.2.1', 'https')).toBe(401);
    expect(await statusOf('192.0.2.1', 'http')).toBe(403);
    expect(await statusOf('192.0.2.2', 'https')).toBe(403);
    expect(await statusOf('192.0.2.2', 'http', '/health')).toBe(204);
    await server.close();
  });
});
