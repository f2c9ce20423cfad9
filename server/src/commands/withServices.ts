import { openDatabase } from '../db/open';
import type { Services } from '../services';
import { readSettings } from '../settings';

/** Runs a command on the database that the environment names, and closes it afterwards. */
export async function withServices(run: (services: Services) => Promise<void>, settings = readSettings(process.env)) {
  const db = await openDatabase(settings);
  try {
    await run({ db, settings, now: () => new Date() });
  } finally {
    await db.destroy();
  }
}
