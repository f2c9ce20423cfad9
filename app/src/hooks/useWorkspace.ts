import { useCallback, useContext, useSyncExternalStore } from 'react';
import { PauseContext, WorkspaceContext } from '../contexts/DataProvider';
import type { Observable } from '../services/observable';
import type { Workspace } from '../services/session/workspace';

/** The signed-in user's services. For other hooks, not for screens. */
export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This hook needs a signed-in user inside DataProvider.');
  return workspace;
}

/** Renders again only when the selected part is another value, and in a screen only while that is on view. */
export function useObserved<T extends object, Part>(observable: Observable<T>, select: (state: T) => Part): Part {
  const pause = useContext(PauseContext);
  const subscribe = useCallback((listener: () => void) => pause.subscribe(observable, listener), [pause, observable]);
  return useSyncExternalStore(subscribe, () => select(pause.read(observable)));
}
