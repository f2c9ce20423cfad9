import type { KeyboardEvent, PointerEvent } from 'react';
import type { ScrubberProps } from './types';

/** Follows the mouse, a finger and the arrow keys. `pan-y` leaves scrolling to the browser. */
export function Scrubber({ summary, height, onPoint, onStep, onEnd, children }: ScrubberProps) {
  const point = (event: PointerEvent) => onPoint(event.clientX - event.currentTarget.getBoundingClientRect().left);
  const step = ({ key }: KeyboardEvent) => {
    if (key === 'ArrowLeft' || key === 'ArrowRight') onStep(key === 'ArrowLeft' ? -1 : 1);
  };
  return (
    <div
      role="img"
      aria-label={summary}
      tabIndex={0}
      onPointerMove={(event) =>
        (event.pointerType === 'mouse' || Math.abs(event.movementX) > Math.abs(event.movementY)) && point(event)
      }
      onPointerUp={point}
      onPointerLeave={(event) => onEnd(event.pointerType === 'mouse' ? 'left' : 'lifted')}
      onKeyDown={step}
      onBlur={() => onEnd('left')}
      style={{ height, position: 'relative', touchAction: 'pan-y', userSelect: 'none', cursor: 'crosshair' }}
    >
      {children}
    </div>
  );
}
