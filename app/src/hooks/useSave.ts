import type { Kind } from '@fire/core';
import { useMemo } from 'react';
import { platform } from '../services/platform';
import type { Draft, RemovalOptions } from '../services/sync/drafts';
import { useWorkspace } from './useWorkspace';

export type { Outcome } from '../services/outcome';
export type { Draft } from '../services/sync/drafts';
export type { SaveResult } from '../services/sync/saver';

export const newId = (): string => platform.newId();

/** Each writes to the device, updates the totals, and then waits at most a second for the server. */
export function useSave() {
  const { saver } = useWorkspace();
  return useMemo(
    () => ({
      /** Takes a whole record. Putting a deleted one back is its undo. */
      put: (kind: Kind, input: object) => saver.save([{ kind, input }]),
      remove: (kind: Kind, id: string, options?: RemovalOptions) => saver.save([{ kind, remove: id, ...options }]),
      /** If one draft fails the device's checks, none is saved. */
      save: (drafts: readonly Draft[]) => saver.save(drafts),
    }),
    [saver],
  );
}
