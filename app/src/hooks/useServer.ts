import { useMemo } from 'react';
import { useWorkspace } from './useWorkspace';

/** For hooks with calls of their own: `sync` before one that reads the records, `refresh` after one that changes them. */
export function useServer() {
  const workspace = useWorkspace();
  return useMemo(
    () => ({ api: workspace.api, sync: workspace.syncer.sync, refresh: workspace.market.refresh }),
    [workspace],
  );
}
