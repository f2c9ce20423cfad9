import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { PauseContext } from '../contexts/DataProvider';
import { Pause } from '../services/pause';

/**
 * A screen in another tab, or under an editor, is not drawn again for each change, and catches up before it is painted.
 * This takes the place of `freezeOnBlur`, which does nothing on the web.
 */
export function PausedOutOfView({ children }: { children: ReactNode }) {
  const [pause] = useState(() => new Pause());
  const isOnView = useIsFocused();
  useLayoutEffect(() => (isOnView ? pause.end() : pause.begin()), [isOnView, pause]);
  return <PauseContext value={pause}>{children}</PauseContext>;
}
