import type { Database } from './db/schema';
import type { Settings } from './settings';

/** What every route plugin is registered with, and every command runs on. */
export interface Services {
  db: Database;
  now: () => Date;
  settings: Settings;
}
