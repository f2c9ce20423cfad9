import { useEffect, useState } from 'react';
import { nearestIndex } from './geometry/scale';
import { positionOf, xAt, type Axis, type XOf } from './geometry/xAxis';
import type { CursorProps } from './types';

/** How long the read-out stays after the finger has lifted. */
const LINGER_MS = 4000;

/** The cursor, which moves between `stops`: the sorted positions that have data. */
export function useCursor<A extends Axis>(
  axis: A,
  stops: readonly number[],
  { cursor, onCursor }: CursorProps<XOf<A>>,
) {
  const [touched, setTouched] = useState<number>();
  const [lifted, setLifted] = useState(false);

  useEffect(() => {
    if (!lifted) return;
    const timer = setTimeout(() => setTouched(undefined), LINGER_MS);
    return () => clearTimeout(timer);
  }, [lifted, touched]);

  const position = onCursor ? (cursor === undefined ? undefined : positionOf(axis, cursor)) : touched;
  const moveTo = (stop: number | undefined) => {
    if (stop === undefined) return;
    setLifted(false);
    setTouched(stop);
    if (stop !== position) onCursor?.(xAt(axis, stop));
  };

  return {
    position,
    reading: touched !== undefined && touched === position,
    moveNear: (target: number) => moveTo(stops[nearestIndex(stops, target)]),
    step: (step: -1 | 1) => moveTo(position === undefined ? stops.at(-1) : stops[nearestIndex(stops, position) + step]),
    end: (how: 'lifted' | 'left') => (how === 'lifted' ? setLifted(true) : setTouched(undefined)),
  };
}
