import { createContext, useCallback, useContext, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import type { CursorProps } from './types';

interface Group extends CursorProps<string | number> {
  gutter: number;
  askForGutter: (chart: string, width: number) => void;
}

const GroupContext = createContext<Group | undefined>(undefined);

type ChartGroupProps<X> = CursorProps<X> & Required<Pick<CursorProps<X>, 'xDomain'>> & { children: ReactNode };

/** The charts inside share an x axis, their margins and one cursor. */
export function ChartGroup<X extends string | number>({ children, ...shared }: ChartGroupProps<X>) {
  const [gutters, setGutters] = useState<Record<string, number>>({});
  const askForGutter = useCallback(
    (chart: string, width: number) => setGutters((all) => ({ ...all, [chart]: width })),
    [],
  );
  const gutter = Math.max(0, ...Object.values(gutters));
  return <GroupContext value={{ ...shared, gutter, askForGutter } as Group}>{children}</GroupContext>;
}

export function useChartGroup<X>(): CursorProps<X> | undefined {
  return useContext(GroupContext) as CursorProps<X> | undefined;
}

/** The room for the value labels: this chart's own, or the most that any chart of its group needs. */
export function useSharedGutter(needed: number): number {
  const chart = useId();
  const { gutter = 0, askForGutter } = useContext(GroupContext) ?? {};
  useLayoutEffect(() => {
    askForGutter?.(chart, needed);
    return () => askForGutter?.(chart, 0);
  }, [askForGutter, chart, needed]);
  return Math.max(needed, gutter);
}
