import { localDayOf, type Day } from '@fire/core';
import { QueryClientContext } from '@tanstack/react-query';
import { createContext, useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useWhileVisible } from '../hooks/useWhileVisible';
import { Pause } from '../services/pause';
import { platform } from '../services/platform';
import { Session } from '../services/session/session';
import type { Workspace } from '../services/session/workspace';

export const SessionContext = createContext<Session | undefined>(undefined);
export const WorkspaceContext = createContext<Workspace | undefined>(undefined);
export const PauseContext = createContext(new Pause());
export const TodayContext = createContext<Day | undefined>(undefined);

const MINUTE_MS = 60_000;
const untilNextMinute = () => MINUTE_MS - (platform.now().getTime() % MINUTE_MS);
const everyMinute = () => MINUTE_MS;
const currentDay = () => localDayOf(platform.now());

interface DataProviderProps {
  children: ReactNode;
  /** Hears faults that no screen shows. */
  onError?: (error: unknown) => void;
}

export function DataProvider({ children, onError = console.error }: DataProviderProps) {
  const [session] = useState(() => new Session(platform, onError));
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  // Screens that are leaving after a sign-out still render, so they keep the workspace that they had.
  const { workspace: current } = useSyncExternalStore(session.state.subscribe, session.state.get);
  const [workspace, setWorkspace] = useState(current);
  if (current && current !== workspace) setWorkspace(current);

  const [today, setToday] = useState(currentDay);
  useWhileVisible(untilNextMinute, () => setToday(currentDay()));
  useWhileVisible(everyMinute, () => void current?.market.refreshPrices());

  return (
    <SessionContext value={session}>
      <WorkspaceContext value={workspace}>
        <QueryClientContext value={workspace?.market.client}>
          <TodayContext value={today}>{children}</TodayContext>
        </QueryClientContext>
      </WorkspaceContext>
    </SessionContext>
  );
}
