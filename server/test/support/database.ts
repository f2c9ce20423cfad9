import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** When set, every test runs on a new database of this PostgreSQL cluster instead of on SQLite. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The environment that points a server or a command at a new, empty database. */
export async function freshStorage({ postgres = Boolean(POSTGRES_URL) } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'fire-test-'));
  const name = `fire_test_${randomUUID().replaceAll('-', '')}`;
  if (postgres) await administer(`create database ${name}`);
  const url = postgres ? Object.assign(new URL(POSTGRES_URL!), { pathname: name }).href : '';
  return {
    /** For the test's own files. */
    folder,
    env: { FIRE_DATA_DIR: join(folder, 'data'), DATABASE_URL: url },
    async remove() {
      rmSync(folder, { recursive: true, force: true });
      if (postgres) await administer(`drop database ${name} with (force)`);
    },
  };
}

export type Storage = Awaited<ReturnType<typeof freshStorage>>;
