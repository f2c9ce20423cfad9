import { setTimeout as pause } from 'node:timers/promises';
import BetterSqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { prepareDataFolder } from '../src/db/dataFolder';
import { freshStorage, startServerProcess } from './support';

test.skipIf(process.env.TEST_DATABASE_URL)(
  'a first start waits for another that is making the SQLite file',
  async () => {
    const storage = await freshStorage();
    const other = new BetterSqlite(prepareDataFolder(storage.env.FIRE_DATA_DIR));
    other.exec('begin immediate');
    const [server] = await Promise.all([startServerProcess(storage.env), pause(3000).then(() => other.close())]);
    onTestFinished(async () => {
      await server.stop();
      await storage.remove();
    });
    expect((await server.anonymous.get('/health')).status).toBe(204);
  },
);
