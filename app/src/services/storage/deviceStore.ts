/** Text by key on the device's disk. A write that fails, as on a full device, rejects. */
export interface DeviceStore {
  keys(): Promise<readonly string[]>;
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  write(entries: readonly (readonly [key: string, text: string])[]): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

/** The keys of `store` under a prefix, as a store of their own. */
export function folderOf(store: DeviceStore, name: string): DeviceStore {
  const prefix = `${name}/`;
  const inside = (key: string) => prefix + key;
  return {
    keys: async () => (await store.keys()).flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : [])),
    read: async (keys) => (keys.length > 0 ? store.read(keys.map(inside)) : []),
    write: async (entries) => {
      if (entries.length > 0) await store.write(entries.map(([key, text]) => [inside(key), text]));
    },
    remove: async (keys) => {
      if (keys.length > 0) await store.remove(keys.map(inside));
    },
  };
}

export async function empty(store: DeviceStore): Promise<void> {
  await store.remove(await store.keys());
}

/** Undefined where the text is missing, is not JSON, or fails the check. */
export function parseStored<T>(text: string | undefined, isSound: (value: Partial<T>) => boolean): T | undefined {
  try {
    const value = JSON.parse(text ?? '') as T;
    return isSound(value) ? value : undefined;
  } catch {
    return undefined;
  }
}
