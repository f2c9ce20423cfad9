import { useMemo } from 'react';
import { useWorkspace } from './useWorkspace';

/** `sync` goes before a call that reads the records. `refresh` goes after one that changes them, or on the user's pull. */
export function useServer() {
  const workspace = useWorkspace();
  return useMemo(
    () => ({ api: workspace.api, sync: workspace.syncer.sync, refresh: workspace.market.refresh }),
    [workspace],
  );
}
