import type { DeviceStore } from './deviceStore';

export type Migration = (store: DeviceStore) => Promise<void>;

/** The first takes version 1 to 2, and so on. Each must be safe to run again, as the app may be killed during it. */
const MIGRATIONS: readonly Migration[] = [];

const VERSION_KEY = 'version';

/** Brings the storage up to this app's version. False, with nothing touched, where a newer app wrote it. */
export async function upgradeStorage(store: DeviceStore, migrations = MIGRATIONS): Promise<boolean> {
  const [text] = await store.read([VERSION_KEY]);
  const stored = Number(text) >= 1 ? Number(text) : 1;
  if (stored > migrations.length + 1) return false;
  for (const [index, migrate] of migrations.entries()) {
    if (index + 1 < stored) continue;
    await migrate(store);
    await store.write([[VERSION_KEY, String(index + 2)]]);
  }
  return true;
}
