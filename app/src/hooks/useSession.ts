import { profileOf } from '@fire/core';
import { useContext, useSyncExternalStore } from 'react';
import { SessionContext } from '../contexts/DataProvider';
import type { Workspace } from '../services/session/workspace';
import { useObserved } from './useWorkspace';

export type SessionStatus = 'starting' | 'newerStorage' | 'signedOut' | 'loading' | 'onboarding' | 'ready';

const never = () => () => undefined;

function progressOf(workspace: Workspace | undefined): SessionStatus {
  if (!workspace) return 'signedOut';
  const { isLoaded, records } = workspace.local.state.get();
  if (!isLoaded) return 'loading';
  return profileOf(records) ? 'ready' : 'onboarding';
}

export function useSession() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession needs DataProvider above it.');
  const { phase, workspace, email, expired, serverAddress } = useObserved(session.state, (state) => state);
  const progress = useSyncExternalStore(workspace?.local.state.subscribe ?? never, () => progressOf(workspace));
  const loadProblem = useSyncExternalStore(workspace?.syncer.connection.subscribe ?? never, () =>
    progress === 'loading' ? workspace?.syncer.connection.get().failure : undefined,
  );
  const { setServerAddress, signUp, signIn, signOut, changePassword, deleteData } = session;
  return {
    status: phase === 'started' ? progress : phase,
    email,
    expired,
    loadProblem,
    retryLoad: () => void workspace?.syncer.sync(),
    serverAddress,
    setServerAddress,
    signUp,
    signIn,
    signOut,
    changePassword,
    deleteData,
  };
}
