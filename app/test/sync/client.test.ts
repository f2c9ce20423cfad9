import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { parseServerAddress } from '../../src/services/api/address';
import { connectOverHttp } from '../../src/services/api/client';
import { sharedServer } from './support';

describe('a server address', () => {
  test.each([
    [' fire.example.com ', 'https://fire.example.com'],
    ['HTTPS://Fire.Example.com:8443/', 'https://fire.example.com:8443'],
    ['https://example.com/money/app/home', 'https://example.com/money'],
    ['https://app.example.com/apple', 'https://app.example.com/apple'],
    ['localhost:8080', 'http://localhost:8080'],
    ['http://127.0.0.1:8080/app', 'http://127.0.0.1:8080'],
    ['http://[::1]:8080', 'http://[::1]:8080'],
  ])('%s is %s', (text, address) => expect(parseServerAddress(text)).toBe(address));

  test.each(['http://example.com', 'http://localhost.example.com', 'http://127.0.0.1.example.com'])(
    '%s is refused as plain http',
    (text) => expect(() => parseServerAddress(text)).toThrow('Use an https:// address'),
  );

  test.each(['', 'two words', 'ftp://example.com', 'http://localhost@example.com', 'example.com:70000', 'https://'])(
    '"%s" is no address',
    (text) => expect(() => parseServerAddress(text)).toThrow('Enter an address'),
  );
});

describe('over HTTP', () => {
  const server = sharedServer();
  let address: string;
  beforeAll(async () => void (address = await server().listen()));

  test('sends JSON, queries and empty bodies as the server wants them', async () => {
    const api = connectOverHttp(address, (await server().signUp()).token);
    await api.call({ method: 'PUT', path: '/accounts/a', body: { name: '증권 & co', currency: 'KRW' } });
    expect(await api.call({ path: '/accounts/a' })).toMatchObject({ name: '증권 & co' });
    expect(await api.call({ path: '/instruments', query: { q: '삼성전자' } })).toContainEqual(
      expect.objectContaining({ symbol: '005930' }),
    );
    await api.call({ method: 'POST', path: '/auth/sign-out' });
    await expect(api.call({ path: '/profile' })).rejects.toMatchObject({ status: 401, isRefusal: false });
  });

  test("uploads just a view's bytes, and reports progress", async () => {
    const api = connectOverHttp(address, (await server().signUp()).token);
    const body = new TextEncoder().encode('junkdate,close\n2026-01-05,12\njunk').subarray(4, -4);
    const progress: number[] = [];
    const query = { symbol: 'ACME', currency: 'USD' };
    await api.call({
      method: 'POST',
      path: '/imports/market',
      query,
      body,
      onUploadProgress: (done) => progress.push(done),
    });
    expect(await api.call({ path: '/prices', query: { symbols: 'ACME' } })).toMatchObject([{ price: 12 }]);
    expect(progress.at(-1)).toBe(1);
  });

  test.each(['json', 'text', 'arraybuffer'] as const)(
    "gives the server's refusal when %s was asked for",
    async (responseType) => {
      const api = connectOverHttp(address, (await server().signUp()).token);
      const refusal = { status: 404, isRefusal: true, problem: { code: 'notFound' } };
      await expect(api.call({ path: '/accounts/none', responseType })).rejects.toMatchObject(refusal);
    },
  );

  test("counts silence and a proxy's error page as unreachable", async () => {
    const proxy = createServer((request, response) => request.url === '/502' && response.writeHead(502).end('<html>'));
    await new Promise<void>((listening) => proxy.listen(0, '127.0.0.1', listening));
    onTestFinished(() => void proxy.close().closeAllConnections());
    const api = connectOverHttp(`http://127.0.0.1:${(proxy.address() as AddressInfo).port}`);
    for (const request of [{ path: '/502' }, { path: '/silent', timeoutMs: 20 }]) {
      await expect(api.call(request)).rejects.toMatchObject({ isRefusal: false, problem: { code: 'unreachable' } });
    }
  });
});
