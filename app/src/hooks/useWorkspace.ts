import { useContext, useSyncExternalStore } from 'react';
import { WorkspaceContext } from '../contexts/DataProvider';
import type { Observable } from '../services/observable';
import type { Workspace } from '../services/session/workspace';

/** The signed-in user's services. For other hooks, not for screens. */
export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace) throw new Error('This hook needs a signed-in user inside DataProvider.');
  return workspace;
}

/** Renders again only when the selected part is another value. */
export function useObserved<T extends object, Part>(observable: Observable<T>, select: (state: T) => Part): Part {
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}
