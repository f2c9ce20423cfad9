import { useObserved, useWorkspace } from './useWorkspace';

export type { DamagedItem, RefusedItem } from '../services/sync/attention';

export function useSyncStatus() {
  const { local, syncer } = useWorkspace();
  return {
    online: useObserved(syncer.connection, ({ online }) => online),
    /** Edits that the server does not have yet, without those that need attention. */
    unsentCount: useObserved(local.state, ({ unsentCount }) => unsentCount),
    /** Those of the unsent that depend on an edit that needs attention. */
    waitingCount: useObserved(local.state, ({ waitingCount }) => waitingCount),
    needsAttention: useObserved(local.state, ({ needsAttention }) => needsAttention),
  };
}
