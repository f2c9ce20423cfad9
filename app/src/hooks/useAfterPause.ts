import { useEffect, useState } from 'react';

const PAUSE_MS = 700;

/** Typed text once the typing has paused, and nothing meanwhile. "1" on the way to "110" deserves no warning. */
export function useAfterPause(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text ? text : '';
}
