import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { afterNextPaint } from '../../utils/afterNextPaint';

/** Lets the top of a screen be drawn first. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  const [isDue, setDue] = useState(false);
  useEffect(() => afterNextPaint(() => startTransition(() => setDue(true))), []);
  return isDue ? children : null;
}
