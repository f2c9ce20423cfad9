import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { addAccount, fillEverything, MARK, MARKS, oneOfEachKind, PASSWORD, pathOf } from './support';
import { startTestServer, type TestServer, type TestUser } from './support';

const JSON_TYPE = { 'content-type': 'application/json' };
const BUNDLE = `_expo/index-${'0'.repeat(32)}.js`;

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer({ env: { FIRE_LOG: 'info', FIRE_ALLOWED_ORIGINS: 'https://fire.example.com' } });
  user = await server.signUp();
});
afterEach(() => server.close());

describe('the web app', () => {
  const files = { 'index.html': '<p>app</p>', [BUNDLE]: 'void 0;'.repeat(5000), 'assets/font.ttf': 'a'.repeat(9000) };

  beforeEach(() => {
    for (const [name, content] of Object.entries(files)) {
      mkdirSync(dirname(join(server.webRoot, name)), { recursive: true });
      writeFileSync(join(server.webRoot, name), content);
    }
  });

  test.each(['/app/', '/app/assets', '/app/assets/', '/app/assets/holding/BRK.B', '/app/x?symbol=A.js'])(
    '%s is the app, never kept without asking',
    async (path) => {
      const answer = await server.anonymous.get(path);
      expect([answer.status, answer.body, answer.headers['cache-control']]).toEqual([200, '<p>app</p>', 'no-cache']);
    },
  );

  test('the root leads to it, and a missing file or call is not mistaken for it', async () => {
    expect((await server.anonymous.get('/')).headers.location).toBe('/app/');
    expect((await server.anonymous.get('/health')).status).toBe(204);
    for (const path of ['/app/_expo/gone.js', '/nothing']) {
      expect(await server.anonymous.get(path)).toMatchObject({ status: 404, body: { code: 'notFound' } });
    }
  });

  test('scripts and fonts are compressed, and those named by content are kept', async () => {
    for (const name of [BUNDLE, 'assets/font.ttf']) {
      const answer = await server.anonymous.send('GET', `/app/${name}`, undefined, { 'accept-encoding': 'gzip' });
      expect(gunzipSync(answer.bytes).toString()).toBe(files[name]);
      expect(answer.headers['cache-control'].includes('immutable')).toBe(name === BUNDLE);
    }
  });

  test('may run only its own scripts, and cannot be framed', async () => {
    const policy = (await server.anonymous.get('/app/')).headers['content-security-policy'].split(';');
    expect(policy).toEqual(
      expect.arrayContaining(["default-src 'none'", "script-src 'self'", "frame-ancestors 'none'"]),
    );
  });
});

test('only pages of loopback and of the allowed origins may call the API, and its answers are not stored', async () => {
  const headersFor = async (origin: string) => (await user.send('GET', '/profile', undefined, { origin })).headers;
  for (const origin of ['http://localhost:8081', 'https://fire.example.com']) {
    expect(await headersFor(origin)).toMatchObject({
      'access-control-allow-origin': origin,
      'cache-control': 'no-store',
    });
  }
  expect(await headersFor('http://localhost.example.com')).not.toHaveProperty('access-control-allow-origin');
});

describe('a request that cannot be read', () => {
  test.each([
    ['/accounts/a', '{"name": ', JSON_TYPE, 400, 'malformedJson'],
    ['/accounts/a', '', JSON_TYPE, 400, 'invalid'],
    ['/accounts/a', 'name=A', { 'content-type': 'application/x-www-form-urlencoded' }, 400, 'badRequest'],
    ['/accounts/%E0%A4%A', '{}', JSON_TYPE, 400, 'badRequest'],
    [`/accounts/${'a'.repeat(101)}`, '{}', JSON_TYPE, 400, 'invalid'],
    ['/accounts/a', `"${'x'.repeat(2 ** 20)}"`, JSON_TYPE, 413, 'bodyTooLarge'],
  ])('gets its cause (%#)', async (path, body, headers, status, code) => {
    expect(await user.send('PUT', path, body, headers)).toMatchObject({ status, body: { code } });
  });

  test('a JSON content type with no body is fine where none is needed', async () => {
    expect((await user.send('POST', '/auth/sign-out', '', JSON_TYPE)).status).toBe(204);
  });

  const oddities = [null, '', '\0', '\ud800', -1, 1e308, true, [], [['A']], {}, { toString: 1 }, [{ toString: 1 }]];

  test('no odd value in any field of any kind fails the server', async () => {
    await fillEverything(server, user);
    const deep = `${'['.repeat(20_000)}${']'.repeat(20_000)}`;
    for (const [kind, [id]] of Object.entries(oneOfEachKind)) {
      const stored = (await user.get(pathOf(kind, id))).body;
      for (const field of [...Object.keys(stored), 'editId', 'baseRevision', 'results']) {
        for (const json of [...oddities.map((value) => JSON.stringify(value)), deep]) {
          const body = JSON.stringify({ ...stored, [field]: '?' }).replace('"?"', json);
          const { status } = await user.send('PUT', pathOf(kind, id), body, JSON_TYPE);
          expect(status, `${kind} ${field} ${json.slice(0, 20)}`).toBeLessThan(500);
        }
      }
    }
  });

  test('no odd query fails the server', async () => {
    const names = [
      'symbols',
      'symbol',
      'from',
      'to',
      'lead',
      'lastOf',
      'q',
      'since',
      'after',
      'limit',
      'base',
      'quote',
    ];
    const value = fc.oneof(
      fc.constantFrom('SPY', 'USD', 'USD/KRW', '0000-01-01', '0001-01-01', '9999-12-31', 'true', '1e99', '\0', ''),
      fc.string({ unit: 'grapheme' }),
    );
    const paths = server.routes
      .filter(({ method, url }) => method === 'GET' && !/[:*]/.test(url))
      .map(({ url }) => url);
    const query = fc.array(fc.tuple(fc.constantFrom(...names, 'toString'), value), { maxLength: 4 });
    const property = fc.asyncProperty(fc.constantFrom(...paths), query, async (path, pairs) => {
      expect((await user.get(`${path}?${new URLSearchParams(pairs)}`)).status).toBeLessThan(500);
    });
    await fc.assert(property, { seed: 7, numRuns: 600 });
  });
});

test('the log holds no secret, e-mail, symbol or amount, even when the database fails', async () => {
  await fillEverything(server, user);
  await user.get(`/history?symbol=${MARK.text}`);
  await user.get(`/missing/${MARK.text}`);
  await user.send('PUT', '/goal', `{"targetAmount": ${MARK.amount}`, JSON_TYPE);
  await server.signIn(user.email);
  // PostgreSQL's error for this index quotes the row that broke it.
  await sql`create unique index breaks on records ("userId", symbol) where kind = 'typed-prices'`.execute(server.db);
  const failed = await user.post('/typed-prices', { symbol: MARK.text, date: '2026-02-02', price: MARK.amount });
  expect(failed.body).toEqual({ code: 'serverError', message: expect.any(String) });
  await addAccount(user);

  const log = server.logs.join('');
  expect(log).toContain('"route":"/transactions/:id"');
  expect(log).toMatch(/"level":50.*"stack":" +at /);
  expect(log).not.toMatch(MARKS);
  for (const secret of [user.token, user.email, PASSWORD]) expect(log).not.toContain(secret);
});
