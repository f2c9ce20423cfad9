import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { isIPv6 } from 'node:net';
import { createSecureContext } from 'node:tls';
import { removeExpiredRows } from '../housekeeping';
import { OperatorError } from '../operatorError';
import { buildServer } from '../server';
import { assertEncryptedBeyondLoopback, readSettings, type Settings } from '../settings';
import { withServices } from './withServices';

const HOUSEKEEPING_MS = 3_600_000;
const CLOSING_MS = 5000;

function readTls({ certFile, keyFile }: NonNullable<Settings['tls']>) {
  try {
    const tls = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(tls);
    return tls;
  } catch (error) {
    throw new OperatorError(`FIRE_TLS_CERT and FIRE_TLS_KEY cannot be used: ${(error as Error).message}`);
  }
}

/** Serves until it is interrupted, then finishes the requests in hand. */
export async function serve(webRoot: string): Promise<void> {
  const settings = readSettings(process.env);
  assertEncryptedBeyondLoopback(settings);
  const { host } = settings;
  const tls = settings.tls && readTls(settings.tls);

  await withServices(async (services) => {
    const app = await buildServer(services, { webRoot, tls });
    const tidy = () => removeExpiredRows(services).catch((err: unknown) => app.log.error({ err }, 'housekeeping'));
    const timer = setInterval(tidy, HOUSEKEEPING_MS);
    try {
      await tidy();
      await app.listen({ host, port: settings.port });
      const stopped = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
      const { port } = app.server.address() as AddressInfo;
      const address = `${tls ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${port}`;
      console.log(`Fire Asset Tracker is running at ${address}`);
      console.log(`Data is kept in ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`);
      await stopped;
    } finally {
      clearInterval(timer);
      // A browser opens spare connections and sends nothing on them, and closing would wait for those for ever.
      setTimeout(() => app.server.closeAllConnections(), CLOSING_MS).unref();
      await app.close();
    }
  }, settings);
}
