import { appendFileSync, chmodSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const DATABASE_NAME = 'fire.sqlite';

export const sqliteFileIn = (dataDir: string) => join(dataDir, DATABASE_NAME);

/** Makes the folder and the database file their owner's alone. SQLite gives its side files the same mode. */
export function prepareDataFolder(dataDir: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A folder that holds other things, such as /tmp or a home folder, is not ours to lock.
  if (readdirSync(dataDir).every((name) => name.startsWith(DATABASE_NAME))) chmodSync(dataDir, 0o700);
  const file = sqliteFileIn(dataDir);
  // An existing file is not opened: closing it would drop the locks that SQLite holds on it in this process.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  chmodSync(file, 0o600);
  return file;
}
