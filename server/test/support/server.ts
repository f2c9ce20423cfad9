import { join } from 'node:path';
import { openDatabase } from '../../src/db/open';
import { buildServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { visitorOf, type Transport } from './client';
import { freshStorage, type Storage } from './database';

export const TEST_START = '2026-12-31T12:00:00.000Z';

export function steppedClock(start: string) {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set: (instant: string) => void (time = Date.parse(instant)),
    advance: (ms: number) => void (time += ms),
  };
}

export interface TestServerOptions {
  env?: Record<string, string>;
  /** The clock stands here until the test moves it. */
  now?: string;
  /** Storage that the test made, and removes, itself. */
  storage?: Storage;
}

/** The real server on a real, new database, called without a socket unless `listen` is. End with `close()`. */
export async function startTestServer({ env, now = TEST_START, storage: given }: TestServerOptions = {}) {
  const storage = given ?? (await freshStorage());
  const settings = readSettings({ FIRE_LOG: 'error', ...storage.env, ...env });
  const clock = steppedClock(now);
  const db = await openDatabase(settings);
  const services = { db, settings, now: clock.now };
  const routes: { method: string; url: string }[] = [];
  const logs: string[] = [];
  const webRoot = join(storage.folder, 'web');
  const app = await buildServer(services, {
    webRoot,
    logStream: env?.FIRE_LOG ? { write: (line) => logs.push(line) } : process.stderr,
    onRoute: ({ method, url }) => routes.push(...[method].flat().map((one) => ({ method: one, url }))),
  });

  /** Callers whom the server takes to be at this address. */
  const from = (remoteAddress: string) => {
    const transport: Transport = async (request) => {
      const { statusCode, headers, rawPayload } = await app.inject({ ...(request as any), remoteAddress });
      return { status: statusCode, headers, bytes: rawPayload };
    };
    return visitorOf(transport);
  };

  return {
    ...from('127.0.0.1'),
    from,
    app,
    db,
    services,
    storage,
    clock,
    routes,
    logs,
    webRoot,
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await db.destroy();
      if (!given) await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
