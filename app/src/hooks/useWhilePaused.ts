import { useContext } from 'react';
import { PauseContext } from '../contexts/DataProvider';

/** Gives a function that runs a task while this screen goes on showing the data as it was. */
export function useWhilePaused() {
  const pause = useContext(PauseContext);
  return (task: () => Promise<void>) => {
    pause.begin();
    return task().finally(() => pause.end());
  };
}
