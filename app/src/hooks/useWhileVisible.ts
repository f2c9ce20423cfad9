import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `task` when the app returns to the foreground, and after each `nextDelay()` while it stays there. */
export function useWhileVisible(nextDelay: () => number, task: () => void) {
  const run = useEffectEvent(task);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => (timer = setTimeout(tick, nextDelay()));
    const tick = () => {
      if (AppState.currentState !== 'background') run();
      wait();
    };
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      clearTimeout(timer);
      run();
      wait();
    });
    wait();
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [nextDelay]);
}
